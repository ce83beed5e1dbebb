import { useCallback } from "react";
import { useServices } from "../providers/ServicesContext";
import { saveStationText } from "../services/saveStationText";
import { useUnsavedTextStore, type StationTextField } from "../stores/unsavedTextStore";
import { useStationFields } from "./useStationFields";

/** Binds a text input to a station field. Each change is written at once, and kept if that fails. */
export function useStationText(
  stationId: string,
  field: StationTextField,
): [text: string, setText: (text: string) => void] {
  const { notebook } = useServices();
  const storedText = useStationFields(stationId, [field])?.[field] ?? "";
  const unsavedText = useUnsavedTextStore((state) => state[stationId]?.[field]);
  const setText = useCallback(
    (text: string) => void saveStationText(notebook, stationId, { [field]: text }),
    [notebook, stationId, field],
  );
  return [unsavedText ?? storedText, setText];
}
