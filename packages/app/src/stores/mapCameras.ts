import type { MapCamera } from "@pendage/map";
import { z } from "zod";
import { createPersistedStore } from "./createPersistedStore";

const cameraSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  cameraZoom: z.number(),
  bearing: z.number(),
});

const mapCamerasSchema = z.object({
  /** By project id. */
  cameras: z.record(z.string(), cameraSchema).catch({}),
  /** The most recent camera of any project. */
  lastCamera: cameraSchema.nullable().catch(null),
});

export const useMapCameras = createPersistedStore("mapCameras", mapCamerasSchema);

export function getProjectCamera(projectId: string): MapCamera | null {
  return useMapCameras.getState().cameras[projectId] ?? null;
}

export function saveProjectCamera(projectId: string, camera: MapCamera): void {
  useMapCameras.setState(({ cameras }) => ({
    cameras: { ...cameras, [projectId]: camera },
    lastCamera: camera,
  }));
}
