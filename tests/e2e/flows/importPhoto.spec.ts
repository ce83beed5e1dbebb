import sharp from "sharp";
import { getButton } from "../actions";
import { expect, test } from "../fixtures";

test("an imported photo is upright, and can be deleted", async ({ page, preview }) => {
  // Stored as landscape, with the EXIF orientation of a phone held upright.
  const buffer = await sharp({
    create: { width: 800, height: 400, channels: 3, background: "tan" },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/station/${stationId}`);

  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Import photos").click();
  await (await fileChooser).setFiles({ name: "outcrop.jpg", mimeType: "image/jpeg", buffer });
  await getButton(page, "Photo 1 of 1").click();
  await expect(page.getByTestId("photo-pager").locator("img").last()).toHaveJSProperty(
    "naturalHeight",
    800,
  );

  await getButton(page, "Delete photo").click();
  await getButton(page, "Delete").click();
  await expect(getButton(page, "Import photos")).toBeVisible();
  await expect(getButton(page, "Photo 1 of 1")).toHaveCount(0);
});
