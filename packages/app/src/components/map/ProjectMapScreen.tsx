import { computeFitCamera, WORLD_CAMERA } from "@pendage/map";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { listMapStations } from "../../db/mapStationRepository";
import { useQuery } from "../../hooks/useQuery";
import { getProjectCamera, saveProjectCamera } from "../../stores/mapCameras";
import { MapFrame } from "./MapFrame";
import { ProjectMap } from "./ProjectMap";

interface ProjectMapScreenProps {
  projectId: string;
  goToStationId?: string;
}

export function ProjectMapScreen({
  projectId,
  goToStationId,
}: ProjectMapScreenProps): ReactElement {
  const stations = useQuery(listMapStations, projectId);
  const destination = stations.find(({ id }) => id === goToStationId) ?? null;
  return (
    <MapFrame
      getInitialCamera={(size) =>
        getProjectCamera(projectId) ?? computeFitCamera(stations, size) ?? WORLD_CAMERA
      }
      onCameraChange={(camera) => saveProjectCamera(projectId, camera)}
    >
      {(map) => (
        <ProjectMap
          map={map}
          projectId={projectId}
          stations={stations}
          destination={destination}
          onClearDestination={() => router.setParams({ goToStationId: undefined })}
        />
      )}
    </MapFrame>
  );
}
