import { clampNumber, type FileStore } from "@pendage/shared";
import { expandTileUrl, getLayerDirectory, getTilePath } from "./tileAddress";
import { isValidTileContent } from "./tileContent";
import type { TileLayer } from "../layers";
import type { TileResponse, TileSource } from "./TileSource";

const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_RETRY_AFTER_MS = 60_000;
const MIN_RETRY_AFTER_MS = 1000;
const MAX_RETRY_AFTER_MS = 24 * 3_600_000;

export interface TileSourceOptions {
  fileStore: FileStore;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  isOnline: () => boolean;
  /** Names the app, as the base map's terms require. */
  userAgent: string;
  timeoutMs?: number;
}

/** Parses a Retry-After header, which holds either seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number {
  if (header === null) return DEFAULT_RETRY_AFTER_MS;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  if (Number.isNaN(delayMs)) return DEFAULT_RETRY_AFTER_MS;
  return clampNumber(delayMs, MIN_RETRY_AFTER_MS, MAX_RETRY_AFTER_MS);
}

async function classifyResponse(
  response: Response,
  format: TileLayer["format"],
): Promise<TileResponse> {
  const { status, headers } = response;
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (status === 429) {
    return { kind: "rateLimited", retryAfterMs: parseRetryAfterMs(headers.get("Retry-After")) };
  }
  if (status === 404) return { kind: "notFound" };
  if (status === 204) return { kind: "tile", bytes };
  if (status !== 200) return { kind: "httpError", status };
  // An empty body is a valid vector tile, so an empty login page is recognized by its type.
  const isEmptyPage = bytes.length === 0 && /html/i.test(headers.get("Content-Type") ?? "");
  return isValidTileContent(bytes, format) && !isEmptyPage
    ? { kind: "tile", bytes }
    : { kind: "invalidContent" };
}

export function createTileSource(options: TileSourceOptions): TileSource {
  const { fileStore, fetch, isOnline, userAgent, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  const requestTile: TileSource["requestTile"] = async (layer, tile, signal) => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener("abort", abortRequest);
    try {
      const response = await fetch(expandTileUrl(layer.urlTemplate, tile), {
        headers: { "User-Agent": userAgent },
        signal: controller.signal,
      });
      return await classifyResponse(response, layer.format);
    } catch {
      return { kind: controller.signal.aborted && !signal?.aborted ? "timeout" : "networkError" };
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abortRequest);
    }
  };

  return {
    requestTile,
    async getTile(layer, tile, { storedOnly = false } = {}) {
      const path = getTilePath(layer, tile);
      if ((await fileStore.getFileSize(path)) !== null) return fileStore.readBytes(path);
      if (storedOnly || !isOnline()) return null;
      const response = await requestTile(layer, tile);
      if (response.kind === "notFound") return new Uint8Array();
      return response.kind === "tile" ? response.bytes : null;
    },
    getFileTemplate: (layer) =>
      `${fileStore.getUri(getLayerDirectory(layer)).replace(/\/$/, "")}/{z}/{x}/{y}`,
  };
}
