import type { ReactElement, ReactNode } from "react";
import { PixelRatio, View } from "react-native";

interface ScaledPreviewProps {
  pixelWidth: number;
  pixelHeight: number;
  /** The width on screen, in points. */
  displayWidth: number;
  children: ReactNode;
}

/** Lays `children` out at the pixel size that `rasterizeSvg` should return, and scales them to fit. */
export function ScaledPreview(props: ScaledPreviewProps): ReactElement {
  const width = props.pixelWidth / PixelRatio.get();
  const height = props.pixelHeight / PixelRatio.get();
  const scale = props.displayWidth / width;
  return (
    <View style={{ width: props.displayWidth, height: height * scale, overflow: "hidden" }}>
      <View style={{ width, height, transformOrigin: "left top", transform: [{ scale }] }}>
        {props.children}
      </View>
    </View>
  );
}
