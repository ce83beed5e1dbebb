import {
  computeAzimuthDelta,
  computePlacement,
  createLockState,
  getLockProgress,
  restartLock,
  suspendLock,
  updateLockState,
  type LockState,
  type OrientationSample,
} from "../../src";
import { createGaussianGenerator, simulateSensorSample, type PhonePose } from "./sensorSimulation";

const FIELD = { declination: 0, inclination: 63, intensity: 48 };
const ROCK_POSE: PhonePose = { dipDir: 118, dip: 32, topEdgeRake: 40, isFaceDown: false };
const HAND_POSE = { dipDir: 200, dip: 45 };

interface SampleOptions {
  durationMs?: number;
  intervalMs?: number;
  /** The pause before the first sample. */
  delayMs?: number;
}

/** Feeds samples of `getPose(sampleIndex)`, continuing from the state's last timestamp. */
function feedSamples(
  initialState: LockState,
  getPose: (sampleIndex: number) => Partial<PhonePose>,
  { durationMs = 2400, intervalMs = 40, delayMs = intervalMs }: SampleOptions = {},
) {
  const startMs = (initialState.recentSamples.at(-1)?.timestampMs ?? 0) + delayMs;
  let state = initialState;
  for (let sampleIndex = 0; sampleIndex * intervalMs <= durationMs; sampleIndex++) {
    state = updateLockState(state, {
      ...simulateSensorSample({ ...ROCK_POSE, ...getPose(sampleIndex) }, FIELD),
      timestampMs: startMs + sampleIndex * intervalMs,
      isCalibrationPoor: false,
    });
  }
  return state;
}

function feedPose(state: LockState, pose: Partial<PhonePose>, options?: SampleOptions) {
  return feedSamples(state, () => pose, options);
}

function getLockedPlanes(state: LockState) {
  return state.readings.map((reading) => computePlacement(reading, 0).plane);
}

function getLockedDipDirs(state: LockState) {
  return getLockedPlanes(state).map((plane) => Math.round(plane.dipDir));
}

const EMPTY_STATE = createLockState("plane");
const LOCKED_STATE = feedPose(EMPTY_STATE, ROCK_POSE);

describe("the stable window", () => {
  test.each([20, 100, 250])("locks at 1.5 s with a sample every %d ms", (intervalMs) => {
    const earlyState = feedPose(EMPTY_STATE, ROCK_POSE, { durationMs: 1499, intervalMs });
    const fullState = feedPose(EMPTY_STATE, ROCK_POSE, { durationMs: 1500, intervalMs });
    expect([earlyState.readings.length, fullState.readings.length]).toEqual([0, 1]);
  });

  test("reports progress by timestamps", () => {
    expect(getLockProgress(feedPose(EMPTY_STATE, ROCK_POSE, { durationMs: 600 }))).toBe(600 / 1500);
  });

  test("does not lock while the phone tilts by 2.5° a second", () => {
    const state = feedSamples(EMPTY_STATE, (index) => ({ dip: 20 + index / 10 }), {
      durationMs: 8000,
    });
    expect(state.readings).toEqual([]);
  });

  test("locks on north while samples alternate between 359.7° and 0.3°", () => {
    const [plane] = getLockedPlanes(
      feedSamples(EMPTY_STATE, (index) => ({ dipDir: index % 2 ? 359.7 : 0.3 })),
    );
    expect(computeAzimuthDelta(0, plane?.dipDir ?? NaN)).toBeCloseTo(0, 1);
  });

  test("locks on a 3° dip with 0.2° of tremor", () => {
    const generateGaussian = createGaussianGenerator(7);
    // At a dip of 3°, moving the pole sideways by 0.2° turns the dip direction by 0.2 / sin 3° = 3.8°.
    const [plane] = getLockedPlanes(
      feedSamples(EMPTY_STATE, () => ({
        dipDir: 118 + 3.8 * generateGaussian(),
        dip: 3 + 0.2 * generateGaussian(),
      })),
    );
    expect(plane).toEqual({ dipDir: expect.closeTo(118, -0.5), dip: expect.closeTo(3, 0) });
  });

  test("locks on a vertical plane while the dip alternates across 90°", () => {
    const [plane] = getLockedPlanes(
      feedSamples(EMPTY_STATE, (index) => ({ dip: index % 2 ? 89.6 : 90.4 })),
    );
    expect([(plane?.dipDir ?? NaN) % 180, plane?.dip]).toEqual([
      expect.closeTo(118),
      expect.closeTo(90, 0),
    ]);
  });

  test.each([
    ["plane", 1],
    ["line", 0],
    ["planeAndLine", 0],
  ] as const)("in %s mode, turning in the plane gives %d readings", (mode, expectedCount) => {
    const state = feedSamples(createLockState(mode), (index) => ({ topEdgeRake: index }));
    expect(state.readings).toHaveLength(expectedCount);
  });
});

describe("sensor faults", () => {
  const halfFullState = feedPose(EMPTY_STATE, ROCK_POSE, { durationMs: 1000 });

  test.each([
    ["a gap", 5000],
    ["a clock that steps back", -500],
  ])("%s restarts the window", (_name, delayMs) => {
    const state = feedPose(halfFullState, ROCK_POSE, { durationMs: 1000, delayMs });
    expect(state.readings).toEqual([]);
  });

  test.each<[string, Partial<OrientationSample>]>([
    ["zeros", { magneticField: { x: 0, y: 0, z: 0 } }],
    ["NaN", { gravity: { x: NaN, y: NaN, z: NaN } }],
    ["no field", { magneticField: null }],
  ])("a sample with %s restarts the window", (_name, changes) => {
    const sample = { ...simulateSensorSample(ROCK_POSE, FIELD), isCalibrationPoor: false };
    const state = updateLockState(halfFullState, { ...sample, timestampMs: 1080, ...changes });
    expect(getLockProgress(state)).toBe(0);
  });
});

describe("locked readings", () => {
  test("a pose within 5° leaves the reading unchanged", () => {
    expect(feedPose(LOCKED_STATE, { dip: 36 }).readings).toBe(LOCKED_STATE.readings);
  });

  test("a second pose is appended and replaces nothing", () => {
    expect(getLockedDipDirs(feedPose(LOCKED_STATE, HAND_POSE))).toEqual([118, 200]);
  });

  test("the last three readings are kept, in order", () => {
    const state = [150, 200, 250].reduce(
      (next, dipDir) => feedPose(next, { dipDir }),
      LOCKED_STATE,
    );
    expect(getLockedDipDirs(state)).toEqual([150, 200, 250]);
  });

  test("restartLock allows the same pose to lock again", () => {
    const state = feedPose(restartLock(suspendLock(LOCKED_STATE)), ROCK_POSE);
    expect(getLockedDipDirs(state)).toEqual([118]);
  });
});

describe("after suspendLock", () => {
  test("a phone left on the rock does not lock again", () => {
    expect(feedPose(suspendLock(LOCKED_STATE), ROCK_POSE).readings).toEqual([]);
  });

  test("a phone held where Save was tapped does not lock", () => {
    const liftedState = feedPose(LOCKED_STATE, HAND_POSE, { durationMs: 800 });
    expect(feedPose(suspendLock(liftedState), HAND_POSE).readings).toEqual([]);
  });

  test("the same plane locks again once the phone has turned over 5°", () => {
    const state = feedPose(suspendLock(LOCKED_STATE), { topEdgeRake: 46 });
    expect(getLockedDipDirs(state)).toEqual([118]);
  });
});
