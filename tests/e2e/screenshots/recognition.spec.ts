import type { Page } from "@playwright/test";
import { getButton } from "../actions";
import { test, type Preview } from "../fixtures";
import {
  ANALYSIS_TIMEOUT_MS,
  fillProviderForm,
  importRockPhoto,
  saveAssistantKey,
} from "../recognitionSteps";

async function openSampleStation(preview: Preview) {
  const { stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/station/${stationId}`);
}

function selectInPanel(preview: Preview, label: string, value: string) {
  return preview.operatePanel((panel) => panel.getByLabel(label).selectOption(value));
}

async function captureAt(page: Page, preview: Preview, text: string | RegExp, name: string) {
  const element = page.locator(".phone").getByText(text).filter({ visible: true }).last();
  await element.waitFor({ timeout: ANALYSIS_TIMEOUT_MS });
  await element.evaluate((node) => node.scrollIntoView({ block: "center" }));
  await preview.captureScreen(name);
}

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

test("dictation", async ({ page, preview }) => {
  await openSampleStation(preview);
  await getButton(page, "Dictate at the cursor").click();
  await captureAt(page, preview, /centimetres thick/, "dictation-listening");
  await getButton(page, "Pause").click();
  await preview.operatePanel((panel) => panel.getByLabel("A call interrupts").check());
  await getButton(page, "Resume").click();
  await captureAt(page, preview, /was interrupted/, "dictation-interrupted");
  await getButton(page, "Insert").click();

  for (const [label, value] of [
    ["Microphone permission", "blocked"],
    ["Offline dictation", "systemDictationDisabled"],
    ["Offline dictation", "languageDownloadable"],
  ] as const) {
    await selectInPanel(preview, label, value);
    await getButton(page, "Dictate at the cursor").click();
    await preview.captureScreen(`dictation-${value}`);
    await getButton(page, "Close").click();
  }
});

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
  await selectInPanel(preview, "Provider's answer", "reply");
  await getButton(page, "Try again").click();
  await captureAt(page, preview, /^Written by an AI/, "assistant-reply");
});

test("model and assistant settings", async ({ page, preview }) => {
  await preview.openPath("/settings");
  await captureAt(page, preview, "Photo recognition", "settings-models");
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
});
