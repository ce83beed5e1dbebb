import { z } from "zod";
import { recordFields, timestampSchema } from "./fields";

export const MAX_PROJECT_NAME_LENGTH = 80;

export const projectNameSchema = z
  .string()
  .trim()
  .min(1, "Give the project a name")
  // Counts code points, as SQLite's length() does, so that an emoji counts once.
  .refine(
    (name) => Array.from(name).length <= MAX_PROJECT_NAME_LENGTH,
    `Use ${MAX_PROJECT_NAME_LENGTH} characters or fewer`,
  );

export const projectSchema = z.object({
  ...recordFields,
  name: projectNameSchema,
  description: z.string(),
  /** The number of the next automatic station code. It never decreases. */
  nextStationNumber: z.int().min(1),
  createdAt: timestampSchema,
  /** The last write to the project or its content. `updatedAt` covers name and description only. */
  lastEditedAt: timestampSchema,
});

export type Project = z.infer<typeof projectSchema>;
