import { photoSchema, type Photo } from "@pendage/shared";
import { asc, eq } from "drizzle-orm";
import { createTimestamp, type Database } from "./database";
import { markProjectEdited } from "./projectRepository";
import { photos } from "./schema/photos";

export type PhotoChanges = Partial<
  Pick<Photo, "annotationPath" | "hasScale" | "isScaleWarningDismissed" | "aiLabels" | "caption">
>;

export function insertPhoto(database: Database, photo: Photo): void {
  database.orm.insert(photos).values(photoSchema.parse(photo)).run();
  markProjectEdited(database, photo.stationId);
}

export function findPhoto({ orm }: Database, photoId: string): Photo | null {
  return orm.select().from(photos).where(eq(photos.id, photoId)).get() ?? null;
}

export function listStationPhotos({ orm }: Database, stationId: string): Photo[] {
  return orm
    .select()
    .from(photos)
    .where(eq(photos.stationId, stationId))
    .orderBy(asc(photos.takenAt))
    .all();
}

/** Returns the path of every file that a photo row references. */
export function listReferencedPhotoPaths({ orm }: Database): string[] {
  const { filePath, thumbnailPath, annotationPath } = photos;
  return orm
    .select({ filePath, thumbnailPath, annotationPath })
    .from(photos)
    .all()
    .flatMap((row) => Object.values(row))
    .filter((path) => path !== null);
}

/** Does nothing when the photo no longer exists. */
export function updatePhoto(database: Database, photoId: string, changes: PhotoChanges): void {
  const photo = findPhoto(database, photoId);
  if (!photo) return;
  database.orm
    .update(photos)
    .set({ ...changes, updatedAt: createTimestamp() })
    .where(eq(photos.id, photoId))
    .run();
  markProjectEdited(database, photo.stationId);
}

/** Deletes the row. `deleteOrphanFiles` then deletes its files. */
export function deletePhoto(database: Database, photo: Pick<Photo, "id" | "stationId">): void {
  database.orm.delete(photos).where(eq(photos.id, photo.id)).run();
  markProjectEdited(database, photo.stationId);
}
