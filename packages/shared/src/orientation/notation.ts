import { formatAzimuth, normalizeAzimuth } from "../common";
import type { AttitudeNotation, StructureAttitude } from "../schemas";
import { computeStrike, type LineAttitude, type PlaneAttitude } from "./attitude";

export const NOTATION_LABELS: Record<AttitudeNotation, string> = {
  dipDirectionDip: "Dip direction/dip",
  rightHandRule: "Strike/dip, right-hand rule",
  quadrant: "Quadrant",
  french: "French",
};

export const LINE_NOTATION_LABEL = "Trend/plunge";

const QUADRANTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

/** Formats a dip or a plunge as two digits: 4.6 is "05". */
export function formatInclination(degrees: number): string {
  return String(Math.round(degrees)).padStart(2, "0");
}

/** Returns the nearest of the eight compass points: 118 is "SE". */
export function formatQuadrant(azimuth: number): string {
  return QUADRANTS[Math.round(normalizeAzimuth(azimuth) / 45) % QUADRANTS.length] ?? "";
}

/** Formats in whole degrees: "118/32", "028/32", "N28E 32SE" or "N028 32SE". */
export function formatPlaneAttitude(plane: PlaneAttitude, notation: AttitudeNotation): string {
  const dip = formatInclination(plane.dip);
  const strike = computeStrike({ dipDir: Math.round(plane.dipDir), dip: plane.dip });
  const strikeAxis = strike % 180;
  const directedDip = `${dip}${formatQuadrant(plane.dipDir)}`;
  switch (notation) {
    case "dipDirectionDip":
      return `${formatAzimuth(plane.dipDir)}/${dip}`;
    case "rightHandRule":
      return `${formatAzimuth(strike)}/${dip}`;
    case "quadrant":
      return strikeAxis <= 90
        ? `N${formatInclination(strikeAxis)}E ${directedDip}`
        : `N${formatInclination(180 - strikeAxis)}W ${directedDip}`;
    case "french":
      return `N${formatAzimuth(strikeAxis)} ${directedDip}`;
  }
}

/** Formats trend/plunge in whole degrees: "130/25". */
export function formatLineAttitude(line: LineAttitude): string {
  return `${formatAzimuth(line.trend)}/${formatInclination(line.plunge)}`;
}

/** Formats a plane in `notation`, or a line as trend/plunge. */
export function formatAttitude(attitude: StructureAttitude, notation: AttitudeNotation): string {
  return attitude.kind === "plane"
    ? formatPlaneAttitude(attitude, notation)
    : formatLineAttitude(attitude);
}
