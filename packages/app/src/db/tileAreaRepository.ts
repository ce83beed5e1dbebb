import type { TileAreaRepository } from "@pendage/map";
import { eq, sql } from "drizzle-orm";
import type { Notebook } from "./notebook";
import { tileAreas } from "./schema/tileAreas";

export function createTileAreaRepository(notebook: Notebook): TileAreaRepository {
  return {
    listTileAreas: () =>
      notebook.database.orm
        .select()
        .from(tileAreas)
        .orderBy(sql`rowid`)
        .all(),
    insertTileAreas(areas) {
      notebook.write(({ orm }) => orm.insert(tileAreas).values(areas).run());
    },
    updateTileAreas(areas) {
      notebook.write(({ orm }) => {
        for (const area of areas)
          orm.update(tileAreas).set(area).where(eq(tileAreas.id, area.id)).run();
      });
    },
    deleteTileAreaGroup(groupId) {
      notebook.write(({ orm }) =>
        orm.delete(tileAreas).where(eq(tileAreas.groupId, groupId)).run(),
      );
    },
  };
}
