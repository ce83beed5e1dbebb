import { computeArScene, MAX_AR_TARGET_COUNT, type ArScene } from "../../src/ar";
import { buildStationEast } from "./arFixtures";

const OBSERVER = { lat: 0, lon: 0, alt: 400, accuracyM: 8 };

function getCodes(scene: ArScene) {
  return scene.targets.map((target) => target.station.code);
}

test("only stations within 2 km are targets, the nearest first", () => {
  const stations = [
    buildStationEast("A", 1999),
    buildStationEast("B", 2001),
    buildStationEast("C", 50),
  ];
  expect(getCodes(computeArScene(stations, OBSERVER))).toEqual(["C", "A"]);
});

test("a station without a position is ignored", () => {
  const station = { ...buildStationEast("A", 0), lat: null, lon: null };
  expect(computeArScene([station], OBSERVER)).toMatchObject({ targets: [], nearestTarget: null });
});

test("the nearest station is reported when none is in range", () => {
  const scene = computeArScene(
    [buildStationEast("A", 9000), buildStationEast("B", -3000)],
    OBSERVER,
  );
  expect(scene.nearestTarget).toMatchObject({
    distanceM: expect.closeTo(3000),
    bearing: expect.closeTo(270),
  });
});

test("a station closer than the accuracy is reached and has no label", () => {
  const scene = computeArScene([buildStationEast("A", 5)], OBSERVER);
  expect(scene).toMatchObject({ targets: [], nearestTarget: { isReached: true } });
});

test("a station 100 m away and 100 m higher is 45° above the horizon", () => {
  const [target] = computeArScene([buildStationEast("A", 100, 500)], OBSERVER).targets;
  expect(target?.direction.z).toBeCloseTo(-Math.SQRT1_2);
});

test("a station of unknown altitude is on the horizon", () => {
  const [target] = computeArScene([buildStationEast("A", 100)], OBSERVER).targets;
  expect(target?.direction.z).toBeCloseTo(0);
});

test("the focused station stays a target when nearer stations exceed the limit", () => {
  const stations = Array.from({ length: 80 }, (_, index) =>
    buildStationEast(`S${index}`, 20 + index),
  );
  const codes = getCodes(computeArScene(stations, OBSERVER, "S79"));
  expect(codes).toHaveLength(MAX_AR_TARGET_COUNT);
  expect(codes.slice(0, 2)).toEqual(["S79", "S0"]);
});

test("a station across the antimeridian is in range", () => {
  const station = { ...buildStationEast("A", 0), lon: -179.995 };
  expect(getCodes(computeArScene([station], { ...OBSERVER, lon: 179.995 }))).toEqual(["A"]);
});
