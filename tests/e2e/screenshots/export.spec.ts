import { chooseBackup, exportFormat } from "../exportActions";
import { expect, test } from "../fixtures";

test("export", async ({ page, preview }) => {
  const { projectId } = await preview.loadSampleNotebook();
  await preview.openPath(`/export/${projectId}`);
  await preview.captureScreen("export");

  await page.getByRole("radio", { name: /^Selected stations/ }).click();
  await page.getByRole("checkbox", { name: /^ST-014/ }).click();
  await page.getByRole("checkbox", { name: /^ST-013/ }).click();
  await preview.captureScreen("export-selection");
  await page.getByRole("button", { name: "Use 2 stations" }).click();
  await page.getByRole("radio", { name: /^GeoJSON/ }).click();
  await preview.captureScreen("export-geojson");

  const download = exportFormat(page, "PDF");
  await expect(page.getByText("Preparing the export")).toBeVisible();
  await preview.captureScreen("export-progress");
  await download;
  await preview.captureScreen("export-ready");
  await page.getByRole("button", { name: "Done" }).click();

  await preview.operatePanel((panel) => panel.getByLabel("Storage full").check());
  await page.getByRole("button", { name: "Export PDF" }).click();
  await preview.captureScreen("export-failed");
});

test("backup and restore", async ({ page, preview }) => {
  await preview.loadSampleNotebook();
  await preview.openPath("/settings");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /^Back up notebook/ }).click();
  const backupPath = await (await download).path();
  await page.getByRole("button", { name: "I have saved it" }).click();
  await preview.captureScreen("backup-settings");

  await page.getByRole("button", { name: /^Restore from ZIP/ }).click();
  await preview.captureScreen("restore");
  await chooseBackup(page, "package.json");
  await preview.captureScreen("restore-refused");
  await chooseBackup(page, backupPath);
  await page.getByRole("radio", { name: /^Replace/ }).click();
  await preview.captureScreen("restore-choice");
  await page.getByRole("button", { name: "Restore with Replace" }).click();
  await preview.captureScreen("restore-confirm");
  await page.getByRole("button", { name: "Replace", exact: true }).click();
  await expect(page.getByRole("button", { name: "Go to projects" })).toBeVisible();
  await preview.captureScreen("restore-done");
});
