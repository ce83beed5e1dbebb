// Replaces the expo-sensors module in Jest, to test the real adapter with each platform's values.
import type { SensorSample, Vector3 } from "@pendage/shared";
import { Platform } from "react-native";

type RawListener = (reading: Vector3 & { timestamp: number }) => void;

function createFakeDeviceSensor() {
  const listeners = new Set<RawListener>();
  return {
    isAvailableAsync: async () => true,
    setUpdateInterval: () => undefined,
    getListenerCount: () => listeners.size,
    addListener(listener: RawListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    /** `timestamp` is in seconds since boot on both platforms. */
    emit(vector: Vector3, timestamp: number) {
      for (const listener of listeners) listener({ ...vector, timestamp });
    },
  };
}

export const Accelerometer = createFakeDeviceSensor();
export const Magnetometer = createFakeDeviceSensor();

/** Emits `sample` as this platform does: Android reports the reaction to gravity, iOS gravity. */
export function emitRawSample({ gravity, magneticField }: SensorSample, timestamp: number) {
  const reaction = { x: -gravity.x, y: -gravity.y, z: -gravity.z };
  Magnetometer.emit(magneticField, timestamp);
  Accelerometer.emit(Platform.OS === "android" ? reaction : gravity, timestamp);
}
