import { getButton } from "../actions";
import { expect, test } from "../fixtures";
import { ANALYSIS_TIMEOUT_MS, importRockPhoto } from "../recognitionSteps";

test("acceptance check 8: the real model flags a rock without a scale in airplane mode", async ({
  page,
  preview,
}) => {
  await preview.openPath();
  await getButton(page, "New project").click();
  await page.getByLabel("Name").fill("Jura");
  await getButton(page, "Create project").click();
  await getButton(page, "New station").click();
  await preview.operatePanel((panel) => panel.getByLabel("Airplane mode").check());
  const remoteUrls: string[] = [];
  const previewOrigin = new URL(page.url()).origin;
  page.on("request", (request) => {
    if (new URL(request.url()).origin !== previewOrigin && request.url().startsWith("http"))
      remoteUrls.push(request.url());
  });

  await importRockPhoto(page);

  await expect(page.getByText("No scale")).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
  expect(remoteUrls).toEqual([]);
  await getButton(page, "No scale, dismiss").click();
  await expect(page.getByText("No scale")).toBeHidden();
});
