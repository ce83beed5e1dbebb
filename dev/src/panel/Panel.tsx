import type { ReactElement } from "react";
import { CameraControls } from "./CameraControls";
import { CompassControls } from "./CompassControls";
import { MapControls } from "./MapControls";
import { NotebookControls } from "./NotebookControls";
import { PhoneControls } from "./PhoneControls";
import { RecognitionControls } from "./RecognitionControls";

export function Panel(): ReactElement {
  return (
    <>
      <h1>Simulated phone</h1>
      <p>These controls stand in for the sensors and the world. They are not part of the app.</p>
      <NotebookControls />
      <CompassControls />
      <PhoneControls />
      <MapControls />
      <CameraControls />
      <RecognitionControls />
    </>
  );
}
