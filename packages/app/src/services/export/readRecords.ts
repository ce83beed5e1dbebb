import type { NotebookRecords, StationChildren } from "@pendage/shared";
import { readParentRecords, readStationChildren } from "../../db/archiveRepository";
import type { Database } from "../../db/database";
import { createProgressTracker } from "./progressTracker";

export interface RecordScope {
  projectId: string;
  /** Null for every station of the project. */
  stationIds: ReadonlySet<string> | null;
}

/** Reads the records in `scope`, or the whole notebook for null, yielding between batches. */
export async function readRecords(
  database: Database,
  scope: RecordScope | null,
  signal?: AbortSignal,
): Promise<NotebookRecords> {
  const tracker = createProgressTracker(0, { signal });
  const parents = readParentRecords(database, scope?.projectId);
  const stations = parents.stations.filter(({ id }) => scope?.stationIds?.has(id) ?? true);
  const batches: StationChildren[] = [];
  const stationIds = stations.map(({ id }) => id);
  for (const batch of readStationChildren(database, stationIds)) {
    batches.push(batch);
    await tracker.advance(0);
  }
  return {
    ...parents,
    stations,
    measurements: batches.flatMap((batch) => batch.measurements),
    minerals: batches.flatMap((batch) => batch.minerals),
    fossils: batches.flatMap((batch) => batch.fossils),
    samples: batches.flatMap((batch) => batch.samples),
    photos: batches.flatMap((batch) => batch.photos),
  };
}
