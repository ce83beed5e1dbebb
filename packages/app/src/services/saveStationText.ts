import type { Notebook } from "../db/notebook";
import { updateStation } from "../db/stationRepository";
import { useUnsavedTextStore, type UnsavedText } from "../stores/unsavedTextStore";
import { writeNotebook } from "./writeNotebook";

/**
 * Writes `changes` together with any text of the station that failed to save earlier. On failure
 * all of it stays in `useUnsavedTextStore`. Returns true when nothing is left unsaved.
 */
export function saveStationText(
  notebook: Notebook,
  stationId: string,
  changes: UnsavedText = {},
): boolean {
  const pendingText = { ...useUnsavedTextStore.getState()[stationId], ...changes };
  if (Object.keys(pendingText).length === 0) return true;

  const { success } = writeNotebook(notebook, (database) =>
    updateStation(database, stationId, pendingText),
  );
  useUnsavedTextStore.setState({ [stationId]: success ? undefined : pendingText });
  return success;
}
