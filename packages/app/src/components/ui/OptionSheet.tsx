import type { ReactElement } from "react";
import { ListCard } from "./Card";
import { ListRow } from "./ListRow";
import type { Option } from "./SegmentedControl";
import { Sheet } from "./Sheet";

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that selects one of a few options and then closes. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <ListCard>
        {props.options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === props.value}
            onPress={() => {
              props.onChange(option.value);
              props.onClose();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
