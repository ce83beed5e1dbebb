import { computePlaneAttitude, type OrientationSample } from "@pendage/shared";
import { getForegroundPermissionsAsync, watchHeadingAsync } from "expo-location";
import { Platform } from "react-native";
import { createDeviceOrientationSensor } from "../../src/device/orientationSensor";
import { Accelerometer, Magnetometer } from "../fakes/fakeExpoSensors";

jest.mock("expo-sensors", () => require("../fakes/fakeExpoSensors"));
jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

// Face up on a board tilted 30° to the east, top edge down, in a field of 20 µT north, 40 µT down.
const RAW_ACCELERATION =
  Platform.OS === "ios" ? { x: 0, y: 0.5, z: -0.866 } : { x: 0, y: -0.5, z: 0.866 };
const RAW_FIELD = { x: -20, y: 20, z: -34.64 };

const removeHeadingWatch = jest.fn();
let unsubscribe: () => void;

async function startSensor({ isLocationGranted = true } = {}) {
  jest
    .mocked(getForegroundPermissionsAsync)
    .mockResolvedValue({ granted: isLocationGranted } as never);
  jest.mocked(watchHeadingAsync).mockResolvedValue({ remove: removeHeadingWatch });
  const sensor = createDeviceOrientationSensor();
  const samples: OrientationSample[] = [];
  unsubscribe = sensor.subscribe((sample) => samples.push(sample));
  await jest.runAllTimersAsync();
  return { sensor, samples };
}

function emitSecondSample() {
  Accelerometer.emit(RAW_ACCELERATION, 100);
  Magnetometer.emit(RAW_FIELD, 100.01);
  Accelerometer.emit(RAW_ACCELERATION, 100.25);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => unsubscribe());

test("this platform's raw readings give dip direction 090 and dip 30", async () => {
  const { samples } = await startSensor();
  emitSecondSample();
  const { gravity, magneticField } = samples[1] as OrientationSample;
  expect(magneticField && computePlaneAttitude({ gravity, magneticField }, 0)).toEqual({
    dipDir: expect.closeTo(90),
    dip: expect.closeTo(30),
  });
});

test("timestamps are converted from seconds to milliseconds", async () => {
  const { samples } = await startSensor();
  emitSecondSample();
  expect(samples.map((sample) => sample.timestampMs)).toEqual([100_000, 100_250]);
});

test("the field is null before the magnetometer starts and after it stops", async () => {
  const { samples } = await startSensor();
  emitSecondSample();
  Accelerometer.emit(RAW_ACCELERATION, 101);
  expect(samples.map((sample) => sample.magneticField)).toEqual([null, RAW_FIELD, null]);
});

test.each([
  [0, true],
  [1, true],
  [2, false],
  [3, false],
])("a heading accuracy of %d sets isCalibrationPoor to %s", async (accuracy, expected) => {
  const { samples } = await startSensor();
  jest.mocked(watchHeadingAsync).mock.lastCall?.[0]({ accuracy, magHeading: 0, trueHeading: -1 });
  emitSecondSample();
  expect(samples[1]?.isCalibrationPoor).toBe(expected);
});

test("the heading is not watched without the location permission", async () => {
  await startSensor({ isLocationGranted: false });
  expect(watchHeadingAsync).not.toHaveBeenCalled();
});

test("a second listener shares the native subscriptions", async () => {
  const { sensor } = await startSensor();
  const unsubscribeSecond = sensor.subscribe(() => undefined);
  expect(Accelerometer.getListenerCount()).toBe(1);
  unsubscribeSecond();
  expect(Accelerometer.getListenerCount()).toBe(1);
});

test("the last unsubscription stops both sensors and the heading watch", async () => {
  await startSensor();
  unsubscribe();
  await jest.runAllTimersAsync();
  expect([Accelerometer.getListenerCount(), Magnetometer.getListenerCount()]).toEqual([0, 0]);
  expect(removeHeadingWatch).toHaveBeenCalledTimes(1);
});
