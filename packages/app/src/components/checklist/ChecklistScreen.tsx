import { listDistinctLabels, SUGGESTED_GEAR, type ChecklistItem } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import {
  appendChecklistItems,
  listChecklistItems,
  resetChecklistTicks,
} from "../../db/checklistRepository";
import { useQuery } from "../../hooks/useQuery";
import { useWrite } from "../../hooks/useWrite";
import { Button, EmptyState, LAYOUT, ListCard, Screen } from "../ui";
import { ChecklistItemSheet } from "./ChecklistItemSheet";
import { ChecklistProgress } from "./ChecklistProgress";
import { CheckboxRow, EditableRow } from "./ChecklistRows";

export function ChecklistScreen(): ReactElement {
  const write = useWrite();
  const items = useQuery(listChecklistItems);
  const [isEditing, setIsEditing] = useState(false);
  const [sheet, setSheet] = useState<{ item: ChecklistItem | null } | null>(null);
  const checkedCount = items.filter((item) => item.checked).length;
  const missingGear = listDistinctLabels(
    SUGGESTED_GEAR,
    items.map((item) => item.label),
  );

  const addSuggestedGear = (): void =>
    void write((database) => appendChecklistItems(database, SUGGESTED_GEAR));
  const openNewItem = (): void => setSheet({ item: null });
  const itemSheet = sheet && (
    <ChecklistItemSheet item={sheet.item} onClose={() => setSheet(null)} />
  );

  if (items.length === 0) {
    return (
      <Screen title="Gear checklist">
        <EmptyState
          illustration="hammer"
          title="What goes in your pack?"
          message="Start with the usual field kit, from hammer and hand lens to safety glasses, or write your own list."
        >
          <Button label="Add suggested gear" onPress={addSuggestedGear} />
          <Button variant="link" label="Add item" onPress={openNewItem} />
        </EmptyState>
        {itemSheet}
      </Screen>
    );
  }

  return (
    <Screen
      title="Gear checklist"
      actions={
        <Button
          variant="link"
          label={isEditing ? "Done" : "Edit"}
          onPress={() => setIsEditing(!isEditing)}
        />
      }
      footer={
        <>
          <Button
            variant="secondary"
            label="Reset ticks"
            isDisabled={checkedCount === 0}
            onPress={() => write(resetChecklistTicks)}
            style={LAYOUT.fill}
          />
          <Button icon="add" label="Add item" onPress={openNewItem} style={LAYOUT.fill} />
        </>
      }
    >
      <ChecklistProgress checkedCount={checkedCount} itemCount={items.length} />
      <ListCard>
        {items.map((item, index) =>
          isEditing ? (
            <EditableRow
              key={item.id}
              item={item}
              index={index}
              isLast={index === items.length - 1}
              onRename={() => setSheet({ item })}
            />
          ) : (
            <CheckboxRow key={item.id} item={item} />
          ),
        )}
      </ListCard>
      {missingGear.length > 0 && (
        <Button variant="link" icon="add" label="Add suggested gear" onPress={addSuggestedGear} />
      )}
      {itemSheet}
    </Screen>
  );
}
