import {
  computeFitCamera,
  computeRevealCamera,
  computeTileZoom,
  findStationPress,
} from "@pendage/map";
import { LITHOLOGY_LAYER_ID, type MapPress, type MapStation } from "@pendage/map";
import type { Coordinates } from "@pendage/shared";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useCreateStation } from "../../hooks/useCreateStation";
import { useCurrentPosition } from "../../hooks/useCurrentPosition";
import { useMapSources } from "../../hooks/useMapSources";
import { useSelectedLayers } from "../../hooks/useSelectedLayers";
import { LegendSheet } from "../mapReading/LegendSheet";
import { MapPointSheet } from "../mapReading/MapPointSheet";
import { DownloadAreaSheet } from "../offline/DownloadAreaSheet";
import { OfflineBadge } from "../offline/OfflineBadge";
import { Button, IconButton } from "../ui";
import { GoToBanner } from "./GoToBanner";
import { LocateButton } from "./LocateButton";
import { MapCanvas } from "./MapCanvas";
import type { MapController } from "./MapFrame";
import { MapOverlay } from "./MapOverlay";
import { useAutomaticCamera } from "./useAutomaticCamera";

const CLUSTER_ZOOM_STEP = 2;
/** The point sheet can cover the map below this fraction of its height. */
const PIN_HEIGHT_FRACTION = 0.27;

type OpenSheet = { kind: "point"; point: Coordinates } | { kind: "legend" } | { kind: "download" };

interface ProjectMapProps {
  map: MapController;
  projectId: string;
  stations: readonly MapStation[];
  destination: MapStation | null;
  onClearDestination: () => void;
}

export function ProjectMap(props: ProjectMapProps): ReactElement {
  const { map, projectId, stations, destination } = props;
  const { viewport } = map;
  const layers = useSelectedLayers(viewport);
  const sources = useMapSources(layers, viewport);
  const location = useCurrentPosition();
  const createStation = useCreateStation(projectId);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  useAutomaticCamera(map, location.fix, destination);

  function showPoint(point: Coordinates): void {
    setSheet({ kind: "point", point });
    const maxPinY = map.size.height * PIN_HEIGHT_FRACTION;
    const camera = computeRevealCamera(viewport, map.size, point, maxPinY);
    if (camera) map.moveCamera(camera);
  }

  function handlePress({ point, stationFeatures }: MapPress): void {
    if (sheet?.kind === "download") return;
    const press = findStationPress(stationFeatures, point);
    if (!press) return showPoint(point);
    closeSheet();
    if (press.kind === "station") return router.navigate(`/station/${press.stationId}`);
    const cameraZoom = viewport.cameraZoom + CLUSTER_ZOOM_STEP;
    map.moveCamera({ ...viewport, ...press.point, cameraZoom });
  }

  function fitStations(): void {
    const camera = computeFitCamera(stations, map.size);
    if (camera) map.moveCamera(camera);
  }

  const overlay = (
    <MapOverlay
      map={map}
      layers={layers}
      banner={
        destination && (
          <GoToBanner
            station={destination}
            location={location}
            onClose={props.onClearDestination}
          />
        )
      }
      badge={<OfflineBadge coverage={sources.coverage} />}
      topButtons={
        <IconButton
          variant="floating"
          icon="list-outline"
          accessibilityLabel="Legend"
          onPress={() => setSheet({ kind: "legend" })}
        />
      }
      leftButtons={
        stations.length > 0 && (
          <>
            <IconButton
              variant="floating"
              icon="cube-outline"
              accessibilityLabel="View stations in AR"
              onPress={() => router.navigate(`/ar/${projectId}`)}
            />
            <IconButton
              variant="floating"
              icon="scan-outline"
              accessibilityLabel="Show all stations"
              onPress={fitStations}
            />
          </>
        )
      }
      rightButtons={
        <>
          <IconButton
            variant="floating"
            icon="download-outline"
            accessibilityLabel="Download area"
            onPress={() => setSheet({ kind: "download" })}
          />
          <LocateButton map={map} location={location} />
          <Button
            variant="floating"
            icon="add"
            label="New station"
            onPress={() => createStation()}
          />
        </>
      }
    />
  );

  return (
    <>
      <MapCanvas
        map={map}
        layers={layers}
        sources={sources}
        stations={stations}
        position={location.fix}
        destination={destination}
        pin={sheet?.kind === "point" ? sheet.point : null}
        onPress={handlePress}
      />
      {sheet?.kind === "download" ? (
        <DownloadAreaSheet layers={layers} viewport={viewport} onClose={closeSheet} />
      ) : (
        overlay
      )}
      {sheet?.kind === "point" && (
        <MapPointSheet
          point={sheet.point}
          onCreateStation={() => {
            closeSheet();
            createStation(sheet.point);
          }}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === "legend" && (
        <LegendSheet
          bounds={viewport.bounds}
          tileZoom={computeTileZoom(viewport.cameraZoom, "vector")}
          showsLithology={layers.some(({ id }) => id === LITHOLOGY_LAYER_ID)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
