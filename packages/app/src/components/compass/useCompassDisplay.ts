import {
  addVectors,
  computePlacement,
  getLockProgress,
  hasDirection,
  scaleVector,
  type LockState,
  type Vector3,
} from "@pendage/shared";
import { useRef, useState } from "react";
import { useSharedValue, withSpring, type SharedValue } from "react-native-reanimated";
import { createStore, type StoreApi } from "zustand";
import {
  computeClinometerPose,
  computeCompassPose,
  INITIAL_DIAL_POSE,
  type DialPose,
} from "./dialPose";
import {
  EMPTY_READOUT,
  formatPlacementReadout,
  formatTiltReadout,
  type ReadoutValues,
} from "./readoutValues";

/** Critically damped. A spring keeps its velocity when each sample retargets it; a timing restarts. */
const DIAL_SPRING = { mass: 1, stiffness: 900, damping: 60 };
/** The weight of the previous value in the exponential filter of the clinometer. */
const GRAVITY_RETENTION = 0.8;

export interface CompassDisplay {
  dialPose: SharedValue<DialPose>;
  /** From 0 to 1. */
  lockProgress: SharedValue<number>;
  readoutStore: StoreApi<ReadoutValues>;
  /** Shows the latest locked reading, or else the live pose. */
  showCompass(state: LockState, declination: number): void;
  /** Shows what gravity alone measures. */
  showClinometer(gravity: Vector3): void;
}

/** Holds what changes with every sample outside React state, so that a sample renders no screen. */
export function useCompassDisplay(): CompassDisplay {
  const dialPose = useSharedValue(INITIAL_DIAL_POSE);
  const lockProgress = useSharedValue(0);
  const [readoutStore] = useState(() => createStore(() => EMPTY_READOUT));
  const targetPose = useRef(INITIAL_DIAL_POSE);
  const targetProgress = useRef(0);
  const filteredGravity = useRef<Vector3>({ x: 0, y: 0, z: 0 });

  function moveDial(pose: DialPose): void {
    targetPose.current = pose;
    dialPose.set(withSpring(pose, DIAL_SPRING));
  }

  function fillRing(progress: number): void {
    if (progress === targetProgress.current) return;
    targetProgress.current = progress;
    // The ring closes at once, with the vibration.
    lockProgress.set(progress === 1 ? 1 : withSpring(progress, DIAL_SPRING));
  }

  function showCompass(state: LockState, declination: number): void {
    const { mode, frame } = state;
    const reading = state.readings.at(-1);
    fillRing(reading ? 1 : getLockProgress(state));
    if (!frame) return;
    const placement = computePlacement(reading ?? frame, declination);
    readoutStore.setState(formatPlacementReadout(placement));
    moveDial(computeCompassPose(targetPose.current, { mode, frame, declination, placement }));
  }

  function showClinometer(gravity: Vector3): void {
    if (!hasDirection(gravity)) return;
    const retainedGravity = scaleVector(filteredGravity.current, GRAVITY_RETENTION);
    filteredGravity.current = addVectors(retainedGravity, gravity);
    readoutStore.setState(formatTiltReadout(filteredGravity.current));
    moveDial(computeClinometerPose(targetPose.current, filteredGravity.current));
  }

  return { dialPose, lockProgress, readoutStore, showCompass, showClinometer };
}
