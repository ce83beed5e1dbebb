import { COLLECTION_NAMES, type NotebookRecords } from "@pendage/shared";
import isEqual from "fast-deep-equal";
import {
  applyNotebookChanges,
  type CollectionChanges,
  type NotebookChanges,
} from "../../db/archiveRepository";
import { assertFreeSpace, sumByteCounts, writeStreamedFile } from "../export/exportFiles";
import { createProgressTracker, type TaskOptions } from "../export/progressTracker";
import { readRecords } from "../export/readRecords";
import { deleteOrphanFiles, enqueuePhotoTask, type PhotoStorage } from "../photoFiles";
import type { DisplaySettings } from "./archiveFormat";
import { indexById, mergeRecords, replaceRecords } from "./combineRecords";
import type { VerifiedArchive } from "./openArchive";
import { planPhotoFiles } from "./planPhotoFiles";

export type RestoreMode = "merge" | "replace";

export interface RestoreSummary {
  /** False when the phone already had everything in the archive. */
  hasChanges: boolean;
  addedStationCount: number;
  /** The new codes of stations that received a suffix. */
  suffixedCodes: string[];
  /** The display settings that the caller applies, or null to keep the current ones. */
  settings: DisplaySettings | null;
}

/** SQLite writes each changed page twice, to its journal and to the database. */
const DATABASE_SPACE_FACTOR = 2;

function diffCollection(
  before: readonly { id: string }[],
  after: readonly { id: string }[],
): CollectionChanges {
  const beforeById = indexById(before);
  const afterById = indexById(after);
  return {
    upsertedRecords: after.filter((record) => !isEqual(record, beforeById.get(record.id))),
    deletedIds: before.filter(({ id }) => !afterById.has(id)).map(({ id }) => id),
  };
}

function diffRecords(before: NotebookRecords, after: NotebookRecords): NotebookChanges {
  const entries = COLLECTION_NAMES.map((name) => [name, diffCollection(before[name], after[name])]);
  return Object.fromEntries(entries) as NotebookChanges;
}

function listSuffixedCodes(restored: NotebookRecords, ...sources: NotebookRecords[]): string[] {
  const sourceKeys = new Set(
    sources.flatMap(({ stations }) => stations.map(({ id, code }) => id + code)),
  );
  return restored.stations
    .filter(({ id, code }) => !sourceKeys.has(id + code))
    .map(({ code }) => code);
}

async function runRestore(
  { notebook, fileStore }: PhotoStorage,
  archive: VerifiedArchive,
  mode: RestoreMode,
  options: TaskOptions,
): Promise<RestoreSummary> {
  const archiveByteCount = sumByteCounts([...archive.files.values()]);
  const tracker = createProgressTracker(archiveByteCount, options);

  const local = await readRecords(notebook.database, null, options.signal);
  const combined = (mode === "merge" ? mergeRecords : replaceRecords)(local, archive);
  const plan = await planPhotoFiles(fileStore, archive, local.photos, combined.photos, tracker);
  const changes = diffRecords(local, { ...combined, photos: plan.photos });
  await assertFreeSpace(
    fileStore,
    sumByteCounts(plan.writes.map(({ entry }) => entry)) +
      DATABASE_SPACE_FACTOR * archive.dataByteCount,
  );

  for (const { path, entry } of plan.writes) {
    await writeStreamedFile(fileStore, path, (writeChunk) =>
      entry.readChunks(async (chunk) => {
        await writeChunk(chunk);
        await tracker.advance(chunk.length);
      }),
    );
  }
  await tracker.advance(0);
  notebook.write((database) => applyNotebookChanges(database, changes));

  const localStations = indexById(local.stations);
  const changedRowCount = Object.values(changes).reduce(
    (sum, { upsertedRecords, deletedIds }) => sum + upsertedRecords.length + deletedIds.length,
    0,
  );
  return {
    hasChanges: changedRowCount + plan.writes.length > 0,
    addedStationCount: combined.stations.filter(({ id }) => !localStations.has(id)).length,
    suffixedCodes: listSuffixedCodes(combined, local, archive.records),
    settings: mode === "replace" || local.projects.length === 0 ? archive.settings : null,
  };
}

/**
 * Restores `archive`, all or nothing. New photo files are written under unused paths, then one
 * transaction switches every row. A failure, a cancellation or a crash before that commit leaves
 * the notebook as it was.
 */
export async function restoreArchive(
  storage: PhotoStorage,
  archive: VerifiedArchive,
  mode: RestoreMode,
  options: TaskOptions = {},
): Promise<RestoreSummary> {
  try {
    return await enqueuePhotoTask(() => runRestore(storage, archive, mode, options));
  } finally {
    // Deletes the new files after a failure, or the superseded ones after the commit.
    await deleteOrphanFiles(storage);
  }
}
