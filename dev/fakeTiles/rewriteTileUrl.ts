import { BUILT_IN_TILE_LAYERS } from "@pendage/map";
import { FAULT_PARAMETER, type TileFault } from "./faults";

const SOURCE_ORIGINS = BUILT_IN_TILE_LAYERS.map((layer) => new URL(layer.urlTemplate).origin);

/**
 * Redirects a URL of a built-in source to the fake tile server: `https://host/path` becomes
 * `{serverOrigin}/host/path`. Any other URL is returned unchanged.
 */
export function rewriteTileUrl(
  url: string,
  serverOrigin: string,
  fault?: TileFault | null,
): string {
  if (!SOURCE_ORIGINS.some((origin) => url.startsWith(`${origin}/`))) return url;
  const rewrittenUrl = url.replace("https:/", serverOrigin);
  if (!fault) return rewrittenUrl;
  return `${rewrittenUrl}${url.includes("?") ? "&" : "?"}${FAULT_PARAMETER}=${fault}`;
}
