import {
  computeContrastRatio,
  createSearchPredicate,
  formatAzimuth,
  formatByteCount,
  formatTimeAgo,
  getStructureSymbol,
  insertWords,
  normalizeSearchText,
  parseDecimal,
} from "../src";

test.each([
  [359.96, "000"],
  [360, "000"],
  [-10, "350"],
  [45, "045"],
])("the azimuth %d is shown as %s", (degrees, expected) => {
  expect(formatAzimuth(degrees)).toBe(expected);
});

test.each([
  ["32,5", 32.5],
  [" −3 ", -3],
  ["３２", 32],
  ["", null],
  ["1e3", null],
  ["1,2,3", null],
])("parseDecimal(%j) is %s", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test("search ignores case, accents, ligatures and word order", () => {
  expect(createSearchPredicate("COEUR gres")(normalizeSearchText("Grès au cœur du pli"))).toBe(
    true,
  );
});

test.each([
  [2_940_000, "2.9 MB"],
  [999_900, "1.0 MB"],
  [41e9, "41 GB"],
])("%d bytes are shown as %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test.each([
  ["2027-06-10T11:55", "5 min ago"],
  ["2027-06-09T23:00", "yesterday"],
  ["2027-05-03T08:00", "3 May"],
  ["2022-10-12T08:00", "12 Oct 2022"],
])("at noon on 10 June 2027, %s is %s", (localTime, expected) => {
  expect(formatTimeAgo(new Date(localTime), new Date("2027-06-10T12:00"))).toBe(expected);
});

test.each([
  ["", 0, "with ooids"],
  ["Limestone.", 9, "Limestone with ooids."],
  ["Thick beds", 6, "Thick with ooids beds"],
])("words inserted into %j at %d give %j", (text, index, expected) => {
  expect(insertWords(text, "with ooids", index).text).toBe(expected);
});

test("black on white has the WCAG maximum contrast", () => {
  expect(computeContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
});

test.each([
  [{ dip: 32 }, "inclinedBedding", 28],
  [{ dip: 89.8 }, "verticalBedding", 28],
  [{ dip: 0.2 }, "horizontalBedding", 0],
  [{ dip: 70, isOverturned: true }, "overturnedBedding", 28],
])("bedding towards 118 with %j is drawn as %s", (fields, name, rotation) => {
  const bedding = { kind: "plane", structureType: "bedding", isOverturned: false, dipDir: 118 };
  expect(getStructureSymbol({ ...bedding, ...fields })).toMatchObject({ name, rotation });
});
