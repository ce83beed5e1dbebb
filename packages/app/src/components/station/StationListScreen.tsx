import { createSearchPredicate, formatDay, NOTATION_LABELS } from "@pendage/shared";
import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { listStationSummaries, type StationSummary } from "../../db/stationListRepository";
import { useCreateStation } from "../../hooks/useCreateStation";
import { useQuery } from "../../hooks/useQuery";
import { buildStationSearchIndex } from "../../services/stationSearch";
import { useSettings } from "../../stores/settingsStore";
import { SPACE } from "../../theme";
import { Button, EmptyState, LAYOUT, SearchField, Section } from "../ui";
import { StationRow } from "./StationRow";

/** Returns the day label of `stations[index]` when it is the first of its day, else null. */
function getDayHeading(stations: StationSummary[], index: number): string | null {
  const now = new Date();
  const [previousDay, day] = [stations[index - 1], stations[index]].map(
    (station) => station && formatDay(new Date(station.observedAt), now),
  );
  return day && day !== previousDay ? day : null;
}

export function StationListScreen({ projectId }: { projectId: string }): ReactElement {
  const createStation = useCreateStation(projectId);
  const notation = useSettings((settings) => settings.attitudeNotation);
  const [searchText, setSearchText] = useState("");
  const query = useDeferredValue(searchText.trim());
  const stations = useQuery(listStationSummaries, projectId);
  const searchIndex = useQuery(buildStationSearchIndex, projectId, query !== "");

  const matchingStations = useMemo(() => {
    const isMatch = createSearchPredicate(query);
    return stations.filter((station) => isMatch(searchIndex[station.id] ?? ""));
  }, [stations, searchIndex, query]);

  if (stations.length === 0) {
    return (
      <ScrollView contentContainerStyle={LAYOUT.grow}>
        <EmptyState
          illustration="hammer"
          title="No stations yet"
          message="Stand at the outcrop and add a station. Its position and time are recorded for you."
        >
          <Button icon="add" label="New station" onPress={() => createStation()} />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <View style={LAYOUT.fill}>
      <View style={styles.search}>
        <SearchField label="Search stations" value={searchText} onChangeText={setSearchText} />
      </View>
      <FlashList
        key={query}
        data={matchingStations}
        keyExtractor={(station) => station.id}
        renderItem={({ item, index }) => {
          const dayHeading = getDayHeading(matchingStations, index);
          return (
            <View style={styles.item}>
              {dayHeading && (
                <Section
                  title={dayHeading}
                  note={index === 0 ? NOTATION_LABELS[notation] : undefined}
                />
              )}
              <StationRow station={item} />
            </View>
          );
        }}
        ListEmptyComponent={
          <EmptyState
            illustration="lens"
            title="No station matches"
            message="Try a code, a rock, an age or a word from your notes."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ ...LAYOUT.listUnderFloatingButton, paddingTop: 0 }}
      />
      <Button
        variant="floating"
        icon="add"
        label="New station"
        onPress={() => createStation()}
        style={LAYOUT.bottomRight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  item: { gap: SPACE.sm, paddingBottom: SPACE.md },
});
