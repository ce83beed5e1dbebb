import { expect, test } from "../fixtures";

test("the chart opens scrolled to the station's unit", async ({ page, preview }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/station/${stationId}/stratigraphy`);
  await expect(page.getByRole("radio", { name: /^Bajocian/, checked: true })).toBeInViewport({
    ratio: 1,
  });
});
