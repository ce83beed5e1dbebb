import {
  LINE_TYPES,
  PLANE_TYPES,
  STRUCTURE_STYLES,
  type CompassMode,
  type StructureDescription,
  type StructureType,
} from "@pendage/shared";
import { useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { SPACE } from "../../theme";
import { Chip } from "../ui";

/** The width left of a selected chip that is scrolled into view, in points. */
const SCROLL_MARGIN = 120;

export interface DescriptionControlProps {
  mode: CompassMode;
  description: StructureDescription;
  onChange: (changes: Partial<StructureDescription>) => void;
}

interface TypeRowProps<Type> {
  noun: "plane" | "line";
  types: readonly Type[];
  value: Type;
  onChange: (type: Type) => void;
}

/** Opens scrolled to the selected chip: a remembered type must never apply unseen. */
function TypeRow<Type extends StructureType>(props: TypeRowProps<Type>): ReactElement {
  const scrollView = useRef<ScrollView>(null);

  function revealChip({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(nativeEvent.layout.x - SCROLL_MARGIN, 0);
    scrollView.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {props.types.map((type) => (
        <View key={type} onLayout={(event) => type === props.value && revealChip(event)}>
          <Chip
            label={STRUCTURE_STYLES[type].label}
            accessibilityLabel={type === "other" ? `Other ${props.noun}` : undefined}
            isSelected={type === props.value}
            onPress={() => props.onChange(type)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

/** One row of structure types for each kind that `mode` measures. */
export function StructureTypeChips(props: DescriptionControlProps): ReactElement {
  const { mode, description, onChange } = props;
  return (
    <View>
      {mode !== "line" && (
        <TypeRow
          noun="plane"
          types={PLANE_TYPES}
          value={description.planeType}
          onChange={(planeType) => onChange({ planeType })}
        />
      )}
      {mode !== "plane" && (
        <TypeRow
          noun="line"
          types={LINE_TYPES}
          value={description.lineType}
          onChange={(lineType) => onChange({ lineType })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
