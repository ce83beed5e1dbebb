import { groupItems } from "../common";
import { computePole, type LineAttitude } from "../orientation";
import {
  LINE_TYPES,
  PLANE_TYPES,
  type NetType,
  type StructureAttitude,
  type StructureType,
} from "../schemas";
import { STRUCTURE_STYLES } from "../structures";
import { projectLine, type NetPoint } from "./projection";

/** One population for plotting and statistics. Different structures are never pooled. */
export interface StructureGroup<Attitude extends StructureAttitude = StructureAttitude> {
  key: string;
  label: string;
  kind: StructureAttitude["kind"];
  structureType: StructureType;
  attitudes: Attitude[];
  /** The plotted direction of each of `attitudes`. */
  lines: LineAttitude[];
}

const GROUP_TYPES = [
  ...PLANE_TYPES.map((structureType) => ({ kind: "plane" as const, structureType })),
  ...LINE_TYPES.map((structureType) => ({ kind: "line" as const, structureType })),
];

type GroupType = Pick<StructureGroup, "kind" | "structureType">;

/** The key includes `kind`, because "other" is both a plane type and a line type. */
function getGroupKey({ kind, structureType }: GroupType): string {
  return `${kind}-${structureType}`;
}

function getGroupLabel({ kind, structureType }: GroupType): string {
  return structureType === "other" ? `Other ${kind}` : STRUCTURE_STYLES[structureType].label;
}

/** Returns the direction that represents `attitude` as a point: a line itself, or a plane's pole. */
export function getPlottedLine(attitude: StructureAttitude): LineAttitude {
  return attitude.kind === "plane" ? computePole(attitude) : attitude;
}

/** Groups `attitudes` by structure type, planes before lines. No group is empty. */
export function groupStructures<Attitude extends StructureAttitude>(
  attitudes: readonly Attitude[],
): StructureGroup<Attitude>[] {
  const attitudesByKey = groupItems(attitudes, getGroupKey);
  return GROUP_TYPES.flatMap((groupType) => {
    const key = getGroupKey(groupType);
    const members = attitudesByKey.get(key);
    if (!members) return [];
    const lines = members.map(getPlottedLine);
    return [{ ...groupType, key, label: getGroupLabel(groupType), attitudes: members, lines }];
  });
}

/** Returns the `attitudes` plotted within `maxDistance` net units of `point`, nearest first. */
export function findAttitudesNear<Attitude extends StructureAttitude>(
  attitudes: readonly Attitude[],
  point: NetPoint,
  netType: NetType,
  maxDistance: number,
): Attitude[] {
  return attitudes
    .map((attitude) => {
      const { x, y } = projectLine(getPlottedLine(attitude), netType);
      return { attitude, distance: Math.hypot(x - point.x, y - point.y) };
    })
    .filter(({ distance }) => distance <= maxDistance)
    .sort((a, b) => a.distance - b.distance)
    .map(({ attitude }) => attitude);
}
