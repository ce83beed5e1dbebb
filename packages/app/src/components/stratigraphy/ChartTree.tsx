import {
  getChronoChildren,
  getChronoLineage,
  listVisibleChronoUnits,
  type ChronoUnit,
} from "@pendage/shared";
import { useRef, useState, type ReactElement } from "react";
import { View, type LayoutChangeEvent, type ScrollView } from "react-native";
import { SPACE } from "../../theme";
import { ChartList } from "./ChartList";
import { ChronoUnitRow } from "./ChronoUnitRow";

/** With no selection the tree opens down to the Phanerozoic periods. */
const DEFAULT_EXPANDED_IDS = ["Phanerozoic", "Cenozoic", "Mesozoic", "Paleozoic", "Precambrian"];
/** The height of the rows that stay visible above the selected unit when the tree opens. */
const SCROLL_CONTEXT_HEIGHT = 162;

interface ChartTreeProps {
  selectedUnit: ChronoUnit | null;
  onSelect: (unit: ChronoUnit) => void;
}

/** The chart as a tree. It opens expanded and scrolled to `selectedUnit`. */
export function ChartTree({ selectedUnit, onSelect }: ChartTreeProps): ReactElement {
  const listRef = useRef<ScrollView>(null);
  const pendingScrollId = useRef(selectedUnit?.id);
  const [expandedIds, setExpandedIds] = useState(
    () =>
      new Set(
        selectedUnit ? getChronoLineage(selectedUnit).map((unit) => unit.id) : DEFAULT_EXPANDED_IDS,
      ),
  );

  function toggleUnit({ id }: ChronoUnit): void {
    const nextIds = new Set(expandedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setExpandedIds(nextIds);
  }

  /** A first tap selects and expands the unit; a second tap collapses it. */
  function selectUnit(unit: ChronoUnit): void {
    if (unit === selectedUnit || !expandedIds.has(unit.id)) toggleUnit(unit);
    onSelect(unit);
  }

  function scrollToInitialUnit(unit: ChronoUnit, event: LayoutChangeEvent): void {
    if (unit.id !== pendingScrollId.current) return;
    pendingScrollId.current = undefined;
    const y = Math.max(0, event.nativeEvent.layout.y - SCROLL_CONTEXT_HEIGHT);
    listRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ChartList ref={listRef}>
      {listVisibleChronoUnits(expandedIds).map((unit) => (
        <View
          key={unit.id}
          onLayout={(event) => scrollToInitialUnit(unit, event)}
          style={{ marginLeft: (getChronoLineage(unit).length - 1) * SPACE.md }}
        >
          <ChronoUnitRow
            unit={unit}
            isSelected={unit === selectedUnit}
            onSelect={() => selectUnit(unit)}
            expansion={
              getChronoChildren(unit.id).length > 0
                ? { isExpanded: expandedIds.has(unit.id), onToggle: () => toggleUnit(unit) }
                : undefined
            }
          />
        </View>
      ))}
    </ChartList>
  );
}
