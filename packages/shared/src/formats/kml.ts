import { getChronoUnit } from "../chronostratigraphy";
import { escapeXml } from "../common";
import { hasCoordinates } from "../geodesy";
import { formatStationTitle, type AttitudeNotation, type Station } from "../schemas";
import { formatPlainNumber, roundCoordinate } from "./attributes";
import { listDescriptionFields } from "./description";
import type { ExportDocument } from "./exportDocument";
import type { StationAggregate } from "./records";

/** KML orders a colour as alpha, blue, green, red. */
function convertToKmlColor(colorHex: string): string {
  return `ff${colorHex.slice(5, 7)}${colorHex.slice(3, 5)}${colorHex.slice(1, 3)}`.toLowerCase();
}

function formatStyle(station: Station): string {
  const unit = getChronoUnit(station.chronoUnitId);
  if (!unit) return "";
  return `<Style><IconStyle><color>${convertToKmlColor(unit.colorHex)}</color></IconStyle></Style>`;
}

function formatPoint(station: Station): string {
  if (!hasCoordinates(station)) return "";
  const coordinates = [station.lon, station.lat].map(roundCoordinate).map(formatPlainNumber);
  if (station.alt !== null) coordinates.push(station.alt.toFixed(1));
  return `<Point><coordinates>${coordinates.join(",")}</coordinates></Point>`;
}

function formatPlacemark(aggregate: StationAggregate, notation: AttitudeNotation): string {
  const { station } = aggregate;
  // Viewers render a description as HTML, so the user's text is escaped for HTML, then for XML.
  const descriptionHtml = listDescriptionFields(aggregate, notation)
    .map(({ label, text }) => `<p><b>${label}:</b> ${escapeXml(text).replace(/\n/g, "<br/>")}</p>`)
    .join("");
  const elements = [
    `<name>${escapeXml(formatStationTitle(station))}</name>`,
    `<description>${escapeXml(descriptionHtml)}</description>`,
    `<TimeStamp><when>${station.observedAt}</when></TimeStamp>`,
    formatStyle(station),
    formatPoint(station),
  ].filter((element) => element !== "");
  return `    <Placemark>\n      ${elements.join("\n      ")}\n    </Placemark>\n`;
}

/** Yields KML 2.2 with one placemark per station, coloured by age. */
export function* generateKml(exportDocument: ExportDocument): Generator<string> {
  const { projectName, aggregates, settings } = exportDocument;
  yield [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    '<kml xmlns="http://www.opengis.net/kml/2.2">\n',
    "  <Document>\n",
    `    <name>${escapeXml(projectName)}</name>\n`,
  ].join("");
  for (const aggregate of aggregates) yield formatPlacemark(aggregate, settings.attitudeNotation);
  yield "  </Document>\n</kml>\n";
}
