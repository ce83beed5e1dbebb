import type { Route } from "@playwright/test";
import { getButton } from "../actions";
import { test } from "../fixtures";
import { importRockPhoto } from "../recognitionSteps";
import { captureAt, openSampleStation } from "./recognitionCapture";

test("photo recognition", async ({ page, preview }) => {
  await openSampleStation(preview);
  await importRockPhoto(page);
  await captureAt(page, preview, "No scale", "recognition-badge");
  await getButton(page, /^Photo \d+ of/)
    .last()
    .click();
  await captureAt(page, preview, "Looks like", "recognition-photo");
  await getButton(page, /^Looks like/).click();
  await preview.captureScreen("recognition-rocks");
  await getButton(page, /^Accept /)
    .last()
    .click();
  await preview.captureScreen("recognition-replace");
  await getButton(page, "Cancel").click();
  await page.getByRole("radio", { name: "Mineral" }).click();
  await getButton(page, /^Accept /)
    .first()
    .click();
  await getButton(page, /^Reject /)
    .last()
    .click();
  await preview.captureScreen("recognition-minerals");
});

test("a check that is running, then fails", async ({ page, preview }) => {
  await openSampleStation(preview);
  const modelRequest = new Promise<Route>((resolve) => page.route("**/*.tflite", resolve));
  await importRockPhoto(page);
  const route = await modelRequest;
  await getButton(page, /^Photo \d+ of/)
    .last()
    .click();
  await captureAt(page, preview, "Checking the photo", "recognition-checking");
  await route.abort();
  await captureAt(page, preview, "Check now", "recognition-failed");
});
