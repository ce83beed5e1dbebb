import { getTileAtPoint, getTilePath, WORLD_GEOLOGY_TILE_LAYER } from "@pendage/map";
import { screen } from "@testing-library/react-native";
import { encodeUnitTile, WHOLE_TILE } from "../../../map/test/reading/unitTiles";
import { advanceTime } from "../support/renderApp";
import {
  createStationFixture,
  enterText,
  pressControl,
  renderStation,
} from "../support/stationEditor";

const POSITION = { lat: 46.7103, lon: 5.5572 };
const PREVIOUS_STATION = {
  code: "ST-013",
  observedAt: "2020-06-01T09:00:00.000Z",
  rockType: "limestone",
  lithology: "Ochre",
  chronoUnitId: "Bajocian",
  texture: "grainstone",
};

describe("lithology", () => {
  test("a rock found by its French name is stored and shown", async () => {
    const { readStation } = await renderStation();
    await pressControl("Choose lithology");
    await enterText("Search rocks", "grès");
    await pressControl(/^Sandstone/);
    expect(readStation()?.rockType).toBe("sandstone");
    expect(screen.getByLabelText("Lithology: Sandstone, Clastic rock")).toBeOnTheScreen();
  });

  test("a recent rock is listed before the families", async () => {
    const { context, projectId, renderEditor } = createStationFixture();
    context.createStation(projectId, { rockType: "peat" });
    await renderEditor();
    await pressControl("Choose lithology");
    const labels = screen
      .getAllByLabelText(/^(Peat|Conglomerate)$/)
      .map((chip) => chip.props.accessibilityLabel);
    expect(labels).toEqual(["Peat", "Conglomerate", "Peat"]);
  });

  test("a name that is not in the list goes into the description", async () => {
    const { readStation } = await renderStation({ rockType: "marl", lithology: "soft" });
    await pressControl(/^Lithology:/);
    await enterText("Search rocks", "Molasse");
    await pressControl(/^Use “Molasse”/);
    expect(readStation()).toMatchObject({ rockType: null, lithology: "Molasse, soft" });
  });

  test("the rock type can be cleared", async () => {
    const { readStation } = await renderStation({ rockType: "marl" });
    await pressControl(/^Lithology:/);
    await pressControl("Clear rock type");
    expect(readStation()?.rockType).toBeNull();
  });
});

describe("texture", () => {
  test("a grain size shows its range and is appended to the typed text", async () => {
    const { readStation } = await renderStation({ rockType: "sandstone", texture: "friable" });
    await pressControl("medium sand · 0.25–0.5 mm");
    expect(readStation()?.texture).toBe("friable, medium sand");
  });

  test("the terms follow the rock family", async () => {
    await renderStation({ rockType: "gneiss" });
    await pressControl("All texture terms");
    expect(screen.getByLabelText("porphyroblastic")).toBeOnTheScreen();
    expect(screen.queryByLabelText("well sorted")).toBeNull();
  });
});

describe("stratigraphy", () => {
  test("the picker opens with the current unit selected", async () => {
    await renderStation({ chronoUnitId: "Bajocian" });
    await pressControl(/^Stratigraphy:/);
    expect(screen.getByLabelText("Bajocian, 170.9 – 168.2 Ma")).toBeChecked();
  });

  test("a unit found by age is stored and shown in the editor", async () => {
    await renderStation();
    await pressControl("Choose stratigraphy");
    await enterText("Name or age in Ma", "168");
    await pressControl(/^Bathonian/);
    await pressControl("Use Bathonian");
    expect(screen.getByLabelText("Stratigraphy: Bathonian, 168.2 – 165.3 Ma")).toBeOnTheScreen();
  });

  test("a unit of a higher rank can be used", async () => {
    const { readStation } = await renderStation();
    await pressControl("Choose stratigraphy");
    await pressControl(/^Jurassic,/);
    await pressControl("Use Jurassic");
    expect(readStation()?.chronoUnitId).toBe("Jurassic");
  });

  test("expanding a unit does not select it", async () => {
    await renderStation();
    await pressControl("Choose stratigraphy");
    await pressControl("Expand Jurassic");
    expect(screen.getByText("Middle Jurassic")).toBeOnTheScreen();
    expect(screen.getByLabelText("Select a unit")).toBeDisabled();
  });

  test("Clear removes the unit", async () => {
    const { readStation } = await renderStation({ chronoUnitId: "Bajocian" });
    await pressControl(/^Stratigraphy:/);
    await pressControl("Clear");
    expect(readStation()?.chronoUnitId).toBeNull();
  });
});

describe("acid test", () => {
  test("None is stored as a result", async () => {
    const { readStation } = await renderStation();
    await pressControl("None");
    expect(readStation()?.hclTest).toBe("none");
  });

  test("pressing the selected result returns to not tested", async () => {
    await renderStation({ hclTest: "powder" });
    await pressControl("Powdered");
    expect(screen.getByText("Not tested")).toBeOnTheScreen();
  });
});

describe("suggestions", () => {
  test("Same rock fills the empty fields and keeps the others", async () => {
    const { context, projectId, readStation, renderEditor } = createStationFixture({
      lithology: "Grey",
    });
    context.createStation(projectId, PREVIOUS_STATION);
    await renderEditor();
    await pressControl(/^Same rock as ST-013/);
    expect(readStation()).toMatchObject({
      rockType: "limestone",
      lithology: "Grey",
      chronoUnitId: "Bajocian",
      texture: "grainstone",
    });
  });

  test("a later station is not offered", async () => {
    const { context, projectId, renderEditor } = createStationFixture({
      observedAt: "2020-06-01T08:00:00.000Z",
    });
    context.createStation(projectId, PREVIOUS_STATION);
    await renderEditor();
    expect(screen.queryByText(/^Same rock as/)).toBeNull();
  });

  test("the unit of a saved tile is applied only when accepted", async () => {
    const { context, readStation, renderEditor } = createStationFixture(POSITION);
    const properties = { lith: "Major:{marl}", b_int: "Toarcian", t_int: "Toarcian" };
    await context.fileStore.writeFile(
      getTilePath(WORLD_GEOLOGY_TILE_LAYER, getTileAtPoint(POSITION, 14)),
      encodeUnitTile([{ properties, rings: [WHOLE_TILE] }]),
    );
    await renderEditor();
    await screen.findByText("Marl · Toarcian");
    expect(readStation()).toMatchObject({ rockType: null, chronoUnitId: null });
    await pressControl(/^On the geological map/);
    expect(readStation()).toMatchObject({ rockType: "marl", chronoUnitId: "Toarcian" });
  });

  test("without a saved tile no request is made", async () => {
    const { context } = await renderStation(POSITION);
    await advanceTime(1000);
    expect(context.fetch).not.toHaveBeenCalled();
  });
});

describe("typed text", () => {
  const MIXED_TEXT = "Grès à 🪨, 石灰岩, известняк, حجر جيري; 'a' \"b\" <c> ";

  test.each([
    ["Rock description", "lithology", MIXED_TEXT],
    ["Texture", "texture", MIXED_TEXT],
    ["Notes", "notes", `${MIXED_TEXT}\n`.repeat(400).padEnd(20_000, "é")],
  ] as const)("%s is stored and shown as typed", async (label, field, text) => {
    const { readStation } = await renderStation();
    await enterText(label, text);
    expect(readStation()?.[field]).toBe(text);
    expect(screen.getByLabelText(label).props.value).toBe(text);
  });

  test("a keystroke in the notes renders no other section", async () => {
    await renderStation({ ...POSITION, rockType: "limestone", notes: "Ochre" });
    // An element receives a new props object each time that its parent renders.
    const previousProps = new Set(screen.getAllByText(/./).map((element) => element.props));
    await enterText("Notes", "Ochre bed");
    const renderedTexts = screen
      .getAllByText(/./)
      .filter((element) => !previousProps.has(element.props));
    expect(renderedTexts.map((element) => element.props.children)).toEqual(["NOTES"]);
  });
});
