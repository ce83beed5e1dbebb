import { z } from "zod";
import { idSchema, stationChildFields, timestampSchema } from "./fields";

export const PLANE_TYPES = [
  "bedding",
  "foliation",
  "cleavage",
  "joint",
  "fault",
  "vein",
  "contact",
  "axialPlane",
  "other",
] as const;
export const LINE_TYPES = ["lineation", "foldAxis", "slickenline", "other"] as const;
export const SLIP_SENSES = ["normal", "reverse", "dextral", "sinistral"] as const;
export const MEASUREMENT_SOURCES = ["sensor", "manual"] as const;

export type PlaneType = (typeof PLANE_TYPES)[number];
export type LineType = (typeof LINE_TYPES)[number];
export type StructureType = PlaneType | LineType;
export type SlipSense = (typeof SLIP_SENSES)[number];

const azimuthSchema = z.number().min(0).lt(360);
const inclinationSchema = z.number().min(0).max(90);

const measurementFields = {
  ...stationChildFields,
  source: z.enum(MEASUREMENT_SOURCES),
  label: z.string().nullable(),
  isOverturned: z.boolean(),
  slipSense: z.enum(SLIP_SENSES).nullable(),
  /** Degrees east, already included in the stored azimuth. 0 for a typed measurement. */
  declinationApplied: z.number().min(-180).max(180),
  isDeclinationVerified: z.boolean(),
  hasMagneticInterference: z.boolean(),
  /** The largest angle from the mean during the lock window, in degrees. Null when typed. */
  angularDeviation: z.number().min(0).nullable(),
  takenAt: timestampSchema,
};

/** Strike is not stored: `computeStrike` derives it from `dipDir`. */
export const planeMeasurementSchema = z.object({
  ...measurementFields,
  kind: z.literal("plane"),
  structureType: z.enum(PLANE_TYPES),
  dipDir: azimuthSchema,
  dip: inclinationSchema,
  trend: z.null(),
  plunge: z.null(),
  parentMeasurementId: z.null(),
});

export const lineMeasurementSchema = z.object({
  ...measurementFields,
  kind: z.literal("line"),
  structureType: z.enum(LINE_TYPES),
  dipDir: z.null(),
  dip: z.null(),
  trend: azimuthSchema,
  plunge: inclinationSchema,
  /** The plane that contains this line. */
  parentMeasurementId: idSchema.nullable(),
});

export const measurementSchema = z.discriminatedUnion("kind", [
  planeMeasurementSchema,
  lineMeasurementSchema,
]);

export type PlaneMeasurement = z.infer<typeof planeMeasurementSchema>;
export type LineMeasurement = z.infer<typeof lineMeasurementSchema>;
export type Measurement = z.infer<typeof measurementSchema>;

/** The fields of a measurement that a symbol or a plot needs. */
export type StructureAttitude =
  | Pick<PlaneMeasurement, "kind" | "structureType" | "isOverturned" | "dipDir" | "dip">
  | Pick<LineMeasurement, "kind" | "structureType" | "isOverturned" | "trend" | "plunge">;
