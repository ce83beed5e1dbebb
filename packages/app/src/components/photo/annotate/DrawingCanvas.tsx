import {
  computeContainedSize,
  findNearestShape,
  translateShape,
  type AnnotationAction,
  type AnnotationShape,
  type Photo,
  type Point,
  type Size,
} from "@pendage/shared";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { MIN_TOUCH_SIZE } from "../../../theme";
import { AnnotationLayer } from "../AnnotationLayer";
import { PhotoImage } from "../PhotoImage";
import { createLineShape, DraftLine, DraggedShape, type LineStyle } from "./DraftShape";
import type { DrawingOptions } from "./drawingTools";
import { LabelSheet, type LabelTarget } from "./LabelSheet";
import { useDrawingGesture } from "./useDrawingGesture";

const TOUCH_RADIUS = MIN_TOUCH_SIZE / 2;

interface DrawingCanvasProps {
  photo: Photo;
  containerSize: Size;
  shapes: readonly AnnotationShape[];
  options: DrawingOptions;
  dispatch: (action: AnnotationAction) => void;
}

/** Shows a photo with its sketch, and turns each touch into an edit with the selected tool. */
export function DrawingCanvas({
  photo,
  containerSize,
  shapes,
  options,
  dispatch,
}: DrawingCanvasProps): ReactElement {
  const { tool, color, inkWidth } = options;
  const [draggedShape, setDraggedShape] = useState<AnnotationShape | null>(null);
  const [labelTarget, setLabelTarget] = useState<LabelTarget | null>(null);
  const contentSize = computeContainedSize(photo, containerSize);
  const longSide = Math.max(photo.width, photo.height);
  const isLineTool = tool.id === "pen" || tool.id === "arrow";
  const lineStyle: LineStyle = {
    kind: tool.id === "arrow" ? "arrow" : "stroke",
    color,
    width: Math.ceil(inkWidth.lineRatio * longSide),
  };

  function startTouch(point: Point, pixelsPerPoint: number): void {
    if (tool.id !== "move") return;
    setDraggedShape(findNearestShape(shapes, point, TOUCH_RADIUS * pixelsPerPoint));
  }

  function endTouch(points: Point[], pixelsPerPoint: number): void {
    if (draggedShape) setDraggedShape(null);
    const start = points[0];
    const end = points.at(-1);
    if (!start || !end) return;
    const tolerance = TOUCH_RADIUS * pixelsPerPoint;

    if (isLineTool) {
      const shape = createLineShape(lineStyle, points);
      if (shape && points.some(isInsideImage)) dispatch({ type: "add", shape });
    } else if (tool.id === "text") {
      const textShapes = shapes.filter((shape) => shape.kind === "text");
      const shape = findNearestShape(textShapes, end, tolerance / 2);
      const fontSize = Math.ceil(inkWidth.fontRatio * longSide);
      setLabelTarget(shape ?? { color, fontSize, center: end });
    } else if (tool.id === "erase") {
      const shape = findNearestShape(shapes, end, tolerance);
      if (shape) dispatch({ type: "delete", shape });
    } else {
      const shape = findNearestShape(shapes, start, tolerance);
      if (!shape || start === end || !isInsideImage(end)) return;
      const replacement = translateShape(shape, { x: end.x - start.x, y: end.y - start.y });
      dispatch({ type: "replace", shape, replacement });
    }
  }

  function isInsideImage({ x, y }: Point): boolean {
    return x >= 0 && x <= photo.width && y >= 0 && y <= photo.height;
  }

  const { gesture, zoomStyle, draftPoints, clearDraft } = useDrawingGesture(photo, containerSize, {
    onTouchStart: startTouch,
    onTouchEnd: endTouch,
  });

  // The draft is cleared after the render that draws its shape, so the line never blinks.
  useEffect(clearDraft);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessibilityLabel="Drawing area"
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.container]}
        >
          <Animated.View testID="drawing-page" style={[styles.page, contentSize, zoomStyle]}>
            <PhotoImage photo={photo} resolution="original" />
            <AnnotationLayer imageSize={photo} shapes={shapes} />
            {isLineTool && (
              <DraftLine imageSize={photo} draftPoints={draftPoints} lineStyle={lineStyle} />
            )}
            {draggedShape && (
              <DraggedShape
                imageSize={photo}
                draftPoints={draftPoints}
                shape={draggedShape}
                pointsPerPixel={contentSize.width / photo.width}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {labelTarget && (
        <LabelSheet
          target={labelTarget}
          imageSize={photo}
          dispatch={dispatch}
          onClose={() => setLabelTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  page: { overflow: "hidden", pointerEvents: "none" },
});
