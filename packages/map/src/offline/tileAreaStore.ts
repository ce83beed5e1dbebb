import type { TileArea, TileAreaRepository } from "./TileArea";

/** Progress reaches subscribers and the database at most once per interval. */
const PROGRESS_INTERVAL_MS = 250;

/** The saved areas, held in memory and written through to the repository. */
export interface TileAreaStore {
  /** Oldest first. The array is replaced on every published change. */
  getAreas(): readonly TileArea[];
  subscribe(listener: () => void): () => void;
  insertAreas(areas: TileArea[]): void;
  deleteGroup(groupId: string): void;
  /** Applies `changes` to the areas that match `predicate`, and publishes them at once. */
  updateAreas(predicate: (area: TileArea) => boolean, changes: Partial<TileArea>): void;
  /** Publishes `changes` with the next progress update. */
  queueProgress(areaId: string, changes: Partial<TileArea>): void;
}

export function createTileAreaStore(repository: TileAreaRepository): TileAreaStore {
  let areas: readonly TileArea[] = repository.listTileAreas();
  let progressTimer: ReturnType<typeof setTimeout> | undefined;
  const pendingChanges = new Map<string, Partial<TileArea>>();
  const listeners = new Set<() => void>();

  function setAreas(nextAreas: TileArea[]): void {
    areas = nextAreas;
    listeners.forEach((listener) => listener());
  }

  function addPendingChanges(areaId: string, changes: Partial<TileArea>): void {
    pendingChanges.set(areaId, { ...pendingChanges.get(areaId), ...changes });
  }

  function publishChanges(): void {
    clearTimeout(progressTimer);
    progressTimer = undefined;
    if (pendingChanges.size === 0) return;
    try {
      for (const [areaId, changes] of pendingChanges) {
        if (Object.keys(changes).length > 0) repository.updateTileArea(areaId, changes);
      }
    } catch (error) {
      // A full disk must still show in the list. The next run recounts the tiles from the files.
      console.warn("Saving the state of a tile area failed:", error);
    }
    const nextAreas = areas.map((area) =>
      pendingChanges.has(area.id) ? { ...area, ...pendingChanges.get(area.id) } : area,
    );
    pendingChanges.clear();
    setAreas(nextAreas);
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
      repository.deleteTileAreaGroup(groupId);
      setAreas(areas.filter((area) => area.groupId !== groupId));
    },
    updateAreas(predicate, changes) {
      const matchingAreas = areas.filter(predicate);
      matchingAreas.forEach((area) => addPendingChanges(area.id, changes));
      if (matchingAreas.length > 0) publishChanges();
    },
    queueProgress(areaId, changes) {
      addPendingChanges(areaId, changes);
      progressTimer ??= setTimeout(publishChanges, PROGRESS_INTERVAL_MS);
    },
  };
}
