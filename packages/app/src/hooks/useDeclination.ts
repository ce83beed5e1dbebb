import {
  computeGeomagneticField,
  selectDeclination,
  type GeodeticPosition,
  type MagneticContext,
} from "@pendage/shared";
import { useMemo } from "react";
import { useSettings } from "../stores/settingsStore";

/** Returns the declination that the settings give at `position` today, with the model's field. */
export function useDeclination(position: GeodeticPosition | null): MagneticContext {
  const declinationMode = useSettings((settings) => settings.declinationMode);
  const manualDeclination = useSettings((settings) => settings.manualDeclination);
  const { lat, lon, alt } = position ?? {};

  return useMemo(() => {
    const hasPosition = lat !== undefined && lon !== undefined;
    const modelField = hasPosition ? computeGeomagneticField({ lat, lon, alt }, new Date()) : null;
    return { ...selectDeclination({ declinationMode, manualDeclination }, modelField), modelField };
  }, [lat, lon, alt, declinationMode, manualDeclination]);
}
