import { buildMapStyle, buildPinFeatures, buildPositionFeatures } from "@pendage/map";
import { buildRouteFeatures, buildSheetFeatures, buildStationFeatures } from "@pendage/map";
import { createBoxFeatures, EMPTY_FEATURES, loadLandFeatures } from "@pendage/map";
import { type MapLayer, type MapPress, type MapStation, SHEET_GRID_LAYER_ID } from "@pendage/map";
import type { Coordinates } from "@pendage/shared";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useHeading } from "../../hooks/useHeading";
import type { MapSources } from "../../hooks/useMapSources";
import { useServices } from "../../providers/ServicesContext";
import type { PositionFix } from "../../services/LocationSource";
import { useLayerCatalog, useMapPreferences } from "../../stores/mapPreferences";
import { useAppTheme } from "../../theme";
import type { MapController } from "./MapFrame";

const NO_STATIONS: MapStation[] = [];

function ignorePress(): void {}

interface MapCanvasProps {
  map: MapController;
  layers: readonly MapLayer[];
  sources: MapSources;
  stations?: readonly MapStation[];
  /** Null draws no blue dot. */
  position?: PositionFix | null;
  /** The end of a line from `position`. */
  destination?: Coordinates | null;
  pin?: Coordinates | null;
  onPress?: (press: MapPress) => void;
}

/** Draws the layers and the notebook. Each collection of features is rebuilt only when it changes. */
export function MapCanvas({
  map,
  layers,
  sources: { sourceOverrides, maskBoxes, savedBounds },
  stations = NO_STATIONS,
  position = null,
  destination = null,
  pin = null,
  onPress = ignorePress,
}: MapCanvasProps): ReactElement {
  const { MapView } = useServices();
  const { viewport, assetDirectoryUri } = map;
  const [initialCamera] = useState(viewport);
  const colorScheme = useAppTheme().dark ? "dark" : "light";
  const catalog = useLayerCatalog();
  const opacities = useMapPreferences((state) => state.opacities);
  const heading = useHeading(position);
  const showsSheets = layers.some(({ id }) => id === SHEET_GRID_LAYER_ID);

  const mapStyle = useMemo(
    () =>
      buildMapStyle({
        catalog,
        selectedLayers: layers,
        opacities,
        sourceOverrides,
        viewport,
        colorScheme,
        assetDirectoryUri,
      }),
    [catalog, layers, opacities, sourceOverrides, viewport, colorScheme, assetDirectoryUri],
  );
  const sourceData = {
    land: loadLandFeatures(),
    sheets: useMemo(() => (showsSheets ? buildSheetFeatures() : EMPTY_FEATURES), [showsSheets]),
    mask: useMemo(() => createBoxFeatures(maskBoxes), [maskBoxes]),
    savedAreas: useMemo(() => createBoxFeatures(savedBounds), [savedBounds]),
    route: useMemo(() => buildRouteFeatures(position, destination), [position, destination]),
    position: useMemo(() => buildPositionFeatures(position, heading), [position, heading]),
    stations: useMemo(() => buildStationFeatures(stations), [stations]),
    pin: useMemo(() => buildPinFeatures(pin), [pin]),
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        ref={map.viewRef}
        mapStyle={mapStyle}
        sourceData={sourceData}
        initialCamera={initialCamera}
        onCameraChange={map.reportCamera}
        onPress={onPress}
      />
    </View>
  );
}
