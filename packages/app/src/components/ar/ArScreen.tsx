import type { ReactElement } from "react";
import { findProject } from "../../db/projectRepository";
import { useCurrentPosition } from "../../hooks/useCurrentPosition";
import { useQuery } from "../../hooks/useQuery";
import { useServices } from "../../providers/ServicesContext";
import { requestLocationAccess } from "../../services/requestLocationAccess";
import { CameraGate } from "../photo/camera/CameraGate";
import { Button, EmptyState, MissingRecordScreen, Screen } from "../ui";
import { AR_TITLE, ArView, type ArViewProps } from "./ArView";

/** Mounts the camera and the sensors only while the phone can give a position. */
function LocationGate(props: Omit<ArViewProps, "fix">): ReactElement {
  const services = useServices();
  const { status, fix } = useCurrentPosition();
  if (status !== "located" && status !== "searching") {
    return (
      <Screen title={AR_TITLE}>
        <EmptyState
          illustration="map"
          title={status === "disabled" ? "Location is switched off" : "Location access is off"}
          message="Pendage needs your position to point at your stations. Allow it in your phone’s Settings."
        >
          <Button label="Turn on location" onPress={() => void requestLocationAccess(services)} />
        </EmptyState>
      </Screen>
    );
  }

  return <ArView {...props} fix={fix} />;
}

interface ArScreenProps {
  projectId: string;
  /** The station to lead to. It is highlighted, and laid out before the others. */
  focusedStationId?: string;
}

export function ArScreen({ projectId, focusedStationId }: ArScreenProps): ReactElement {
  const project = useQuery(findProject, projectId);
  if (!project) return <MissingRecordScreen noun="project" />;
  return (
    <CameraGate title={AR_TITLE} purpose="show your stations on the landscape">
      {(onError) => (
        <LocationGate
          projectId={projectId}
          focusedStationId={focusedStationId}
          onCameraError={onError}
        />
      )}
    </CameraGate>
  );
}
