import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import JSZip from "jszip";
import { deleteProject } from "../actions";
import { chooseBackup, exportFormat } from "../exportActions";
import { expect, test } from "../fixtures";
import { takePhotos } from "../photoActions";

/** Returns the SHA-256 of each file under photos/. */
async function hashPhotoFiles(zipPath: string) {
  const zip = await JSZip.loadAsync(readFileSync(zipPath));
  const hashes: Record<string, string> = {};
  for (const entry of zip.filter((path) => path.startsWith("photos/"))) {
    hashes[entry.name] = createHash("sha256")
      .update(await entry.async("uint8array"))
      .digest("hex");
  }
  return hashes;
}

test("a deleted project is restored with its stations and the same photo bytes", async ({
  page,
  preview,
}) => {
  const { projectId, stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/station/${stationId}`);
  await takePhotos(page, 2);
  await preview.openPath(`/export/${projectId}`);
  const backupPath = await (await exportFormat(page, "ZIP")).path();
  const expected = await hashPhotoFiles(backupPath);
  // An original and a thumbnail for each photo.
  expect(Object.keys(expected)).toHaveLength(4);

  await preview.openPath("/");
  await deleteProject(page, "Jura mapping camp");
  await page.getByRole("button", { name: "Restore from ZIP" }).click();
  await chooseBackup(page, backupPath);
  await page.getByRole("radio", { name: /^Replace/ }).click();
  await page.getByRole("button", { name: "Restore with Replace" }).click();
  await expect(page.getByText("14 stations added to your notebook.")).toBeVisible();

  await preview.openPath(`/export/${projectId}`);
  await expect(page.getByText("14 stations · 70 measurements · 2 photos")).toBeVisible();
  expect(await hashPhotoFiles(await (await exportFormat(page, "ZIP")).path())).toEqual(expected);
});
