import { scaleVector, type OrientationSample, type Vector3 } from "@pendage/shared";
import { getForegroundPermissionsAsync, watchHeadingAsync } from "expo-location";
import { Accelerometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import type { OrientationSensor } from "../services/OrientationSensor";

type SampleListener = (sample: OrientationSample) => void;

/** Android 12 and later deliver 5 Hz unless the app declares HIGH_SAMPLING_RATE_SENSORS. */
const UPDATE_INTERVAL_MS = 40;
const MAX_FIELD_AGE_MS = 500;
/** expo-location grades the heading from 0 (unreliable) to 3 (high). */
const MIN_HEADING_ACCURACY = 2;

/**
 * Watches the calibration grade, which expo-sensors drops. It is available only with the location
 * permission, and this function never prompts for it. Resolves to the function that stops it.
 */
async function watchCalibration(onChange: (isPoor: boolean) => void): Promise<() => void> {
  try {
    if ((await getForegroundPermissionsAsync()).granted) {
      const subscription = await watchHeadingAsync(({ accuracy }) =>
        onChange(accuracy < MIN_HEADING_ACCURACY),
      );
      return () => subscription.remove();
    }
  } catch (error) {
    console.warn("watchHeadingAsync failed; samples carry no calibration grade", error);
  }
  return () => undefined;
}

/** Pairs each accelerometer event with the latest field. Returns the function that stops both. */
function startSensors(emitSample: SampleListener): () => void {
  // Face up, Core Motion reports z = -1 g, which is gravity. Android reports +1 g, its reaction.
  const gravitySign = Platform.OS === "android" ? -1 : 1;
  let latestField: { vector: Vector3; receivedAtMs: number } | null = null;
  let timestampMs = -Infinity;

  Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  let isCalibrationPoor = false;
  const calibrationWatch = watchCalibration((isPoor) => {
    isCalibrationPoor = isPoor;
  });
  // The field is dated by the accelerometer's clock: some Android sensors have separate time bases.
  const magnetometerSubscription = Magnetometer.addListener(({ x, y, z }) => {
    latestField = { vector: { x, y, z }, receivedAtMs: timestampMs };
  });
  const accelerometerSubscription = Accelerometer.addListener((acceleration) => {
    timestampMs = acceleration.timestamp * 1000;
    emitSample({
      timestampMs,
      gravity: scaleVector(acceleration, gravitySign),
      magneticField:
        latestField && timestampMs - latestField.receivedAtMs <= MAX_FIELD_AGE_MS
          ? latestField.vector
          : null,
      isCalibrationPoor,
    });
  });

  return () => {
    accelerometerSubscription.remove();
    magnetometerSubscription.remove();
    void calibrationWatch.then((stopWatch) => stopWatch());
  };
}

/** All listeners share one set of native subscriptions: Android allows one heading watch. */
export function createDeviceOrientationSensor(): OrientationSensor {
  const listeners = new Set<SampleListener>();
  let stopSensors: (() => void) | null = null;

  return {
    hasMagnetometer: () => Magnetometer.isAvailableAsync(),
    subscribe(listener) {
      listeners.add(listener);
      stopSensors ??= startSensors((sample) => listeners.forEach((notify) => notify(sample)));
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stopSensors?.();
        stopSensors = null;
      };
    },
  };
}
