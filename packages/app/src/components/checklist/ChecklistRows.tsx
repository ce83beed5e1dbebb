import type { ChecklistItem } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  deleteChecklistItem,
  moveChecklistItem,
  upsertChecklistItem,
} from "../../db/checklistRepository";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useWrite } from "../../hooks/useWrite";
import { SPACE } from "../../theme";
import { Icon, IconButton, LAYOUT, Text, Touchable } from "../ui";

export function CheckboxRow({ item }: { item: ChecklistItem }): ReactElement {
  const write = useWrite();
  const { label, checked } = item;
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      accessibilityLabel={label}
      onPress={() =>
        write((database) => upsertChecklistItem(database, { ...item, checked: !checked }))
      }
      style={[styles.row, styles.content]}
    >
      <Icon
        name={checked ? "checkbox" : "square-outline"}
        size={26}
        color={checked ? "primary" : "outline"}
      />
      <Text weight="medium" color={checked ? "onSurfaceVariant" : "onSurface"} style={LAYOUT.fill}>
        {label}
      </Text>
    </Touchable>
  );
}

interface EditableRowProps {
  item: ChecklistItem;
  index: number;
  isLast: boolean;
  onRename: () => void;
}

export function EditableRow({ item, index, isLast, onRename }: EditableRowProps): ReactElement {
  const write = useWrite();
  const deleteWithUndo = useDeleteWithUndo(deleteChecklistItem, upsertChecklistItem);
  const { label } = item;

  function moveItem(toIndex: number): void {
    write((database) => moveChecklistItem(database, index, toIndex));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove-circle-outline"
        color="error"
        accessibilityLabel={`Remove ${label}`}
        onPress={() => deleteWithUndo(item, label)}
      />
      <Touchable
        accessibilityLabel={`Rename ${label}`}
        onPress={onRename}
        style={[styles.row, styles.label]}
      >
        <Text weight="medium" style={LAYOUT.shrink}>
          {label}
        </Text>
        <Icon name="create-outline" size={16} color="onSurfaceVariant" />
      </Touchable>
      <IconButton
        icon="arrow-up"
        accessibilityLabel={`Move ${label} up`}
        isDisabled={index === 0}
        onPress={() => moveItem(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        accessibilityLabel={`Move ${label} down`}
        isDisabled={isLast}
        onPress={() => moveItem(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: 52 },
  content: { gap: 10, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  label: { flex: 1, gap: SPACE.sm, paddingVertical: SPACE.sm },
});
