import { CHART_VERSION, getChronoUnit } from "@pendage/shared";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { updateStation } from "../../db/stationRepository";
import { useStationFields } from "../../hooks/useStationFields";
import { useWrite } from "../../hooks/useWrite";
import { SPACE } from "../../theme";
import { Button, LAYOUT, MissingRecordScreen, navigateBack, Screen, SearchField } from "../ui";
import { ChartSearchResults } from "./ChartSearchResults";
import { ChartTree } from "./ChartTree";

export function StratigraphyScreen({ stationId }: { stationId: string }): ReactElement {
  const write = useWrite();
  const station = useStationFields(stationId, ["chronoUnitId"]);
  const [selectedUnit, setSelectedUnit] = useState(getChronoUnit(station?.chronoUnitId ?? null));
  const [query, setQuery] = useState("");
  const isClosing = useRef(false);
  if (!station) return <MissingRecordScreen noun="station" />;

  function saveUnit(chronoUnitId: string | null): void {
    if (isClosing.current) return;
    isClosing.current = write((database) =>
      updateStation(database, stationId, { chronoUnitId }),
    ).success;
    if (isClosing.current) navigateBack();
  }

  return (
    <Screen
      title="Stratigraphy"
      subtitle={`International chart ${CHART_VERSION}`}
      isScrollable={false}
      footer={
        <>
          {station.chronoUnitId !== null && (
            <Button variant="secondary" label="Clear" onPress={() => saveUnit(null)} />
          )}
          <Button
            label={selectedUnit ? `Use ${selectedUnit.name}` : "Select a unit"}
            isDisabled={!selectedUnit}
            onPress={() => saveUnit(selectedUnit?.id ?? null)}
            style={LAYOUT.fill}
          />
        </>
      }
    >
      <View style={styles.search}>
        <SearchField label="Name or age in Ma" value={query} onChangeText={setQuery} />
      </View>
      {query.trim() === "" ? (
        <ChartTree selectedUnit={selectedUnit} onSelect={setSelectedUnit} />
      ) : (
        <ChartSearchResults query={query} selectedUnit={selectedUnit} onSelect={setSelectedUnit} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { padding: SPACE.lg, paddingBottom: SPACE.sm } });
