import type { AreaGroup } from "@pendage/map";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import { Badge, LAYOUT, Notice, Text } from "../ui";
import { AreaProgressBar } from "./AreaProgressBar";
import type { AreaStatus } from "./areaStatus";

interface AreaStatusViewProps {
  group: AreaGroup;
  status: AreaStatus;
  /** Links on the right of the badge. */
  children?: ReactNode;
}

/** The progress, the problems and the status badge of a download. */
export function AreaStatusView({ group, status, children }: AreaStatusViewProps): ReactElement {
  return (
    <View style={LAYOUT.stack}>
      {group.status !== "done" && <AreaProgressBar group={group} />}
      {status.problems.map((problem) => (
        <Notice
          key={problem}
          tone={group.status === "failed" ? "error" : "warning"}
          message={problem}
        />
      ))}
      <View style={styles.statusRow}>
        <View aria-live="polite" style={[LAYOUT.row, LAYOUT.shrink]}>
          <View>
            <Badge {...status.badge} />
          </View>
          {status.hint && (
            <Text variant="caption" color="onSurfaceVariant" style={LAYOUT.shrink}>
              {status.hint}
            </Text>
          )}
        </View>
        {children && <View style={styles.links}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    minHeight: 28,
  },
  // The negative margin keeps full-height touch targets without making the row taller.
  links: { flexDirection: "row", gap: SPACE.lg, marginLeft: "auto", marginVertical: -10 },
});
