import type { Station, StructureAttitude } from "@pendage/shared";
import { desc, eq, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Database } from "./database";
import { measurements } from "./schema/measurements";
import { fossils, minerals, samples } from "./schema/observations";
import { photos } from "./schema/photos";
import { stations } from "./schema/stations";

const summaryColumns = {
  id: stations.id,
  code: stations.code,
  name: stations.name,
  observedAt: stations.observedAt,
  lat: stations.lat,
  lon: stations.lon,
  alt: stations.alt,
  accuracyM: stations.accuracyM,
  rockType: stations.rockType,
  lithology: stations.lithology,
  chronoUnitId: stations.chronoUnitId,
};

export const attitudeColumns = {
  kind: measurements.kind,
  structureType: measurements.structureType,
  isOverturned: measurements.isOverturned,
  dipDir: measurements.dipDir,
  dip: measurements.dip,
  trend: measurements.trend,
  plunge: measurements.plunge,
};

export interface StationSummary extends Pick<Station, keyof typeof summaryColumns> {
  notesExcerpt: string;
  measurementCount: number;
  photoCount: number;
  /** The first bedding, else the first plane, else the first line. */
  primaryAttitude: StructureAttitude | null;
}

export interface StationSearchRow extends Pick<
  Station,
  "id" | "rockType" | "chronoUnitId" | "hclTest"
> {
  /** The typed text of the station and of its child records. */
  text: string;
  /** The `StructureType` values at the station, separated by commas. */
  structureTypes: string | null;
}

type StationChildTable = SQLiteTable & { stationId: SQLiteColumn };

function aggregateChildren<Value>(table: StationChildTable, aggregate: SQL): SQL<Value> {
  return sql<Value>`(SELECT ${aggregate} FROM ${table} WHERE stationId = stations.id)`;
}

/** Returns one row per station of the project, newest first, in a single query. */
export function listStationSummaries({ orm }: Database, projectId: string): StationSummary[] {
  const primaryMeasurementId = sql`(
    SELECT id FROM ${measurements} AS candidate WHERE candidate.stationId = stations.id
    ORDER BY structureType = 'bedding' DESC, kind = 'plane' DESC, takenAt LIMIT 1
  )`;
  const rows = orm
    .select({
      ...summaryColumns,
      notesExcerpt: sql<string>`substr(${stations.notes}, 1, 80)`,
      measurementCount: aggregateChildren<number>(measurements, sql`count(*)`),
      photoCount: aggregateChildren<number>(photos, sql`count(*)`),
      primaryAttitude: attitudeColumns,
    })
    .from(stations)
    .leftJoin(measurements, eq(measurements.id, primaryMeasurementId))
    .where(eq(stations.projectId, projectId))
    .orderBy(desc(stations.observedAt), desc(stations.code))
    .all();
  // The measurements_kind_fields constraint guarantees the StructureAttitude union.
  return rows as StationSummary[];
}

export function listStationSearchRows({ orm }: Database, projectId: string): StationSearchRow[] {
  const textParts = [
    sql`code, name, address, lithology, texture, notes`,
    aggregateChildren(minerals, sql`group_concat(name, ' ')`),
    aggregateChildren(fossils, sql`group_concat(concat_ws(' ', taxon, preservation), ' ')`),
    aggregateChildren(samples, sql`group_concat(concat_ws(' ', code, description), ' ')`),
    aggregateChildren(measurements, sql`group_concat(label, ' ')`),
    aggregateChildren(photos, sql`group_concat(caption, ' ')`),
  ];
  return orm
    .select({
      id: stations.id,
      rockType: stations.rockType,
      chronoUnitId: stations.chronoUnitId,
      hclTest: stations.hclTest,
      text: sql<string>`concat_ws(' ', ${sql.join(textParts, sql`, `)})`,
      structureTypes: aggregateChildren<string | null>(
        measurements,
        sql`group_concat(DISTINCT structureType)`,
      ),
    })
    .from(stations)
    .where(eq(stations.projectId, projectId))
    .all();
}

/** Returns up to `limit` attitudes from the project's most recent stations. */
export function listRecentAttitudes(
  { orm }: Database,
  projectId: string,
  limit: number,
): StructureAttitude[] {
  const rows = orm
    .select(attitudeColumns)
    .from(stations)
    .innerJoin(measurements, eq(measurements.stationId, stations.id))
    .where(eq(stations.projectId, projectId))
    .orderBy(desc(stations.observedAt))
    .limit(limit)
    .all();
  return rows as StructureAttitude[];
}
