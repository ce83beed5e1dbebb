import { readFile } from "node:fs/promises";
import { expect, test } from "../fixtures";

test("a geologist finds the fold axis of the bedding, shares it and opens a reading", async ({
  page,
  preview,
}) => {
  const { projectId } = await preview.loadSampleNotebook();
  await preview.openPath(`/project/${projectId}/stereonet`);
  await page.getByRole("button", { name: /^Filter by type/ }).click();
  await page.getByRole("checkbox", { name: /^Bedding/ }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("radio", { name: "Fold axis" }).click();
  // The sample's limbs, 062/48 and 182/44, meet along 124/27.
  await expect(page.getByLabel(/^Trend\/plunge 1[123]\d\/[23]\d$/)).toBeVisible();

  await page.getByRole("button", { name: "Share figure" }).click();
  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share PNG" }).click();
  const image = await readFile(await (await downloadPromise).path());
  expect(image.toString("latin1", 1, 4)).toBe("PNG");

  // The poles of the first limb plot around 242/42.
  const net = page.getByRole("img", { name: "Stereonet plot" });
  const { width = 0 } = (await net.boundingBox()) ?? {};
  await net.click({ position: { x: 0.27 * width, y: 0.64 * width } });
  await page.getByRole("button", { name: "Open station" }).click();
  await expect(page).toHaveURL(/\/station\//);
});
