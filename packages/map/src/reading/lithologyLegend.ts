export interface LithologyClass {
  name: string;
  /** The name on the original map. */
  nameFr: string;
  colorHex: string;
}

/** The legend of the simplified lithological map of France at 1:1,000,000 (BRGM). */
export const LITHOLOGY_LEGEND: readonly LithologyClass[] = [
  { name: "Clay", nameFr: "Argiles", colorHex: "#d4ffbf" },
  { name: "Limestone, marl and gypsum", nameFr: "Calcaires, marnes et gypse", colorHex: "#73b2ff" },
  { name: "Chalk", nameFr: "Craie", colorHex: "#80ff00" },
  { name: "Sandstone", nameFr: "Grès", colorHex: "#f5c97a" },
  { name: "Sand", nameFr: "Sables", colorHex: "#ffff73" },
  { name: "Basalt and rhyolite", nameFr: "Basaltes et rhyolites", colorHex: "#004da8" },
  { name: "Granite", nameFr: "Granites", colorHex: "#ff0000" },
  { name: "Ophiolite", nameFr: "Ophiolites", colorHex: "#008700" },
  { name: "Gneiss", nameFr: "Gneiss", colorHex: "#ffbfe8" },
  { name: "Mica schist", nameFr: "Micaschistes", colorHex: "#ffebbf" },
  { name: "Slate and sandstone", nameFr: "Schistes et grès", colorHex: "#8a8a45" },
];
