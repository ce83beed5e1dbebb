import { z } from "zod";
import { stationChildFields, timestampSchema } from "./fields";

/** A "sketch" is a blank page: it has annotations and a plain image, and is never classified. */
export const PHOTO_KINDS = ["photo", "sketch"] as const;

export const SPECIMEN_CATEGORIES = ["rock", "mineral", "fossil"] as const;
export type SpecimenCategory = (typeof SPECIMEN_CATEGORIES)[number];

export const aiLabelSchema = z.object({
  label: z.string().min(1),
  score: z.number().min(0).max(1),
  category: z.enum(SPECIMEN_CATEGORIES),
  /** Null until the user answers the suggestion. */
  decision: z.enum(["accepted", "rejected"]).nullable(),
});

/** A `FileStore` path directly inside `photos/`. */
export const photoPathSchema = z.string().regex(/^photos\/[\w-]+(\.[a-z0-9]+)+$/);

export const photoSchema = z.object({
  ...stationChildFields,
  kind: z.enum(PHOTO_KINDS),
  filePath: photoPathSchema,
  thumbnailPath: photoPathSchema,
  annotationPath: photoPathSchema.nullable(),
  /** Pixels of the upright original. */
  width: z.int().positive(),
  height: z.int().positive(),
  /** Null until the scale check succeeds. */
  hasScale: z.boolean().nullable(),
  isScaleWarningDismissed: z.boolean(),
  aiLabels: z.array(aiLabelSchema),
  caption: z.string(),
  takenAt: timestampSchema,
});

export type AiLabel = z.infer<typeof aiLabelSchema>;
export type Photo = z.infer<typeof photoSchema>;
