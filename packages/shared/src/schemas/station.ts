import { z } from "zod";
import { idSchema, recordFields, timestampSchema } from "./fields";

export const HCL_RESULTS = ["none", "weak", "strong", "powder"] as const;
export type HclResult = (typeof HCL_RESULTS)[number];

export const POSITION_SOURCES = ["gps", "manual"] as const;

export const stationCodeSchema = z.string().trim().min(1, "A station needs a code");

export const stationSchema = z
  .object({
    ...recordFields,
    projectId: idSchema,
    code: stationCodeSchema,
    name: z.string().nullable(),
    observedAt: timestampSchema,
    /** WGS 84 degrees. */
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    /** Metres above sea level. */
    alt: z.number().nullable(),
    accuracyM: z.number().min(0).nullable(),
    positionSource: z.enum(POSITION_SOURCES).nullable(),
    address: z.string().nullable(),
    /** True when the user typed `address`; the geocoder never replaces it. */
    isAddressManual: z.boolean(),
    /** An id of the rock vocabulary. */
    rockType: z.string().min(1).nullable(),
    /** The free-text rock description. */
    lithology: z.string(),
    chronoUnitId: z.string().min(1).nullable(),
    texture: z.string(),
    /** Null means not tested; "none" means tested, with no reaction. */
    hclTest: z.enum(HCL_RESULTS).nullable(),
    notes: z.string(),
    /** The number of the next automatic sample suffix (1 is "A"). It never decreases. */
    nextSampleNumber: z.int().min(1),
  })
  .refine((station) => (station.lat === null) === (station.lon === null), {
    message: "lat and lon must both be set or both be null",
    path: ["lon"],
  });

export type Station = z.infer<typeof stationSchema>;

/** Formats the automatic code of a station: 14 is "ST-014". */
export function formatStationCode(stationNumber: number): string {
  return `ST-${String(stationNumber).padStart(3, "0")}`;
}

/** Formats the code followed by the name, if there is one: "ST-014 Quarry north face". */
export function formatStationTitle(station: Pick<Station, "code" | "name">): string {
  return station.name ? `${station.code} ${station.name}` : station.code;
}
