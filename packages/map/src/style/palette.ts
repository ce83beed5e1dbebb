export type MapColorScheme = "light" | "dark";

/** Greys and low saturations, so that the base map stays under the colours of the geology. */
const LIGHT_PALETTE = {
  land: "#F4F2ED",
  water: "#BCD5E6",
  waterway: "#6FA3C7",
  wood: "#DDE6D2",
  ice: "#FFFFFF",
  rock: "#E4E0D8",
  settlement: "#E9E5DE",
  building: "#CFC9BF",
  majorRoad: "#8F897F",
  minorRoad: "#ABA59B",
  path: "#7A6A55",
  boundary: "#A29AAB",
  label: "#1E293B",
  waterLabel: "#1E5580",
  peakLabel: "#5B4326",
  labelHalo: "#FFFFFF",
  sheetGrid: "#1E3A8A",
  savedArea: "#15803D",
};

export type MapPalette = typeof LIGHT_PALETTE;

const DARK_PALETTE: MapPalette = {
  land: "#39424E",
  water: "#1B3048",
  waterway: "#5489B5",
  wood: "#34483D",
  ice: "#566270",
  rock: "#444B55",
  settlement: "#424B57",
  building: "#566070",
  majorRoad: "#8792A1",
  minorRoad: "#738091",
  path: "#A8977D",
  boundary: "#6E6880",
  label: "#F1F5F9",
  waterLabel: "#A8D0F0",
  peakLabel: "#EAD9BF",
  labelHalo: "#0B0F14",
  sheetGrid: "#BFDBFE",
  savedArea: "#4ADE80",
};

export const MAP_PALETTES: Record<MapColorScheme, MapPalette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

/** The notebook is drawn over printed geological maps, so its colours ignore the colour scheme. */
export const NOTEBOOK_COLORS = {
  station: "#15803D",
  code: "#14532D",
  ink: "#0F172A",
  halo: "#FFFFFF",
  position: "#2563EB",
};
