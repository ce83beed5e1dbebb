import {
  CHRONO_RANK_LABELS,
  formatAgeRange,
  formatStartAge,
  selectTextColor,
  type ChronoUnit,
} from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useAppTheme } from "../../theme";
import { Icon, LAYOUT, Text, Touchable } from "../ui";

interface ChronoUnitRowProps {
  unit: ChronoUnit;
  isSelected: boolean;
  /** Adds the rank, the French name and the age of the base. */
  showsDetails?: boolean;
  onSelect: () => void;
  /** Absent when the row has no children to show. */
  expansion?: { isExpanded: boolean; onToggle: () => void };
}

function formatDetails(unit: ChronoUnit): string {
  const unbrokenBase = `base ${formatStartAge(unit)}`.replaceAll(" ", "\u00a0");
  return `${CHRONO_RANK_LABELS[unit.rank]} · ${unit.nameFr} · ${unbrokenBase}`;
}

/** One unit on its chart colour. */
export function ChronoUnitRow({
  unit,
  isSelected,
  showsDetails,
  onSelect,
  expansion,
}: ChronoUnitRowProps): ReactElement {
  const { colors } = useAppTheme();
  const textColor = selectTextColor(unit.colorHex);
  const textStyle = { color: textColor };
  const mark = (
    <Icon
      name={isSelected ? "checkmark-circle" : "ellipse-outline"}
      size={20}
      colorHex={textColor}
    />
  );

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: unit.colorHex },
        isSelected && [styles.selected, { outlineColor: colors.onSurface }],
      ]}
    >
      {expansion && (
        <Touchable
          accessibilityLabel={`${expansion.isExpanded ? "Collapse" : "Expand"} ${unit.name}`}
          onPress={expansion.onToggle}
          style={styles.leading}
        >
          <Icon
            name={expansion.isExpanded ? "chevron-down" : "chevron-forward"}
            size={20}
            colorHex={textColor}
          />
        </Touchable>
      )}
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={`${unit.name}, ${formatAgeRange(unit)}`}
        onPress={onSelect}
        style={styles.body}
      >
        {!expansion && <View style={styles.leading}>{mark}</View>}
        <View style={styles.text}>
          <View style={styles.title}>
            <Text variant="strong" style={[LAYOUT.shrink, textStyle]}>
              {unit.name}
            </Text>
            <Text variant="caption" weight="semibold" style={textStyle}>
              {formatAgeRange(unit)}
            </Text>
          </View>
          {showsDetails && (
            <Text variant="caption" style={textStyle}>
              {formatDetails(unit)}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.small },
  selected: { outlineStyle: "solid", outlineWidth: 2.5, outlineOffset: 1 },
  leading: { width: 44, alignItems: "center", justifyContent: "center" },
  body: { flex: 1, flexDirection: "row" },
  text: { flex: 1, justifyContent: "center", paddingVertical: SPACE.sm, paddingRight: SPACE.md },
  title: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
});
