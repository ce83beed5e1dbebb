import { z } from "zod";
import { buildLayerPart } from "./builtInLayers";
import type { MapLayer } from "./mapLayer";
import type { TileLayer } from "./tileLayer";
import { findTemplateError, getTemplateHost, normalizeTemplate } from "./urlTemplate";

const MAX_CUSTOM_ZOOM = 22;
const ZOOM_MESSAGE = `Zoom must be a whole number from 0 to ${MAX_CUSTOM_ZOOM}`;
const zoomSchema = z.int(ZOOM_MESSAGE).min(0, ZOOM_MESSAGE).max(MAX_CUSTOM_ZOOM, ZOOM_MESSAGE);

export const urlTemplateSchema = z
  .string()
  .transform(normalizeTemplate)
  .superRefine((template, context) => {
    const message = findTemplateError(template);
    if (message) context.addIssue({ code: "custom", message });
  });

/** A raster layer that the user added. The messages are shown in its form. */
export const customLayerSchema = z
  .object({
    id: z.string().regex(/^custom-[a-z0-9-]+$/),
    name: z.string().trim().min(1, "A layer needs a name"),
    urlTemplate: urlTemplateSchema,
    minZoom: zoomSchema,
    maxZoom: zoomSchema,
    creditText: z.string().trim(),
  })
  .refine((layer) => layer.minZoom <= layer.maxZoom, {
    message: "The last zoom cannot be below the first",
    path: ["maxZoom"],
  });

export type CustomLayer = z.infer<typeof customLayerSchema>;

export function buildCustomTileLayer(layer: CustomLayer): TileLayer {
  const hostName = getTemplateHost(layer.urlTemplate);
  return {
    id: layer.id,
    name: layer.name,
    scaleLabel: null,
    urlTemplate: layer.urlTemplate,
    format: /jpe?g/i.test(layer.urlTemplate) ? "jpeg" : "png",
    content: "image",
    minZoom: layer.minZoom,
    maxZoom: layer.maxZoom,
    bounds: null,
    scaleBandMaxZooms: [],
    averageTileByteCount: 30_000,
    credit: {
      text: layer.creditText || hostName,
      terms: `Your own layer, from ${hostName}. Check its publisher's terms before you download an area.`,
      url: null,
    },
    downloadTerms: {
      parallelRequestCount: 2,
      maxRequestsPerSecond: null,
      maxTileCount: null,
      maxByteCount: null,
      shouldRetryNotFound: false,
    },
  };
}

export function buildCustomMapLayer(layer: CustomLayer): MapLayer {
  const tileLayer = buildCustomTileLayer(layer);
  return {
    id: layer.id,
    role: "overlay",
    name: layer.name,
    shortName: layer.name,
    description: getTemplateHost(layer.urlTemplate),
    parts: [buildLayerPart(tileLayer)],
    coverage: "world",
    credit: tileLayer.credit,
    defaultOpacity: 0.8,
    isCustom: true,
  };
}
