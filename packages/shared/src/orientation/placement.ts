import { normalizeAzimuth } from "../common";
import { convertVectorToLine, type LineAttitude, type PlaneAttitude } from "./attitude";
import { computeRake } from "./rake";
import { computePlaneFromNormal } from "./sensorSample";
import type { MeasuredAxes } from "./stabilityWindow";

/** What one placement of the phone measures, relative to true north. */
export interface Placement {
  plane: PlaneAttitude;
  line: LineAttitude;
  rake: number;
}

/** Converts `axes` from magnetic north to attitudes. The compass adds `declination` only here. */
export function computePlacement(axes: MeasuredAxes, declination: number): Placement {
  const plane = computePlaneFromNormal(axes.zAxis);
  const line = convertVectorToLine(axes.yAxis);
  return {
    plane: { dipDir: normalizeAzimuth(plane.dipDir + declination), dip: plane.dip },
    line: { trend: normalizeAzimuth(line.trend + declination), plunge: line.plunge },
    rake: computeRake(plane, line),
  };
}
