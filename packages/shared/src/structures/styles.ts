import type { StructureType } from "../schemas";

export type MarkerShape =
  | "circle"
  | "square"
  | "triangle"
  | "invertedTriangle"
  | "diamond"
  | "pentagon"
  | "hexagon"
  | "star"
  | "plus"
  | "cross"
  | "leftTriangle"
  | "rightTriangle";

export interface StructureStyle {
  label: string;
  /** For light and dark backgrounds. The map and the PDF use `light`. */
  color: { light: string; dark: string };
  markerShape: MarkerShape;
}

function defineStyle(
  label: string,
  light: string,
  dark: string,
  markerShape: MarkerShape,
): StructureStyle {
  return { label, color: { light, dark }, markerShape };
}

/** One colour and one marker shape per structure type, shared by lists, map, net and PDF. */
export const STRUCTURE_STYLES: Record<StructureType, StructureStyle> = {
  bedding: defineStyle("Bedding", "#0369A1", "#38BDF8", "circle"),
  foliation: defineStyle("Foliation", "#0F766E", "#2DD4BF", "triangle"),
  cleavage: defineStyle("Cleavage", "#4D7C0F", "#A3E635", "invertedTriangle"),
  joint: defineStyle("Joint", "#7C3AED", "#C4B5FD", "square"),
  fault: defineStyle("Fault", "#DC2626", "#F87171", "diamond"),
  vein: defineStyle("Vein", "#A16207", "#FACC15", "hexagon"),
  contact: defineStyle("Contact", "#78350F", "#D6A77A", "pentagon"),
  axialPlane: defineStyle("Axial plane", "#3730A3", "#818CF8", "leftTriangle"),
  lineation: defineStyle("Lineation", "#BE185D", "#F472B6", "plus"),
  foldAxis: defineStyle("Fold axis", "#C2410C", "#FB923C", "star"),
  slickenline: defineStyle("Slickenline", "#A21CAF", "#E879F9", "rightTriangle"),
  other: defineStyle("Other", "#475569", "#CBD5E1", "cross"),
};
