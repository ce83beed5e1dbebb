import { computeAzimuthDelta, computeDeviceFrame, computeTopEdgeAzimuth } from "@pendage/shared";
import type { Coordinates } from "@pendage/shared";
import { useRef, useState } from "react";
import { useDeclination } from "./useDeclination";
import { useOrientationSamples } from "./useOrientationSamples";

const MIN_HEADING_CHANGE = 5;
const MIN_UPDATE_INTERVAL_MS = 200;

/**
 * Returns the true azimuth of the phone's top edge, or null without a magnetometer. It renders only
 * when the phone has turned, and at most five times a second.
 */
export function useHeading(position: (Coordinates & { alt: number | null }) | null): number | null {
  const { declination } = useDeclination(position);
  const [heading, setHeading] = useState<number | null>(null);
  const lastUpdate = useRef<{ heading: number; timestampMs: number }>(null);

  useOrientationSamples(({ gravity, magneticField, timestampMs }) => {
    const previous = lastUpdate.current;
    if (previous && timestampMs - previous.timestampMs < MIN_UPDATE_INTERVAL_MS) return;
    const frame = magneticField && computeDeviceFrame({ gravity, magneticField }, declination);
    if (!frame) return;
    const azimuth = computeTopEdgeAzimuth(frame);
    if (previous && Math.abs(computeAzimuthDelta(previous.heading, azimuth)) < MIN_HEADING_CHANGE) {
      return;
    }
    lastUpdate.current = { heading: azimuth, timestampMs };
    setHeading(azimuth);
  });

  return heading;
}
