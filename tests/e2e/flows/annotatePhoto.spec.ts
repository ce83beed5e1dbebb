import sharp from "sharp";
import { getButton } from "../actions";
import { expect, test } from "../fixtures";
import { addLabel, drawPath, selectDrawingOption, takePhotos } from "../photoActions";

test("a photo is taken, annotated, reloaded and shared with its sketch", async ({
  page,
  preview,
}) => {
  const { stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/station/${stationId}`);
  await takePhotos(page, 2);

  await getButton(page, "Photo 1 of 2").click();
  await getButton(page, "Annotate").click();
  await selectDrawingOption(page, "Magenta");
  await getButton(page, "Width: Medium").click();
  await drawPath(page, [
    [0.2, 0.5],
    [0.8, 0.5],
  ]);
  await addLabel(page, [0.5, 0.8], "Fault");
  await getButton(page, "Done").click();
  await expect(page.getByTestId("photo-pager").getByTestId("shape-text")).toBeVisible();

  await preview.openPath(new URL(page.url()).pathname);
  await expect(page.getByTestId("shape-stroke")).toHaveCount(1);
  await getButton(page, "Share").click();
  const download = page.waitForEvent("download");
  await getButton(page, "Share image").click();

  const { data, info } = await sharp(await (await download).path())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const getPixel = (x: number, y: number) => {
    const offset =
      (Math.round(y * info.height) * info.width + Math.round(x * info.width)) * info.channels;
    const [red = 0, green = 0, blue = 0] = data.subarray(offset, offset + 3);
    return { red, green, blue };
  };
  const ink = getPixel(0.5, 0.5);
  const sky = getPixel(0.5, 0.02);
  expect(ink.red - ink.green).toBeGreaterThan(150);
  expect(sky.blue - sky.red).toBeGreaterThan(30);
});
