import { expect, test } from "../fixtures";
import { JURA, openSampleMap, SEOUL } from "../mapDriver";

test("each kind of layer is drawn", async ({ page, preview }) => {
  // Every tile is generated on request and drawn without a GPU.
  test.slow();
  const { map } = await openSampleMap(page, preview);
  await map.jumpTo(JURA, 12);

  async function expectRasterChange(name: string, action: () => Promise<unknown>) {
    await test.step(name, async () => {
      const previousPixels = await map.readPixels();
      await map.changeLayers(action);
      // A label or the blue dot changes a few samples; a raster layer changes a large share.
      const countChanges = async () =>
        (await map.readPixels()).filter((value, index) => value !== previousPixels[index]).length;
      await expect.poll(countChanges).toBeGreaterThan(previousPixels.length / 5);
    });
  }
  async function expectFeatures(layerId: string) {
    await expect.poll(() => map.countFeatures(layerId), { message: layerId }).toBeGreaterThan(0);
  }
  const chooseLayer = (name: RegExp) => () => page.getByRole("radio", { name }).click();

  await expectFeatures("world-base-major-road");
  await expectRasterChange("WMTS scan, hidden", chooseLayer(/^Geological map of France/));
  await expectRasterChange("WMTS base map", chooseLayer(/^Aerial/));
  await expectRasterChange("WMS layer", chooseLayer(/^Lithology of France/));

  await map.changeLayers(async () => {
    await chooseLayer(/^World$/)();
    await chooseLayer(/^World geology/)();
    await page.getByRole("button", { name: "Map sheets" }).click();
  });
  await expectFeatures("world-geology-units");
  await map.jumpTo(JURA, 9);
  await expectFeatures("sheet-label");

  await test.step("Korea has geology at field zoom through a coarser band", async () => {
    await map.jumpTo(SEOUL, 13);
    await expectFeatures("world-geology-units");
  });

  await test.step("the choices survive a restart", async () => {
    await map.jumpTo(JURA, 12);
    await preview.openPath(new URL(page.url()).pathname);
    await expect(page.getByRole("button", { name: "Layers, World geology" })).toBeVisible();
  });
});
