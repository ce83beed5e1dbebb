/** Palette roles of a badge or a notice. */
export const TONE_COLORS = {
  neutral: { background: "surfaceVariant", foreground: "onSurfaceVariant" },
  success: { background: "primaryContainer", foreground: "onPrimaryContainer" },
  warning: { background: "warningContainer", foreground: "warning" },
  error: { background: "errorContainer", foreground: "error" },
} as const;

export type Tone = keyof typeof TONE_COLORS;
