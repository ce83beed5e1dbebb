import { clampNumber, computeFocalLength, normalizeAzimuth, toRadians } from "@pendage/shared";
import type { PhonePose } from "../../../../packages/shared/test/orientation/sensorSimulation";
import { getOutcropPanorama, PANORAMA_SPAN, SOFTWARE_CANVAS } from "./drawOutcrop";

/** The panorama ends beyond this pitch. */
const MAX_PITCH = 8;
const MAX_MAGNIFICATION = 4;

/** The line of sight of the back camera, in degrees. */
export interface CameraAim {
  heading: number;
  pitch: number;
}

/** Returns the pose of a phone held upright along `aim`. */
export function convertAimToPose({ heading, pitch }: CameraAim): PhonePose {
  const dip = 90 + clampNumber(pitch, -MAX_PITCH, MAX_PITCH);
  return { dipDir: normalizeAzimuth(heading + 180), dip, topEdgeRake: 270, isFaceDown: false };
}

export function convertPoseToAim({ dipDir, dip }: PhonePose): CameraAim {
  return {
    heading: normalizeAzimuth(dipDir + 180),
    pitch: clampNumber(dip - 90, -MAX_PITCH, MAX_PITCH),
  };
}

/** Fills `canvas` with the part of the outcrop that lies along `aim`. `zoom` is from 0 to 1. */
export function drawCameraView(canvas: HTMLCanvasElement, aim: CameraAim, zoom: number): void {
  const pixelsPerDegree = computeFocalLength(canvas) * toRadians(1) * MAX_MAGNIFICATION ** zoom;
  const side = PANORAMA_SPAN * pixelsPerDegree;
  const left = canvas.width / 2 - (aim.heading % PANORAMA_SPAN) * pixelsPerDegree;
  const top = (canvas.height - side) / 2 + aim.pitch * pixelsPerDegree;
  for (const copyIndex of [-1, 0, 1]) {
    canvas
      .getContext("2d", SOFTWARE_CANVAS)
      ?.drawImage(getOutcropPanorama(), left + copyIndex * side, top, side + 1, side);
  }
}
