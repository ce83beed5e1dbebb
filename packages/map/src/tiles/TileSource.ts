import type { TileCoordinates } from "./tileGrid";
import type { TileLayer } from "../layers";

export type TileResponse =
  /** `bytes` is empty where the server has no data. */
  | { kind: "tile"; bytes: Uint8Array }
  | { kind: "notFound" }
  | { kind: "rateLimited"; retryAfterMs: number }
  | { kind: "httpError"; status: number }
  /** Status 200 with an error page, a login page or a truncated body. */
  | { kind: "invalidContent" }
  | { kind: "timeout" }
  | { kind: "networkError" };

export interface TileSource {
  /**
   * Returns the stored tile, otherwise the tile from the network, which is not stored. Returns an
   * empty array where the layer has no data, and null when the tile is unavailable.
   */
  getTile(
    layer: TileLayer,
    tile: TileCoordinates,
    options?: { storedOnly?: boolean },
  ): Promise<Uint8Array | null>;
  /** Makes one network request with a timeout, and checks the content. Never rejects. */
  requestTile(layer: TileLayer, tile: TileCoordinates, signal?: AbortSignal): Promise<TileResponse>;
  /** Returns the `{z}/{x}/{y}` template from which the map reads the stored tiles of `layer`. */
  getFileTemplate(layer: TileLayer): string;
}
