export * from "./annotationHistory";
export * from "./annotationSchema";
export * from "./annotationSvg";
export * from "./geometry";
export * from "./shapeDrawing";
export * from "./shapeEditing";
