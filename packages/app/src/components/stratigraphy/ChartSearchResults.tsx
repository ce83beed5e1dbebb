import { searchChronoUnits, type ChronoUnit } from "@pendage/shared";
import type { ReactElement } from "react";
import { EmptyState } from "../ui";
import { ChartList } from "./ChartList";
import { ChronoUnitRow } from "./ChronoUnitRow";

interface ChartSearchResultsProps {
  query: string;
  selectedUnit: ChronoUnit | null;
  onSelect: (unit: ChronoUnit) => void;
}

export function ChartSearchResults({
  query,
  selectedUnit,
  onSelect,
}: ChartSearchResultsProps): ReactElement {
  const units = searchChronoUnits(query);
  return (
    <ChartList>
      {units.length === 0 && (
        <EmptyState
          illustration="strata"
          title="No unit matches"
          message="Try an English or French name, such as Bajocian or Crétacé, or an age from 0 to 4567 Ma."
        />
      )}
      {units.map((unit) => (
        <ChronoUnitRow
          key={unit.id}
          unit={unit}
          isSelected={unit === selectedUnit}
          showsDetails
          onSelect={() => onSelect(unit)}
        />
      ))}
    </ChartList>
  );
}
