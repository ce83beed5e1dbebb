import { getBuiltInTileLayer, PINNABLE_SCALE_IDS } from "@pendage/map";
import type { ReactElement } from "react";
import { useMapPreferences } from "../../stores/mapPreferences";
import { Chip, ChipGroup } from "../ui";

const SCALE_OPTIONS = [
  { id: null, label: "Auto scale" },
  ...PINNABLE_SCALE_IDS.map((id) => ({ id, label: getBuiltInTileLayer(id).scaleLabel ?? id })),
];

/** Pins the geological map of France to one scale, or lets its scale follow the zoom. */
export function ScaleChips(): ReactElement {
  const pinnedScaleId = useMapPreferences((state) => state.pinnedScaleId);
  return (
    <ChipGroup isScrollable>
      {SCALE_OPTIONS.map(({ id, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={id === pinnedScaleId}
          onPress={() => useMapPreferences.setState({ pinnedScaleId: id })}
        />
      ))}
    </ChipGroup>
  );
}
