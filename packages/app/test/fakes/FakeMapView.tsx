import type { MapViewProps } from "@pendage/map";
import { useImperativeHandle } from "react";
import { View } from "react-native";

/** Draws nothing. Tests read its props and fire "cameraChange" and "press" on "map-view". */
export function FakeMapView({ ref, ...props }: MapViewProps) {
  useImperativeHandle(ref, () => ({ moveCamera: props.onCameraChange }));
  return <View testID="map-view" {...(props as object)} />;
}
