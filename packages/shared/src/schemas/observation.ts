import { z } from "zod";
import { recordFields, stationChildFields, timestampSchema } from "./fields";

const listEntryFields = { ...stationChildFields, createdAt: timestampSchema };

export const mineralSchema = z.object({
  ...listEntryFields,
  name: z.string().trim().min(1, "Name the mineral"),
  abundancePct: z.int().min(0).max(100).nullable(),
});

export const fossilSchema = z.object({
  ...listEntryFields,
  taxon: z.string().trim().min(1, "Name the fossil"),
  preservation: z.string().nullable(),
});

export const sampleSchema = z.object({
  ...listEntryFields,
  code: z.string().trim().min(1, "A sample needs a code"),
  description: z.string(),
});

export const checklistItemSchema = z.object({
  ...recordFields,
  label: z.string().trim().min(1, "Name the item"),
  checked: z.boolean(),
  order: z.int(),
});

export type Mineral = z.infer<typeof mineralSchema>;
export type Fossil = z.infer<typeof fossilSchema>;
export type Sample = z.infer<typeof sampleSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
