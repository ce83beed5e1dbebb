import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";

/** The directory name of the one bundled font. */
export const FONT_STACK = "noto-sans";

/** The native components read an array that starts with a string as an expression. */
export const TEXT_FONT: ExpressionSpecification = ["literal", [FONT_STACK]];

/**
 * Matches features whose `property` is one of `values`. iOS converts each filter to an
 * NSPredicate, for which `any` and `==` have direct equivalents.
 */
export function matchProperty(property: string, values: string[]): ExpressionSpecification {
  return [
    "any",
    ...values.map((value): ExpressionSpecification => ["==", ["get", property], value]),
  ];
}

/** Interpolates linearly between `[cameraZoom, value]` stops. */
export function interpolateByZoom(...stops: [number, number][]): ExpressionSpecification {
  return ["interpolate", ["linear"], ["zoom"], ...stops.flat()];
}
