import { getButton } from "../actions";
import { expect, test } from "../fixtures";
import { addLabel, drawPath, selectDrawingOption, takePhotos } from "../photoActions";

test("photos", async ({ page, preview }) => {
  const { stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/station/${stationId}`);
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
  await preview.captureScreen("photo-annotate");
  await getButton(page, "Done").click();
  await getButton(page, "Add a caption").click();
  await page
    .getByLabel("Caption", { exact: true })
    .fill("Folded limestone and marl, looking north-east");
  await preview.captureScreen("photo-caption");
  await getButton(page, "Save caption").click();
  await preview.captureScreen("photo-viewer");
  await getButton(page, "Share").click();
  await expect(getButton(page, "Share image")).toBeEnabled();
  await preview.captureScreen("photo-share");
  await getButton(page, "Close").click();
  await getButton(page, "Delete photo").click();
  await preview.captureScreen("photo-delete");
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
  await preview.captureScreen("photo-sketch");
  await getButton(page, "Done").click();
  await getButton(page, "New sketch").scrollIntoViewIfNeeded();
  await preview.captureScreen("photo-grid");

  await getButton(page, "Open camera").click();
  await preview.captureScreen("camera");
  await preview.operatePanel((panel) => panel.getByLabel("Storage full").check());
  await getButton(page, "Shutter").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await preview.captureScreen("camera-storage-full");
  await getButton(page, "Done").click();

  await preview.operatePanel((panel) => panel.getByLabel("Camera in use by another app").check());
  await getButton(page, "Open camera").click();
  await preview.captureScreen("camera-unavailable");
  await getButton(page, "Back").click();
  await preview.operatePanel((panel) =>
    panel.getByLabel("Camera permission").selectOption("denied"),
  );
  await getButton(page, "Open camera").click();
  await preview.captureScreen("camera-denied");

  await page.evaluate(() => void indexedDB.deleteDatabase("pendage-files"));
  await preview.openPath(`/station/${stationId}`);
  await getButton(page, "New sketch").scrollIntoViewIfNeeded();
  await preview.captureScreen("photo-grid-missing");
  await getButton(page, /^Photo 1 of/).click();
  await preview.captureScreen("photo-missing");
  await getButton(page, "Annotate").click();
  await preview.captureScreen("photo-sketch-missing");
});
