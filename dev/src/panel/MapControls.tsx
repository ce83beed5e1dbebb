import type { ReactElement } from "react";
import { isTileFault, TILE_FAULT_LABELS } from "../../fakeTiles/faults";
import { ControlGroup, Select, Toggle } from "./controls";
import { useMapSimulation } from "./mapSimulation";

const FAULT_OPTIONS = { none: "None", ...TILE_FAULT_LABELS };

export function MapControls(): ReactElement {
  const { usesRealSources, tileFault } = useMapSimulation();
  return (
    <ControlGroup title="Map tiles">
      <Toggle
        label="Real sources (needs internet)"
        value={usesRealSources}
        onChange={(value) => useMapSimulation.setState({ usesRealSources: value })}
      />
      {!usesRealSources && (
        <Select
          label="Tile server failure"
          options={FAULT_OPTIONS}
          value={tileFault ?? "none"}
          onChange={(value) =>
            useMapSimulation.setState({ tileFault: isTileFault(value) ? value : null })
          }
        />
      )}
    </ControlGroup>
  );
}
