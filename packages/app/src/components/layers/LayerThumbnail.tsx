import { FRANCE_GEOLOGY_LAYER_ID, LITHOLOGY_LAYER_ID, WORLD_GEOLOGY_LAYER_ID } from "@pendage/map";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { RADIUS } from "../../theme";

const SIZE = 44;

/** Four map units, each painted over the previous one. */
const FOLDED_UNITS = [
  "M0 0H44V44H0Z",
  "M0 14C10 2 20 2 28 12S40 18 44 12V44H0Z",
  "M0 26C9 13 18 13 26 23S39 29 44 24V44H0Z",
  "M0 39C8 26 16 25 23 34S37 41 44 36V44H0Z",
];
const MASSIF_UNITS = [
  "M0 0H44V44H0Z",
  "M0 10C12 16 18 6 26 14S30 34 44 30V44H0Z",
  "M0 28C8 24 14 30 20 32S24 42 28 44H0Z",
  "M32 4C40 2 43 10 39 15S28 17 28 11Z",
];

const HARMONIZED_DRAWING = {
  paths: FOLDED_UNITS,
  colors: ["#EEF6DC", "#A6D96A", "#8EC7E8", "#5FA8D3"],
};
const DRAWINGS: Record<string, { paths: string[]; colors: string[] }> = {
  [FRANCE_GEOLOGY_LAYER_ID]: {
    paths: FOLDED_UNITS,
    colors: ["#A5CFE6", "#D2A3CF", "#E879E6", "#FAF74F"],
  },
  [LITHOLOGY_LAYER_ID]: {
    paths: MASSIF_UNITS,
    colors: ["#FFFF73", "#73B2FF", "#8A8A45", "#FF0000"],
  },
  [WORLD_GEOLOGY_LAYER_ID]: {
    paths: MASSIF_UNITS,
    colors: ["#7FC64E", "#34B2C9", "#812B92", "#F74370"],
  },
};

/** A small drawing in the colours of a geology layer. */
export function LayerThumbnail({ layerId }: { layerId: string }): ReactElement {
  const { paths, colors } = DRAWINGS[layerId] ?? HARMONIZED_DRAWING;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE}>
        {paths.map((path, index) => (
          <Path key={path} d={path} fill={colors[index]} stroke="#33415566" strokeWidth={0.6} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.small, overflow: "hidden" } });
