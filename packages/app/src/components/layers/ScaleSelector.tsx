import type { PinnedScaleId } from "@pendage/map";
import type { ReactElement } from "react";
import { useMapPreferences } from "../../stores/mapPreferences";
import { type Option, SegmentedControl } from "../ui";

const SCALE_OPTIONS: Option<PinnedScaleId | "automatic">[] = [
  { value: "automatic", label: "Auto" },
  { value: "france-geology-1m", label: "1:1M" },
  { value: "france-geology-250k", label: "1:250k" },
  { value: "france-geology-50k", label: "1:50k" },
];

/** Pins the geological map of France to one scale, or lets its scale follow the zoom. */
export function ScaleSelector(): ReactElement {
  const pinnedScaleId = useMapPreferences((state) => state.pinnedScaleId);
  return (
    <SegmentedControl
      accessibilityLabel="Map scale"
      options={SCALE_OPTIONS}
      value={pinnedScaleId ?? "automatic"}
      onChange={(value) =>
        useMapPreferences.setState({ pinnedScaleId: value === "automatic" ? null : value })
      }
    />
  );
}
