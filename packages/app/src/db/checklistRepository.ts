import { listDistinctLabels, type ChecklistItem } from "@pendage/shared";
import { asc, eq, sql } from "drizzle-orm";
import { createTimestamp, type Database } from "./database";
import { checklistItems } from "./schema/checklistItems";

export function listChecklistItems({ orm }: Database): ChecklistItem[] {
  return orm
    .select()
    .from(checklistItems)
    .orderBy(asc(checklistItems.order), sql`rowid`)
    .all();
}

/** Inserts `item`, or replaces the row that has its id. */
export function upsertChecklistItem(
  { orm }: Database,
  item: Omit<ChecklistItem, "updatedAt">,
): void {
  const row = { ...item, updatedAt: createTimestamp() };
  orm
    .insert(checklistItems)
    .values(row)
    .onConflictDoUpdate({ target: checklistItems.id, set: row })
    .run();
}

/** Appends an unticked item for each of `labels` that the list does not already have. */
export function appendChecklistItems(database: Database, labels: readonly string[]): void {
  const items = listChecklistItems(database);
  const firstOrder = (items.at(-1)?.order ?? -1) + 1;
  const newLabels = listDistinctLabels(
    labels,
    items.map((item) => item.label),
  );
  newLabels.forEach((label, index) => {
    upsertChecklistItem(database, {
      id: database.generateId(),
      label,
      checked: false,
      order: firstOrder + index,
    });
  });
}

/** Moves the item at `fromIndex` to `toIndex`, and renumbers the list: a merge can repeat an order. */
export function moveChecklistItem(database: Database, fromIndex: number, toIndex: number): void {
  const items = listChecklistItems(database);
  const movedItems = items.splice(fromIndex, 1);
  items.splice(toIndex, 0, ...movedItems);
  items.forEach((item, order) => {
    if (item.order !== order) upsertChecklistItem(database, { ...item, order });
  });
}

export function resetChecklistTicks({ orm }: Database): void {
  orm
    .update(checklistItems)
    .set({ checked: false, updatedAt: createTimestamp() })
    .where(eq(checklistItems.checked, true))
    .run();
}

export function deleteChecklistItem({ orm }: Database, item: ChecklistItem): void {
  orm.delete(checklistItems).where(eq(checklistItems.id, item.id)).run();
}
