import type { MapViewProps } from "@pendage/map";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createTileAreaRepository } from "../../src/db/tileAreaRepository";
import { saveProjectCamera } from "../../src/stores/mapCameras";
import { setTemplateOverride } from "../../src/stores/mapPreferences";
import { advanceTime, renderApp } from "../support/renderApp";
import { createTestContext } from "../support/testContext";

const JURA_CAMERA = { lat: 46.675, lon: 5.555, cameraZoom: 14, bearing: 0 };
/** The start and end markers of a JPEG: all that the content check reads. */
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9);
/** Long enough for world geology at 10 tiles a second, and for every retry. */
const DOWNLOAD_DURATION_MS = 20_000;

function createResponse(bytes: Uint8Array) {
  return { status: 200, headers: new Map(), arrayBuffer: async () => bytes.slice().buffer };
}

async function answerWithTile(url: string) {
  return createResponse(url.includes("wmts") ? JPEG_BYTES : new Uint8Array());
}

async function openDownloadSheet(camera = JURA_CAMERA, context = createTestContext()) {
  context.fetch.mockImplementation(answerWithTile);
  const project = context.createProject();
  saveProjectCamera(project.id, camera);
  const { user } = await renderApp(context, `/project/${project.id}/map`);
  fireEvent(screen.getByTestId("map-frame"), "layout", {
    nativeEvent: { layout: { width: 390, height: 640 } },
  });
  await advanceTime(0);
  const pressButton = async (name: string | RegExp) => {
    await user.press(screen.getByRole("button", { name }));
    await advanceTime(0);
  };
  await pressButton("Download area");
  return { context, user, pressButton };
}

async function saveArea() {
  const view = await openDownloadSheet();
  await view.pressButton("Download");
  await advanceTime(DOWNLOAD_DURATION_MS);
  await view.pressButton("Done");
  return view;
}

async function openAreaList() {
  act(() => router.push("/offline-areas"));
  await advanceTime(0);
}

function getMapProps() {
  return screen.getByTestId("map-view").props as MapViewProps;
}

function getGeologyTemplate() {
  const source = getMapProps().mapStyle.sources["france-geology-50k"];
  return source?.type === "raster" ? source.tiles?.[0] : undefined;
}

async function moveCamera(changes: Partial<typeof JURA_CAMERA>) {
  act(() => getMapProps().onCameraChange({ ...JURA_CAMERA, ...changes }));
  await advanceTime(0);
}

describe("Download area", () => {
  test("offers the layers shown and world geology", async () => {
    await openDownloadSheet();
    for (const name of [
      /^World base map/,
      /^Geological map of France, To zoom 15/,
      /^World geology/,
    ]) {
      expect(screen.getByRole("checkbox", { name })).toBeChecked();
    }
  });

  test("a refused download is allowed at the zoom that it offers", async () => {
    const { pressButton } = await openDownloadSheet({ ...JURA_CAMERA, cameraZoom: 6 });
    expect(screen.getByText("Too large: one area holds at most 20,000 tiles.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Download" })).toBeDisabled();
    await pressButton(/^Use zoom/);
    expect(screen.getByRole("button", { name: "Download" })).toBeEnabled();
  });

  test("is refused when the phone is short of space", async () => {
    const context = createTestContext();
    context.fileStore.setFreeByteCount(51e6);
    await openDownloadSheet(JURA_CAMERA, context);
    expect(screen.getByText(/^Not enough free space/)).toBeOnTheScreen();
  });

  test("is disabled offline", async () => {
    const { context } = await openDownloadSheet();
    act(() => context.networkMonitor.store.setState({ isOnline: false }));
    expect(screen.getByRole("button", { name: "Needs connection" })).toBeDisabled();
  });

  test("keeps the phone awake until it ends", async () => {
    const { context } = await saveArea();
    expect(context.keepAwake.acquire).toHaveBeenCalledTimes(1);
    expect(context.keepAwake.acquire.mock.results[0]?.value).toHaveBeenCalledTimes(1);
  });

  test("a paused download finishes after Resume", async () => {
    const { pressButton } = await openDownloadSheet();
    await pressButton("Download");
    await pressButton("Pause");
    await advanceTime(DOWNLOAD_DURATION_MS);
    expect(screen.getByText("Paused")).toBeOnTheScreen();
    await pressButton("Resume");
    await advanceTime(DOWNLOAD_DURATION_MS);
    expect(screen.getByText("Ready offline")).toBeOnTheScreen();
  });

  test("a login page is explained, and Retry is offered", async () => {
    const { context, pressButton } = await openDownloadSheet();
    context.fetch.mockResolvedValue(createResponse(new TextEncoder().encode("<html>Sign in")));
    await pressButton("Download");
    await advanceTime(DOWNLOAD_DURATION_MS);
    expect(screen.getByText(/a web page came instead of the map/i)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });
});

describe("the map over a saved area", () => {
  test("reads the stored tiles and says that the view is saved", async () => {
    await saveArea();
    expect(getGeologyTemplate()).toMatch(/^file:.*\/tiles\/france-geology-50k-\w+\/{z}\/{x}\/{y}$/);
    expect(screen.getByText("Saved offline")).toBeOnTheScreen();
  });

  test("uses the network at the edge once the server answers", async () => {
    await saveArea();
    await moveCamera({ lon: 5.56 });
    expect(getGeologyTemplate()).toMatch(/^https:/);
  });

  test("returns to the stored tiles at the edge when the server stops answering", async () => {
    const { context } = await saveArea();
    await moveCamera({ lon: 5.56 });
    context.fetch.mockReturnValue(new Promise(() => {}));
    await moveCamera({ lon: 5.561 });
    await advanceTime(2000);
    expect(getGeologyTemplate()).toMatch(/^file:/);
  });
});

describe("Offline areas", () => {
  test("the world overview downloads in one tap", async () => {
    const context = createTestContext();
    context.fetch.mockImplementation(answerWithTile);
    const { user } = await renderApp(context, "/offline-areas");
    await user.press(screen.getByRole("button", { name: /^Get the world overview/ }));
    await advanceTime(DOWNLOAD_DURATION_MS);
    expect(screen.getByText("Ready offline")).toBeOnTheScreen();
    expect(context.fetch).toHaveBeenCalledTimes(21);
  });

  test("an area that lost its connection says that it will resume", async () => {
    const { context, pressButton } = await openDownloadSheet();
    await pressButton("Download");
    await openAreaList();
    act(() => context.networkMonitor.store.setState({ isOnline: false }));
    await advanceTime(0);
    expect(screen.getByText("Resumes when you are back online")).toBeOnTheScreen();
  });

  test("an area is named after the nearest town, and a new name is stored", async () => {
    const { context, user, pressButton } = await saveArea();
    await openAreaList();
    await pressButton(/^Rename Lons-le-Saunier/);
    await user.clear(screen.getByLabelText("Name"));
    await user.paste(screen.getByLabelText("Name"), "Crêt d'Or");
    await pressButton("Save");
    const storedAreas = createTileAreaRepository(context.notebook).listTileAreas();
    expect(new Set(storedAreas.map((area) => area.name))).toEqual(new Set(["Crêt d'Or"]));
  });

  test("deleting an area removes its tiles", async () => {
    const { context, pressButton } = await saveArea();
    await openAreaList();
    await pressButton("Delete Lons-le-Saunier");
    await pressButton("Delete");
    expect(screen.getByText("No maps saved yet")).toBeOnTheScreen();
    expect(await context.fileStore.listDirectory("tiles")).toEqual([]);
  });

  test("the tiles of an area can be deleted while the storage is full", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => undefined);
    const { context, pressButton } = await saveArea();
    await openAreaList();
    context.setStorageFull(true);
    await pressButton("Delete Lons-le-Saunier");
    await pressButton("Delete");
    expect(await context.fileStore.listDirectory("tiles")).toEqual([]);
  });

  test("an area is out of date once the address of its layer changes", async () => {
    await saveArea();
    await openAreaList();
    act(() => setTemplateOverride("france-geology-50k", "https://example.org/{z}/{x}/{y}.jpg"));
    expect(screen.getByText("Out of date")).toBeOnTheScreen();
  });
});
