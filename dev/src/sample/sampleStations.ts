import type { StationChanges } from "@pendage/app/src/db/stationRepository";

type OutcropRow = [
  name: string,
  rockType: string,
  lithology: string,
  chronoUnitId: string,
  notes: string,
];

/** Invented outcrops on an invented fold north of Lons-le-Saunier, in walking order. */
const OUTCROP_ROWS: OutcropRow[] = [
  ["Church steps", "limestone", "oolitic", "Bathonian", "Well-sorted ooids, low-angle cross-beds."],
  ["Spring", "marl", "grey", "Toarcian", "Seepage along the top of the marl."],
  ["Forest track", "limestone", "with chert", "Bajocian", "Chert nodules follow the bedding."],
  ["Château wall", "sandstone", "calcareous", "Rhaetian", "Grès, ripple marks on the top surface."],
  ["Gully", "marl", "variegated", "Norian", "Red and green bands, thin gypsum veins."],
  ["Hairpin bend", "limestone", "sandy", "Aalenian", "Iron ooids near the base."],
  ["Farm pond", "shale", "bituminous", "Toarcian", "Paper shale. Flattened ammonites."],
  ["Ridge path", "limestone", "reefal", "Bajocian", "Coral colonies in growth position."],
  ["Fault scarp", "breccia", "tectonic", "Bajocian", "Calcite fibres step down to the west."],
  ["Old pit", "conglomerate", "", "Miocene", "Rounded limestone pebbles, imbricated."],
  ["Vineyard track", "limestone", "with Gryphaea", "Sinemurian", "Wavy beds, 15 to 30 cm."],
  ["Stream bed", "dolostone", "", "Norian", "Poor sky view under the trees."],
  ["Road cut", "marl", "blue-grey", "Toarcian", "Belemnites weather out of the slope."],
  [
    "Quarry north face",
    "limestone",
    "crinoidal",
    "Bajocian",
    "12 m face. Ochre cross-bedded sets, 40 cm thick, cut by one steep joint set.",
  ],
];

const HOUR_MS = 3_600_000;
const STATIONS_PER_DAY = 5;

/** Returns the sample stations, oldest first. The last one is near the simulated GPS position. */
export function buildSampleStations(nowMs: number): StationChanges[] {
  return OUTCROP_ROWS.map(([name, rockType, lithology, chronoUnitId, notes], index) => {
    const stepCount = OUTCROP_ROWS.length - 1 - index;
    const hoursAgo =
      24 * Math.floor(stepCount / STATIONS_PER_DAY) + (stepCount % STATIONS_PER_DAY) / 4;
    return {
      name,
      rockType,
      lithology,
      chronoUnitId,
      notes,
      observedAt: new Date(nowMs - hoursAgo * HOUR_MS).toISOString(),
      lat: 46.7118 - 0.0017 * stepCount,
      lon: 5.5566 + 0.0075 * Math.sin(stepCount * 1.1),
      alt: 412 - 7 * stepCount,
      accuracyM: name === "Stream bed" ? 64 : 4 + (stepCount % 3),
      positionSource: "gps",
      hclTest: rockType === "limestone" ? "strong" : null,
    };
  });
}
