import { buildThumbnailFigure, type StructureAttitude } from "@pendage/shared";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { FigureView, useFigurePalette } from "./FigureView";

interface MiniNetProps {
  attitudes: readonly StructureAttitude[];
  size: number;
}

/** A decorative net of poles and lines, for a list row. */
export function MiniNet({ attitudes, size }: MiniNetProps): ReactElement {
  const palette = useFigurePalette();
  const figure = useMemo(
    () => buildThumbnailFigure(attitudes, size, palette),
    [attitudes, size, palette],
  );
  return (
    <View aria-hidden>
      <FigureView figure={figure} />
    </View>
  );
}
