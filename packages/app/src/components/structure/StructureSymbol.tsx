import {
  getStructureSymbol,
  STRUCTURE_STYLES,
  SYMBOL_SIZE,
  type StructureAttitude,
} from "@pendage/shared";
import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { useAppTheme } from "../../theme";

interface StructureSymbolProps {
  attitude: StructureAttitude;
  size?: number;
  /** Defaults to the colour of the structure type. */
  colorHex?: string;
}

/** The map symbol of `attitude`, turned to its azimuth with north up. */
export function StructureSymbol({
  attitude,
  size = 28,
  colorHex,
}: StructureSymbolProps): ReactElement {
  const { dark } = useAppTheme();
  const { path, rotation } = getStructureSymbol(attitude);
  const typeColor = STRUCTURE_STYLES[attitude.structureType].color[dark ? "dark" : "light"];
  const origin = -SYMBOL_SIZE / 2;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${origin} ${origin} ${SYMBOL_SIZE} ${SYMBOL_SIZE}`}
      aria-hidden
    >
      <Path
        d={path}
        transform={`rotate(${rotation})`}
        fill="none"
        stroke={colorHex ?? typeColor}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
