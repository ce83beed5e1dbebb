import type { MapStation } from "@pendage/map";
import { groupItems, hasCoordinates, type StructureAttitude } from "@pendage/shared";
import { asc, eq } from "drizzle-orm";
import type { Database } from "./database";
import { measurements } from "./schema/measurements";
import { stations } from "./schema/stations";
import { attitudeColumns } from "./stationListRepository";

/** Returns the project's stations that have a position, with their attitudes, in two queries. */
export function listMapStations({ orm }: Database, projectId: string): MapStation[] {
  const attitudeRows = orm
    .select({ stationId: measurements.stationId, attitude: attitudeColumns })
    .from(measurements)
    .innerJoin(stations, eq(stations.id, measurements.stationId))
    .where(eq(stations.projectId, projectId))
    .orderBy(asc(measurements.takenAt))
    .all();
  const rowsByStationId = groupItems(attitudeRows, ({ stationId }) => stationId);
  return orm
    .select({ id: stations.id, code: stations.code, lat: stations.lat, lon: stations.lon })
    .from(stations)
    .where(eq(stations.projectId, projectId))
    .all()
    .filter(hasCoordinates)
    .map((station) => ({
      ...station,
      // The measurements_kind_fields constraint guarantees the StructureAttitude union.
      attitudes: (rowsByStationId.get(station.id) ?? []).map(
        ({ attitude }) => attitude as StructureAttitude,
      ),
    }));
}
