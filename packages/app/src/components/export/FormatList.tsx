import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { EXPORT_FORMATS } from "../../services/export/exportProject";
import { SPACE } from "../../theme";
import { ListCard, ListRow, Notice, SegmentedControl, Text, type Option } from "../ui";
import {
  CSV_DIALECT_OPTIONS,
  FEATURE_UNIT_OPTIONS,
  FORMAT_DESCRIPTIONS,
  type FormatChoice,
} from "./formatChoices";

interface FormatOptionProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function FormatOption<Value extends string>(props: FormatOptionProps<Value>): ReactElement {
  return (
    <View style={styles.details}>
      <SegmentedControl {...props} />
      <Text variant="caption" color="onSurfaceVariant">
        {props.options.find((option) => option.value === props.value)?.description}
      </Text>
    </View>
  );
}

interface FormatListProps {
  choice: FormatChoice;
  /** Shown under the chosen format. */
  notices: readonly string[];
  onChange: (choice: FormatChoice) => void;
}

/** The six formats as radio rows. The chosen one opens to show its option and its notices. */
export function FormatList({ choice, notices, onChange }: FormatListProps): ReactElement {
  const details = (
    <>
      {choice.format === "csv" && (
        <FormatOption
          accessibilityLabel="Column separator"
          options={CSV_DIALECT_OPTIONS}
          value={choice.csvDialect}
          onChange={(csvDialect) => onChange({ ...choice, csvDialect })}
        />
      )}
      {choice.format === "geojson" && (
        <FormatOption
          accessibilityLabel="Points"
          options={FEATURE_UNIT_OPTIONS}
          value={choice.geoJsonFeatureUnit}
          onChange={(geoJsonFeatureUnit) => onChange({ ...choice, geoJsonFeatureUnit })}
        />
      )}
      {notices.map((notice) => (
        <View key={notice} style={styles.details}>
          <Notice tone="warning" message={notice} />
        </View>
      ))}
    </>
  );

  return (
    <ListCard>
      {EXPORT_FORMATS.map((format) => (
        <View key={format}>
          <ListRow
            icon={FORMAT_DESCRIPTIONS[format].icon}
            title={FORMAT_DESCRIPTIONS[format].label}
            subtitle={FORMAT_DESCRIPTIONS[format].purpose}
            isSelected={format === choice.format}
            onPress={() => onChange({ ...choice, format })}
          />
          {format === choice.format && details}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
