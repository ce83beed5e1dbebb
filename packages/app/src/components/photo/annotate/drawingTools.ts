import type { IconName } from "../../ui";

export const DRAWING_TOOLS = [
  { id: "pen", label: "Pen", icon: "pencil-outline", hint: "One finger draws, two zoom" },
  { id: "arrow", label: "Arrow", icon: "arrow-forward-outline", hint: "Drag from tail to head" },
  { id: "text", label: "Text", icon: "text-outline", hint: "Tap to add or edit a label" },
  { id: "move", label: "Move", icon: "move-outline", hint: "Drag a mark to move it" },
  { id: "erase", label: "Erase", icon: "backspace-outline", hint: "Tap a mark to erase it" },
] as const satisfies readonly { id: string; label: string; icon: IconName; hint: string }[];

export type DrawingTool = (typeof DRAWING_TOOLS)[number];

/** Saturated hues that rock and vegetation rarely have, with black and white. Stored in files. */
export const INK_COLORS = {
  Yellow: "#FFE100",
  Red: "#FF2D2D",
  Magenta: "#FF3DDB",
  Cyan: "#00D5FF",
  White: "#FFFFFF",
  Black: "#111111",
} as const;

/** `lineRatio` and `fontRatio` are fractions of the image's long side. */
export const INK_WIDTHS = [
  { label: "Thin", lineRatio: 0.0035, fontRatio: 0.028 },
  { label: "Medium", lineRatio: 0.007, fontRatio: 0.04 },
  { label: "Thick", lineRatio: 0.014, fontRatio: 0.06 },
] as const;

export type InkWidth = (typeof INK_WIDTHS)[number];

export interface DrawingOptions {
  tool: DrawingTool;
  color: string;
  inkWidth: InkWidth;
}
