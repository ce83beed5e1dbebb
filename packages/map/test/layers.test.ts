import { BUILT_IN_TILE_LAYERS, buildCustomTileLayer, customLayerSchema } from "../src";
import { findTemplateError, getBuiltInTileLayer, listSelectedLayers } from "../src";
import { tileLayerSchema } from "../src";
import { buildCatalog, getMapLayer } from "./mapFixtures";

const CUSTOM_LAYER = {
  id: "custom-1",
  name: "Geocover",
  urlTemplate: "https://tiles.example.org/{z}/{x}/{y}.png",
  minZoom: 0,
  maxZoom: 16,
  creditText: "",
};

describe("built-in layers", () => {
  test.each(BUILT_IN_TILE_LAYERS)("$id satisfies the layer schema", (layer) => {
    expect(tileLayerSchema.safeParse(layer).error).toBeUndefined();
  });

  test("ids are unique", () => {
    const ids = BUILT_IN_TILE_LAYERS.map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
  });

  test("only the four documented hosts are used", () => {
    const hosts = BUILT_IN_TILE_LAYERS.map(({ urlTemplate }) => new URL(urlTemplate).host);
    expect(new Set(hosts)).toEqual(
      new Set([
        "tiles.openfreemap.org",
        "tiles.macrostrat.org",
        "data.geopf.fr",
        "geoservices.brgm.fr",
      ]),
    );
  });

  test("a WMTS address names its layer, format and matrix set", () => {
    expect(getBuiltInTileLayer("france-contours").urlTemplate).toBe(
      "https://data.geopf.fr/wmts?SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0&LAYER=ELEVATION.CONTOUR.LINE&STYLE=normal&FORMAT=image/png&TILEMATRIXSET=PM_6_18&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}",
    );
  });
});

describe("findTemplateError", () => {
  test.each([
    ["", "Enter the address of the tiles"],
    ["http://example.org/{z}/{x}/{y}.png", "The address must start with https://"],
    ["file:///tiles/{z}/{x}/{y}", "The address must start with https://"],
    ["https:///{z}/{x}/{y}", "The address is missing its server name"],
    ["https://example.org/my tiles/{z}/{x}/{y}", "The address cannot contain spaces"],
    ["https://example.org/{z}/{x}.png", "The address is missing {y}"],
    ["https://example.org/{z}.png", "The address is missing {x} and {y}"],
    [
      "https://example.org/1/2/3.png",
      "The address is missing {z}, {x} and {y}, or {bbox-epsg-3857}",
    ],
    ["https://{s}.example.org/{z}/{x}/{y}.png", "Replace {s} with its value"],
  ])("rejects %j", (template, expected) => {
    expect(findTemplateError(template)).toContain(expected);
  });

  test.each(["https://example.org/{z}/{y}/{x}", "https://example.org/wms?BBOX={bbox-epsg-3857}"])(
    "accepts %s",
    (template) => {
      expect(findTemplateError(template)).toBeNull();
    },
  );
});

describe("custom layers", () => {
  test("an address copied from a browser gets its braces back", () => {
    const urlTemplate = " https://example.org/%7Bz%7D/%7Bx%7D/%7by%7d.png\n";
    expect(customLayerSchema.parse({ ...CUSTOM_LAYER, urlTemplate }).urlTemplate).toBe(
      "https://example.org/{z}/{x}/{y}.png",
    );
  });

  test("a reversed zoom range is rejected", () => {
    const { error } = customLayerSchema.safeParse({ ...CUSTOM_LAYER, minZoom: 17 });
    expect(error?.issues[0]?.message).toBe("The last zoom cannot be below the first");
  });

  test("the credit defaults to the server name, without credentials", () => {
    const urlTemplate = "https://user:secret@tiles.example.org/{z}/{x}/{y}";
    expect(buildCustomTileLayer({ ...CUSTOM_LAYER, urlTemplate }).credit.text).toBe(
      "tiles.example.org",
    );
  });

  test("the resulting tile layer satisfies the layer schema", () => {
    expect(tileLayerSchema.safeParse(buildCustomTileLayer(CUSTOM_LAYER)).error).toBeUndefined();
  });
});

describe("buildLayerCatalog", () => {
  test("a changed address reaches the map layer that draws it", () => {
    const urlTemplate = "https://mirror.example.org/{z}/{x}/{y}.jpg";
    const catalog = buildCatalog({ templateOverrides: { "france-geology-1m": urlTemplate } });
    expect(getMapLayer("france-geology", catalog).parts[0]?.tileLayer.urlTemplate).toBe(
      urlTemplate,
    );
  });

  test("a pinned scale replaces both mainland scales", () => {
    const catalog = buildCatalog({ pinnedScaleId: "france-geology-250k" });
    const ids = getMapLayer("france-geology", catalog).parts.map(({ tileLayer }) => tileLayer.id);
    expect(ids.filter((id) => id.startsWith("france"))).toEqual(["france-geology-250k"]);
  });
});

describe("listSelectedLayers", () => {
  test("orders base, geology and overlays from bottom to top", () => {
    const layers = listSelectedLayers(buildCatalog({ customLayers: [CUSTOM_LAYER] }), {
      overlayIds: ["custom-1", "france-contours"],
      geologyLayerId: "world-geology",
      baseLayerId: "france-aerial",
    });
    expect(layers.map(({ id }) => id)).toEqual([
      "france-aerial",
      "world-geology",
      "france-contours",
      "custom-1",
    ]);
  });

  test("unknown stored ids leave the world base map", () => {
    const selection = {
      baseLayerId: "removed",
      geologyLayerId: "removed",
      overlayIds: ["removed"],
    };
    expect(listSelectedLayers(buildCatalog(), selection).map(({ id }) => id)).toEqual([
      "world-base",
    ]);
  });
});
