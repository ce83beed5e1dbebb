import {
  HCL_LABELS,
  formatCount,
  getRockType,
  isRuledOutByHcl,
  selectSuggestions,
  type AiLabel,
  type Photo,
  type SpecimenCategory,
  type Station,
} from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { useWrite } from "../../hooks/useWrite";
import { recordDecision } from "../../services/suggestionDecisions";
import { ConfirmSheet, ListCard, Notice, SegmentedControl, Sheet, Text, type Option } from "../ui";
import { SuggestionRow } from "./SuggestionRow";

const CATEGORY_OPTIONS: Option<SpecimenCategory>[] = [
  { value: "rock", label: "Rock" },
  { value: "mineral", label: "Mineral" },
  { value: "fossil", label: "Fossil" },
];

interface SuggestionSheetProps {
  photo: Photo;
  station: Pick<Station, "hclTest" | "rockType">;
  onClose: () => void;
}

export function SuggestionSheet({ photo, station, onClose }: SuggestionSheetProps): ReactElement {
  const write = useWrite();
  const [category, setCategory] = useState<SpecimenCategory>("rock");
  const [replacement, setReplacement] = useState<AiLabel | null>(null);
  const { hclTest } = station;
  const currentRockName = getRockType(station.rockType)?.name;
  const ruledOutCount = selectSuggestions(photo.aiLabels, category, null).filter((label) =>
    isRuledOutByHcl(label, hclTest),
  ).length;

  /** An accepted rock is offered again once the station's rock type has changed. */
  function getCurrentDecision({ label, decision }: AiLabel): AiLabel["decision"] {
    const isSuperseded =
      category === "rock" && decision === "accepted" && label !== currentRockName;
    return isSuperseded ? null : decision;
  }

  function saveDecision(suggestion: AiLabel, decision: AiLabel["decision"]): void {
    write((database) => recordDecision(database, photo, suggestion, decision));
    setReplacement(null);
  }

  function answerSuggestion(suggestion: AiLabel, decision: AiLabel["decision"]): void {
    const overwritesRockType =
      decision === "accepted" &&
      category === "rock" &&
      currentRockName &&
      currentRockName !== suggestion.label;
    if (overwritesRockType) setReplacement(suggestion);
    else saveDecision(suggestion, decision);
  }

  if (replacement) {
    return (
      <ConfirmSheet
        title="Replace the rock type?"
        message={`This station is recorded as ${currentRockName}. It will become ${replacement.label}; your description stays as it is.`}
        confirmLabel="Replace"
        onConfirm={() => saveDecision(replacement, "accepted")}
        onCancel={() => setReplacement(null)}
      />
    );
  }
  return (
    <Sheet
      title="Looks like"
      subtitle="A rough guess from the picture, and often wrong"
      backdrop="clear"
      onClose={onClose}
    >
      <SegmentedControl
        accessibilityLabel="Kind of specimen"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
      />
      <ListCard>
        {selectSuggestions(photo.aiLabels, category, hclTest).map((suggestion) => (
          <SuggestionRow
            key={suggestion.label}
            suggestion={{ ...suggestion, decision: getCurrentDecision(suggestion) }}
            onAnswer={(decision) => answerSuggestion(suggestion, decision)}
          />
        ))}
      </ListCard>
      {hclTest && (
        <Notice
          icon="flask-outline"
          message={`Your HCl result (${HCL_LABELS[hclTest].toLowerCase()}) ruled out ${ruledOutCount === 0 ? "nothing" : formatCount(ruledOutCount, "name")}.`}
        />
      )}
      <Text variant="caption" color="onSurfaceVariant">
        Works best on a close-up of a hand specimen, in the middle of the frame. Check with your
        hand lens before you accept.
      </Text>
    </Sheet>
  );
}
