import { listReferencedPhotoPaths } from "../db/photoRepository";
import type { Services } from "./Services";

export const PHOTO_DIRECTORY = "photos";

export type PhotoStorage = Pick<Services, "notebook" | "fileStore">;

let queueTail: Promise<unknown> = Promise.resolve();

/**
 * Runs `task` after every earlier one. A task writes files before their row, so cleanup must not
 * run in between; the queue also keeps one decoded photo in memory at a time.
 */
export function enqueuePhotoTask<Value>(task: () => Promise<Value>): Promise<Value> {
  const result = queueTail.then(task);
  queueTail = Promise.allSettled([result]);
  return result;
}

/**
 * Deletes the photo files that no row references: after a deletion, and at start-up for those left
 * by a crash. It takes an open notebook, so it cannot run when the database failed to open. Never
 * rejects: a file that cannot be deleted now is deleted by a later call.
 */
export async function deleteOrphanFiles({ notebook, fileStore }: PhotoStorage): Promise<void> {
  try {
    await enqueuePhotoTask(async () => {
      const entries = await fileStore.listDirectory(PHOTO_DIRECTORY);
      const referencedPaths = new Set(listReferencedPhotoPaths(notebook.database));
      for (const entry of entries) {
        const path = `${PHOTO_DIRECTORY}/${entry.name}`;
        if (!referencedPaths.has(path)) await fileStore.deletePath(path);
      }
    });
  } catch (error) {
    console.warn("Orphan photo files were not deleted", error);
  }
}
