import fc from "fast-check";
import {
  ATTITUDE_NOTATIONS,
  formatLineAttitude,
  formatPlaneAttitude,
  parseAzimuth,
  parseBoundedAngle,
  parseLineAttitude,
  parsePlaneAttitude,
} from "../../src";

describe("formatPlaneAttitude", () => {
  test.each([
    ["dipDirectionDip", 118, 32, "118/32"],
    ["dipDirectionDip", 359.96, 4.6, "000/05"],
    ["rightHandRule", 45, 30, "315/30"],
    ["quadrant", 118, 32, "N28E 32SE"],
    ["quadrant", 240, 45, "N30W 45SW"],
    ["french", 240, 45, "N150 45SW"],
  ] as const)("in %s writes %d/%d as %s", (notation, dipDir, dip, expected) => {
    expect(formatPlaneAttitude({ dipDir, dip }, notation)).toBe(expected);
  });

  test("writes text that parses to the same plane in every notation", () => {
    const property = fc.property(
      fc.record({ dipDir: fc.nat(359), dip: fc.nat(90) }),
      fc.constantFrom(...ATTITUDE_NOTATIONS),
      (plane, notation) => {
        const result = parsePlaneAttitude(formatPlaneAttitude(plane, notation), notation);
        expect(result).toEqual({ success: true, data: plane });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

test("formatLineAttitude writes trend/plunge", () => {
  expect(formatLineAttitude({ trend: 7, plunge: 4 })).toBe("007/04");
});

describe("parsePlaneAttitude", () => {
  test.each([
    ["N45 30NO", 315, 30],
    ["n 20 w 15 ene", 70, 15],
    ["N100º, 20ºN", 10, 20],
    ["N45,30SE", 135, 30],
    ["N45,5 32,5SE", 135.5, 32.5],
    ["N160 - 40 O", 250, 40],
    ["32 -> 118", 118, 32],
    ["32 to S20E", 160, 32],
    ["N45 90", 135, 90],
  ])("reads %s the same in every notation", (text, dipDir, dip) => {
    for (const notation of ATTITUDE_NOTATIONS) {
      expect(parsePlaneAttitude(text, notation)).toEqual({ success: true, data: { dipDir, dip } });
    }
  });

  test.each([
    ["118/32", "dipDirectionDip", 118, 32],
    ["118/32", "rightHandRule", 208, 32],
    ["118,32", "dipDirectionDip", 118, 32],
    ["118-32", "dipDirectionDip", 118, 32],
    ["-10/32", "dipDirectionDip", 350, 32],
    ["32/075", "dipDirectionDip", 75, 32],
  ] as const)("reads the bare pair %s in %s", (text, notation, dipDir, dip) => {
    expect(parsePlaneAttitude(text, notation)).toEqual({ success: true, data: { dipDir, dip } });
  });

  test.each([
    ["118/95", "Dip must be between 0 and 90°"],
    ["118/-5", "Dip must be between 0 and 90°"],
    ["1180/32", "Dip direction must be between 0 and 360°"],
    ["N45 30", "Add the side it dips to after the dip: SE or NW"],
    ["N45 30NE", "NE lies along a strike of 045°"],
    ["S120E 30N", "The angle in S120E must be between 0 and 90°"],
    ["E20W 30N", "E20W is not a bearing"],
    ["32,5", "Not read as a plane"],
    ["118/32/5", "Not read as a plane"],
    ["steep", "Not read as a plane"],
  ])("refuses %s and names the cause", (text, expectedError) => {
    expect(parsePlaneAttitude(text, "dipDirectionDip")).toMatchObject({
      success: false,
      error: expect.stringContaining(expectedError),
    });
  });

  test("refuses a bare strike and dip in a notation that needs a quadrant", () => {
    expect(parsePlaneAttitude("045/30", "quadrant").success).toBe(false);
  });

  test.each(["118/32SE", "32/118"])("refuses %s and suggests dip direction 118", (text) => {
    expect(parsePlaneAttitude(text, "dipDirectionDip")).toMatchObject({
      success: false,
      suggestion: { dipDir: 118, dip: 32 },
    });
  });

  test("returns an attitude in range or an error for any text", () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789NSEWO/,.-> °") });
    const property = fc.property(textArbitrary, (text) => {
      const result = parsePlaneAttitude(text, "rightHandRule");
      if (!result.success) return result.error !== "";
      const { dipDir, dip } = result.data;
      return dipDir >= 0 && dipDir < 360 && dip >= 0 && dip <= 90;
    });
    fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});

describe("parseLineAttitude", () => {
  test.each(["130/25", "25→130", "25 S50E", "N130 25SE", "N310 25 E"])("reads %s", (text) => {
    expect(parseLineAttitude(text)).toEqual({ success: true, data: { trend: 130, plunge: 25 } });
  });

  test.each([
    ["130/91", "Plunge must be between 0 and 90°"],
    ["N130 25NE", "NE lies across a trend of 130°"],
    ["", "Not read as a line"],
  ])("refuses '%s' and names the cause", (text, expectedError) => {
    expect(parseLineAttitude(text)).toEqual({
      success: false,
      error: expect.stringContaining(expectedError),
    });
  });
});

describe("angle fields", () => {
  test.each([
    ["045", 45],
    ["360", 0],
    ["−10", 350],
    ["118°", 118],
  ])("parseAzimuth reads %s as %d", (text, expected) => {
    expect(parseAzimuth(text, "Trend")).toEqual({ success: true, data: expected });
  });

  test("parseBoundedAngle reads a decimal comma", () => {
    expect(parseBoundedAngle("32,5", "Dip")).toEqual({ success: true, data: 32.5 });
  });

  test.each([
    ["", "Enter the rake"],
    ["4x", "Rake must be a number of degrees"],
    ["181", "Rake must be between 0 and 180°"],
  ])("parseBoundedAngle refuses '%s'", (text, error) => {
    expect(parseBoundedAngle(text, "Rake")).toEqual({ success: false, error });
  });
});
