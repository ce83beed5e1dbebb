import type { FileStore } from "@pendage/shared";
import type { TileSource } from "../tiles";
import type { DownloadPlan } from "./downloadPlan";
import type { TileArea, TileAreaRepository } from "./TileArea";

export interface TileDownloaderOptions {
  repository: TileAreaRepository;
  fileStore: FileStore;
  tileSource: TileSource;
  networkMonitor: { isOnline(): boolean; subscribe(listener: () => void): () => void };
  createId(): string;
  /** Called when the first download starts and when the last one ends. */
  onActivityChange(isActive: boolean): void;
  /** The delay before a tile is requested again. */
  retryDelayMs?: number;
}

/** Owns the saved areas and their downloads, independently of any screen. */
export interface TileDownloader {
  /**
   * Resumes interrupted downloads and follows the connection. Nothing downloads before this call.
   * Returns a function that stops every request and leaves the areas as a killed app would.
   */
  start(): () => void;
  /** Oldest first. The array is replaced on every change. */
  getAreas(): readonly TileArea[];
  subscribe(listener: () => void): () => void;
  /** Queues `plan`, which `findRefusal` has accepted, and returns the id of its group. */
  addGroup(plan: DownloadPlan, name: string): string;
  renameGroup(groupId: string, name: string): void;
  pauseGroup(groupId: string): void;
  /** Queues the unfinished layers of the group again. Stored tiles are not fetched twice. */
  resumeGroup(groupId: string): void;
  /** Cancels the group and deletes the tiles that no other area needs. */
  deleteGroup(groupId: string): Promise<void>;
  /** Resolves when no download or deletion is running. */
  waitUntilIdle(): Promise<void>;
}
