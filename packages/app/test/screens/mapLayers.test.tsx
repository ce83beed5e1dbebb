import { fireEvent, screen } from "@testing-library/react-native";
import { useMapPreferences } from "../../src/stores/mapPreferences";
import { mapLibreModules } from "../support/mapLibreModules";
import {
  createMapContext,
  findNativeView,
  getFeatures,
  getLastCameraStop,
  getNativeProps,
  getNativeStyle,
  JURA,
  MAP_LAYOUT,
  SEOUL,
} from "../support/nativeMap";
import { getButton } from "../support/queries";
import { renderApp } from "../support/renderApp";

const TEMPLATE = "https://tiles.example.org/{z}/{x}/{y}.png";

let context: ReturnType<typeof createMapContext>;

beforeEach(() => {
  context = createMapContext();
});

describe("layers", () => {
  test("tile requests name the app", () => {
    expect(mapLibreModules.MLRNTransformRequestModule.addHeader).toHaveBeenCalledWith(
      "user-agent",
      null,
      "User-Agent",
      "Pendage/1.0.0",
    );
  });

  test("the style loads its glyphs and sprite from files", async () => {
    await context.openMapAt(JURA);
    expect(JSON.parse(screen.getByTestId("native-map").props.mapStyle)).toMatchObject({
      glyphs: expect.stringMatching(/^file:\/\/.*\/\{fontstack\}\/\{range\}\.pbf$/),
      sprite: expect.stringMatching(/^file:\/\//),
    });
  });

  test("France opens on the 1:50,000 map, as 256 px tiles", async () => {
    await context.openMapAt(JURA);
    expect(getButton("Layers, France 1:50,000")).toBeOnTheScreen();
    expect(getNativeProps("france-geology-50k")).toMatchObject({
      tiles: [expect.stringContaining("LAYER=BRGM_SCAN_D_GEOL50")],
      tileSize: 256,
      maxzoom: 15,
    });
  });

  test("world geology falls back to the scale band that has data", async () => {
    jest
      .spyOn(context.tileSource, "getTile")
      .mockImplementation(async (_layer, { z }) => new Uint8Array(z <= 5 ? 1 : 0));
    await context.openMapAt(SEOUL);
    expect(getNativeProps("world-geology")).toMatchObject({ maxzoom: 5 });
  });

  test("the opacity slider changes the layer without reloading the style", async () => {
    const { user } = await context.openMapAt(JURA);
    const { mapStyle } = screen.getByTestId("native-map").props;
    await user.press(getButton(/^Layers/));
    fireEvent(screen.getByLabelText("Opacity of Geological map of France"), "valueChange", 35);
    expect(getNativeStyle("france-geology-50k-image", "rasterOpacity")).toBe(0.35);
    const nativeMap = screen.getByTestId("native-map", { includeHiddenElements: true });
    expect(nativeMap.props.mapStyle).toBe(mapStyle);
  });

  test("a scale can be pinned", async () => {
    const { user } = await context.openMapAt(JURA);
    await user.press(getButton(/^Layers/));
    await user.press(screen.getByRole("radio", { name: "1:250k" }));
    expect(getNativeProps("france-geology-250k")).toBeDefined();
    expect(getNativeProps("france-geology-50k")).toBeUndefined();
  });

  test("a French layer abroad says so and offers world geology", async () => {
    useMapPreferences.setState({ geologyLayerId: "france-geology" });
    const { user } = await context.openMapAt(SEOUL);
    expect(screen.getByText(/Covers France only/)).toBeOnTheScreen();
    await user.press(getButton("Use world geology"));
    expect(getNativeProps("world-geology")).toBeDefined();
  });

  test("a layer that starts closer in offers to zoom there", async () => {
    useMapPreferences.setState({ overlayIds: ["france-dips"] });
    const { user } = await context.openMapAt(JURA, 9);
    await user.press(getButton("Zoom in"));
    expect(getLastCameraStop()).toMatchObject({ zoom: 12 });
  });

  test("the credits open the terms of the visible layers", async () => {
    const { user } = await context.openMapAt(JURA);
    await user.press(getButton(/^Map credits: OpenFreeMap.*© BRGM$/));
    expect(screen.getByText(/Licence Ouverte 2.0/)).toBeOnTheScreen();
  });

  test("the grey grid covers the world when offline with nothing saved", async () => {
    context.networkMonitor.store.setState({ isOnline: false });
    await context.openMapAt(JURA);
    expect(getFeatures("mask")).toHaveLength(1);
  });

  test("full storage is explained, and the map starts after a retry", async () => {
    context.setStorageFull(true);
    const { user } = await renderApp(context, `/project/${context.projectId}/map`);
    fireEvent(screen.getByTestId("map-frame"), "layout", MAP_LAYOUT);
    expect(screen.getByText("The map could not start")).toBeOnTheScreen();
    context.setStorageFull(false);
    await user.press(getButton("Try again"));
    expect(screen.getByTestId("native-map-view")).toBeOnTheScreen();
  });
});

describe("the user's own layers", () => {
  async function fillLayerForm(urlTemplate: string) {
    const { user } = await context.openMapAt(JURA);
    await user.press(getButton(/^Layers/));
    await user.press(getButton(/^Add your own layer/));
    fireEvent.changeText(screen.getByLabelText("Name"), "Geocover");
    fireEvent.changeText(screen.getByLabelText("Tile address"), urlTemplate);
    return user;
  }

  test("an added layer is drawn", async () => {
    const user = await fillLayerForm(TEMPLATE);
    await user.press(getButton("Add layer"));
    expect(findNativeView(({ tiles }) => String(tiles) === TEMPLATE)).toBeDefined();
  });

  test("a bad address names its missing part and is kept", async () => {
    const user = await fillLayerForm("https://tiles.example.org/{z}/{x}.png");
    await user.press(getButton("Add layer"));
    expect(screen.getByText("The address is missing {y}")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Geocover");
  });

  test("the test tile is shown", async () => {
    jest
      .spyOn(context.tileSource, "requestTile")
      .mockResolvedValue({ kind: "tile", bytes: new Uint8Array([1, 2, 3]) });
    const user = await fillLayerForm(TEMPLATE);
    await user.press(getButton("Load a test tile"));
    expect(screen.getByLabelText("Test tile").props.source.uri).toBe("data:image/png;base64,AQID");
  });

  test("a layer is deleted after a confirmation", async () => {
    const layer = {
      id: "custom-1",
      name: "Geocover",
      urlTemplate: TEMPLATE,
      minZoom: 0,
      maxZoom: 18,
      creditText: "",
    };
    useMapPreferences.setState({ customLayers: [layer], overlayIds: [layer.id] });
    const { user } = await renderApp(context, "/layers");
    await user.press(getButton(/^Geocover/));
    await user.press(getButton("Delete layer"));
    await user.press(getButton("Delete"));
    expect(useMapPreferences.getState()).toMatchObject({ customLayers: [], overlayIds: [] });
  });

  test("a built-in address is changed, then reset", async () => {
    const { user } = await renderApp(context, "/layers");
    await user.press(getButton("Plan IGN, data.geopf.fr"));
    fireEvent.changeText(screen.getByLabelText("Tile address"), TEMPLATE);
    await user.press(getButton("Save"));
    await user.press(getButton("Plan IGN, tiles.example.org"));
    await user.press(getButton("Reset"));
    expect(getButton("Plan IGN, data.geopf.fr")).toBeOnTheScreen();
  });
});
