import { WORLD_GEOLOGY_TILE_LAYER, type TileLayer } from "../layers";
import type { TileCoordinates, TileSource } from "../tiles";
import type { MapUnit } from "./mapUnit";
import type { TileBox } from "./polygonOverlap";
import { loadUnitTile } from "./unitTileCache";

export interface UnitLookupOptions {
  /** The world geology layer, with the user's address if they changed it. */
  layer?: TileLayer;
  /** Makes no network request. */
  storedOnly?: boolean;
}

/** The part of one tile to search, in fractions of that tile. */
export interface TileQuery {
  tile: TileCoordinates;
  box: TileBox;
}

/** `unmapped`: no map covers the area. `unavailable`: a tile that might could not be read. */
export type MissingUnits = { status: "unmapped" } | { status: "unavailable" };

export type UnitSearchResult =
  { status: "found"; units: MapUnit[]; tileZoom: number } | MissingUnits;

interface ZoomReading {
  units: MapUnit[];
  tileZoom: number;
  isComplete: boolean;
}

/** Returns the zooms up to `maxZoom` of each scale band. Bands and zooms are finest first. */
function listBandZooms(layer: TileLayer, maxZoom: number): number[][] {
  const bands: number[][] = [];
  for (let zoom = Math.min(maxZoom, layer.maxZoom); zoom >= layer.minZoom; zoom--) {
    const currentBand = bands.at(-1);
    if (currentBand && !layer.scaleBandMaxZooms.includes(zoom)) currentBand.push(zoom);
    else bands.push([zoom]);
  }
  return bands;
}

/**
 * Returns the units of the finest scale band, up to `maxZoom`, that has any in the queried area.
 *
 * All zooms of a band hold the same maps, so any stored zoom is preferred to the network. After one
 * failed request only stored tiles are read, which bounds the wait on a dead connection.
 */
export async function searchScaleBands(
  tileSource: TileSource,
  listQueries: (zoom: number) => TileQuery[],
  maxZoom: number,
  { layer = WORLD_GEOLOGY_TILE_LAYER, storedOnly = false }: UnitLookupOptions,
): Promise<UnitSearchResult> {
  let canUseNetwork = !storedOnly;
  let hasMissingTiles = false;

  const readZoom = async (tileZoom: number, isStoredOnly: boolean): Promise<ZoomReading> => {
    const units: MapUnit[] = [];
    let isComplete = true;
    for (const { tile, box } of listQueries(tileZoom)) {
      const unitTile = await loadUnitTile(tileSource, layer, tile, isStoredOnly || !canUseNetwork);
      if (!unitTile && !isStoredOnly) canUseNetwork = false;
      if (unitTile) units.push(...new Set(unitTile.findUnits(box)));
      else isComplete = false;
    }
    return { units, tileZoom, isComplete };
  };

  const readBand = async (zooms: number[]): Promise<ZoomReading | undefined> => {
    const attempts = [
      ...zooms.map((zoom) => ({ zoom, isStoredOnly: true })),
      ...zooms.slice(0, canUseNetwork ? 1 : 0).map((zoom) => ({ zoom, isStoredOnly: false })),
    ];
    let partialReading: ZoomReading | undefined;
    for (const { zoom, isStoredOnly } of attempts) {
      const reading = await readZoom(zoom, isStoredOnly);
      if (reading.isComplete) return reading;
      if (reading.units.length > (partialReading?.units.length ?? 0)) partialReading = reading;
    }
    return partialReading;
  };

  for (const zooms of listBandZooms(layer, maxZoom)) {
    const reading = await readBand(zooms);
    if (!reading) hasMissingTiles = true;
    else if (reading.units.length > 0) {
      return { status: "found", units: reading.units, tileZoom: reading.tileZoom };
    }
  }
  return { status: hasMissingTiles ? "unavailable" : "unmapped" };
}
