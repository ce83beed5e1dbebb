import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { countProjectStations } from "../../src/db/projectRepository";
import { findStation } from "../../src/db/stationRepository";
import * as PositionSectionModule from "../../src/components/position/PositionSection";
import { FAKE_FIX_INTERVAL_MS, JURA_POSITION } from "../fakes/fakeLocationSource";
import { getButton } from "../support/queries";
import { advanceTime, renderApp } from "../support/renderApp";
import { createTestContext } from "../support/testContext";
import { listStationSummaries } from "../../src/db/stationListRepository";

const DISTANT_POSITION = { ...JURA_POSITION, lat: JURA_POSITION.lat + 0.27 };

async function renderNewStation(locationState = {}) {
  const context = createTestContext();
  context.locationSource.store.setState(locationState);
  const project = context.createProject();
  const app = await renderApp(context, `/project/${project.id}`);
  await app.user.press(getButton("New station"));
  await advanceTime(FAKE_FIX_INTERVAL_MS);
  const [{ id }] = listStationSummaries(context.notebook.database, project.id);
  return {
    ...app,
    context,
    project,
    readStation: () => findStation(context.notebook.database, id),
  };
}

async function renderStoredStation(fields = {}) {
  const context = createTestContext();
  const project = context.createProject();
  const { id } = context.createStation(project.id, fields);
  const app = await renderApp(context, `/station/${id}`);
  return {
    ...app,
    context,
    project,
    id,
    readStation: () => findStation(context.notebook.database, id),
  };
}

describe("position", () => {
  test("acceptance 2: a new station gets ST-001 and a position, and is listed", async () => {
    const { user } = await renderNewStation();
    expect(screen.getByLabelText("Latitude 46.71034° N")).toBeOnTheScreen();
    expect(screen.getByLabelText("Longitude 5.55725° E")).toBeOnTheScreen();
    expect(screen.getByLabelText("Altitude 412 m")).toBeOnTheScreen();
    await user.press(getButton("Save"));
    expect(getButton(/^ST-001/)).toBeOnTheScreen();
  });

  test("a fix that is hours old is ignored and the search goes on", async () => {
    const { readStation } = await renderNewStation({
      position: DISTANT_POSITION,
      fixAgeMs: 7_200_000,
    });
    expect(screen.getByText("Searching for satellites…")).toBeOnTheScreen();
    expect(readStation().lat).toBeNull();
  });

  test("a first fix after two minutes in the compass still reaches the station", async () => {
    const { context, user, readStation } = await renderNewStation({ position: null });
    context.orientationSensor.store.setState({ output: "nothing" });
    await user.press(getButton("Measure"));
    await advanceTime(125_000);
    context.locationSource.store.setState({ position: JURA_POSITION });
    await advanceTime(FAKE_FIX_INTERVAL_MS);
    expect(readStation()).toMatchObject(JURA_POSITION);
  });

  test("the GPS stops 30 s after the first fix", async () => {
    const { context } = await renderNewStation();
    expect(context.locationSource.getWatcherCount()).toBe(1);
    await advanceTime(30_000);
    expect(context.locationSource.getWatcherCount()).toBe(0);
  });

  test("an old station opened elsewhere does not move", async () => {
    const { readStation } = await renderStoredStation(DISTANT_POSITION);
    await advanceTime(5000);
    expect(readStation().lat).toBe(DISTANT_POSITION.lat);
  });

  test.each([
    ["Move it here", JURA_POSITION.lat],
    ["Keep position", DISTANT_POSITION.lat],
  ])("Refresh 30 km away asks first, and %j is respected", async (answer, expectedLat) => {
    const { user, readStation } = await renderStoredStation(DISTANT_POSITION);
    await user.press(getButton("Refresh"));
    await advanceTime(FAKE_FIX_INTERVAL_MS);
    await user.press(getButton(answer));
    expect(readStation().lat).toBe(expectedLat);
  });

  test("a fix that arrives after a manual edit is ignored", async () => {
    const { context, user, readStation } = await renderNewStation({ position: null });
    await user.press(getButton("Enter coordinates"));
    await user.paste(screen.getByLabelText("Latitude"), "43,25");
    await user.paste(screen.getByLabelText("Longitude"), "1,5");
    await user.press(screen.getByRole("radio", { name: "W" }));
    await user.press(getButton("Save position"));
    context.locationSource.store.setState({ position: JURA_POSITION });
    await advanceTime(2000);
    expect(readStation()).toMatchObject({ lat: 43.25, lon: -1.5, positionSource: "manual" });
  });

  test.each([
    ["46,7103 5,5572", 46.7103, 5.5572],
    [`46°42'37"N 5°33'26"E`, 46 + 42 / 60 + 37 / 3600, 5 + 33 / 60 + 26 / 3600],
  ])("%s pasted into one field fills both", async (text, expectedLat, expectedLon) => {
    const { user, readStation } = await renderStoredStation();
    await user.press(getButton("Edit position"));
    await user.paste(screen.getByLabelText("Latitude"), text);
    await user.press(getButton("Save position"));
    expect(readStation().lat).toBeCloseTo(expectedLat, 5);
    expect(readStation().lon).toBeCloseTo(expectedLon, 5);
  });

  test("leaving typed coordinates for the map asks first", async () => {
    const { user } = await renderStoredStation();
    await user.press(getButton("Edit position"));
    await user.paste(screen.getByLabelText("Latitude"), "43,25");
    await user.press(getButton("Set on the map"));
    await user.press(getButton("Keep editing"));
    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("43,25");
  });

  test("a latitude of 95 is refused and stays in the field", async () => {
    const { user, readStation } = await renderStoredStation(JURA_POSITION);
    await user.press(getButton("Edit position"));
    await user.paste(screen.getByLabelText("Latitude"), "95");
    await user.press(getButton("Save position"));
    expect(screen.getByText("Latitude must be between −90 and 90°")).toBeOnTheScreen();
    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("95");
    expect(readStation().lat).toBe(JURA_POSITION.lat);
  });

  test("a permission denied for good leads to the phone's Settings", async () => {
    const { context, user } = await renderNewStation({ permission: "blocked" });
    await user.press(getButton("Allow"));
    expect(context.system.openSettings).toHaveBeenCalled();
  });

  test("the search resumes when location is switched on", async () => {
    const { context, readStation } = await renderNewStation({ isEnabled: false });
    expect(screen.getByText(/Location is off/)).toBeOnTheScreen();
    context.locationSource.store.setState({ isEnabled: true });
    await advanceTime(3000);
    expect(readStation()).toMatchObject(JURA_POSITION);
  });
});

describe("saving", () => {
  test("notes typed before the app is killed are there on restart", async () => {
    const { context, user, id, unmount } = await renderStoredStation();
    await user.type(screen.getByLabelText("Notes"), "Grès", { skipBlur: true });
    unmount();
    await renderApp(context, `/station/${id}`);
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Grès");
  });

  test("on a full disk the text stays and the screen never says Saved", async () => {
    const { context, user } = await renderStoredStation();
    context.setStorageFull(true);
    await user.paste(screen.getByLabelText("Notes"), "Ripple marks");
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Ripple marks");
    expect(screen.queryByText("Saved")).toBeNull();
  });

  test("Save writes the text that a full disk refused", async () => {
    const { context, user, readStation } = await renderStoredStation();
    context.setStorageFull(true);
    await user.paste(screen.getByLabelText("Notes"), "Ripple marks");
    await user.press(getButton("Rename station"));
    await user.paste(screen.getByLabelText("Name"), "Quarry");
    await user.press(getButton("Done"));
    context.setStorageFull(false);
    await user.press(getButton("Save"));
    expect(readStation()).toMatchObject({ notes: "Ripple marks", name: "Quarry" });
  });

  test("going back from a new station with no position and no content removes it", async () => {
    const { context, project } = await renderNewStation({ position: null });
    act(() => router.back());
    expect(countProjectStations(context.notebook.database, project.id)).toBe(0);
  });

  test("going back from a new station with only a position keeps it", async () => {
    const { context, project } = await renderNewStation();
    act(() => router.back());
    expect(countProjectStations(context.notebook.database, project.id)).toBe(1);
  });

  test("a code that another station uses is refused", async () => {
    const { context, project, user, readStation } = await renderStoredStation();
    act(() => void context.createStation(project.id));
    await user.press(getButton("Code, name and date"));
    await user.paste(screen.getByLabelText("Code"), "ST-00");
    await user.paste(screen.getByLabelText("Code"), "ST-002");
    expect(screen.getByText("ST-002 is already in use")).toBeOnTheScreen();
    expect(readStation().code).toBe("ST-001");
  });

  test("a new date is stored", async () => {
    const { user, readStation } = await renderStoredStation();
    await user.press(getButton("Rename station"));
    fireEvent(screen.getByTestId("date-time-input"), "change", new Date("2026-07-14T09:30:00Z"));
    expect(readStation().observedAt).toBe("2026-07-14T09:30:00.000Z");
  });

  test("deleting a station returns to its project", async () => {
    const { user } = await renderNewStation();
    await user.press(getButton("Delete station"));
    await user.press(getButton("Delete"));
    expect(screen.getByText("No stations yet")).toBeOnTheScreen();
  });
});

test("a screen that fails to render offers a retry and keeps the notebook", async () => {
  const silenceErrors = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const renderSection = jest
    .spyOn(PositionSectionModule, "PositionSection")
    .mockImplementation(() => {
      throw new Error("Injected render failure");
    });
  const { user } = await renderStoredStation({ notes: "Ripple marks" });
  renderSection.mockRestore();
  silenceErrors.mockRestore();
  await user.press(getButton("Try again"));
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Ripple marks");
});
