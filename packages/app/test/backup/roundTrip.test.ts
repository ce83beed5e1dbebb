import { randomBytes } from "node:crypto";
import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { COLLECTION_NAMES, type NotebookRecords } from "@pendage/shared";
import fc from "fast-check";
import JSZip from "jszip";
import {
  DEFAULT_SETTINGS,
  buildPlane,
  buildRecords,
  buildStation,
  generateTestId,
} from "../../../shared/test/formats/recordBuilders";
import { deleteProject } from "../../src/db/projectRepository";
import { updateStation } from "../../src/db/stationRepository";
import { backUpNotebook } from "../../src/services/backup/backUpNotebook";
import { writeArchive } from "../../src/services/backup/writeArchive";
import { exportProject } from "../../src/services/export/exportProject";
import { deleteOrphanFiles } from "../../src/services/photoFiles";
import { notebookArbitrary } from "./notebookArbitrary";
import { buildSampleRecords } from "./sampleRecords";
import {
  buildExportRequest,
  createBackup,
  createTestStorage,
  deleteTestDirectories,
  listDocuments,
  readSnapshot,
  restoreDocuments,
  type TestStorage,
} from "./testStorage";

afterEach(deleteTestDirectories);

const { records, project, quarry, photo } = buildSampleRecords();

function sortRecords(notebookRecords: NotebookRecords) {
  return COLLECTION_NAMES.map((name) =>
    [...notebookRecords[name]].sort((a, b) => a.id.localeCompare(b.id)),
  );
}

async function loadBackupZip(storage: TestStorage) {
  const [document] = await createBackup(storage);
  return JSZip.loadAsync(fs.readFileSync(fileURLToPath(document?.uri ?? "")), { checkCRC32: true });
}

test("a deleted project comes back with Replace, with the same photo bytes", async () => {
  const storage = await createTestStorage(records);
  await storage.fileStore.writeFile(photo.filePath, randomBytes(300_000));
  const expected = await readSnapshot(storage);
  const request = buildExportRequest({ projectId: project.id, format: "zip" });
  const documents = listDocuments(storage, await exportProject(storage, request));
  storage.notebook.write((database) => deleteProject(database, project.id));
  await deleteOrphanFiles(storage);

  await restoreDocuments(storage, documents, "replace");

  expect(await readSnapshot(storage)).toEqual(expected);
});

test.each(["merge", "replace"] as const)(
  "any notebook survives a round trip with %s",
  async (mode) => {
    const property = fc.asyncProperty(notebookArbitrary, async (randomRecords) => {
      const source = await createTestStorage(randomRecords);
      const target = await createTestStorage();
      await restoreDocuments(target, await createBackup(source), mode);
      const actual = await readSnapshot(target);
      expect(sortRecords(actual.records)).toEqual(sortRecords(randomRecords));
      expect(actual.files).toEqual((await readSnapshot(source)).files);
    });
    await fc.assert(property, { seed: 11, numRuns: 25 });
  },
);

test.each(["merge", "replace"] as const)("a second %s changes nothing", async (mode) => {
  const documents = await createBackup(await createTestStorage(records));
  const target = await createTestStorage(records, "edited");
  target.notebook.write((database) => updateStation(database, quarry.id, { notes: "Marl." }));
  await restoreDocuments(target, documents, mode);
  const expected = await readSnapshot(target);

  const summary = await restoreDocuments(target, documents, mode);

  expect(summary.hasChanges).toBe(false);
  expect(await readSnapshot(target)).toEqual(expected);
});

test("a project of 250 stations, more than one batch of rows, is restored whole", async () => {
  const stations = Array.from({ length: 250 }, (_, index) =>
    buildStation(project, { code: `ST-${100 + index}` }),
  );
  const measurements = stations.map((station, index) => buildPlane(station, { dipDir: index }));
  const largeRecords = buildRecords({ projects: [project], stations, measurements });
  const target = await createTestStorage();
  await restoreDocuments(
    target,
    await createBackup(await createTestStorage(largeRecords)),
    "merge",
  );
  expect((await readSnapshot(target)).records).toEqual(largeRecords);
});

describe("the archive", () => {
  test("holds the manifest, the data and the photo files, and nothing else", async () => {
    const storage = await createTestStorage({ ...records, photos: [photo] });
    await storage.fileStore.writeFile("tiles/world/0/0/0", "tile");
    expect(Object.keys((await loadBackupZip(storage)).files)).toEqual([
      "data.json",
      photo.filePath,
      photo.thumbnailPath,
      photo.annotationPath,
      "manifest.json",
    ]);
  });

  test("has a manifest with the versions and the counts", async () => {
    const zip = await loadBackupZip(await createTestStorage(records));
    expect(JSON.parse((await zip.file("manifest.json")?.async("text")) ?? "")).toMatchObject({
      schemaVersion: 1,
      appVersion: "1.0.0",
      counts: { projects: 1, stations: 2, measurements: 2, photos: 2, checklistItems: 1 },
    });
  });

  test("holds only the display settings", async () => {
    const zip = await loadBackupZip(await createTestStorage(records));
    const data = JSON.parse((await zip.file("data.json")?.async("text")) ?? "");
    expect(data.settings).toEqual({
      defaultNetType: "schmidt",
      lengthUnit: "metres",
      attitudeNotation: "dipDirectionDip",
      coordinateFormat: "decimal",
      theme: "system",
    });
  });
});

describe("numbered parts", () => {
  async function writeParts() {
    const source = await createTestStorage(records);
    for (const { filePath } of records.photos) {
      await source.fileStore.writeFile(filePath, randomBytes(18_000));
    }
    const result = await writeArchive(source.fileStore, {
      scope: "notebook",
      records,
      settings: null,
      baseName: "backup",
      backupId: generateTestId(),
      appVersion: "1.0.0",
      createdAt: new Date(),
      maxPartByteCount: 20_000,
    });
    return { source, documents: listDocuments(source, result) };
  }

  test("are written when the content exceeds the size of one", async () => {
    expect((await writeParts()).documents.map(({ name }) => name)).toEqual([
      "backup_part-1-of-3.zip",
      "backup_part-2-of-3.zip",
      "backup_part-3-of-3.zip",
    ]);
  });

  test("are restored together in any order", async () => {
    const { source, documents } = await writeParts();
    const target = await createTestStorage();
    await restoreDocuments(target, documents.reverse(), "merge");
    expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
  });

  test("are refused when one is missing", async () => {
    const { source, documents } = await writeParts();
    await expect(restoreDocuments(source, documents.slice(0, 2), "merge")).rejects.toThrow(
      "This backup has 3 parts. Select them all together (missing: part 3).",
    );
  });

  test("are refused when they come from different backups", async () => {
    const [first, second] = [await writeParts(), await writeParts()];
    const documents = [...first.documents.slice(0, 2), ...second.documents.slice(2)];
    await expect(restoreDocuments(first.source, documents, "merge")).rejects.toThrow(
      "different backups",
    );
  });
});

describe("a photo file that is missing at export time", () => {
  async function backUpWithoutFile() {
    const source = await createTestStorage(records);
    await source.fileStore.deletePath(photo.filePath);
    const result = await backUpNotebook(source, DEFAULT_SETTINGS);
    return { source, result, documents: listDocuments(source, result) };
  }

  test("is reported with its station", async () => {
    expect((await backUpWithoutFile()).result.warnings).toEqual([
      "Files are missing from this phone for 1 photo (ST-001). Everything else is in the backup.",
    ]);
  });

  test("leaves the rest restorable", async () => {
    const { source, documents } = await backUpWithoutFile();
    const target = await createTestStorage();
    await restoreDocuments(target, documents, "merge");
    expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
  });

  test("is not deleted by Replace from a phone that still has it", async () => {
    const target = await createTestStorage(records);
    const expected = await readSnapshot(target);
    await restoreDocuments(target, (await backUpWithoutFile()).documents, "replace");
    expect(await readSnapshot(target)).toEqual(expected);
  });

  test("is recovered by merging an earlier backup", async () => {
    const complete = await createTestStorage(records);
    const { source } = await backUpWithoutFile();
    await restoreDocuments(source, await createBackup(complete), "merge");
    expect(await readSnapshot(source)).toEqual(await readSnapshot(complete));
  });
});

test("a photo file that fails to read is not restored as an empty file", async () => {
  const source = await createTestStorage(records);
  const { readBytes } = source.fileStore;
  source.fileStore.readBytes = (path) =>
    path === photo.filePath ? Promise.reject(new Error("EIO")) : readBytes(path);
  const target = await createTestStorage();

  await restoreDocuments(target, await createBackup(source), "merge");

  expect(await target.fileStore.getFileSize(photo.filePath)).toBeNull();
});

test("a record that a restore would refuse is reported when the backup is made", async () => {
  const source = await createTestStorage(records);
  source.notebook.write((database) => updateStation(database, quarry.id, { rockType: "" }));
  expect((await backUpNotebook(source, DEFAULT_SETTINGS)).warnings).toEqual([
    expect.stringContaining("station 1 has a missing or impossible “rockType”"),
  ]);
});
