import { findRockTypeInText, formatLithology, ROCK_TYPES, searchRockTypes } from "../../src";

test("rock ids are unique", () => {
  expect(new Set(ROCK_TYPES.map((rockType) => rockType.id)).size).toBe(ROCK_TYPES.length);
});

test.each([
  ["lime", "limestone"],
  ["gres", "sandstone"],
  ["Diabase", "dolerite"],
  ["schist", "schist"],
])("the first result for %j is %s", (query, expected) => {
  expect(searchRockTypes(query)[0]?.id).toBe(expected);
});

test.each([
  ["Calcaires à entroques et marnes", "limestone"],
  ["Calcaires marneux", "marlyLimestone"],
  ["Major:{sandstone}, Minor:{shale}", "sandstone"],
  ["Gneiss", "gneiss"],
  ["still undivided sedimentary rocks", undefined],
])("%j names %s", (text, expected) => {
  expect(findRockTypeInText(text)?.id).toBe(expected);
});

test.each([
  ["limestone", "", "Limestone"],
  ["limestone", "crinoidal,\nochre", "Limestone, crinoidal, ochre"],
  ["limestone", "Ochre limestone", "Ochre limestone"],
  [null, "Molasse", "Molasse"],
  ["idFromNewerVersion", "", ""],
])("rock type %s with description %j reads %j", (rockType, lithology, expected) => {
  expect(formatLithology({ rockType, lithology })).toBe(expected);
});
