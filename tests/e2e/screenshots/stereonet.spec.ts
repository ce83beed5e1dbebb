import { expect, test } from "../fixtures";

test("stereonet", async ({ page, preview }) => {
  const pressButton = (name: string | RegExp) =>
    page.getByRole("button", { name, exact: true }).click();
  const { projectId } = await preview.loadSampleNotebook();
  await preview.openPath(`/project/${projectId}/stereonet`);
  await preview.captureScreen("stereonet");

  await page.getByRole("radio", { name: "Mean" }).click();
  await page.getByText("Lineation", { exact: true }).scrollIntoViewIfNeeded();
  await preview.captureScreen("stereonet-means");

  await pressButton(/^Filter by station/);
  await preview.captureScreen("stereonet-station-filter");
  await pressButton("Done");
  await pressButton(/^Filter by type/);
  await page.getByRole("checkbox", { name: /^Bedding/ }).click();
  await preview.captureScreen("stereonet-type-filter");
  await pressButton("Done");

  await pressButton("Contours");
  await page.getByRole("radio", { name: "Fold axis" }).click();
  await preview.captureScreen("stereonet-fold-axis");

  await pressButton("Share figure");
  await preview.captureScreen("stereonet-share");
  await pressButton("Close");

  const net = page.getByRole("img", { name: "Stereonet plot" });
  const { width = 0 } = (await net.boundingBox()) ?? {};
  await net.click({ position: { x: 0.27 * width, y: 0.64 * width } });
  await expect(page.getByRole("button", { name: "Open station" })).toBeVisible();
  await preview.captureScreen("stereonet-reading");
  await pressButton("Close");

  await pressButton("Rose");
  await preview.captureScreen("stereonet-rose");
});

test("stereonet of one station", async ({ page, preview }) => {
  const { projectId, stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/project/${projectId}/stereonet?stationId=${stationId}`);
  await page.getByRole("button", { name: /^Schmidt net/ }).click();
  await page.getByRole("radio", { name: "Mean" }).click();
  await preview.captureScreen("stereonet-station-wulff");
});

test("empty stereonet", async ({ page, preview }) => {
  const { projectId } = await preview.generateProject(0);
  await preview.openPath(`/project/${projectId}/stereonet`);
  await expect(page.getByText("Nothing to plot yet")).toBeVisible();
  await preview.captureScreen("stereonet-empty");
});
