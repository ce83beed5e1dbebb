import type { NetType } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { Chip, ChipGroup } from "../ui";
import { FilterSheet } from "./FilterSheet";
import { GroupMarker } from "./GroupMarker";
import type { StereonetFilters } from "./useStereonetFilters";

const NET_LABELS: Record<NetType, string> = { schmidt: "Schmidt", wulff: "Wulff" };

interface FilterBarProps {
  filters: StereonetFilters;
  netType: NetType;
  onChangeNetType: (netType: NetType) => void;
}

/** Returns "All stations", the only label, or "3 stations". */
function formatSelection(labels: string[], pluralNoun: string): string {
  if (labels.length > 1) return `${labels.length} ${pluralNoun}`;
  return labels[0] ?? `All ${pluralNoun}`;
}

export function FilterBar({ filters, netType, onChangeNetType }: FilterBarProps): ReactElement {
  const { stations, selectedStations, availableGroups, selectedGroups } = filters;
  const [openSheet, setOpenSheet] = useState<"stations" | "types" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const otherNetType = netType === "schmidt" ? "wulff" : "schmidt";
  const stationLabel = formatSelection(
    selectedStations.map((station) => station.code),
    "stations",
  );
  const typeLabel = formatSelection(
    selectedGroups.map((group) => group.label),
    "types",
  );

  return (
    <>
      <ChipGroup isScrollable>
        <Chip
          label={stationLabel}
          accessibilityLabel={`Filter by station: ${stationLabel}`}
          trailingIcon="chevron-down"
          isSelected={selectedStations.length > 0}
          onPress={() => setOpenSheet("stations")}
        />
        <Chip
          label={typeLabel}
          accessibilityLabel={`Filter by type: ${typeLabel}`}
          trailingIcon="chevron-down"
          isSelected={selectedGroups.length > 0}
          onPress={() => setOpenSheet("types")}
        />
        <Chip
          label={NET_LABELS[netType]}
          accessibilityLabel={`${NET_LABELS[netType]} net, switch to ${NET_LABELS[otherNetType]}`}
          trailingIcon="swap-horizontal"
          onPress={() => onChangeNetType(otherNetType)}
        />
      </ChipGroup>
      {openSheet === "stations" && (
        <FilterSheet
          title="Stations to plot"
          allLabel="All stations"
          options={stations.map(({ id, code, name, measurementCount }) => ({
            key: id,
            label: [code, name].filter(Boolean).join(" "),
            measurementCount,
          }))}
          selectedKeys={selectedStations.map((station) => station.id)}
          onChange={filters.selectStationIds}
          onClose={closeSheet}
        />
      )}
      {openSheet === "types" && (
        <FilterSheet
          title="Structures to plot"
          allLabel="All types"
          options={availableGroups.map((group) => ({
            key: group.key,
            label: group.label,
            measurementCount: group.attitudes.length,
            leading: <GroupMarker group={group} />,
          }))}
          selectedKeys={selectedGroups.map((group) => group.key)}
          onChange={filters.selectGroupKeys}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
