import { isAreaActive, type ViewCoverage } from "@pendage/map";
import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useAreaGroups } from "../../hooks/useTileAreas";
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS } from "../../theme";
import { Badge, Touchable } from "../ui";

type BadgeProps = ComponentProps<typeof Badge>;

const COVERAGE_BADGES: Record<ViewCoverage, BadgeProps> = {
  full: { label: "Saved offline", tone: "success", icon: "checkmark-circle" },
  partial: { label: "Partly saved", tone: "warning", icon: "contrast-outline" },
  none: { label: "Not saved", tone: "warning", icon: "cloud-offline-outline" },
};

/** Says whether the view is saved, or how far a download is. It opens the offline areas. */
export function OfflineBadge({ coverage }: { coverage: ViewCoverage }): ReactElement | null {
  const isOnline = useIsOnline();
  const activeGroup = useAreaGroups().find((group) => group.areas.some(isAreaActive));
  if (!activeGroup && isOnline && coverage === "none") return null;
  const badge: BadgeProps = activeGroup
    ? {
        label: `Saving ${Math.floor((100 * activeGroup.storedTileCount) / activeGroup.tileCount)}%`,
        icon: "arrow-down-circle",
      }
    : COVERAGE_BADGES[coverage];
  return (
    <Touchable
      accessibilityLabel={`${badge.label}, open offline areas`}
      onPress={() => router.push("/offline-areas")}
      style={styles.target}
    >
      <View style={styles.shadow}>
        <Badge {...badge} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: "center" },
  shadow: { borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
});
