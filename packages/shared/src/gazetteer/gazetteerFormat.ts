/** The layout of generated/gazetteer.json, shared by its generator and its reader. */
export interface GazetteerData {
  /** "Jura, France". Towns refer to a region by its index. */
  regions: string[];
  /**
   * The towns of each 1° cell, by `getCellKey`. One line is one town: name, latitude offset,
   * longitude offset and region index. One string a cell keeps 170,000 towns off the heap.
   */
  cells: Record<string, string>;
}

export const TOWN_SEPARATOR = "\n";
export const FIELD_SEPARATOR = "|";

/** Offsets count from the south-west corner of the cell, in steps of about 110 m. */
export const OFFSET_STEPS_PER_DEGREE = 1000;

/** `south` and `west` are the whole degrees of the south-west corner, `west` in [-180, 180). */
export function getCellKey(south: number, west: number): string {
  return `${south},${west}`;
}
