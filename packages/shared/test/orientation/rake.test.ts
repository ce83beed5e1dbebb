import fc from "fast-check";
import { computeLineFromRake, computeRake } from "../../src";

const PLANE = { dipDir: 120, dip: 45 };

test.each([
  [0, 30, 0],
  [90, 120, 45],
  [180, 210, 0],
  // sin(plunge) = sin 45° × sin 45° = 0.5, and tan(trend - strike) = cos 45°.
  [45, 30 + 35.264, 30],
])("a rake of %d° on 120/45 is the line %d/%d", (rake, trend, plunge) => {
  expect(computeLineFromRake(PLANE, rake)).toEqual({
    trend: expect.closeTo(trend),
    plunge: expect.closeTo(plunge),
  });
});

test("computeRake inverts computeLineFromRake", () => {
  const planeArbitrary = fc.record({ dipDir: fc.nat(359), dip: fc.nat(90) });
  const property = fc.property(planeArbitrary, fc.nat(180), (plane, rake) => {
    expect(computeRake(plane, computeLineFromRake(plane, rake))).toBeCloseTo(rake, 4);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
