import {
  DEFAULT_DESCRIPTION,
  type Measurement,
  type Station,
  type StructureDescription,
} from "@pendage/shared";
import { useState } from "react";
import type { Database } from "../../db/database";
import { deleteMeasurement, listStationMeasurements } from "../../db/measurementRepository";
import { useQuery } from "../../hooks/useQuery";
import { useWrite } from "../../hooks/useWrite";
import { useCompassPreferences } from "../../stores/compassPreferencesStore";

export interface MeasurementSeries {
  /** Every measurement of the station, oldest first. */
  measurements: Measurement[];
  /** "ST-014 · 3 saved". */
  subtitle: string;
  /** Applies to the next save. */
  description: StructureDescription;
  updateDescription(changes: Partial<StructureDescription>): void;
  /** Runs `insert` in a transaction, and returns false if the write failed. */
  saveMeasurements(insert: (database: Database) => Measurement[]): boolean;
  /** What the last save on this screen added, until it is undone. */
  lastSaved: Measurement[];
  undoLastSave(): void;
}

/** The state of a screen that adds measurements to `station`, one after another. */
export function useMeasurementSeries(station: Station): MeasurementSeries {
  const write = useWrite();
  const measurements = useQuery(listStationMeasurements, station.id);
  const planeType = useCompassPreferences((preferences) => preferences.planeType);
  const lineType = useCompassPreferences((preferences) => preferences.lineType);
  const [details, setDetails] = useState(DEFAULT_DESCRIPTION);
  const [lastSaved, setLastSaved] = useState<Measurement[]>([]);
  const description = { ...details, planeType, lineType };

  function updateDescription(changes: Partial<StructureDescription>): void {
    const next = { ...description, ...changes };
    setDetails(next);
    if (changes.planeType ?? changes.lineType) {
      useCompassPreferences.setState({ planeType: next.planeType, lineType: next.lineType });
    }
  }

  function saveMeasurements(insert: (database: Database) => Measurement[]): boolean {
    const result = write(insert);
    if (result.success) setLastSaved(result.data);
    return result.success;
  }

  function undoLastSave(): void {
    const result = write((database) => {
      for (const measurement of lastSaved) deleteMeasurement(database, measurement);
    });
    if (result.success) setLastSaved([]);
  }

  const subtitle = `${station.code} · ${measurements.length} saved`;
  return {
    measurements,
    subtitle,
    description,
    updateDescription,
    saveMeasurements,
    lastSaved,
    undoLastSave,
  };
}
