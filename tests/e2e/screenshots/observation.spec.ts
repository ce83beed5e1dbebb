import type { Page } from "@playwright/test";
import { getButton } from "../actions";
import { test } from "../fixtures";

async function scrollToSection(page: Page, name: string) {
  await page
    .getByRole("heading", { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test("observation sheet", async ({ page, preview }) => {
  await preview.loadSampleNotebook();
  await getButton(page, /^Jura/).click();
  await getButton(page, "New station").click();
  await scrollToSection(page, "ROCK");
  await preview.captureScreen("observation-empty");

  await getButton(page, "Choose lithology").click();
  await preview.captureScreen("observation-rocks");
  await page.getByLabel("Search rocks").fill("calc");
  await preview.captureScreen("observation-rocks-search");
  await page.getByRole("radio", { name: /^Marly limestone/ }).click();
  await getButton(page, "All texture terms").click();
  await getButton(page, "wackestone").click();
  await getButton(page, "bioclastic").click();
  await preview.captureScreen("observation-texture");
  await getButton(page, "Done").click();

  await getButton(page, "Choose stratigraphy").click();
  await preview.captureScreen("chart-unselected");
  await page.getByLabel("Name or age in Ma").fill("granite");
  await preview.captureScreen("chart-no-match");
  await page.getByLabel("Name or age in Ma").fill("310");
  await page.getByRole("radio", { name: /^Middle Pennsylvanian/ }).click();
  await preview.captureScreen("chart-search");
  await getButton(page, "Clear search").click();
  await preview.captureScreen("chart-selected");
  await getButton(page, "Use Middle Pennsylvanian").click();

  await page.getByRole("radio", { name: "Strong" }).click();
  await getButton(page, "Add Calcite").click();
  await getButton(page, "Edit Calcite").click();
  await page.getByLabel("Abundance").fill("120");
  await preview.captureScreen("observation-mineral-error");
  await page.getByLabel("Abundance").fill("90");
  await getButton(page, "Save mineral").click();
  await getButton(page, "Add a mineral").click();
  await getButton(page, "Clay minerals").click();
  await getButton(page, "20%").click();
  await getButton(page, "Save mineral").click();
  await getButton(page, "Add a fossil").click();
  await page.getByLabel("Taxon").fill("Choristites mosquensis");
  await getButton(page, "Complete").click();
  await preview.captureScreen("observation-fossil");
  await getButton(page, "Save fossil").click();
  await getButton(page, "Add a sample").click();
  await page.getByLabel("Sample description").fill("Top of bed 4, for a thin section");
  await preview.captureScreen("observation-sample");
  await getButton(page, "Save sample").click();
  await scrollToSection(page, "ROCK");
  await preview.captureScreen("observation-rock");
  await scrollToSection(page, "MINERALS");
  await preview.captureScreen("observation-lists");
  await getButton(page, /^Edit address/).click();
  await preview.captureScreen("observation-address");
});

test("checklist", async ({ page, preview }) => {
  await preview.openPath("/checklist");
  await preview.captureScreen("checklist-empty");
  await getButton(page, "Add suggested gear").click();
  for (const name of ["Geological hammer", "Hand lens", "Safety glasses"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await preview.captureScreen("checklist");
  await getButton(page, "Edit").click();
  await preview.captureScreen("checklist-editing");
  await getButton(page, "Rename Hand lens").click();
  await preview.captureScreen("checklist-item");
});
