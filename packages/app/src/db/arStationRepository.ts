import type { ArStation } from "@pendage/shared";
import { and, eq, isNotNull } from "drizzle-orm";
import type { Database } from "./database";
import { stations } from "./schema/stations";

/** Returns the stations of a project that have a position. */
export function listArStations({ orm }: Database, projectId: string): ArStation[] {
  const { id, code, name, lat, lon, alt } = stations;
  return orm
    .select({ id, code, name, lat, lon, alt })
    .from(stations)
    .where(and(eq(stations.projectId, projectId), isNotNull(lat)))
    .all();
}
