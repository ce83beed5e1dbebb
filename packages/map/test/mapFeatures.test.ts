import { computeDistance, type StructureAttitude } from "@pendage/shared";
import type { Feature, Polygon } from "geojson";
import { buildPositionFeatures, buildRouteFeatures, buildSheetFeatures } from "../src";
import { buildStationFeatures, findStationPress } from "../src";
import { JURA } from "./mapFixtures";

const BEDDING = {
  kind: "plane",
  structureType: "bedding",
  isOverturned: false,
  dipDir: 120,
  dip: 32.4,
} as const;
const LINEATION = {
  kind: "line",
  structureType: "lineation",
  isOverturned: false,
  trend: 200,
  plunge: 15,
} as const;

function getProperties(...attitudes: StructureAttitude[]) {
  return buildStationFeatures([{ id: "a", code: "ST-001", ...JURA, attitudes }]).features[0]
    ?.properties;
}

describe("buildStationFeatures", () => {
  test("a plane is turned to its right-hand strike and carries its dip", () => {
    expect(getProperties(BEDDING)).toMatchObject({ planeRotation: 30, dipLabel: "32" });
  });

  test.each([
    { attitude: BEDDING, expected: "bedding-inclinedBedding" },
    { attitude: { ...BEDDING, dip: 90 }, expected: "bedding-verticalBedding" },
    { attitude: { ...BEDDING, dip: 0 }, expected: "bedding-horizontalBedding" },
    { attitude: { ...BEDDING, isOverturned: true }, expected: "bedding-overturnedBedding" },
    { attitude: { ...BEDDING, structureType: "foliation" }, expected: "foliation-foliation" },
    { attitude: { ...BEDDING, structureType: "joint" }, expected: "joint-joint" },
    { attitude: { ...BEDDING, structureType: "fault" }, expected: "fault-fault" },
  ] as const)("draws $expected", ({ attitude, expected }) => {
    expect(getProperties(attitude)?.planeImage).toBe(expected);
  });

  test.each([0, 89.6])("a dip of %d has no figure", (dip) => {
    expect(getProperties({ ...BEDDING, dip })).not.toHaveProperty("dipLabel");
  });

  test("bedding is drawn in preference to an earlier joint", () => {
    const joint = { ...BEDDING, structureType: "joint", dip: 80 } as const;
    expect(getProperties(joint, BEDDING)?.dipLabel).toBe("32");
  });

  test("a line is an arrow along its trend, beside the plane", () => {
    expect(getProperties(BEDDING, LINEATION)).toMatchObject({
      planeRotation: 30,
      lineRotation: 200,
      plungeLabel: "15",
    });
  });

  test("a station without measurements has only its code", () => {
    expect(getProperties()).toEqual({ stationId: "a", code: "ST-001", codeAzimuth: 0 });
  });
});

describe("findStationPress", () => {
  const buildFeature = (lon: number, properties: Feature["properties"]): Feature => ({
    type: "Feature",
    properties,
    geometry: { type: "Point", coordinates: [lon, 0] },
  });

  test("selects the nearest station", () => {
    const features = [
      buildFeature(1, { stationId: "far" }),
      buildFeature(2, { stationId: "near" }),
    ];
    expect(findStationPress(features, { lat: 0, lon: 1.8 })).toEqual({
      kind: "station",
      stationId: "near",
    });
  });

  test("returns the position of a cluster", () => {
    expect(findStationPress([buildFeature(2, { point_count: 4 })], { lat: 0, lon: 1.8 })).toEqual({
      kind: "cluster",
      point: { lat: 0, lon: 2 },
    });
  });
});

describe("buildPositionFeatures", () => {
  test("is empty without a position", () => {
    expect(buildPositionFeatures(null, 40).features).toEqual([]);
  });

  test("the accuracy circle has the radius of the fix all round", () => {
    const [circle] = buildPositionFeatures({ ...JURA, accuracyM: 80 }, null).features;
    for (const [lon = 0, lat = 0] of (circle?.geometry as Polygon).coordinates.flat()) {
      expect(computeDistance(JURA, { lat, lon })).toBeCloseTo(80, 0);
    }
  });
});

test("a route across the antimeridian takes the short way", () => {
  const [route] = buildRouteFeatures({ lat: 0, lon: 179 }, { lat: 1, lon: -179 }).features;
  expect(route?.geometry).toMatchObject({
    coordinates: [
      [179, 0],
      [181, 1],
    ],
  });
});

test("each French sheet has a label with its number and name", () => {
  const labels = buildSheetFeatures().features.flatMap(({ properties }) => properties?.label ?? []);
  expect(labels).toContain("581\nLons-le-Saunier");
});
