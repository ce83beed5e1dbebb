import {
  createAnnotationHistory,
  reduceAnnotationHistory,
  type AnnotationAction,
  type AnnotationHistory,
  type AnnotationShape,
} from "@pendage/shared";
import { useCallback, useEffect, useReducer, useState } from "react";
import { useServices } from "../../../providers/ServicesContext";
import { writeAnnotation } from "../../../services/annotationFiles";
import { describeWriteError } from "../../../services/writeNotebook";

interface SavedAnnotationHistory {
  history: AnnotationHistory;
  dispatch: (action: AnnotationAction) => void;
  /** Why the latest write failed, for the user. Null when it succeeded. */
  saveError: string | null;
  saveShapes: () => void;
}

/** Holds the sketch being edited, and writes it after every edit so that a kill loses nothing. */
export function useAnnotationHistory(
  photoId: string,
  initialShapes: readonly AnnotationShape[],
): SavedAnnotationHistory {
  const services = useServices();
  const [history, dispatch] = useReducer(
    reduceAnnotationHistory,
    initialShapes,
    createAnnotationHistory,
  );
  const [saveError, setSaveError] = useState<string | null>(null);
  const isEdited = history.undoStack.length + history.redoStack.length > 0;

  const saveShapes = useCallback(() => {
    writeAnnotation(services, photoId, history.shapes).then(
      () => setSaveError(null),
      (error: unknown) => setSaveError(describeWriteError(error)),
    );
  }, [services, photoId, history.shapes]);

  useEffect(() => {
    if (isEdited) saveShapes();
  }, [isEdited, saveShapes]);

  return { history, dispatch, saveError, saveShapes };
}
