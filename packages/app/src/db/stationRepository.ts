import { formatStationCode, type Station } from "@pendage/shared";
import { and, eq } from "drizzle-orm";
import { createTimestamp, type Database } from "./database";
import { findProject, markProjectEdited } from "./projectRepository";
import { measurements } from "./schema/measurements";
import { fossils, minerals, samples } from "./schema/observations";
import { photos } from "./schema/photos";
import { projects } from "./schema/projects";
import { stations } from "./schema/stations";

export type StationChanges = Partial<Omit<Station, "id" | "projectId" | "updatedAt">>;

export interface StationPosition {
  lat: number;
  lon: number;
  alt: number | null;
  accuracyM: number | null;
  positionSource: NonNullable<Station["positionSource"]>;
}

export function findStation({ orm }: Database, stationId: string): Station | null {
  return orm.select().from(stations).where(eq(stations.id, stationId)).get() ?? null;
}

export function findStationIdByCode(
  { orm }: Database,
  projectId: string,
  code: string,
): string | null {
  const condition = and(eq(stations.projectId, projectId), eq(stations.code, code));
  return orm.select({ id: stations.id }).from(stations).where(condition).get()?.id ?? null;
}

/** Advances the project's counter past any code that a user has already typed. */
function allocateStationCode(database: Database, projectId: string): string {
  const project = findProject(database, projectId);
  if (!project) throw new Error(`No project has id ${projectId}`);

  let stationNumber = project.nextStationNumber;
  while (findStationIdByCode(database, projectId, formatStationCode(stationNumber))) {
    stationNumber += 1;
  }
  database.orm
    .update(projects)
    .set({ nextStationNumber: stationNumber + 1 })
    .where(eq(projects.id, projectId))
    .run();
  return formatStationCode(stationNumber);
}

/** Inserts a station with the project's next code, observed now, unless `fields` says otherwise. */
export function insertStation(
  database: Database,
  projectId: string,
  fields: StationChanges = {},
): Station {
  const timestamp = createTimestamp();
  const station: Station = {
    id: database.generateId(),
    projectId,
    code: fields.code ?? allocateStationCode(database, projectId),
    name: null,
    observedAt: timestamp,
    lat: null,
    lon: null,
    alt: null,
    accuracyM: null,
    positionSource: null,
    address: null,
    isAddressManual: false,
    rockType: null,
    lithology: "",
    chronoUnitId: null,
    texture: "",
    hclTest: null,
    notes: "",
    nextSampleNumber: 1,
    updatedAt: timestamp,
    ...fields,
  };
  database.orm.insert(stations).values(station).run();
  markProjectEdited(database, station.id);
  return station;
}

export function updateStation(
  database: Database,
  stationId: string,
  changes: StationChanges,
): void {
  database.orm
    .update(stations)
    .set({ ...changes, updatedAt: createTimestamp() })
    .where(eq(stations.id, stationId))
    .run();
  markProjectEdited(database, stationId);
}

/** Moves the station. A geocoded address describes the old position, so it is cleared. */
export function updateStationPosition(
  database: Database,
  stationId: string,
  position: StationPosition,
): void {
  const station = findStation(database, stationId);
  const address = station?.isAddressManual ? station.address : null;
  updateStation(database, stationId, { ...position, address });
}

/** Deletes the station's rows by cascade. The caller deletes its photo files afterwards. */
export function deleteStation(database: Database, stationId: string): void {
  markProjectEdited(database, stationId);
  database.orm.delete(stations).where(eq(stations.id, stationId)).run();
}

/** Returns true when the station has no position, no typed or chosen value and no child record. */
export function isStationEmpty(database: Database, stationId: string): boolean {
  const station = findStation(database, stationId);
  if (!station || station.lat !== null) return false;

  const { name, address, rockType, lithology, chronoUnitId, texture, hclTest, notes } = station;
  const values = [name, address, rockType, lithology, chronoUnitId, texture, hclTest, notes];
  if (values.some(Boolean)) return false;

  return [measurements, photos, minerals, fossils, samples].every((table) => {
    const query = database.orm.select({ id: table.id }).from(table);
    return query.where(eq(table.stationId, stationId)).limit(1).get() === undefined;
  });
}
