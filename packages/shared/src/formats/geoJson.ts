import { hasCoordinates } from "../geodesy";
import type { Station } from "../schemas";
import {
  getMeasurementAttributes,
  getStationAttributes,
  roundCoordinate,
  type Attributes,
} from "./attributes";
import { formatMeasurementList } from "./description";
import type { ExportDocument } from "./exportDocument";
import type { StationAggregate } from "./records";

export type GeoJsonFeatureUnit = "station" | "measurement";

function formatFeature(station: Station, properties: Attributes): string {
  const geometry = hasCoordinates(station)
    ? { type: "Point", coordinates: [roundCoordinate(station.lon), roundCoordinate(station.lat)] }
    : null;
  return JSON.stringify({ type: "Feature", geometry, properties });
}

function formatStationFeature(projectName: string, aggregate: StationAggregate): string {
  const { station, measurements } = aggregate;
  const firstBedding = measurements.find(({ structureType }) => structureType === "bedding");
  const bedding = firstBedding && getMeasurementAttributes(firstBedding, aggregate);
  return formatFeature(station, {
    ...getStationAttributes(projectName, aggregate),
    bedding_dip_direction: bedding?.dip_direction ?? null,
    bedding_dip: bedding?.dip ?? null,
    measurement_count: measurements.length,
    measurements: formatMeasurementList(measurements, "dipDirectionDip").join("; ") || null,
  });
}

function formatMeasurementFeatures(projectName: string, aggregate: StationAggregate): string[] {
  const stationAttributes = getStationAttributes(projectName, aggregate);
  return aggregate.measurements.map((measurement) => {
    const attributes = getMeasurementAttributes(measurement, aggregate);
    return formatFeature(aggregate.station, {
      ...stationAttributes,
      ...attributes,
      symbol_rotation: attributes.strike ?? attributes.trend ?? null,
    });
  });
}

/** Yields an RFC 7946 FeatureCollection with flat properties, one feature per line. */
export function* generateGeoJson(
  { projectName, aggregates }: ExportDocument,
  featureUnit: GeoJsonFeatureUnit,
): Generator<string> {
  yield '{"type":"FeatureCollection","features":[';
  let separator = "\n";
  for (const aggregate of aggregates) {
    const features =
      featureUnit === "station"
        ? [formatStationFeature(projectName, aggregate)]
        : formatMeasurementFeatures(projectName, aggregate);
    if (features.length === 0) continue;
    yield separator + features.join(",\n");
    separator = ",\n";
  }
  yield "\n]}\n";
}
