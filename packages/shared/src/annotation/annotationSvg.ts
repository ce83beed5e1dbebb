import { escapeXml } from "../common";
import type { AnnotationShape } from "./annotationSchema";
import type { Size } from "./geometry";
import { buildShapePath, computeTextLayout } from "./shapeDrawing";

function renderShape(shape: AnnotationShape): string {
  if (shape.kind !== "text") {
    return `<path d="${buildShapePath(shape)}" stroke="${shape.color}" stroke-width="${shape.width}"/>`;
  }
  const { anchor, outlineColor, outlineWidth } = computeTextLayout(shape);
  const attributes = `x="${anchor.x}" y="${anchor.y}" font-size="${shape.fontSize}" fill="${shape.color}"`;
  const text = escapeXml(shape.text);
  return (
    `<text ${attributes} stroke="${outlineColor}" stroke-width="${outlineWidth}">${text}</text>` +
    `<text ${attributes}>${text}</text>`
  );
}

/**
 * Returns a standalone `<svg>` of the image at `imageUri` with `shapes` over it. The size is that of
 * the original, even when `imageUri` is a thumbnail. The element has a viewBox and no fixed size.
 */
export function renderAnnotatedPhotoSvg(
  imageUri: string,
  { width, height }: Size,
  shapes: readonly AnnotationShape[],
): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" fill="none"`,
    ` stroke-linecap="round" stroke-linejoin="round" text-anchor="middle"`,
    ` font-family="Inter, Helvetica, Arial, sans-serif" font-weight="700">`,
    `<image href="${escapeXml(imageUri)}" width="${width}" height="${height}"/>`,
    ...shapes.map(renderShape),
    "</svg>",
  ].join("");
}
