import type { MapUnit } from "@pendage/map";
import { formatAgeRange, selectTextColor } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card, LAYOUT, Text } from "../ui";
import { TimeBarView } from "./TimeBarView";

/** A longer value is set in a smaller type, so that it wraps between words. */
const MAX_LARGE_VALUE_LENGTH = 16;
/** Multiplied by the font scale. Tiles stack when two do not fit. */
const MIN_TILE_WIDTH = 150;

interface ValueTileProps {
  label: string;
  value: string;
  detail: string;
  colorHex?: string;
}

function ValueTile({ label, value, detail, colorHex }: ValueTileProps): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const textStyle = colorHex ? { color: selectTextColor(colorHex) } : undefined;
  return (
    <Card
      style={[
        styles.tile,
        { flexBasis },
        colorHex ? { backgroundColor: colorHex, borderColor: colorHex } : null,
      ]}
    >
      <Text variant="caption" color="onSurfaceVariant" style={textStyle}>
        {label}
      </Text>
      <Text
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? "strong" : "header"}
        weight="bold"
        style={textStyle}
      >
        {value || "Not given"}
      </Text>
      {detail !== "" && (
        <Text variant="caption" color="onSurfaceVariant" style={textStyle}>
          {detail}
        </Text>
      )}
    </Card>
  );
}

/** The age, the lithology and the description of a unit of the world geology. */
export function UnitDetails({ unit }: { unit: MapUnit }): ReactElement {
  const { ageRange, minorLithology } = unit;
  return (
    <>
      <View style={LAYOUT.wrappingRow}>
        <ValueTile
          label="Age"
          value={unit.ageLabel}
          detail={ageRange ? formatAgeRange(ageRange) : ""}
          colorHex={unit.chronoUnit?.colorHex}
        />
        <ValueTile
          label="Lithology"
          value={unit.lithology}
          detail={minorLithology && `with ${minorLithology}`}
        />
      </View>
      {ageRange && <TimeBarView range={ageRange} />}
      {unit.description !== "" && <Text>{unit.description}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, alignSelf: "stretch", gap: 0 },
});
