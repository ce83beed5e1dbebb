import { screen } from "@testing-library/react-native";
import { LATER } from "../../../shared/test/formats/recordBuilders";
import { deleteProject } from "../../src/db/projectRepository";
import { findStation, updateStation } from "../../src/db/stationRepository";
import { deleteOrphanFiles } from "../../src/services/photoFiles";
import { updateSettings, useSettings } from "../../src/stores/settingsStore";
import { buildSampleRecords } from "../backup/sampleRecords";
import { insertRecords, readSnapshot } from "../backup/testStorage";
import { advanceTime, renderApp } from "../support/renderApp";
import { createTestContext, type TestContext } from "../support/testContext";

const { records, project, quarry, photo } = buildSampleRecords();
const EXPORT_URL = `/export/${project.id}`;

async function createFilledContext() {
  const context = createTestContext();
  await insertRecords(context, records);
  return context;
}

/** Renders `url` and returns a function that presses a control and lets its task run. */
async function openScreen(context: TestContext, url: string) {
  const { user, unmount } = await renderApp(context, url);
  async function pressControl(role: "button" | "radio" | "checkbox", name: string | RegExp) {
    await user.press(await screen.findByRole(role, { name }));
    await advanceTime(1000);
  }
  return { pressControl, unmount };
}

function getSharedPath(context: TestContext): string {
  const [path] = (context.sharing.shareFile as jest.Mock).mock.lastCall;
  return path;
}

function readSharedText(context: TestContext) {
  return context.fileStore.readText(getSharedPath(context));
}

/** Makes the document picker of `target` return the file that `source` last shared. */
function pickSharedFile(source: TestContext, target: TestContext) {
  const uri = source.fileStore.getUri(getSharedPath(source));
  target.documentPicker.setDocuments([{ name: "backup.zip", uri }]);
}

async function exportProjectZip(context: TestContext) {
  const { pressControl, unmount } = await openScreen(context, EXPORT_URL);
  await pressControl("radio", /^ZIP/);
  await pressControl("button", "Export ZIP");
  unmount();
  pickSharedFile(context, context);
}

describe("Export", () => {
  test("acceptance check 10: GeoJSON has one Point per station, as [lon, lat]", async () => {
    const context = createTestContext();
    const { id } = context.createProject();
    for (const lat of [46.1, 46.2, 46.3]) context.createStation(id, { lat, lon: 5.5 });
    const { pressControl } = await openScreen(context, `/export/${id}`);

    await pressControl("radio", /^GeoJSON/);
    await pressControl("button", "Export GeoJSON");

    expect(JSON.parse(await readSharedText(context))).toMatchObject({
      type: "FeatureCollection",
      features: [46.1, 46.2, 46.3].map((lat) => ({
        geometry: { type: "Point", coordinates: [5.5, lat] },
      })),
    });
  });

  test("the semicolon option writes decimal commas", async () => {
    const context = await createFilledContext();
    const { pressControl } = await openScreen(context, EXPORT_URL);
    await pressControl("radio", "Semicolons");
    await pressControl("button", "Export CSV");
    expect(await readSharedText(context)).toContain(";46,7103;5,5572;");
  });

  test("a selection leaves the other stations out", async () => {
    const context = await createFilledContext();
    const { pressControl } = await openScreen(context, EXPORT_URL);
    await pressControl("radio", /^Selected stations/);
    await pressControl("checkbox", /^ST-002/);
    await pressControl("button", "Use 1 station");
    await pressControl("button", "Export CSV");
    expect((await readSharedText(context)).match(/ST-\d+/g)).toEqual(["ST-002"]);
  });

  test("GPX says how many stations it leaves out", async () => {
    const { pressControl } = await openScreen(await createFilledContext(), EXPORT_URL);
    await pressControl("radio", /^GPX/);
    expect(screen.getByText("1 station without a position is left out.")).toBeOnTheScreen();
  });

  test("Cancel stops the export and shares nothing", async () => {
    const context = await createFilledContext();
    context.printer.renderPdf = () =>
      new Promise((resolve) => setTimeout(() => resolve(new Uint8Array(1)), 10_000));
    const { pressControl } = await openScreen(context, EXPORT_URL);
    await pressControl("radio", /^PDF/);
    await pressControl("button", "Export PDF");

    await pressControl("button", "Cancel");
    await advanceTime(10_000);

    expect(screen.queryByText("Preparing the export")).not.toBeOnTheScreen();
    expect(context.sharing.shareFile).not.toHaveBeenCalled();
  });

  test("a missing photo file is reported before the share sheet opens", async () => {
    const context = await createFilledContext();
    await context.fileStore.deletePath(photo.filePath);
    const { pressControl } = await openScreen(context, EXPORT_URL);
    await pressControl("radio", /^ZIP/);
    await pressControl("button", "Export ZIP");
    expect(screen.getByText(/missing from this phone for 1 photo \(ST-001\)/)).toBeOnTheScreen();
    expect(context.sharing.shareFile).not.toHaveBeenCalled();
  });

  test("a full phone is named as the cause", async () => {
    const context = await createFilledContext();
    context.setStorageFull(true);
    const { pressControl } = await openScreen(context, EXPORT_URL);
    await pressControl("button", "Export CSV");
    expect(screen.getByText(/not enough space on this phone/)).toBeOnTheScreen();
  });

  test("a project without stations has nothing to export", async () => {
    const context = createTestContext();
    await openScreen(context, `/export/${context.createProject().id}`);
    expect(screen.getByText("Nothing to export yet")).toBeOnTheScreen();
  });
});

describe("Restore", () => {
  test("acceptance check 11: a deleted project comes back with Replace", async () => {
    const context = await createFilledContext();
    const expected = await readSnapshot(context);
    await exportProjectZip(context);
    context.notebook.write((database) => deleteProject(database, project.id));
    await deleteOrphanFiles(context);
    const { pressControl } = await openScreen(context, "/restore");

    await pressControl("button", "Choose ZIP");
    await pressControl("radio", /^Replace/);
    await pressControl("button", "Restore with Replace");

    expect(screen.getByText("2 stations added to your notebook.")).toBeOnTheScreen();
    expect(await readSnapshot(context)).toEqual(expected);
  });

  test("Replace asks first, naming the project and what would be lost", async () => {
    const context = await createFilledContext();
    await exportProjectZip(context);
    jest.setSystemTime(new Date(LATER));
    const newStation = context.createStation(project.id);
    context.notebook.write((database) => updateStation(database, quarry.id, { notes: "Marl." }));
    const { pressControl } = await openScreen(context, "/restore");

    await pressControl("button", "Choose ZIP");
    await pressControl("radio", /^Replace/);
    await pressControl("button", "Restore with Replace");

    expect(
      screen.getByText(/“Jura mapping camp”. You will lose 1 station and 1 edit/),
    ).toBeOnTheScreen();
    expect(findStation(context.notebook.database, newStation.id)).not.toBeNull();
  });

  test("a restore that does not fit names the cause", async () => {
    const context = await createFilledContext();
    await exportProjectZip(context);
    context.setStorageFull(true);
    const { pressControl } = await openScreen(context, "/restore");
    await pressControl("button", "Choose ZIP");
    await pressControl("button", "Restore with Merge");
    expect(screen.getByText(/not enough space on this phone/)).toBeOnTheScreen();
  });

  test("a file that is not a backup is refused with its cause", async () => {
    const context = createTestContext();
    await context.fileStore.writeFile("notes.txt", "Marl over limestone, dipping east.");
    context.documentPicker.setDocuments([
      { name: "notes.txt", uri: context.fileStore.getUri("notes.txt") },
    ]);
    const { pressControl } = await openScreen(context, "/restore");
    await pressControl("button", "Choose ZIP");
    expect(screen.getByText(/“notes.txt” is not a ZIP file/)).toBeOnTheScreen();
  });

  test("dismissing the picker shows no error", async () => {
    const { pressControl } = await openScreen(createTestContext(), "/restore");
    await pressControl("button", "Choose ZIP");
    expect(screen.getByText("Bring a backup back")).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test("shows when the notebook was last backed up", async () => {
    const { pressControl } = await openScreen(createTestContext(), "/settings");
    await pressControl("button", "Back up notebook, Never backed up");
    await pressControl("button", "I have saved it");
    expect(screen.getByText("Last backup just now")).toBeOnTheScreen();
  });

  test("a backup that the user does not confirm is not recorded", async () => {
    const { pressControl } = await openScreen(createTestContext(), "/settings");
    await pressControl("button", "Back up notebook, Never backed up");
    await pressControl("button", "Close");
    expect(screen.getByText("Never backed up")).toBeOnTheScreen();
  });

  test("a notebook backup brings the display settings to a new phone", async () => {
    const oldPhone = await createFilledContext();
    updateSettings({ lengthUnit: "feet" });
    const settingsScreen = await openScreen(oldPhone, "/settings");
    await settingsScreen.pressControl("button", /^Back up notebook/);
    settingsScreen.unmount();
    updateSettings({ lengthUnit: "metres" });
    const newPhone = createTestContext();
    pickSharedFile(oldPhone, newPhone);
    const { pressControl } = await openScreen(newPhone, "/restore");

    await pressControl("button", "Choose ZIP");
    await pressControl("button", "Restore with Merge");

    expect(useSettings.getState().lengthUnit).toBe("feet");
  });
});
