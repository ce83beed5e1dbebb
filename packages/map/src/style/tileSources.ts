import type { LayerSpecification, SourceSpecification } from "@maplibre/maplibre-gl-style-spec";
import { computeMinCameraZoom, type LayerPart, type TileLayer } from "../layers";
import { buildGeologyLayers } from "./geologyLayers";
import type { MapPalette } from "./palette";
import { buildTopographyLayers } from "./topographyLayers";

const RASTER_TILE_SIZE = 256;

/** Replaces the address or the finest zoom of a source: stored tiles, or a coarser scale band. */
export interface SourceOverride {
  urlTemplate?: string;
  maxZoom: number;
}

/**
 * A source has no `bounds`, because the native source components take none. The style builder
 * leaves out the parts that are away from the view instead.
 */
export function buildTileSource(layer: TileLayer, override?: SourceOverride): SourceSpecification {
  const fields = {
    tiles: [override?.urlTemplate ?? layer.urlTemplate],
    minzoom: layer.minZoom,
    maxzoom: override?.maxZoom ?? layer.maxZoom,
  };
  return layer.format === "mvt"
    ? { type: "vector", ...fields }
    : { type: "raster", tileSize: RASTER_TILE_SIZE, ...fields };
}

export function buildPartLayers(
  { tileLayer, minZoom, maxZoom }: LayerPart,
  opacity: number,
  palette: MapPalette,
): LayerSpecification[] {
  switch (tileLayer.content) {
    case "topography":
      return buildTopographyLayers(tileLayer.id, palette);
    case "geology":
      return buildGeologyLayers(tileLayer.id, opacity);
    case "image":
      return [
        {
          id: `${tileLayer.id}-image`,
          type: "raster",
          source: tileLayer.id,
          minzoom: computeMinCameraZoom(minZoom),
          maxzoom: maxZoom === null ? 24 : computeMinCameraZoom(maxZoom + 1),
          paint: { "raster-opacity": opacity },
        },
      ];
  }
}
