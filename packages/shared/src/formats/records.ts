import { groupItems } from "../common";
import type {
  ChecklistItem,
  Fossil,
  Measurement,
  Mineral,
  Photo,
  Project,
  Sample,
  Station,
} from "../schemas";

/** Records by collection: the whole notebook, or the part of it that an export covers. */
export interface NotebookRecords {
  projects: Project[];
  stations: Station[];
  measurements: Measurement[];
  minerals: Mineral[];
  fossils: Fossil[];
  samples: Sample[];
  photos: Photo[];
  checklistItems: ChecklistItem[];
}

export type CollectionName = keyof NotebookRecords;

export const STATION_CHILD_COLLECTIONS = [
  "measurements",
  "minerals",
  "fossils",
  "samples",
  "photos",
] as const;

/** Every collection, parents before children. */
export const COLLECTION_NAMES = [
  "projects",
  "stations",
  ...STATION_CHILD_COLLECTIONS,
  "checklistItems",
] as const;

export type StationChildren = Pick<NotebookRecords, (typeof STATION_CHILD_COLLECTIONS)[number]>;

/** A station with the records that belong to it. */
export interface StationAggregate extends StationChildren {
  station: Station;
}

/** Returns one aggregate per station, in the order of `records.stations`. */
export function buildStationAggregates(records: NotebookRecords): StationAggregate[] {
  const getStationId = (child: { stationId: string }): string => child.stationId;
  const measurements = groupItems(records.measurements, getStationId);
  const minerals = groupItems(records.minerals, getStationId);
  const fossils = groupItems(records.fossils, getStationId);
  const samples = groupItems(records.samples, getStationId);
  const photos = groupItems(records.photos, getStationId);
  return records.stations.map((station) => ({
    station,
    measurements: measurements.get(station.id) ?? [],
    minerals: minerals.get(station.id) ?? [],
    fossils: fossils.get(station.id) ?? [],
    samples: samples.get(station.id) ?? [],
    photos: photos.get(station.id) ?? [],
  }));
}

/** Returns `records` with only the stations that `predicate` accepts, and their children. */
export function filterStationRecords(
  records: NotebookRecords,
  predicate: (station: Station) => boolean,
): NotebookRecords {
  const stations = records.stations.filter(predicate);
  const stationIds = new Set(stations.map((station) => station.id));
  const hasStation = (child: { stationId: string }): boolean => stationIds.has(child.stationId);
  return {
    ...records,
    stations,
    measurements: records.measurements.filter(hasStation),
    minerals: records.minerals.filter(hasStation),
    fossils: records.fossils.filter(hasStation),
    samples: records.samples.filter(hasStation),
    photos: records.photos.filter(hasStation),
  };
}
