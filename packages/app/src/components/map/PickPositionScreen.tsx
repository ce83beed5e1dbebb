import { computeFitCamera, FIELD_CAMERA_ZOOM, type MapCamera, type MapSize } from "@pendage/map";
import { type MapStation, WORLD_CAMERA } from "@pendage/map";
import { type Coordinates, hasCoordinates } from "@pendage/shared";
import { roundToDecimals, type Station } from "@pendage/shared";
import { type ReactElement, useState } from "react";
import { listMapStations } from "../../db/mapStationRepository";
import { findStation, updateStationPosition } from "../../db/stationRepository";
import { useQuery } from "../../hooks/useQuery";
import { useWrite } from "../../hooks/useWrite";
import { useServices } from "../../providers/ServicesContext";
import { updateStationAddress } from "../../services/updateStationAddress";
import { getProjectCamera } from "../../stores/mapCameras";
import { Button, LAYOUT, MissingRecordScreen, navigateBack, Screen } from "../ui";
import { CrosshairMap } from "./CrosshairMap";
import { MapFrame } from "./MapFrame";

/** About 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

function getInitialCamera(station: Station, stations: MapStation[], size: MapSize): MapCamera {
  if (hasCoordinates(station)) {
    return { lat: station.lat, lon: station.lon, cameraZoom: FIELD_CAMERA_ZOOM + 1, bearing: 0 };
  }
  return getProjectCamera(station.projectId) ?? computeFitCamera(stations, size) ?? WORLD_CAMERA;
}

export function PickPositionScreen({ stationId }: { stationId: string }): ReactElement {
  const services = useServices();
  const write = useWrite();
  const station = useQuery(findStation, stationId);
  const stations = useQuery(listMapStations, station?.projectId ?? "");
  // Null until the map has been moved, so that a stray tap never replaces a GPS position.
  const [center, setCenter] = useState<Coordinates | null>(null);
  if (!station) return <MissingRecordScreen noun="station" />;

  function savePosition({ lat, lon }: Coordinates): void {
    const result = write((database) =>
      updateStationPosition(database, stationId, {
        lat: roundToDecimals(lat, COORDINATE_DECIMAL_COUNT),
        lon: roundToDecimals(lon, COORDINATE_DECIMAL_COUNT),
        // The altitude and the accuracy were measured at the previous position.
        alt: null,
        accuracyM: null,
        positionSource: "manual",
      }),
    );
    if (!result.success) return;
    void updateStationAddress(services, stationId);
    navigateBack();
  }

  return (
    <Screen
      title={`Position of ${station.code}`}
      subtitle="Move the map under the crosshair"
      isScrollable={false}
      footer={
        <Button
          label="Set position here"
          icon="checkmark"
          isDisabled={!center}
          onPress={() => center && savePosition(center)}
          style={LAYOUT.fill}
        />
      }
    >
      <MapFrame
        getInitialCamera={(size) => getInitialCamera(station, stations, size)}
        onCameraChange={setCenter}
      >
        {(map) => <CrosshairMap map={map} stations={stations} />}
      </MapFrame>
    </Screen>
  );
}
