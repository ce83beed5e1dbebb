import { formatAgeRange, getChronoUnit, getRockType, ROCK_FAMILY_LABELS } from "@pendage/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStationFields } from "../../hooks/useStationFields";
import { useStationText } from "../../hooks/useStationText";
import { LAYOUT, Section } from "../ui";
import { GrowingTextField } from "./GrowingTextField";
import { RockSuggestions, SUGGESTION_FIELD_NAMES } from "./RockSuggestions";
import { RockTile } from "./RockTile";
import { RockTypeSheet } from "./RockTypeSheet";

export function RockSection({ stationId }: { stationId: string }): ReactElement | null {
  const station = useStationFields(stationId, SUGGESTION_FIELD_NAMES);
  const [lithology, setLithology] = useStationText(stationId, "lithology");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!station) return null;

  const rockType = getRockType(station.rockType);
  const chronoUnit = getChronoUnit(station.chronoUnitId);

  return (
    <Section title="Rock">
      <View style={[LAYOUT.columns, styles.tiles]}>
        <RockTile
          label="Lithology"
          value={rockType?.name}
          caption={rockType ? ROCK_FAMILY_LABELS[rockType.family] : "Rock type"}
          onPress={() => setIsPickerOpen(true)}
        />
        <RockTile
          label="Stratigraphy"
          value={chronoUnit?.name}
          caption={chronoUnit ? formatAgeRange(chronoUnit) : "Age on the chart"}
          colorHex={chronoUnit?.colorHex}
          onPress={() => router.navigate(`/station/${stationId}/stratigraphy`)}
        />
      </View>
      <GrowingTextField
        label="Rock description"
        placeholder="Colour, bedding, weathering"
        value={lithology}
        onChangeText={setLithology}
      />
      <RockSuggestions station={{ ...station, lithology }} />
      {isPickerOpen && (
        <RockTypeSheet
          stationId={stationId}
          selectedId={station.rockType}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ tiles: { flexWrap: "wrap" } });
