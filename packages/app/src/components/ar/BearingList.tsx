import { formatStationTitle, MAX_AR_TARGET_COUNT, type ArTarget } from "@pendage/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useSettings } from "../../stores/settingsStore";
import { EmptyState, ListCard, ListRow } from "../ui";
import { formatTargetRoute } from "./arLabels";

/** Replaces the camera view on a phone without a working magnetometer. */
export function BearingList({ targets }: { targets: readonly ArTarget[] }): ReactElement {
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  return (
    <>
      <EmptyState
        illustration="compass"
        title="Compass unavailable"
        message="The phone cannot tell which way it faces. Follow the true-north bearings with a hand compass."
      />
      {targets.length > 0 && (
        <ListCard>
          {targets.slice(0, MAX_AR_TARGET_COUNT).map((target) => (
            <ListRow
              key={target.station.id}
              title={formatStationTitle(target.station)}
              subtitle={target.isReached ? "You are here" : formatTargetRoute(target, lengthUnit)}
              onPress={() => router.push(`/station/${target.station.id}`)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
