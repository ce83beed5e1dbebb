import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Coordinates } from "@pendage/shared";
import type { Feature } from "geojson";
import type { MapCamera } from "../layers";
import type { SourceData } from "../style";

export const CAMERA_MOVE_DURATION_MS = 500;
/** Half the side of the square around a press in which a station counts as pressed, in points. */
export const PRESS_RADIUS = 24;

export interface MapViewHandle {
  /** Animates to `camera`, then reports it through `onCameraChange`. */
  moveCamera(camera: MapCamera): void;
}

export interface MapPress {
  point: Coordinates;
  /** The station and cluster features within `PRESS_RADIUS`. */
  stationFeatures: Feature[];
}

/** The contract between the screens and a renderer. */
export interface MapViewProps {
  mapStyle: StyleSpecification;
  /** Kept apart from `mapStyle`, so that a new position fix does not touch the style. */
  sourceData: SourceData;
  initialCamera: MapCamera;
  /** Called when the camera stops, never per frame. */
  onCameraChange(camera: MapCamera): void;
  onPress(press: MapPress): void;
  ref?: { current: MapViewHandle | null };
}
