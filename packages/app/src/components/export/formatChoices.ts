import { formatCount, type CsvDialect, type GeoJsonFeatureUnit } from "@pendage/shared";
import type { StationSummary } from "../../db/stationListRepository";
import type { ExportFormat, ExportRequest } from "../../services/export/exportProject";
import type { IconName, Option } from "../ui";

export type FormatChoice = Pick<ExportRequest, "format" | "csvDialect" | "geoJsonFeatureUnit">;

interface FormatDescription {
  label: string;
  purpose: string;
  icon: IconName;
}

export const FORMAT_DESCRIPTIONS: Record<ExportFormat, FormatDescription> = {
  csv: {
    label: "CSV",
    purpose: "Measurements for a spreadsheet",
    icon: "grid-outline",
  },
  geojson: {
    label: "GeoJSON",
    purpose: "Points for QGIS or ArcGIS",
    icon: "layers-outline",
  },
  gpx: { label: "GPX", purpose: "Waypoints for a GPS or a hiking app", icon: "navigate-outline" },
  kml: { label: "KML", purpose: "Placemarks for Google Earth", icon: "earth-outline" },
  pdf: {
    label: "PDF",
    purpose: "Station sheets to print or hand in",
    icon: "document-text-outline",
  },
  zip: {
    label: "ZIP",
    purpose: "All data and photos, to keep or restore",
    icon: "archive-outline",
  },
};

export const CSV_DIALECT_OPTIONS: readonly Option<CsvDialect>[] = [
  { value: "comma", label: "Commas", description: "With decimal points: 46.71,5.55" },
  {
    value: "semicolon",
    label: "Semicolons",
    description: "With decimal commas, as French spreadsheets expect: 46,71;5,55",
  },
];

export const FEATURE_UNIT_OPTIONS: readonly Option<GeoJsonFeatureUnit>[] = [
  { value: "station", label: "Stations", description: "One point per station" },
  {
    value: "measurement",
    label: "Measurements",
    description: "One point per measurement, with the angle to rotate its symbol",
  },
];

function formatStationSubject(count: number, qualifier: string): string {
  return `${formatCount(count, "station")} ${qualifier} ${count === 1 ? "is" : "are"}`;
}

/** Lists what the chosen format leaves out of `stations`, or cannot put on a map. */
export function listFormatNotices(
  { format, geoJsonFeatureUnit }: FormatChoice,
  stations: readonly StationSummary[],
): string[] {
  const isPerMeasurement = format === "geojson" && geoJsonFeatureUnit === "measurement";
  const includedStations = stations.filter(
    (station) => !isPerMeasurement || station.measurementCount > 0,
  );
  const unmeasuredCount = stations.length - includedStations.length;
  const unlocatedCount = includedStations.filter((station) => station.lat === null).length;
  const unlocatedSubject = formatStationSubject(unlocatedCount, "without a position");

  const notices: string[] = [];
  if (unmeasuredCount > 0) {
    notices.push(`${formatStationSubject(unmeasuredCount, "without measurements")} left out.`);
  }
  if (unlocatedCount > 0 && format === "gpx") notices.push(`${unlocatedSubject} left out.`);
  if (unlocatedCount > 0 && (format === "geojson" || format === "kml")) {
    notices.push(`${unlocatedSubject} in the file, but will not show on a map.`);
  }
  return notices;
}
