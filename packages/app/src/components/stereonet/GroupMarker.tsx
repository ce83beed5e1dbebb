import { buildLegendMarker, type StructureGroup } from "@pendage/shared";
import type { ReactElement } from "react";
import { FigureView, useFigurePalette } from "./FigureView";

const SIZE = 16;

/** The marker that stands for `group` on the net. */
export function GroupMarker({ group }: { group: StructureGroup }): ReactElement {
  const marker = buildLegendMarker(group, { x: SIZE / 2, y: SIZE / 2 }, useFigurePalette());
  return <FigureView figure={{ width: SIZE, height: SIZE, paths: [marker], texts: [] }} />;
}
