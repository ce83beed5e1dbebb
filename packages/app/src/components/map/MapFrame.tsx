import { computeViewport, type MapCamera, type MapSize } from "@pendage/map";
import type { MapViewHandle, MapViewport } from "@pendage/map";
import isDeepEqual from "fast-deep-equal";
import { type ReactElement, type RefObject, useCallback, useMemo, useRef, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useMapAssets } from "../../hooks/useMapAssets";
import { Button, EmptyState, LAYOUT } from "../ui";

/** The camera of one map, shared by its canvas and its controls. */
export interface MapController {
  /** Changes when the camera stops, never during a gesture. */
  viewport: MapViewport;
  size: MapSize;
  assetDirectoryUri: string;
  viewRef: RefObject<MapViewHandle | null>;
  moveCamera(camera: MapCamera): void;
  reportCamera(camera: MapCamera): void;
}

interface MapFrameProps {
  /** Called once, when the size of the map is known. */
  getInitialCamera: (size: MapSize) => MapCamera;
  onCameraChange?: (camera: MapCamera) => void;
  children: (map: MapController) => ReactElement;
}

interface MeasuredMapProps extends MapFrameProps {
  size: MapSize;
  assetDirectoryUri: string;
}

function MeasuredMap(props: MeasuredMapProps): ReactElement {
  const { size, assetDirectoryUri, onCameraChange } = props;
  const viewRef = useRef<MapViewHandle>(null);
  const [camera, setCamera] = useState(() => props.getInitialCamera(size));
  const viewport = useMemo(() => computeViewport(camera, size), [camera, size]);

  const moveCamera = useCallback(({ lat, lon, cameraZoom, bearing }: MapCamera) => {
    viewRef.current?.moveCamera({ lat, lon, cameraZoom, bearing });
  }, []);

  function reportCamera(newCamera: MapCamera): void {
    if (isDeepEqual(newCamera, camera)) return;
    setCamera(newCamera);
    onCameraChange?.(newCamera);
  }

  return props.children({ viewport, size, assetDirectoryUri, viewRef, moveCamera, reportCamera });
}

/** Fills its parent, and renders `children` once the map's size and bundled files are ready. */
export function MapFrame(props: MapFrameProps): ReactElement {
  const assets = useMapAssets();
  const [size, setSize] = useState<MapSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab can report a size of zero.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function renderContent(): ReactElement {
    if (assets.status === "failed") {
      return (
        <EmptyState
          illustration="map"
          title="The map could not start"
          message="It needs about 1 MB for its symbols. Free some space on the phone, then try again."
        >
          <Button label="Try again" onPress={assets.retry} />
        </EmptyState>
      );
    }
    if (assets.status === "loading" || !size) {
      return <ActivityIndicator accessibilityLabel="Loading the map" style={LAYOUT.fill} />;
    }
    return <MeasuredMap {...props} size={size} assetDirectoryUri={assets.directoryUri} />;
  }

  return (
    <View testID="map-frame" onLayout={handleLayout} style={styles.frame}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
