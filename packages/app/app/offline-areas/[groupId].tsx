import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AreaMapScreen } from "../../src/components/offline/AreaMapScreen";

export default function AreaMapRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return <AreaMapScreen groupId={groupId} />;
}
