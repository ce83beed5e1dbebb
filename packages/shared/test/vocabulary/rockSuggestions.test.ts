import { EMPTY_ROCK, suggestFromMappedUnit, suggestFromPreviousRock } from "../../src";

const LIMESTONE = {
  rockType: "limestone",
  lithology: "Ochre",
  chronoUnitId: "Bajocian",
  texture: "grainstone",
};

test("the previous rock fills only the empty fields", () => {
  const current = { ...EMPTY_ROCK, lithology: "Grey", texture: " " };
  expect(suggestFromPreviousRock(current, LIMESTONE)).toEqual({
    rockType: "limestone",
    chronoUnitId: "Bajocian",
    texture: "grainstone",
  });
});

test("the previous rock suggests nothing to a complete station", () => {
  expect(suggestFromPreviousRock(LIMESTONE, LIMESTONE)).toBeNull();
});

test("the previous rock suggests nothing to a different rock type", () => {
  expect(suggestFromPreviousRock({ ...EMPTY_ROCK, rockType: "marl" }, LIMESTONE)).toBeNull();
});

test.each([
  ["Limestone", { rockType: "limestone" }],
  ["Limestone, marl", { rockType: "limestone", lithology: "Limestone, marl" }],
  ["Sedimentary rocks", { lithology: "Sedimentary rocks" }],
  ["", null],
])("a unit mapped as %j suggests %j", (lithology, expected) => {
  expect(suggestFromMappedUnit(EMPTY_ROCK, { lithology, chronoUnitId: null })).toEqual(expected);
});

test("a mapped unit suggests only its age to a described rock", () => {
  const mappedUnit = { lithology: "Limestone, marl", chronoUnitId: "Jurassic" };
  expect(suggestFromMappedUnit({ ...EMPTY_ROCK, rockType: "shale" }, mappedUnit)).toEqual({
    chronoUnitId: "Jurassic",
  });
});
