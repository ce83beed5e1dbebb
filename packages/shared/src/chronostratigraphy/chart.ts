import { groupItems } from "../common";
import { CHART_ROWS } from "./chartTable";
import { CHRONO_RANKS, type ChronoUnit } from "./chronoUnit";

/** Returns the ICS identifier of a unit: "UpperJurassic", "CambrianStage10". */
function createUnitId(name: string): string {
  const prefix = /^(Stage|Series) /.test(name) ? "Cambrian" : "";
  return prefix + name.replaceAll(" ", "");
}

function buildUnits(): ChronoUnit[] {
  const units: ChronoUnit[] = [];
  const latestChildByParent = new Map<ChronoUnit | undefined, ChronoUnit>();
  let lineage: ChronoUnit[] = [];
  for (const [rank, name, nameFr, colorHex, startMa, startUncertainty] of CHART_ROWS) {
    lineage = lineage.filter(
      (unit) => CHRONO_RANKS.indexOf(unit.rank) < CHRONO_RANKS.indexOf(rank),
    );
    const parent = lineage.at(-1);
    const unit: ChronoUnit = {
      id: createUnitId(name),
      name,
      nameFr,
      rank,
      parentId: parent?.id ?? null,
      colorHex,
      startMa,
      endMa: latestChildByParent.get(parent)?.startMa ?? parent?.endMa ?? 0,
      startUncertaintyMa: typeof startUncertainty === "number" ? startUncertainty : null,
      isStartApproximate: startUncertainty === "approximate",
    };
    latestChildByParent.set(parent, unit);
    lineage.push(unit);
    units.push(unit);
  }
  return units;
}

/** Every unit, youngest first, each parent before its children. */
export const CHRONO_UNITS: readonly ChronoUnit[] = buildUnits();

const UNIT_BY_ID = new Map(CHRONO_UNITS.map((unit) => [unit.id, unit]));
const CHILDREN_BY_PARENT_ID = groupItems(CHRONO_UNITS, (unit) => unit.parentId);

/** Returns null when `id` is null or names no unit of this version of the chart. */
export function getChronoUnit(id: string | null): ChronoUnit | null {
  return id === null ? null : (UNIT_BY_ID.get(id) ?? null);
}

/** Returns the children of a unit, youngest first. A null `parentId` gives the roots. */
export function getChronoChildren(parentId: string | null): readonly ChronoUnit[] {
  return CHILDREN_BY_PARENT_ID.get(parentId) ?? [];
}

/** Returns the ancestors of `unit` from the root down, followed by `unit`. */
export function getChronoLineage(unit: ChronoUnit): ChronoUnit[] {
  const parent = getChronoUnit(unit.parentId);
  return parent ? [...getChronoLineage(parent), unit] : [unit];
}

/** Returns the units that a tree shows when exactly the units in `expandedIds` are open. */
export function listVisibleChronoUnits(
  expandedIds: ReadonlySet<string>,
  parentId: string | null = null,
): ChronoUnit[] {
  return getChronoChildren(parentId).flatMap((unit) =>
    expandedIds.has(unit.id) ? [unit, ...listVisibleChronoUnits(expandedIds, unit.id)] : [unit],
  );
}
