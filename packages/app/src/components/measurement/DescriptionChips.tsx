import { SLIP_SENSE_LABELS, SLIP_SENSES, type SlipSense } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { Chip, FormSheet, IconButton, OptionSheet, TextField, type Option } from "../ui";
import type { DescriptionControlProps } from "./StructureTypeChips";

const MAX_LABEL_LENGTH = 60;

const SLIP_SENSE_OPTIONS: Option<SlipSense | "unknown">[] = [
  ...SLIP_SENSES.map((value) => ({ value, label: SLIP_SENSE_LABELS[value] })),
  { value: "unknown", label: "Not determined" },
];

interface LabelSheetProps {
  label: string;
  onChange: (label: string) => void;
  onClose: () => void;
}

function LabelSheet({ label, onChange, onClose }: LabelSheetProps): ReactElement {
  const [text, setText] = useState(label);

  function submitLabel(): void {
    onChange(text.trim());
    onClose();
  }

  return (
    <FormSheet
      title="Label"
      submitLabel="Done"
      hasChanges={text !== label}
      onSubmit={submitLabel}
      onClose={onClose}
    >
      <TextField
        label="Label text"
        isLabelHidden
        placeholder="S1, joint set B, cross-bed…"
        autoFocus
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitLabel}
      />
    </FormSheet>
  );
}

interface DescriptionChipsProps extends DescriptionControlProps {
  /** Reduces the empty label chip to its icon. */
  isCompact?: boolean;
}

/** The free label, "Overturned" for bedding and the slip sense for a fault. The parent lays them out. */
export function DescriptionChips(props: DescriptionChipsProps): ReactElement {
  const { description, onChange } = props;
  const { isOverturned, slipSense, label } = description;
  const [openSheet, setOpenSheet] = useState<"slipSense" | "label" | null>(null);
  const planeType = props.mode === "line" ? null : description.planeType;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {planeType === "bedding" && (
        <Chip
          label="Overturned"
          isSelected={isOverturned}
          onPress={() => onChange({ isOverturned: !isOverturned })}
        />
      )}
      {planeType === "fault" && (
        <Chip
          label={slipSense ? SLIP_SENSE_LABELS[slipSense] : "Slip sense"}
          accessibilityLabel={slipSense ? `Slip sense: ${slipSense}` : undefined}
          trailingIcon="chevron-down"
          isSelected={slipSense !== null}
          onPress={() => setOpenSheet("slipSense")}
        />
      )}
      {props.isCompact && label === "" ? (
        <IconButton
          icon="pricetag-outline"
          color="onSurfaceVariant"
          accessibilityLabel="Label"
          onPress={() => setOpenSheet("label")}
        />
      ) : (
        <Chip
          label={label || "Label"}
          accessibilityLabel={label ? `Label: ${label}` : undefined}
          icon="pricetag-outline"
          isSelected={label !== ""}
          onPress={() => setOpenSheet("label")}
        />
      )}
      {openSheet === "slipSense" && (
        <OptionSheet
          title="Slip sense"
          options={SLIP_SENSE_OPTIONS}
          value={slipSense ?? "unknown"}
          onChange={(value) => onChange({ slipSense: value === "unknown" ? null : value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "label" && (
        <LabelSheet
          label={label}
          onChange={(text) => onChange({ label: text })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
