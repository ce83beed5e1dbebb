import {
  correctDeclinations,
  MANUAL_PROVENANCE,
  measurementSchema,
  moveLineToPlane,
  selectLinkedLines,
  type GeodeticPosition,
  type Measurement,
  type MeasurementValues,
  type PlacementValues,
} from "@pendage/shared";
import { asc, eq, getTableColumns, sql } from "drizzle-orm";
import { createTimestamp, type Database } from "./database";
import { markProjectEdited } from "./projectRepository";
import { measurements } from "./schema/measurements";
import { stations } from "./schema/stations";

// Rows are asserted to be `Measurement`: the measurements_kind_fields constraint guarantees it.

export function insertMeasurement(database: Database, measurement: Measurement): void {
  database.orm.insert(measurements).values(measurementSchema.parse(measurement)).run();
  markProjectEdited(database, measurement.stationId);
}

/** Inserts a measurement taken now. */
export function createMeasurement(
  database: Database,
  stationId: string,
  values: MeasurementValues,
): Measurement {
  const takenAt = createTimestamp();
  const measurement = {
    ...values,
    id: database.generateId(),
    stationId,
    takenAt,
    updatedAt: takenAt,
  };
  insertMeasurement(database, measurement);
  return measurement;
}

/** Inserts the plane and the line of one placement, and links them. */
export function createPlacementMeasurements(
  database: Database,
  stationId: string,
  values: PlacementValues,
): Measurement[] {
  const plane = values.plane && createMeasurement(database, stationId, values.plane);
  const line =
    values.line &&
    createMeasurement(database, stationId, {
      ...values.line,
      parentMeasurementId: plane?.id ?? null,
    });
  return [plane, line].filter((measurement) => measurement !== undefined);
}

export function findMeasurement({ orm }: Database, measurementId: string): Measurement | null {
  const row = orm.select().from(measurements).where(eq(measurements.id, measurementId)).get();
  return (row as Measurement | undefined) ?? null;
}

export function listStationMeasurements({ orm }: Database, stationId: string): Measurement[] {
  return orm
    .select()
    .from(measurements)
    .where(eq(measurements.stationId, stationId))
    .orderBy(asc(measurements.takenAt), sql`rowid`)
    .all() as Measurement[];
}

export function listProjectMeasurements({ orm }: Database, projectId: string): Measurement[] {
  return orm
    .select(getTableColumns(measurements))
    .from(measurements)
    .innerJoin(stations, eq(stations.id, measurements.stationId))
    .where(eq(stations.projectId, projectId))
    .all() as Measurement[];
}

function replaceMeasurement(database: Database, measurement: Measurement): void {
  const row = measurementSchema.parse({ ...measurement, updatedAt: createTimestamp() });
  database.orm.update(measurements).set(row).where(eq(measurements.id, row.id)).run();
  markProjectEdited(database, row.stationId);
}

/** Updates `measurement`. When a plane moves, its lines keep their rake and become typed values. */
export function updateMeasurement(
  database: Database,
  measurement: Measurement,
  values: MeasurementValues,
): void {
  replaceMeasurement(database, { ...measurement, ...values });
  if (measurement.kind !== "plane" || values.kind !== "plane") return;
  if (measurement.dipDir === values.dipDir && measurement.dip === values.dip) return;

  const stationMeasurements = listStationMeasurements(database, measurement.stationId);
  for (const line of selectLinkedLines(measurement.id, stationMeasurements)) {
    replaceMeasurement(database, {
      ...moveLineToPlane(line, measurement, values),
      ...MANUAL_PROVENANCE,
    });
  }
}

/** Applies the model's declination at `position` to the station's unverified readings. */
export function correctStationDeclinations(
  database: Database,
  stationId: string,
  position: GeodeticPosition,
): void {
  const stationMeasurements = listStationMeasurements(database, stationId);
  for (const measurement of correctDeclinations(stationMeasurements, position)) {
    replaceMeasurement(database, measurement);
  }
}

/** Deletes `measurement`. The lines on a deleted plane keep their attitude and lose the link. */
export function deleteMeasurement(database: Database, measurement: Measurement): void {
  database.orm.delete(measurements).where(eq(measurements.id, measurement.id)).run();
  markProjectEdited(database, measurement.stationId);
}
