import { z } from "zod";
import { findTemplateError } from "./urlTemplate";

/** West, south, east and north, in WGS 84 degrees. */
export type Bounds = [west: number, south: number, east: number, north: number];

const longitudeSchema = z.number().min(-180).max(180);
const latitudeSchema = z.number().min(-90).max(90);
const zoomSchema = z.int().min(0).max(22);

const creditSchema = z.object({
  /** The line that stays on the map. */
  text: z.string().min(1),
  /** The publisher's terms, one tap away. */
  terms: z.string().min(1),
  url: z.url().nullable(),
});

const downloadTermsSchema = z.object({
  parallelRequestCount: z.int().min(1),
  /** The limits below are null where the publisher sets none. */
  maxRequestsPerSecond: z.number().positive().nullable(),
  maxTileCount: z.int().positive().nullable(),
  maxByteCount: z.int().positive().nullable(),
  /** True when the server also answers 404 under load, so a 404 is retried once. */
  shouldRetryNotFound: z.boolean(),
});

/** One tile set at one address: EPSG:3857, XYZ rows, 256 px rasters. Zooms are tile zooms. */
export const tileLayerSchema = z
  .object({
    /** Also the directory name of its stored tiles. */
    id: z.string().regex(/^[a-z0-9][a-z0-9-]*$/),
    name: z.string().min(1),
    /** A short form of the map scale, such as "1:50,000". */
    scaleLabel: z.string().nullable(),
    urlTemplate: z.string().refine((template) => findTemplateError(template) === null),
    format: z.enum(["png", "jpeg", "mvt"]),
    /** What the style builder draws: an image, or one of two vector schemas. */
    content: z.enum(["image", "topography", "geology"]),
    minZoom: zoomSchema,
    maxZoom: zoomSchema,
    /** Null means worldwide. */
    bounds: z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]).nullable(),
    /**
     * The last zoom of each scale band, ascending. Each band holds different maps, and its tiles
     * are empty where no map of that scale exists. Empty for a layer without bands.
     */
    scaleBandMaxZooms: z.array(zoomSchema),
    /** For the size estimate of a download. */
    averageTileByteCount: z.int().positive(),
    credit: creditSchema,
    downloadTerms: downloadTermsSchema,
  })
  .refine((layer) => layer.minZoom <= layer.maxZoom, "minZoom must not exceed maxZoom")
  .refine(
    (layer) => (layer.format === "mvt") === (layer.content !== "image"),
    "format must be mvt exactly when content is a vector schema",
  );

export type Credit = z.infer<typeof creditSchema>;
export type DownloadTerms = z.infer<typeof downloadTermsSchema>;
export type TileLayer = z.infer<typeof tileLayerSchema>;
