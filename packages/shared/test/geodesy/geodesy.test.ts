import {
  computeBearing,
  computeDistance,
  computeGeoidHeight,
  convertToDms,
  formatAltitude,
  formatCompassPoint,
  formatCoordinates,
  formatDistance,
} from "../../src/geodesy";

describe("distance and bearing", () => {
  test("one degree of the equator is the semi-major axis times π / 180", () => {
    const expected = (6_378_137 * Math.PI) / 180;
    expect(computeDistance({ lat: 0, lon: 0 }, { lat: 0, lon: 1 })).toBeCloseTo(expected, 3);
  });

  test("the distance between the poles is within 0.2% of the 20,003.93 km meridian", () => {
    const actual = computeDistance({ lat: 90, lon: 0 }, { lat: -90, lon: 0 });
    expect(Math.abs(actual / 20_003_930 - 1)).toBeLessThan(0.002);
  });

  test("a position is at distance 0 from itself", () => {
    expect(computeDistance({ lat: 46.7, lon: 5.5 }, { lat: 46.7, lon: 5.5 })).toBe(0);
  });

  test("the bearing takes the short way across the antimeridian", () => {
    expect(computeBearing({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 })).toBeCloseTo(90);
  });

  test.each([
    [0, "N"],
    [23, "NE"],
    [200, "S"],
    [350, "N"],
    [-90, "W"],
  ])("bearing %d is %s", (bearing, expected) => {
    expect(formatCompassPoint(bearing)).toBe(expected);
  });
});

describe("formats", () => {
  test.each([
    [240.4, "metres", "240 m"],
    [999.6, "metres", "1.0 km"],
    [34_200, "metres", "34 km"],
    [100, "feet", "328 ft"],
    [1609.344, "feet", "1.0 mi"],
  ] as const)("%d m in %s is %s", (distanceM, lengthUnit, expected) => {
    expect(formatDistance(distanceM, lengthUnit)).toBe(expected);
  });

  test("an altitude never changes to kilometres or miles", () => {
    expect(formatAltitude(3048, "feet")).toBe("10,000 ft");
  });

  test("rounded seconds carry into minutes and degrees", () => {
    expect(convertToDms(-5.999999, "lon")).toEqual({
      degrees: 6,
      minutes: 0,
      seconds: 0,
      hemisphere: "W",
    });
  });

  // The origin of Lambert-93, on the central meridian of UTM zone 31.
  test.each([
    ["decimal", /^46\.50000° N, 3\.00000° E$/],
    ["dms", /^46°30′00\.0″ N, 3°00′00\.0″ E$/],
    ["utm", /^31T 500000 51\d{5}$/],
    ["lambert93", /^L93 700000 6600000$/],
  ] as const)("46.5° N 3° E in the %s format", (format, expected) => {
    expect(formatCoordinates({ lat: 46.5, lon: 3 }, format)).toMatch(expected);
  });

  test.each(["utm", "lambert93"] as const)(
    "%s outside its area gives decimal degrees",
    (format) => {
      expect(formatCoordinates({ lat: -85, lon: -10 }, format)).toBe("85.00000° S, 10.00000° W");
    },
  );
});

describe("geoid", () => {
  test("an ellipsoid height of 461.4 m in the Jura is about 412 m above sea level", () => {
    const altitude = 461.4 - computeGeoidHeight({ lat: 46.67, lon: 5.55 });
    expect(Math.abs(altitude - 412)).toBeLessThan(1);
  });

  test.each([-90, 0, 90])("both sides of the antimeridian agree at latitude %d", (lat) => {
    expect(computeGeoidHeight({ lat, lon: 180 })).toBeCloseTo(
      computeGeoidHeight({ lat, lon: -180 }),
    );
  });
});
