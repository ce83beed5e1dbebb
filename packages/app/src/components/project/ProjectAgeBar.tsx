import { getChronoUnit } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { listProjectChronoUnitIds } from "../../db/projectRepository";
import { useQuery } from "../../hooks/useQuery";
import { SPACE } from "../../theme";

/** The chart colours of the ages recorded in a project, oldest first. */
export function ProjectAgeBar({ projectId }: { projectId: string }): ReactElement | null {
  const units = useQuery(listProjectChronoUnitIds, projectId)
    .flatMap((unitId) => getChronoUnit(unitId) ?? [])
    .sort((first, second) => second.startMa - first.startMa);
  if (units.length === 0) return null;

  return (
    <View
      accessibilityLabel={`Ages: ${units.map((unit) => unit.name).join(", ")}`}
      style={[styles.bar, units.length <= 20 && styles.spacedBar]}
    >
      {units.map((unit) => (
        <View key={unit.id} style={[styles.segment, { backgroundColor: unit.colorHex }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", height: 6, marginTop: SPACE.sm },
  spacedBar: { gap: 2 },
  segment: { flex: 1, borderRadius: 3 },
});
