import { type AreaGroup, measureSharedByteCount } from "@pendage/map";
import { useEffect, useState } from "react";
import { useServices } from "../providers/ServicesContext";
import { useAreaGroups } from "./useTileAreas";

export interface OfflineAreas {
  groups: AreaGroup[];
  /** The storage used. A tile that two areas share counts once. */
  byteCount: number;
  /** Null until it is measured, or when the phone does not report it. */
  freeByteCount: number | null;
}

interface StorageMeasurement {
  sharedByteCount: number;
  freeByteCount: number | null;
}

export function useOfflineAreas(): OfflineAreas {
  const { fileStore, tileDownloader } = useServices();
  const groups = useAreaGroups();
  const [{ sharedByteCount, freeByteCount }, setMeasurement] = useState<StorageMeasurement>({
    sharedByteCount: 0,
    freeByteCount: null,
  });
  const statusKey = groups.map((group) => `${group.id} ${group.status}`).join();

  // Measured when a download starts, stops or is deleted, not at each progress update.
  useEffect(() => {
    let isCurrent = true;
    const storedAreas = tileDownloader.getAreas().filter((area) => area.storedTileCount > 0);
    Promise.all([
      measureSharedByteCount(fileStore, storedAreas),
      fileStore.getFreeByteCount(),
    ]).then(
      ([shared, free]) =>
        isCurrent && setMeasurement({ sharedByteCount: shared, freeByteCount: free }),
      (error: unknown) => console.warn("Measuring the tile storage failed:", error),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileStore, tileDownloader, statusKey]);

  const summedByteCount = groups.reduce((total, group) => total + group.bytes, 0);
  return { groups, byteCount: Math.max(summedByteCount - sharedByteCount, 0), freeByteCount };
}
