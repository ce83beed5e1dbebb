import { router } from "expo-router";
import { useRef, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useServices } from "../../providers/ServicesContext";
import { saveStationText } from "../../services/saveStationText";
import { updateStationAddress } from "../../services/updateStationAddress";
import { SPACE } from "../../theme";
import { Button, IconButton, navigateBack } from "../ui";

/** Below this window width, divided by the font scale, the Measure button has no room for its icon. */
const MIN_WIDTH_FOR_ICON = 360;

interface StationActionBarProps {
  stationId: string;
  onDictate: () => void;
  /** Called when Save succeeds, before the screen closes. */
  onSave: () => void;
}

export function StationActionBar({
  stationId,
  onDictate,
  onSave,
}: StationActionBarProps): ReactElement {
  const services = useServices();
  const { width, fontScale } = useWindowDimensions();
  const isClosing = useRef(false);

  function saveAndClose(): void {
    if (isClosing.current || !saveStationText(services.notebook, stationId)) return;
    isClosing.current = true;
    void updateStationAddress(services, stationId);
    onSave();
    navigateBack();
  }

  return (
    <>
      <Button
        label="Measure"
        icon={width / fontScale >= MIN_WIDTH_FOR_ICON ? "compass-outline" : undefined}
        onPress={() => router.navigate(`/station/${stationId}/compass`)}
        style={styles.measure}
      />
      <IconButton
        variant="filled"
        icon="camera-outline"
        accessibilityLabel="Take a photo"
        onPress={() => router.navigate(`/station/${stationId}/camera`)}
        style={styles.icon}
      />
      <IconButton
        variant="filled"
        icon="mic-outline"
        accessibilityLabel="Dictate notes"
        onPress={onDictate}
        style={styles.icon}
      />
      <Button variant="secondary" label="Save" onPress={saveAndClose} style={styles.save} />
    </>
  );
}

const styles = StyleSheet.create({
  measure: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  icon: { flexShrink: 1 },
  save: { paddingHorizontal: SPACE.md },
});
