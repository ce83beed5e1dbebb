import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { MeasurementScreen } from "../../src/components/measurement/MeasurementScreen";

export default function MeasurementRoute(): ReactElement {
  const { measurementId } = useLocalSearchParams<{ measurementId: string }>();
  return <MeasurementScreen measurementId={measurementId} />;
}
