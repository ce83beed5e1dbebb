import type { TileLayer } from "../layers";
import type { TileCoordinates, TileResponse, TileSource } from "../tiles";
import type { StopReason } from "./TileArea";

const MAX_ATTEMPT_COUNT = 3;
/** Bounds the 429 answers that one tile waits out. */
const MAX_RATE_LIMIT_COUNT = 5;

export interface TileFetcherOptions {
  tileSource: Pick<TileSource, "requestTile">;
  layer: TileLayer;
  signal: AbortSignal;
  /** The delay before the second attempt. It doubles for the third. */
  retryDelayMs: number;
  /** A Retry-After time that is still in force from an earlier run. */
  retryAtMs: number | null;
  onRateLimit(retryAtMs: number): void;
}

export type TileResult = { bytes: Uint8Array } | { failure: StopReason };

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitFor(delayMs: number, signal: AbortSignal): Promise<void> {
  if (delayMs <= 0 || signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const finishWaiting = (): void => {
      clearTimeout(timer);
      signal.removeEventListener("abort", finishWaiting);
      resolve();
    };
    const timer = setTimeout(finishWaiting, delayMs);
    signal.addEventListener("abort", finishWaiting);
  });
}

function getFailureReason(response: TileResponse): StopReason {
  if (response.kind === "invalidContent") return "invalidContent";
  if (response.kind === "httpError") return response.status >= 500 ? "serverError" : "refused";
  return "unreachable";
}

/**
 * Returns a function that fetches one tile with bounded retries. Concurrent calls share the rate
 * limit of the layer and its Retry-After time.
 */
export function createTileFetcher(
  options: TileFetcherOptions,
): (tile: TileCoordinates) => Promise<TileResult> {
  const { tileSource, layer, signal } = options;
  const { maxRequestsPerSecond, shouldRetryNotFound } = layer.downloadTerms;
  const requestIntervalMs = maxRequestsPerSecond === null ? 0 : 1000 / maxRequestsPerSecond;
  let nextRequestAtMs = 0;
  let retryAtMs = options.retryAtMs ?? 0;

  async function waitForRequestSlot(): Promise<void> {
    do {
      const startAtMs = Math.max(Date.now(), nextRequestAtMs, retryAtMs);
      nextRequestAtMs = startAtMs + requestIntervalMs;
      await waitFor(startAtMs - Date.now(), signal);
    } while (retryAtMs > Date.now() && !signal.aborted);
  }

  return async function fetchTile(tile) {
    let failedAttemptCount = 0;
    let rateLimitCount = 0;
    let isNotFoundFinal = !shouldRetryNotFound;
    for (;;) {
      await waitForRequestSlot();
      if (signal.aborted) return { failure: "paused" };
      const response = await tileSource.requestTile(layer, tile, signal);
      if (response.kind === "tile") return response;
      if (response.kind === "notFound") {
        if (isNotFoundFinal) return { bytes: new Uint8Array() };
        isNotFoundFinal = true;
        await waitFor(options.retryDelayMs, signal);
      } else if (response.kind === "rateLimited") {
        retryAtMs = Math.max(retryAtMs, Date.now() + response.retryAfterMs);
        options.onRateLimit(retryAtMs);
        if (++rateLimitCount === MAX_RATE_LIMIT_COUNT) return { failure: "refused" };
      } else {
        const failure = getFailureReason(response);
        if (++failedAttemptCount === MAX_ATTEMPT_COUNT || failure === "refused") return { failure };
        await waitFor(options.retryDelayMs * 2 ** (failedAttemptCount - 1), signal);
      }
    }
  };
}
