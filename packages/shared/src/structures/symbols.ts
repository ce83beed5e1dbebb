import { computeStrike } from "../orientation/attitude";
import type { StructureAttitude } from "../schemas";

/** The side of the square, centred on (0, 0), that holds every symbol. */
export const SYMBOL_SIZE = 24;

/**
 * Stroked SVG paths of the conventional map symbols. At rotation 0 the strike or trend points up and
 * the dip is to the right, which is the right-hand rule.
 */
export const SYMBOL_PATHS = {
  inclinedBedding: "M0 -10V10M0 0H5.5",
  verticalBedding: "M0 -10V10M-4 0H4",
  horizontalBedding: "M0 -9V9M-9 0H9M-6 0a6 6 0 1 0 12 0a6 6 0 1 0 -12 0",
  overturnedBedding: "M0 -10V10M6 0H-2.5a2.25 2.25 0 0 0 0 4.5H0",
  foliation: "M0 -10V10M0 -3.5L6 0L0 3.5",
  verticalFoliation: "M0 -10V10M0 -3.5L5 0L0 3.5L-5 0Z",
  cleavage: "M4 -9.5H0V9.5H4",
  joint: "M0 -10V10M0 -3H5V3H0",
  verticalJoint: "M0 -10V10M-3 -3H3V3H-3Z",
  fault: "M0 -10V10M0 0H8M5 -2.5L8 0L5 2.5",
  lineation: "M0 10V-10M-4 -5L0 -10L4 -5",
  foldAxis: "M0 10V-10M-4 -5.5L0 -10L4 -5.5M-4 -0.5L0 -5L4 -0.5",
} as const;

export type SymbolName = keyof typeof SYMBOL_PATHS;

export interface StructureSymbol {
  name: SymbolName;
  path: string;
  /** Degrees clockwise from true north. */
  rotation: number;
}

function selectSymbolName(attitude: StructureAttitude): SymbolName {
  if (attitude.kind === "line") {
    return attitude.structureType === "foldAxis" ? "foldAxis" : "lineation";
  }
  const roundedDip = Math.round(attitude.dip);
  const isVertical = roundedDip === 90;
  if (roundedDip === 0) return "horizontalBedding";
  switch (attitude.structureType) {
    case "foliation":
      return isVertical ? "verticalFoliation" : "foliation";
    case "joint":
    case "vein":
      return isVertical ? "verticalJoint" : "joint";
    case "cleavage":
    case "fault":
      return attitude.structureType;
    default:
      if (isVertical) return "verticalBedding";
      return attitude.isOverturned ? "overturnedBedding" : "inclinedBedding";
  }
}

export function getStructureSymbol(attitude: StructureAttitude): StructureSymbol {
  const name = selectSymbolName(attitude);
  const azimuth = attitude.kind === "line" ? attitude.trend : computeStrike(attitude);
  return { name, path: SYMBOL_PATHS[name], rotation: name === "horizontalBedding" ? 0 : azimuth };
}
