import {
  computeMeasuredField,
  createLockState,
  detectInterference,
  restartLock,
  suspendLock,
  updateLockState,
  type CompassMode,
  type InterferenceCause,
  type LockedReading,
  type LockState,
  type MagneticContext,
  type OrientationSample,
} from "@pendage/shared";
import { useRef, useState } from "react";
import { useOrientationSamples, type OrientationStatus } from "../../hooks/useOrientationSamples";
import { useServices } from "../../providers/ServicesContext";
import { useCompassDisplay, type CompassDisplay } from "./useCompassDisplay";

/** Keeps a field near the threshold from switching the warning on and off. */
const MIN_WARNING_DURATION_MS = 1500;

export interface Compass extends Pick<
  CompassDisplay,
  "dialPose" | "lockProgress" | "readoutStore"
> {
  sensorStatus: OrientationStatus;
  /** The unsaved readings, oldest first. */
  readings: readonly LockedReading[];
  /** True from a save until the phone has turned. */
  isSuspended: boolean;
  /** Of the locked readings if there are any, or else of the live field. */
  interferenceCause: InterferenceCause | null;
  /** Returns false once `reading` was saved or discarded, even before the next render. */
  isReadingPending(reading: LockedReading): boolean;
  /** Discards the readings and locks anew, in `mode` if it is given. */
  restart(mode?: CompassMode): void;
  /** Discards the readings and waits for the phone to turn. */
  suspend(): void;
}

/** Runs the lock on the orientation sensor. It renders only when the returned state changes. */
export function useCompass(initialMode: CompassMode, context: MagneticContext): Compass {
  const { haptics } = useServices();
  const display = useCompassDisplay();
  const lockState = useRef(createLockState(initialMode));
  const warning = useRef<{ cause: InterferenceCause; timestampMs: number }>(null);
  const [readings, setReadings] = useState<readonly LockedReading[]>([]);
  const [isSuspended, setIsSuspended] = useState(false);
  const [liveCause, setLiveCause] = useState<InterferenceCause | null>(null);

  function applyLockState(state: LockState): void {
    const previousState = lockState.current;
    lockState.current = state;
    if (state.readings !== previousState.readings) setReadings(state.readings);
    if (state.frameAtSave !== previousState.frameAtSave) setIsSuspended(state.frameAtSave !== null);
    display.showCompass(state, context.declination);
  }

  function updateWarning({ recentSamples }: LockState, timestampMs: number): void {
    const cause =
      recentSamples.length > 0 &&
      detectInterference(computeMeasuredField(recentSamples), context.modelField);
    if (cause) warning.current = { cause, timestampMs };
    else if (timestampMs - (warning.current?.timestampMs ?? 0) > MIN_WARNING_DURATION_MS) {
      warning.current = null;
    }
    const nextCause = warning.current?.cause ?? null;
    if (nextCause !== liveCause) setLiveCause(nextCause);
  }

  function handleSample(sample: OrientationSample): void {
    const state = updateLockState(lockState.current, sample);
    if (state.readings !== lockState.current.readings) haptics.signalLock();
    applyLockState(state);
    updateWarning(state, sample.timestampMs);
    if (!state.frame && state.readings.length === 0) display.showClinometer(sample.gravity);
  }

  const sensorStatus = useOrientationSamples(handleSample);
  const lockedCause = readings
    .map((reading) => detectInterference(reading.measuredField, context.modelField))
    .find((cause) => cause !== null);

  return {
    dialPose: display.dialPose,
    lockProgress: display.lockProgress,
    readoutStore: display.readoutStore,
    sensorStatus,
    readings,
    isSuspended,
    interferenceCause: readings.length > 0 ? (lockedCause ?? null) : liveCause,
    isReadingPending: (reading) => lockState.current.readings.includes(reading),
    restart: (mode = lockState.current.mode) =>
      applyLockState({ ...restartLock(lockState.current), mode }),
    suspend: () => applyLockState(suspendLock(lockState.current)),
  };
}
