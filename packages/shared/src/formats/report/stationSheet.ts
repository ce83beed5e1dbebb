import { format } from "date-fns/format";
import { renderAnnotatedPhotoSvg, type AnnotationShape } from "../../annotation";
import {
  CHART_VERSION,
  formatAgeRange,
  getChronoLineage,
  getChronoUnit,
} from "../../chronostratigraphy";
import { escapeXml, selectTextColor } from "../../common";
import { formatAltitude, getCoordinateFields, hasCoordinates } from "../../geodesy";
import type { Photo, Station } from "../../schemas";
import { listRockFields, type DescriptionField } from "../description";
import type { TextSettings } from "../exportDocument";
import type { StationAggregate } from "../records";
import { renderMeasurementTable, renderNet } from "./measurementSection";
import { REPORT_CSS } from "./reportStyle";

export interface SheetPhoto {
  photo: Photo;
  /** A data: URI of the thumbnail, or null when the file is missing. */
  imageUri: string | null;
  shapes: AnnotationShape[];
}

export interface StationSheet {
  projectName: string;
  aggregate: StationAggregate;
  photos: readonly SheetPhoto[];
  settings: TextSettings;
}

function renderHeader(projectName: string, station: Station): string {
  return `<header>
<time>${format(station.observedAt, "d MMMM yyyy, HH:mm")}</time>
<p class="project">${escapeXml(projectName)}</p>
<h1>${escapeXml(station.code)} <span>${escapeXml(station.name ?? "")}</span></h1>
</header>`;
}

function renderPosition(station: Station, { coordinateFormat, lengthUnit }: TextSettings): string {
  const address = station.address ? `<p class="muted">${escapeXml(station.address)}</p>` : "";
  if (!hasCoordinates(station)) {
    return `<div class="position"><strong>No position recorded</strong>${address}</div>`;
  }
  const fields = getCoordinateFields(station, coordinateFormat);
  if (station.alt !== null) {
    fields.push({ label: "Altitude", value: formatAltitude(station.alt, lengthUnit) });
  }
  if (station.accuracyM !== null) {
    fields.push({ label: "Accuracy", value: `± ${formatAltitude(station.accuracyM, lengthUnit)}` });
  }
  const cells = fields.map(
    ({ label, value }) => `<td><span class="label">${label}</span><strong>${value}</strong></td>`,
  );
  return `<div class="position"><table><tr>${cells.join("")}</tr></table>${address}</div>`;
}

function renderAge(station: Station): string {
  const unit = getChronoUnit(station.chronoUnitId);
  if (!unit) return "";
  const lineage = getChronoLineage(unit).map(({ name }) => name);
  return `<div class="age" style="background:${unit.colorHex};color:${selectTextColor(unit.colorHex)}">
<span class="range">${formatAgeRange(unit)}</span><strong>${unit.name}</strong>
<p>${lineage.join(" › ")} · ICS chart ${CHART_VERSION}</p>
</div>`;
}

function renderFields(fields: readonly DescriptionField[]): string {
  if (fields.length === 0) return "";
  const rows = fields.map(
    ({ label, text }) =>
      `<tr><th>${escapeXml(label)}</th><td class="text">${escapeXml(text)}</td></tr>`,
  );
  return `<table class="fields">${rows.join("")}</table>`;
}

function renderPhotos(photos: readonly SheetPhoto[]): string {
  if (photos.length === 0) return "";
  const figures = photos.map(({ photo, imageUri, shapes }, index) => {
    const image = imageUri
      ? renderAnnotatedPhotoSvg(imageUri, photo, shapes)
      : '<p class="muted">Photo file missing</p>';
    const description = escapeXml(photo.caption) || format(photo.takenAt, "d MMM yyyy, HH:mm");
    const caption = `<b>${index + 1}.</b> ${description}`;
    return `<figure><div class="frame">${image}</div><figcaption>${caption}</figcaption></figure>`;
  });
  return `<div class="photos">${figures.join("")}</div>`;
}

function renderSection(title: string, content: string): string {
  return content && `<h2>${title}</h2>${content}`;
}

/** Renders one station from the top of a new page. It continues on as many pages as it needs. */
export function renderStationSheet({
  projectName,
  aggregate,
  photos,
  settings,
}: StationSheet): string {
  const { station, measurements, samples } = aggregate;
  const sampleFields = samples.map(({ code, description }) => ({ label: code, text: description }));
  const notes = station.notes && `<p class="text">${escapeXml(station.notes)}</p>`;
  const net = measurements.length > 0 ? renderNet(measurements, settings.defaultNetType) : "";
  // A table's header group is what a print engine repeats on each continuation page.
  return `<table class="sheet">
<thead><tr><td>${renderHeader(projectName, station)}</td></tr></thead>
<tbody><tr><td>
${renderPosition(station, settings)}
${renderAge(station)}
${net}
<div class="${net && "beside-net"}">
${renderSection("Description", renderFields(listRockFields(aggregate)))}
${renderSection("Measurements", renderMeasurementTable(measurements, settings))}
${renderSection("Samples", renderFields(sampleFields))}
</div>
<div class="below-net">
${renderSection("Photos and sketches", renderPhotos(photos))}
${renderSection("Notes", notes)}
</div>
</td></tr></tbody>
</table>`;
}

/** Wraps rendered sheets in a document whose policy forbids every network request and script. */
export function renderReportHtml(title: string, sheets: readonly string[]): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escapeXml(title)}</title>
<style>${REPORT_CSS}</style>
</head>
<body>${sheets.join("\n")}</body>
</html>`;
}
