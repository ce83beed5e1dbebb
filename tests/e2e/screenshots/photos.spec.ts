import { expect, test } from "../fixtures";
import { addLabel, drawPath, getButton, selectDrawingOption, takePhotos } from "../photoActions";

test("photos", async ({ page, preview }) => {
  const { stationId } = await preview.loadSampleNotebook();
  await preview.open(`/station/${stationId}`);
  await takePhotos(page, 2);

  await getButton(page, "Photo 1 of 2").click();
  await getButton(page, "Annotate").click();
  await drawPath(page, [
    [0.05, 0.5],
    [0.25, 0.44],
    [0.45, 0.52],
    [0.6, 0.62],
    [0.9, 0.56],
  ]);
  await selectDrawingOption(page, "Red");
  await selectDrawingOption(page, "Arrow");
  await drawPath(page, [
    [0.58, 0.36],
    [0.64, 0.54],
  ]);
  await selectDrawingOption(page, "White");
  await addLabel(page, [0.7, 0.3], "Normal fault");
  await preview.capture("photo-annotate");
  await getButton(page, "Done").click();
  await getButton(page, "Add a caption").click();
  await page
    .getByLabel("Caption", { exact: true })
    .fill("Folded limestone and marl, looking north-east");
  await preview.capture("photo-caption");
  await getButton(page, "Save caption").click();
  await preview.capture("photo-viewer");
  await getButton(page, "Share").click();
  await expect(getButton(page, "Share image")).toBeEnabled();
  await preview.capture("photo-share");
  await getButton(page, "Close").click();
  await getButton(page, "Delete photo").click();
  await preview.capture("photo-delete");
  await getButton(page, "Cancel").click();
  await getButton(page, "Back").click();

  await getButton(page, "New sketch").click();
  for (const y of [0.4, 0.5, 0.6]) {
    await drawPath(page, [
      [0.1, y + 0.1],
      [0.3, y - 0.1],
      [0.5, y],
      [0.7, y + 0.1],
      [0.9, y],
    ]);
  }
  await addLabel(page, [0.3, 0.2], "Anticline");
  await preview.capture("photo-sketch");
  await getButton(page, "Done").click();
  await getButton(page, "New sketch").scrollIntoViewIfNeeded();
  await preview.capture("photo-grid");

  await getButton(page, "Open camera").click();
  await preview.capture("camera");
  await preview.control((panel) => panel.getByLabel("Storage full").check());
  await getButton(page, "Shutter").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await preview.capture("camera-storage-full");
  await getButton(page, "Done").click();

  await preview.control((panel) => panel.getByLabel("Camera in use by another app").check());
  await getButton(page, "Open camera").click();
  await preview.capture("camera-unavailable");
  await getButton(page, "Back").click();
  await preview.control((panel) => panel.getByLabel("Camera permission").selectOption("denied"));
  await getButton(page, "Open camera").click();
  await preview.capture("camera-denied");

  await page.evaluate(() => void indexedDB.deleteDatabase("pendage-files"));
  await preview.open(`/station/${stationId}`);
  await getButton(page, "New sketch").scrollIntoViewIfNeeded();
  await preview.capture("photo-grid-missing");
  await getButton(page, /^Photo 1 of/).click();
  await preview.capture("photo-missing");
  await getButton(page, "Annotate").click();
  await preview.capture("photo-sketch-missing");
});
