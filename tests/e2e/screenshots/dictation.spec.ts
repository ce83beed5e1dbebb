import { getButton } from "../actions";
import { test } from "../fixtures";
import { captureAt, openSampleStation, selectInPanel } from "./recognitionCapture";

test("dictation", async ({ page, preview }) => {
  await openSampleStation(preview);
  await getButton(page, "Dictate at the cursor").click();
  await captureAt(page, preview, /centimetres thick/, "dictation-listening");
  await getButton(page, "Pause").click();
  await preview.operatePanel((panel) => panel.getByLabel("A call interrupts").check());
  await getButton(page, "Resume").click();
  await captureAt(page, preview, /was interrupted/, "dictation-interrupted");
  await getButton(page, "Close").click();
  await captureAt(page, preview, "Discard dictation?", "dictation-discard");
  await getButton(page, "Discard").click();

  for (const [label, value] of [
    ["Microphone permission", "blocked"],
    ["Offline dictation", "systemDictationDisabled"],
    ["Offline dictation", "languageDownloadable"],
    ["Offline dictation", "languageUnsupported"],
    ["Offline dictation", "deviceUnsupported"],
  ] as const) {
    await selectInPanel(preview, label, value);
    await getButton(page, "Dictate at the cursor").click();
    await preview.captureScreen(`dictation-${value}`);
    await getButton(page, "Close").click();
  }
});

for (const availability of ["ready", "languageDownloadable", "systemDictationDisabled"]) {
  test(`model pack status with dictation ${availability}`, async ({ page, preview }) => {
    await preview.openPath();
    await selectInPanel(preview, "Offline dictation", availability);
    await getButton(page, "Settings").click();
    await captureAt(page, preview, "Photo recognition", `settings-models-${availability}`);
  });
}
