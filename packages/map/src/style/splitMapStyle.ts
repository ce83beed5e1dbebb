import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from "@maplibre/maplibre-gl-style-spec";

export interface PositionedLayer {
  layer: LayerSpecification;
  /** The background layer below which `layer` is inserted. */
  beforeId: string | undefined;
}

export interface SourceGroup {
  sourceId: string;
  source: SourceSpecification;
  layers: PositionedLayer[];
}

export interface SplitMapStyle {
  /** The glyphs, the sprite and the background layers. Changing it reloads the native style. */
  rootStyle: StyleSpecification;
  sourceGroups: SourceGroup[];
}

/** Separates what the native view loads once from what it updates in place. */
export function splitMapStyle(style: StyleSpecification): SplitMapStyle {
  const isBackground = (layer: LayerSpecification): boolean => layer.type === "background";
  const positionedLayers = style.layers.map((layer, index) => ({
    layer,
    beforeId: style.layers.slice(index).find(isBackground)?.id,
  }));
  return {
    rootStyle: { ...style, sources: {}, layers: style.layers.filter(isBackground) },
    sourceGroups: Object.entries(style.sources).map(([sourceId, source]) => ({
      sourceId,
      source,
      layers: positionedLayers.filter(
        ({ layer }) => "source" in layer && layer.source === sourceId,
      ),
    })),
  };
}
