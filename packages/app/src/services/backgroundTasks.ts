import { deleteExpiredExports } from "./export/exportFiles";
import { deleteOrphanFiles } from "./photoFiles";
import type { Services } from "./Services";

/** Cleanup lists every photo file, so it waits until the first screen is in use. */
const CLEANUP_DELAY_MS = 20_000;

/** Resumes tile downloads and schedules file cleanup. Returns a function that stops both. */
export function startBackgroundTasks(services: Services): () => void {
  const stopDownloads = services.tileDownloader.start();
  const cleanupTimer = setTimeout(() => {
    void deleteOrphanFiles(services);
    deleteExpiredExports(services.fileStore).catch(console.warn);
  }, CLEANUP_DELAY_MS);

  return () => {
    clearTimeout(cleanupTimer);
    stopDownloads();
  };
}
