import {
  COLLECTION_NAMES,
  idSchema,
  photoPathSchema,
  settingsSchema,
  timestampSchema,
  type NotebookRecords,
  type Photo,
} from "@pendage/shared";
import { z } from "zod";

export const ARCHIVE_FORMAT_NAME = "pendage-backup";
export const ARCHIVE_SCHEMA_VERSION = 1;
export const MANIFEST_PATH = "manifest.json";
export const DATA_PATH = "data.json";

/** Documented in docs/backup-format.md. */
export const ARCHIVE_LIMITS = {
  /** jszip writes no ZIP64, which ends at 4 GiB and 65,535 entries. */
  partByteCount: 3.5e9,
  partEntryCount: 60_000,
  /** On reading, one ZIP can also hold directory and `__MACOSX` entries. */
  readEntryCount: 200_000,
  manifestByteCount: 20e6,
  dataByteCount: 250e6,
  photoByteCount: 200e6,
};

/** "stations" is a selection from one project. Only "notebook" has a checklist and settings. */
const ARCHIVE_SCOPES = ["notebook", "project", "stations"] as const;
export type ArchiveScope = (typeof ARCHIVE_SCOPES)[number];

/** The fields that every schema version keeps, read before the rest of the manifest. */
export const manifestHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT_NAME),
  schemaVersion: z.int().min(1),
});

export const manifestSchema = manifestHeaderSchema.extend({
  appVersion: z.string(),
  createdAt: timestampSchema,
  scope: z.enum(ARCHIVE_SCOPES),
  /** The same in every part of one backup. */
  backupId: idSchema,
  partNumber: z.int().min(1),
  partCount: z.int().min(1).max(999),
  counts: z.record(z.enum(COLLECTION_NAMES), z.int().min(0)),
  /** Photo files that could not be read when this part was written. */
  missingFiles: z.array(photoPathSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** An allowlist. Declination is left out, because restoring it would change later readings. */
export const displaySettingsSchema = settingsSchema.pick({
  defaultNetType: true,
  lengthUnit: true,
  attitudeNotation: true,
  coordinateFormat: true,
  theme: true,
});

export type DisplaySettings = z.infer<typeof displaySettingsSchema>;

export interface ArchiveContent {
  scope: ArchiveScope;
  records: NotebookRecords;
  settings: DisplaySettings | null;
}

export const PHOTO_PATH_FIELDS = ["filePath", "thumbnailPath", "annotationPath"] as const;

export function listPhotoPaths(photo: Photo): string[] {
  return PHOTO_PATH_FIELDS.flatMap((field) => photo[field] ?? []);
}

export function countRecords(records: NotebookRecords): Manifest["counts"] {
  const counts = COLLECTION_NAMES.map((name) => [name, records[name].length]);
  return Object.fromEntries(counts) as Manifest["counts"];
}
