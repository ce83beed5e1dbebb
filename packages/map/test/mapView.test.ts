import fc from "fast-check";
import { computeFitCamera, computeScaleBar, computeViewport, containsPoint } from "../src";
import { computeRevealCamera } from "../src";
import { findDrawnPart, findLayerProblem, listCredits, selectDefaultGeologyId } from "../src";
import { BERN, buildCatalog, buildViewport, getMapLayer, JURA } from "./mapFixtures";
import { PHONE_MAP_SIZE, REUNION, SEOUL } from "./mapFixtures";

const EQUATOR_CAMERA = { lat: 0, lon: 0, cameraZoom: 10, bearing: 0 };

describe("computeViewport", () => {
  test("512 points span 360° / 2^zoom of longitude", () => {
    const [west, , east] = computeViewport(EQUATOR_CAMERA, { width: 512, height: 100 }).bounds;
    expect(east - west).toBeCloseTo(360 / 1024, 9);
  });

  test("a quarter turn exchanges width and height", () => {
    const camera = { ...EQUATOR_CAMERA, bearing: 90 };
    const [west, , east] = computeViewport(camera, { width: 100, height: 512 }).bounds;
    expect(east - west).toBeCloseTo(360 / 1024, 9);
  });

  test("a view across the antimeridian keeps the side of its centre", () => {
    const [west, , east] = buildViewport({ lat: -17, lon: 179.99, cameraZoom: 8 }).bounds;
    expect([Math.floor(west), east]).toEqual([179, 180]);
  });
});

describe("computeFitCamera", () => {
  test("returns null without points", () => {
    expect(computeFitCamera([], PHONE_MAP_SIZE)).toBeNull();
  });

  test("centres a single point at a finite zoom", () => {
    const camera = computeFitCamera([JURA], PHONE_MAP_SIZE);
    expect(camera).toEqual({
      lat: expect.closeTo(JURA.lat),
      lon: JURA.lon,
      cameraZoom: 16,
      bearing: 0,
    });
  });

  test("takes the short way across the antimeridian", () => {
    const points = [
      { lat: -17, lon: 179 },
      { lat: -17, lon: -178 },
    ];
    expect(computeFitCamera(points, PHONE_MAP_SIZE)?.lon).toBeCloseTo(-179.5);
  });

  test("shows every point", () => {
    const point = fc.record({
      lat: fc.double({ min: -60, max: 70, noNaN: true }),
      lon: fc.double({ min: -70, max: 70, noNaN: true }),
    });
    fc.assert(
      fc.property(fc.array(point, { minLength: 1 }), (points) => {
        const { bounds } = buildViewport(computeFitCamera(points, PHONE_MAP_SIZE) ?? {});
        return points.every((candidate) => containsPoint(bounds, candidate));
      }),
      { seed: 3 },
    );
  });
});

describe("computeRevealCamera", () => {
  const size = { width: 400, height: 1024 };
  // 512 points are 360° / 2^10 near the equator.
  const halfHeightDegrees = 360 / 1024;

  test("leaves the camera alone when the point is high enough", () => {
    expect(computeRevealCamera(EQUATOR_CAMERA, size, { lat: 0.3, lon: 0 }, 200)).toBeNull();
  });

  test.each([
    { bearing: 0, lat: -halfHeightDegrees, lon: 0 },
    { bearing: 90, lat: 0, lon: -halfHeightDegrees },
  ])("lifts the centre to the top edge at bearing $bearing", ({ bearing, lat, lon }) => {
    const camera = computeRevealCamera({ ...EQUATOR_CAMERA, bearing }, size, EQUATOR_CAMERA, 0);
    expect(camera).toMatchObject({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) });
  });
});

describe("computeScaleBar", () => {
  // One point covers 40,075,017 m / (512 × 2^10) = 76.44 m at the equator.
  test.each([
    { lat: 0, cameraZoom: 10, unit: "metres", label: "5 km", width: 5000 / 76.44 },
    { lat: 60, cameraZoom: 10, unit: "metres", label: "2 km", width: 2000 / 38.22 },
    { lat: 0, cameraZoom: 14, unit: "metres", label: "200 m", width: 200 / 4.777 },
    { lat: 0, cameraZoom: 10, unit: "feet", label: "2 mi", width: 3218.7 / 76.44 },
    { lat: 0, cameraZoom: 14, unit: "feet", label: "1,000 ft", width: 304.8 / 4.777 },
  ] as const)(
    "is $label at latitude $lat and zoom $cameraZoom",
    ({ unit, label, width, ...camera }) => {
      expect(computeScaleBar({ ...EQUATOR_CAMERA, ...camera }, unit, 100)).toEqual({
        label,
        width: expect.closeTo(width, 1),
      });
    },
  );
});

describe("findDrawnPart", () => {
  test.each([
    { camera: { cameraZoom: 10.4 }, expected: "france-geology-1m" },
    { camera: { cameraZoom: 10.5 }, expected: "france-geology-50k" },
    { camera: { cameraZoom: 18 }, expected: "france-geology-50k" },
    { camera: { ...REUNION, cameraZoom: 11 }, expected: "reunion-geology-100k" },
    { camera: { ...REUNION, cameraZoom: 12 }, expected: "reunion-geology-50k" },
    { camera: SEOUL, expected: undefined },
  ])("the French map draws $expected at $camera", ({ camera, expected }) => {
    const part = findDrawnPart(getMapLayer("france-geology"), buildViewport(camera));
    expect(part?.tileLayer.id).toBe(expected);
  });
});

describe("findLayerProblem", () => {
  test.each([
    { layerId: "france-geology", camera: JURA, expected: null },
    { layerId: "world-geology", camera: { ...SEOUL, cameraZoom: 0 }, expected: null },
    { layerId: "france-geology", camera: SEOUL, expected: { kind: "outsideCoverage" } },
    { layerId: "france-geology", camera: BERN, expected: { kind: "outsideCoverage" } },
    { layerId: "france-sheets", camera: REUNION, expected: { kind: "outsideCoverage" } },
    {
      layerId: "france-dips",
      camera: { cameraZoom: 11 },
      expected: { kind: "zoomTooLow", minCameraZoom: 11.5 },
    },
    {
      layerId: "france-geology",
      camera: { ...REUNION, cameraZoom: 8 },
      expected: { kind: "zoomTooLow", minCameraZoom: 9.5 },
    },
  ])("$layerId at $camera gives $expected", ({ layerId, camera, expected }) => {
    expect(findLayerProblem(getMapLayer(layerId), buildViewport(camera))).toEqual(expected);
  });
});

test.each([
  { camera: JURA, expected: "france-geology" },
  { camera: REUNION, expected: "france-geology" },
  { camera: BERN, expected: "world-geology" },
  { camera: SEOUL, expected: "world-geology" },
  { camera: { ...JURA, cameraZoom: 2 }, expected: "world-geology" },
])("the default geology at $camera is $expected", ({ camera, expected }) => {
  expect(selectDefaultGeologyId(buildCatalog(), buildViewport(camera))).toBe(expected);
});

describe("listCredits", () => {
  const layers = ["france-plan", "world-geology", "france-contours"].map((id) => getMapLayer(id));

  test("names each publisher once", () => {
    const credits = listCredits(layers, buildViewport());
    expect(credits.map(({ text }) => text)).toEqual(["© IGN", "© Macrostrat"]);
  });

  test("leaves out the layers that draw nothing in view", () => {
    const credits = listCredits(layers, buildViewport(SEOUL));
    expect(credits.map(({ text }) => text)).toEqual(["© Macrostrat"]);
  });
});
