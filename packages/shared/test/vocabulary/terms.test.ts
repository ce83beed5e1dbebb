import {
  computeTotalAbundance,
  formatSampleCode,
  hasTextureTerm,
  listDistinctLabels,
  parseAbundance,
  searchLabels,
  toggleTextureTerm,
} from "../../src";

const FINE_SAND = { text: "fine sand" };

test.each([
  ["", "fine sand"],
  ["friable, ", "friable, fine sand"],
  ["Fine sand, friable", "friable"],
  ["0,5 mm clasts, fine sand", "0,5 mm clasts"],
])("toggling a texture term in %j gives %j", (texture, expected) => {
  expect(toggleTextureTerm(texture, FINE_SAND)).toBe(expected);
});

test("a texture term inside a longer phrase is not selected", () => {
  expect(hasTextureTerm("very fine sand", FINE_SAND)).toBe(false);
});

test.each([
  [1, "ST-014-A"],
  [26, "ST-014-Z"],
  [27, "ST-014-AA"],
  [52, "ST-014-AZ"],
  [703, "ST-014-AAA"],
])("sample %d has the code %s", (sampleNumber, expected) => {
  expect(formatSampleCode("ST-014", sampleNumber)).toBe(expected);
});

test("the total abundance ignores minerals without one", () => {
  expect(
    computeTotalAbundance([{ abundancePct: 60 }, { abundancePct: null }, { abundancePct: 45 }]),
  ).toBe(105);
});

test("distinct labels ignore case and accents", () => {
  expect(listDistinctLabels(["Épidote", "epidote", "Quartz", "Talc"], ["talc "])).toEqual([
    "Épidote",
    "Quartz",
  ]);
});

test("labels that start with the query come first", () => {
  expect(searchLabels(["Chalcopyrite", "Quartz", "Pyrite"], "pyr")).toEqual([
    "Pyrite",
    "Chalcopyrite",
  ]);
});

test.each([
  ["", null],
  ["0", 0],
  [" 30 %", 30],
  ["100", 100],
])("the abundance %j is %s", (text, expected) => {
  expect(parseAbundance(text)).toEqual({ success: true, data: expected });
});

test.each(["101", "-1", "2,5", "some", "%"])("the abundance %j is refused", (text) => {
  expect(parseAbundance(text).success).toBe(false);
});
