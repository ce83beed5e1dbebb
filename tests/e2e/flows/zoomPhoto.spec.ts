import type { Page } from "@playwright/test";
import { getButton } from "../actions";
import { expect, test } from "../fixtures";
import { drawPath } from "../photoActions";

test.use({ hasTouch: true });

/** Spreads two fingers from 80 to 240 points apart, around the middle of the screen. */
async function spreadFingers(page: Page) {
  const session = await page.context().newCDPSession(page);
  for (let offset = 40; offset <= 120; offset += 10) {
    await session.send("Input.dispatchTouchEvent", {
      type: offset === 40 ? "touchStart" : "touchMove",
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 195 + side * offset, y: 380 })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("two fingers zoom a sketch without drawing, and strokes stay in image coordinates", async ({
  page,
  preview,
}) => {
  const { stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/station/${stationId}`);
  await getButton(page, "New sketch").click();
  const drawingPage = page.getByTestId("drawing-page");
  await expect(drawingPage).toBeVisible();

  await spreadFingers(page);
  await expect.poll(async () => (await drawingPage.boundingBox())?.width).toBeGreaterThan(600);
  await expect(page.getByTestId("shape-stroke")).toHaveCount(0);

  await drawPath(page, [
    [0.45, 0.5],
    [0.55, 0.55],
  ]);
  const path = (await page.getByTestId("shape-stroke").getAttribute("d")) ?? "";
  const [x, y] = path.split(/[MQ ]/).slice(1).map(Number);
  // The page is 1536 by 2048 pixels.
  expect([x, y]).toEqual([expect.closeTo(0.45 * 1536, -1), expect.closeTo(0.5 * 2048, -1)]);
});
