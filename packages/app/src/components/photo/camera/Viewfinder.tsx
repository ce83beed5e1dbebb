import { clampNumber, computeContainedSize } from "@pendage/shared";
import Slider from "@react-native-community/slider";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import { useServices } from "../../../providers/ServicesContext";
import type { CameraPreviewProps } from "../../../services/Camera";
import { MIN_TOUCH_SIZE, SPACE, useAppTheme } from "../../../theme";
import { Badge, IconButton, LAYOUT } from "../../ui";

/** iOS crops each picture to the shape of its preview, so the preview has the sensor's shape. */
const SENSOR_SHAPE = { width: 3, height: 4 };
const ZOOM_STEP = 0.1;
/** The pinch scale that spans the whole zoom range. */
const FULL_ZOOM_PINCH_SCALE = 10;

interface ViewfinderProps extends Omit<CameraPreviewProps, "zoom"> {
  /** False stops the camera. */
  isActive: boolean;
}

export function Viewfinder({ isActive, ...previewProps }: ViewfinderProps): ReactElement {
  const { CameraPreview } = useServices();
  const { colors } = useAppTheme();
  const [containerSize, onLayout] = useLayoutSize();
  const [zoom, setZoom] = useState(0);

  function changeZoom(change: number): void {
    setZoom((previous) => clampNumber(previous + change, 0, 1));
  }

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => changeZoom(Math.log(event.scaleChange) / Math.log(FULL_ZOOM_PINCH_SCALE)));

  return (
    <>
      <GestureDetector gesture={pinchGesture}>
        <View testID="viewfinder" collapsable={false} onLayout={onLayout} style={styles.container}>
          {containerSize && (
            <View style={[styles.frame, computeContainedSize(SENSOR_SHAPE, containerSize)]}>
              {isActive && <CameraPreview {...previewProps} zoom={zoom} />}
              <Badge icon="resize-outline" label="Add a coin or hammer for scale" />
            </View>
          )}
        </View>
      </GestureDetector>
      <View style={styles.zoomRow}>
        <IconButton
          icon="remove"
          accessibilityLabel="Zoom out"
          onPress={() => changeZoom(-ZOOM_STEP)}
        />
        <Slider
          accessibilityLabel="Zoom"
          value={zoom}
          onValueChange={setZoom}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.onSurface}
          style={[LAYOUT.fill, styles.slider]}
        />
        <IconButton icon="add" accessibilityLabel="Zoom in" onPress={() => changeZoom(ZOOM_STEP)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: {
    alignItems: "center",
    justifyContent: "flex-end",
    padding: SPACE.md,
    overflow: "hidden",
  },
  zoomRow: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACE.xl },
  slider: { height: MIN_TOUCH_SIZE },
});
