import {
  computeCameraAim,
  computeDeviceFrame,
  layoutArMarkers,
  smoothTimedSample,
  type ArLayout,
  type ArMarker,
  type ArTarget,
  type TimedSample,
} from "@pendage/shared";
import { useRef } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useOrientationSamples, type OrientationStatus } from "../../hooks/useOrientationSamples";

/** Markers by station id. */
export type ArMarkers = Record<string, ArMarker | undefined>;

interface ArTracking {
  status: OrientationStatus;
  markers: SharedValue<ArMarkers>;
  /** The true azimuth of the line of sight, in degrees. Null before the first sample. */
  heading: SharedValue<number | null>;
}

/** Lays `targets` out for each sensor sample. Results go to shared values, not to React state. */
export function useArTracking(
  targets: readonly ArTarget[],
  layout: ArLayout | null,
  declination: number,
): ArTracking {
  const markers = useSharedValue<ArMarkers>({});
  const heading = useSharedValue<number | null>(null);
  const smoothedSample = useRef<TimedSample>(null);

  const status = useOrientationSamples(({ gravity, magneticField, timestampMs }) => {
    // A degenerate sample is dropped before the filter, which would keep a NaN for good.
    if (!magneticField || !computeDeviceFrame({ gravity, magneticField }, declination)) return;
    const sample = smoothTimedSample(smoothedSample.current, {
      gravity,
      magneticField,
      timestampMs,
    });
    smoothedSample.current = sample;
    const frame = computeDeviceFrame(sample, declination);
    if (!frame || !layout) return;

    const directions = targets.map((target) => target.direction);
    const markerList = layoutArMarkers(directions, frame, layout);
    markers.set(
      Object.fromEntries(targets.map(({ station }, index) => [station.id, markerList[index]])),
    );
    heading.set(computeCameraAim(frame).heading);
  });

  return { status, markers, heading };
}
