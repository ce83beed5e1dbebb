import type { OrientationSample } from "@pendage/shared";

/** The accelerometer and the magnetometer, in the same axes and signs on both platforms. */
export interface OrientationSensor {
  hasMagnetometer(): Promise<boolean>;
  /** Calls `listener` about 25 times a second. Returns the function that unsubscribes it. */
  subscribe(listener: (sample: OrientationSample) => void): () => void;
}
