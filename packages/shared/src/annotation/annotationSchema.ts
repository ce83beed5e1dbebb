import { z } from "zod";

const ANNOTATION_VERSION = 1;

const pointSchema = z.object({ x: z.number(), y: z.number() });
const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);
const lineFields = { color: colorSchema, width: z.number().positive() };

/** Every position and length is in pixels of the upright original image. */
const shapeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("stroke"), ...lineFields, points: z.array(pointSchema).min(1) }),
  z.object({ kind: z.literal("arrow"), ...lineFields, start: pointSchema, end: pointSchema }),
  z.object({
    kind: z.literal("text"),
    color: colorSchema,
    fontSize: z.number().positive(),
    center: pointSchema,
    text: z.string().min(1),
  }),
]);

export const annotationSchema = z.object({
  version: z.literal(ANNOTATION_VERSION),
  /** In drawing order. */
  shapes: z.array(shapeSchema),
});

export type AnnotationShape = z.infer<typeof shapeSchema>;
export type TextShape = Extract<AnnotationShape, { kind: "text" }>;
export type LineShape = Exclude<AnnotationShape, TextShape>;

/** Parses the content of an annotation file. Throws when `json` is not a valid annotation. */
export function parseAnnotation(json: string): AnnotationShape[] {
  return annotationSchema.parse(JSON.parse(json)).shapes;
}

// Shapes are immutable and the file is rewritten after every edit, so each is serialized once.
const shapeJsonCache = new WeakMap<AnnotationShape, string>();

function serializeShape(shape: AnnotationShape): string {
  const cachedJson = shapeJsonCache.get(shape);
  if (cachedJson) return cachedJson;
  const json = JSON.stringify(shape);
  shapeJsonCache.set(shape, json);
  return json;
}

export function serializeAnnotation(shapes: readonly AnnotationShape[]): string {
  return `{"version":${ANNOTATION_VERSION},"shapes":[${shapes.map(serializeShape).join(",")}]}`;
}
