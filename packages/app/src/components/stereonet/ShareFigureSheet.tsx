import { buildShareFigure, renderFigureSvg, type StereonetPlot } from "@pendage/shared";
import { useMemo, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type Svg from "react-native-svg";
import { useServices } from "../../providers/ServicesContext";
import { RefusalError } from "../../services/export/RefusalError";
import { rasterizeSvg } from "../../services/rasterizeSvg";
import { shareStereonet, type FigureFormat } from "../../services/shareStereonet";
import { useSettings } from "../../stores/settingsStore";
import { RADIUS, useAppTheme } from "../../theme";
import { Button, LAYOUT, Notice, Sheet } from "../ui";
import { FigureView } from "./FigureView";
import { ScaledPreview } from "./ScaledPreview";

const PNG_PIXELS_PER_UNIT = 4;
const PREVIEW_WIDTH = 284;

interface ShareFigureSheetProps {
  plot: StereonetPlot;
  projectName: string;
  /** Names the plotted stations, under the title. */
  stationLabel: string;
  onClose: () => void;
}

/** Previews the figure and shares it. The PNG is rasterized from this preview. */
export function ShareFigureSheet(props: ShareFigureSheetProps): ReactElement {
  const { plot, projectName, stationLabel, onClose } = props;
  const services = useServices();
  const { colors } = useAppTheme();
  const notation = useSettings((settings) => settings.attitudeNotation);
  const svgRef = useRef<Svg>(null);
  const [busyFormat, setBusyFormat] = useState<FigureFormat | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const figure = useMemo(
    () => buildShareFigure(plot, { title: projectName, subtitle: stationLabel }, notation),
    [plot, projectName, stationLabel, notation],
  );

  async function shareFigure(format: FigureFormat): Promise<void> {
    if (!svgRef.current || busyFormat) return;
    setBusyFormat(format);
    setErrorMessage(null);
    try {
      const content =
        format === "svg" ? renderFigureSvg(figure) : await rasterizeSvg(svgRef.current);
      await shareStereonet(services, projectName, format, content);
      onClose();
    } catch (error) {
      const isRefusal = error instanceof RefusalError;
      if (!isRefusal) console.warn(`Stereonet was not shared as ${format}`, error);
      setErrorMessage(isRefusal ? error.message : "The figure could not be shared. Try again.");
    } finally {
      setBusyFormat(null);
    }
  }

  return (
    <Sheet
      title="Share figure"
      subtitle="SVG stays editable in a drawing program. PNG opens anywhere."
      onClose={onClose}
      header={errorMessage && <Notice tone="error" message={errorMessage} />}
      footer={
        <>
          <Button
            label="Share SVG"
            variant="secondary"
            isBusy={busyFormat === "svg"}
            onPress={() => void shareFigure("svg")}
            style={LAYOUT.fill}
          />
          <Button
            label="Share PNG"
            isBusy={busyFormat === "png"}
            onPress={() => void shareFigure("png")}
            style={LAYOUT.fill}
          />
        </>
      }
    >
      <View
        accessible
        role="img"
        accessibilityLabel="Preview of the figure"
        style={[styles.preview, { borderColor: colors.outlineVariant }]}
      >
        <ScaledPreview
          pixelWidth={figure.width * PNG_PIXELS_PER_UNIT}
          pixelHeight={figure.height * PNG_PIXELS_PER_UNIT}
          displayWidth={PREVIEW_WIDTH}
        >
          <FigureView ref={svgRef} figure={figure} isStretched />
        </ScaledPreview>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: "center", borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
});
