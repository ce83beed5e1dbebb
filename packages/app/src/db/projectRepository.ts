import { projectNameSchema, type Project } from "@pendage/shared";
import { and, count, desc, eq, inArray, isNotNull } from "drizzle-orm";
import { createTimestamp, type Database } from "./database";
import { measurements } from "./schema/measurements";
import { projects } from "./schema/projects";
import { stations } from "./schema/stations";

export type ProjectDetails = Pick<Project, "name" | "description">;

export function insertProject({ orm, generateId }: Database, details: ProjectDetails): Project {
  const timestamp = createTimestamp();
  const project: Project = {
    id: generateId(),
    name: projectNameSchema.parse(details.name),
    description: details.description,
    nextStationNumber: 1,
    createdAt: timestamp,
    updatedAt: timestamp,
    lastEditedAt: timestamp,
  };
  orm.insert(projects).values(project).run();
  return project;
}

export function updateProject({ orm }: Database, projectId: string, details: ProjectDetails): void {
  const timestamp = createTimestamp();
  orm
    .update(projects)
    .set({
      name: projectNameSchema.parse(details.name),
      description: details.description,
      updatedAt: timestamp,
      lastEditedAt: timestamp,
    })
    .where(eq(projects.id, projectId))
    .run();
}

/** Sets the last edit of the project that holds `stationId`. Every write under a station calls it. */
export function markProjectEdited({ orm }: Database, stationId: string): void {
  const projectIds = orm
    .select({ projectId: stations.projectId })
    .from(stations)
    .where(eq(stations.id, stationId));
  orm
    .update(projects)
    .set({ lastEditedAt: createTimestamp() })
    .where(inArray(projects.id, projectIds))
    .run();
}

/** Deletes the project's rows by cascade. The caller deletes its photo files afterwards. */
export function deleteProject({ orm }: Database, projectId: string): void {
  orm.delete(projects).where(eq(projects.id, projectId)).run();
}

export function findProject({ orm }: Database, projectId: string): Project | null {
  return orm.select().from(projects).where(eq(projects.id, projectId)).get() ?? null;
}

/** Returns all projects, last edited first. */
export function listProjects({ orm }: Database): Project[] {
  return orm.select().from(projects).orderBy(desc(projects.lastEditedAt)).all();
}

export function countProjectStations({ orm }: Database, projectId: string): number {
  const query = orm.select({ total: count() }).from(stations);
  return query.where(eq(stations.projectId, projectId)).get()?.total ?? 0;
}

export function countProjectMeasurements({ orm }: Database, projectId: string): number {
  const query = orm
    .select({ total: count() })
    .from(measurements)
    .innerJoin(stations, eq(stations.id, measurements.stationId));
  return query.where(eq(stations.projectId, projectId)).get()?.total ?? 0;
}

export function listProjectChronoUnitIds({ orm }: Database, projectId: string): string[] {
  return orm
    .selectDistinct({ chronoUnitId: stations.chronoUnitId })
    .from(stations)
    .where(and(eq(stations.projectId, projectId), isNotNull(stations.chronoUnitId)))
    .all()
    .flatMap((row) => row.chronoUnitId ?? []);
}
