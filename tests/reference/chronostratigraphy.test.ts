import { CHART_ATTRIBUTION, CHART_VERSION, CHRONO_UNITS, getChronoChildren } from "@pendage/shared";
import { readReferenceJson } from "./referenceData";

const chart = readReferenceJson("chronostratigraphy/chronostratigraphy.json");

test("the bundled units equal the published chart", () => {
  const expected = chart.units.map(
    ({
      startApproximate,
      endApproximate,
      endUncertaintyMa,
      ...fields
    }: Record<string, unknown>) => ({
      ...fields,
      isStartApproximate: startApproximate,
    }),
  );
  expect(CHRONO_UNITS).toEqual(expected);
});

test("the version and credit are those of the published chart", () => {
  expect([CHART_VERSION, CHART_ATTRIBUTION]).toEqual([chart.version, chart.attribution]);
});

test("children tile each published unit", () => {
  for (const parent of chart.units) {
    const children = getChronoChildren(parent.id);
    if (children.length === 0) continue;
    expect([...children.map((child) => child.endMa), parent.startMa]).toEqual([
      parent.endMa,
      ...children.map((child) => child.startMa),
    ]);
  }
});
