import {
  buildPlacementValues,
  buildPlaneValues,
  computeDeviceFrame,
  DEFAULT_DESCRIPTION,
  MANUAL_PROVENANCE,
  type LockedReading,
  type StructureDescription,
} from "../../src";
import { simulateSensorSample } from "../orientation/sensorSimulation";

const MODEL_FIELD = { declination: 12, inclination: 63, intensity: 48 };
const CONTEXT = { declination: 12, isVerified: true, modelField: MODEL_FIELD };

function buildReading(intensity: number): LockedReading {
  const pose = { dipDir: 355, dip: 45, topEdgeRake: 90, isFaceDown: true };
  const frame = computeDeviceFrame(simulateSensorSample(pose, MODEL_FIELD), 0);
  assert(frame);
  const measuredField = { intensity, inclination: 63, isCalibrationPoor: false };
  return { ...frame, timestampMs: 0, angularDeviation: 0.3, measuredField };
}

test("a placement gives a plane and a line, each corrected to true north once", () => {
  const values = buildPlacementValues(
    buildReading(48),
    "planeAndLine",
    DEFAULT_DESCRIPTION,
    CONTEXT,
  );
  expect(values).toMatchObject({
    plane: { dipDir: expect.closeTo(355), dip: expect.closeTo(45), declinationApplied: 12 },
    line: { trend: expect.closeTo(355), plunge: expect.closeTo(45), declinationApplied: 12 },
  });
});

test("a reading in a disturbed field is marked", () => {
  const { plane } = buildPlacementValues(buildReading(60), "plane", DEFAULT_DESCRIPTION, CONTEXT);
  expect(plane?.hasMagneticInterference).toBe(true);
});

test.each([
  ["bedding", { isOverturned: true, slipSense: null }],
  ["fault", { isOverturned: false, slipSense: "normal" }],
  ["joint", { isOverturned: false, slipSense: null }],
] as const)("a %s keeps only the details that apply to it", (planeType, expected) => {
  const description: StructureDescription = {
    ...DEFAULT_DESCRIPTION,
    planeType,
    isOverturned: true,
    slipSense: "normal",
  };
  const values = buildPlaneValues({ dipDir: 0, dip: 10 }, description, MANUAL_PROVENANCE);
  expect(values).toMatchObject(expected);
});
