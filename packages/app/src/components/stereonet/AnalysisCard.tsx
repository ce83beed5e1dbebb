import {
  buildAnalysisReport,
  NOTATION_LABELS,
  type AnalysisMode,
  type AnalysisReport,
  type StereonetPlot,
} from "@pendage/shared";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { useSettings } from "../../stores/settingsStore";
import { SPACE } from "../../theme";
import { Badge, Card, LAYOUT, SegmentedControl, Text, type Option } from "../ui";
import { GroupMarker } from "./GroupMarker";

const MODE_OPTIONS: Option<AnalysisMode>[] = [
  { value: "mean", label: "Mean" },
  { value: "foldAxis", label: "Fold axis" },
];

/** Minimum widths keep two rows aligned; with large text, a wider field wraps to the next row. */
const COLUMN_WIDTHS = ["36%", "35%", "20%"] as const;

interface AnalysisCardProps {
  analysis: StereonetPlot["analysis"];
  onChangeMode: (mode: AnalysisMode | null) => void;
}

function ReportDetails({ report }: { report: AnalysisReport }): ReactElement {
  const { fields, remark, plainSum } = report;
  return (
    <>
      {fields.length > 0 && (
        <View style={styles.fields}>
          {fields.map(({ label, value }, index) => (
            <View
              key={label}
              accessible
              accessibilityLabel={`${label} ${value}`}
              style={[styles.field, { minWidth: COLUMN_WIDTHS[index % COLUMN_WIDTHS.length] }]}
            >
              <Text variant="caption" color="onSurfaceVariant">
                {label}
              </Text>
              <Text variant="header">{value}</Text>
            </View>
          ))}
        </View>
      )}
      {remark && (
        <Text variant="caption" color="onSurfaceVariant">
          {remark}
        </Text>
      )}
      {plainSum && (
        <View style={styles.plainSum}>
          <Text variant="caption" color="onSurfaceVariant" style={LAYOUT.shrink}>
            {plainSum.text}
          </Text>
          {plainSum.warning && <Badge label={plainSum.warning} />}
        </View>
      )}
    </>
  );
}

/** Shows the statistics of each structure type. Pressing the selected mode hides them. */
export function AnalysisCard({ analysis, onChangeMode }: AnalysisCardProps): ReactElement {
  const notation = useSettings((settings) => settings.attitudeNotation);
  return (
    <Card>
      <SegmentedControl
        accessibilityLabel="Statistics"
        options={MODE_OPTIONS}
        value={analysis?.mode ?? null}
        onChange={(mode) => onChangeMode(mode === analysis?.mode ? null : mode)}
      />
      {analysis?.results.map((result, index) => {
        const { group } = result;
        const report = buildAnalysisReport(result, analysis.mode, notation);
        return (
          <Fragment key={group.key}>
            {index > 0 && <Divider bold />}
            <View testID={`${group.key}-report`} style={LAYOUT.stack}>
              <View style={styles.heading}>
                <GroupMarker group={group} />
                <Text role="heading" variant="label" style={LAYOUT.grow}>
                  {group.kind === "plane" ? `${group.label} poles` : group.label}
                </Text>
                {report.warning && (
                  <Badge tone="warning" icon="alert-circle-outline" label={report.warning} />
                )}
              </View>
              <ReportDetails report={report} />
            </View>
          </Fragment>
        );
      })}
      <Text variant="badge" weight="medium" color="onSurfaceVariant" style={LAYOUT.centeredText}>
        {analysis
          ? `Diamond on the net · planes: ${NOTATION_LABELS[notation]}`
          : "Choose a statistic, or tap a point to see its reading."}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.xs },
  fields: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.sm },
  field: { paddingRight: SPACE.sm },
  plainSum: { alignItems: "flex-start", gap: SPACE.xs },
});
