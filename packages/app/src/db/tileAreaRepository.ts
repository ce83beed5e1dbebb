import type { TileAreaRepository } from "@pendage/map";
import { eq, sql } from "drizzle-orm";
import type { Database } from "./database";
import { tileAreas } from "./schema/tileAreas";

/**
 * Each method is one statement and bypasses `Notebook.write`: the downloader notifies its own
 * subscribers, and download progress must not refresh every notebook query.
 */
export function createTileAreaRepository({ orm }: Database): TileAreaRepository {
  return {
    listTileAreas: () =>
      orm
        .select()
        .from(tileAreas)
        .orderBy(sql`rowid`)
        .all(),
    insertTileAreas(areas) {
      orm.insert(tileAreas).values(areas).run();
    },
    updateTileArea(areaId, changes) {
      orm.update(tileAreas).set(changes).where(eq(tileAreas.id, areaId)).run();
    },
    deleteTileAreaGroup(groupId) {
      orm.delete(tileAreas).where(eq(tileAreas.groupId, groupId)).run();
    },
  };
}
