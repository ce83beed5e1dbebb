import { createExpression, validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { LINE_TYPES, PLANE_TYPES, type StructureAttitude } from "@pendage/shared";
import { BUILT_IN_MAP_LAYERS, getSymbolImageId, PINNABLE_SCALE_IDS, splitMapStyle } from "../src";
import mapAssets from "../src/style/generated/mapAssets.json";
import { buildCatalog, buildStyle, buildViewport, REUNION } from "./mapFixtures";

const WORLD_VIEWPORT = { ...buildViewport(), bounds: [-180, -85, 180, 85] } as ReturnType<
  typeof buildViewport
>;
const SPRITE_IMAGE_IDS = Object.keys(JSON.parse(mapAssets.spriteIndex));

function findLayer(style: ReturnType<typeof buildStyle>, layerId: string) {
  return style.layers.find(({ id }) => id === layerId);
}

function getLayerIndex(style: ReturnType<typeof buildStyle>, layerId: string) {
  const index = style.layers.findIndex(({ id }) => id === layerId);
  expect(index).toBeGreaterThan(-1);
  return index;
}

describe("the MapLibre style validator", () => {
  describe.each(["light", "dark"] as const)("%s", (colorScheme) => {
    test.each(BUILT_IN_MAP_LAYERS)("accepts $id", ({ id }) => {
      const style = buildStyle([id], { colorScheme, viewport: WORLD_VIEWPORT });
      expect(validateStyleMin(style)).toEqual([]);
    });
  });

  test.each(PINNABLE_SCALE_IDS)("accepts the pinned scale %s", (pinnedScaleId) => {
    const style = buildStyle(["france-geology"], { catalog: buildCatalog({ pinnedScaleId }) });
    expect(validateStyleMin(style)).toEqual([]);
  });

  test("accepts a custom WMS layer", () => {
    const urlTemplate = "https://example.org/wms?BBOX={bbox-epsg-3857}";
    const layer = {
      id: "custom-1",
      name: "A",
      urlTemplate,
      minZoom: 0,
      maxZoom: 22,
      creditText: "",
    };
    const style = buildStyle(["custom-1"], { catalog: buildCatalog({ customLayers: [layer] }) });
    expect(validateStyleMin(style)).toEqual([]);
  });

  test("accepts the root style of the native view", () => {
    expect(validateStyleMin(splitMapStyle(buildStyle(["world-base"])).rootStyle)).toEqual([]);
  });
});

describe("buildMapStyle", () => {
  test("the French map changes scale where raster tile zoom 12 starts", () => {
    // 256 px tiles load at round(camera zoom + 1), which reaches 12 at camera zoom 10.5.
    const style = buildStyle(["france-geology"]);
    expect(findLayer(style, "france-geology-1m-image")?.maxzoom).toBe(10.5);
    expect(findLayer(style, "france-geology-50k-image")?.minzoom).toBe(10.5);
  });

  test("only the overseas maps near the view have a source", () => {
    const { sources } = buildStyle(["france-geology"], { viewport: buildViewport(REUNION) });
    expect(Object.keys(sources).filter((id) => sources[id]?.type === "raster")).toEqual([
      "reunion-geology-100k",
      "reunion-geology-50k",
    ]);
  });

  test("place names lie above the geology, and roads below it", () => {
    const style = buildStyle(["world-base", "world-geology"]);
    const geologyIndex = getLayerIndex(style, "world-geology-units");
    expect(getLayerIndex(style, "world-base-major-road")).toBeLessThan(geologyIndex);
    expect(getLayerIndex(style, "world-base-town-label")).toBeGreaterThan(geologyIndex);
  });

  test("the grey grid lies above the tiles and below the stations", () => {
    const style = buildStyle(["world-base", "france-geology"]);
    const maskIndex = getLayerIndex(style, "offline-mask");
    expect(getLayerIndex(style, "france-geology-50k-image")).toBeLessThan(maskIndex);
    expect(getLayerIndex(style, "station-marker")).toBeGreaterThan(maskIndex);
  });

  test("stored tiles replace the address and the finest zoom of their source", () => {
    const urlTemplate = "file:///data/tiles/plan/{z}/{x}/{y}";
    const sourceOverrides = { "france-plan": { urlTemplate, maxZoom: 14 } };
    expect(buildStyle(["france-plan"], { sourceOverrides }).sources["france-plan"]).toMatchObject({
      tiles: [urlTemplate],
      maxzoom: 14,
    });
  });

  test.each([
    { dipDir: 90, bearing: 0, expected: "left" },
    { dipDir: 350, bearing: 0, expected: "bottom" },
    { dipDir: 90, bearing: 90, expected: "bottom" },
    { dipDir: 45, bearing: 180, expected: "top-right" },
  ])(
    "the figure of a dip to $dipDir on a map turned to $bearing is anchored $expected",
    (testCase) => {
      const style = buildStyle([], { viewport: buildViewport({ bearing: testCase.bearing }) });
      const layout = findLayer(style, "station-dipLabel")?.layout as Record<string, unknown>;
      const { value } = createExpression(layout["text-anchor"], "text-anchor");
      const feature = { type: "Point", properties: { dipDir: testCase.dipDir } } as const;
      expect("evaluate" in value && value.evaluate({ zoom: 14 }, feature)).toBe(testCase.expected);
    },
  );
});

describe("splitMapStyle", () => {
  test("the root style does not depend on the layers, their opacity or the view", () => {
    const first = buildStyle(["world-base", "world-geology"]);
    const second = buildStyle(["france-plan", "france-geology", "france-sheets"], {
      opacities: { "france-geology": 0.2 },
      viewport: buildViewport({ bearing: 40 }),
    });
    expect(splitMapStyle(second).rootStyle).toEqual(splitMapStyle(first).rootStyle);
  });

  test("inserting the sources in any order gives the layer order of the style", () => {
    const style = buildStyle(["world-base", "world-geology", "france-sheets", "france-dips"]);
    const { rootStyle, sourceGroups } = splitMapStyle(style);
    const layerIds = rootStyle.layers.map(({ id }) => id);
    for (const { layer, beforeId = "" } of sourceGroups.reverse().flatMap(({ layers }) => layers)) {
      layerIds.splice(layerIds.indexOf(beforeId), 0, layer.id);
    }
    expect(layerIds).toEqual(style.layers.map(({ id }) => id));
  });
});

describe("the sprite", () => {
  test("has an image for every structure type at every dip", () => {
    const attitudes: StructureAttitude[] = [
      ...LINE_TYPES.map(
        (structureType) =>
          ({ kind: "line", structureType, isOverturned: false, trend: 5, plunge: 5 }) as const,
      ),
      ...PLANE_TYPES.flatMap((structureType) =>
        Array.from(
          { length: 182 },
          (_, index) =>
            ({
              kind: "plane",
              structureType,
              isOverturned: index > 90,
              dipDir: 10,
              dip: index % 91,
            }) as const,
        ),
      ),
    ];
    expect(attitudes.map(getSymbolImageId).filter((id) => !SPRITE_IMAGE_IDS.includes(id))).toEqual(
      [],
    );
  });

  test.each(["light", "dark"] as const)(
    "has every image that the %s style names",
    (colorScheme) => {
      const styleText = JSON.stringify(buildStyle(["world-base"], { colorScheme }));
      const matches = [...styleText.matchAll(/"(?:icon-image|fill-pattern)":"([^"]+)"/g)];
      expect(matches).toHaveLength(4);
      expect(SPRITE_IMAGE_IDS).toEqual(expect.arrayContaining(matches.map((match) => match[1])));
    },
  );
});
