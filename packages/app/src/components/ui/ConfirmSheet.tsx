import type { ReactElement } from "react";
import { Button } from "./Button";
import { LAYOUT } from "./layout";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      footer={
        <>
          <Button
            variant="secondary"
            label={props.cancelLabel ?? "Cancel"}
            onPress={props.onCancel}
            style={LAYOUT.fill}
          />
          <Button
            variant={props.isDestructive ? "destructive" : "primary"}
            label={props.confirmLabel}
            onPress={props.onConfirm}
            style={LAYOUT.fill}
          />
        </>
      }
    >
      <Text color="onSurfaceVariant">{props.message}</Text>
    </Sheet>
  );
}
