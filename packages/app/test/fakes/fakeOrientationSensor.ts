import {
  addVectors,
  computeGeomagneticField,
  type GeomagneticField,
  type OrientationSample,
} from "@pendage/shared";
import { createStore, type StoreApi } from "zustand";
import {
  createGaussianGenerator,
  simulateSensorSample,
  type PhonePose,
} from "../../../shared/test/orientation/sensorSimulation";
import type { OrientationSensor } from "../../src/services/OrientationSensor";

export interface FakeOrientationState extends PhonePose {
  /** The standard deviation of the pose between samples, in degrees. */
  tremor: number;
  isMagnetNearby: boolean;
  isCalibrationPoor: boolean;
  hasMagnetometer: boolean;
  /** What the sensor sends while it reports itself available. */
  output: "samples" | "nothing" | "zeros" | "nan";
}

export interface FakeOrientationSensor extends OrientationSensor {
  /** Set the pose and the faults with `store.setState`. */
  store: StoreApi<FakeOrientationState>;
}

export const FAKE_SAMPLE_INTERVAL_MS = 40;
const MAGNET_FIELD = { x: 14, y: 22, z: -20 };
const JURA_POSITION = { lat: 46.71, lon: 5.56, alt: 412 };

/** `getField` returns the Earth's field around the phone. The default is today's in the Jura. */
export function createFakeOrientationSensor(
  getField: () => GeomagneticField = () => computeGeomagneticField(JURA_POSITION, new Date()),
): FakeOrientationSensor {
  const generateGaussian = createGaussianGenerator(20250601);
  const store = createStore<FakeOrientationState>(() => ({
    dipDir: 118,
    dip: 32,
    topEdgeRake: 320,
    isFaceDown: false,
    tremor: 0,
    isMagnetNearby: false,
    isCalibrationPoor: false,
    hasMagnetometer: true,
    output: "samples",
  }));

  function createSample(timestampMs: number): OrientationSample {
    const state = store.getState();
    const { isCalibrationPoor } = state;
    if (state.output !== "samples") {
      const value = state.output === "zeros" ? 0 : NaN;
      const vector = { x: value, y: value, z: value };
      return { timestampMs, gravity: vector, magneticField: vector, isCalibrationPoor };
    }
    const pose = {
      ...state,
      dipDir: state.dipDir + state.tremor * generateGaussian(),
      dip: state.dip + state.tremor * generateGaussian(),
    };
    const { gravity, magneticField } = simulateSensorSample(pose, getField());
    const localField = state.isMagnetNearby
      ? addVectors(magneticField, MAGNET_FIELD)
      : magneticField;
    return {
      timestampMs,
      gravity,
      magneticField: state.hasMagnetometer ? localField : null,
      isCalibrationPoor,
    };
  }

  return {
    store,
    hasMagnetometer: async () => store.getState().hasMagnetometer,
    subscribe(listener) {
      let timestampMs = Date.now();
      const interval = setInterval(() => {
        timestampMs += FAKE_SAMPLE_INTERVAL_MS;
        if (store.getState().output !== "nothing") listener(createSample(timestampMs));
      }, FAKE_SAMPLE_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}
