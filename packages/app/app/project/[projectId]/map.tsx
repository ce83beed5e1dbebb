import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ProjectMapScreen } from "../../../src/components/map/ProjectMapScreen";

export default function ProjectMapRoute(): ReactElement {
  const { projectId, goToStationId } = useLocalSearchParams<{
    projectId: string;
    goToStationId?: string;
  }>();
  return <ProjectMapScreen projectId={projectId} goToStationId={goToStationId} />;
}
