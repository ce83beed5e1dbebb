import { type MapStation, NOTEBOOK_COLORS } from "@pendage/map";
import { formatCoordinates } from "@pendage/shared";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useCurrentPosition } from "../../hooks/useCurrentPosition";
import { useMapSources } from "../../hooks/useMapSources";
import { useSelectedLayers } from "../../hooks/useSelectedLayers";
import { useSettings } from "../../stores/settingsStore";
import { FLOATING_SHADOW, RADIUS, SPACE, useAppTheme } from "../../theme";
import { OfflineBadge } from "../offline/OfflineBadge";
import { LAYOUT, Text } from "../ui";
import { LocateButton } from "./LocateButton";
import { MapCanvas } from "./MapCanvas";
import type { MapController } from "./MapFrame";
import { MapOverlay } from "./MapOverlay";
import { useAutomaticCamera } from "./useAutomaticCamera";

const CROSSHAIR_PATH =
  "M0 -28V-6M0 6V28M-28 0H-6M6 0H28M-17 0a17 17 0 1 0 34 0a17 17 0 1 0 -34 0M0 0h0.01";

interface CrosshairMapProps {
  map: MapController;
  stations: readonly MapStation[];
}

/** A map with a fixed crosshair and the coordinates under it. A tap centres the tapped point. */
export function CrosshairMap({ map, stations }: CrosshairMapProps): ReactElement {
  const { colors } = useAppTheme();
  const coordinateFormat = useSettings((settings) => settings.coordinateFormat);
  const layers = useSelectedLayers(map.viewport);
  const sources = useMapSources(layers, map.viewport);
  const location = useCurrentPosition({ shouldRequestPermission: false });
  // Structure symbols would obscure the crosshair.
  const markers = useMemo(
    () => stations.map((station) => ({ ...station, attitudes: [] })),
    [stations],
  );
  useAutomaticCamera(map, location.fix, null);

  return (
    <>
      <MapCanvas
        map={map}
        layers={layers}
        sources={sources}
        stations={markers}
        position={location.fix}
        onPress={({ point }) => map.moveCamera({ ...map.viewport, ...point })}
      />
      <View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.center]}>
        <Svg width={64} height={64} viewBox="-32 -32 64 64" fill="none" strokeLinecap="round">
          <Path d={CROSSHAIR_PATH} stroke={NOTEBOOK_COLORS.halo} strokeWidth={5.5} />
          <Path d={CROSSHAIR_PATH} stroke={NOTEBOOK_COLORS.ink} strokeWidth={2.5} />
        </Svg>
      </View>
      <MapOverlay
        map={map}
        layers={layers}
        banner={
          <View pointerEvents="none" style={[styles.readout, { backgroundColor: colors.surface }]}>
            <Text variant="number" maxFontSizeMultiplier={1.3} style={LAYOUT.centeredText}>
              {formatCoordinates(map.viewport, coordinateFormat)}
            </Text>
          </View>
        }
        badge={<OfflineBadge coverage={sources.coverage} />}
        rightButtons={<LocateButton map={map} location={location} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: "center", justifyContent: "center" },
  readout: { padding: SPACE.md, borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
});
