import { getButton } from "../actions";
import { expect, test } from "../fixtures";

test("an outcrop is described by taps and survives a reload", async ({ page, preview }) => {
  await preview.loadSampleNotebook();
  await getButton(page, /^Jura/).click();
  await getButton(page, "New station").click();

  await getButton(page, "Choose lithology").click();
  await getButton(page, "Dolostone").first().click();
  await getButton(page, "Choose stratigraphy").click();
  await page.getByLabel("Name or age in Ma").fill("210");
  await page.getByRole("radio", { name: /^Norian/ }).click();
  await getButton(page, "Use Norian").click();
  await getButton(page, /^calcilutite/).click();
  await page.getByRole("radio", { name: "Powdered" }).click();
  await getButton(page, "Add Dolomite").click();
  await getButton(page, "Add a sample").click();
  await getButton(page, "Save sample").click();
  await preview.openPath(new URL(page.url()).pathname);

  await expect(page.getByLabel(/^Lithology: Dolostone/)).toBeVisible();
  await expect(page.getByLabel("Stratigraphy: Norian, 227.3 – 205.7 Ma")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Texture" })).toHaveValue("calcilutite");
  await expect(page.getByRole("radio", { name: "Powdered" })).toBeChecked();
  await expect(page.getByLabel("Edit Dolomite")).toBeVisible();
  await expect(page.getByText("ST-015-A")).toBeVisible();
  await expect(page.getByLabel(/^Edit address: .*Jura, France$/)).toBeVisible();
});
