import type { Database } from "../db/database";
import { showToast } from "../stores/toastStore";
import { useWrite } from "./useWrite";

type RecordOperation<Row> = (database: Database, row: Row) => void;

/**
 * Returns a function that deletes a row and offers Undo in a toast that names it by `label`.
 * That function returns false when the write fails.
 */
export function useDeleteWithUndo<Row>(
  deleteRow: RecordOperation<Row>,
  restoreRow: RecordOperation<Row>,
): (row: Row, label: string) => boolean {
  const write = useWrite();
  return (row, label) => {
    const { success } = write((database) => deleteRow(database, row));
    const undoDelete = (): void => void write((database) => restoreRow(database, row));
    if (success) showToast(`${label} removed`, { label: "Undo", onPress: undoDelete });
    return success;
  };
}
