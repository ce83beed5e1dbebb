import type { FileStore } from "@pendage/shared";
import { getTilePath, type TileSource } from "../tiles";
import type { StopReason, TileArea } from "./TileArea";
import { createTileFetcher } from "./tileFetcher";
import { scanStoredTiles } from "./tileStorage";

/** This many failed tiles in a row stop the layer. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 16;

export type AreaProgress = Pick<
  TileArea,
  "storedTileCount" | "failedTileCount" | "bytes" | "retryAtMs"
>;
export type AreaOutcome = Pick<TileArea, "status" | "stopReason">;

export interface AreaDownloadOptions {
  fileStore: FileStore;
  tileSource: TileSource;
  retryDelayMs: number;
  signal: AbortSignal;
  onProgress(progress: AreaProgress): void;
}

/**
 * Fetches the tiles of `area` that are not on disk. Resolves once no request or write is pending:
 * with the outcome, or with null when `signal` aborted first. Rejects when the disk is unreadable.
 */
export async function downloadArea(
  area: TileArea,
  options: AreaDownloadOptions,
): Promise<AreaOutcome | null> {
  const { fileStore, signal, onProgress } = options;
  const { layer } = area;
  const { missingTiles, ...storedCounts } = await scanStoredTiles(fileStore, area);
  if (signal.aborted) return null;
  const progress: AreaProgress = { ...storedCounts, failedTileCount: 0, retryAtMs: area.retryAtMs };
  onProgress(progress);

  const controller = new AbortController();
  signal.addEventListener("abort", () => controller.abort());
  const fetchTile = createTileFetcher({
    ...options,
    layer,
    signal: controller.signal,
    retryAtMs: area.retryAtMs,
    onRateLimit: (retryAtMs) => onProgress(Object.assign(progress, { retryAtMs })),
  });
  const pendingTiles = missingTiles.reverse();
  let consecutiveFailureCount = 0;
  let lastFailure: StopReason | undefined;
  let earlyOutcome: AreaOutcome | undefined;

  function stopEarly(outcome: AreaOutcome): void {
    earlyOutcome ??= outcome;
    controller.abort();
  }

  function recordFailure(failure: StopReason): void {
    lastFailure = failure;
    progress.failedTileCount++;
    if (++consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) {
      stopEarly({ status: "failed", stopReason: failure });
    }
  }

  async function storeTile(path: string, bytes: Uint8Array): Promise<void> {
    try {
      await fileStore.writeFile(path, bytes);
    } catch (error) {
      console.warn(`Writing ${path} failed:`, error);
      return stopEarly({ status: "partial", stopReason: "storageError" });
    }
    consecutiveFailureCount = 0;
    progress.storedTileCount++;
    progress.bytes += bytes.length;
    if (progress.retryAtMs !== null && progress.retryAtMs <= Date.now()) progress.retryAtMs = null;
  }

  async function runWorker(): Promise<void> {
    for (let tile = pendingTiles.pop(); tile; tile = pendingTiles.pop()) {
      if (progress.bytes >= (layer.downloadTerms.maxByteCount ?? Infinity)) {
        stopEarly({ status: "partial", stopReason: "byteLimit" });
      }
      const result = await fetchTile(tile);
      if (controller.signal.aborted) return;
      if ("bytes" in result) await storeTile(getTilePath(layer, tile), result.bytes);
      else recordFailure(result.failure);
      onProgress(progress);
    }
  }

  await Promise.all(Array.from({ length: layer.downloadTerms.parallelRequestCount }, runWorker));
  if (signal.aborted) return null;
  if (earlyOutcome) return earlyOutcome;

  // "done" rests on the files themselves, not on the count of successful writes.
  const { missingTiles: absentTiles, ...finalCounts } = await scanStoredTiles(fileStore, area);
  onProgress({ ...finalCounts, failedTileCount: absentTiles.length, retryAtMs: null });
  if (absentTiles.length === 0) return { status: "done", stopReason: null };
  const status = finalCounts.storedTileCount > 0 ? "partial" : "failed";
  return { status, stopReason: lastFailure ?? "missingTiles" };
}
