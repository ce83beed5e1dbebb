import { downloadArea } from "./downloadArea";
import { createPlannedAreas } from "./downloadPlan";
import { isAreaActive, type StopReason, type TileArea } from "./TileArea";
import { createTileAreaStore } from "./tileAreaStore";
import type { TileDownloader, TileDownloaderOptions } from "./TileDownloader";
import {
  deleteOrphanLayers,
  deleteUnneededTiles,
  hasSampleTiles,
  scanStoredTiles,
} from "./tileStorage";

const DEFAULT_RETRY_DELAY_MS = 500;
/** The reasons that another connection may cure. */
const CONNECTION_REASONS: (StopReason | null)[] = ["offline", "unreachable", "invalidContent"];

interface AreaRun {
  areaId: string;
  controller: AbortController;
  completion: Promise<void>;
}

function getHost(area: TileArea): string {
  return area.layer.urlTemplate.split("/")[2] ?? "";
}

export function createTileDownloader(options: TileDownloaderOptions): TileDownloader {
  const { fileStore, tileSource, networkMonitor, retryDelayMs = DEFAULT_RETRY_DELAY_MS } = options;
  const store = createTileAreaStore(options.repository);
  /** One run per host, because a publisher's limits apply to all of its layers together. */
  const runsByHost = new Map<string, AreaRun>();
  /** While one is pending no run starts, so that a run never counts a tile about to be deleted. */
  const cleanupTasks = new Set<Promise<void>>();
  let isStarted = false;
  let isActive = false;

  async function runArea(area: TileArea, signal: AbortSignal): Promise<void> {
    const isThisArea = ({ id }: TileArea): boolean => id === area.id;
    try {
      const outcome = await downloadArea(area, {
        fileStore,
        tileSource,
        retryDelayMs,
        signal,
        onProgress: (progress) => store.queueProgress(area.id, progress),
      });
      // An aborted run has no outcome, but publishes its last progress.
      store.updateAreas(isThisArea, signal.aborted ? {} : { ...outcome });
    } catch (error) {
      console.warn(`Reading the tiles of area ${area.id} failed:`, error);
      store.updateAreas(isThisArea, { status: "partial", stopReason: "storageError" });
    }
  }

  function startRun(area: TileArea): void {
    const host = getHost(area);
    const hostAreas = store.getAreas().filter((other) => getHost(other) === host);
    const hostRetryAtMs = Math.max(...hostAreas.map((other) => other.retryAtMs ?? 0));
    const retryAtMs = hostRetryAtMs > Date.now() ? hostRetryAtMs : null;
    const controller = new AbortController();
    const completion = runArea({ ...area, retryAtMs }, controller.signal).finally(() => {
      runsByHost.delete(host);
      scheduleRuns();
    });
    runsByHost.set(host, { areaId: area.id, controller, completion });
    store.updateAreas(({ id }) => id === area.id, { status: "downloading" });
  }

  function stopAreas(predicate: (area: TileArea) => boolean, stopReason: StopReason): void {
    const areas = store.getAreas().filter((area) => isAreaActive(area) && predicate(area));
    for (const run of runsByHost.values()) {
      if (areas.some((area) => area.id === run.areaId)) run.controller.abort();
    }
    store.updateAreas((area) => areas.includes(area), { status: "partial", stopReason });
  }

  function scheduleRuns(): void {
    if (isStarted && !networkMonitor.isOnline()) stopAreas(() => true, "offline");
    if (isStarted && cleanupTasks.size === 0) {
      for (const area of store.getAreas()) {
        if (area.status === "queued" && !runsByHost.has(getHost(area))) startRun(area);
      }
    }
    const hasRuns = runsByHost.size > 0;
    if (hasRuns !== isActive) options.onActivityChange(hasRuns);
    isActive = hasRuns;
  }

  function queueAreas(predicate: (area: TileArea) => boolean): void {
    store.updateAreas(predicate, { status: "queued", stopReason: null });
    scheduleRuns();
  }

  function trackCleanup(task: Promise<void>): Promise<void> {
    const trackedTask = task.finally(() => {
      cleanupTasks.delete(trackedTask);
      scheduleRuns();
    });
    cleanupTasks.add(trackedTask);
    return trackedTask;
  }

  async function reconcileWithDisk(): Promise<void> {
    await deleteOrphanLayers(fileStore, store.getAreas());
    for (const area of store.getAreas()) {
      const isDone = area.status === "done";
      if (isDone && (await hasSampleTiles(fileStore, area))) continue;
      const { storedTileCount, bytes } = await scanStoredTiles(fileStore, area);
      store.updateAreas(({ id }) => id === area.id, {
        storedTileCount,
        bytes,
        ...(isDone && { status: "partial", stopReason: "missingTiles" }),
      });
    }
  }

  async function deleteGroup(groupId: string): Promise<void> {
    const areas = store.getAreas().filter((area) => area.groupId === groupId);
    const runs = [...runsByHost.values()].filter((run) =>
      areas.some(({ id }) => id === run.areaId),
    );
    try {
      store.deleteGroup(groupId);
    } catch (error) {
      console.warn(`Deleting group ${groupId} failed; retrying after its tiles:`, error);
    }
    runs.forEach((run) => run.controller.abort());
    await Promise.all(runs.map((run) => run.completion));
    for (const { layer } of areas) await deleteUnneededTiles(fileStore, layer, store.getAreas());
    // On a full disk the database accepts the deletion only now that the tiles are gone.
    store.deleteGroup(groupId);
  }

  function handleConnectionChange(): void {
    const isOnline = networkMonitor.isOnline();
    queueAreas((area) => isOnline && CONNECTION_REASONS.includes(area.stopReason));
  }

  return {
    getAreas: store.getAreas,
    subscribe: store.subscribe,
    start() {
      isStarted = true;
      trackCleanup(reconcileWithDisk()).catch((error: unknown) =>
        console.warn("Checking the stored tiles failed:", error),
      );
      queueAreas((area) => area.status === "downloading" || area.stopReason === "offline");
      const unsubscribe = networkMonitor.subscribe(handleConnectionChange);
      return () => {
        isStarted = false;
        unsubscribe();
        runsByHost.forEach((run) => run.controller.abort());
      };
    },
    addGroup(plan, name) {
      const groupId = options.createId();
      store.insertAreas(createPlannedAreas(plan, groupId, name));
      scheduleRuns();
      return groupId;
    },
    renameGroup: (groupId, name) => store.updateAreas((area) => area.groupId === groupId, { name }),
    pauseGroup: (groupId) => stopAreas((area) => area.groupId === groupId, "paused"),
    resumeGroup: (groupId) =>
      queueAreas((area) => area.groupId === groupId && area.stopReason !== null),
    deleteGroup: (groupId) => trackCleanup(deleteGroup(groupId)),
    async waitUntilIdle() {
      while (runsByHost.size + cleanupTasks.size > 0) {
        const completions = [...runsByHost.values()].map((run) => run.completion);
        await Promise.allSettled([...completions, ...cleanupTasks]);
      }
    },
  };
}
