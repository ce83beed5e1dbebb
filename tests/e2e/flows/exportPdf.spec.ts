import { readFileSync } from "node:fs";
import { exportFormat } from "../exportActions";
import { expect, test } from "../fixtures";

test("the PDF of two selected stations has two pages", async ({ page, preview }) => {
  const { projectId } = await preview.loadSampleNotebook();
  await preview.openPath(`/export/${projectId}`);
  await page.getByRole("radio", { name: /^Selected stations/ }).click();
  await page.getByRole("checkbox", { name: /^ST-013/ }).click();
  await page.getByRole("checkbox", { name: /^ST-012/ }).click();
  await page.getByRole("button", { name: "Use 2 stations" }).click();

  const download = await exportFormat(page, "PDF");

  const pdf = readFileSync(await download.path(), "latin1");
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(2);
});
