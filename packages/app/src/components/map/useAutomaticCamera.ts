import { computeFitCamera, FIELD_CAMERA_ZOOM, type MapStation } from "@pendage/map";
import type { Coordinates } from "@pendage/shared";
import { useEffect, useEffectEvent } from "react";
import type { MapController } from "./MapFrame";

/** Below this camera zoom the user has not yet chosen an area to look at. */
const MAX_OVERVIEW_CAMERA_ZOOM = 2;

/**
 * Makes the two camera moves that need no button: from the world view to the first position fix,
 * and to the whole way when the user sets out for `destination`.
 */
export function useAutomaticCamera(
  map: MapController,
  position: Coordinates | null,
  destination: MapStation | null,
): void {
  const moveCamera = useEffectEvent(() => {
    if (destination) {
      const camera = computeFitCamera(position ? [position, destination] : [destination], map.size);
      if (camera) map.moveCamera(camera);
    } else if (position && map.viewport.cameraZoom < MAX_OVERVIEW_CAMERA_ZOOM) {
      map.moveCamera({ ...position, cameraZoom: FIELD_CAMERA_ZOOM, bearing: 0 });
    }
  });

  const hasPosition = position !== null;
  const destinationId = destination?.id;
  useEffect(() => moveCamera(), [hasPosition, destinationId]);
}
