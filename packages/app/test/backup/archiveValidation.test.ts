import fs from "node:fs";
import { fileURLToPath } from "node:url";
import JSZip from "jszip";
import { generateTestId } from "../../../shared/test/formats/recordBuilders";
import { buildSampleRecords } from "./sampleRecords";
import {
  createBackup,
  createTestStorage,
  deleteTestDirectories,
  readSnapshot,
  restoreDocuments,
  type TestStorage,
} from "./testStorage";

const { records, photo } = buildSampleRecords();
let source: TestStorage;
let backupBytes: Buffer;

beforeAll(async () => {
  source = await createTestStorage(records);
  const [document] = await createBackup(source);
  backupBytes = fs.readFileSync(fileURLToPath(document?.uri ?? ""));
});
afterAll(deleteTestDirectories);

async function restoreBytes(target: TestStorage, bytes: Uint8Array | string) {
  await source.fileStore.writeFile("picked.zip", bytes);
  const documents = [{ name: "picked.zip", uri: source.fileStore.getUri("picked.zip") }];
  return restoreDocuments(target, documents, "replace");
}

async function editZip(edit: (zip: JSZip) => unknown) {
  const zip = await JSZip.loadAsync(backupBytes);
  await edit(zip);
  return zip.generateAsync({ type: "nodebuffer", compression: "DEFLATE" });
}

/** Sets the value at the dotted `keyPath` of a JSON entry. */
function editJson(entryPath: string, keyPath: string, value: unknown) {
  return editZip(async (zip) => {
    const json = JSON.parse((await zip.file(entryPath)?.async("text")) ?? "");
    const keys = keyPath.split(".");
    keys.slice(0, -1).reduce((parent, key) => parent[key], json)[keys.at(-1) ?? ""] = value;
    zip.file(entryPath, JSON.stringify(json));
  });
}

/** Changes a field of the central directory record of `entryPath` (APPNOTE 4.3.12). */
function editDirectoryRecord(
  entryPath: string,
  edit: (record: Buffer) => unknown,
  bytes = backupBytes,
) {
  const copy = Buffer.from(bytes);
  edit(copy.subarray(copy.lastIndexOf(entryPath) - 46));
  return copy;
}

function renameEntries(getPath: (path: string) => string, extraPaths: string[] = []) {
  return editZip(async (zip) => {
    for (const entry of Object.values(zip.files)) {
      const content = await entry.async("uint8array");
      zip.remove(entry.name).file(getPath(entry.name), content);
    }
    for (const path of extraPaths) zip.file(path, "metadata");
  });
}

function flipPhotoByte() {
  const copy = Buffer.from(backupBytes);
  copy[copy.indexOf(`content of ${photo.filePath}`)] = 0;
  return copy;
}

test.each([
  ["with Deflate", () => editZip(() => undefined)],
  [
    "by macOS",
    () =>
      renameEntries(
        (path) => `Sauvegarde été/${path}`,
        ["__MACOSX/Sauvegarde été/._manifest.json", "Sauvegarde été/.DS_Store"],
      ),
  ],
  ["with backslashes", () => renameEntries((path) => `backup/${path}`.replaceAll("/", "\\"))],
])("an archive zipped again %s is restored", async (_name, buildBytes) => {
  const target = await createTestStorage();
  await restoreBytes(target, await buildBytes());
  expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
});

const REFUSAL_CASES: [string, () => Promise<Buffer> | Buffer | string, string][] = [
  [
    "a newer schema version",
    () => editJson("manifest.json", "schemaVersion", 2),
    "newer version of Pendage",
  ],
  ["an empty file", () => "", "is not a ZIP file"],
  ["a text file", () => "station,dip\nST-001,32\nST-002,41\n", "is not a ZIP file"],
  ["a truncated ZIP", () => backupBytes.subarray(0, -40), "incomplete or damaged"],
  [
    "a ZIP without a manifest",
    () => editZip((zip) => zip.remove("manifest.json")),
    "has no manifest.json",
  ],
  [
    "another app's manifest",
    () => editJson("manifest.json", "format", "other"),
    "not a Pendage backup",
  ],
  [
    "an invalid manifest",
    () => editJson("manifest.json", "scope", "world"),
    "“scope” is not valid",
  ],
  [
    "a wrong count",
    () => editJson("manifest.json", "counts.stations", 5),
    "counts 5 stations, but it holds 2",
  ],
  [
    "unreadable data",
    () => editZip((zip) => zip.file("data.json", "{")),
    "data.json is unreadable",
  ],
  ["a missing collection", () => editJson("data.json", "samples", null), "no list of samples"],
  [
    "a dip of 95",
    () => editJson("data.json", "measurements.1.dip", 95),
    "measurement 2 has a missing or impossible “dip”",
  ],
  [
    "a repeated id",
    () => editJson("data.json", "photos.1.id", photo.id),
    "photo 2 has the same id",
  ],
  [
    "a repeated code",
    () => editJson("data.json", "stations.1.code", "ST-001"),
    "station 2 has the same code",
  ],
  [
    "a shared photo file",
    () => editJson("data.json", "photos.1.filePath", photo.filePath),
    "photo 2 has the same file",
  ],
  [
    "an unknown project",
    () => editJson("data.json", "stations.0.projectId", generateTestId()),
    "a project that is not in the backup",
  ],
  [
    "an unknown station",
    () => editJson("data.json", "fossils.0.stationId", generateTestId()),
    "a station that is not in the backup",
  ],
  [
    "an unknown plane",
    () => editJson("data.json", "measurements.0.parentMeasurementId", generateTestId()),
    "lies on a plane",
  ],
  [
    "a record path outside photos/",
    () => editJson("data.json", "photos.0.filePath", "photos/../a.jpg"),
    "“filePath”",
  ],
  [
    "an entry path with ..",
    () => editZip((zip) => zip.file("../a.jpg", "a")),
    "leads outside the archive",
  ],
  [
    "an absolute entry path",
    () => editZip((zip) => zip.file("/a.jpg", "a")),
    "leads outside the archive",
  ],
  [
    "a removed photo file",
    () => editZip((zip) => zip.remove(photo.filePath)),
    `${photo.filePath} is not in it`,
  ],
  ["a changed photo byte", flipPhotoByte, "does not match its checksum"],
  [
    "a size over the limit",
    () => editDirectoryRecord(photo.filePath, (record) => record.writeUInt32LE(300e6, 24)),
    "is 300 MB, over the limit of 200 MB",
  ],
  [
    "content larger than its declared size",
    async () =>
      editDirectoryRecord(
        photo.filePath,
        (record) => record.writeUInt32LE(10, 24),
        await editZip((zip) => zip.file(photo.filePath, new Uint8Array(1e6))),
      ),
    "does not match its checksum",
  ],
  [
    "bzip2 compression",
    () => editDirectoryRecord("data.json", (record) => record.writeUInt16LE(12, 10)),
    "compression method",
  ],
];

test.each(REFUSAL_CASES)("%s is refused and changes nothing", async (_name, buildBytes, cause) => {
  const target = await createTestStorage(records, "edited");
  const expected = await readSnapshot(target);
  await expect(restoreBytes(target, await buildBytes())).rejects.toThrow(cause);
  expect(await readSnapshot(target)).toEqual(expected);
});

test("too little space is refused before anything is written", async () => {
  const target = await createTestStorage();
  const expected = await readSnapshot(target);
  target.fileStore.setFreeByteCount(5e6);
  await expect(restoreBytes(target, backupBytes)).rejects.toThrow(
    "20 MB is needed and 5.0 MB is free",
  );
  expect(await readSnapshot(target)).toEqual(expected);
});
