import { clampNumber, createFailure, createSuccess, type Result } from "@pendage/shared";
import { computeTileZoom, containsPoint, type MapCamera, type TileLayer } from "../layers";
import { computeBoundsCenter, getTileAtPoint } from "../tiles";
import type { TileCoordinates, TileResponse, TileSource } from "../tiles";

const NO_TILE_MESSAGE =
  "The server has no tile here. Check the zooms, or move the map to an area that the layer covers.";

export interface TestTile {
  zoom: number;
  bytes: Uint8Array;
}

/** Returns the tile of `layer` under `camera`, or the nearest choice that the layer covers. */
export function selectTestTile(layer: TileLayer, camera: MapCamera): TileCoordinates {
  const tileZoom = computeTileZoom(camera.cameraZoom, layer.format === "mvt" ? "vector" : "raster");
  const point =
    layer.bounds && !containsPoint(layer.bounds, camera)
      ? computeBoundsCenter(layer.bounds)
      : camera;
  return getTileAtPoint(point, clampNumber(tileZoom, layer.minZoom, layer.maxZoom));
}

function describeFailure(response: Exclude<TileResponse, { kind: "tile" }>): string {
  switch (response.kind) {
    case "notFound":
      return NO_TILE_MESSAGE;
    case "rateLimited":
      return "The server is limiting requests. Try again in a few minutes.";
    case "httpError":
      return `The server refused the request (error ${response.status}).`;
    case "invalidContent":
      return "The server sent a page instead of a tile. Check the layer name in the address.";
    case "timeout":
      return "The server took too long to answer.";
    case "networkError":
      return "The server could not be reached. Check the address and your connection.";
  }
}

/** Requests one tile of `layer`, so that the user can check an address before saving it. */
export async function requestTestTile(
  tileSource: Pick<TileSource, "requestTile">,
  layer: TileLayer,
  camera: MapCamera,
): Promise<Result<TestTile>> {
  const tile = selectTestTile(layer, camera);
  const response = await tileSource.requestTile(layer, tile);
  if (response.kind !== "tile") return createFailure(describeFailure(response));
  if (response.bytes.length === 0) return createFailure(NO_TILE_MESSAGE);
  return createSuccess({ zoom: tile.z, bytes: response.bytes });
}
