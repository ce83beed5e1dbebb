import type { TileArea, TileAreaRepository } from "./TileArea";

/** Progress reaches subscribers at most once per interval. */
const PROGRESS_INTERVAL_MS = 250;

/**
 * The saved areas, held in memory. Progress is not written to the repository until the next
 * `updateAreas`: the tile files record it, and the next start recounts them.
 */
export interface TileAreaStore {
  /** Oldest first. The array is replaced on every published change. */
  getAreas(): readonly TileArea[];
  subscribe(listener: () => void): () => void;
  insertAreas(areas: TileArea[]): void;
  /** Removes the group from memory even when the repository then throws. */
  deleteGroup(groupId: string): void;
  /** Applies `changes` to the areas that match `predicate`, then saves and publishes them. */
  updateAreas(predicate: (area: TileArea) => boolean, changes: Partial<TileArea>): void;
  /** Publishes `progress` with the next update. */
  queueProgress(areaId: string, progress: Partial<TileArea>): void;
}

export function createTileAreaStore(repository: TileAreaRepository): TileAreaStore {
  let areas: readonly TileArea[] = repository.listTileAreas();
  let progressTimer: ReturnType<typeof setTimeout> | undefined;
  const pendingProgress = new Map<string, Partial<TileArea>>();
  const listeners = new Set<() => void>();

  function setAreas(nextAreas: TileArea[]): void {
    areas = nextAreas;
    listeners.forEach((listener) => listener());
  }

  /** Returns the areas with their queued progress applied, and empties the queue. */
  function takeProgress(): TileArea[] {
    const nextAreas = areas.map((area) => ({ ...area, ...pendingProgress.get(area.id) }));
    clearTimeout(progressTimer);
    progressTimer = undefined;
    pendingProgress.clear();
    return nextAreas;
  }

  return {
    getAreas: () => areas,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    insertAreas(newAreas) {
      repository.insertTileAreas(newAreas);
      setAreas([...areas, ...newAreas]);
    },
    deleteGroup(groupId) {
      setAreas(areas.filter((area) => area.groupId !== groupId));
      repository.deleteTileAreaGroup(groupId);
    },
    updateAreas(predicate, changes) {
      const areaIds = areas.filter(predicate).map((area) => area.id);
      if (areaIds.length === 0) return;
      const nextAreas = takeProgress().map((area) =>
        areaIds.includes(area.id) ? { ...area, ...changes } : area,
      );
      try {
        repository.updateTileAreas(nextAreas.filter((area) => areaIds.includes(area.id)));
      } catch (error) {
        // The database fails on a full disk, and that state must still reach the list.
        console.warn(`Saving tile areas ${areaIds.join(", ")} failed:`, error);
      }
      setAreas(nextAreas);
    },
    queueProgress(areaId, progress) {
      pendingProgress.set(areaId, progress);
      progressTimer ??= setTimeout(() => setAreas(takeProgress()), PROGRESS_INTERVAL_MS);
    },
  };
}
