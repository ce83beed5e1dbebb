import { checklistItemSchema, getLabelKey, type ChecklistItem } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import {
  appendChecklistItems,
  deleteChecklistItem,
  listChecklistItems,
  upsertChecklistItem,
} from "../../db/checklistRepository";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useQuery } from "../../hooks/useQuery";
import { useWrite } from "../../hooks/useWrite";
import { showToast } from "../../stores/toastStore";
import { EntrySheet } from "../observation/EntrySheet";
import { TextField } from "../ui";

interface ChecklistItemSheetProps {
  /** Null adds an item. */
  item: ChecklistItem | null;
  onClose: () => void;
}

export function ChecklistItemSheet({ item, onClose }: ChecklistItemSheetProps): ReactElement {
  const write = useWrite();
  const deleteWithUndo = useDeleteWithUndo(deleteChecklistItem, upsertChecklistItem);
  const otherItems = useQuery(listChecklistItems).filter(({ id }) => id !== item?.id);
  const [text, setText] = useState(item?.label ?? "");
  const [error, setError] = useState<string>();

  function findError(): string | undefined {
    const isDuplicate = otherItems.some(({ label }) => getLabelKey(label) === getLabelKey(text));
    if (isDuplicate) return "This is already on the list";
    return checklistItemSchema.shape.label.safeParse(text).error?.issues[0]?.message;
  }

  function saveItem(): boolean {
    const labelError = findError();
    setError(labelError);
    if (labelError) return false;

    const label = text.trim();
    if (item) return write((database) => upsertChecklistItem(database, { ...item, label })).success;
    const { success } = write((database) => appendChecklistItems(database, [label]));
    // The end of a long list is off screen.
    if (success) showToast(`${label} added`);
    return success;
  }

  return (
    <EntrySheet
      noun="item"
      hasChanges={text !== (item?.label ?? "")}
      onSave={saveItem}
      onRemove={item ? () => deleteWithUndo(item, item.label) : undefined}
      onClose={onClose}
    >
      <TextField
        label="Item"
        placeholder="Something to pack or to do"
        autoFocus
        value={text}
        error={error}
        onChangeText={(changedText) => {
          setText(changedText);
          setError(undefined);
        }}
      />
    </EntrySheet>
  );
}
