import { computeDeviceFrame, hasDirection, type OrientationSample } from "@pendage/shared";
import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "../providers/ServicesContext";
import { useIsScreenActive } from "./useIsScreenActive";

/** "noMagnetometer": only gravity is usable. "noSignal": nothing is. */
export type OrientationStatus = "starting" | "active" | "noMagnetometer" | "noSignal";

/** A sensor can be "available" and send nothing, zeros or NaN, so the status follows its output. */
const WATCHDOG_INTERVAL_MS = 1500;

/**
 * Calls `onSample` with each raw sample while this screen is visible. Only a change of the returned
 * status causes a render.
 */
export function useOrientationSamples(
  onSample: (sample: OrientationSample) => void,
): OrientationStatus {
  const { orientationSensor } = useServices();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<OrientationStatus>("starting");
  const notifySample = useEffectEvent(onSample);
  const reportStatus = useEffectEvent((nextStatus: OrientationStatus) => {
    if (nextStatus !== status) setStatus(nextStatus);
  });

  useEffect(() => {
    if (!isScreenActive) return;
    let intervalStatus: OrientationStatus = "noSignal";

    const unsubscribe = orientationSensor.subscribe((sample) => {
      const { gravity, magneticField } = sample;
      if (magneticField && computeDeviceFrame({ gravity, magneticField }, 0)) {
        intervalStatus = "active";
        reportStatus("active");
      } else if (intervalStatus === "noSignal" && hasDirection(gravity)) {
        intervalStatus = "noMagnetometer";
      }
      notifySample(sample);
    });
    const watchdog = setInterval(() => {
      reportStatus(intervalStatus);
      intervalStatus = "noSignal";
    }, WATCHDOG_INTERVAL_MS);
    orientationSensor.hasMagnetometer().then(
      (hasMagnetometer) => hasMagnetometer || reportStatus("noMagnetometer"),
      () => reportStatus("noMagnetometer"),
    );

    return () => {
      unsubscribe();
      clearInterval(watchdog);
    };
  }, [orientationSensor, isScreenActive]);

  return status;
}
