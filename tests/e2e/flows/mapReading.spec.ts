import { expect, test } from "../fixtures";

test("a geologist reads a unit on the map and starts a station there", async ({
  page,
  preview,
}) => {
  const { projectId } = await preview.loadSampleNotebook();
  await preview.openPath(`/project/${projectId}/map`);
  await page.getByTestId("map-view").click({ position: { x: 40, y: 130 } });

  await expect(page.getByRole("img", { name: /^Time bar/ })).toBeVisible();
  await expect(page.getByText("Sheet 581 · Lons-le-Saunier")).toBeVisible();

  await page.getByRole("button", { name: "New station here" }).click();
  await expect(page.getByRole("heading", { name: /ST-015/ })).toBeVisible();
});
