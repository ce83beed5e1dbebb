import type { AiLabel, SpecimenCategory } from "@pendage/shared";
import type { LocalModel } from "../../src/services/LocalModel";
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from "./fakeSpeechRecognizer";

export interface FakeLocalModel extends LocalModel, FakeSpeechRecognizer {
  /** Null makes both image methods reject. */
  scaleScore: number | null;
}

function buildLabels(category: SpecimenCategory, names: string[]): AiLabel[] {
  return names.map((label, index) => ({
    label,
    category,
    score: 0.4 / (index + 1),
    decision: null,
  }));
}

export function createFakeLocalModel(): FakeLocalModel {
  async function detectScale() {
    if (model.scaleScore === null) throw new Error("Simulated inference failure");
    return model.scaleScore;
  }

  const model: FakeLocalModel = {
    ...createFakeSpeechRecognizer(),
    scaleScore: 0.1,
    detectScale,
    async classify() {
      await detectScale();
      return [
        ...buildLabels("rock", ["Limestone", "Sandstone", "Granite", "Chert"]),
        ...buildLabels("mineral", ["Calcite", "Quartz", "Feldspar", "Gypsum"]),
        ...buildLabels("fossil", ["Ammonite", "Coral", "Crinoid"]),
      ];
    },
  };
  return model;
}
