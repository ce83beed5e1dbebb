import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CompassScreen } from "../../../src/components/compass/CompassScreen";

export default function CompassRoute(): ReactElement {
  const { stationId } = useLocalSearchParams<{ stationId: string }>();
  return <CompassScreen stationId={stationId} />;
}
