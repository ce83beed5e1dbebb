import { computeContainedSize, type AnnotationShape, type Photo } from "@pendage/shared";
import { fromByteArray } from "base64-js";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Image as SvgImage } from "react-native-svg";
import { useServices } from "../../../providers/ServicesContext";
import { rasterizeSvg } from "../../../services/rasterizeSvg";
import { MAX_COMPOSITE_SIDE, sharePhoto } from "../../../services/sharePhoto";
import { RADIUS } from "../../../theme";
import { ScaledPreview } from "../../stereonet/ScaledPreview";
import { Button, LAYOUT, Notice, Sheet } from "../../ui";
import { ShapeElement } from "../AnnotationLayer";

const PREVIEW_BOX = { width: 288, height: 288 };

const ERROR_MESSAGES = {
  unreadable: "The image file is missing or damaged, so it cannot be shared.",
  failed: "The image could not be shared. Check that the phone has free space, then try again.",
};

interface ShareSketchSheetProps {
  photo: Photo;
  shapes: readonly AnnotationShape[];
  onClose: () => void;
}

/** Previews a photo with its sketch. The preview is the drawing that is rasterized and shared. */
export function ShareSketchSheet({ photo, shapes, onClose }: ShareSketchSheetProps): ReactElement {
  const services = useServices();
  const svgRef = useRef<Svg>(null);
  const [imageUri, setImageUri] = useState<string | null>(null);
  const [status, setStatus] = useState<
    "loading" | "ready" | "sharing" | keyof typeof ERROR_MESSAGES
  >("loading");
  const side = Math.min(MAX_COMPOSITE_SIDE, Math.max(photo.width, photo.height));
  const pixelSize = computeContainedSize(photo, { width: side, height: side });

  useEffect(() => {
    const { imageProcessor, fileStore } = services;
    imageProcessor.encodeJpeg(fileStore.getUri(photo.filePath), { maxSide: side }).then(
      // Android sends no `onLoad` for a URI that it has cached, so a parameter makes each unique.
      ({ bytes }) =>
        setImageUri(`data:image/jpeg;time=${Date.now()};base64,${fromByteArray(bytes)}`),
      () => setStatus("unreadable"),
    );
  }, [services, photo.filePath, side]);

  async function shareComposite(): Promise<void> {
    if (!svgRef.current) return;
    setStatus("sharing");
    try {
      await sharePhoto(services, photo, await rasterizeSvg(svgRef.current));
      onClose();
    } catch (error) {
      console.warn("Annotated photo was not shared", error);
      setStatus("failed");
    }
  }

  return (
    <Sheet
      title={photo.kind === "sketch" ? "Share sketch" : "Share with sketch"}
      subtitle={
        photo.kind === "photo" ? "Hide the sketch first to share the photo alone." : undefined
      }
      onClose={onClose}
      footer={
        <Button
          label="Share image"
          icon="share-outline"
          isBusy={status === "loading" || status === "sharing"}
          isDisabled={status === "unreadable"}
          onPress={() => void shareComposite()}
          style={LAYOUT.fill}
        />
      }
    >
      <View style={styles.preview}>
        <ScaledPreview
          pixelWidth={Math.round(pixelSize.width)}
          pixelHeight={Math.round(pixelSize.height)}
          displayWidth={computeContainedSize(photo, PREVIEW_BOX).width}
        >
          <Svg
            ref={svgRef}
            width="100%"
            height="100%"
            viewBox={`0 0 ${photo.width} ${photo.height}`}
          >
            {imageUri && (
              <SvgImage
                testID="share-image"
                href={{ uri: imageUri }}
                width={photo.width}
                height={photo.height}
                preserveAspectRatio="none"
                onLoad={() => setStatus("ready")}
              />
            )}
            {shapes.map((shape, index) => (
              <ShapeElement key={index} shape={shape} />
            ))}
          </Svg>
        </ScaledPreview>
      </View>
      {(status === "unreadable" || status === "failed") && (
        <Notice tone="error" message={ERROR_MESSAGES[status]} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: "center", borderRadius: RADIUS.card, overflow: "hidden" },
});
