import {
  computeGeomagneticField,
  computeMeasuredField,
  detectInterference,
  formatDeclination,
  selectDeclination,
} from "../../src";
import { simulateSensorSample } from "./sensorSimulation";

const MODEL_FIELD = { declination: 3, inclination: 63, intensity: 50 };
const CLEAN_FIELD = { inclination: 63, intensity: 50, isCalibrationPoor: false };

test("computeGeomagneticField matches a WMM2025 test value, in metres and µT", () => {
  const position = { lat: -33, lon: 109, alt: 51_000 };
  expect(computeGeomagneticField(position, new Date("2025-01-01T00:00:00Z"))).toEqual({
    declination: expect.closeTo(-5.49),
    inclination: expect.closeTo(-67.5),
    intensity: expect.closeTo(57.055),
  });
});

test.each([
  ["automatic", MODEL_FIELD, { declination: 3, isVerified: true }],
  ["automatic", null, { declination: 12, isVerified: false }],
  ["manual", MODEL_FIELD, { declination: 12, isVerified: true }],
  ["manual", null, { declination: 12, isVerified: true }],
] as const)("selectDeclination in %s mode with model %j", (declinationMode, field, expected) => {
  expect(selectDeclination({ declinationMode, manualDeclination: 12 }, field)).toEqual(expected);
});

test.each([
  [3.14, "3.1° E"],
  [-12, "12.0° W"],
  [-0.01, "0.0°"],
])("formatDeclination writes %d as %s", (declination, expected) => {
  expect(formatDeclination(declination)).toBe(expected);
});

test("computeMeasuredField is unaffected by turning the phone", () => {
  const samples = [0, 120, 240].map((dipDir) => ({
    ...simulateSensorSample({ dipDir, dip: 70, topEdgeRake: 10, isFaceDown: true }, MODEL_FIELD),
    isCalibrationPoor: false,
  }));
  expect(computeMeasuredField(samples)).toEqual({
    intensity: expect.closeTo(50),
    inclination: expect.closeTo(63),
    isCalibrationPoor: false,
  });
});

test.each([
  [{ intensity: 54.9, inclination: 67.9 }, null],
  [{ intensity: 55.1 }, "intensity"],
  [{ intensity: 44.9 }, "intensity"],
  [{ inclination: 57.9 }, "inclination"],
  [{ isCalibrationPoor: true }, "calibration"],
])("detectInterference for %j returns %s", (changes, expected) => {
  expect(detectInterference({ ...CLEAN_FIELD, ...changes }, MODEL_FIELD)).toBe(expected);
});

test.each([
  [30, null],
  [90, "intensity"],
])("detectInterference with no model and %d µT returns %s", (intensity, expected) => {
  expect(detectInterference({ ...CLEAN_FIELD, intensity }, null)).toBe(expected);
});
