import type { AreaGroup } from "@pendage/map";
import { type ReactElement, useState } from "react";
import { useServices } from "../../providers/ServicesContext";
import { FormSheet, TextField } from "../ui";

const MAX_NAME_LENGTH = 80;

interface RenameAreaSheetProps {
  group: AreaGroup;
  onClose: () => void;
}

export function RenameAreaSheet({ group, onClose }: RenameAreaSheetProps): ReactElement {
  const { tileDownloader } = useServices();
  const [name, setName] = useState(group.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isEmpty = name.trim() === "";

  function saveName(): void {
    if (isEmpty) return setHasSubmitted(true);
    tileDownloader.renameGroup(group.id, name.trim());
    onClose();
  }

  return (
    <FormSheet
      title="Rename area"
      submitLabel="Save"
      hasChanges={name !== group.name}
      onSubmit={saveName}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
        error={hasSubmitted && isEmpty ? "Give the area a name" : null}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
