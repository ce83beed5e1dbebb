import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PickPositionScreen } from "../../../src/components/map/PickPositionScreen";

export default function PickPositionRoute(): ReactElement {
  const { stationId } = useLocalSearchParams<{ stationId: string }>();
  return <PickPositionScreen stationId={stationId} />;
}
