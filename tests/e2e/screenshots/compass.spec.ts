import type { Page } from "@playwright/test";
import { getButton } from "../actions";
import { expect, test } from "../fixtures";

function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

async function selectOption(page: Page, name: string) {
  await page.getByRole("radio", { name, exact: true }).click();
}

async function waitForLock(page: Page) {
  await expect(page.getByText(/^Locked/)).toBeVisible();
}

test("compass", async ({ page, preview }) => {
  const { stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/station/${stationId}/compass`);
  await getButton(page, "Save").click();
  await waitForLock(page);
  await preview.captureScreen("compass-locked");

  await preview.operatePanel((panel) => panel.getByLabel("Bed dip direction (true °)").fill("241"));
  await expect(getButton(page, /^Save 2nd/)).toBeVisible();
  await preview.captureScreen("compass-two-readings");

  await selectOption(page, "Line");
  await waitForLock(page);
  await preview.captureScreen("compass-line");

  await selectOption(page, "Plane + line");
  await getButton(page, "Fault").click();
  await getButton(page, "Slickenline").click();
  await getButton(page, "Slip sense").click();
  await preview.captureScreen("compass-slip-sense");
  await selectOption(page, "Normal");
  await waitForLock(page);
  await preview.captureScreen("compass-plane-and-line");

  await getButton(page, "Compass help").click();
  await preview.captureScreen("compass-help");
  await getButton(page, "Close").click();

  await preview.operatePanel(async (panel) => {
    await panel.getByLabel("Tremor (°)").fill("4");
    await panel.getByLabel("Magnet nearby").check();
  });
  await selectOption(page, "Plane");
  await expect(page.getByText(/^Magnetic interference/)).toBeVisible();
  await preview.captureScreen("compass-interference");

  await preview.operatePanel((panel) => panel.getByLabel("Has a magnetometer").uncheck());
  await expect(page.getByText(/^Compass unavailable/)).toBeVisible();
  await preview.captureScreen("compass-no-magnetometer");

  await preview.operatePanel((panel) => panel.getByLabel("Motion sensors").selectOption("Silent"));
  await expect(page.getByRole("heading", { name: /^Compass unavailable/ })).toBeVisible();
  await preview.captureScreen("compass-no-signal");
});

test("manual entry and editing", async ({ page, preview }) => {
  const { stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/station/${stationId}/manual-entry`);
  await getField(page, "Dip direction").fill("118");
  await getField(page, "Dip").fill("95");
  await preview.captureScreen("manual-entry-error");

  await selectOption(page, "Text");
  await getField(page, "Attitude").fill("118/32SE");
  await preview.captureScreen("manual-entry-suggestion");
  await getField(page, "Attitude").fill("N45 30NO");
  await preview.captureScreen("manual-entry-text");
  await getButton(page, "Save").click();

  await selectOption(page, "Line");
  await selectOption(page, "Rake");
  await getField(page, "Rake angle").fill("40");
  await preview.captureScreen("manual-entry-rake");
  await getButton(page, "Save").click();

  await preview.openPath(`/station/${stationId}/compass`);
  await preview.operatePanel((panel) => panel.getByLabel("Poor calibration").check());
  await getButton(page, "Measure again").click();
  await getButton(page, "Save").click();

  await preview.openPath(`/station/${stationId}`);
  const markedRow = getButton(page, /magnetic interference$/).last();
  await markedRow.evaluate((row) => row.scrollIntoView({ block: "center" }));
  await preview.captureScreen("station-measurements");
  await markedRow.click();
  await preview.captureScreen("measurement-edit");
  await getButton(page, "Delete measurement").click();
  await preview.captureScreen("measurement-delete");
});
