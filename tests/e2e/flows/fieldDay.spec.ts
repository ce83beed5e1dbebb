import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { createProject, deleteProject, exportToPath, getButton } from "../actions";
import { chooseBackup } from "../exportActions";
import { expect, test, type Preview } from "../fixtures";
import { createMapDriver } from "../mapDriver";
import { setAirplaneMode, waitForStatus } from "../offlineAreas";
import { drawPath, takePhotos } from "../photoActions";

const PROJECT_NAME = "Château-Chalon";
const STATION_COUNT = 10;
const START_POSITION = { lat: 46.71034, lon: 5.55725 };
/** About 56 m. */
const LATITUDE_STEP = 0.0005;

async function describeFirstOutcrop(page: Page) {
  await getButton(page, "Choose lithology").click();
  await getButton(page, "Dolostone").click();
  await getButton(page, "Choose stratigraphy").click();
  await page.getByLabel("Name or age in Ma").fill("Norian");
  await page.getByRole("radio", { name: /^Norian/ }).click();
  await getButton(page, "Use Norian").click();
  await takePhotos(page, 1);
  await getButton(page, "New sketch").click();
  await drawPath(page, [
    [0.2, 0.3],
    [0.8, 0.6],
  ]);
  await getButton(page, "Done").click();
}

async function recordStation(page: Page, preview: Preview, index: number) {
  const lat = (START_POSITION.lat + index * LATITUDE_STEP).toFixed(5);
  await preview.operatePanel((panel) => panel.getByLabel("Latitude").fill(lat));
  await getButton(page, "New station").click();
  await expect(page.getByLabel(`Latitude ${lat}° N`)).toBeVisible();

  await getButton(page, "Measure").click();
  await getButton(page, "Save").click();
  await expect(page.getByText(/· 1 saved$/)).toBeVisible();
  await getButton(page, "Back").click();

  if (index === 0) await describeFirstOutcrop(page);
  else await getButton(page, /^Same rock as/).click();
  await page.getByLabel("Notes", { exact: true }).fill(`Banc n° ${index + 1}`);
  await getButton(page, "Save").click();
}

test("a field day, from the checklist to a restored backup", async ({ page, preview }) => {
  test.slow();
  const map = createMapDriver(page);
  await preview.openPath();

  await test.step("pack with the checklist", async () => {
    await getButton(page, "Checklist").click();
    await getButton(page, "Add suggested gear").click();
    await page.getByRole("checkbox", { name: /hammer/i }).click();
    await expect(page.getByRole("checkbox", { name: /hammer/i })).toBeChecked();
    await getButton(page, "Back").click();
  });

  await test.step("download the area and go offline", async () => {
    await createProject(page, PROJECT_NAME);
    await page.getByRole("tab", { name: "Map" }).click();
    await map.waitUntilIdle();
    await map.jumpTo(START_POSITION, 14);
    await getButton(page, "Download area").click();
    await getButton(page, "Download").click();
    await waitForStatus(page, "Ready offline");
    await getButton(page, "Done").click();
    await setAirplaneMode(preview, true);
    await page.getByRole("tab", { name: "Stations" }).click();
  });

  await test.step("record ten stations", async () => {
    for (let index = 0; index < STATION_COUNT; index++) await recordStation(page, preview, index);
    await expect(page.getByText("10 stations · 10 measurements")).toBeVisible();
  });

  await test.step("find the first one again, by map and by AR", async () => {
    await page.getByLabel("Search stations").fill("ST-001");
    await getButton(page, /^ST-001/).click();
    await getButton(page, "Go to").click();
    // Nine steps of 0.0005° of latitude are 500 m.
    await expect(page.getByText("500 m · 180° S")).toBeVisible();
    await getButton(page, "View stations in AR").click();
    await preview.operatePanel((panel) => panel.getByLabel("Camera heading").fill("180"));
    await expect(page.getByTestId("ar-label-ST-001")).toContainText("500 m");
    await getButton(page, "Back").click();
  });

  await test.step("read the net", async () => {
    await page.getByRole("tab", { name: "Stereonet" }).click();
    await page.getByRole("radio", { name: "Mean" }).click();
    await expect(page.getByLabel("n 10", { exact: true })).toBeVisible();
  });

  const backupPath = await test.step("export every format", async () => {
    await getButton(page, "Project menu").click();
    await getButton(page, "Export").click();
    for (const format of ["CSV", "GeoJSON", "GPX", "KML"]) {
      expect(readFileSync(await exportToPath(page, format), "utf8")).toContain("Banc n° 10");
    }
    expect(readFileSync(await exportToPath(page, "PDF"), "latin1")).toMatch(/^%PDF/);
    return exportToPath(page, "ZIP");
  });

  await test.step("delete the project and restore it", async () => {
    await getButton(page, "Back").click();
    await getButton(page, "Back").click();
    await deleteProject(page, PROJECT_NAME);
    await getButton(page, "Restore from ZIP").click();
    await chooseBackup(page, backupPath);
    await getButton(page, /^Restore with/).click();
    await getButton(page, "Go to projects").click();
    await getButton(page, new RegExp(`^${PROJECT_NAME}, 10 stations`)).click();
    await page.getByLabel("Search stations").fill("ST-001");
    await expect(
      getButton(page, /^ST-001, Dolostone · Norian, .*1 measurement, 2 photos$/),
    ).toBeVisible();
  });
});
