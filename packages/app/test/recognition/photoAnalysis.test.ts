import { selectSuggestions, SPECIMEN_CATEGORIES, type RunModel } from "@pendage/shared";
import { statSync } from "node:fs";
import { Socket } from "node:net";
import sharp from "sharp";
import { MODEL_PATH } from "../../../../scripts/model/paths";
import manifest from "../../assets/model/manifest.json";
import { deletePhoto, findPhoto } from "../../src/db/photoRepository";
import { enqueuePhotoAnalysis } from "../../src/services/photoAnalysis";
import { storePhoto } from "../../src/services/storePhoto";
import { usePhotoAnalysisStore } from "../../src/stores/photoAnalysisStore";
import { createSharpImageProcessor } from "../fakes/sharpImageProcessor";
import { createTemporaryFileStore } from "../support/temporaryFileStore";
import { createRecordFactory, createTestNotebook } from "../support/testNotebook";
import { drawRockPhoto } from "./drawnPhotos";
import { createNodeLocalModel, loadBundledModel } from "./nodeLocalModel";

const onNetworkCall = vi.fn(() => {
  throw new Error("Recognition must not use the network");
});

beforeEach(() => {
  vi.spyOn(globalThis, "fetch").mockImplementation(onNetworkCall);
  vi.spyOn(Socket.prototype, "connect").mockImplementation(onNetworkCall);
  vi.spyOn(console, "warn").mockImplementation(() => undefined);
});

afterEach(() => {
  expect(onNetworkCall).not.toHaveBeenCalled();
  vi.restoreAllMocks();
});

/** Returns services around the real model, with spies on its loading and on each inference. */
async function createAnalysisContext() {
  const runModel = vi.fn<RunModel>();
  const loadImageModel = vi.fn(async (): Promise<RunModel> =>
    runModel.mockImplementation(await loadBundledModel()),
  );
  const services = {
    notebook: await createTestNotebook(),
    fileStore: createTemporaryFileStore(),
    imageProcessor: createSharpImageProcessor(),
    localModel: createNodeLocalModel(loadImageModel),
  };
  const records = createRecordFactory(services.notebook);
  const station = records.createStation(records.createProject().id);

  async function createPhoto(hasPen = false) {
    await services.fileStore.writeFile("camera.jpg", await drawRockPhoto({ hasPen }));
    return storePhoto(services, station.id, {
      uri: services.fileStore.getUri("camera.jpg"),
      takenAt: null,
    });
  }

  async function analyzePhotos(...photos: { id: string }[]) {
    for (const { id } of photos) enqueuePhotoAnalysis(services, id);
    await vi.waitUntil(
      () => usePhotoAnalysisStore.getState().pendingPhotoIds.length === 0,
      100_000,
    );
    return photos.map(({ id }) => findPhoto(services.notebook.database, id));
  }

  return { ...services, loadImageModel, runModel, createPhoto, analyzePhotos };
}

test("acceptance check 8: a rock without a scale has hasScale false", async () => {
  const { createPhoto, analyzePhotos } = await createAnalysisContext();
  expect(await analyzePhotos(await createPhoto())).toMatchObject([{ hasScale: false }]);
});

test("the same rock with a pen has hasScale true", async () => {
  const { createPhoto, analyzePhotos } = await createAnalysisContext();
  expect(await analyzePhotos(await createPhoto(true))).toMatchObject([{ hasScale: true }]);
});

test("the model sees no finer detail than a copy that is 320 pixels wide holds", async () => {
  const { localModel, runModel } = await createAnalysisContext();
  const raw = { width: 640, height: 320, channels: 1 } as const;
  const alternatingRows = Uint8Array.from({ length: raw.width * raw.height }, (_, index) =>
    Math.floor(index / raw.width) % 2 ? 255 : 0,
  );
  const png = await sharp(alternatingRows, { raw }).png().toBuffer();

  await localModel.detectScale(`data:image/png;base64,${png.toString("base64")}`);

  const input = runModel.mock.calls[0][0];
  expect(input[input.length / 2]).toBeCloseTo(0, 1);
});

test("each category gets three suggestions", async () => {
  const { createPhoto, analyzePhotos } = await createAnalysisContext();
  const [photo] = await analyzePhotos(await createPhoto());
  const counts = SPECIMEN_CATEGORIES.map(
    (category) => selectSuggestions(photo?.aiLabels ?? [], category, "strong").length,
  );
  expect(counts).toEqual([3, 3, 3]);
});

test("the model is not loaded before the first analysis", async () => {
  const { createPhoto, loadImageModel } = await createAnalysisContext();
  await createPhoto();
  expect(loadImageModel).not.toHaveBeenCalled();
});

test("three photos take one model load and three inferences", async () => {
  const { createPhoto, analyzePhotos, loadImageModel, runModel } = await createAnalysisContext();
  await analyzePhotos(await createPhoto(), await createPhoto(), await createPhoto());
  expect(loadImageModel).toHaveBeenCalledTimes(1);
  expect(runModel).toHaveBeenCalledTimes(3);
});

test("a failed check leaves hasScale unknown and the queue running", async () => {
  const { createPhoto, analyzePhotos, loadImageModel } = await createAnalysisContext();
  loadImageModel.mockRejectedValueOnce(new Error("Out of memory"));
  expect(await analyzePhotos(await createPhoto(), await createPhoto())).toMatchObject([
    { hasScale: null, aiLabels: [] },
    { hasScale: false },
  ]);
});

test("a photo deleted while queued is skipped", async () => {
  const { notebook, createPhoto, analyzePhotos, runModel } = await createAnalysisContext();
  const photo = await createPhoto();
  const analysis = analyzePhotos(photo);
  notebook.write((database) => deletePhoto(database, photo));
  expect(await analysis).toEqual([null]);
  expect(runModel).not.toHaveBeenCalled();
});

test("the manifest states the size of the bundled file", () => {
  expect(manifest.byteCount).toBe(statSync(MODEL_PATH).size);
});
