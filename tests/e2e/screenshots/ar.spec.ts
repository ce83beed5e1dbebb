import type { Locator } from "@playwright/test";
import { expect, test } from "../fixtures";

const LABEL_MOTION_MS = 3000;

test("AR view", async ({ page, preview }) => {
  async function captureState(
    name: string,
    text: string | RegExp,
    action: (panel: Locator) => Promise<unknown>,
  ) {
    await preview.operatePanel(action);
    await expect(page.locator(".phone").getByText(text).last()).toBeVisible();
    await page.waitForTimeout(LABEL_MOTION_MS);
    await preview.captureScreen(name);
  }

  const { projectId, stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/ar/${projectId}?stationId=${stationId}`);
  await captureState("ar", /^ST-014 /, (panel) => panel.getByLabel("Camera heading").fill("340"));
  await captureState("ar-many", /^ST-014 /, (panel) =>
    panel.getByLabel("Camera heading").fill("190"),
  );
  await captureState("ar-here", "You are here", (panel) =>
    panel.getByLabel("Accuracy (m)").fill("180"),
  );
  await captureState("ar-no-magnetometer", "Compass unavailable", (panel) =>
    panel.getByLabel("Has a magnetometer").click(),
  );
  await captureState("ar-out-of-range", "No stations within 2 km", async (panel) => {
    await panel.getByLabel("Has a magnetometer").click();
    await panel.getByLabel("Accuracy (m)").fill("4");
    await panel.getByLabel("Latitude").fill("46.6");
  });
  await captureState("ar-location-denied", "Location access is off", async (panel) => {
    await panel.getByLabel("Location permission").selectOption("blocked");
  });
  await captureState("ar-no-fix", "Finding your position", async (panel) => {
    await panel.getByLabel("GPS fix").uncheck();
    await panel.getByLabel("Location permission").selectOption("granted");
  });

  await preview.openPath(`/station/${stationId}`);
  await preview.operatePanel((panel) =>
    panel.getByLabel("Camera permission").selectOption("blocked"),
  );
  await page.getByRole("button", { name: "Find in the AR view" }).click();
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await preview.captureScreen("ar-camera-denied");
});
