import type { ReactElement } from "react";
import { useStore } from "zustand";
import { convertAimToPose, convertPoseToAim } from "../services/camera/cameraAim";
import { devCamera } from "../services/photoServices";
import { orientationSensor } from "../simulatedPhone";
import { ControlGroup, NumberInput, PERMISSION_LABELS, Select, Toggle } from "./controls";

export function CameraControls(): ReactElement {
  const { permission, isAvailable } = useStore(devCamera.store);
  const heading = useStore(orientationSensor.store, (pose) =>
    Math.round(convertPoseToAim(pose).heading),
  );
  return (
    <ControlGroup title="Camera">
      <Select
        label="Camera permission"
        options={PERMISSION_LABELS}
        value={permission}
        onChange={(value) => devCamera.store.setState({ permission: value })}
      />
      <Toggle
        label="Camera in use by another app"
        value={!isAvailable}
        onChange={(isBusy) => devCamera.store.setState({ isAvailable: !isBusy })}
      />
      <NumberInput
        label="Camera heading"
        value={heading}
        onChange={(value) =>
          orientationSensor.store.setState(convertAimToPose({ heading: value, pitch: 0 }))
        }
      />
    </ControlGroup>
  );
}
