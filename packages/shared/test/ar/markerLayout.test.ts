import fc from "fast-check";
import { layoutArMarkers, type Rectangle } from "../../src/ar";
import { buildDirection, buildFrame, LAYOUT } from "./arFixtures";

const NORTH_FRAME = buildFrame({});

test("a label is centred above its anchor", () => {
  const [marker] = layoutArMarkers([buildDirection(0)], NORTH_FRAME, LAYOUT);
  expect(marker).toMatchObject({
    kind: "label",
    box: { x: expect.closeTo(195 - 75), y: expect.closeTo(400 - 24 - 52) },
  });
});

test("two stations on one bearing both get a label", () => {
  const markers = layoutArMarkers([buildDirection(0), buildDirection(0)], NORTH_FRAME, LAYOUT);
  expect(markers).toMatchObject([
    { box: { y: expect.closeTo(324) } },
    { box: { y: expect.closeTo(266) } },
  ]);
});

test.each([
  [100, 8 + 374 - 100],
  [260, 8],
])("a station at bearing %d gets an arrow at x = %d", (bearing, x) => {
  const [marker] = layoutArMarkers([buildDirection(bearing)], NORTH_FRAME, LAYOUT);
  expect(marker).toMatchObject({ kind: "arrow", box: { x: expect.closeTo(x) } });
});

describe("for any pose and stations", () => {
  const createAngle = (limit: number) => fc.integer({ min: -limit, max: limit });
  const boxesArbitrary = fc
    .tuple(
      fc.array(fc.tuple(createAngle(60), createAngle(30)), { maxLength: 50, size: "max" }),
      fc.record({ heading: createAngle(90), pitch: createAngle(90), roll: createAngle(180) }),
    )
    .map(([angles, pose]) =>
      layoutArMarkers(
        angles.map(([bearing, elevation]) => buildDirection(bearing, elevation)),
        buildFrame(pose),
        LAYOUT,
      ).flatMap((marker) => (marker.kind !== "hidden" && marker.box ? [marker.box] : [])),
    );

  test("no two boxes overlap", () => {
    const isBefore = (a: Rectangle, b: Rectangle) => a.x + a.width <= b.x || a.y + a.height <= b.y;
    fc.assert(
      fc.property(boxesArbitrary, (boxes) =>
        boxes.every((a) => boxes.every((b) => a === b || isBefore(a, b) || isBefore(b, a))),
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  test("every box is inside the bounds", () => {
    fc.assert(
      fc.property(boxesArbitrary, (boxes) =>
        boxes.every(
          ({ x, y, width, height }) => x >= 8 && x + width <= 382 && y >= 100 && y + height <= 700,
        ),
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
