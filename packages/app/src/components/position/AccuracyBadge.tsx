import { formatAltitude } from "@pendage/shared";
import type { ReactElement } from "react";
import { useSettings } from "../../stores/settingsStore";
import { Badge } from "../ui";

const MAX_GOOD_ACCURACY_M = 50;

export function isAccuracyPoor(accuracyM: number): boolean {
  return accuracyM > MAX_GOOD_ACCURACY_M;
}

export function AccuracyBadge({ accuracyM }: { accuracyM: number }): ReactElement {
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const isPoor = isAccuracyPoor(accuracyM);
  return (
    <Badge
      tone={isPoor ? "warning" : "success"}
      icon={isPoor ? "warning-outline" : "locate-outline"}
      label={`±${formatAltitude(accuracyM, lengthUnit)}`}
    />
  );
}
