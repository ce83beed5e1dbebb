import type { Page } from "@playwright/test";
import { getButton } from "./actions";
import { expect } from "./fixtures";

/** A position as fractions of the width and height of the photo being annotated. */
export type PagePoint = [x: number, y: number];

/** From a station, takes `count` photos and returns to it. */
export async function takePhotos(page: Page, count: number) {
  await getButton(page, "Open camera").click();
  for (let shotNumber = 1; shotNumber <= count; shotNumber++) {
    await getButton(page, "Shutter").click();
    await expect(page.getByText(new RegExp(`· ${shotNumber} photos?$`))).toBeVisible();
  }
  await getButton(page, "Done").click();
}

/** Drags the mouse through `points`, in `stepCount` moves between two of them. */
export async function drawPath(page: Page, points: PagePoint[], stepCount = 4) {
  const box = await page.getByTestId("drawing-page").boundingBox();
  if (!box) throw new Error("drawing-page is not visible");
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, {
      steps: index === 0 ? 1 : stepCount,
    });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function selectDrawingOption(page: Page, name: string) {
  await page.getByRole("radio", { name }).click();
}

export async function addLabel(page: Page, point: PagePoint, text: string) {
  await selectDrawingOption(page, "Text");
  await drawPath(page, [point]);
  await page.getByLabel("Label text").fill(text);
  await getButton(page, "Add label").click();
}
