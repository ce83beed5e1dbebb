import type { Coordinates } from "@pendage/shared";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { insertStation } from "../db/stationRepository";
import { useWrite } from "./useWrite";

/**
 * Returns a function that creates a station and opens it: at `coordinates` if given, otherwise with
 * a GPS search. Calls are ignored until this screen is focused again, so a double tap creates one.
 */
export function useCreateStation(projectId: string): (coordinates?: Coordinates) => void {
  const write = useWrite();
  const isOpeningStation = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isOpeningStation.current = false;
    }, []),
  );

  return (coordinates) => {
    if (isOpeningStation.current) return;
    const result = write((database) =>
      insertStation(
        database,
        projectId,
        coordinates && { lat: coordinates.lat, lon: coordinates.lon, positionSource: "manual" },
      ),
    );
    if (!result.success) return;
    isOpeningStation.current = true;
    router.push(`/station/${result.data.id}?isNew=true`);
  };
}
