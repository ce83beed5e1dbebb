import { groupStructures, type Measurement, type StructureGroup } from "@pendage/shared";
import { useNavigation } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { listProjectMeasurements } from "../../db/measurementRepository";
import { listStationSummaries, type StationSummary } from "../../db/stationListRepository";
import { useQuery } from "../../hooks/useQuery";

/** An empty selection means "all". */
export interface StereonetFilters {
  /** The stations that have measurements. */
  stations: StationSummary[];
  selectedStations: StationSummary[];
  selectStationIds: (stationIds: string[]) => void;
  /** The structure types measured at `selectedStations`. */
  availableGroups: StructureGroup<Measurement>[];
  selectedGroups: StructureGroup<Measurement>[];
  selectGroupKeys: (groupKeys: string[]) => void;
  /** What passes both filters. It is empty only when the project has no measurement. */
  visibleGroups: StructureGroup<Measurement>[];
}

/**
 * Loads the project's measurements and filters them. A selected station or type that no longer has
 * a measurement is ignored, so a filter can never leave the net blank.
 */
export function useStereonetFilters(
  projectId: string,
  requestedStationId?: string,
): StereonetFilters {
  const navigation = useNavigation<{ setParams: (params: { stationId: undefined }) => void }>();
  const measurements = useQuery(listProjectMeasurements, projectId);
  const allStations = useQuery(listStationSummaries, projectId);
  const [stationIds, selectStationIds] = useState(requestedStationId ? [requestedStationId] : []);
  const [groupKeys, selectGroupKeys] = useState<string[]>([]);

  useEffect(() => {
    if (!requestedStationId) return;
    selectStationIds([requestedStationId]);
    selectGroupKeys([]);
    // The tab stays mounted, so the parameter is cleared to let the same station request it again.
    navigation.setParams({ stationId: undefined });
  }, [navigation, requestedStationId]);

  const stationFilter = useMemo(() => {
    const stations = allStations.filter((station) => station.measurementCount > 0);
    const selectedStations = stations.filter((station) => stationIds.includes(station.id));
    const availableGroups = groupStructures(
      selectedStations.length === 0
        ? measurements
        : measurements.filter((measurement) => stationIds.includes(measurement.stationId)),
    );
    return { stations, selectedStations, availableGroups };
  }, [allStations, measurements, stationIds]);

  const { availableGroups } = stationFilter;
  const selectedGroups = useMemo(
    () => availableGroups.filter((group) => groupKeys.includes(group.key)),
    [availableGroups, groupKeys],
  );
  const visibleGroups = selectedGroups.length > 0 ? selectedGroups : availableGroups;
  return { ...stationFilter, selectStationIds, selectedGroups, selectGroupKeys, visibleGroups };
}
