import type { Page } from "@playwright/test";
import type { Preview } from "../fixtures";
import { ANALYSIS_TIMEOUT_MS } from "../recognitionSteps";

export async function openSampleStation(preview: Preview) {
  const { stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/station/${stationId}`);
}

export function selectInPanel(preview: Preview, label: string, value: string) {
  return preview.operatePanel((panel) => panel.getByLabel(label).selectOption(value));
}

export async function captureAt(page: Page, preview: Preview, text: string | RegExp, name: string) {
  const element = page.locator(".phone").getByText(text).filter({ visible: true }).last();
  await element.waitFor({ timeout: ANALYSIS_TIMEOUT_MS });
  await element.evaluate((node) => node.scrollIntoView({ block: "center" }));
  await preview.captureScreen(name);
}
