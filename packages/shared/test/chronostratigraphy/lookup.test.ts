import fc from "fast-check";
import {
  CHRONO_UNITS,
  findChronoUnitByName,
  findChronoUnitForRange,
  findChronoUnitsAtAge,
  getChronoSearchText,
  searchChronoUnits,
} from "../../src";

function searchIds(query: string) {
  return searchChronoUnits(query).map((unit) => unit.id);
}

test("an age lists its units from the shortest to the longest", () => {
  expect(searchIds("168")).toEqual([
    "Bathonian",
    "MiddleJurassic",
    "Jurassic",
    "Mesozoic",
    "Phanerozoic",
  ]);
});

test.each([
  ["168,5", "Bajocian"],
  ["~168 Ma", "Bathonian"],
  ["66", "Danian"],
  ["0", "Meghalayan"],
  ["20 ka", "UpperPleistocene"],
  ["2.7Ga", "Neoarchean"],
  ["baj", "Bajocian"],
  ["crétacé", "Cretaceous"],
  ["CRETACE INF", "LowerCretaceous"],
  ["late jurassic", "UpperJurassic"],
  ["dogger", "MiddleJurassic"],
  ["archaean", "Archean"],
  ["cambrian stage 3", "CambrianStage3"],
])("the first result for %j is %s", (query, expected) => {
  expect(searchIds(query)[0]).toBe(expected);
});

test.each(["5000", "-3", "granite", "(["])("%j matches no unit", (query) => {
  expect(searchIds(query)).toEqual([]);
});

test("the units at any age form one lineage from a root", () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 4567, noNaN: true }), (ageMa) => {
      const units = findChronoUnitsAtAge(ageMa);
      expect(units.map((unit) => unit.parentId)).toEqual([
        null,
        ...units.slice(0, -1).map((unit) => unit.id),
      ]);
    }),
    { seed: 5 },
  );
});

test("a lookup by name needs the whole name", () => {
  expect(findChronoUnitByName(" Early Cretaceous")?.id).toBe("LowerCretaceous");
  expect(findChronoUnitByName("Cretac")).toBeNull();
});

test("the range of every unit finds a unit with that range", () => {
  for (const { startMa, endMa } of CHRONO_UNITS) {
    expect(findChronoUnitForRange({ startMa, endMa })).toMatchObject({ startMa, endMa });
  }
});

test.each([
  // Boundaries of the 2013 chart, which Macrostrat's sources use.
  [201.3, 145, "Jurassic"],
  [145, 66, "Cretaceous"],
  [541, 485.4, "Cambrian"],
  [170.3, 166.1, "MiddleJurassic"],
  [4000, 0, undefined],
])("%d to %d Ma is in %s", (startMa, endMa, expected) => {
  expect(findChronoUnitForRange({ startMa, endMa })?.id).toBe(expected);
});

test("the search text of a unit includes the French name of its period", () => {
  const [bajocian] = searchChronoUnits("Bajocian");
  expect(bajocian && getChronoSearchText(bajocian)).toContain("jurassique");
});
