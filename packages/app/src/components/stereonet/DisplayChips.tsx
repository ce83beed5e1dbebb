import type { ReactElement } from "react";
import { Chip, ChipGroup } from "../ui";
import type { PlotState } from "./useStereonetPlot";

const NET_LAYERS = [
  { option: "showsPoles", label: "Poles", requiresPlanes: true },
  { option: "showsGreatCircles", label: "Great circles", requiresPlanes: true },
  { option: "showsContours", label: "Contours", requiresPlanes: false },
] as const;

/** The rose replaces the net, so pressing a net layer while it shows goes back with that layer on. */
export function DisplayChips({ plot, options, updateOptions }: PlotState): ReactElement {
  const isRose = options.diagram === "rose";
  const hasPlanes = plot.groups.some((group) => group.kind === "plane");
  return (
    <ChipGroup isScrollable>
      {NET_LAYERS.filter((layer) => hasPlanes || !layer.requiresPlanes).map(({ option, label }) => (
        <Chip
          key={option}
          label={label}
          isSelected={!isRose && options[option]}
          onPress={() => updateOptions({ diagram: "net", [option]: isRose || !options[option] })}
        />
      ))}
      <Chip
        label="Rose"
        isSelected={isRose}
        onPress={() => updateOptions({ diagram: isRose ? "net" : "rose" })}
      />
    </ChipGroup>
  );
}
