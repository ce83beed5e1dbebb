export interface Stratum {
  name: string;
  interval: string;
  baseMa: number;
  topMa: number;
  lithology: string;
  /** The fills on the geological map and on the lithological map. */
  color: string;
  lithologyColor: string;
}

type StratumRow = [string, string, number, number, string, string, string];

const LIMESTONE_COLOR = "#73b2ff";

const STRATUM_ROWS: StratumRow[] = [
  ["Red sandstone", "Early Triassic", 251.9, 246.7, "sandstone", "#e9b98a", "#f5c97a"],
  ["Variegated marl", "Late Triassic", 237, 201.4, "marl, gypsum", "#d3a1cf", "#d4ffbf"],
  ["Oyster shale", "Early Jurassic", 201.4, 174.7, "shale, marl", "#b9a9e0", "#8a8a45"],
  [
    "Oolitic limestone",
    "Middle Jurassic",
    174.7,
    161.5,
    "limestone, marl",
    "#7fbbdc",
    LIMESTONE_COLOR,
  ],
  ["Reef limestone", "Late Jurassic", 161.5, 143.1, "limestone", "#b5dff0", LIMESTONE_COLOR],
  ["Greensand", "Early Cretaceous", 143.1, 100.5, "sandstone, marl", "#9ccf8a", "#ffff73"],
  ["Chalk", "Late Cretaceous", 100.5, 66, "chalk", "#d5e8a0", "#80ff00"],
  ["Molasse", "Miocene", 23.04, 5.333, "sandstone, conglomerate", "#f8ec8c", "#f5c97a"],
];

/** An invented succession, oldest first. */
export const STRATA: Stratum[] = STRATUM_ROWS.map(
  ([name, interval, baseMa, topMa, lithology, color, lithologyColor]) => ({
    name,
    interval,
    baseMa,
    topMa,
    lithology,
    color,
    lithologyColor,
  }),
);
