import { clampLatitude, computeBoundsCenter, computeLongitudeSpan } from "@pendage/map";
import { MAX_AREA_TILE_COUNT, MERCATOR_EXTENT_M } from "@pendage/map";
import type { Bounds, DownloadPlan, DownloadRefusal, LayerPlan } from "@pendage/map";
import { findNearestTown, formatByteCount, formatCount, formatDistance } from "@pendage/shared";
import { formatCoordinates, formatInteger, type LengthUnit, toRadians } from "@pendage/shared";

/** The first zoom of each level, finest first. */
const ZOOM_LEVELS: [minZoom: number, label: string][] = [
  [17, "Close detail"],
  [16, "Outcrop"],
  [14, "Walking"],
  [12, "Valley"],
  [9, "Region"],
  [6, "Country"],
  [3, "Continent"],
];

export function describeZoom(zoom: number): string {
  return ZOOM_LEVELS.find(([minZoom]) => zoom >= minZoom)?.[1] ?? "World";
}

/** Returns the town nearest to the centre of `bounds`, or else the coordinates of that centre. */
export function suggestAreaName(bounds: Bounds): string {
  const center = computeBoundsCenter(bounds);
  return findNearestTown(center)?.name ?? formatCoordinates(center, "decimal");
}

/** Formats the width at the middle latitude and the height: "2.3 km × 1.5 km". */
export function formatBoundsSize(bounds: Bounds, lengthUnit: LengthUnit): string {
  const metresPerDegree = MERCATOR_EXTENT_M / 360;
  const latitudeScale = Math.cos(toRadians(computeBoundsCenter(bounds).lat));
  const widthM = computeLongitudeSpan(bounds) * latitudeScale * metresPerDegree;
  const heightM = (clampLatitude(bounds[3]) - clampLatitude(bounds[1])) * metresPerDegree;
  return `${formatDistance(widthM, lengthUnit)} × ${formatDistance(heightM, lengthUnit)}`;
}

export function describeLayerPlan(layerPlan: LayerPlan, requestedMaxZoom: number): string {
  const { mapLayer, extents, tileCount, emptyReason } = layerPlan;
  if (emptyReason === "outsideBounds") return "Nothing in this area";
  if (emptyReason === "belowMinZoom") {
    const firstZoom = Math.min(...mapLayer.parts.map((part) => part.minZoom));
    return `Nothing in this range: starts at zoom ${firstZoom}`;
  }
  const finestZoom = Math.max(...extents.map((extent) => extent.maxZoom));
  const tiles = formatCount(tileCount, "tile");
  return finestZoom < requestedMaxZoom ? `To zoom ${finestZoom}, its finest · ${tiles}` : tiles;
}

export function describeRefusal(refusal: DownloadRefusal, plan: DownloadPlan): string {
  switch (refusal.kind) {
    case "noTiles":
      return "Nothing to download. Choose a layer that covers this area and these zooms.";
    case "tileLimit":
      return `Too large: one area holds at most ${formatInteger(MAX_AREA_TILE_COUNT)} tiles.`;
    case "storage":
      return `Not enough free space for ${formatByteCount(plan.estimatedByteCount)} and your notes.`;
    case "layerTerms": {
      const { maxTileCount, maxByteCount } = refusal.layer.downloadTerms;
      const limits = [
        maxTileCount && formatCount(maxTileCount, "tile"),
        maxByteCount && formatByteCount(maxByteCount),
      ];
      return `Too large: ${refusal.layer.name} allows ${limits.filter(Boolean).join(" or ")} per download.`;
    }
  }
}
