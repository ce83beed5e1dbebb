import { COLLECTION_NAMES, filterStationRecords, type NotebookRecords } from "@pendage/shared";
import type { ArchiveContent } from "./archiveFormat";
import { createReplacedStationPredicate, indexById } from "./combineRecords";

/** What Replace would overwrite or lose on this phone. */
export interface ReplaceImpact {
  /** Project names, or station codes when the archive is a selection. */
  overwrittenNames: string[];
  overwritesChecklist: boolean;
  overwritesSettings: boolean;
  /** Stations of the overwritten projects that are not in the archive. */
  lostStationCount: number;
  /** Other records that are newer than their archived version, or have none. */
  lostEditCount: number;
}

type VersionedRecords = readonly { id: string; updatedAt: string }[];

function countNewerRecords(localItems: VersionedRecords, archivedItems: VersionedRecords): number {
  const archivedById = indexById(archivedItems);
  return localItems.filter((item) => item.updatedAt > (archivedById.get(item.id)?.updatedAt ?? ""))
    .length;
}

export function computeReplaceImpact(
  local: NotebookRecords,
  archive: ArchiveContent,
): ReplaceImpact {
  const { scope, records } = archive;
  const archivedProjects = indexById(records.projects);
  const archivedStations = indexById(records.stations);
  const overwritten: NotebookRecords = {
    ...filterStationRecords(local, (station) => archivedStations.has(station.id)),
    projects: local.projects.filter(({ id }) => scope !== "stations" && archivedProjects.has(id)),
    checklistItems: scope === "notebook" ? local.checklistItems : [],
  };
  const replacedStations = local.stations.filter(createReplacedStationPredicate(archive));

  return {
    overwrittenNames:
      scope === "stations"
        ? overwritten.stations.map((station) => station.code)
        : overwritten.projects.map((project) => project.name),
    overwritesChecklist: overwritten.checklistItems.length > 0,
    overwritesSettings: archive.settings !== null,
    lostStationCount: replacedStations.length - overwritten.stations.length,
    lostEditCount: COLLECTION_NAMES.reduce(
      (sum, name) => sum + countNewerRecords(overwritten[name], records[name]),
      0,
    ),
  };
}
