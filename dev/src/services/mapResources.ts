import type { FileStore } from "@pendage/shared";
import { addProtocol, type RequestParameters } from "maplibre-gl";

const PROTOCOL = "preview";
const NOT_FOUND_STATUS = 404;

export interface MapResourceServices {
  fileStore: FileStore;
  fetch: typeof fetch;
}

/** maplibre-gl reads `status`, and draws the parent of a tile that answers 404. */
function createStatusError(status: number, url: string): Error {
  return Object.assign(new Error(`Status ${status} for ${url}`), { status });
}

async function loadResource(
  { fileStore, fetch }: MapResourceServices,
  url: string,
  signal: AbortSignal,
): Promise<ArrayBuffer> {
  const rootUri = fileStore.getUri("");
  if (url.startsWith(rootUri)) {
    const path = url.slice(rootUri.length);
    if ((await fileStore.getFileSize(path)) === null)
      throw createStatusError(NOT_FOUND_STATUS, url);
    return (await fileStore.readBytes(path)).slice().buffer;
  }
  const response = await fetch(url, { signal });
  if (!response.ok) throw createStatusError(response.status, url);
  return response.arrayBuffer();
}

/** Routes every request of maplibre-gl to the preview's own file store and network. */
export function registerMapProtocol(services: MapResourceServices): void {
  addProtocol(PROTOCOL, async (request, abortController) => {
    const url = request.url.slice(`${PROTOCOL}://`.length);
    const buffer = await loadResource(services, url, abortController.signal);
    return { data: request.type === "json" ? await new Response(buffer).json() : buffer };
  });
}

export function transformMapRequest(url: string): RequestParameters {
  return { url: `${PROTOCOL}://${url}` };
}
