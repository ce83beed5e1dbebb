import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createNodeFileStore, type NodeFileStore } from "@pendage/app/test/fakes/nodeFileStore";
import { BUILT_IN_MAP_LAYERS, createTileDownloader, createTileSource } from "@pendage/map";
import { getTileBounds, planDownload } from "@pendage/map";
import type { Bounds, DownloadPlan, MapLayer, TileArea, TileAreaRepository } from "@pendage/map";
import type { TileDownloader, TileSource } from "@pendage/map";
import { rewriteTileUrl } from "../../fakeTiles/rewriteTileUrl";
import { type FakeTileServerOptions, startFakeTileServer } from "../../fakeTiles/server";

/** One zoom 12 tile near Lons-le-Saunier: 1 + 4 + 16 = 21 tiles at zooms 12 to 14. */
export const JURA_BOUNDS = getTileBounds({ z: 12, x: 2111, y: 1445 });

export interface DownloadContextOptions extends Omit<FakeTileServerOptions, "port"> {
  timeoutMs?: number;
  /** Runs when the app sends a request, before the server sees it. */
  onRequest?: (url: string) => void;
}

export interface DownloadContext {
  downloader: TileDownloader;
  tileSource: TileSource;
  fileStore: NodeFileStore;
  /** Every value that the downloader passed to `onActivityChange`. */
  activityChanges: boolean[];
  setOnline(isOnline: boolean): void;
  /** Stops the downloader as a killed app would, and starts another on the same storage. */
  restartApp(): Promise<void>;
  /** Downloads `plan` to its end and returns the id of its group. */
  downloadPlan(plan: DownloadPlan): Promise<string>;
  /** Returns the paths under `tiles/`, read without the code under test. */
  listTileFiles(): string[];
  close(): Promise<void>;
}

export function getMapLayer(layerId: string): MapLayer {
  const mapLayer = BUILT_IN_MAP_LAYERS.find(({ id }) => id === layerId);
  if (!mapLayer) throw new RangeError(`layerId is not built in: ${layerId}`);
  return mapLayer;
}

export function buildPlan(
  layer: string | MapLayer,
  [minZoom, maxZoom] = [12, 14],
  bounds: Bounds = JURA_BOUNDS,
): DownloadPlan {
  const mapLayers = [typeof layer === "string" ? getMapLayer(layer) : layer];
  return planDownload({ mapLayers, bounds, minZoom, maxZoom });
}

function createMemoryRepository(): TileAreaRepository {
  let areas: TileArea[] = [];
  return {
    listTileAreas: () => areas,
    insertTileAreas: (newAreas) => void (areas = [...areas, ...newAreas]),
    updateTileAreas(changedAreas) {
      areas = areas.map((area) => changedAreas.find(({ id }) => id === area.id) ?? area);
    },
    deleteTileAreaGroup: (groupId) => void (areas = areas.filter((it) => it.groupId !== groupId)),
  };
}

/** Connects the real downloader to a loopback tile server and a temporary directory. */
export async function createDownloadContext(
  options: DownloadContextOptions = {},
): Promise<DownloadContext> {
  const server = await startFakeTileServer({ port: 0, repeatsFirstTile: true, ...options });
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "pendage-tiles-"));
  const fileStore = createNodeFileStore(rootDirectory);
  const repository = createMemoryRepository();
  const activityChanges: boolean[] = [];
  const networkListeners = new Set<() => void>();
  let isOnline = true;

  const tileSource = createTileSource({
    fileStore,
    isOnline: () => isOnline,
    userAgent: "Pendage/test",
    timeoutMs: options.timeoutMs,
    async fetch(url, init) {
      const serverUrl = rewriteTileUrl(url, server.origin);
      if (!serverUrl.startsWith(server.origin)) throw new Error(`url is not a fake source: ${url}`);
      options.onRequest?.(url);
      if (!isOnline) throw new TypeError("Network request failed");
      return fetch(serverUrl, init);
    },
  });
  const createDownloader = (): TileDownloader =>
    createTileDownloader({
      repository,
      fileStore,
      tileSource,
      networkMonitor: {
        isOnline: () => isOnline,
        subscribe(listener) {
          networkListeners.add(listener);
          return () => networkListeners.delete(listener);
        },
      },
      createId: () => crypto.randomUUID(),
      onActivityChange: (isActive) => activityChanges.push(isActive),
      retryDelayMs: 1,
    });

  const context: DownloadContext = {
    downloader: createDownloader(),
    tileSource,
    fileStore,
    activityChanges,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      networkListeners.forEach((listener) => listener());
    },
    async restartApp() {
      stopDownloader();
      await context.downloader.waitUntilIdle();
      context.downloader = createDownloader();
      stopDownloader = context.downloader.start();
    },
    async downloadPlan(plan) {
      const groupId = context.downloader.addGroup(plan, "Test area");
      await context.downloader.waitUntilIdle();
      return groupId;
    },
    listTileFiles: () =>
      fs
        .readdirSync(rootDirectory, { recursive: true, encoding: "utf8" })
        .filter((filePath) => /^tiles\/[^/]+\/\d+\/\d+\/\d+$/.test(filePath)),
    async close() {
      stopDownloader();
      await context.downloader.waitUntilIdle();
      await server.close();
      fs.rmSync(rootDirectory, { recursive: true });
    },
  };
  let stopDownloader = context.downloader.start();
  return context;
}
