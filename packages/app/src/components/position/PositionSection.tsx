import { formatDistance, hasCoordinates } from "@pendage/shared";
import { useEffect, useState, type ReactElement } from "react";
import { useStationFields } from "../../hooks/useStationFields";
import { useServices } from "../../providers/ServicesContext";
import { updateStationAddress } from "../../services/updateStationAddress";
import { useSettings } from "../../stores/settingsStore";
import { Card, ConfirmSheet, Section } from "../ui";
import { LocationNotice } from "./LocationNotice";
import { MissingPosition } from "./MissingPosition";
import { PositionFormSheet } from "./PositionFormSheet";
import { StoredPosition } from "./StoredPosition";
import { usePositionSearch } from "./usePositionSearch";

interface PositionSectionProps {
  stationId: string;
  isNew: boolean;
}

export function PositionSection({ stationId, isNew }: PositionSectionProps): ReactElement | null {
  const station = useStationFields(stationId, [
    "id",
    "projectId",
    "lat",
    "lon",
    "alt",
    "accuracyM",
    "positionSource",
  ]);
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const { search, state, locationStatus } = usePositionSearch(stationId, isNew);
  const [isEditing, setIsEditing] = useState(false);
  const services = useServices();

  useEffect(() => {
    void updateStationAddress(services, stationId);
  }, [services, stationId, station?.lat, station?.lon]);

  if (!station) return null;

  const isActive = state.phase !== "idle";
  const isSearching = isActive && (locationStatus === "searching" || locationStatus === "located");

  return (
    <Section
      title="Position"
      action={{
        label: "Edit",
        accessibilityLabel: "Edit position",
        onPress: () => setIsEditing(true),
      }}
    >
      <Card>
        {hasCoordinates(station) ? (
          <StoredPosition station={station} isSearching={isSearching} onRefresh={search.start} />
        ) : (
          <MissingPosition
            isSearching={isSearching}
            onSearch={isActive ? undefined : search.start}
            onEnterManually={() => setIsEditing(true)}
          />
        )}
        {isActive && <LocationNotice status={locationStatus} />}
      </Card>
      {isEditing && (
        <PositionFormSheet
          station={station}
          onSaved={search.stop}
          onClose={() => setIsEditing(false)}
        />
      )}
      {state.phase === "confirming" && (
        <ConfirmSheet
          title="Move this station?"
          message={`You are ${formatDistance(state.distanceM, lengthUnit)} from its saved position. Move it to where you are now?`}
          confirmLabel="Move it here"
          cancelLabel="Keep position"
          onConfirm={search.confirmMove}
          onCancel={search.stop}
        />
      )}
    </Section>
  );
}
