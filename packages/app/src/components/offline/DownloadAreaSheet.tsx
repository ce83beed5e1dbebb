import { getDownloadBounds, type MapLayer, type MapViewport } from "@pendage/map";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAreaGroups } from "../../hooks/useTileAreas";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { DownloadPlanSheet } from "./DownloadPlanSheet";
import { DownloadProgressSheet } from "./DownloadProgressSheet";

interface DownloadAreaSheetProps {
  /** The layers now shown. */
  layers: readonly MapLayer[];
  viewport: MapViewport;
  onClose: () => void;
}

/**
 * Downloads the whole view, including the part behind the sheet, and then shows the progress.
 * Render it inside the view that the map fills: it frames that view, which can still be moved.
 */
export function DownloadAreaSheet({
  layers,
  viewport,
  onClose,
}: DownloadAreaSheetProps): ReactElement {
  const { colors } = useAppTheme();
  const [groupId, setGroupId] = useState<string | null>(null);
  const group = useAreaGroups().find(({ id }) => id === groupId);
  const bounds = useMemo(() => getDownloadBounds(viewport), [viewport]);

  if (group) return <DownloadProgressSheet group={group} onClose={onClose} />;
  return (
    <>
      <View pointerEvents="none" style={[styles.frame, { borderColor: colors.primary }]} />
      <DownloadPlanSheet layers={layers} bounds={bounds} onStart={setGroupId} onClose={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    inset: SPACE.sm,
    borderWidth: 3,
    borderRadius: RADIUS.card,
  },
});
