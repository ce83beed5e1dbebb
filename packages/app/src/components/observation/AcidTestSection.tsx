import {
  HCL_INTERPRETATIONS,
  HCL_LABELS,
  HCL_NOT_TESTED_LABEL,
  HCL_RESULTS,
  type HclResult,
} from "@pendage/shared";
import type { ReactElement } from "react";
import { updateStation } from "../../db/stationRepository";
import { useWrite } from "../../hooks/useWrite";
import { Section, SegmentedControl, Text } from "../ui";

/** One word a segment, so that the four fit with large text. */
const SEGMENT_LABELS = { ...HCL_LABELS, powder: "Powdered" };
const OPTIONS = HCL_RESULTS.map((value) => ({ value, label: SEGMENT_LABELS[value] }));

interface AcidTestSectionProps {
  stationId: string;
  /** Null when the rock was not tested. */
  result: HclResult | null;
}

export function AcidTestSection({ stationId, result }: AcidTestSectionProps): ReactElement {
  const write = useWrite();

  function saveResult(hclTest: HclResult | null): void {
    write((database) => updateStation(database, stationId, { hclTest }));
  }
  const clearAction = {
    label: "Clear",
    accessibilityLabel: "Mark as not tested",
    onPress: () => saveResult(null),
  };

  return (
    <Section
      title="Acid test (HCl)"
      note={result ? undefined : HCL_NOT_TESTED_LABEL}
      action={result ? clearAction : undefined}
    >
      <SegmentedControl
        accessibilityLabel="Reaction to acid"
        options={OPTIONS}
        value={result}
        onChange={(value) => saveResult(value === result ? null : value)}
      />
      {result && (
        <Text variant="caption" color="onSurfaceVariant">
          {HCL_INTERPRETATIONS[result]}
        </Text>
      )}
    </Section>
  );
}
