import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ProjectTabs } from "../../../src/components/project/ProjectTabs";

export default function ProjectLayout(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectTabs projectId={projectId} />;
}
