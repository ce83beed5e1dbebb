import { act, fireEvent, screen } from "@testing-library/react-native";
import { findStation } from "../../src/db/stationRepository";
import { FAKE_FIX_INTERVAL_MS, JURA_POSITION } from "../fakes/fakeLocationSource";
import {
  createMapContext,
  findNativeView,
  getFeatures,
  getLastCameraStop,
  getNativeProps,
  getNativeStyle,
  JURA,
  SEOUL,
} from "../support/nativeMap";
import { getButton } from "../support/queries";
import { advanceTime } from "../support/renderApp";

let context: ReturnType<typeof createMapContext>;

beforeEach(() => {
  context = createMapContext();
});

async function stopCamera({ lat, lon }: typeof JURA, zoom: number, bearing = 0) {
  const nativeEvent = { center: [lon, lat], zoom, bearing };
  fireEvent(screen.getByTestId("native-map"), "regionDidChange", { nativeEvent });
  await advanceTime(0);
}

async function pressFeature(properties: object) {
  const geometry = { type: "Point", coordinates: [JURA.lon, JURA.lat] };
  const nativeEvent = {
    lngLat: geometry.coordinates,
    features: [{ type: "Feature", geometry, properties }],
  };
  await act(async () =>
    getNativeProps("stations")?.onPress({ nativeEvent, stopPropagation: jest.fn() }),
  );
}

test("stations with a position form a clustered source", async () => {
  context.createPlane(context.createStation(context.projectId, JURA).id, { dipDir: 118, dip: 32 });
  context.createStation(context.projectId);
  await context.openMap();
  expect(getNativeProps("stations")).toMatchObject({ cluster: true });
  expect(getFeatures("stations")).toMatchObject([
    {
      geometry: { coordinates: [JURA.lon, JURA.lat] },
      properties: { planeRotation: 28, dipLabel: "32" },
    },
  ]);
});

test("symbols turn with the map", async () => {
  await context.openMapAt(JURA);
  expect(getNativeStyle("station-plane-symbol", "iconRotationAlignment")).toBe("map");
});

test("a marker opens its station", async () => {
  const station = context.createStation(context.projectId, JURA);
  const { getPathname } = await context.openMap();
  await pressFeature({ stationId: station.id });
  expect(getPathname()).toBe(`/station/${station.id}`);
});

test("a cluster zooms in", async () => {
  await context.openMapAt(JURA, 7);
  await pressFeature({ point_count: 3 });
  expect(getLastCameraStop()).toMatchObject({ center: [JURA.lon, JURA.lat], zoom: 9 });
});

test("an empty project moves to the first position fix", async () => {
  await context.openMap();
  expect(getLastCameraStop()).toMatchObject({ center: [JURA_POSITION.lon, JURA_POSITION.lat] });
});

test("the position has an accuracy circle and a heading", async () => {
  await context.openMapAt(JURA);
  expect(getFeatures("position").map(({ properties }) => properties)).toEqual([
    { kind: "accuracy" },
    { kind: "position", heading: expect.any(Number) },
  ]);
});

test("there is no blue dot when location is denied", async () => {
  context.locationSource.store.setState({ permission: "blocked" });
  await context.openMapAt(JURA);
  expect(getFeatures("position")).toEqual([]);
});

test("the camera is remembered per project", async () => {
  const { unmount } = await context.openMapAt(JURA);
  await stopCamera(SEOUL, 9, 30);
  unmount();
  await context.openMap();
  expect(findNativeView((props) => "initialViewState" in props)?.props.initialViewState).toEqual({
    center: [SEOUL.lon, SEOUL.lat],
    zoom: 9,
    bearing: 30,
  });
});

test("a turned map offers to put north up", async () => {
  const { user } = await context.openMapAt(JURA);
  await stopCamera(JURA, 13, -40);
  await user.press(getButton("Turn north up"));
  expect(getLastCameraStop()).toMatchObject({ bearing: 0, zoom: 13 });
});

test("the native map gets no per-frame listener", async () => {
  await context.openMapAt(JURA);
  const propNames = Object.keys(screen.getByTestId("native-map").props);
  expect(propNames.filter((name) => /^on/.test(name)).sort()).toEqual([
    "onDidFinishLoadingStyle",
    "onPress",
    "onRegionDidChange",
  ]);
});

test("Go to draws a line and follows the distance and bearing", async () => {
  const station = context.createStation(context.projectId, JURA);
  await context.openMap(`/project/${context.projectId}/map?goToStationId=${station.id}`);
  // 0.00966° of latitude is 1.07 km, and 0.0018° is 200 m.
  expect(screen.getByText("1.1 km · 000° N")).toBeOnTheScreen();
  expect(getFeatures("route")).toHaveLength(1);

  context.locationSource.store.setState({ position: { ...JURA_POSITION, lat: JURA.lat + 0.0018 } });
  await advanceTime(FAKE_FIX_INTERVAL_MS);
  expect(screen.getByText("200 m · 180° S")).toBeOnTheScreen();
});

test("a camera move requested before the map has loaded is made afterwards", async () => {
  context.locationSource.store.setState({ position: null });
  const station = context.createStation(context.projectId, SEOUL);
  await context.openMap(`/project/${context.projectId}/map?goToStationId=${station.id}`);
  expect(getLastCameraStop()).toMatchObject({ center: [SEOUL.lon, expect.closeTo(SEOUL.lat)] });
});

test("closing Go to removes the line", async () => {
  const station = context.createStation(context.projectId, JURA);
  const { user } = await context.openMap(
    `/project/${context.projectId}/map?goToStationId=${station.id}`,
  );
  await user.press(getButton("Stop going to ST-001"));
  expect(getFeatures("route")).toEqual([]);
});

test("the AR button opens the AR view of the project", async () => {
  context.createStation(context.projectId, JURA);
  const { user, getPathname } = await context.openMap();
  await user.press(getButton("View stations in AR"));
  expect(getPathname()).toBe(`/ar/${context.projectId}`);
});

test("the crosshair sets a manual position", async () => {
  const station = context.createStation(context.projectId, {
    ...JURA_POSITION,
    positionSource: "gps",
  });
  const { user } = await context.openMap(`/station/${station.id}/pick-position`);
  await stopCamera({ lat: 46.7123456789, lon: 5.56 }, 15);
  await user.press(getButton("Set position here"));
  expect(findStation(context.notebook.database, station.id)).toMatchObject({
    lat: 46.712346,
    lon: 5.56,
    alt: null,
    accuracyM: null,
    positionSource: "manual",
  });
});
