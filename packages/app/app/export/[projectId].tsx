import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ExportScreen } from "../../src/components/export/ExportScreen";

export default function ExportRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ExportScreen projectId={projectId} />;
}
