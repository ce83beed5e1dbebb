import type { FileStore, Photo } from "@pendage/shared";
import type { ProgressTracker } from "../export/progressTracker";
import { PHOTO_PATH_FIELDS, listPhotoPaths } from "./archiveFormat";
import { indexById } from "./combineRecords";
import type { VerifiedArchive } from "./openArchive";
import type { ZipEntry } from "./zipReader";

export interface FileWrite {
  path: string;
  entry: ZipEntry;
}

export interface PhotoFilePlan {
  /** The photos of the restored notebook, with the paths that their files will have. */
  photos: Photo[];
  /** No write targets an existing file that the current notebook references. */
  writes: FileWrite[];
}

async function hasSameContent(
  fileStore: FileStore,
  path: string,
  entry: ZipEntry,
  tracker: ProgressTracker,
): Promise<boolean> {
  if ((await fileStore.getFileSize(path)) !== entry.byteCount) return false;
  const localBytes = await fileStore.readBytes(path);
  let offset = 0;
  let isSame = true;
  await entry.readChunks(async (chunk) => {
    for (let index = 0; isSame && index < chunk.length; index++) {
      isSame = chunk[index] === localBytes[offset + index];
    }
    offset += chunk.length;
    await tracker.advance(chunk.length);
  });
  return isSame;
}

/** Returns a function that maps "photos/a.jpg" to itself, or to "photos/a-2.jpg" if it is in use. */
function createPathAllocator(localPhotos: readonly Photo[]): (path: string) => string {
  const usedPaths = new Set(localPhotos.flatMap(listPhotoPaths));
  return (path) => {
    let candidate = path;
    for (let suffix = 2; usedPaths.has(candidate); suffix++) {
      candidate = path.replace(".", `-${suffix}.`);
    }
    usedPaths.add(candidate);
    return candidate;
  };
}

/**
 * Decides which archive files to write for `restoredPhotos`, the result of Merge or Replace.
 * A file is never overwritten: new content gets a new path, so the current notebook stays whole
 * until the transaction commits.
 */
export async function planPhotoFiles(
  fileStore: FileStore,
  archive: VerifiedArchive,
  localPhotos: readonly Photo[],
  restoredPhotos: readonly Photo[],
  tracker: ProgressTracker,
): Promise<PhotoFilePlan> {
  const localById = indexById(localPhotos);
  const archivedById = indexById(archive.records.photos);
  const allocatePath = createPathAllocator(localPhotos);
  const plan: PhotoFilePlan = { photos: [], writes: [] };

  async function resolveArchivedPath(path: string, localPath: string | null): Promise<string> {
    const entry = archive.files.get(path);
    const hasLocalFile = localPath !== null && (await fileStore.getFileSize(localPath)) !== null;
    if (hasLocalFile && (!entry || (await hasSameContent(fileStore, localPath, entry, tracker)))) {
      return localPath;
    }
    const targetPath = localPath !== null && !hasLocalFile ? localPath : allocatePath(path);
    if (entry) plan.writes.push({ path: targetPath, entry });
    return targetPath;
  }

  async function recoverLostFile(localPath: string, archivedPath: string | null): Promise<void> {
    const entry = archivedPath === null ? undefined : archive.files.get(archivedPath);
    if (entry && (await fileStore.getFileSize(localPath)) === null) {
      plan.writes.push({ path: localPath, entry });
    }
  }

  for (const restoredPhoto of restoredPhotos) {
    const archivedPhoto = archivedById.get(restoredPhoto.id);
    const photo = { ...restoredPhoto };
    for (const field of PHOTO_PATH_FIELDS) {
      const path = photo[field];
      if (path === null || !archivedPhoto) continue;
      if (restoredPhoto === archivedPhoto) {
        photo[field] = await resolveArchivedPath(path, localById.get(photo.id)?.[field] ?? null);
      } else {
        await recoverLostFile(path, archivedPhoto[field]);
      }
    }
    plan.photos.push(photo);
    await tracker.advance(0);
  }
  return plan;
}
