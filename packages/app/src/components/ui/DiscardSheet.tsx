import type { ReactElement } from "react";
import { ConfirmSheet } from "./ConfirmSheet";

interface DiscardSheetProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardSheet({ onDiscard, onCancel }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you typed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
