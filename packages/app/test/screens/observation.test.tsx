import { fireEvent, screen } from "@testing-library/react-native";
import { insertFossil, listFossils } from "../../src/db/fossilRepository";
import { insertMineral, listMinerals } from "../../src/db/mineralRepository";
import { insertSample, listSamples } from "../../src/db/sampleRepository";
import { FAKE_ADDRESS } from "../fakes/fakeGeocoder";
import { renderApp } from "../support/renderApp";
import {
  createStationFixture,
  enterText,
  pressControl,
  renderStation,
} from "../support/stationEditor";

const POSITION = { lat: 46.7103, lon: 5.5572 };

describe("minerals", () => {
  async function addMineral(name: string, abundance: string) {
    await pressControl("Add a mineral");
    await enterText("Mineral", name);
    await enterText("Abundance", abundance);
    await pressControl("Save mineral");
  }

  test("one tap adds a mineral of the rock family", async () => {
    await renderStation({ rockType: "granite" });
    await pressControl("Add Biotite");
    expect(screen.getByLabelText("Edit Biotite")).toBeOnTheScreen();
  });

  test("an abundance above 100 is refused", async () => {
    const { database, stationId } = await renderStation();
    await addMineral("Quartz", "120");
    expect(screen.getByText("Use a whole number from 0 to 100")).toBeOnTheScreen();
    expect(listMinerals(database, stationId)).toEqual([]);
  });

  test("an empty name is refused", async () => {
    await renderStation();
    await addMineral(" ", "");
    expect(screen.getByText("Name the mineral")).toBeOnTheScreen();
  });

  test("a total above 100 shows a notice", async () => {
    await renderStation();
    await addMineral("Quartz", "60");
    await addMineral("Calcite", "45");
    expect(screen.getByText(/add up to 105%/)).toBeOnTheScreen();
  });

  test("an earlier entry is suggested", async () => {
    await renderStation();
    await addMineral("Haüyne", "");
    await pressControl("Add a mineral");
    await enterText("Mineral", "hau");
    expect(screen.getByLabelText("Haüyne")).toBeOnTheScreen();
  });

  test("a mineral can be edited", async () => {
    const { database, stationId } = await renderStation();
    await pressControl("Add Quartz");
    await pressControl("Edit Quartz");
    await pressControl("30%");
    await pressControl("Save mineral");
    expect(listMinerals(database, stationId)).toMatchObject([{ name: "Quartz", abundancePct: 30 }]);
  });

  test("Undo restores a removed mineral", async () => {
    await renderStation();
    await addMineral("Quartz", "60");
    await pressControl("Edit Quartz 60%");
    await pressControl("Remove");
    expect(screen.queryByText("Quartz 60%")).toBeNull();
    fireEvent.press(screen.getByText("Undo"));
    expect(screen.getByText("Quartz 60%")).toBeOnTheScreen();
  });

  test("a failed write keeps the sheet and its text", async () => {
    const { context } = await renderStation();
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    context.setStorageFull(true);
    await addMineral("Quartz", "60");
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Quartz")).toBeOnTheScreen();
  });
});

describe("fossils", () => {
  test("any taxon is stored with a suggested preservation", async () => {
    const { database, stationId } = await renderStation();
    await pressControl("Add a fossil");
    await enterText("Taxon", "Parkinsonia cf. parkinsoni");
    await pressControl("Internal mould");
    await pressControl("Save fossil");
    expect(listFossils(database, stationId)).toMatchObject([
      { taxon: "Parkinsonia cf. parkinsoni", preservation: "Internal mould" },
    ]);
  });

  test("a fossil can be removed", async () => {
    const { database, stationId } = await renderStation();
    await pressControl("Add Ammonite");
    await pressControl("Ammonite");
    await pressControl("Remove");
    expect(listFossils(database, stationId)).toEqual([]);
  });
});

describe("samples", () => {
  async function addSample() {
    await pressControl("Add a sample");
    await pressControl("Save sample");
  }

  test("the code of a removed sample is not issued again", async () => {
    const { database, stationId } = await renderStation();
    await addSample();
    await addSample();
    await pressControl("ST-014-B");
    await pressControl("Remove");
    await addSample();
    expect(listSamples(database, stationId).map((sample) => sample.code)).toEqual([
      "ST-014-A",
      "ST-014-C",
    ]);
  });

  test("the description can be edited", async () => {
    await renderStation();
    await addSample();
    await pressControl("ST-014-A");
    await enterText("Sample description", "For a thin section");
    await pressControl("Save sample");
    expect(screen.getByLabelText("ST-014-A, For a thin section")).toBeOnTheScreen();
  });

  test("a code that the project already has is refused", async () => {
    await renderStation();
    await addSample();
    await pressControl("Add a sample");
    await enterText("Sample code", "ST-014-A");
    await pressControl("Save sample");
    expect(screen.getByText("Another sample in this project has this code")).toBeOnTheScreen();
  });
});

describe("address", () => {
  test("a station with a position gets one", async () => {
    await renderStation(POSITION);
    expect(screen.getByText(FAKE_ADDRESS)).toBeOnTheScreen();
  });

  test("a failure shows no dialog, and Save tries again", async () => {
    const { context, readStation, renderEditor } = createStationFixture(POSITION);
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    context.geocoder.setResult(new Error("Simulated geocoder outage"));
    await renderEditor();
    expect(screen.queryByRole("dialog")).toBeNull();
    expect(readStation()?.address).toBeNull();

    context.geocoder.setResult(FAKE_ADDRESS);
    await pressControl("Save");
    expect(readStation()?.address).toBe(FAKE_ADDRESS);
  });

  test("a typed address is not replaced", async () => {
    const { readStation } = await renderStation(POSITION);
    await pressControl(/^Edit address/);
    await enterText("Address or locality", "Carrière de Montaigu");
    await pressControl("Save address");
    await pressControl("Save");
    expect(readStation()).toMatchObject({ address: "Carrière de Montaigu", isAddressManual: true });
  });

  test("clearing a typed address returns to the automatic one", async () => {
    await renderStation({ ...POSITION, address: "Quarry", isAddressManual: true });
    await pressControl(/^Edit address/);
    await enterText("Address or locality", "");
    await pressControl("Save address");
    expect(screen.getByText(FAKE_ADDRESS)).toBeOnTheScreen();
  });
});

test("the station search covers every observation field", async () => {
  const { context, projectId, stationId } = createStationFixture({
    rockType: "limestone",
    lithology: "Ochre",
    chronoUnitId: "Bajocian",
    texture: "grainstone",
    address: "Montaigu",
    hclTest: "strong",
  });
  context.createStation(projectId, { code: "ST-015" });
  context.notebook.write((database) => {
    insertMineral(database, stationId, { name: "Goethite", abundancePct: null });
    insertFossil(database, stationId, { taxon: "Crinoid", preservation: "Reworked" });
    insertSample(database, stationId, { code: "BAG-7", description: "Oriented block" });
  });
  await renderApp(context, `/project/${projectId}`);
  await enterText(
    "Search stations",
    "calcaire ochre jurassic grainstone montaigu strong goethite crinoid reworked bag-7 oriented",
  );
  expect(screen.getByLabelText(/^ST-014/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^ST-015/)).toBeNull();
});
