import { findNearestTown, formatAddress } from "../../src";

const LONS_LE_SAUNIER = {
  name: "Lons-le-Saunier",
  region: "Jura, France",
  lat: 46.675,
  lon: 5.556,
};

test.each([
  [46.675, 5.556, "Lons-le-Saunier", "Jura, France"],
  [47.323, 5.042, "Dijon", "Côte-d'Or, France"],
  [-23.7, 133.881, "Alice Springs", "Northern Territory, Australia"],
  [78.22, 15.65, "Longyearbyen", "Svalbard, Svalbard & Jan Mayen"],
])("the town nearest to %d, %d is %s", (lat, lon, name, region) => {
  expect(findNearestTown({ lat, lon })).toMatchObject({ name, region });
});

test("the search crosses the antimeridian", () => {
  // Egvekinot is at 179.12° W, 42 km east of this position.
  expect(findNearestTown({ lat: 66.32, lon: 179.95 })?.name).toBe("Egvekinot");
});

test.each([
  ["the mid-Atlantic", 30, -40],
  ["the North Pole", 90, 0],
  ["the South Pole", -90, 180],
])("%s has no town within 50 km", (_, lat, lon) => {
  expect(findNearestTown({ lat, lon })).toBeNull();
});

test("an address gives the distance and direction from the town", () => {
  // 0.036° of latitude is 4.0 km.
  expect(formatAddress({ lat: 46.711, lon: 5.556 }, LONS_LE_SAUNIER)).toBe(
    "4 km N of Lons-le-Saunier, Jura, France",
  );
});

test("an address within 500 m is the town itself", () => {
  expect(formatAddress({ lat: 46.677, lon: 5.556 }, LONS_LE_SAUNIER)).toBe(
    "Lons-le-Saunier, Jura, France",
  );
});
