import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { SPACE } from "../../theme";
import { Button, Icon, LAYOUT, Text } from "../ui";

interface MissingPositionProps {
  isSearching: boolean;
  /** Absent while a search is already running or waiting for permission. */
  onSearch?: () => void;
  onEnterManually: () => void;
}

export function MissingPosition({
  isSearching,
  onSearch,
  onEnterManually,
}: MissingPositionProps): ReactElement {
  return (
    <View style={styles.row}>
      {isSearching ? (
        <ActivityIndicator size={24} />
      ) : (
        <Icon name="location-outline" size={24} color="onSurfaceVariant" />
      )}
      <View style={LAYOUT.fill}>
        <Text variant="strong">
          {isSearching ? "Searching for satellites…" : "No position yet"}
        </Text>
        {isSearching && (
          <Text variant="caption" color="onSurfaceVariant">
            Carry on measuring. The first fix can take a few minutes.
          </Text>
        )}
        <View style={styles.actions}>
          {onSearch && <Button variant="link" label="Use my position" onPress={onSearch} />}
          <Button variant="link" label="Enter coordinates" onPress={onEnterManually} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.md },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.lg, marginBottom: -SPACE.sm },
});
