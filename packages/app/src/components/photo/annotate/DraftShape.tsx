import {
  buildShapePath,
  type AnnotationShape,
  type LineShape,
  type Point,
  type Size,
} from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";
import { Path } from "react-native-svg";
import { AnnotationLayer, ImageSpaceSvg, ROUND_LINE_PROPS } from "../AnnotationLayer";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** An arrow shorter than this many line widths is a stray tap. */
const MIN_ARROW_LENGTH_IN_WIDTHS = 3;
/** Valid path data that draws nothing. */
const EMPTY_PATH = "M0 0";

export type LineStyle = Pick<LineShape, "kind" | "color" | "width">;

/** Returns the shape that a finger path draws, or null when it draws none. A worklet. */
export function createLineShape(
  { kind, color, width }: LineStyle,
  points: Point[],
): LineShape | null {
  "worklet";
  const start = points[0];
  const end = points[points.length - 1];
  if (!start || !end) return null;
  if (kind === "stroke") return { kind, color, width, points };
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  return length < MIN_ARROW_LENGTH_IN_WIDTHS * width ? null : { kind, color, width, start, end };
}

interface DraftProps {
  imageSize: Size;
  draftPoints: SharedValue<Point[]>;
}

/** The stroke or arrow under the finger. It follows `draftPoints` without a React render. */
export function DraftLine({
  imageSize,
  draftPoints,
  lineStyle,
}: DraftProps & { lineStyle: LineStyle }): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const shape = createLineShape(lineStyle, draftPoints.get());
    return { d: shape ? buildShapePath(shape) : EMPTY_PATH };
  });
  return (
    <ImageSpaceSvg imageSize={imageSize}>
      <AnimatedPath
        testID="draft-line"
        animatedProps={animatedProps}
        fill="none"
        stroke={lineStyle.color}
        strokeWidth={lineStyle.width}
        {...ROUND_LINE_PROPS}
      />
    </ImageSpaceSvg>
  );
}

interface DraggedShapeProps extends DraftProps {
  shape: AnnotationShape;
  /** Converts image pixels to the unzoomed layout. */
  pointsPerPixel: number;
}

/** A translucent copy of `shape` that follows the finger. */
export function DraggedShape({
  imageSize,
  draftPoints,
  shape,
  pointsPerPixel,
}: DraggedShapeProps): ReactElement {
  const dragStyle = useAnimatedStyle(() => {
    const points = draftPoints.get();
    const start = points[0] ?? { x: 0, y: 0 };
    const end = points[points.length - 1] ?? start;
    return {
      transform: [
        { translateX: (end.x - start.x) * pointsPerPixel },
        { translateY: (end.y - start.y) * pointsPerPixel },
      ],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.translucent, dragStyle]}>
      <AnnotationLayer imageSize={imageSize} shapes={[shape]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ translucent: { opacity: 0.7 } });
