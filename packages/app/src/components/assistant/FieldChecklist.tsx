import type { AssistantField } from "@pendage/shared";
import type { ReactElement } from "react";
import { ListCard, ListRow, Section } from "../ui";

interface FieldChecklistProps {
  fields: AssistantField[];
  excludedLabels: string[];
  isDisabled: boolean;
  onChange: (excludedLabels: string[]) => void;
}

/** Shows each value in full, as it will be sent. */
export function FieldChecklist({
  fields,
  excludedLabels,
  isDisabled,
  onChange,
}: FieldChecklistProps): ReactElement {
  return (
    <Section title="Fields" note="Tap to leave one out">
      <ListCard>
        {fields.map(({ label, value }) => {
          const isSelected = !excludedLabels.includes(label);
          return (
            <ListRow
              key={label}
              title={label}
              subtitle={value}
              isMultiple
              isSelected={isSelected}
              isDisabled={isDisabled}
              onPress={() =>
                onChange(
                  isSelected
                    ? [...excludedLabels, label]
                    : excludedLabels.filter((other) => other !== label),
                )
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
