import type { AreaGroup } from "@pendage/map";
import type { ReactElement } from "react";
import { ConfirmSheet } from "../ui";
import { useAreaActions } from "./useAreaActions";

interface DeleteAreaSheetProps {
  group: AreaGroup;
  onClose: () => void;
}

export function DeleteAreaSheet({ group, onClose }: DeleteAreaSheetProps): ReactElement {
  const { deleteGroup } = useAreaActions();
  return (
    <ConfirmSheet
      title={`Delete ${group.name}?`}
      message="Its maps will need a connection again. Your stations, and the tiles that another area uses, are kept."
      confirmLabel="Delete"
      cancelLabel="Keep"
      isDestructive
      onConfirm={() => {
        deleteGroup(group);
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
