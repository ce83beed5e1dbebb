import { z } from "zod";

export const NET_TYPES = ["schmidt", "wulff"] as const;
export const LENGTH_UNITS = ["metres", "feet"] as const;
export const ATTITUDE_NOTATIONS = [
  "dipDirectionDip",
  "rightHandRule",
  "quadrant",
  "french",
] as const;
export const COORDINATE_FORMATS = ["decimal", "dms", "utm", "lambert93"] as const;
export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export const DECLINATION_MODES = ["automatic", "manual"] as const;

export type NetType = (typeof NET_TYPES)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type AttitudeNotation = (typeof ATTITUDE_NOTATIONS)[number];
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

/** A missing or invalid field takes its default, so one bad value never resets the others. */
export const settingsSchema = z.object({
  declinationMode: z.enum(DECLINATION_MODES).catch("automatic"),
  /** Degrees, east positive. */
  manualDeclination: z.number().min(-180).max(180).catch(0),
  defaultNetType: z.enum(NET_TYPES).catch("schmidt"),
  lengthUnit: z.enum(LENGTH_UNITS).catch("metres"),
  attitudeNotation: z.enum(ATTITUDE_NOTATIONS).catch("dipDirectionDip"),
  coordinateFormat: z.enum(COORDINATE_FORMATS).catch("decimal"),
  theme: z.enum(THEME_PREFERENCES).catch("system"),
});

export type Settings = z.infer<typeof settingsSchema>;
