import type { RockFields, Station } from "@pendage/shared";
import { and, desc, eq, isNotNull, max, ne, or, sql } from "drizzle-orm";
import type { Database } from "./database";
import { stations } from "./schema/stations";

const RECENT_ROCK_TYPE_COUNT = 6;

/** Returns the rock types of the most recently edited stations of the notebook. */
export function listRecentRockTypeIds({ orm }: Database): (string | null)[] {
  return orm
    .select({ rockType: stations.rockType })
    .from(stations)
    .where(isNotNull(stations.rockType))
    .groupBy(stations.rockType)
    .orderBy(desc(max(stations.updatedAt)))
    .limit(RECENT_ROCK_TYPE_COUNT)
    .all()
    .map((row) => row.rockType);
}

/** Finds the closest earlier station of the project that has a rock type or a description. */
export function findPreviousRock(
  { orm }: Database,
  station: Pick<Station, "projectId" | "observedAt" | "code">,
): (RockFields & Pick<Station, "code">) | null {
  const { code, observedAt, rockType, lithology, chronoUnitId, texture } = stations;
  const row = orm
    .select({ code, rockType, lithology, chronoUnitId, texture })
    .from(stations)
    .where(
      and(
        eq(stations.projectId, station.projectId),
        sql`(${observedAt}, ${code}) < (${station.observedAt}, ${station.code})`,
        or(isNotNull(rockType), ne(lithology, "")),
      ),
    )
    .orderBy(desc(observedAt), desc(code))
    .limit(1)
    .get();
  return row ?? null;
}
