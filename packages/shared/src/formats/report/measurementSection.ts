import { escapeXml } from "../../common";
import { formatAttitude, formatDeclination } from "../../orientation";
import type { Measurement, NetType, StructureType } from "../../schemas";
import { renderStereonetSvg } from "../../stereonet";
import { formatMarkers } from "../../stereonet/figure/pathData";
import { STRUCTURE_STYLES } from "../../structures";
import { findRake } from "../attributes";
import { formatNotationNote, listMeasurementRemarks } from "../description";
import type { TextSettings } from "../exportDocument";

const NET_SIZE = 200;

const NET_CAPTIONS: Record<NetType, string> = {
  schmidt: "Equal-area net, lower hemisphere",
  wulff: "Equal-angle net, lower hemisphere",
};

/** Draws the marker that the net uses for `structureType`, which makes the table its legend. */
function renderMarker(structureType: StructureType): string {
  const { markerShape, color } = STRUCTURE_STYLES[structureType];
  const path = formatMarkers([{ x: 6, y: 6 }], markerShape, 4);
  return `<svg viewBox="0 0 12 12"><path d="${path}" fill="${color.light}"/></svg>`;
}

function renderRow(
  measurement: Measurement,
  index: number,
  measurements: readonly Measurement[],
  settings: TextSettings,
): string {
  const { structureType, source, declinationApplied, parentMeasurementId } = measurement;
  const rake = findRake(measurement, measurements);
  const parentNumber = measurements.findIndex(({ id }) => id === parentMeasurementId) + 1;
  const remarks = [
    ...listMeasurementRemarks(measurement),
    ...(rake === null ? [] : [`rake ${Math.round(rake)}° on no. ${parentNumber}`]),
  ];
  return `<tr>
<td class="muted">${index + 1}</td>
<td>${renderMarker(structureType)}${STRUCTURE_STYLES[structureType].label}</td>
<td class="attitude">${formatAttitude(measurement, settings.attitudeNotation)}</td>
<td class="muted">${source === "manual" ? "Typed" : `Phone, ${formatDeclination(declinationApplied)}`}</td>
<td class="remarks">${escapeXml(remarks.join(", "))}</td>
</tr>`;
}

export function renderNet(measurements: Measurement[], netType: NetType): string {
  const net = renderStereonetSvg({
    attitudes: measurements,
    netType,
    size: NET_SIZE,
    showsGreatCircles: true,
  });
  const caption = `${NET_CAPTIONS[netType]}, n&nbsp;=&nbsp;${measurements.length}`;
  return `<figure class="net">${net}<figcaption class="label">${caption}</figcaption></figure>`;
}

/** Returns "" when there are no measurements. */
export function renderMeasurementTable(
  measurements: Measurement[],
  settings: TextSettings,
): string {
  if (measurements.length === 0) return "";
  const headings = ["No.", "Structure", "Attitude", "Source", "Remarks"];
  const rows = measurements.map((measurement, index) =>
    renderRow(measurement, index, measurements, settings),
  );
  const notationNote = formatNotationNote(measurements, settings.attitudeNotation);
  return `<table class="measurements">
<thead><tr>${headings.map((heading) => `<th class="label">${heading}</th>`).join("")}</tr></thead>
<tbody>${rows.join("")}</tbody>
</table>
<p class="label">${notationNote}. Azimuths are from true north; any declination shown is included.</p>`;
}
