import { act, screen } from "@testing-library/react-native";
import { AppState, StyleSheet } from "react-native";
import { updateSettings } from "../../src/stores/settingsStore";
import { JURA_POSITION } from "../fakes/fakeLocationSource";
import { fireLayout } from "../support/layoutEvents";
import { advanceTime, renderApp } from "../support/renderApp";
import { createTestContext, type TestContext } from "../support/testContext";

// expo-router's testing library installs a Reanimated mock that keeps no state between renders.
jest.dontMock("react-native-reanimated");
const { getAnimatedStyle } = jest.requireActual("react-native-reanimated");

/** The length of one degree of latitude at 46.7° N. */
const METRES_PER_DEGREE = 111_165;
const VIEWPORT = { width: 390, height: 640 };

function faceHeading(context: TestContext, heading: number) {
  context.orientationSensor.store.setState({ dipDir: heading + 180, dip: 90, topEdgeRake: 270 });
}

/** Opens the AR view facing north, with one station at each of `northDistancesM`. */
async function openAr(northDistancesM: number[], configure?: (context: TestContext) => void) {
  const context = createTestContext();
  const project = context.createProject();
  const stations = northDistancesM.map((distanceM) =>
    context.createStation(project.id, {
      lat: JURA_POSITION.lat + distanceM / METRES_PER_DEGREE,
      lon: JURA_POSITION.lon,
    }),
  );
  faceHeading(context, 0);
  configure?.(context);
  const app = await renderApp(context, `/ar/${project.id}`);
  if (screen.queryByTestId("ar-viewport")) await fireLayout("ar-viewport", VIEWPORT);
  await advanceTime(1000);
  await advanceTime(1000);
  return { context, stations, ...app };
}

function getMarkerX(testId: string) {
  return getAnimatedStyle(screen.getByTestId(testId, { includeHiddenElements: true })).transform[0]
    .translateX;
}

afterEach(() => {
  AppState.currentState = "active";
});

test("stations within 2 km are labelled with code, distance and bearing", async () => {
  await openAr([240, 2500]);
  expect(screen.getByRole("button", { name: "ST-001, 240 m · 000°" })).toBeOnTheScreen();
  expect(screen.queryByTestId("ar-label-ST-002")).toBeNull();
});

test("labels use the user's units", async () => {
  await openAr([100], () => updateSettings({ lengthUnit: "feet" }));
  expect(screen.getByRole("button", { name: "ST-001, 328 ft · 000°" })).toBeOnTheScreen();
});

test("a station due north is centred when the phone faces true north", async () => {
  await openAr([240]);
  const { width } = StyleSheet.flatten(
    screen.getByRole("button", { name: /^ST-001,/ }).props.style,
  );
  expect(getMarkerX("ar-label-ST-001") + width / 2).toBeCloseTo(VIEWPORT.width / 2, 0);
});

test("turning east replaces the label with an arrow at the left edge", async () => {
  const { context } = await openAr([240]);
  faceHeading(context, 90);
  await advanceTime(2000);
  expect(getMarkerX("ar-label-ST-001")).toBeLessThan(-1000);
  expect(getMarkerX("ar-arrow-ST-001")).toBeCloseTo(8, 0);
});

test("a label opens its station, which stops the camera", async () => {
  const { user, stations, getPathname } = await openAr([240]);
  await user.press(screen.getByRole("button", { name: /^ST-001,/ }));
  expect(getPathname()).toBe(`/station/${stations[0]?.id}`);
  expect(screen.queryByTestId("camera-preview", { includeHiddenElements: true })).toBeNull();
});

test("the background stops the camera, the sensors and the GPS", async () => {
  const unsubscribeSensor = jest.fn();
  const { context } = await openAr([240], ({ orientationSensor }) => {
    const { subscribe } = orientationSensor;
    orientationSensor.subscribe = (listener) =>
      unsubscribeSensor.mockImplementation(subscribe(listener));
  });
  AppState.currentState = "background";
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener("background");
  });
  expect(screen.queryByTestId("camera-preview")).toBeNull();
  expect(unsubscribeSensor).toHaveBeenCalled();
  expect(context.locationSource.getWatcherCount()).toBe(0);
});

test("denied camera permission links to Settings", async () => {
  const { user, context } = await openAr([240], ({ camera }) =>
    camera.store.setState({ permission: "blocked" }),
  );
  await user.press(screen.getByRole("button", { name: "Open Settings" }));
  expect(context.system.openSettings).toHaveBeenCalled();
});

test("denied location permission is explained", async () => {
  await openAr([240], ({ locationSource }) =>
    locationSource.store.setState({ permission: "blocked" }),
  );
  expect(screen.getByText("Location access is off")).toBeOnTheScreen();
});

test("without a fix the screen says that it is searching", async () => {
  await openAr([240], ({ locationSource }) => locationSource.store.setState({ position: null }));
  expect(screen.getByText("Finding your position")).toBeOnTheScreen();
});

test("without a magnetometer the bearings are listed", async () => {
  await openAr([-240], ({ orientationSensor }) =>
    orientationSensor.store.setState({ hasMagnetometer: false }),
  );
  expect(screen.getByText("Compass unavailable")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "ST-001, 240 m · 180° S" })).toBeOnTheScreen();
});

test("with no station in range the screen says how far the nearest is", async () => {
  await openAr([9000, 4200]);
  expect(screen.getByText("No stations within 2 km")).toBeOnTheScreen();
  expect(screen.getByText("The nearest is ST-002: 4.2 km · 000° N")).toBeOnTheScreen();
});

test("a station closer than the GPS accuracy says You are here", async () => {
  await openAr([3]);
  expect(screen.getByText("You are here")).toBeOnTheScreen();
  expect(screen.queryByTestId("ar-label-ST-001")).toBeNull();
});
