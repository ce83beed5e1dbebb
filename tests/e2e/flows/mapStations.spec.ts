import { expect, test } from "../fixtures";
import { JURA, openSampleMap } from "../mapDriver";

test("stations cluster far out, show their symbols close in, and open on a tap", async ({
  page,
  preview,
}) => {
  const { map } = await openSampleMap(page, preview);
  await map.jumpTo(JURA, 7);
  await expect.poll(() => map.countFeatures("station-cluster")).toBeGreaterThan(0);

  await page.getByRole("button", { name: "Show all stations" }).click();
  await expect.poll(() => map.countFeatures("station-plane-symbol")).toBeGreaterThan(0);
  await expect.poll(() => map.countFeatures("station-dipLabel")).toBeGreaterThan(0);
  await map.waitUntilIdle();

  await map.clickFeature("station-marker");
  await expect(page).toHaveURL(/\/station\//);
});
