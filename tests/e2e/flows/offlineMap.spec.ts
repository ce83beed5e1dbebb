import type { Page } from "@playwright/test";
import sharp from "sharp";
import { expect, test } from "../fixtures";
import { openSampleMap } from "../mapDriver";
import { pressButton, setAirplaneMode, waitForStatus } from "../offlineAreas";

/** In the Jura, away from the sample stations and the current position. */
const AREA_CENTER = { lat: 46.6, lon: 5.75 };
const AREA_CAMERA_ZOOM = 12;
/** A square of the map that no control covers. */
const SAMPLE_CLIP = { x: 120, y: 300, width: 150, height: 150 };
/** The red, green and blue of the grid's squares, #E2E5E9. */
const GRID_COLOR = [0xe2, 0xe5, 0xe9];

/** Tells what the middle of the map shows from its pixels. */
async function classifyMapPixels(page: Page) {
  const screenshot = await page.screenshot({ clip: SAMPLE_CLIP });
  const bytes = await sharp(screenshot).removeAlpha().raw().toBuffer();
  const pixels = Array.from({ length: bytes.length / 3 }, (_, index) => [
    ...bytes.subarray(3 * index, 3 * index + 3),
  ]);
  const getShare = (predicate: (pixel: number[]) => boolean) =>
    pixels.filter(predicate).length / pixels.length;
  const coloredShare = getShare((pixel) => Math.max(...pixel) - Math.min(...pixel) > 24);
  const squareShare = getShare((pixel) =>
    pixel.every((value, index) => value === GRID_COLOR[index]),
  );
  if (coloredShare > 0.5 && squareShare < 0.01) return "geology";
  return coloredShare === 0 && squareShare > 0.7 && squareShare < 1 ? "grid" : "other";
}

async function panMap(page: Page, distance: number) {
  await page.mouse.move(250, 380);
  await page.mouse.down();
  await page.mouse.move(250 - distance, 380, { steps: 5 });
  await page.mouse.up();
}

test("a saved area draws in airplane mode, and the grey grid shows outside it", async ({
  page,
  preview,
}) => {
  const { map, projectId } = await openSampleMap(page, preview);
  await map.jumpTo(AREA_CENTER, AREA_CAMERA_ZOOM);

  await test.step("download zooms 10 to 14", async () => {
    await pressButton(page, "Download area");
    await pressButton(page, "Decrease to zoom");
    await pressButton(page, "Decrease to zoom");
    await pressButton(page, "Download");
    await waitForStatus(page, "Ready offline");
  });

  await test.step("after a restart it draws with no request, though online", async () => {
    const tileUrls: string[] = [];
    page.on("request", (request) => {
      if (/geopf|openfreemap|macrostrat/.test(request.url())) tileUrls.push(request.url());
    });
    await preview.openPath(`/project/${projectId}/map`);
    await expect.poll(() => classifyMapPixels(page)).toBe("geology");
    await expect(page.getByText("Saved offline")).toBeVisible();
    expect(tileUrls).toEqual([]);
  });

  await test.step("offline, it draws at a zoom that was never viewed", async () => {
    await setAirplaneMode(preview, true);
    await map.jumpTo(AREA_CENTER, 13);
    await panMap(page, 40);
    await expect.poll(() => classifyMapPixels(page)).toBe("geology");
  });

  await test.step("outside it the grey grid shows", async () => {
    await map.jumpTo({ lat: 46.6, lon: 5.83 }, 13);
    await expect.poll(() => classifyMapPixels(page)).toBe("grid");
    await expect(page.getByText("Not saved")).toBeVisible();
  });

  await test.step("past its finest zoom it is enlarged", async () => {
    await map.jumpTo(AREA_CENTER, 16);
    await expect.poll(() => classifyMapPixels(page)).toBe("geology");
  });
});
