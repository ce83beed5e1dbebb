import { existsSync, readFileSync } from "node:fs";
import { getReferencePath } from "../../reference/referenceData";
import { expect, test } from "../fixtures";
import { JURA, openSampleMap, SEOUL } from "../mapDriver";

test("map states", async ({ page, preview }) => {
  const { map, projectId, stationId } = await openSampleMap(page, preview);
  async function captureMap(name: string) {
    await page.waitForTimeout(800);
    await map.waitUntilIdle();
    await preview.captureScreen(`map-${name}`);
  }

  await captureMap("stations");
  await map.jumpTo({ lat: 46.7105, lon: 5.559 }, 15, 35);
  await captureMap("turned");
  await map.jumpTo(JURA, 8.5);
  await map.changeLayers(async () => {
    await preview.captureScreen("map-layers");
    await page.getByRole("button", { name: "Map sheets" }).click();
    await page.getByRole("button", { name: "Published dips" }).click();
    await page.getByRole("button", { name: /^Offline areas/ }).scrollIntoViewIfNeeded();
    await preview.captureScreen("map-layers-overlays");
  });
  await captureMap("clusters");
  await map.jumpTo(SEOUL, 9);
  await captureMap("outside-france");
  await page.getByRole("button", { name: "Turn off" }).click();
  await page.getByRole("button", { name: "Turn off" }).click();
  await map.jumpTo({ lat: 46, lon: 9 }, 4.2);
  await captureMap("world-geology");
  await map.jumpTo(JURA, 12);
  await map.changeLayers(() => page.getByRole("radio", { name: /^World geology/ }).click());
  await captureMap("world-geology-close");
  await page.getByRole("button", { name: /^Map credits/ }).click();
  await preview.captureScreen("map-credits");

  await preview.openPath(`/project/${projectId}/map?goToStationId=${stationId}`);
  await captureMap("go-to");
  await preview.operatePanel((panel) => panel.getByLabel("Airplane mode").check());
  await captureMap("offline");
  await map.jumpTo({ lat: 30, lon: 10 }, 0.8);
  await captureMap("offline-world");

  await preview.openPath(`/station/${stationId}/pick-position`);
  await captureMap("pick-position");
});

test("layer forms", async ({ page, preview }) => {
  await preview.openPath("/layers");
  await preview.captureScreen("layers-list");
  await page.getByRole("button", { name: /^Plan IGN/ }).click();
  await page.getByRole("button", { name: "Load a test tile" }).click();
  await page.getByText(/The address works/).waitFor();
  await preview.captureScreen("layers-address");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: /^Add your own layer/ }).click();
  await page
    .getByLabel("Tile address", { exact: true })
    .fill("https://tiles.example.org/{z}/{x}.png");
  await page.getByRole("button", { name: "Add layer" }).click();
  await preview.captureScreen("layers-custom-error");
});

test("real world geology", async ({ page, preview }) => {
  test.skip(!process.env.REFERENCE_DATA_DIRECTORY, "The real tiles are reference data");
  await page.route(/tiles\.macrostrat\.org\/carto\//, async (route) => {
    const tilePath = getReferencePath(`maps/world/${route.request().url().split("/carto/")[1]}`);
    const body = existsSync(tilePath) ? readFileSync(tilePath) : "";
    await route.fulfill({ body, headers: { "Access-Control-Allow-Origin": "*" } });
  });
  const { map } = await openSampleMap(page, preview);
  await map.changeLayers(() => page.getByRole("radio", { name: /^World geology/ }).click());
  for (const [name, point, zoom] of [
    ["globe", { lat: 30, lon: 10 }, 1],
    ["alps", { lat: 45.5, lon: 7.5 }, 5.5],
    ["korea", SEOUL, 8],
  ] as const) {
    await map.jumpTo(point, zoom);
    await expect.poll(() => map.countFeatures("world-geology-units")).toBeGreaterThan(0);
    await map.waitUntilIdle();
    await preview.captureScreen(`map-real-${name}`);
  }
});
