import { expect, test } from "../fixtures";

const TAP_POSITION = { x: 40, y: 130 };

test("reading the map", async ({ page, preview }) => {
  const { projectId } = await preview.loadSampleNotebook();
  await preview.openPath(`/project/${projectId}/map`);
  await page.getByRole("button", { name: "Legend" }).click();
  await expect(page.getByText(/youngest first/)).toBeVisible();
  await preview.captureScreen("map-legend");
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByTestId("map-view").click({ position: TAP_POSITION });
  await expect(page.getByText("Lithology", { exact: true })).toBeVisible();
  await preview.captureScreen("map-point");
  await page.getByText(/^World geology ©/).scrollIntoViewIfNeeded();
  await preview.captureScreen("map-point-source");
});

test("reading the map offline", async ({ page, preview }) => {
  const { projectId } = await preview.loadSampleNotebook();
  await preview.openPath(`/project/${projectId}/map`);
  await preview.operatePanel((panel) => panel.getByLabel("Airplane mode").check());
  await page.getByTestId("map-view").click({ position: TAP_POSITION });
  await expect(page.getByText(/^World geology is not saved/)).toBeVisible();
  await preview.captureScreen("map-point-offline");
});
