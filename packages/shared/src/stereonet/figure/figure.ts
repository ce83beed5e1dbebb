export interface FigurePoint {
  x: number;
  y: number;
}

/** Field names are the react-native-svg prop names, and the SVG attribute names in camel case. */
export interface FigurePath {
  id: string;
  d: string;
  fill: string;
  fillOpacity?: number;
  fillRule?: "evenodd";
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
}

export interface FigureText extends FigurePoint {
  id: string;
  text: string;
  fill: string;
  fontSize: number;
  isBold: boolean;
  textAnchor: "start" | "middle";
}

/** A drawing as data, so that the screen, the shared file and the PDF draw the same thing. */
export interface Figure {
  width: number;
  height: number;
  /** In painting order, below `texts`. */
  paths: FigurePath[];
  texts: FigureText[];
}

export interface FigurePalette {
  /** Selects the variant of each structure colour. */
  scheme: "light" | "dark";
  surface: string;
  grid: string;
  foreground: string;
  secondaryText: string;
  markerOutline: string;
  analysis: string;
}

/** A shared or printed figure uses `light` whatever the app's theme. */
export const FIGURE_PALETTES: Record<FigurePalette["scheme"], FigurePalette> = {
  light: {
    scheme: "light",
    surface: "#FFFFFF",
    grid: "#DCE3EC",
    foreground: "#0F172A",
    secondaryText: "#526077",
    markerOutline: "#0F172A",
    analysis: "#C2410C",
  },
  dark: {
    scheme: "dark",
    surface: "#151B23",
    grid: "#2F3A49",
    foreground: "#F1F5F9",
    secondaryText: "#9AA8BA",
    markerOutline: "#0B0F14",
    analysis: "#FB923C",
  },
};
