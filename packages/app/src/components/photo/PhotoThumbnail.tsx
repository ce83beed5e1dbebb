import type { Photo } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnotation } from "../../hooks/useAnnotation";
import { AnnotationLayer } from "./AnnotationLayer";
import { PhotoImage } from "./PhotoImage";

/** Fills its square parent with the centre of a photo and of its sketch. */
export function PhotoThumbnail({ photo }: { photo: Photo }): ReactElement {
  const { shapes } = useAnnotation(photo);
  const shortSide = Math.min(photo.width, photo.height);
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <PhotoImage photo={photo} resolution="thumbnail" />
      <View
        style={{
          width: `${(100 * photo.width) / shortSide}%`,
          height: `${(100 * photo.height) / shortSide}%`,
        }}
      >
        <AnnotationLayer imageSize={photo} shapes={shapes} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
