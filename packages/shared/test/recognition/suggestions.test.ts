import {
  FOSSIL_NAMES,
  MINERAL_NAMES,
  MODEL_INPUT_SIZE,
  ROCK_TYPES,
  SPECIMEN_CLASSES,
  createModelInput,
  isRuledOutByHcl,
  readModelOutputs,
  selectStoredLabels,
  selectSuggestions,
  type AiLabel,
  type HclResult,
  type SpecimenCategory,
} from "../../src";

function buildRockLabels(names: string[]): AiLabel[] {
  return names.map((label, index) => ({
    label,
    category: "rock",
    score: 0.5 / (index + 1),
    decision: null,
  }));
}

function buildOutputs(scaleLogit: number) {
  const { rock, mineral, fossil } = SPECIMEN_CLASSES;
  return [
    Float32Array.of(scaleLogit),
    ...[rock, mineral, fossil].map(({ length }) => new Float32Array(length)),
  ];
}

const getNames = (labels: AiLabel[]) => labels.map(({ label }) => label);

test.each([
  ["rock", ROCK_TYPES.map(({ name }) => name)],
  ["mineral", MINERAL_NAMES],
  ["fossil", FOSSIL_NAMES],
] as const)("every %s class is a name of the vocabulary", (category, names) => {
  expect(names).toEqual(expect.arrayContaining([...SPECIMEN_CLASSES[category]]));
});

describe("createModelInput", () => {
  test("maps 0 to -1 and 255 to 1", () => {
    const pixels = new Uint8Array(MODEL_INPUT_SIZE ** 2 * 3).fill(255, 1);
    expect([...createModelInput(pixels).subarray(0, 2)]).toEqual([-1, 1]);
  });

  test("rejects RGBA pixels", () => {
    expect(() => createModelInput(new Uint8Array(MODEL_INPUT_SIZE ** 2 * 4))).toThrow(
      "received 409600",
    );
  });
});

describe("readModelOutputs", () => {
  test("a scale logit of ln 3 is a score of 0.75", () => {
    expect(readModelOutputs(buildOutputs(Math.log(3))).scaleScore).toBeCloseTo(0.75);
  });

  test("ranks the classes of a category by softmax", () => {
    const outputs = buildOutputs(0);
    outputs[3]?.set([Math.log(3)], SPECIMEN_CLASSES.fossil.indexOf("Coral"));
    const [best] = readModelOutputs(outputs).labels.filter(({ category }) => category === "fossil");
    // Seven classes of weight 1 and one of weight 3.
    expect(best).toMatchObject({ label: "Coral", score: expect.closeTo(0.3) });
  });

  test("rejects NaN instead of reporting no scale", () => {
    expect(() => readModelOutputs(buildOutputs(NaN))).toThrow("scale logits");
  });

  test("rejects a model with other classes", () => {
    expect(() => readModelOutputs([Float32Array.of(0), new Float32Array(5)])).toThrow(
      "rock logits",
    );
  });
});

test.each<[string, SpecimenCategory, HclResult | null, boolean]>([
  ["Limestone", "rock", "none", true],
  ["Limestone", "rock", "powder", true],
  ["Limestone", "rock", null, false],
  ["Granite", "rock", "strong", true],
  ["Granite", "rock", "weak", false],
  ["Sandstone", "rock", "strong", false],
  ["Marble", "rock", "powder", false],
  ["Calcite", "mineral", "none", true],
  ["Pyrite", "mineral", "strong", false],
  ["Coral", "fossil", "none", false],
])("%s (%s) with HCl %s is ruled out: %s", (label, category, hclTest, expected) => {
  expect(isRuledOutByHcl({ label, category }, hclTest)).toBe(expected);
});

test("the next name replaces one that the HCl result rules out", () => {
  const labels = buildRockLabels(["Granite", "Limestone", "Gneiss", "Chert"]);
  expect(getNames(selectSuggestions(labels, "rock", "none"))).toEqual([
    "Granite",
    "Gneiss",
    "Chert",
  ]);
});

test("stored labels still give three suggestions after a later HCl test", () => {
  const labels = buildRockLabels([
    "Granite",
    "Gneiss",
    "Chert",
    "Coal",
    "Shale",
    "Marble",
    "Limestone",
    "Tuff",
  ]);
  expect(getNames(selectStoredLabels(labels))).toEqual([
    "Granite",
    "Gneiss",
    "Chert",
    "Shale",
    "Marble",
    "Limestone",
  ]);
});
