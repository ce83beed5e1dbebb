import type { Download, Page } from "@playwright/test";

/** On the Export screen, exports `format` and returns the file that the share sheet receives. */
export async function exportFormat(page: Page, format: string): Promise<Download> {
  await page.getByRole("radio", { name: new RegExp(`^${format}`) }).click();
  const download = page.waitForEvent("download", { timeout: 120_000 });
  await page.getByRole("button", { name: `Export ${format}` }).click();
  return download;
}

/** On the Restore screen, picks the file at `filePath`. */
export async function chooseBackup(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose (ZIP|another file)/ }).click();
  await (await fileChooser).setFiles(filePath);
}
