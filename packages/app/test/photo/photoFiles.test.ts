import type { AnnotationShape } from "@pendage/shared";
import { renameSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { findPhoto, listStationPhotos } from "../../src/db/photoRepository";
import { deleteProject } from "../../src/db/projectRepository";
import { readAnnotation, writeAnnotation } from "../../src/services/annotationFiles";
import { deleteOrphanFiles } from "../../src/services/photoFiles";
import { deleteBlankSketchPage, storePhoto, storeSketchPage } from "../../src/services/storePhoto";
import { createFakeImageProcessor } from "../fakes/fakeImageProcessor";
import { createTemporaryFileStore } from "../support/temporaryFileStore";
import { createRecordFactory, createTestNotebook } from "../support/testNotebook";

const IMAGE = { uri: "fake://library/outcrop.heic", takenAt: new Date("2026-06-14T09:30:00Z") };
const SHAPES: AnnotationShape[] = [
  { kind: "stroke", color: "#FFE100", width: 20, points: [{ x: 5, y: 9 }] },
];

async function createStorage() {
  const notebook = await createTestNotebook();
  const fileStore = createTemporaryFileStore();
  const { createProject, createStation } = createRecordFactory(notebook);
  const station = createStation(createProject().id);
  const listFileNames = async () =>
    (await fileStore.listDirectory("photos")).map(({ name }) => name).sort();
  const services = { notebook, fileStore, imageProcessor: createFakeImageProcessor() };
  return { ...services, services, station, listFileNames };
}

test("a stored photo has an original, a thumbnail and the date of its source", async () => {
  const { services, station, listFileNames } = await createStorage();
  const photo = await storePhoto(services, station.id, IMAGE);
  expect(await listFileNames()).toEqual([`${photo.id}.jpg`, `${photo.id}.thumb.jpg`]);
  expect(photo).toMatchObject({ width: 3024, height: 4032, takenAt: "2026-06-14T09:30:00.000Z" });
});

test("a failed file write inserts no row", async () => {
  const { services, notebook, fileStore, station } = await createStorage();
  fileStore.setFreeByteCount(0);
  await expect(storePhoto(services, station.id, IMAGE)).rejects.toThrow("ENOSPC");
  expect(listStationPhotos(notebook.database, station.id)).toEqual([]);
});

test("every file of a photo opens after the app's directory has moved", async () => {
  const { services, notebook, fileStore, station } = await createStorage();
  const { id } = await storePhoto(services, station.id, IMAGE);
  await writeAnnotation(services, id, SHAPES);

  const movedFileStore = createTemporaryFileStore();
  renameSync(
    fileURLToPath(fileStore.getUri("photos")),
    fileURLToPath(movedFileStore.getUri("photos")),
  );

  const photo = findPhoto(notebook.database, id);
  expect(await movedFileStore.getFileSize(photo.filePath)).toBeGreaterThan(0);
  expect(await movedFileStore.getFileSize(photo.thumbnailPath)).toBeGreaterThan(0);
  expect(await readAnnotation(movedFileStore, photo)).toEqual(SHAPES);
});

test("writing a sketch changes updatedAt, which Merge compares", async () => {
  const { services, notebook, station } = await createStorage();
  const { id } = await storePhoto(services, station.id, IMAGE);
  vi.setSystemTime("2099-01-01T00:00:00Z");
  await writeAnnotation(services, id, SHAPES);
  vi.useRealTimers();
  expect(findPhoto(notebook.database, id)?.updatedAt).toBe("2099-01-01T00:00:00.000Z");
});

describe("deleteOrphanFiles", () => {
  test("deletes every photo file of a deleted project", async () => {
    const { services, notebook, station, listFileNames } = await createStorage();
    await writeAnnotation(services, (await storePhoto(services, station.id, IMAGE)).id, SHAPES);
    notebook.write((database) => deleteProject(database, station.projectId));
    await deleteOrphanFiles(services);
    expect(await listFileNames()).toEqual([]);
  });

  test("deletes a file left by a crash and keeps referenced files", async () => {
    const { services, fileStore, station, listFileNames } = await createStorage();
    await writeAnnotation(services, (await storePhoto(services, station.id, IMAGE)).id, SHAPES);
    const expected = await listFileNames();
    await fileStore.writeFile("photos/interrupted.jpg", "partial");
    await deleteOrphanFiles(services);
    expect(await listFileNames()).toEqual(expected);
  });

  test("keeps the files of a photo whose row is not inserted yet", async () => {
    const { services, station, listFileNames } = await createStorage();
    let cleanup: Promise<void> | undefined;
    const imageProcessor = {
      ...services.imageProcessor,
      async encodeJpeg(uri: string, resize: { maxSide: number }) {
        const isThumbnailStep = uri.startsWith("file:");
        if (isThumbnailStep) cleanup = deleteOrphanFiles(services);
        await new Promise((resolve) => setImmediate(resolve));
        return services.imageProcessor.encodeJpeg(uri, resize);
      },
    };
    await storePhoto({ ...services, imageProcessor }, station.id, IMAGE);
    await cleanup;
    expect(await listFileNames()).toHaveLength(2);
  });

  test("deletes nothing when the database cannot be read", async () => {
    const { services, notebook, station, listFileNames } = await createStorage();
    await storePhoto(services, station.id, IMAGE);
    vi.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    vi.spyOn(notebook.database.orm, "select").mockImplementation(() => {
      throw new Error("database disk image is malformed");
    });
    await deleteOrphanFiles(services);
    expect(await listFileNames()).toHaveLength(2);
  });
});

describe("deleteBlankSketchPage", () => {
  test("deletes a page that was never drawn on", async () => {
    const { services, station, listFileNames } = await createStorage();
    await deleteBlankSketchPage(services, (await storeSketchPage(services, station.id)).id);
    expect(await listFileNames()).toEqual([]);
  });

  test("keeps a page whose first stroke is still being written", async () => {
    const { services, notebook, station } = await createStorage();
    const { id } = await storeSketchPage(services, station.id);
    await Promise.all([writeAnnotation(services, id, SHAPES), deleteBlankSketchPage(services, id)]);
    expect(findPhoto(notebook.database, id)).not.toBeNull();
  });
});
