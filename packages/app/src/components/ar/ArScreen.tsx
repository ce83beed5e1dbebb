import type { ReactElement } from "react";
import { findProject } from "../../db/projectRepository";
import { useQuery } from "../../hooks/useQuery";
import { CameraGate } from "../photo/camera/CameraGate";
import { MissingRecordScreen } from "../ui";
import { AR_TITLE, ArView } from "./ArView";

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
        <ArView projectId={projectId} focusedStationId={focusedStationId} onCameraError={onError} />
      )}
    </CameraGate>
  );
}
