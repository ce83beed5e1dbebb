import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Modal, Portal, ProgressBar } from "react-native-paper";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { Button, LAYOUT, Text, useModalOverlay } from "../ui";
import type { Task } from "./useTask";

const BAR_HEIGHT = 8;

/** Covers the screen while `task` runs. Only Cancel and the back button stop it, not a stray tap. */
export function ProgressDialog({
  title,
  task,
}: {
  title: string;
  task: Task;
}): ReactElement | null {
  const { colors } = useAppTheme();
  useModalOverlay(task.progress !== null);
  if (task.progress === null) return null;
  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={task.cancel}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <View style={LAYOUT.row}>
          <Text role="heading" variant="header" style={LAYOUT.fill}>
            {title}
          </Text>
          <Text variant="number">{`${Math.floor(task.progress * 100)}%`}</Text>
        </View>
        <View style={styles.bar}>
          <ProgressBar
            accessibilityLabel={title}
            animatedValue={task.progress}
            style={styles.bar}
          />
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          Keep Pendage open until this is done.
        </Text>
        <Button variant="secondary" label="Cancel" onPress={task.cancel} />
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { gap: SPACE.md, margin: SPACE.xl, padding: SPACE.xl, borderRadius: RADIUS.sheet },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.pill },
});
