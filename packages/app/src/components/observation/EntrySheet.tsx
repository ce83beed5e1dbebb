import { useRef, type ReactElement, type ReactNode } from "react";
import { Button, FormSheet } from "../ui";

interface EntrySheetProps {
  /** Lowercase: "mineral". */
  noun: string;
  hasChanges: boolean;
  /** Validates and writes the form. Returns true to close the sheet. */
  onSave: () => boolean;
  /** Absent for a new entry. Returns true to close the sheet. */
  onRemove?: () => boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The sheet that adds, edits or removes one entry of a list. A double tap writes once. */
export function EntrySheet({
  noun,
  onSave,
  onRemove,
  ...sheetProps
}: EntrySheetProps): ReactElement {
  const isClosing = useRef(false);

  function closeAfter(action: () => boolean): void {
    if (isClosing.current || !action()) return;
    isClosing.current = true;
    sheetProps.onClose();
  }

  return (
    <FormSheet
      {...sheetProps}
      title={onRemove ? `Edit ${noun}` : `New ${noun}`}
      submitLabel={`Save ${noun}`}
      onSubmit={() => closeAfter(onSave)}
      secondaryAction={
        onRemove && (
          <Button variant="secondary" label="Remove" onPress={() => closeAfter(onRemove)} />
        )
      }
    />
  );
}
