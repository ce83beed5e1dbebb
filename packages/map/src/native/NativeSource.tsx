import { GeoJSONSource, Layer, RasterSource, VectorSource } from "@maplibre/maplibre-react-native";
import type { GeoJSONSourceProps, LayerProps } from "@maplibre/maplibre-react-native";
import type { FeatureCollection } from "geojson";
import { memo, type ReactNode, useMemo } from "react";
import type { SourceGroup } from "../style";
import { PRESS_RADIUS } from "../view";

const HITBOX = { top: PRESS_RADIUS, right: PRESS_RADIUS, bottom: PRESS_RADIUS, left: PRESS_RADIUS };

interface NativeSourceProps {
  group: SourceGroup;
  /** The features of a GeoJSON source. */
  data?: FeatureCollection;
  onPress?: GeoJSONSourceProps["onPress"];
}

/** One source of the style with its layers, as components that update in place. */
export const NativeSource = memo(function NativeSource({
  group: { sourceId, source, layers },
  data,
  onPress,
}: NativeSourceProps): ReactNode {
  // GeoJSONSource would serialize an object again at each render.
  const serializedData = useMemo(() => JSON.stringify(data ?? null), [data]);
  const layerElements = layers.map(({ layer, beforeId }) => (
    <Layer key={layer.id} {...(layer as LayerProps)} beforeId={beforeId} />
  ));

  if (source.type === "geojson") {
    return (
      <GeoJSONSource
        id={sourceId}
        data={serializedData}
        cluster={source.cluster}
        clusterMaxZoom={source.clusterMaxZoom}
        clusterRadius={source.clusterRadius}
        hitbox={HITBOX}
        onPress={onPress}
      >
        {layerElements}
      </GeoJSONSource>
    );
  }
  if (source.type !== "raster" && source.type !== "vector") {
    throw new TypeError(`source.type must be geojson, raster or vector, received ${source.type}`);
  }

  const { tiles, minzoom, maxzoom } = source;
  const tileProps = { id: sourceId, tiles, minzoom, maxzoom };
  // A native tile source reads its props once, so a new address or zoom range needs a new source.
  const key = JSON.stringify(tileProps);
  return source.type === "raster" ? (
    <RasterSource key={key} {...tileProps} tileSize={source.tileSize}>
      {layerElements}
    </RasterSource>
  ) : (
    <VectorSource key={key} {...tileProps}>
      {layerElements}
    </VectorSource>
  );
});
