import { computeGeomagneticField } from "@pendage/shared";
import { readReferenceJson } from "./referenceData";

type ModelCase = Record<
  "decimalYear" | "altitudeKm" | "lat" | "lon" | "declination" | "inclination" | "f",
  number
>;

function convertDecimalYearToDate(decimalYear: number) {
  const year = Math.floor(decimalYear);
  const yearDurationMs = Date.UTC(year + 1, 0) - Date.UTC(year, 0);
  return new Date(Date.UTC(year, 0) + (decimalYear - year) * yearDurationMs);
}

const modelCases: ModelCase[] = readReferenceJson("wmm/test_values.json");

test.each(modelCases)("WMM2025 at $lat, $lon in $decimalYear", (expected) => {
  const position = { lat: expected.lat, lon: expected.lon, alt: expected.altitudeKm * 1000 };
  const actual = computeGeomagneticField(position, convertDecimalYearToDate(expected.decimalYear));
  expect(actual).toEqual({
    declination: expect.closeTo(expected.declination, 2),
    inclination: expect.closeTo(expected.inclination, 2),
    intensity: expect.closeTo(expected.f / 1000, 3),
  });
});
