import type { AnnotationShape } from "./annotationSchema";

const MAX_UNDO_COUNT = 100;

type Shapes = readonly AnnotationShape[];

export interface AnnotationHistory {
  shapes: Shapes;
  /** Earlier values of `shapes`, the latest last. */
  undoStack: readonly Shapes[];
  redoStack: readonly Shapes[];
}

export type AnnotationAction =
  | { type: "add"; shape: AnnotationShape }
  | { type: "replace"; shape: AnnotationShape; replacement: AnnotationShape }
  | { type: "delete"; shape: AnnotationShape }
  | { type: "undo" }
  | { type: "redo" };

export function createAnnotationHistory(shapes: Shapes): AnnotationHistory {
  return { shapes, undoStack: [], redoStack: [] };
}

function pushShapes(history: AnnotationHistory, shapes: Shapes): AnnotationHistory {
  const undoStack = [...history.undoStack, history.shapes].slice(-MAX_UNDO_COUNT);
  return { shapes, undoStack, redoStack: [] };
}

export function reduceAnnotationHistory(
  history: AnnotationHistory,
  action: AnnotationAction,
): AnnotationHistory {
  const { shapes, undoStack, redoStack } = history;
  switch (action.type) {
    case "add":
      return pushShapes(history, [...shapes, action.shape]);
    case "replace":
      return pushShapes(
        history,
        shapes.map((shape) => (shape === action.shape ? action.replacement : shape)),
      );
    case "delete":
      return pushShapes(
        history,
        shapes.filter((shape) => shape !== action.shape),
      );
    case "undo": {
      const previous = undoStack.at(-1);
      if (!previous) return history;
      return {
        shapes: previous,
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, shapes],
      };
    }
    case "redo": {
      const next = redoStack.at(-1);
      if (!next) return history;
      return { shapes: next, undoStack: [...undoStack, shapes], redoStack: redoStack.slice(0, -1) };
    }
  }
}
