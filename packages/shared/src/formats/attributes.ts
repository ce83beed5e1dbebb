import { getChronoUnit } from "../chronostratigraphy";
import { roundToDecimals } from "../common";
import { computeRake, computeStrike } from "../orientation";
import type { Fossil, Measurement, Sample } from "../schemas";
import { formatMineral, getRockType } from "../vocabulary";
import type { StationAggregate } from "./records";

/** One cell of a GIS attribute table. */
export type AttributeValue = string | number | boolean | null;

/** Column names with their getters, in column order. */
type Columns<Source> = Record<string, (source: Source) => AttributeValue>;

interface MeasurementSource {
  measurement: Measurement;
  aggregate: StationAggregate;
}

/** About 1 mm. */
const COORDINATE_DECIMAL_COUNT = 8;

export function roundCoordinate(degrees: number): number {
  return roundToDecimals(degrees, COORDINATE_DECIMAL_COUNT);
}

/** Formats `value` without the exponent that `String(1e-7)` has and that `xsd:decimal` forbids. */
export function formatPlainNumber(value: number): string {
  const text = String(value);
  return text.includes("e-") ? value.toFixed(COORDINATE_DECIMAL_COUNT) : text;
}

function roundToTenth(value: number | null): number | null {
  return value === null ? null : roundToDecimals(value, 1);
}

/** Rounds to 0.1°, so that 359.96 is 0 and not 360. */
function roundAzimuth(degrees: number | null): number | null {
  return degrees === null ? null : roundToDecimals(degrees, 1) % 360;
}

export function formatFossil({ taxon, preservation }: Fossil): string {
  return preservation ? `${taxon} (${preservation})` : taxon;
}

export function formatSample({ code, description }: Sample): string {
  return description ? `${code} (${description})` : code;
}

/** Returns the rake of a line on its parent plane, or null if `measurement` has no parent. */
export function findRake(
  measurement: Measurement,
  siblings: readonly Measurement[],
): number | null {
  if (measurement.parentMeasurementId === null) return null;
  const plane = siblings.find(({ id }) => id === measurement.parentMeasurementId);
  return plane?.kind === "plane" ? computeRake(plane, measurement) : null;
}

const STATION_COLUMNS: Columns<StationAggregate> = {
  station: ({ station }) => station.code,
  station_name: ({ station }) => station.name,
  observed_at: ({ station }) => station.observedAt,
  latitude: ({ station }) => (station.lat === null ? null : roundCoordinate(station.lat)),
  longitude: ({ station }) => (station.lon === null ? null : roundCoordinate(station.lon)),
  altitude_m: ({ station }) => roundToTenth(station.alt),
  accuracy_m: ({ station }) => roundToTenth(station.accuracyM),
  address: ({ station }) => station.address,
  rock_type: ({ station }) => getRockType(station.rockType)?.name ?? station.rockType,
  lithology: ({ station }) => station.lithology,
  age: ({ station }) => getChronoUnit(station.chronoUnitId)?.name ?? station.chronoUnitId,
  age_start_ma: ({ station }) => getChronoUnit(station.chronoUnitId)?.startMa ?? null,
  age_end_ma: ({ station }) => getChronoUnit(station.chronoUnitId)?.endMa ?? null,
  age_color: ({ station }) => getChronoUnit(station.chronoUnitId)?.colorHex ?? null,
  texture: ({ station }) => station.texture,
  hcl_test: ({ station }) => station.hclTest,
  minerals: ({ minerals }) => minerals.map(formatMineral).join("; "),
  fossils: ({ fossils }) => fossils.map(formatFossil).join("; "),
  samples: ({ samples }) => samples.map(formatSample).join("; "),
  photo_count: ({ photos }) => photos.length,
  notes: ({ station }) => station.notes,
  station_id: ({ station }) => station.id,
};

const MEASUREMENT_COLUMNS: Columns<MeasurementSource> = {
  kind: ({ measurement }) => measurement.kind,
  structure_type: ({ measurement }) => measurement.structureType,
  dip_direction: ({ measurement }) => roundAzimuth(measurement.dipDir),
  dip: ({ measurement }) => roundToTenth(measurement.dip),
  strike: ({ measurement }) =>
    measurement.kind === "plane" ? roundAzimuth(computeStrike(measurement)) : null,
  trend: ({ measurement }) => roundAzimuth(measurement.trend),
  plunge: ({ measurement }) => roundToTenth(measurement.plunge),
  rake: ({ measurement, aggregate }) => roundToTenth(findRake(measurement, aggregate.measurements)),
  overturned: ({ measurement }) => measurement.isOverturned,
  slip_sense: ({ measurement }) => measurement.slipSense,
  label: ({ measurement }) => measurement.label,
  source: ({ measurement }) => measurement.source,
  declination_applied: ({ measurement }) => roundToDecimals(measurement.declinationApplied, 2),
  declination_verified: ({ measurement }) => measurement.isDeclinationVerified,
  magnetic_interference: ({ measurement }) => measurement.hasMagneticInterference,
  angular_deviation: ({ measurement }) => roundToTenth(measurement.angularDeviation),
  measured_at: ({ measurement }) => measurement.takenAt,
  measurement_id: ({ measurement }) => measurement.id,
  parent_measurement_id: ({ measurement }) => measurement.parentMeasurementId,
};

export const STATION_COLUMN_NAMES = ["project", ...Object.keys(STATION_COLUMNS)];
export const MEASUREMENT_COLUMN_NAMES = Object.keys(MEASUREMENT_COLUMNS);

export type Attributes = Record<string, AttributeValue>;

function evaluateColumns<Source>(columns: Columns<Source>, source: Source): Attributes {
  const attributes: Attributes = {};
  for (const [name, getValue] of Object.entries(columns)) {
    const value = getValue(source);
    attributes[name] = value === "" ? null : value;
  }
  return attributes;
}

/** Returns the values of `STATION_COLUMN_NAMES`. Lengths are metres; empty text is null. */
export function getStationAttributes(projectName: string, aggregate: StationAggregate): Attributes {
  return { project: projectName, ...evaluateColumns(STATION_COLUMNS, aggregate) };
}

/** Returns the values of `MEASUREMENT_COLUMN_NAMES`. Azimuths are degrees from true north. */
export function getMeasurementAttributes(
  measurement: Measurement,
  aggregate: StationAggregate,
): Attributes {
  return evaluateColumns(MEASUREMENT_COLUMNS, { measurement, aggregate });
}
