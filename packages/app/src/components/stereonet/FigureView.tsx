import { FIGURE_PALETTES, type Figure, type FigurePalette } from "@pendage/shared";
import type { ReactElement, Ref } from "react";
import Svg, { Path, Text } from "react-native-svg";
import { FONT_FAMILY, useAppTheme } from "../../theme";

interface FigureViewProps {
  figure: Figure;
  /** Fills the parent instead of taking the size of `figure`. */
  isStretched?: boolean;
  ref?: Ref<Svg>;
}

export function useFigurePalette(): FigurePalette {
  return FIGURE_PALETTES[useAppTheme().dark ? "dark" : "light"];
}

export function FigureView({ figure, isStretched = false, ref }: FigureViewProps): ReactElement {
  return (
    <Svg
      ref={ref}
      width={isStretched ? "100%" : figure.width}
      height={isStretched ? "100%" : figure.height}
      viewBox={`0 0 ${figure.width} ${figure.height}`}
      pointerEvents="none"
    >
      {figure.paths.map(({ id, ...pathProps }) => (
        <Path key={id} testID={id} {...pathProps} />
      ))}
      {figure.texts.map(({ id, text, isBold, ...textProps }) => (
        <Text key={id} fontFamily={isBold ? FONT_FAMILY.bold : FONT_FAMILY.medium} {...textProps}>
          {text}
        </Text>
      ))}
    </Svg>
  );
}
