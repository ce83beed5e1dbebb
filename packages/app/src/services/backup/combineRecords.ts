import {
  filterStationRecords,
  normalizeSearchText,
  type ChecklistItem,
  type NotebookRecords,
  type Photo,
  type Project,
  type Station,
} from "@pendage/shared";
import type { ArchiveContent } from "./archiveFormat";

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns the union by id. `resolveConflict` decides a record that is on both sides. */
function unionById<Item extends VersionedRecord>(
  localItems: readonly Item[],
  archivedItems: readonly Item[],
  resolveConflict: (local: Item, archived: Item) => Item,
): Item[] {
  const items = indexById(localItems);
  for (const archived of archivedItems) {
    const local = items.get(archived.id);
    items.set(archived.id, local ? resolveConflict(local, archived) : archived);
  }
  return [...items.values()];
}

/** On a tie the local record wins, which makes a second merge change nothing. */
function selectLater<Item extends VersionedRecord>(local: Item, archived: Item): Item {
  return archived.updatedAt > local.updatedAt ? archived : local;
}

function selectArchived<Item>(_local: Item, archived: Item): Item {
  return archived;
}

/** Returns `project` with the larger counter, so that no station code is issued twice. */
function withProjectCounter(project: Project, local: Project, archived: Project): Project {
  return {
    ...project,
    nextStationNumber: Math.max(local.nextStationNumber, archived.nextStationNumber),
  };
}

function mergeProject(local: Project, archived: Project): Project {
  return {
    ...withProjectCounter(selectLater(local, archived), local, archived),
    lastEditedAt:
      archived.lastEditedAt > local.lastEditedAt ? archived.lastEditedAt : local.lastEditedAt,
  };
}

function replaceStation(local: Station, archived: Station): Station {
  return {
    ...archived,
    nextSampleNumber: Math.max(local.nextSampleNumber, archived.nextSampleNumber),
  };
}

/**
 * Keeps both texts, or the one that contains the other. A later `updatedAt` does not prove that the
 * notes were shortened on purpose: any other field of the station also sets it.
 */
function mergeNotes(later: Station, earlier: Station): string {
  if (later.notes.includes(earlier.notes)) return later.notes;
  if (earlier.notes.includes(later.notes)) return earlier.notes;
  return `${later.notes}\n\n${earlier.notes}`;
}

function mergeStation(local: Station, archived: Station): Station {
  const later = selectLater(local, archived);
  return {
    ...later,
    notes: mergeNotes(later, later === local ? archived : local),
    nextSampleNumber: Math.max(local.nextSampleNumber, archived.nextSampleNumber),
  };
}

/** A sketch that only one side has is kept, whichever record is later. */
function mergePhoto(local: Photo, archived: Photo): Photo {
  const later = selectLater(local, archived);
  const annotationPath = local.annotationPath ?? archived.annotationPath;
  if (later.annotationPath !== null || annotationPath === null) return later;
  return { ...later, filePath: local.filePath, thumbnailPath: local.thumbnailPath, annotationPath };
}

/** Skips an archived item whose label is already listed under another id, as a default can be. */
function mergeChecklist(
  localItems: readonly ChecklistItem[],
  archivedItems: readonly ChecklistItem[],
): ChecklistItem[] {
  const localIds = new Set(localItems.map((item) => item.id));
  const localLabels = new Set(localItems.map((item) => normalizeSearchText(item.label)));
  const distinctItems = archivedItems.filter(
    (item) => localIds.has(item.id) || !localLabels.has(normalizeSearchText(item.label)),
  );
  return unionById(localItems, distinctItems, selectLater);
}

/** Where two stations of a project share a code, the incoming one becomes "ST-003-2". */
function deduplicateCodes(
  stations: readonly Station[],
  localStations: readonly Station[],
): Station[] {
  const getKey = ({ projectId, code }: Station): string => `${projectId}/${code}`;
  const localKeys = new Map(localStations.map((station) => [station.id, getKey(station)]));
  const hasLocalCode = (station: Station): boolean => localKeys.get(station.id) === getKey(station);
  const assignedKeys = new Set(stations.filter(hasLocalCode).map(getKey));
  const requestedKeys = new Set(stations.map(getKey));

  return stations.map((station) => {
    if (hasLocalCode(station)) return station;
    let candidate = station;
    const isTaken = (): boolean =>
      assignedKeys.has(getKey(candidate)) ||
      (candidate !== station && requestedKeys.has(getKey(candidate)));
    for (let suffix = 2; isTaken(); suffix++) {
      candidate = { ...station, code: `${station.code}-${suffix}` };
    }
    assignedKeys.add(getKey(candidate));
    return candidate;
  });
}

/** Returns the notebook after Merge: the union of both sides, where the later record wins. */
export function mergeRecords(local: NotebookRecords, { records }: ArchiveContent): NotebookRecords {
  const stations = unionById(local.stations, records.stations, mergeStation);
  return {
    projects: unionById(local.projects, records.projects, mergeProject),
    stations: deduplicateCodes(stations, local.stations),
    measurements: unionById(local.measurements, records.measurements, selectLater),
    minerals: unionById(local.minerals, records.minerals, selectLater),
    fossils: unionById(local.fossils, records.fossils, selectLater),
    samples: unionById(local.samples, records.samples, selectLater),
    photos: unionById(local.photos, records.photos, mergePhoto),
    checklistItems: mergeChecklist(local.checklistItems, records.checklistItems),
  };
}

/** Returns a predicate for the local stations that Replace overwrites or deletes. */
export function createReplacedStationPredicate({
  scope,
  records,
}: ArchiveContent): (station: Station) => boolean {
  const stationIds = new Set(records.stations.map((station) => station.id));
  const projectIds = new Set(scope === "stations" ? [] : records.projects.map(({ id }) => id));
  return (station) => stationIds.has(station.id) || projectIds.has(station.projectId);
}

/** Returns the notebook after Replace: what the archive covers is as archived, the rest is kept. */
export function replaceRecords(local: NotebookRecords, archive: ArchiveContent): NotebookRecords {
  const { scope, records } = archive;
  const isReplaced = createReplacedStationPredicate(archive);
  const retained = filterStationRecords(local, (station) => !isReplaced(station));
  const localStations = indexById(local.stations);
  const archivedStations = records.stations.map((archived) =>
    replaceStation(localStations.get(archived.id) ?? archived, archived),
  );
  return {
    projects: unionById(local.projects, records.projects, (localProject, archived) =>
      withProjectCounter(scope === "stations" ? localProject : archived, localProject, archived),
    ),
    stations: deduplicateCodes([...retained.stations, ...archivedStations], local.stations),
    measurements: unionById(retained.measurements, records.measurements, selectArchived),
    minerals: unionById(retained.minerals, records.minerals, selectArchived),
    fossils: unionById(retained.fossils, records.fossils, selectArchived),
    samples: unionById(retained.samples, records.samples, selectArchived),
    photos: unionById(retained.photos, records.photos, selectArchived),
    checklistItems: scope === "notebook" ? records.checklistItems : local.checklistItems,
  };
}
