import { LITHOLOGY_LAYER_ID, WORLD_GEOLOGY_TILE_LAYER, getTilePath } from "@pendage/map";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { encodeUnitTile, WHOLE_TILE } from "../../../map/test/reading/unitTiles";
import { listStationSummaries } from "../../src/db/stationListRepository";
import { setLayerShown, setTemplateOverride } from "../../src/stores/mapPreferences";
import { FAKE_FIX_INTERVAL_MS, JURA_POSITION } from "../fakes/fakeLocationSource";
import { advanceTime, renderApp } from "../support/renderApp";
import { createTestContext, type TestContext } from "../support/testContext";

/** 0.009° north of the simulated position, which is 1.0 km. */
const TAP_POINT = { lat: JURA_POSITION.lat + 0.009, lon: JURA_POSITION.lon };

const UNIT_TILE = encodeUnitTile([
  {
    properties: {
      name: "reef limestone",
      b_int: "Late Jurassic",
      t_int: "Late Jurassic",
      lith: "Major:{limestone}, Minor{marl}",
      descrip: "Massive, with corals",
      ref_authors: "Asch, K.",
      ref_year: "2003",
      ref_title: "Geological Map of Europe",
    },
    rings: [WHOLE_TILE],
  },
]);

function serveTile(context: TestContext, bytes: Uint8Array) {
  context.fetch.mockImplementation(async () => new Response(new Uint8Array(bytes)));
}

async function renderMap(context: TestContext) {
  const project = context.createProject();
  const app = await renderApp(context, `/project/${project.id}/map`);
  fireEvent(screen.getByTestId("map-frame"), "layout", {
    nativeEvent: { layout: { width: 390, height: 650 } },
  });
  await advanceTime(FAKE_FIX_INTERVAL_MS);
  return { ...app, project };
}

async function pressMap(point = TAP_POINT) {
  fireEvent(screen.getByTestId("map-view"), "press", { point, stationFeatures: [] });
  await advanceTime(FAKE_FIX_INTERVAL_MS);
}

async function openPointSheet(context: TestContext, point = TAP_POINT) {
  const app = await renderMap(context);
  await pressMap(point);
  return app;
}

function createServingContext() {
  const context = createTestContext();
  serveTile(context, UNIT_TILE);
  return context;
}

describe("tapping the map", () => {
  test("describes the unit, with the chart's age", async () => {
    await openPointSheet(createServingContext());
    expect(await screen.findByRole("heading", { name: "Reef limestone" })).toBeOnTheScreen();
    for (const text of [
      "Upper Jurassic",
      "161.5 – 143.1 Ma",
      "with marl",
      "Massive, with corals",
      "Asch, K. (2003)",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("reads a stored tile offline, and says how coarse its map is", async () => {
    const context = createTestContext();
    context.networkMonitor.store.setState({ isOnline: false });
    await renderMap(context);
    // Written after start-up, which deletes tiles that belong to no saved area.
    await context.fileStore.writeFile(
      getTilePath(WORLD_GEOLOGY_TILE_LAYER, { z: 5, x: 16, y: 11 }),
      UNIT_TILE,
    );
    await pressMap();
    expect(await screen.findByText(/Continental or world map/)).toBeOnTheScreen();
    expect(context.fetch).not.toHaveBeenCalled();
  });

  test("uses the address that the user gave the layer", async () => {
    const context = createServingContext();
    setTemplateOverride(WORLD_GEOLOGY_TILE_LAYER.id, "https://geology.example/{z}/{x}/{y}.mvt");
    await openPointSheet(context);
    await screen.findByText("Reef limestone");
    expect(context.fetch.mock.calls.map(([url]) => url).join()).not.toContain("macrostrat");
  });

  test("offline with nothing stored, says so and still names the French sheet", async () => {
    const context = createTestContext();
    context.networkMonitor.store.setState({ isOnline: false });
    await openPointSheet(context);
    expect(await screen.findByText(/^World geology is not saved for this area/)).toBeOnTheScreen();
    expect(screen.getByText("Sheet 581 · Lons-le-Saunier")).toBeOnTheScreen();
  });

  test("offers Retry when the server does not answer", async () => {
    const context = createTestContext();
    const { user } = await openPointSheet(context);
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    serveTile(context, UNIT_TILE);
    await user.press(retryButton);
    expect(await screen.findByText("Reef limestone")).toBeOnTheScreen();
  });

  test("at sea, says that there is no unit", async () => {
    const context = createTestContext();
    serveTile(context, new Uint8Array());
    await openPointSheet(context, { lat: 45, lon: -20 });
    expect(
      await screen.findByText("The world geological map shows no unit here."),
    ).toBeOnTheScreen();
  });

  test("opens the sheet's notice in the browser", async () => {
    const context = createServingContext();
    const { user } = await openPointSheet(context);
    await user.press(screen.getByRole("button", { name: /^Sheet 581/ }));
    expect(context.system.openUrl).toHaveBeenCalledWith(
      "http://ficheinfoterre.brgm.fr/Notices/0581N.pdf",
    );
  });

  test("gives the distance from the user, and copies the coordinates", async () => {
    const context = createServingContext();
    const { user } = await openPointSheet(context);
    await user.press(screen.getByRole("button", { name: /1(\.0)? km N of you$/ }));
    expect(context.system.copyText).toHaveBeenCalledWith("46.71934° N, 5.55725° E");
  });

  test("creates a station at the point", async () => {
    const context = createServingContext();
    const { user, project } = await openPointSheet(context);
    await user.press(screen.getByRole("button", { name: "New station here" }));
    expect(listStationSummaries(context.notebook.database, project.id)).toMatchObject([TAP_POINT]);
  });
});

describe("legend", () => {
  test("lists the units in view", async () => {
    const { user } = await renderMap(createServingContext());
    await user.press(screen.getByRole("button", { name: "Legend" }));
    expect(await screen.findByText("Upper Jurassic · Limestone")).toBeOnTheScreen();
  });

  test("lists the lithology classes while that map is shown", async () => {
    const { user } = await renderMap(createServingContext());
    act(() => setLayerShown({ id: LITHOLOGY_LAYER_ID, role: "geology" }, true));
    await user.press(screen.getByRole("button", { name: "Legend" }));
    expect(await screen.findByText("Calcaires, marnes et gypse")).toBeOnTheScreen();
  });
});
