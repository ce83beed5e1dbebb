import {
  createSearchPredicate,
  formatCount,
  formatDay,
  formatLithology,
  formatStationTitle,
  normalizeSearchText,
} from "@pendage/shared";
import { FlashList } from "@shopify/flash-list";
import { usePreventRemove } from "expo-router/react-navigation";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import type { StationSummary } from "../../db/stationListRepository";
import { SPACE } from "../../theme";
import { Button, EmptyState, LAYOUT, ListRow, Screen, SearchField } from "../ui";

interface StationSelectionScreenProps {
  stations: readonly StationSummary[];
  initialIds: ReadonlySet<string> | null;
  onConfirm: (stationIds: ReadonlySet<string>) => void;
  onCancel: () => void;
}

function formatStationDetails(station: StationSummary): string {
  const day = formatDay(new Date(station.observedAt), new Date());
  return [day, formatLithology(station)].filter(Boolean).join(" · ");
}

function searchStations(
  stations: readonly StationSummary[],
  query: string,
): readonly StationSummary[] {
  if (query.trim() === "") return stations;
  const matchesQuery = createSearchPredicate(query);
  return stations.filter((station) =>
    matchesQuery(
      normalizeSearchText(`${formatStationTitle(station)} ${formatStationDetails(station)}`),
    ),
  );
}

export function StationSelectionScreen(props: StationSelectionScreenProps): ReactElement {
  const { stations, onConfirm, onCancel } = props;
  const [selectedIds, setSelectedIds] = useState(new Set(props.initialIds));
  const [query, setQuery] = useState("");
  const visibleStations = useMemo(() => searchStations(stations, query), [stations, query]);
  const areAllSelected = visibleStations.every(({ id }) => selectedIds.has(id));

  // The system's back action returns to the Export screen, which shares this route.
  usePreventRemove(true, onCancel);

  function setSelected(targets: readonly StationSummary[], isSelected: boolean): void {
    const ids = new Set(selectedIds);
    for (const { id } of targets) {
      if (isSelected) ids.add(id);
      else ids.delete(id);
    }
    setSelectedIds(ids);
  }

  return (
    <Screen
      title="Select stations"
      subtitle={`${selectedIds.size} of ${stations.length} selected`}
      isScrollable={false}
      onBack={onCancel}
      actions={
        visibleStations.length > 0 && (
          <Button
            variant="link"
            label={areAllSelected ? "None" : "All"}
            accessibilityLabel={areAllSelected ? "Select none" : "Select all"}
            onPress={() => setSelected(visibleStations, !areAllSelected)}
          />
        )
      }
      footer={
        <Button
          label={`Use ${formatCount(selectedIds.size, "station")}`}
          isDisabled={selectedIds.size === 0}
          onPress={() => onConfirm(selectedIds)}
          style={LAYOUT.fill}
        />
      }
    >
      <View style={styles.search}>
        <SearchField label="Code, name, rock or day" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={visibleStations}
        extraData={selectedIds}
        keyExtractor={(station) => station.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={StationSeparator}
        ListEmptyComponent={
          <EmptyState illustration="lens" title="No station matches" message="Try another word." />
        }
        renderItem={({ item: station }) => (
          <ListRow
            isMultiple
            title={formatStationTitle(station)}
            subtitle={formatStationDetails(station)}
            isSelected={selectedIds.has(station.id)}
            onPress={() => setSelected([station], !selectedIds.has(station.id))}
          />
        )}
      />
    </Screen>
  );
}

function StationSeparator(): ReactElement {
  return <Divider bold style={styles.separator} />;
}

const styles = StyleSheet.create({
  search: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  list: { paddingHorizontal: SPACE.xs },
  separator: { marginHorizontal: SPACE.md },
});
