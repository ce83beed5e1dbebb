import { computeGeomagneticField, type Settings } from "@pendage/shared";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { parse } from "papaparse";
import * as compassModule from "../../src/components/compass/useCompass";
import { listStationMeasurements } from "../../src/db/measurementRepository";
import { listProjects } from "../../src/db/projectRepository";
import type { StationChanges } from "../../src/db/stationRepository";
import { updateSettings } from "../../src/stores/settingsStore";
import { JURA_POSITION } from "../fakes/fakeLocationSource";
import type { FakeOrientationState } from "../fakes/fakeOrientationSensor";
import { getButton } from "../support/queries";
import { advanceTime, renderApp } from "../support/renderApp";
import { createTestContext } from "../support/testContext";

/** The smoothing and the lock window, with a margin. */
const LOCK_TIME_MS = 2200;
const WATCHDOG_TIME_MS = 3100;
const UNAVAILABLE_MESSAGE = "Compass unavailable, enter values manually";
const NO_POSITION = { lat: null, lon: null, alt: null, accuracyM: null };

interface CompassOptions {
  sensor?: Partial<FakeOrientationState>;
  station?: StationChanges;
  settings?: Partial<Settings>;
  hasFix?: boolean;
}

const getJuraDeclination = () => computeGeomagneticField(JURA_POSITION, new Date()).declination;

/** The fake phone starts on a bed of 118/32, true north, in the Jura. */
async function renderCompass({
  sensor = {},
  station,
  settings = {},
  hasFix = true,
}: CompassOptions = {}) {
  const context = createTestContext();
  const { id } = context.createStation(context.createProject().id, station ?? JURA_POSITION);
  context.orientationSensor.store.setState(sensor);
  if (!hasFix) context.locationSource.store.setState({ position: null });
  updateSettings(settings);
  const { user, unmount } = await renderApp(context, `/station/${id}/compass`);
  return {
    context,
    user,
    unmount,
    url: `/station/${id}/compass`,
    listSaved: () => listStationMeasurements(context.notebook.database, id),
    async holdPhone(changes: Partial<FakeOrientationState> = {}, durationMs = LOCK_TIME_MS) {
      context.orientationSensor.store.setState(changes);
      await advanceTime(durationMs);
    },
  };
}

afterEach(() => jest.restoreAllMocks());

describe("taking a reading", () => {
  test("acceptance check 3: a board tilted 30° to magnetic east is saved with the declination", async () => {
    const declination = getJuraDeclination();
    const { user, holdPhone, listSaved } = await renderCompass();
    await holdPhone({ dipDir: 90 + declination, dip: 30, isFaceDown: true, tremor: 0.2 });
    await user.press(getButton("Save"));
    expect(listSaved()).toMatchObject([
      {
        source: "sensor",
        dip: expect.closeTo(30, 0),
        dipDir: expect.closeTo(90 + declination, 0),
        declinationApplied: expect.closeTo(declination, 1),
        isDeclinationVerified: true,
        hasMagneticInterference: false,
      },
    ]);
  });

  test("before the lock, the figures are live and Save is disabled", async () => {
    const { holdPhone } = await renderCompass();
    await holdPhone({ dipDir: 45 }, 1000);
    expect(screen.getByLabelText("Dip direction 045°")).toBeOnTheScreen();
    expect(screen.getByLabelText("Dip 32°")).toBeOnTheScreen();
    expect(screen.getByLabelText("Strike 315°")).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });

  test("a lock vibrates once", async () => {
    const { context, holdPhone } = await renderCompass();
    await holdPhone({}, 2 * LOCK_TIME_MS);
    expect(context.haptics.signalLock).toHaveBeenCalledTimes(1);
  });

  test("a reading stays on screen while the phone is lifted", async () => {
    const { holdPhone } = await renderCompass();
    await holdPhone();
    await holdPhone({ dipDir: 200, dip: 45 }, 1000);
    expect(screen.getByLabelText("Dip direction 118°")).toBeOnTheScreen();
  });

  test.each([
    ["Save 1st: 200/45", 200],
    ["Save 2nd: 118/32", 118],
  ])("after locks in the hand and on the rock, '%s' saves only that one", async (label, dipDir) => {
    const { user, holdPhone, listSaved } = await renderCompass();
    await holdPhone({ dipDir: 200, dip: 45 });
    await holdPhone({ dipDir: 118, dip: 32 });
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
    await user.press(getButton(label));
    expect(listSaved()).toMatchObject([{ dipDir: expect.closeTo(dipDir, 0) }]);
  });

  test("plane + line saves a fault and its linked slickenline", async () => {
    const { user, holdPhone, listSaved } = await renderCompass({ sensor: { topEdgeRake: 270 } });
    await user.press(screen.getByRole("radio", { name: "Plane + line" }));
    for (const name of ["Fault", "Slickenline", "Slip sense"]) await user.press(getButton(name));
    await user.press(screen.getByRole("radio", { name: "Normal" }));
    await holdPhone();
    expect(screen.getByLabelText("Rake 90°")).toBeOnTheScreen();
    await user.press(getButton("Save"));
    const [plane, line] = listSaved();
    expect(plane).toMatchObject({ structureType: "fault", slipSense: "normal" });
    expect(line).toMatchObject({
      structureType: "slickenline",
      parentMeasurementId: plane?.id,
      trend: expect.closeTo(118, 0),
      plunge: expect.closeTo(32, 0),
    });
  });
});

describe("a series", () => {
  test("each further reading takes one tap, and Undo removes only the last", async () => {
    const { user, holdPhone, listSaved } = await renderCompass();
    for (const dip of [32, 40]) {
      await holdPhone({ dip });
      await user.press(getButton("Save"));
    }
    expect(screen.getByText("Last saved 118/40")).toBeOnTheScreen();
    await user.press(getButton("Undo"));
    expect(listSaved()).toMatchObject([{ dip: expect.closeTo(32, 0) }]);
  });

  test("a phone left on the rock locks again only after Measure again", async () => {
    const { user, holdPhone } = await renderCompass();
    await holdPhone();
    await user.press(getButton("Save"));
    await holdPhone();
    expect(getButton("Save")).toBeDisabled();
    await user.press(getButton("Measure again"));
    await holdPhone();
    expect(getButton("Save")).toBeEnabled();
  });

  test("two taps on Save before a render give one record", async () => {
    const { holdPhone, listSaved } = await renderCompass();
    await holdPhone();
    const saveButton = getButton("Save");
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(listSaved()).toHaveLength(1);
  });

  test("a failed write is reported and keeps the reading", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const { context, user, holdPhone } = await renderCompass();
    await holdPhone();
    context.setStorageFull(true);
    await user.press(getButton("Save"));
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(getButton("Save")).toBeEnabled();
  });

  test("the structure type is remembered", async () => {
    const { context, user, unmount, url } = await renderCompass();
    await user.press(getButton("Joint"));
    unmount();
    await renderApp(context, url);
    expect(getButton("Joint")).toBeSelected();
  });

  test("the screen is kept awake until it closes", async () => {
    const { context, unmount } = await renderCompass();
    const releaseLock = context.keepAwake.acquire.mock.results[0]?.value;
    expect(releaseLock).not.toHaveBeenCalled();
    unmount();
    expect(releaseLock).toHaveBeenCalledTimes(1);
  });
});

describe("declination", () => {
  test("a manual +12° is added once, on the dial and in the record", async () => {
    const { user, holdPhone, listSaved } = await renderCompass({
      settings: { declinationMode: "manual", manualDeclination: 12 },
      sensor: { dipDir: 90 + getJuraDeclination() },
    });
    await holdPhone();
    expect(screen.getByLabelText("Dip direction 102°")).toBeOnTheScreen();
    await user.press(getButton("Save"));
    expect(listSaved()).toMatchObject([{ dipDir: expect.closeTo(102, 1), declinationApplied: 12 }]);
  });

  test("a manual +12° is added once in an export", async () => {
    const { context, user, holdPhone } = await renderCompass({
      settings: { declinationMode: "manual", manualDeclination: 12 },
      sensor: { dipDir: 90 + getJuraDeclination() },
    });
    await holdPhone();
    await user.press(getButton("Save"));
    act(() => router.replace(`/export/${listProjects(context.notebook.database)[0].id}`));
    await user.press(getButton("Export CSV"));
    await advanceTime(1000);

    const csv = await context.fileStore.readText(context.sharing.shareFile.mock.lastCall[0]);
    const [row] = parse(csv, { header: true, dynamicTyping: true }).data;
    expect(row.dip_direction).toBeCloseTo(102, 1);
  });

  test("a station with no position uses the current fix", async () => {
    const { user, holdPhone, listSaved } = await renderCompass({ station: NO_POSITION });
    await holdPhone();
    await user.press(getButton("Save"));
    expect(listSaved()).toMatchObject([
      { dipDir: expect.closeTo(118, 1), isDeclinationVerified: true },
    ]);
  });

  test("with no position at all, the manual value is used and marked", async () => {
    const { user, holdPhone, listSaved } = await renderCompass({
      station: NO_POSITION,
      hasFix: false,
      settings: { manualDeclination: -4 },
    });
    await holdPhone();
    expect(screen.getByText(/declination unverified/)).toBeOnTheScreen();
    await user.press(getButton("Save"));
    expect(listSaved()).toMatchObject([{ declinationApplied: -4, isDeclinationVerified: false }]);
  });
});

describe("sensor faults", () => {
  test.each([{ isMagnetNearby: true }, { isCalibrationPoor: true }])(
    "%j shows the figure-of-eight tip and marks the reading",
    async (sensor) => {
      const { user, holdPhone, listSaved } = await renderCompass({ sensor });
      await holdPhone();
      expect(screen.getByText(/figure of eight/)).toBeOnTheScreen();
      await user.press(getButton("Save"));
      expect(listSaved()).toMatchObject([{ hasMagneticInterference: true }]);
    },
  );

  test("with no magnetometer, the dip can still be read", async () => {
    const { holdPhone } = await renderCompass({ sensor: { hasMagnetometer: false } });
    await holdPhone();
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText("Dip 32°")).toBeOnTheScreen();
    expect(screen.getByLabelText("Dip direction unknown")).toBeOnTheScreen();
  });

  test.each(["nothing", "zeros", "nan"] as const)(
    "a sensor that sends %s from mid-window never locks, and manual entry is offered",
    async (output) => {
      const { context, holdPhone } = await renderCompass();
      await holdPhone({}, 1000);
      await holdPhone({ output }, WATCHDOG_TIME_MS);
      expect(context.haptics.signalLock).not.toHaveBeenCalled();
      expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
      expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
      expect(getButton("Enter manually")).toBeOnTheScreen();
    },
  );
});

test("100 samples move the figures without rendering the screen", async () => {
  // The screen calls useCompass once per render.
  const renderSpy = jest.spyOn(compassModule, "useCompass");
  const { holdPhone } = await renderCompass();
  await holdPhone({}, 200);
  expect(renderSpy).toHaveBeenCalled();
  renderSpy.mockClear();

  for (let sampleIndex = 0; sampleIndex < 100; sampleIndex++) {
    await holdPhone({ dipDir: 118 + 2 * sampleIndex }, 40);
  }
  expect(screen.getByLabelText(/^Dip direction 3\d\d°$/)).toBeOnTheScreen();
  expect(renderSpy).toHaveBeenCalledTimes(0);
});
