import { requestTestTile, type TestTile, type TileLayer, WORLD_CAMERA } from "@pendage/map";
import { formatByteCount, type Result } from "@pendage/shared";
import { fromByteArray } from "base64-js";
import { type ReactElement, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useServices } from "../../providers/ServicesContext";
import { useMapCameras } from "../../stores/mapCameras";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { Button, Card, Icon, LAYOUT, Text } from "../ui";

const PREVIEW_SIZE = 96;

interface TestTileCardProps {
  /** Returns the layer as typed, or null after showing the errors of the form. */
  getLayer: () => TileLayer | null;
}

interface TestOutcome {
  format: TileLayer["format"];
  result: Result<TestTile>;
}

function formatOutcome({ result }: TestOutcome): string {
  if (!result.success) return result.error;
  const { zoom, bytes } = result.data;
  return `The address works: zoom ${zoom}, ${formatByteCount(bytes.length)}.`;
}

/** Loads one tile where the map was last, and shows it. Give it the address as its key. */
export function TestTileCard({ getLayer }: TestTileCardProps): ReactElement {
  const { tileSource } = useServices();
  const { colors } = useAppTheme();
  const [isLoading, setIsLoading] = useState(false);
  const [outcome, setOutcome] = useState<TestOutcome | null>(null);

  async function loadTestTile(): Promise<void> {
    const layer = getLayer();
    if (!layer) return;
    setIsLoading(true);
    const camera = useMapCameras.getState().lastCamera ?? WORLD_CAMERA;
    setOutcome({ format: layer.format, result: await requestTestTile(tileSource, layer, camera) });
    setIsLoading(false);
  }

  function renderPreview(): ReactElement {
    if (!outcome) return <Icon name="image-outline" size={28} color="onSurfaceVariant" />;
    const { format, result } = outcome;
    if (!result.success) return <Icon name="alert-circle-outline" size={28} color="error" />;
    if (format === "mvt") return <Icon name="checkmark-circle-outline" size={28} color="primary" />;
    const uri = `data:image/${format};base64,${fromByteArray(result.data.bytes)}`;
    return <Image accessibilityLabel="Test tile" source={{ uri }} style={styles.preview} />;
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.preview, { backgroundColor: colors.surfaceVariant }]}>
        {renderPreview()}
      </View>
      <View style={LAYOUT.fill}>
        <Text
          variant="caption"
          color={outcome?.result.success === false ? "error" : "onSurfaceVariant"}
          aria-live="polite"
        >
          {outcome
            ? formatOutcome(outcome)
            : "Check the address with one tile of your last map view."}
        </Text>
        <Button
          variant="link"
          label="Load a test tile"
          isBusy={isLoading}
          onPress={() => void loadTestTile()}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.small,
  },
  button: { alignSelf: "flex-start", marginBottom: -SPACE.md },
});
