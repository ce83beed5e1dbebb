import type { AnnotationShape, Photo } from "@pendage/shared";
import isDeepEqual from "fast-deep-equal";
import { useEffect, useState } from "react";
import { useServices } from "../providers/ServicesContext";
import { readAnnotation } from "../services/annotationFiles";

export interface AnnotationState {
  status: "loading" | "ready" | "unreadable";
  shapes: readonly AnnotationShape[];
}

/** Loads the sketch of `photo`, and again when `updatedAt` changes. */
export function useAnnotation(photo: Pick<Photo, "annotationPath" | "updatedAt">): AnnotationState {
  const { fileStore } = useServices();
  const { annotationPath, updatedAt } = photo;
  const [state, setState] = useState<AnnotationState>({
    status: annotationPath === null ? "ready" : "loading",
    shapes: [],
  });

  useEffect(() => {
    if (annotationPath === null) return;
    let isCurrent = true;
    const updateState = (next: AnnotationState): void => {
      if (isCurrent) setState((previous) => (isDeepEqual(previous, next) ? previous : next));
    };
    readAnnotation(fileStore, { annotationPath }).then(
      (shapes) => updateState({ status: "ready", shapes }),
      () => updateState({ status: "unreadable", shapes: [] }),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileStore, annotationPath, updatedAt]);

  return annotationPath === null ? { status: "ready", shapes: [] } : state;
}
