import { useState, type ReactElement, type ReactNode } from "react";
import { Button } from "./Button";
import { DiscardSheet } from "./DiscardSheet";
import { LAYOUT } from "./layout";
import { Sheet, type SheetProps } from "./Sheet";

interface FormSheetProps extends Omit<SheetProps, "footer"> {
  submitLabel: string;
  onSubmit: () => void;
  /** When true, closing asks before it discards what was typed. */
  hasChanges: boolean;
  /** A control left of the submit button, such as Delete. */
  secondaryAction?: ReactNode;
}

/** A sheet whose fields are saved by one button. */
export function FormSheet({
  submitLabel,
  onSubmit,
  hasChanges,
  secondaryAction,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (isConfirmingDiscard) {
    return <DiscardSheet onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <Sheet
      {...sheetProps}
      onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          {secondaryAction}
          <Button label={submitLabel} onPress={onSubmit} style={LAYOUT.fill} />
        </>
      }
    />
  );
}
