import { clampNumber, toDegrees } from "../common";
import { computeMeasuredField, type MeasuredField } from "./interference";
import {
  computeDeviceFrame,
  hasDirection,
  type DeviceFrame,
  type OrientationSample,
  type SensorSample,
} from "./sensorSample";
import {
  appendToStableWindow,
  computeAxesSeparation,
  computeMaxDeviation,
  computeMeanAxes,
  getWindowDurationMs,
  LOCK_DURATION_MS,
  type CompassMode,
  type MeasuredAxes,
  type TimedAxes,
} from "./stabilityWindow";
import { addVectors, computeDotProduct } from "./vector";

/** The mean of one stable window. Its axes are relative to magnetic north. */
export interface LockedReading extends MeasuredAxes {
  /** The sensor time of the lock, which identifies the reading. */
  timestampMs: number;
  /** The largest angle from the mean during the window, in degrees. */
  angularDeviation: number;
  measuredField: MeasuredField;
}

type CompleteSample = OrientationSample & SensorSample;

/** The lock works in magnetic north, so that a declination that changes meanwhile is added once. */
export interface LockState {
  mode: CompassMode;
  /** The uninterrupted raw samples of the last `LOCK_DURATION_MS`. */
  recentSamples: readonly CompleteSample[];
  /** The smoothed pose, or null when the last sample was degenerate. */
  frame: DeviceFrame | null;
  stableWindow: readonly TimedAxes[];
  /** The unsaved readings, oldest first. */
  readings: readonly LockedReading[];
  /** The pose at the last save, until the phone has turned away from it. */
  frameAtSave: DeviceFrame | null;
}

const SMOOTHING_DURATION_MS = 500;
/** Three periods at Android's slowest rate of 5 Hz. A longer gap restarts the window. */
const MAX_SAMPLE_GAP_MS = 600;
/** Poses further apart than this, in degrees, are different placements. */
const MIN_PLACEMENT_SEPARATION = 5;
const MAX_READING_COUNT = 3;

export function createLockState(mode: CompassMode): LockState {
  return {
    mode,
    recentSamples: [],
    frame: null,
    stableWindow: [],
    readings: [],
    frameAtSave: null,
  };
}

/** Returns how much of the lock duration has been stable, from 0 to 1. */
export function getLockProgress(state: LockState): number {
  return Math.min(getWindowDurationMs(state.stableWindow) / LOCK_DURATION_MS, 1);
}

/** "Measure again": discards the readings and allows the current pose to lock anew. */
export function restartLock(state: LockState): LockState {
  return { ...state, stableWindow: [], readings: [], frameAtSave: null };
}

/** After a save: discards the readings and allows no lock until the phone has turned. */
export function suspendLock(state: LockState): LockState {
  return { ...restartLock(state), frameAtSave: state.frame };
}

/** Discards the samples after a sensor dropout. Locked readings stay. */
export function interruptLock(state: LockState): LockState {
  return { ...state, recentSamples: [], frame: null, stableWindow: [] };
}

function isCompleteSample(sample: OrientationSample): sample is CompleteSample {
  return (
    Number.isFinite(sample.timestampMs) &&
    hasDirection(sample.gravity) &&
    sample.magneticField !== null &&
    hasDirection(sample.magneticField)
  );
}

function selectSamplesAfter(samples: readonly CompleteSample[], timeMs: number): CompleteSample[] {
  return samples.filter((sample) => sample.timestampMs > timeMs);
}

/** A moving average: unlike an exponential filter, it keeps no trace of the previous pose. */
function computeSmoothedFrame(samples: readonly CompleteSample[]): DeviceFrame | null {
  const gravity = samples.map((sample) => sample.gravity).reduce(addVectors);
  const magneticField = samples.map((sample) => sample.magneticField).reduce(addVectors);
  return computeDeviceFrame({ gravity, magneticField }, 0);
}

/** Returns the angle of the rotation from `a` to `b` about any axis, in degrees. */
function computeRotationAngle(a: DeviceFrame, b: DeviceFrame): number {
  const trace =
    computeDotProduct(a.xAxis, b.xAxis) +
    computeDotProduct(a.yAxis, b.yAxis) +
    computeDotProduct(a.zAxis, b.zAxis);
  return toDegrees(Math.acos(clampNumber((trace - 1) / 2, -1, 1)));
}

/** Appends the window's mean when the window is full and differs from the latest reading. */
function appendReading(state: LockState, timestampMs: number): LockState {
  if (getLockProgress(state) < 1) return state;
  const meanAxes = computeMeanAxes(state.stableWindow);
  const latestReading = state.readings.at(-1);
  if (
    latestReading &&
    computeAxesSeparation(latestReading, meanAxes, state.mode) <= MIN_PLACEMENT_SEPARATION
  ) {
    return state;
  }
  const reading: LockedReading = {
    ...meanAxes,
    timestampMs,
    angularDeviation: computeMaxDeviation(state.stableWindow, state.mode),
    measuredField: computeMeasuredField(state.recentSamples),
  };
  return { ...state, readings: [...state.readings, reading].slice(-MAX_READING_COUNT) };
}

/** Advances the lock by one sample. `readings` keeps its identity unless a reading was added. */
export function updateLockState(previousState: LockState, sample: OrientationSample): LockState {
  if (!isCompleteSample(sample)) return interruptLock(previousState);
  const { timestampMs } = sample;
  const gapMs = timestampMs - (previousState.recentSamples.at(-1)?.timestampMs ?? -Infinity);
  if (gapMs === 0) return previousState;
  const state =
    gapMs > 0 && gapMs <= MAX_SAMPLE_GAP_MS ? previousState : interruptLock(previousState);

  const recentSamples = [
    ...selectSamplesAfter(state.recentSamples, timestampMs - LOCK_DURATION_MS),
    sample,
  ];
  const frame = computeSmoothedFrame(
    selectSamplesAfter(recentSamples, timestampMs - SMOOTHING_DURATION_MS),
  );
  if (!frame) return interruptLock(state);
  if (
    state.frameAtSave &&
    computeRotationAngle(state.frameAtSave, frame) <= MIN_PLACEMENT_SEPARATION
  ) {
    return { ...state, recentSamples, frame };
  }

  const stableWindow = appendToStableWindow(
    state.stableWindow,
    { ...frame, timestampMs },
    state.mode,
  );
  return appendReading(
    { ...state, recentSamples, frame, stableWindow, frameAtSave: null },
    timestampMs,
  );
}
