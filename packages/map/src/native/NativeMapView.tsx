import {
  Camera,
  Map as MapLibreMap,
  TransformRequestManager,
} from "@maplibre/maplibre-react-native";
import type { CameraRef, PressEventWithFeatures } from "@maplibre/maplibre-react-native";
import { normalizeAzimuth } from "@pendage/shared";
import { type ReactNode, useCallback, useImperativeHandle, useMemo, useRef, useState } from "react";
import type { NativeSyntheticEvent } from "react-native";
import { type MapCamera, wrapLongitude } from "../layers";
import { isGeoJsonSourceId, splitMapStyle, STATION_SOURCE_ID } from "../style";
import { CAMERA_MOVE_DURATION_MS, type MapViewProps, MAX_CAMERA_ZOOM } from "../view";
import { NativeSource } from "./NativeSource";

function convertCamera({ lat, lon, cameraZoom, bearing }: MapCamera): {
  center: [number, number];
  zoom: number;
  bearing: number;
} {
  return { center: [lon, lat], zoom: cameraZoom, bearing };
}

/** Names the app in every tile request of the renderer, as the publishers' terms ask. */
export function setMapUserAgent(userAgent: string): void {
  TransformRequestManager.addHeader({ id: "user-agent", name: "User-Agent", value: userAgent });
}

export function NativeMapView({
  mapStyle,
  sourceData,
  initialCamera,
  onCameraChange,
  onPress,
  ref,
}: MapViewProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const isLoaded = useRef(false);
  const pendingCamera = useRef<MapCamera>(null);
  const [initialViewState] = useState(() => convertCamera(initialCamera));
  const { rootStyle, sourceGroups } = useMemo(() => splitMapStyle(mapStyle), [mapStyle]);

  function moveCamera(camera: MapCamera): void {
    // The native camera ignores a move until its map has loaded.
    pendingCamera.current = isLoaded.current ? null : camera;
    if (!isLoaded.current) return;
    cameraRef.current?.easeTo({ ...convertCamera(camera), duration: CAMERA_MOVE_DURATION_MS });
  }

  function handleStyleLoad(): void {
    isLoaded.current = true;
    if (pendingCamera.current) moveCamera(pendingCamera.current);
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  const handleStationPress = useCallback(
    (event: NativeSyntheticEvent<PressEventWithFeatures>) => {
      event.stopPropagation();
      const { lngLat, features } = event.nativeEvent;
      const point = { lat: lngLat[1], lon: wrapLongitude(lngLat[0]) };
      onPress({ point, stationFeatures: features });
    },
    [onPress],
  );

  return (
    <MapLibreMap
      testID="native-map"
      mapStyle={rootStyle}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      // A SurfaceView ignores the transforms of screen transitions.
      androidView="texture"
      onPress={({ nativeEvent: { lngLat } }) =>
        onPress({ point: { lat: lngLat[1], lon: wrapLongitude(lngLat[0]) }, stationFeatures: [] })
      }
      onDidFinishLoadingStyle={handleStyleLoad}
      onRegionDidChange={({ nativeEvent: { center, zoom, bearing } }) =>
        onCameraChange({
          lat: center[1],
          lon: wrapLongitude(center[0]),
          cameraZoom: zoom,
          bearing: normalizeAzimuth(bearing),
        })
      }
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_CAMERA_ZOOM} />
      {sourceGroups.map((group) => (
        <NativeSource
          key={group.sourceId}
          group={group}
          data={isGeoJsonSourceId(group.sourceId) ? sourceData[group.sourceId] : undefined}
          onPress={group.sourceId === STATION_SOURCE_ID ? handleStationPress : undefined}
        />
      ))}
    </MapLibreMap>
  );
}
