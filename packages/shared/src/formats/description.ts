import { getChronoUnit, formatAgeRange } from "../chronostratigraphy";
import { LINE_NOTATION_LABEL, NOTATION_LABELS, formatAttitude } from "../orientation";
import type { AttitudeNotation, Measurement } from "../schemas";
import { STRUCTURE_STYLES } from "../structures";
import { HCL_LABELS, formatLithology, formatMineral } from "../vocabulary";
import { formatFossil, formatSample } from "./attributes";
import type { StationAggregate } from "./records";

export interface DescriptionField {
  label: string;
  text: string;
}

/** Lists what qualifies a measurement: "overturned", "dextral", "declination unverified". */
export function listMeasurementRemarks(measurement: Measurement): string[] {
  const isUnverified = measurement.source === "sensor" && !measurement.isDeclinationVerified;
  return [
    measurement.label,
    measurement.isOverturned ? "overturned" : null,
    measurement.slipSense,
    isUnverified ? "declination unverified" : null,
    measurement.hasMagneticInterference ? "magnetic interference" : null,
  ].filter((remark): remark is string => Boolean(remark));
}

/** Formats each measurement on one line: "Bedding 118/32 (overturned)". */
export function formatMeasurementList(
  measurements: readonly Measurement[],
  notation: AttitudeNotation,
): string[] {
  return measurements.map((measurement) => {
    const typeLabel = STRUCTURE_STYLES[measurement.structureType].label;
    const remarks = listMeasurementRemarks(measurement).join(", ");
    return `${typeLabel} ${formatAttitude(measurement, notation)}${remarks && ` (${remarks})`}`;
  });
}

/** Names the notations that `measurements` use: "Planes: Quadrant. Lines: Trend/plunge". */
export function formatNotationNote(
  measurements: readonly Measurement[],
  notation: AttitudeNotation,
): string {
  const hasKind = (kind: Measurement["kind"]): boolean =>
    measurements.some((measurement) => measurement.kind === kind);
  return [
    ...(hasKind("plane") ? [`Planes: ${NOTATION_LABELS[notation]}`] : []),
    ...(hasKind("line") ? [`Lines: ${LINE_NOTATION_LABEL}`] : []),
  ].join(". ");
}

/** Lists the filled fields that describe the rock itself. */
export function listRockFields({
  station,
  minerals,
  fossils,
}: StationAggregate): DescriptionField[] {
  return [
    { label: "Lithology", text: formatLithology(station) },
    { label: "Texture", text: station.texture },
    { label: "HCl test", text: station.hclTest ? HCL_LABELS[station.hclTest] : "" },
    { label: "Minerals", text: minerals.map(formatMineral).join(", ") },
    { label: "Fossils", text: fossils.map(formatFossil).join(", ") },
  ].filter((field) => field.text !== "");
}

/** Lists every filled field of a station, for the description of a waypoint or a placemark. */
export function listDescriptionFields(
  aggregate: StationAggregate,
  notation: AttitudeNotation,
): DescriptionField[] {
  const { station, measurements, samples } = aggregate;
  const unit = getChronoUnit(station.chronoUnitId);
  return [
    { label: "Age", text: unit ? `${unit.name} (${formatAgeRange(unit)})` : "" },
    ...listRockFields(aggregate),
    { label: "Measurements", text: formatMeasurementList(measurements, notation).join("; ") },
    { label: "Notation", text: formatNotationNote(measurements, notation) },
    { label: "Samples", text: samples.map(formatSample).join(", ") },
    { label: "Address", text: station.address ?? "" },
    { label: "Notes", text: station.notes },
  ].filter((field) => field.text !== "");
}
