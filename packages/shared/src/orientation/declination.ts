import type { Settings } from "../schemas";
import type { GeomagneticField } from "./geomagneticField";

export interface AppliedDeclination {
  /** Degrees, east positive. */
  declination: number;
  /** False when automatic mode had no position and fell back to the manual value. */
  isVerified: boolean;
}

/** Selects the declination to add to magnetic azimuths. `modelField` is null with no position. */
export function selectDeclination(
  settings: Pick<Settings, "declinationMode" | "manualDeclination">,
  modelField: GeomagneticField | null,
): AppliedDeclination {
  if (settings.declinationMode === "manual") {
    return { declination: settings.manualDeclination, isVerified: true };
  }
  return modelField
    ? { declination: modelField.declination, isVerified: true }
    : { declination: settings.manualDeclination, isVerified: false };
}

/** Formats a declination with its side: 3.14 is "3.1° E" and 0 is "0.0°". */
export function formatDeclination(declination: number): string {
  const magnitude = Math.abs(declination).toFixed(1);
  return Number(magnitude) === 0 ? "0.0°" : `${magnitude}° ${declination > 0 ? "E" : "W"}`;
}
