import { useNavigation } from "expo-router";
import { useEffect, useRef } from "react";
import { deleteStation, findStation, isStationEmpty } from "../../db/stationRepository";
import { useServices } from "../../providers/ServicesContext";
import { saveStationText } from "../../services/saveStationText";
import { writeNotebook } from "../../services/writeNotebook";

/**
 * Deletes a new station when the user goes back from it without a position, any content or any
 * edit. Returns a function that cancels this, for an explicit Save.
 */
export function useEmptyStationCleanup(stationId: string, isNew: boolean): () => void {
  const { notebook } = useServices();
  const navigation = useNavigation();
  const isCancelled = useRef(false);

  useEffect(() => {
    if (!isNew) return;
    const initialStation = findStation(notebook.database, stationId);

    return navigation.addListener("beforeRemove", () => {
      if (isCancelled.current || !saveStationText(notebook, stationId)) return;
      const station = findStation(notebook.database, stationId);
      const hasEditedDetails =
        station?.code !== initialStation?.code ||
        station?.observedAt !== initialStation?.observedAt;
      if (!hasEditedDetails && isStationEmpty(notebook.database, stationId)) {
        writeNotebook(notebook, (database) => deleteStation(database, stationId));
      }
    });
  }, [notebook, navigation, stationId, isNew]);

  return () => {
    isCancelled.current = true;
  };
}
