import { createTileDownloader, createTileSource } from "@pendage/map";
import type { TileDownloader, TileSource, TileSourceOptions } from "@pendage/map";
import type { FileStore } from "@pendage/shared";
import type { Notebook } from "../db/notebook";
import { createTileAreaRepository } from "../db/tileAreaRepository";
import type { NetworkMonitor } from "./NetworkMonitor";
import type { KeepAwake } from "./system";
import { formatUserAgent } from "./userAgent";

interface TileServiceDependencies {
  notebook: Notebook;
  fileStore: FileStore;
  fetch: TileSourceOptions["fetch"];
  networkMonitor: NetworkMonitor;
  keepAwake: KeepAwake;
  appVersion: string;
}

export interface TileServices {
  tileSource: TileSource;
  tileDownloader: TileDownloader;
}

export function createTileServices(dependencies: TileServiceDependencies): TileServices {
  const { notebook, fileStore, fetch, networkMonitor, keepAwake, appVersion } = dependencies;
  const tileSource = createTileSource({
    fileStore,
    fetch,
    isOnline: networkMonitor.isOnline,
    userAgent: formatUserAgent(appVersion),
  });
  let releaseKeepAwake: (() => void) | null = null;
  const tileDownloader = createTileDownloader({
    repository: createTileAreaRepository(notebook),
    fileStore,
    tileSource,
    networkMonitor,
    createId: notebook.database.generateId,
    onActivityChange(isActive) {
      releaseKeepAwake?.();
      releaseKeepAwake = isActive ? keepAwake.acquire() : null;
    },
  });
  return { tileSource, tileDownloader };
}
