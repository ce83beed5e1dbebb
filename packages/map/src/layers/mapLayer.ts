import type { Credit, TileLayer } from "./tileLayer";

/** A tile layer as part of a map layer, with the tile zooms at which it is drawn. */
export interface LayerPart {
  tileLayer: TileLayer;
  minZoom: number;
  /** Null for the finest part, which is overzoomed past its last tiles. */
  maxZoom: number | null;
}

/** One choice in the layers sheet. The user picks one base, one geology and any overlays. */
export interface MapLayer {
  id: string;
  role: "base" | "geology" | "overlay";
  name: string;
  /** The name on the layer button. */
  shortName: string;
  description: string;
  /** Empty for the sheet grid, which is bundled. */
  parts: LayerPart[];
  coverage: "world" | "france";
  credit: Credit;
  defaultOpacity: number;
  isCustom: boolean;
}
