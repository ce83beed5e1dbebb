import type { Page } from "@playwright/test";
import { getButton } from "./actions";
import { FAKE_ASSISTANT_CREDENTIALS } from "../../dev/fakeAssistant/fakeProvider";
import { drawRockPhoto } from "../../packages/app/test/recognition/drawnPhotos";

/** The first analysis also downloads and compiles the model. */
export const ANALYSIS_TIMEOUT_MS = 90_000;

/** From the station screen, imports a photo of a rock with no scale. */
export async function importRockPhoto(page: Page) {
  const buffer = await drawRockPhoto({ hasPen: false });
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Import photos").click();
  await (await fileChooser).setFiles({ name: "rock.jpg", mimeType: "image/jpeg", buffer });
}

/** Fills the provider sheet of the assistant's settings. */
export async function fillProviderForm(
  page: Page,
  overrides: Partial<typeof FAKE_ASSISTANT_CREDENTIALS> = {},
) {
  const { endpoint, model, key } = { ...FAKE_ASSISTANT_CREDENTIALS, ...overrides };
  await page.getByLabel("Endpoint", { exact: true }).fill(endpoint);
  await page.getByLabel("Model name").fill(model);
  await page.getByLabel("API key", { exact: true }).fill(key);
}

/** From the station screen, saves `key` for the fake provider and returns to the station. */
export async function saveAssistantKey(page: Page, key = FAKE_ASSISTANT_CREDENTIALS.key) {
  await getButton(page, "Set up").click();
  await getButton(page, "Enter a key").click();
  await fillProviderForm(page, { key });
  await page.getByRole("dialog").getByRole("button", { name: "Save" }).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await getButton(page, "Back").click();
}
