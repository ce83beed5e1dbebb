import { listDistinctLabels } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { Chip, ChipGroup } from "../ui";

const MAX_CHIP_COUNT = 7;

interface QuickAddChipsProps {
  suggestions: readonly string[];
  addedLabels: readonly string[];
  onAdd: (label: string) => void;
}

/**
 * One-tap additions to a list that is empty or was empty when the station opened. A station that is
 * already described reads as a record, without them.
 */
export function QuickAddChips({
  suggestions,
  addedLabels,
  onAdd,
}: QuickAddChipsProps): ReactElement | null {
  const [wasEmpty] = useState(addedLabels.length === 0);
  const labels = listDistinctLabels(suggestions, addedLabels).slice(0, MAX_CHIP_COUNT);
  if (labels.length === 0 || (!wasEmpty && addedLabels.length > 0)) return null;

  return (
    <ChipGroup isScrollable>
      {labels.map((label) => (
        <Chip
          key={label}
          icon="add"
          label={label}
          accessibilityLabel={`Add ${label}`}
          onPress={() => onAdd(label)}
        />
      ))}
    </ChipGroup>
  );
}
