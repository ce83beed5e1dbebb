import type { AreaGroup, LayerCatalog, StopReason, TileArea } from "@pendage/map";
import { formatCount } from "@pendage/shared";
import { format } from "date-fns";
import type { IconName, Tone } from "../ui";

export interface AreaStatus {
  badge: { label: string; tone: Tone; icon?: IconName };
  /** What happens next, beside the badge. */
  hint: string | null;
  action: "Pause" | "Resume" | "Retry" | null;
  /** One sentence per layer that needs attention. */
  problems: string[];
}

const STOP_MESSAGES: Record<StopReason, string | null> = {
  paused: null,
  offline: null,
  missingTiles: "some tiles are no longer on this phone",
  storageError: "the tiles could not be saved. Free some space on the phone",
  byteLimit: "the publisher’s size limit was reached. Save a smaller area",
  unreachable: "the server did not answer",
  invalidContent: "a web page came instead of the map. If this Wi-Fi has a login page, sign in",
  refused: "the server refused the request",
  serverError: "the server reported an error",
};

/** Returns the name that the layers sheet gives to the tiles of `area`. */
function getLayerName(area: TileArea, catalog: LayerCatalog): string {
  const mapLayer = catalog.mapLayers.find((layer) =>
    layer.parts.some((part) => part.tileLayer.id === area.layerId),
  );
  return mapLayer?.name ?? area.layer.name;
}

export function listLayerNames(group: AreaGroup, catalog: LayerCatalog): string[] {
  return [...new Set(group.areas.map((area) => getLayerName(area, catalog)))];
}

function isOutdated(area: TileArea, catalog: LayerCatalog): boolean {
  const currentLayer = catalog.tileLayers.find((layer) => layer.id === area.layerId);
  return currentLayer?.urlTemplate !== area.layer.urlTemplate;
}

function describeProblem(area: TileArea, catalog: LayerCatalog): string | null {
  if (isOutdated(area, catalog))
    return "the layer’s address was changed or removed, so these tiles are not shown";
  if (area.status === "done") return area.bytes === 0 ? "the server has no map here" : null;
  if (area.status === "downloading" && area.retryAtMs !== null) {
    return `the server asked for a break. Continues at ${format(area.retryAtMs, "HH:mm")}`;
  }
  return area.stopReason && STOP_MESSAGES[area.stopReason];
}

/** Returns one sentence per distinct problem, naming its layers unless all have it. */
function listProblems(group: AreaGroup, catalog: LayerCatalog): string[] {
  const problems = new Set(group.areas.flatMap((area) => describeProblem(area, catalog) ?? []));
  return [...problems].map((problem) => {
    const areas = group.areas.filter((area) => describeProblem(area, catalog) === problem);
    const layerNames = listLayerNames({ ...group, areas }, catalog);
    return layerNames.length === listLayerNames(group, catalog).length
      ? `${problem.charAt(0).toUpperCase()}${problem.slice(1)}.`
      : `${layerNames.join(", ")}: ${problem}.`;
  });
}

function describeStoppedGroup(group: AreaGroup): Omit<AreaStatus, "problems"> {
  const reasons = group.areas.flatMap((area) => area.stopReason ?? []);
  if (reasons.includes("paused")) {
    return { badge: { label: "Paused", tone: "neutral" }, hint: null, action: "Resume" };
  }
  const badge: AreaStatus["badge"] =
    group.status === "failed"
      ? { label: "Failed", tone: "error" }
      : { label: "Partial", tone: "warning" };
  if (reasons.includes("offline")) {
    return { badge, hint: "Resumes when you are back online", action: null };
  }
  return {
    badge,
    hint: `${formatCount(group.tileCount - group.storedTileCount, "tile")} missing`,
    action: reasons.every((reason) => reason === "byteLimit") ? null : "Retry",
  };
}

export function describeAreaStatus(group: AreaGroup, catalog: LayerCatalog): AreaStatus {
  const problems = listProblems(group, catalog);
  switch (group.status) {
    case "done": {
      const badge: AreaStatus["badge"] = group.areas.some((area) => isOutdated(area, catalog))
        ? { label: "Out of date", tone: "warning" }
        : { label: "Ready offline", tone: "success", icon: "checkmark-circle" };
      return { badge, hint: null, action: null, problems };
    }
    case "queued":
      return {
        badge: { label: "Waiting", tone: "neutral" },
        hint: null,
        action: "Pause",
        problems,
      };
    case "downloading": {
      const hint =
        group.failedTileCount > 0 ? `${formatCount(group.failedTileCount, "tile")} failed` : null;
      const badge = { label: "Downloading", tone: "neutral", icon: "arrow-down-circle" } as const;
      return { badge, hint, action: "Pause", problems };
    }
    default:
      return { ...describeStoppedGroup(group), problems };
  }
}
