import * as Location from "expo-location";
import { Platform } from "react-native";
import { createDeviceLocationSource } from "../../src/device/locationSource";

jest.mock("expo-location", () => ({
  Accuracy: { Highest: 5 },
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
  getForegroundPermissionsAsync: jest.fn(),
}));

const watchPositionAsync = jest.mocked(Location.watchPositionAsync);

/** The same point 412 m above sea level, and a fix with no altitude, as each platform reports them. */
const PLATFORM_COORDS = {
  ios: {
    withAltitude: { altitude: 412, altitudeAccuracy: 3 },
    withoutAltitude: { altitude: 0, altitudeAccuracy: -1 },
  },
  android: {
    withAltitude: { altitude: 461.4, altitudeAccuracy: 3 },
    withoutAltitude: { altitude: 0, altitudeAccuracy: 0 },
  },
}[Platform.OS];

function emitLocation(coords) {
  const onFix = jest.fn();
  createDeviceLocationSource().watchPosition(onFix, jest.fn());
  watchPositionAsync.mock.lastCall[1]({
    timestamp: 1000,
    coords: { latitude: 46.67, longitude: 5.55, accuracy: 4, ...coords },
  });
  return onFix.mock.lastCall?.[0];
}

test("altitude is above sea level", () => {
  expect(Math.abs(emitLocation(PLATFORM_COORDS.withAltitude).alt - 412)).toBeLessThan(1);
});

test("a missing altitude is null, not 0", () => {
  expect(emitLocation(PLATFORM_COORDS.withoutAltitude).alt).toBeNull();
});

test("a fix with a negative accuracy is dropped", () => {
  expect(emitLocation({ ...PLATFORM_COORDS.withAltitude, accuracy: -1 })).toBeUndefined();
});

test("a watch that is stopped before it has started is removed", async () => {
  const remove = jest.fn();
  watchPositionAsync.mockResolvedValueOnce({ remove });
  createDeviceLocationSource().watchPosition(jest.fn(), jest.fn())();
  await new Promise((resolve) => setTimeout(resolve));
  expect(remove).toHaveBeenCalled();
});

test.each([
  [{ granted: true, status: "granted", canAskAgain: true }, "granted"],
  [{ granted: false, status: "undetermined", canAskAgain: true }, "undetermined"],
  [{ granted: false, status: "denied", canAskAgain: true }, "denied"],
  [{ granted: false, status: "denied", canAskAgain: false }, "blocked"],
])("the permission response %j is %s", async (response, expected) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
  expect(await createDeviceLocationSource().getPermission()).toBe(expected);
});
