import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { COLLECTION_NAMES, type NotebookRecords } from "@pendage/shared";
import { DEFAULT_SETTINGS, generateTestId } from "../../../shared/test/formats/recordBuilders";
import { applyNotebookChanges, type NotebookChanges } from "../../src/db/archiveRepository";
import { openNotebook } from "../../src/db/notebook";
import { listPhotoPaths } from "../../src/services/backup/archiveFormat";
import { backUpNotebook } from "../../src/services/backup/backUpNotebook";
import { openArchive } from "../../src/services/backup/openArchive";
import { restoreArchive, type RestoreMode } from "../../src/services/backup/restoreArchive";
import type { PickedDocument } from "../../src/services/DocumentPicker";
import type { ExportResult } from "../../src/services/export/exportFiles";
import type { ExportRequest } from "../../src/services/export/exportProject";
import type { TaskOptions } from "../../src/services/export/progressTracker";
import { readRecords } from "../../src/services/export/readRecords";
import type { PhotoStorage } from "../../src/services/photoFiles";
import { createFakePrinter } from "../fakes/fakePrinter";
import { createNodeFileStore } from "../fakes/nodeFileStore";
import { createTestExecutor } from "../support/testNotebook";

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;

const directories: string[] = [];

export function deleteTestDirectories(): void {
  for (const directory of directories.splice(0)) fs.rmSync(directory, { recursive: true });
}

/** Inserts `records`, and gives each photo file content that differs by path and by `fileTag`. */
export async function insertRecords(
  { notebook, fileStore }: PhotoStorage,
  records: NotebookRecords,
  fileTag = "original",
): Promise<void> {
  const changes = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, { upsertedRecords: records[name], deletedIds: [] }]),
  );
  notebook.write((database) =>
    applyNotebookChanges(database, changes as unknown as NotebookChanges),
  );
  for (const filePath of records.photos.flatMap(listPhotoPaths)) {
    await fileStore.writeFile(filePath, `${fileTag} content of ${filePath}`);
  }
}

/** One phone's storage: real SQLite and a temporary directory. */
export async function createTestStorage(records?: NotebookRecords, fileTag?: string) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "pendage-backup-"));
  directories.push(directory);
  const executor = await createTestExecutor();
  const storage = {
    directory,
    executor,
    notebook: openNotebook(executor, generateTestId),
    fileStore: createNodeFileStore(directory),
    printer: createFakePrinter(),
    appVersion: "1.0.0",
  };
  if (records) await insertRecords(storage, records, fileTag);
  return storage;
}

/** Returns every record, and the bytes of every file in photos/ as hexadecimal. */
export async function readSnapshot({ notebook, fileStore }: PhotoStorage) {
  const files: Record<string, string> = {};
  for (const { name } of await fileStore.listDirectory("photos")) {
    files[`photos/${name}`] = Buffer.from(await fileStore.readBytes(`photos/${name}`)).toString(
      "hex",
    );
  }
  return { records: await readRecords(notebook.database, null), files };
}

export function buildExportRequest(
  fields: Pick<ExportRequest, "projectId" | "format"> & Partial<ExportRequest>,
): ExportRequest {
  return {
    stationIds: null,
    csvDialect: "comma",
    geoJsonFeatureUnit: "station",
    settings: DEFAULT_SETTINGS,
    ...fields,
  };
}

export function listDocuments({ fileStore }: PhotoStorage, result: ExportResult): PickedDocument[] {
  return result.files.map((file) => ({ name: file.name, uri: fileStore.getUri(file.path) }));
}

export async function createBackup(storage: TestStorage): Promise<PickedDocument[]> {
  return listDocuments(storage, await backUpNotebook(storage, DEFAULT_SETTINGS));
}

export async function restoreDocuments(
  storage: PhotoStorage,
  documents: PickedDocument[],
  mode: RestoreMode,
  options?: TaskOptions,
) {
  const archive = await openArchive(storage.fileStore, documents, options);
  try {
    return await restoreArchive(storage, archive, mode, options);
  } finally {
    archive.close();
  }
}
