import type { MissingUnits } from "@pendage/map";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useIsOnline } from "../../hooks/useIsOnline";
import { SPACE } from "../../theme";
import { Notice, Text } from "../ui";

interface MissingUnitsNoticeProps {
  status: MissingUnits["status"] | "loading";
  onRetry: () => void;
}

/** Says why no unit of the world geology is shown. */
export function MissingUnitsNotice({ status, onRetry }: MissingUnitsNoticeProps): ReactElement {
  const isOnline = useIsOnline();
  if (status === "loading") {
    return (
      <View aria-busy style={styles.loading}>
        <ActivityIndicator size={20} />
        <Text variant="caption" color="onSurfaceVariant">
          Reading the geological map…
        </Text>
      </View>
    );
  }
  if (status === "unmapped")
    return <Notice message="The world geological map shows no unit here." />;
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message="World geology is not saved for this area. Include it in a download to read units without a connection."
      />
    );
  }
  return (
    <Notice
      tone="warning"
      message="The world geological map did not answer."
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  loading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    padding: SPACE.xl,
  },
});
