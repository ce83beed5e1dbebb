import {
  computeCameraAim,
  computeTurnAngle,
  projectDirection,
  smoothTimedSample,
} from "../../src/ar";
import { computeDeviceFrame } from "../../src/orientation";
import { buildDirection, buildFrame, LAYOUT } from "./arFixtures";

const { viewport } = LAYOUT;
// The 65° field spans the 800-point height: 400 / tan 32.5° * tan 10° = 110.71 points.
const TEN_DEGREES = 110.71;

function expectPoint(x: number, y: number) {
  return { x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) };
}

test.each([
  ["straight ahead", { heading: 40 }, 40, 0, 195, 400],
  ["10° to the right", { heading: 40 }, 50, 0, 195 + TEN_DEGREES, 400],
  ["10° above the horizon", { heading: 40 }, 40, 10, 195, 400 - TEN_DEGREES],
  ["at half the field of view", { heading: 40 }, 40, 32.5, 195, 0],
  ["level, phone pitched up 10°", { heading: 40, pitch: 10 }, 40, 0, 195, 400 + TEN_DEGREES],
  ["to the right across north", { heading: 355 }, 5, 0, 195 + TEN_DEGREES, 400],
  ["to the left across north", { heading: 5 }, 355, 0, 195 - TEN_DEGREES, 400],
  ["to the right, phone rolled 90°", { roll: 90 }, 10, 0, 195, 400 - TEN_DEGREES],
  ["to the right, phone rolled 30°", { roll: 30 }, 10, 0, 195 + 95.88, 400 - 55.36],
])("projects a station %s", (_, pose, bearing, elevation, x, y) => {
  const actual = projectDirection(buildDirection(bearing, elevation), buildFrame(pose), viewport);
  expect(actual).toEqual(expectPoint(x, y));
});

test("a station behind the camera has no projection", () => {
  expect(projectDirection(buildDirection(180), buildFrame({}), viewport)).toBeNull();
});

test("a viewport wider than 3:4 crops the long side of the feed", () => {
  // The feed is 600 by 800 points, so the scale is that of the 800-point viewport.
  const actual = projectDirection(buildDirection(10), buildFrame({}), { width: 600, height: 600 });
  expect(actual).toEqual(expectPoint(300 + TEN_DEGREES, 300));
});

test("declination turns the line of sight from magnetic to true north", () => {
  const uprightFacingMagneticNorth = {
    gravity: { x: 0, y: -1, z: 0 },
    magneticField: { x: 0, y: -42, z: -22 },
  };
  const frame = computeDeviceFrame(uprightFacingMagneticNorth, 12);
  expect(frame && computeCameraAim(frame)).toEqual({
    heading: expect.closeTo(12),
    pitch: expect.closeTo(0),
  });
});

test.each([
  ["to the right", 80, 0, 0],
  ["behind on the right", 170, 0, 0],
  ["behind on the left", 190, 0, 180],
  ["overhead", 0, 60, 90],
])("the turn towards a station %s", (_, bearing, elevation, expectedMagnitude) => {
  const actual = computeTurnAngle(buildDirection(bearing, elevation), buildFrame({}));
  expect(Math.abs(actual)).toBeCloseTo(expectedMagnitude);
});

test("smoothing covers 63% of a step in one time constant", () => {
  const gravity = { x: 0, y: -1, z: 0 };
  const previous = { timestampMs: 0, gravity, magneticField: { x: 0, y: -42, z: -22 } };
  const next = { timestampMs: 120, gravity, magneticField: { x: 10, y: -42, z: -22 } };
  expect(smoothTimedSample(previous, next).magneticField.x).toBeCloseTo(6.32);
});
