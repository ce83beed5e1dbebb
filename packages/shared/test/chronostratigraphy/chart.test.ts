import {
  CHRONO_UNITS,
  formatAgeRange,
  formatStartAge,
  getChronoChildren,
  getChronoLineage,
  getChronoUnit,
  listVisibleChronoUnits,
  type ChronoUnit,
} from "../../src";

function requireUnit(id: string): ChronoUnit {
  const unit = getChronoUnit(id);
  if (!unit) throw new Error(`The chart has no unit with id "${id}"`);
  return unit;
}

test("children tile their parent with no gap or overlap", () => {
  for (const parent of CHRONO_UNITS) {
    const children = getChronoChildren(parent.id);
    if (children.length === 0) continue;
    expect([...children.map((child) => child.endMa), parent.startMa]).toEqual([
      parent.endMa,
      ...children.map((child) => child.startMa),
    ]);
  }
});

test("every unit starts before it ends", () => {
  expect(CHRONO_UNITS.filter((unit) => unit.startMa <= unit.endMa)).toEqual([]);
});

test("a Carboniferous lineage passes through its subperiod", () => {
  expect(getChronoLineage(requireUnit("Visean")).map((unit) => unit.name)).toEqual([
    "Phanerozoic",
    "Paleozoic",
    "Carboniferous",
    "Mississippian",
    "Middle Mississippian",
    "Visean",
  ]);
});

test("an unknown id has no unit", () => {
  expect(getChronoUnit("Tertiary")).toBeNull();
});

test("the tree hides an expanded unit whose parent is collapsed", () => {
  const visibleUnits = listVisibleChronoUnits(new Set(["Precambrian", "Jurassic"]));
  expect(visibleUnits.map((unit) => unit.id)).toEqual([
    "Phanerozoic",
    "Precambrian",
    "Proterozoic",
    "Archean",
    "Hadean",
  ]);
});

test("a range keeps the digits of the chart", () => {
  expect(formatAgeRange(requireUnit("Pleistocene"))).toBe("2.58 – 0.0117 Ma");
});

test.each([
  ["Bajocian", "170.9 ± 0.8 Ma"],
  ["Carnian", "~237 Ma"],
  ["Danian", "66 Ma"],
])("the base of the %s reads %s", (id, expected) => {
  expect(formatStartAge(requireUnit(id))).toBe(expected);
});
