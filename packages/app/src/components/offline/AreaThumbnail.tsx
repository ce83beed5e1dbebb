import { type AreaGroup, computeBoundsCenter, getTileAtPoint, isWorldOverview } from "@pendage/map";
import { clampNumber } from "@pendage/shared";
import { fromByteArray } from "base64-js";
import { Image } from "expo-image";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStableValue } from "../../hooks/useStableValue";
import { useServices } from "../../providers/ServicesContext";
import { RADIUS, useAppTheme } from "../../theme";
import { Icon } from "../ui";

/** At this zoom one tile shows about 3 km of map. */
const THUMBNAIL_ZOOM = 13;

/** Returns the stored image tile at the centre of `group` as a data URI, geology for preference. */
function useThumbnailUri(group: AreaGroup): string | null {
  const { tileSource } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  const candidates = useStableValue(
    group.areas
      .filter((area) => area.layer.content === "image" && area.status !== "queued")
      .map(({ layer, bbox, minZoom, maxZoom, status }) => ({
        layer,
        status,
        tile: getTileAtPoint(
          computeBoundsCenter(bbox),
          clampNumber(THUMBNAIL_ZOOM, minZoom, maxZoom),
        ),
      }))
      .sort(
        (a, b) => Number(!a.layer.scaleLabel) - Number(!b.layer.scaleLabel) || b.tile.z - a.tile.z,
      ),
  );

  useEffect(() => {
    let isCurrent = true;
    async function loadThumbnail(): Promise<void> {
      for (const { layer, tile } of candidates) {
        const bytes = await tileSource.getTile(layer, tile, { storedOnly: true });
        if (!isCurrent) return;
        if (bytes?.length)
          return setUri(`data:image/${layer.format};base64,${fromByteArray(bytes)}`);
      }
    }
    loadThumbnail().catch((error: unknown) =>
      console.warn("Reading a thumbnail tile failed:", error),
    );
    return () => {
      isCurrent = false;
    };
  }, [candidates, tileSource]);

  return uri;
}

export function AreaThumbnail({ group }: { group: AreaGroup }): ReactElement {
  const { colors } = useAppTheme();
  const uri = useThumbnailUri(group);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon
          name={isWorldOverview(group) ? "earth-outline" : "map-outline"}
          size={26}
          color="primary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.small,
    overflow: "hidden",
  },
});
