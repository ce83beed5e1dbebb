import type { Coordinates } from "./coordinates";

declare const require: (path: string) => unknown;

/** Returns the height of one grid node, in metres. The first call loads the grid. */
function getNodeHeight(rowIndex: number, columnIndex: number): number {
  // Decimetres. Rows run from 90° S to 90° N and columns from 180° W to 180° E, 1° apart.
  const rows = require("./generated/geoidGrid.json") as number[][];
  const heightDm = rows[rowIndex]?.[columnIndex];
  if (heightDm === undefined) {
    throw new RangeError(`Geoid grid has no node at row ${rowIndex}, column ${columnIndex}`);
  }
  return heightDm / 10;
}

/**
 * Returns the height of the EGM96 geoid above the WGS 84 ellipsoid, in metres, by bilinear
 * interpolation in a 1° grid. Altitude above sea level is ellipsoid height minus this value.
 */
export function computeGeoidHeight({ lat, lon }: Coordinates): number {
  const rowIndex = Math.min(Math.floor(lat + 90), 179);
  const columnIndex = Math.min(Math.floor(lon + 180), 359);
  const northWeight = lat + 90 - rowIndex;
  const eastWeight = lon + 180 - columnIndex;
  const interpolateRow = (index: number): number =>
    getNodeHeight(index, columnIndex) * (1 - eastWeight) +
    getNodeHeight(index, columnIndex + 1) * eastWeight;
  return interpolateRow(rowIndex) * (1 - northWeight) + interpolateRow(rowIndex + 1) * northWeight;
}
