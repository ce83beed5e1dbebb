import fc from "fast-check";
import {
  computeDistance,
  formatCoordinates,
  parseCoordinates,
  parseLatitude,
  parseLongitude,
} from "../../src/geodesy";
import { COORDINATE_FORMATS } from "../../src/schemas";

const DMS_LAT = 46 + 42 / 60 + 37 / 3600;
const DMS_LON = 5 + 33 / 60 + 26 / 3600;

test.each([
  ["46.7103, 5.5572", 46.7103, 5.5572],
  ["46.7103,5.5572", 46.7103, 5.5572],
  ["46,7103 5,5572", 46.7103, 5.5572],
  ["46,7103, 5,5572", 46.7103, 5.5572],
  ["46,7103,5,5572", 46.7103, 5.5572],
  ["46,7103 ; -5,5572", 46.7103, -5.5572],
  ["46.25, 5.50", 46.25, 5.5],
  ["(−33.9628, 18.4098)", -33.9628, 18.4098],
  ["４６．５　５．５", 46.5, 5.5],
  [`46°42'37"N 5°33'26"E`, DMS_LAT, DMS_LON],
  ["46º42’37” n, 5º33’26” o", DMS_LAT, -DMS_LON],
  ["46 42 37 5 33 26", DMS_LAT, DMS_LON],
  ["N 46° 30,6' E 005° 15'", 46.51, 5.25],
  ["46°30' 5°", 46.5, 5],
  ["5.5 E 46.7 N", 46.7, 5.5],
  ["-0°30' -0°15'", -0.5, -0.25],
])("parseCoordinates reads %s", (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({
    success: true,
    data: { lat: expect.closeTo(lat, 9), lon: expect.closeTo(lon, 9) },
  });
});

test.each([
  ["", "Enter a latitude and a longitude"],
  ["46.7103", "Enter a latitude and a longitude"],
  ["46,7103", "Longitude must be between"],
  ["Mont Blanc", "Enter a latitude"],
  ["91, 5", "Latitude must be between −90 and 90°"],
  ["46, 455", "Longitude must be between −180 and 180°"],
  ["46°61' 5°10'", "Minutes and seconds must be below 60"],
  ["46 N 5 S", "Longitude takes E or W"],
  ["-46 S 5 E", "Use a minus sign or S, not both"],
  ["34S 260666 6238945", "Check the UTM zone and band letter"],
  ["700000 9600000", "outside France"],
])("parseCoordinates refuses %j", (text, expectedMessage) => {
  expect(parseCoordinates(text)).toEqual({
    success: false,
    error: expect.stringContaining(expectedMessage),
  });
});

test("parseLongitude reads O as west", () => {
  expect(parseLongitude("1°30' O")).toEqual({ success: true, data: -1.5 });
});

test("parseLatitude refuses a longitude letter", () => {
  expect(parseLatitude("46.7 E")).toEqual({ success: false, error: "Latitude takes N or S" });
});

test.each(COORDINATE_FORMATS)("parseCoordinates reads the %s format back within 3 m", (format) => {
  const createArbitrary = (south: number, north: number, west: number, east: number) =>
    fc.record({
      lat: fc.integer({ min: south * 1e6, max: north * 1e6 }).map((value) => value / 1e6),
      lon: fc.integer({ min: west * 1e6, max: east * 1e6 }).map((value) => value / 1e6),
    });
  const arbitrary = fc.oneof(createArbitrary(-90, 90, -180, 180), createArbitrary(42, 51, -5, 9));
  fc.assert(
    fc.property(arbitrary, (expected) => {
      const actual = parseCoordinates(formatCoordinates(expected, format));
      return actual.success && computeDistance(actual.data, expected) < 3;
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("parseCoordinates returns a failure or an in-range position for any text", () => {
  const unit = fc.constantFrom(..."0123456789 ,.-°'NSEOT");
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 24 }), (text) => {
      const result = parseCoordinates(text);
      return (
        !result.success || (Math.abs(result.data.lat) <= 90 && Math.abs(result.data.lon) <= 180)
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
