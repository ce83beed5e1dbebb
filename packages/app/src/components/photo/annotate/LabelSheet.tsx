import { fitTextShape, type AnnotationAction, type Size, type TextShape } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { Button, FormSheet, TextField } from "../../ui";

const MAX_LABEL_LENGTH = 60;

/** An existing label, or the position and style of a new one. */
export type LabelTarget = TextShape | Omit<TextShape, "kind" | "text">;

interface LabelSheetProps {
  target: LabelTarget;
  imageSize: Size;
  dispatch: (action: AnnotationAction) => void;
  onClose: () => void;
}

export function LabelSheet({
  target,
  imageSize,
  dispatch,
  onClose,
}: LabelSheetProps): ReactElement {
  const existingShape = "kind" in target ? target : null;
  const initialText = existingShape?.text ?? "";
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function applyEdit(action: AnnotationAction): void {
    dispatch(action);
    onClose();
  }

  function submitLabel(): void {
    if (text.trim() === "") return setError("Type the text of the label");
    const shape = fitTextShape({ ...target, kind: "text", text: text.trim() }, imageSize);
    applyEdit(
      existingShape
        ? { type: "replace", shape: existingShape, replacement: shape }
        : { type: "add", shape },
    );
  }

  return (
    <FormSheet
      title={existingShape ? "Edit label" : "New label"}
      submitLabel={existingShape ? "Save label" : "Add label"}
      hasChanges={text !== initialText}
      onSubmit={submitLabel}
      onClose={onClose}
      secondaryAction={
        existingShape && (
          <Button
            variant="secondary"
            label="Remove"
            onPress={() => applyEdit({ type: "delete", shape: existingShape })}
          />
        )
      }
    >
      <TextField
        label="Label text"
        isLabelHidden
        placeholder="S0, fault plane, sample A"
        autoFocus
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitLabel}
      />
    </FormSheet>
  );
}
