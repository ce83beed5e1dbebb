import {
  computeAzimuthDelta,
  computeBearing,
  computeDistance,
  computeGeoidHeight,
  convertToLambert93,
  convertToUtm,
  type Coordinates,
  type UtmPosition,
} from "@pendage/shared";
import { readReferenceJson } from "./referenceData";

type Site<Fields> = Coordinates & Fields & { name: string };

const geodesics: {
  name: string;
  from: Coordinates;
  to: Coordinates;
  distanceM: number;
  initialBearing: number;
}[] = readReferenceJson("geodesy/geodesic.json");
const utmSites: Site<UtmPosition>[] = readReferenceJson("geodesy/utm.json");
const lambertSites: Site<{ x: number; y: number }>[] = readReferenceJson("geodesy/lambert93.json");
const geoidSites: Site<{ geoidHeightM: number }>[] = readReferenceJson("geodesy/egm96.json");

test.each(geodesics)("distance is within 0.01%: $name", ({ from, to, distanceM }) => {
  expect(Math.abs(computeDistance(from, to) / distanceM - 1)).toBeLessThan(0.0001);
});

test.each(geodesics)("bearing is within 0.001°: $name", ({ from, to, initialBearing }) => {
  const error = computeAzimuthDelta(initialBearing, computeBearing(from, to));
  expect(Math.abs(error)).toBeLessThan(0.001);
});

test.each(utmSites)("UTM is within 5 mm: $name", (site) => {
  expect(convertToUtm(site)).toEqual({
    zone: site.zone,
    band: site.band,
    easting: expect.closeTo(site.easting, 2),
    northing: expect.closeTo(site.northing, 2),
  });
});

test.each(lambertSites)("Lambert-93 is within 5 mm: $name", (site) => {
  expect(convertToLambert93(site)).toEqual({
    easting: expect.closeTo(site.x, 2),
    northing: expect.closeTo(site.y, 2),
  });
});

test.each(geoidSites)("geoid height is within 5 m: $name", (site) => {
  expect(Math.abs(computeGeoidHeight(site) - site.geoidHeightM)).toBeLessThan(5);
});
