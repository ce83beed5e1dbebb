import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StratigraphyScreen } from "../../../src/components/stratigraphy/StratigraphyScreen";

export default function StratigraphyRoute(): ReactElement {
  const { stationId } = useLocalSearchParams<{ stationId: string }>();
  return <StratigraphyScreen stationId={stationId} />;
}
