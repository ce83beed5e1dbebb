import { escapeXml } from "../common";
import { hasCoordinates } from "../geodesy";
import { formatStationTitle, type AttitudeNotation } from "../schemas";
import { formatLithology } from "../vocabulary";
import { formatPlainNumber, roundCoordinate } from "./attributes";
import { listDescriptionFields } from "./description";
import type { ExportDocument } from "./exportDocument";
import type { StationAggregate } from "./records";

/** Returns "" for empty `text`, since every element written this way is optional. */
function formatElement(name: string, text: string): string {
  return text === "" ? "" : `    <${name}>${escapeXml(text)}</${name}>\n`;
}

function formatWaypoint(aggregate: StationAggregate, notation: AttitudeNotation): string {
  const { station } = aggregate;
  if (!hasCoordinates(station)) return "";
  const lat = roundCoordinate(station.lat);
  const lon = roundCoordinate(station.lon);
  const description = listDescriptionFields(aggregate, notation)
    .map(({ label, text }) => `${label}: ${text}`)
    .join("\n");
  // The schema takes longitudes in [-180, 180) and fixes the order of the elements.
  return [
    `  <wpt lat="${formatPlainNumber(lat)}" lon="${formatPlainNumber(lon === 180 ? -180 : lon)}">\n`,
    formatElement("ele", station.alt?.toFixed(1) ?? ""),
    formatElement("time", station.observedAt),
    formatElement("name", formatStationTitle(station)),
    formatElement("cmt", formatLithology(station)),
    formatElement("desc", description),
    "  </wpt>\n",
  ].join("");
}

/** Yields GPX 1.1 with one waypoint per station. Stations without a position are left out. */
export function* generateGpx(exportDocument: ExportDocument): Generator<string> {
  const { projectName, aggregates, settings, createdAt } = exportDocument;
  yield [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    '<gpx version="1.1" creator="Pendage" xmlns="http://www.topografix.com/GPX/1/1">\n',
    "  <metadata>\n",
    formatElement("name", projectName),
    formatElement("time", createdAt.toISOString()),
    "  </metadata>\n",
  ].join("");
  for (const aggregate of aggregates) yield formatWaypoint(aggregate, settings.attitudeNotation);
  yield "</gpx>\n";
}
