import { z } from "zod";

export const idSchema = z.uuid();

/** UTC with milliseconds, as `Date.toISOString` writes it, so that text order is time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** Fields of every notebook record. */
export const recordFields = { id: idSchema, updatedAt: timestampSchema };

/** Fields of every record that belongs to a station. */
export const stationChildFields = { ...recordFields, stationId: idSchema };
