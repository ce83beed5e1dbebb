import { createProject, getButton } from "../actions";
import { test } from "../fixtures";
import { fillProviderForm, importRockPhoto, saveAssistantKey } from "../recognitionSteps";
import { captureAt, openSampleStation, selectInPanel } from "./recognitionCapture";

test("assistant", async ({ page, preview }) => {
  await openSampleStation(preview);
  await captureAt(page, preview, /^Optional. Off/, "assistant-off");
  await saveAssistantKey(page);
  await preview.operatePanel((panel) => panel.getByLabel("Airplane mode").check());
  await captureAt(page, preview, "Needs connection", "assistant-offline");
  await preview.operatePanel((panel) => panel.getByLabel("Airplane mode").uncheck());
  await importRockPhoto(page);
  await getButton(page, "Enrich description").click();
  await preview.captureScreen("assistant-preview");
  await page.getByRole("checkbox", { name: /^Position/ }).click();
  await page.getByRole("checkbox", { name: "Send photo 1" }).click();
  await captureAt(page, preview, /^Reduced to/, "assistant-preview-photo");

  await selectInPanel(preview, "Provider's answer", "timeout");
  await getButton(page, "Confirm").click();
  await preview.captureScreen("assistant-sending");
  await getButton(page, "Cancel").click();
  await selectInPanel(preview, "Provider's answer", "401");
  await getButton(page, "Confirm").click();
  await captureAt(page, preview, "Key refused", "assistant-refused");
  for (const [behavior, title] of [
    ["429", "Limit reached"],
    ["500", "Provider unavailable"],
    ["unreadable", "Unreadable reply"],
    ["timeout", "No answer in 30 seconds"],
  ] as const) {
    await selectInPanel(preview, "Provider's answer", behavior);
    await getButton(page, "Try again").click();
    await captureAt(page, preview, title, `assistant-${behavior}`);
  }
  await selectInPanel(preview, "Provider's answer", "reply");
  await getButton(page, "Try again").click();
  await captureAt(page, preview, /^Written by an AI/, "assistant-reply");
});

test("assistant settings", async ({ page, preview }) => {
  await preview.openPath("/settings");
  await getButton(page, /^Cloud API key/).click();
  await preview.captureScreen("assistant-settings-empty");
  await getButton(page, "Enter a key").click();
  await fillProviderForm(page, { endpoint: "http://example.com" });
  await getButton(page, "Save").click();
  await preview.captureScreen("assistant-settings-form");
  await fillProviderForm(page);
  await getButton(page, "Save").click();
  await getButton(page, "Test key").click();
  await captureAt(page, preview, "The key works.", "assistant-settings-saved");
  await getButton(page, "Delete key").click();
  await captureAt(page, preview, "Delete the key?", "assistant-settings-delete");
});

test("assistant without a key", async ({ page, preview }) => {
  const { stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/station/${stationId}/assistant?kind=description`);
  await captureAt(page, preview, "No key saved", "assistant-no-key");
});

test("assistant on an empty station", async ({ page, preview }) => {
  await preview.openPath();
  await preview.operatePanel((panel) => panel.getByLabel("GPS fix").uncheck());
  await createProject(page, "Vercors");
  await getButton(page, "New station").click();
  await saveAssistantKey(page);
  await getButton(page, "Enrich description").click();
  await captureAt(page, preview, "Nothing to send yet", "assistant-nothing-to-send");
});
