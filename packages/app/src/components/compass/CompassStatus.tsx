import { formatDeclination, type InterferenceCause, type MagneticContext } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import { formatDeviation } from "../measurement/measurementText";
import { Badge, LAYOUT, Notice } from "../ui";
import type { Compass } from "./useCompass";

const NEARBY_METAL_MESSAGE =
  "Magnetic interference. Move metal away, then wave the phone in a figure of eight.";

const INTERFERENCE_MESSAGES: Record<InterferenceCause, string> = {
  intensity: NEARBY_METAL_MESSAGE,
  inclination: NEARBY_METAL_MESSAGE,
  calibration: "The compass is poorly calibrated. Wave the phone in a figure of eight.",
};

function LockBadge({ compass }: { compass: Compass }): ReactElement {
  const reading = compass.readings.at(-1);
  if (reading) {
    const deviation = formatDeviation(reading.angularDeviation);
    const tone = compass.interferenceCause ? "warning" : "success";
    return <Badge tone={tone} icon="lock-closed" label={`Locked · steady to ${deviation}`} />;
  }
  if (compass.isSuspended) return <Badge icon="move-outline" label="Move to the next one" />;
  if (compass.sensorStatus === "starting") return <Badge icon="time-outline" label="Starting…" />;
  return <Badge icon="hand-left-outline" label="Hold still…" />;
}

interface CompassStatusProps {
  compass: Compass;
  context: MagneticContext;
}

/** The lock state and the north in use. */
export function CompassStatus({ compass, context }: CompassStatusProps): ReactElement {
  const declination = formatDeclination(context.declination);
  return (
    <View aria-live="polite" style={[LAYOUT.wrappingRow, styles.badges]}>
      <LockBadge compass={compass} />
      {context.isVerified ? (
        <Badge label={`True north · magnetic ${declination}`} />
      ) : (
        <Badge tone="warning" label={`${declination} · declination unverified`} />
      )}
    </View>
  );
}

export function InterferenceNotice({ cause }: { cause: InterferenceCause }): ReactElement {
  return (
    <View style={styles.notice}>
      <Notice tone="warning" icon="magnet-outline" message={INTERFERENCE_MESSAGES[cause]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { justifyContent: "center" },
  notice: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
