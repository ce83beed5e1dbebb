import { formatCount } from "@pendage/shared";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { listStationPhotos } from "../../../db/photoRepository";
import { useIsScreenActive } from "../../../hooks/useIsScreenActive";
import { useQuery } from "../../../hooks/useQuery";
import { useServices } from "../../../providers/ServicesContext";
import { addPhoto, importPhotos } from "../../../services/addPhotos";
import type { CameraHandle, FlashMode } from "../../../services/Camera";
import { useSavingPhotoCount } from "../../../stores/pendingPhotoStore";
import { showToast } from "../../../stores/toastStore";
import { SPACE } from "../../../theme";
import { Chip, IconButton, LAYOUT, Screen, type IconName } from "../../ui";
import { UnsavedPhotosNotice } from "../UnsavedPhotosNotice";
import { ShutterBar } from "./ShutterBar";
import { Viewfinder } from "./Viewfinder";

const FLASH_OPTIONS: Record<FlashMode, { label: string; icon: IconName; next: FlashMode }> = {
  off: { label: "Off", icon: "flash-off-outline", next: "auto" },
  auto: { label: "Auto", icon: "flash-outline", next: "on" },
  on: { label: "On", icon: "flash", next: "off" },
};

interface CaptureViewProps {
  stationId: string;
  stationCode: string;
  onError: (error: Error) => void;
}

/** The live camera. Each shot is saved in the background, so the next can follow at once. */
export function CaptureView({ stationId, stationCode, onError }: CaptureViewProps): ReactElement {
  const services = useServices();
  const isScreenActive = useIsScreenActive();
  const photos = useQuery(listStationPhotos, stationId);
  const savingCount = useSavingPhotoCount(stationId);
  const cameraRef = useRef<CameraHandle>(null);
  const [flashMode, setFlashMode] = useState<FlashMode>("off");
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const flash = FLASH_OPTIONS[flashMode];

  // The preview unmounts with the screen, and reports `onReady` again when it returns.
  if (isReady && !isScreenActive) setIsReady(false);

  async function takePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setIsCapturing(true);
    services.haptics.signalSelection();
    const takenAt = new Date();
    try {
      void addPhoto(services, stationId, { uri: await cameraRef.current.takePicture(), takenAt });
    } catch (error) {
      console.warn("takePicture failed", error);
      showToast("The photo was not taken. Check that the phone has free space, then try again.");
    } finally {
      setIsCapturing(false);
    }
  }

  return (
    <Screen
      title="Camera"
      subtitle={`${stationCode} · ${formatCount(photos.length, "photo")}`}
      isScrollable={false}
      actions={
        <View style={LAYOUT.row}>
          <Chip
            icon={flash.icon}
            label={flash.label}
            accessibilityLabel={`Flash ${flash.label.toLowerCase()}`}
            isSelected={flashMode !== "off"}
            onPress={() => setFlashMode(flash.next)}
          />
          <IconButton
            icon="images-outline"
            accessibilityLabel="Import from library"
            onPress={() => void importPhotos(services, stationId)}
          />
        </View>
      }
      footer={
        <ShutterBar
          lastPhoto={photos.at(-1) ?? null}
          isSaving={savingCount > 0}
          isShutterDisabled={!isReady || isCapturing}
          onShutterPress={() => void takePhoto()}
        />
      }
    >
      <Viewfinder
        ref={cameraRef}
        isActive={isScreenActive}
        flashMode={flashMode}
        onReady={() => setIsReady(true)}
        onError={onError}
      />
      <View style={styles.notice}>
        <UnsavedPhotosNotice stationId={stationId} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { position: "absolute", top: SPACE.md, left: SPACE.md, right: SPACE.md },
});
