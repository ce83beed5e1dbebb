import type { Page } from "@playwright/test";
import { exportFormat } from "./exportActions";

/** Finds a visible button of the app, not of the panel. A string must match the whole name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.locator(".phone").getByRole("button", { name, exact: true });
}

/** From Home, creates a project and opens it. */
export async function createProject(page: Page, name: string) {
  await getButton(page, "New project").click();
  await page.getByRole("textbox", { name: "Name", exact: true }).fill(name);
  await getButton(page, "Create project").click();
}

/** From Home, deletes the project called `name`. */
export async function deleteProject(page: Page, name: string) {
  await getButton(page, `Options for ${name}`).click();
  await getButton(page, "Delete").click();
  await getButton(page, "Delete project").click();
}

/** On the Export screen, exports `format`, closes the result and returns the file's path. */
export async function exportToPath(page: Page, format: string) {
  const download = await exportFormat(page, format);
  await getButton(page, "Done").click();
  return download.path();
}
