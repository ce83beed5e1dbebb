import {
  buildPhoto,
  buildRecords,
  buildStation,
} from "../../../shared/test/formats/recordBuilders";
import { deleteExpiredExports } from "../../src/services/export/exportFiles";
import { EXPORT_FORMATS, exportProject } from "../../src/services/export/exportProject";
import {
  createProgressTracker,
  TaskCancelledError,
} from "../../src/services/export/progressTracker";
import { buildSampleRecords } from "../backup/sampleRecords";
import {
  buildExportRequest,
  createTestStorage,
  deleteTestDirectories,
  insertRecords,
} from "../backup/testStorage";

afterEach(() => {
  vi.restoreAllMocks();
  deleteTestDirectories();
});

const { records, project, cave, photo } = buildSampleRecords();
const projectId = project.id;
const HOUR_MS = 60 * 60 * 1000;

test.each(EXPORT_FORMATS)("the %s file is named after the project and the date", async (format) => {
  const storage = await createTestStorage(records);
  const { files } = await exportProject(storage, buildExportRequest({ projectId, format }));
  expect(files.map(({ name }) => name)).toEqual([
    expect.stringMatching(new RegExp(`^jura-mapping-camp_\\d{4}-\\d\\d-\\d\\d\\.${format}$`)),
  ]);
});

test.each(EXPORT_FORMATS)("a cancelled %s export leaves no file", async (format) => {
  const storage = await createTestStorage(records);
  const controller = new AbortController();
  vi.spyOn(storage.fileStore, "getFreeByteCount").mockImplementation(async () => {
    controller.abort();
    return 1e9;
  });
  const request = buildExportRequest({ projectId, format });
  await expect(exportProject(storage, request, { signal: controller.signal })).rejects.toThrow(
    TaskCancelledError,
  );
  expect(await storage.fileStore.listDirectory("exports")).toEqual([]);
});

test("a selection exports only its stations", async () => {
  const storage = await createTestStorage(records);
  const request = buildExportRequest({
    projectId,
    format: "geojson",
    stationIds: new Set([cave.id]),
  });
  const { files } = await exportProject(storage, request);
  expect(JSON.parse(await storage.fileStore.readText(files[0]?.path ?? "")).features).toMatchObject(
    [{ properties: { station: "ST-002" } }],
  );
});

test("a project's export holds nothing of another project", async () => {
  const storage = await createTestStorage(records);
  await insertRecords(storage, buildSampleRecords().records);
  const { files } = await exportProject(
    storage,
    buildExportRequest({ projectId, format: "geojson" }),
  );
  expect(JSON.parse(await storage.fileStore.readText(files[0]?.path ?? "")).features).toHaveLength(
    2,
  );
});

test("a full phone is refused with the space that is needed", async () => {
  const storage = await createTestStorage(records);
  storage.fileStore.setFreeByteCount(0);
  await expect(
    exportProject(storage, buildExportRequest({ projectId, format: "zip" })),
  ).rejects.toThrow("not enough space on this phone: 20 MB is needed");
});

test.each([
  [23, 1],
  [25, 0],
])("after %i hours, %i export file remains", async (hourCount, expectedCount) => {
  const { fileStore } = await createTestStorage();
  await fileStore.writeFile("exports/old.csv", "");
  await deleteExpiredExports(fileStore, Date.now() + hourCount * HOUR_MS);
  expect(await fileStore.listDirectory("exports")).toHaveLength(expectedCount);
});

test("a tracker reports progress and lets timers run once its time slice has elapsed", async () => {
  const now = vi.spyOn(Date, "now").mockReturnValue(0);
  const events: unknown[] = [];
  const tracker = createProgressTracker(4, { onProgress: (fraction) => events.push(fraction) });
  setTimeout(() => events.push("timer"), 0);
  await tracker.advance(1);
  now.mockReturnValue(100);
  await tracker.advance(1);
  expect(events).toEqual([0.5, "timer"]);
});

describe("the PDF", () => {
  const request = buildExportRequest({ projectId, format: "pdf" });
  const label = {
    kind: "text",
    color: "#FFFFFF",
    fontSize: 90,
    center: { x: 9, y: 9 },
    text: "S0",
  };

  async function createSketchedStorage() {
    const storage = await createTestStorage(records);
    await storage.fileStore.writeFile(photo.thumbnailPath, new Uint8Array([255, 216, 255]));
    const annotation = JSON.stringify({ version: 1, shapes: [label] });
    await storage.fileStore.writeFile(photo.annotationPath ?? "", annotation);
    return storage;
  }

  test("embeds each thumbnail under its sketch", async () => {
    const storage = await createSketchedStorage();
    await exportProject(storage, request);
    expect(storage.printer.printedDocuments[0]).toMatch(/data:image\/jpeg;base64,\/9j\/".*>S0</);
  });

  test("reports a missing photo file and is still written", async () => {
    const storage = await createSketchedStorage();
    await storage.fileStore.deletePath(photo.thumbnailPath);
    expect(await exportProject(storage, request)).toMatchObject({
      files: [{ mimeType: "application/pdf" }],
      warnings: ["The picture or sketch could not be read for 1 photo (ST-001)."],
    });
  });

  test("is split into volumes when its pictures would not fit in memory", async () => {
    const stations = ["A", "B", "C"].map((code) => buildStation(project, { code }));
    const photos = stations.map((station) => buildPhoto(station));
    const storage = await createTestStorage(
      buildRecords({ projects: [project], stations, photos }),
    );
    for (const { thumbnailPath } of photos) {
      await storage.fileStore.writeFile(thumbnailPath, new Uint8Array(8e6));
    }
    const { files } = await exportProject(storage, request);
    expect(files.map(({ name }) => name.split("_").at(-1))).toEqual([
      "volume-1.pdf",
      "volume-2.pdf",
    ]);
  });
});
