import { findMapUnit, getTileBounds, listLegendUnits } from "../../src";
import {
  buildRectangle,
  createFakeTileSource,
  encodeUnitTile,
  WHOLE_TILE,
  type UnitFeature,
} from "./unitTiles";

const POINT = { lat: 46.7, lon: 5.55 };
const EMPTY_TILE = new Uint8Array();

function encodeUniformTile(name: string) {
  return encodeUnitTile([{ properties: { name }, rings: [WHOLE_TILE] }]);
}

describe("findMapUnit", () => {
  test("reads the finest map", async () => {
    const { tileSource } = createFakeTileSource({
      readNetwork: ({ z }) => encodeUniformTile(`Z${z}`),
    });
    expect(await findMapUnit(tileSource, POINT)).toMatchObject({
      unit: { name: "Z14" },
      tileZoom: 14,
    });
  });

  test("falls back one scale band at a time over empty tiles", async () => {
    const { tileSource, requestedZooms } = createFakeTileSource({
      readNetwork: ({ z }) => (z <= 5 ? encodeUniformTile("Granite") : EMPTY_TILE),
    });
    expect(await findMapUnit(tileSource, POINT)).toMatchObject({ status: "found", tileZoom: 5 });
    expect(requestedZooms).toEqual([14, 8, 5]);
  });

  test("prefers any stored zoom of the finest band to the network", async () => {
    const { tileSource, requestedZooms } = createFakeTileSource({
      readStored: ({ z }) => (z === 11 ? encodeUniformTile("Marl") : null),
    });
    expect(await findMapUnit(tileSource, POINT)).toMatchObject({ status: "found", tileZoom: 11 });
    expect(requestedZooms).toEqual([]);
  });

  test("makes no second request on a dead connection", async () => {
    const { tileSource, requestedZooms } = createFakeTileSource({});
    expect(await findMapUnit(tileSource, POINT)).toEqual({ status: "unavailable" });
    expect(requestedZooms).toEqual([14]);
  });

  test("makes no request with storedOnly", async () => {
    const { tileSource, requestedZooms } = createFakeTileSource({});
    await findMapUnit(tileSource, POINT, { storedOnly: true });
    expect(requestedZooms).toEqual([]);
  });

  test("reports a point that no map covers", async () => {
    const { tileSource } = createFakeTileSource({ readNetwork: () => EMPTY_TILE });
    expect(await findMapUnit(tileSource, POINT)).toEqual({ status: "unmapped" });
  });

  test("reports a corrupt tile as unavailable", async () => {
    const warn = vi.spyOn(console, "warn").mockImplementation(() => undefined);
    const { tileSource } = createFakeTileSource({ readNetwork: () => Uint8Array.of(0xff, 0x07) });
    expect(await findMapUnit(tileSource, POINT)).toEqual({ status: "unavailable" });
    warn.mockRestore();
  });

  test("does not load a tile again for a second tap", async () => {
    const { tileSource, requestedZooms } = createFakeTileSource({
      readNetwork: () => encodeUniformTile("Marl"),
    });
    await findMapUnit(tileSource, POINT);
    await findMapUnit(tileSource, { ...POINT, lon: POINT.lon + 0.0001 });
    expect(requestedZooms).toEqual([14]);
  });

  test("reads the inlier, not the cover around it", async () => {
    const inlier = buildRectangle(1000, 1000, 3000, 3000);
    const bytes = encodeUnitTile([
      { properties: { name: "Inlier" }, rings: [inlier] },
      { properties: { name: "Cover" }, rings: [WHOLE_TILE, inlier] },
    ]);
    const { tileSource } = createFakeTileSource({
      readStored: ({ z }) => (z === 0 ? bytes : null),
    });
    const lookup = await findMapUnit(tileSource, { lat: 0, lon: 0 });
    expect(lookup).toMatchObject({ unit: { name: "Inlier" } });
  });
});

describe("listLegendUnits", () => {
  function buildStrip(name: string, interval: string, minX: number): UnitFeature {
    const properties = { name, b_int: interval, t_int: interval };
    return { properties, rings: [buildRectangle(minX, 0, minX + 1024, 4096)] };
  }

  async function listNames(features: UnitFeature[], bounds: [number, number, number, number]) {
    const bytes = encodeUnitTile(features);
    const { tileSource } = createFakeTileSource({
      readNetwork: ({ z }) => (z === 0 ? bytes : EMPTY_TILE),
    });
    const result = await listLegendUnits(tileSource, bounds, 0);
    return result.status === "found" ? result.units.map((unit) => unit.name) : [];
  }

  // At zoom 0, each strip spans 90° of longitude from 180° W.
  const STRIPS = [
    buildStrip("Salt", "Triassic", 0),
    buildStrip("Dyke", "", 1024),
    buildStrip("Molasse", "Miocene", 2048),
    buildStrip("Chalk", "Late Cretaceous", 3072),
  ];

  test("orders units from youngest to oldest, with undated ones last", async () => {
    expect(await listNames(STRIPS, [-180, -80, 180, 80])).toEqual([
      "Molasse",
      "Chalk",
      "Salt",
      "Dyke",
    ]);
  });

  test("leaves out units of the tile that are not in view", async () => {
    expect(await listNames(STRIPS, [10, 10, 20, 20])).toEqual(["Molasse"]);
  });

  test("spans the antimeridian", async () => {
    expect(await listNames(STRIPS, [170, 10, -170, 20])).toEqual(["Chalk", "Salt"]);
  });

  test("lists a unit once although it covers several tiles", async () => {
    const { tileSource } = createFakeTileSource({ readNetwork: () => encodeUniformTile("Marl") });
    const result = await listLegendUnits(tileSource, getTileBounds({ z: 11, x: 1055, y: 722 }), 12);
    expect(result).toMatchObject({ units: [{ name: "Marl" }], tileZoom: 12 });
  });
});
