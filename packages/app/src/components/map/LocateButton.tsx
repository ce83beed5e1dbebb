import { FIELD_CAMERA_ZOOM } from "@pendage/map";
import type { ReactElement } from "react";
import { useServices } from "../../providers/ServicesContext";
import { requestLocationAccess } from "../../services/requestLocationAccess";
import type { LocationState } from "../../services/watchLocation";
import { showToast } from "../../stores/toastStore";
import { IconButton } from "../ui";
import type { MapController } from "./MapFrame";

export const MISSING_POSITION_MESSAGES = {
  searching: "Searching for your position",
  undetermined: "Location is not allowed yet",
  denied: "Location is not allowed",
  disabled: "Location is switched off",
};

interface LocateButtonProps {
  map: MapController;
  location: LocationState;
}

export function LocateButton({ map, location }: LocateButtonProps): ReactElement {
  const services = useServices();

  function showPosition(): void {
    if (location.status === "located") {
      const { cameraZoom, bearing } = map.viewport;
      map.moveCamera({
        ...location.fix,
        cameraZoom: Math.max(cameraZoom, FIELD_CAMERA_ZOOM),
        bearing,
      });
      return;
    }
    const action = { label: "Turn on", onPress: () => void requestLocationAccess(services) };
    showToast(
      MISSING_POSITION_MESSAGES[location.status],
      location.status === "searching" ? undefined : action,
    );
  }

  return (
    <IconButton
      variant="floating"
      icon="locate-outline"
      color={location.fix ? "location" : "onSurfaceVariant"}
      accessibilityLabel="Show my position"
      onPress={showPosition}
    />
  );
}
