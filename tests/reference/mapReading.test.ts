import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { findFrenchSheet, findMapUnit, listFrenchSheets, listLegendUnits } from "@pendage/map";
import { createFakeTileSource } from "../../packages/map/test/reading/unitTiles";
import { getReferencePath, readReferenceJson } from "./referenceData";

const EARTH_RADIUS_M = 6378137;

/** Serves the real tiles. A tile that the sample lacks is empty, as Macrostrat's are in Korea. */
const { tileSource } = createFakeTileSource({
  readNetwork: ({ z, x, y }) => {
    const tilePath = getReferencePath(`maps/world/${z}/${x}/${y}.mvt`);
    return existsSync(tilePath) ? readFileSync(tilePath) : new Uint8Array();
  },
});

/** Returns the legend ids that GDAL finds in a longitude and latitude box of one tile. */
function readLegendIdsWithGdal(
  tileName: string,
  [west, south, east, north]: readonly [number, number, number, number],
) {
  const toX = (lon: number) => (EARTH_RADIUS_M * lon * Math.PI) / 180;
  const toY = (lat: number) => EARTH_RADIUS_M * Math.log(Math.tan(((90 + lat) * Math.PI) / 360));
  const box = [toX(west), toY(south), toX(east), toY(north)].map(String);
  const tilePath = getReferencePath(`maps/world/${tileName}.mvt`);
  const output = execFileSync(
    "ogrinfo",
    ["-ro", "-q", "-geom=NO", "-oo", "CLIP=NO", "-spat", ...box, tilePath, "units"],
    { encoding: "utf8" },
  );
  return new Set(Array.from(output.matchAll(/legend_id \(\w+\) = (\d+)/g), (match) => match[1]));
}

describe("world geology", () => {
  test.each([
    { name: "Jura", lat: 46.71, lon: 5.8, tileName: "5/16/11" },
    { name: "Mont Blanc", lat: 45.85, lon: 6.89, tileName: "5/16/11" },
    { name: "Paris", lat: 48.8, lon: 2.1, tileName: "5/16/11" },
    { name: "Brittany", lat: 48.2, lon: -3.2, tileName: "5/15/11" },
    { name: "Shebandowan", lat: 48.54, lon: -90.71, tileName: "5/7/11" },
    { name: "Korea", lat: 36.5, lon: 127.8, tileName: "5/27/12" },
    { name: "Pilbara", lat: -21.2, lon: 119.7, tileName: "2/3/2" },
  ])("the unit in $name is the one that GDAL reads", async ({ lat, lon, tileName }) => {
    const [expectedId] = readLegendIdsWithGdal(tileName, [lon, lat, lon + 1e-7, lat + 1e-7]);
    expect(await findMapUnit(tileSource, { lat, lon })).toMatchObject({
      unit: { id: expectedId },
      tileZoom: Number(tileName[0]),
    });
  });

  test("the Jura is Jurassic limestone on the map of Europe", async () => {
    expect(await findMapUnit(tileSource, { lat: 46.71, lon: 5.8 })).toMatchObject({
      unit: {
        ageLabel: expect.stringContaining("Jurassic"),
        lithology: "Limestone",
        source: { authors: "Asch, K.", year: "2003" },
      },
    });
  });

  test("Korea at zoom 13 has a legend through the fallback", async () => {
    expect(await listLegendUnits(tileSource, [127.78, 36.47, 127.82, 36.53], 13)).toMatchObject({
      tileZoom: 5,
      units: [{ source: { authors: "Chorlton, L.B." } }],
    });
  });

  test("the legend of the western Alps holds the units that GDAL finds there", async () => {
    const bounds: [number, number, number, number] = [5.2, 45, 7.5, 47];
    const result = await listLegendUnits(tileSource, bounds, 7);
    const actualIds = result.status === "found" ? result.units.map((unit) => unit.id) : [];
    expect(new Set(actualIds)).toEqual(readLegendIdsWithGdal("5/16/11", bounds));
  });
});

describe("French sheets", () => {
  test.each([
    { lon: 2.9644, lat: 45.7722, number: 693, name: "Clermont-Ferrand" },
    { lon: 6.87, lat: 45.92, number: 680, name: "Chamonix" },
    { lon: 5.625, lat: 46.755, number: 581, name: "Lons-le-Saunier" },
    { lon: 3.81, lat: 47.82, number: 403, name: "Chablis" },
  ])("$lon, $lat is on sheet $number $name", ({ lon, lat, number, name }) => {
    expect(findFrenchSheet({ lat, lon })).toMatchObject({ number, name });
  });

  const sheetIndex: {
    number: number;
    name: string;
    notice_url: string;
    bounds: [number, number, number, number];
  }[] = readReferenceJson("maps/france/sheet-index-50k.geojson").features.map(
    (feature: { properties: unknown }) => feature.properties,
  );

  test("every sheet has the name, the notice and, to 0.005°, the extent of BRGM's index", () => {
    const sheetsByNumber = new Map(listFrenchSheets().map((sheet) => [sheet.number, sheet]));
    for (const { number, name, notice_url, bounds } of sheetIndex) {
      expect(sheetsByNumber.get(number)).toEqual({
        number,
        name,
        noticeUrl: notice_url,
        bounds: bounds.map((edge) => expect.closeTo(edge, 2)),
      });
    }
  });

  test("every sheet is found at its centre", () => {
    const missedSheets = sheetIndex.filter(({ number, bounds: [west, south, east, north] }) => {
      const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
      return findFrenchSheet(center)?.number !== number;
    });
    expect(missedSheets).toEqual([]);
  });
});
