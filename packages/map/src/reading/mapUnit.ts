import {
  findChronoUnitByName,
  findChronoUnitForRange,
  type AgeRange,
  type ChronoUnit,
} from "@pendage/shared";
import { z } from "zod";

export interface SourceMap {
  title: string;
  authors: string;
  year: string;
  /** An HTTP or HTTPS address, or null. */
  url: string | null;
}

/** A legend entry of the world geological map. Unknown text fields are empty. */
export interface MapUnit {
  /** Equal for all polygons of one legend entry. */
  id: string;
  name: string;
  ageLabel: string;
  ageRange: AgeRange | null;
  /** The lowest-ranked chart unit that contains `ageRange`. */
  chronoUnit: ChronoUnit | null;
  lithology: string;
  minorLithology: string;
  description: string;
  /** The fill colour on the map. */
  colorHex: string;
  source: SourceMap;
}

const UNKNOWN_AGE_COLOR = "#777777";

const textSchema = z.union([z.string().trim(), z.number().transform(String)]).catch("");
const ageSchema = z.number().min(0).nullable().catch(null);

/** Tiles come from a server that the user can change, so any property may be absent or invalid. */
const propertiesSchema = z.object({
  legend_id: textSchema,
  name: textSchema,
  age: textSchema,
  lith: textSchema,
  descrip: textSchema,
  comments: textSchema,
  color: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .catch(UNKNOWN_AGE_COLOR),
  b_int: textSchema,
  t_int: textSchema,
  best_age_bottom: ageSchema,
  best_age_top: ageSchema,
  ref_name: textSchema,
  ref_title: textSchema,
  ref_authors: textSchema,
  ref_year: textSchema,
  ref_url: z
    .string()
    .trim()
    .regex(/^https?:\/\/\S+$/i)
    .nullable()
    .catch(null),
});

type UnitProperties = z.infer<typeof propertiesSchema>;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Prefers the chart's names and boundaries: the tiles carry the numbers of an older chart. */
function readAge(
  properties: UnitProperties,
): Pick<MapUnit, "ageLabel" | "ageRange" | "chronoUnit"> {
  const oldest = findChronoUnitByName(properties.b_int);
  const youngest = findChronoUnitByName(properties.t_int);
  const startMa = oldest?.startMa ?? properties.best_age_bottom;
  const endMa = youngest?.endMa ?? properties.best_age_top;
  if (startMa === null || endMa === null || startMa < endMa) {
    const isUnknown = /^(unknown|undifferentiated)$/i.test(properties.age);
    const ageLabel = isUnknown ? "" : capitalizeText(properties.age);
    return { ageLabel, ageRange: null, chronoUnit: null };
  }
  const ageRange = { startMa, endMa };
  if (oldest && oldest === youngest) return { ageLabel: oldest.name, ageRange, chronoUnit: oldest };
  return {
    ageLabel:
      oldest && youngest ? `${oldest.name} to ${youngest.name}` : capitalizeText(properties.age),
    ageRange,
    chronoUnit: findChronoUnitForRange(ageRange),
  };
}

/** Reads plain text, or the form "Major:{limestone}, Minor{marl,sandstone}". */
function readLithology(text: string): Pick<MapUnit, "lithology" | "minorLithology"> {
  const readList = (pattern: RegExp): string | undefined =>
    pattern.exec(text)?.[1]?.replace(/\s*,\s*/g, ", ");
  const major = readList(/Major:?\s*\{([^}]*)\}/i);
  const minor = readList(/Minor:?\s*\{([^}]*)\}/i);
  const lithology = major ?? (minor === undefined ? text : "");
  return { lithology: capitalizeText(lithology), minorLithology: minor ?? "" };
}

/** Converts the properties of a feature of the tile layer `units`. */
export function parseMapUnit(featureProperties: Record<string, unknown>): MapUnit {
  const properties = propertiesSchema.parse(featureProperties);
  const age = readAge(properties);
  const rocks = readLithology(properties.lith);
  const name = properties.name || `${age.ageLabel} ${rocks.lithology.toLowerCase()}`.trim();
  return {
    id: properties.legend_id || [name, age.ageLabel, properties.lith, properties.color].join("|"),
    name: capitalizeText(name) || "Unnamed unit",
    ...age,
    ...rocks,
    description: [properties.descrip, properties.comments]
      .filter(Boolean)
      .map(capitalizeText)
      .join("\n"),
    colorHex: properties.color,
    source: {
      title: properties.ref_title || properties.ref_name,
      authors: properties.ref_authors.replace(/,$/, ""),
      year: properties.ref_year,
      url: properties.ref_url,
    },
  };
}
