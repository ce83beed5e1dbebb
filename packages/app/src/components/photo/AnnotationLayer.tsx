import {
  buildShapePath,
  computeTextLayout,
  type AnnotationShape,
  type Size,
} from "@pendage/shared";
import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path, Text as SvgText } from "react-native-svg";
import { FONT_FAMILY } from "../../theme";

/** A native SVG view repaints whole, so a new shape repaints at most this many. */
const SHAPES_PER_SURFACE = 100;

export const ROUND_LINE_PROPS = { strokeLinecap: "round", strokeLinejoin: "round" } as const;

export const ShapeElement = memo(function ShapeElement({ shape }: { shape: AnnotationShape }) {
  if (shape.kind !== "text") {
    return (
      <Path
        testID={`shape-${shape.kind}`}
        d={buildShapePath(shape)}
        fill="none"
        stroke={shape.color}
        strokeWidth={shape.width}
        {...ROUND_LINE_PROPS}
      />
    );
  }
  const { anchor, outlineColor, outlineWidth } = computeTextLayout(shape);
  const textProps = {
    ...anchor,
    fill: shape.color,
    fontFamily: `${FONT_FAMILY.bold}, sans-serif`,
    fontSize: shape.fontSize,
    textAnchor: "middle",
  } as const;
  return (
    <G testID="shape-text">
      <SvgText
        {...textProps}
        stroke={outlineColor}
        strokeWidth={outlineWidth}
        {...ROUND_LINE_PROPS}
      >
        {shape.text}
      </SvgText>
      <SvgText {...textProps}>{shape.text}</SvgText>
    </G>
  );
});

interface ImageSpaceSvgProps {
  imageSize: Size;
  children: ReactNode;
}

/** Fills its parent, which has the aspect ratio of the image, and draws in image pixels. */
export function ImageSpaceSvg({ imageSize, children }: ImageSpaceSvgProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${imageSize.width} ${imageSize.height}`}
      style={styles.surface}
    >
      {children}
    </Svg>
  );
}

interface AnnotationLayerProps {
  imageSize: Size;
  shapes: readonly AnnotationShape[];
}

const ShapeSurface = memo(
  function ShapeSurface({ imageSize, shapes }: AnnotationLayerProps) {
    return (
      <ImageSpaceSvg imageSize={imageSize}>
        {shapes.map((shape, index) => (
          <ShapeElement key={index} shape={shape} />
        ))}
      </ImageSpaceSvg>
    );
  },
  (previous, next) =>
    previous.imageSize.width === next.imageSize.width &&
    previous.imageSize.height === next.imageSize.height &&
    previous.shapes.length === next.shapes.length &&
    previous.shapes.every((shape, index) => shape === next.shapes[index]),
);

/** Draws a sketch over its parent, which has the aspect ratio of the image. */
export function AnnotationLayer({ imageSize, shapes }: AnnotationLayerProps): ReactElement[] {
  return Array.from({ length: Math.ceil(shapes.length / SHAPES_PER_SURFACE) }, (_, index) => (
    <ShapeSurface
      key={index}
      imageSize={imageSize}
      shapes={shapes.slice(index * SHAPES_PER_SURFACE, (index + 1) * SHAPES_PER_SURFACE)}
    />
  ));
}

const styles = StyleSheet.create({
  surface: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
