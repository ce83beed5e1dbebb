import type { FakeOrientationState } from "@pendage/app/test/fakes/fakeOrientationSensor";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { orientationSensor } from "../simulatedPhone";
import { ControlGroup, NumberInput, Select, Toggle } from "./controls";

const OUTPUT_LABELS = { samples: "Working", nothing: "Silent", zeros: "Zeros", nan: "NaN" };

export function CompassControls(): ReactElement {
  const state = useStore(orientationSensor.store);

  function bindField<Field extends keyof FakeOrientationState>(
    field: Field,
  ): {
    value: FakeOrientationState[Field];
    onChange: (value: FakeOrientationState[Field]) => void;
  } {
    return {
      value: state[field],
      onChange: (value) => orientationSensor.store.setState({ [field]: value }),
    };
  }

  return (
    <ControlGroup title="Phone on the rock">
      <NumberInput label="Bed dip direction (true °)" {...bindField("dipDir")} />
      <NumberInput label="Bed dip (°)" {...bindField("dip")} />
      <NumberInput label="Top edge from strike (°)" {...bindField("topEdgeRake")} />
      <NumberInput label="Tremor (°)" {...bindField("tremor")} />
      <Toggle label="Screen down" {...bindField("isFaceDown")} />
      <Toggle label="Magnet nearby" {...bindField("isMagnetNearby")} />
      <Toggle label="Poor calibration" {...bindField("isCalibrationPoor")} />
      <Toggle label="Has a magnetometer" {...bindField("hasMagnetometer")} />
      <Select label="Motion sensors" options={OUTPUT_LABELS} {...bindField("output")} />
    </ControlGroup>
  );
}
