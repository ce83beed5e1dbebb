import fc from "fast-check";
import {
  computeAxisAngle,
  computeAzimuthDelta,
  computeDeviceFrame,
  computeDialAzimuth,
  computeLineAttitude,
  computePlaneAttitude,
  computePole,
  computeTilt,
  convertLineToVector,
  type PlaneAttitude,
} from "../../src";
import { simulateSensorSample, type PhonePose } from "./sensorSimulation";

const FIELD = { declination: 0, inclination: 63, intensity: 48 };
const POSE: PhonePose = { dipDir: 118, dip: 32, topEdgeRake: 90, isFaceDown: false };

// Tilted 30° with the top edge down and facing east, so the right edge points south. The field
// has 20 µT to the north and 40 µT downwards; sin 30° = 0.5 and cos 30° = 0.866.
const EAST_FACING_SAMPLE = {
  gravity: { x: 0, y: 0.5, z: -0.866 },
  magneticField: { x: -20, y: 40 * 0.5, z: -40 * 0.866 },
};

function expectPlane(actual: PlaneAttitude | null, dipDir: number, dip: number) {
  expect(actual).toEqual({ dipDir: expect.closeTo(dipDir, 2), dip: expect.closeTo(dip, 2) });
}

describe("computePlaneAttitude", () => {
  test("reads a board tilted 30° to the east", () => {
    expectPlane(computePlaneAttitude(EAST_FACING_SAMPLE, 0), 90, 30);
  });

  test.each([
    [12, 102],
    [-12, 78],
  ])("adds a declination of %d° once", (declination, expectedDipDir) => {
    expectPlane(computePlaneAttitude(EAST_FACING_SAMPLE, declination), expectedDipDir, 30);
  });

  test.each<[string, Partial<PhonePose>]>([
    ["screen up", {}],
    ["screen down", { isFaceDown: true }],
    ["turned in the plane", { topEdgeRake: 217 }],
    ["under an overhang", { dipDir: 298, dip: 148 }],
  ])("reads the same plane %s", (_name, poseChanges) => {
    const sample = simulateSensorSample({ ...POSE, ...poseChanges }, FIELD);
    expectPlane(computePlaneAttitude(sample, 0), 118, 32);
  });

  test("recovers any plane in any field", () => {
    const generateAngle = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    const poseArbitrary = fc.record({
      dipDir: generateAngle(0, 360),
      dip: generateAngle(0, 90),
      topEdgeRake: generateAngle(0, 360),
      isFaceDown: fc.boolean(),
    });
    const fieldArbitrary = fc.record({
      declination: generateAngle(-180, 180),
      inclination: generateAngle(-88, 88),
      intensity: generateAngle(22, 67),
    });
    const property = fc.property(poseArbitrary, fieldArbitrary, (pose, field) => {
      const actual = computePlaneAttitude(simulateSensorSample(pose, field), field.declination);
      assert(actual);
      const error = computeAxisAngle(
        convertLineToVector(computePole(actual)),
        convertLineToVector(computePole(pose)),
      );
      expect(error).toBeLessThan(1e-6);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test.each([
    ["zero gravity", { gravity: { x: 0, y: 0, z: 0 } }],
    ["a zero field", { magneticField: { x: 0, y: 0, z: 0 } }],
    ["NaN", { magneticField: { x: NaN, y: 1, z: 1 } }],
    ["infinity", { gravity: { x: Infinity, y: 0, z: 0 } }],
    ["a field along gravity", { magneticField: { x: 0, y: 25, z: -43.3 } }],
  ])("returns null for %s", (_name, changes) => {
    expect(computePlaneAttitude({ ...EAST_FACING_SAMPLE, ...changes }, 0)).toBeNull();
  });
});

describe("computeLineAttitude", () => {
  test.each([
    ["down-plunge", 90],
    ["up-plunge", 270],
  ])("reads the same line with the top edge %s", (_name, topEdgeRake) => {
    const sample = simulateSensorSample({ ...POSE, topEdgeRake }, FIELD);
    expect(computeLineAttitude(sample, 0)).toEqual({
      trend: expect.closeTo(118),
      plunge: expect.closeTo(32),
    });
  });
});

test("computeTilt reads dip and plunge from gravity alone", () => {
  expect(computeTilt({ x: 0.5, y: 0, z: -0.866 })).toEqual({ dip: expect.closeTo(30), plunge: 0 });
});

describe("computeDialAzimuth", () => {
  test.each([0, 0.5, 32, 90])("keeps the strike at the top when the dip is %d°", (dip) => {
    const sample = simulateSensorSample({ ...POSE, dip, topEdgeRake: 0 }, FIELD);
    const frame = computeDeviceFrame(sample, 0);
    assert(frame);
    expect(computeAzimuthDelta(28, computeDialAzimuth(frame))).toBeCloseTo(0);
  });
});
