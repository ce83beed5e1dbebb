/** The failures that the real sources are known to have, with their labels in the panel. */
export const TILE_FAULT_LABELS = {
  noResponse: "Never answers",
  connectionReset: "Connection reset",
  loginPage: "Login page with status 200",
  serviceException: "XML error with status 200",
  truncatedBody: "Truncated tile",
  notFound: "404",
  forbidden: "403 from a firewall",
  rateLimited: "429 with Retry-After",
  serverError: "503",
} as const;

export type TileFault = keyof typeof TILE_FAULT_LABELS;

/** The query parameter by which one client asks for a fault without affecting the others. */
export const FAULT_PARAMETER = "simulatedFault";

export function isTileFault(text: string | null): text is TileFault {
  return text !== null && Object.hasOwn(TILE_FAULT_LABELS, text);
}
