import type { Page } from "@playwright/test";
import { expect, test } from "../fixtures";
import { createMapDriver, openSampleMap } from "../mapDriver";
import { pressButton, setAirplaneMode, waitForStatus } from "../offlineAreas";

async function startDownload(page: Page, center: { lat: number; lon: number }) {
  await createMapDriver(page).jumpTo(center, 13.5);
  await pressButton(page, "Download area");
  await pressButton(page, "Download");
}

test("offline areas", async ({ page, preview }) => {
  await preview.openPath("/offline-areas");
  await preview.captureScreen("offline-areas-empty");

  const { map } = await openSampleMap(page, preview);
  await map.jumpTo({ lat: 46.7, lon: 5.56 }, 6);
  await pressButton(page, "Download area");
  await preview.captureScreen("offline-download-refused");
  await map.jumpTo({ lat: 46.7, lon: 5.56 }, 13.5);
  await preview.captureScreen("offline-download");
  await pressButton(page, "Download");
  await expect(page.getByRole("progressbar")).not.toHaveAttribute("aria-valuenow", "0");
  await preview.captureScreen("offline-download-progress");
  await waitForStatus(page, "Ready offline");
  await preview.captureScreen("offline-download-done");
  await pressButton(page, "Done");

  await startDownload(page, { lat: 46.9, lon: 5.77 });
  await expect(page.getByRole("progressbar")).not.toHaveAttribute("aria-valuenow", "0");
  await pressButton(page, "Pause");
  await preview.captureScreen("offline-download-paused");
  await pressButton(page, "Close");

  await preview.operatePanel((panel) =>
    panel.getByLabel("Tile server failure").selectOption("loginPage"),
  );
  await startDownload(page, { lat: 45.92, lon: 6.87 });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await preview.captureScreen("offline-download-failed");
  await pressButton(page, "Close");

  await preview.operatePanel((panel) =>
    panel.getByLabel("Tile server failure").selectOption("rateLimited"),
  );
  await startDownload(page, { lat: 45.77, lon: 2.96 });
  await expect(page.getByText(/asked for a break/)).toBeVisible();
  await preview.captureScreen("offline-download-rate-limited");
  await pressButton(page, "Close");

  await setAirplaneMode(preview, true);
  await map.jumpTo({ lat: 46.704, lon: 5.566 }, 13.5);
  await preview.captureScreen("offline-map-edge");
  await pressButton(page, "Download area");
  await preview.captureScreen("offline-download-offline");
  await pressButton(page, "Close");
  await pressButton(page, /open offline areas/);
  await preview.captureScreen("offline-areas");
  await page.getByRole("button", { name: /^Get the world overview/ }).scrollIntoViewIfNeeded();
  await preview.captureScreen("offline-areas-end");
  await pressButton(page, /^Rename/);
  await preview.captureScreen("offline-rename");
  await pressButton(page, "Close");
  await pressButton(page, /^Delete /);
  await preview.captureScreen("offline-delete");
  await pressButton(page, "Keep");
  await pressButton(page, /on map$/);
  await map.waitUntilIdle();
  await preview.captureScreen("offline-area-map");
});
