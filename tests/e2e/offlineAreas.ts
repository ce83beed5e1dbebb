import type { Page } from "@playwright/test";
import { expect, type Preview } from "./fixtures";

/** A download waits for the fake server to draw each tile, which is slow on two cores. */
const DOWNLOAD_TIMEOUT_MS = 180_000;

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).last().click();
}

export async function setAirplaneMode(preview: Preview, isOn: boolean) {
  await preview.operatePanel((panel) => panel.getByLabel("Airplane mode").setChecked(isOn));
}

export async function waitForStatus(page: Page, status: string) {
  await expect(page.getByText(status, { exact: true }).last()).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}
