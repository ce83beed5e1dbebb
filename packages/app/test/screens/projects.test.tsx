import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { insertMineral } from "../../src/db/mineralRepository";
import { countProjectStations, listProjects } from "../../src/db/projectRepository";
import { updateSettings, useSettings } from "../../src/stores/settingsStore";
import { getButton } from "../support/queries";
import { advanceTime, renderApp } from "../support/renderApp";
import { createTestContext } from "../support/testContext";

async function renderProjectForm() {
  const context = createTestContext();
  const { user } = await renderApp(context);
  await user.press(getButton("New project"));
  return { context, user };
}

describe("Home", () => {
  test("acceptance 1: a fresh install shows the empty state and holds no project", async () => {
    const context = createTestContext();
    await renderApp(context);
    expect(screen.getByText("Create your first project")).toBeOnTheScreen();
    expect(listProjects(context.notebook.database)).toEqual([]);
  });

  test("creating a project stores its trimmed name and opens it", async () => {
    const { context, user } = await renderProjectForm();
    await user.paste(screen.getByLabelText("Name"), "  Vercors 2027 ");
    await user.press(getButton("Create project"));
    expect(listProjects(context.notebook.database)).toMatchObject([{ name: "Vercors 2027" }]);
    expect(screen.getByText("No stations yet")).toBeOnTheScreen();
  });

  test.each([
    ["   ", "Give the project a name"],
    ["x".repeat(81), "Use 80 characters or fewer"],
  ])("the name %j is refused", async (name, expectedMessage) => {
    const { context, user } = await renderProjectForm();
    await user.paste(screen.getByLabelText("Name"), name);
    await user.press(getButton("Create project"));
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listProjects(context.notebook.database)).toEqual([]);
  });

  test("a screen reader cannot reach the screen behind a sheet", async () => {
    await renderProjectForm();
    expect(screen.queryByText("Create your first project")).toBeNull();
  });

  test("a screen reader reaches the screen again once its sheet is closed", async () => {
    const { user } = await renderProjectForm();
    await user.press(getButton("Close"));
    expect(screen.getByText("Create your first project")).toBeOnTheScreen();
  });

  test("closing a form with typed text asks first", async () => {
    const { user } = await renderProjectForm();
    await user.paste(screen.getByLabelText("Name"), "Vercors");
    await user.press(getButton("Close"));
    await user.press(getButton("Keep editing"));
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Vercors");
  });

  test("the hardware back button closes the open sheet", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderProjectForm();
    act(() => void addListener.mock.lastCall[1]());
    expect(screen.queryByLabelText("Name")).toBeNull();
    addListener.mockRestore();
  });

  test("a card shows the project's ages, oldest first", async () => {
    const context = createTestContext();
    const project = context.createProject();
    for (const chronoUnitId of ["Bajocian", "Norian"])
      context.createStation(project.id, { chronoUnitId });
    await renderApp(context);
    expect(screen.getByLabelText("Ages: Norian, Bajocian")).toBeOnTheScreen();
  });

  test("renaming updates the card", async () => {
    const context = createTestContext();
    context.createProject("Jura");
    const { user } = await renderApp(context);
    await user.press(getButton("Options for Jura"));
    await user.press(getButton("Rename"));
    await user.paste(screen.getByLabelText("Name"), "Bugey");
    await user.press(getButton("Save"));
    expect(getButton(/^Bugey, 0 stations/)).toBeOnTheScreen();
  });

  test("deleting a project states its station count first", async () => {
    const context = createTestContext();
    const project = context.createProject("Jura");
    context.createStation(project.id);
    context.createStation(project.id);
    const { user } = await renderApp(context);
    await user.press(getButton("Options for Jura"));
    await user.press(getButton("Delete"));
    expect(screen.getByText(/deletes its 2 stations/)).toBeOnTheScreen();
    await user.press(getButton("Delete project"));
    expect(screen.getByText("Create your first project")).toBeOnTheScreen();
  });
});

describe("station list", () => {
  async function renderStationList() {
    const context = createTestContext();
    const project = context.createProject();
    const yesterday = new Date();
    yesterday.setDate(yesterday.getDate() - 1);
    context.createStation(project.id, { name: "Château", observedAt: yesterday.toISOString() });
    const station = context.createStation(project.id, {
      chronoUnitId: "Bajocian",
      rockType: "limestone",
    });
    context.createPlane(station.id, { structureType: "joint", dipDir: 214, dip: 86 });
    context.createPlane(station.id, { structureType: "bedding", dipDir: 118, dip: 32 });
    context.notebook.write((database) =>
      insertMineral(database, station.id, { name: "Pyrite", abundancePct: null }),
    );
    return { context, project, ...(await renderApp(context, `/project/${project.id}`)) };
  }

  test("stations are grouped by day", async () => {
    await renderStationList();
    expect(screen.getByText("TODAY")).toBeOnTheScreen();
    expect(screen.getByText("YESTERDAY")).toBeOnTheScreen();
  });

  test("a row's tile has the chart colour of the station's age", async () => {
    await renderStationList();
    const tile = within(getButton(/^ST-002/)).getByTestId("station-tile");
    expect(tile).toHaveStyle({ backgroundColor: "#A6DDE0" });
  });

  test.each([
    ["Export", /^\/export\//],
    ["Checklist", /^\/checklist$/],
    ["Offline areas", /^\/offline-areas$/],
    ["Settings", /^\/settings$/],
  ])("the project menu opens %s", async (title, expectedPathname) => {
    const { user, getPathname } = await renderStationList();
    await user.press(getButton("Project menu"));
    await user.press(getButton(title));
    expect(getPathname()).toMatch(expectedPathname);
  });

  test("a row shows the bedding in the selected notation", async () => {
    updateSettings({ attitudeNotation: "rightHandRule" });
    await renderStationList();
    expect(screen.getByText("028/32")).toBeOnTheScreen();
  });

  test.each([
    ["CHATEAU", "ST-001"],
    ["pyrite", "ST-002"],
    ["jurassic calcaire", "ST-002"],
    ["joint", "ST-002"],
  ])("searching %j finds only %s", async (query, expectedCode) => {
    const { user } = await renderStationList();
    await user.paste(screen.getByLabelText("Search stations"), query);
    expect(getButton(/^ST-/)).toHaveAccessibleName(new RegExp(`^${expectedCode}`));
  });

  test("a double tap on New station creates one station", async () => {
    const { context, project } = await renderStationList();
    const button = getButton("New station");
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(0);
    expect(countProjectStations(context.notebook.database, project.id)).toBe(3);
  });

  test("the query count does not grow with the station count", async () => {
    async function countQueries(stationCount: number) {
      const context = createTestContext();
      const project = context.createProject();
      for (let index = 0; index < stationCount; index++)
        context.createPlane(context.createStation(project.id).id);
      const execute = jest.spyOn(context.executor, "execute");
      (await renderApp(context, `/project/${project.id}`)).unmount();
      return execute.mock.calls.length;
    }
    expect(await countQueries(60)).toBe(await countQueries(2));
  });
});

describe("Settings", () => {
  test("a westerly declination is stored as a negative angle", async () => {
    const { user } = await renderApp(createTestContext(), "/settings");
    await user.paste(screen.getByLabelText("Manual declination"), "12,5");
    await user.press(screen.getByRole("radio", { name: "West" }));
    expect(useSettings.getState().manualDeclination).toBe(-12.5);
  });

  test("a declination over 180 is refused", async () => {
    const { user } = await renderApp(createTestContext(), "/settings");
    await user.paste(screen.getByLabelText("Manual declination"), "200");
    expect(screen.getByText("Enter an angle from 0 to 180°")).toBeOnTheScreen();
    expect(useSettings.getState().manualDeclination).toBe(0);
  });

  test("a choice in a sheet is stored", async () => {
    const { user } = await renderApp(createTestContext(), "/settings");
    await user.press(getButton(/^Units/));
    await user.press(screen.getByRole("radio", { name: "Feet" }));
    expect(useSettings.getState().lengthUnit).toBe("feet");
  });
});
