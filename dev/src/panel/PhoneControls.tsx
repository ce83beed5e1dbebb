import { JURA_POSITION } from "@pendage/app/test/fakes/fakeLocationSource";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { locationSource, networkMonitor, storageSimulation } from "../simulatedPhone";
import { ControlGroup, NumberInput, PERMISSION_LABELS, Select, Toggle } from "./controls";

const POSITION_FIELDS = [
  { key: "lat", label: "Latitude" },
  { key: "lon", label: "Longitude" },
  { key: "alt", label: "Altitude (m)" },
  { key: "accuracyM", label: "Accuracy (m)" },
] as const;

export function PhoneControls(): ReactElement {
  const { permission, isEnabled, position } = useStore(locationSource.store);
  const { isOnline } = useStore(networkMonitor.store);
  const { isFull } = useStore(storageSimulation);
  const setLocation = locationSource.store.setState;

  return (
    <>
      <ControlGroup title="Position">
        <Select
          label="Location permission"
          options={PERMISSION_LABELS}
          value={permission}
          onChange={(value) => setLocation({ permission: value })}
        />
        <Toggle
          label="Location switched on"
          value={isEnabled}
          onChange={(value) => setLocation({ isEnabled: value })}
        />
        <Toggle
          label="GPS fix"
          value={position !== null}
          onChange={(hasFix) => setLocation({ position: hasFix ? JURA_POSITION : null })}
        />
        {position &&
          POSITION_FIELDS.map(({ key, label }) => (
            <NumberInput
              key={key}
              label={label}
              value={position[key] ?? 0}
              onChange={(value) => setLocation({ position: { ...position, [key]: value } })}
            />
          ))}
      </ControlGroup>
      <ControlGroup title="Phone">
        <Toggle
          label="Airplane mode"
          value={!isOnline}
          onChange={(value) => networkMonitor.store.setState({ isOnline: !value })}
        />
        <Toggle
          label="Storage full"
          value={isFull}
          onChange={(value) => storageSimulation.setState({ isFull: value })}
        />
      </ControlGroup>
    </>
  );
}
