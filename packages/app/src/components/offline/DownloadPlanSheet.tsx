import { type Bounds, type MapLayer } from "@pendage/map";
import { formatByteCount, formatInteger } from "@pendage/shared";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOfflineAreas } from "../../hooks/useOfflineAreas";
import { useSettings } from "../../stores/settingsStore";
import { useAppTheme } from "../../theme";
import { Button, Card, Figures, LAYOUT, ListCard, ListRow, Notice, Sheet } from "../ui";
import {
  describeLayerPlan,
  describeRefusal,
  formatBoundsSize,
  suggestAreaName,
} from "./downloadText";
import { useAreaActions } from "./useAreaActions";
import { useDownloadPlan } from "./useDownloadPlan";
import { WorldOverviewOffer } from "./WorldOverviewOffer";
import { ZoomStepper } from "./ZoomStepper";

interface DownloadPlanSheetProps {
  layers: readonly MapLayer[];
  bounds: Bounds;
  onStart: (groupId: string) => void;
  onClose: () => void;
}

export function DownloadPlanSheet(props: DownloadPlanSheetProps): ReactElement {
  const { layers, bounds, onStart, onClose } = props;
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const { freeByteCount } = useOfflineAreas();
  const { startDownload } = useAreaActions();
  const { choices, plan, refusal, fittingRange, toggleLayer, setZoomRange } = useDownloadPlan(
    layers,
    bounds,
    freeByteCount ?? Infinity,
  );
  const { minZoom, maxZoom } = plan.request;
  const name = useMemo(() => suggestAreaName(bounds), [bounds]);

  function handleDownload(): void {
    const groupId = startDownload(plan, name);
    if (groupId) onStart(groupId);
  }

  const figures = [
    { label: "Tiles", value: formatInteger(plan.tileCount) },
    { label: "Size, about", value: formatByteCount(plan.estimatedByteCount) },
    { label: "Free space", value: freeByteCount === null ? "–" : formatByteCount(freeByteCount) },
  ];
  const fitAction = fittingRange
    ? { label: `Use zoom ${fittingRange.maxZoom}`, onPress: () => setZoomRange(fittingRange) }
    : undefined;

  return (
    <Sheet
      title="Download area"
      subtitle={`${name} · ${formatBoundsSize(bounds, lengthUnit)}`}
      backdrop="none"
      maxHeightFraction={0.8}
      onClose={onClose}
      footer={
        <View style={[LAYOUT.fill, LAYOUT.stack]}>
          {refusal && (
            <Notice tone="warning" message={describeRefusal(refusal, plan)} action={fitAction} />
          )}
          <Card style={{ backgroundColor: colors.background }}>
            <Figures figures={figures} />
          </Card>
          <Button
            label={isOnline ? "Download" : "Needs connection"}
            icon={isOnline ? "download-outline" : "cloud-offline-outline"}
            isDisabled={!isOnline || refusal !== null}
            onPress={handleDownload}
          />
        </View>
      }
    >
      <ListCard>
        {choices.map((choice) => (
          <ListRow
            key={choice.mapLayer.id}
            title={choice.mapLayer.name}
            subtitle={describeLayerPlan(choice, maxZoom)}
            isMultiple
            {...(choice.tileCount > 0 && {
              isSelected: choice.isSelected,
              onPress: () => toggleLayer(choice.mapLayer.id),
            })}
          />
        ))}
      </ListCard>
      <View style={LAYOUT.stack}>
        <ZoomStepper
          label="From zoom"
          zoom={minZoom}
          onChange={(zoom) => setZoomRange({ minZoom: zoom, maxZoom: Math.max(zoom, maxZoom) })}
        />
        <ZoomStepper
          label="To zoom"
          zoom={maxZoom}
          onChange={(zoom) => setZoomRange({ minZoom: Math.min(zoom, minZoom), maxZoom: zoom })}
        />
      </View>
      <WorldOverviewOffer freeByteCount={freeByteCount} onStart={onStart} />
    </Sheet>
  );
}
