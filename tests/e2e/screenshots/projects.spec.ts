import { expect, test } from "../fixtures";

const LONG_NAME = "Reconnaissance of the Faisceau lédonien between Château-Chalon and Saint-Amour";

test("projects", async ({ page, preview }) => {
  await preview.loadSampleNotebook();
  await page.getByRole("button", { name: "New project" }).click();
  await page.getByRole("button", { name: "Create project" }).click();
  await preview.captureScreen("project-form-error");
  await page.getByLabel("Name", { exact: true }).fill(LONG_NAME);
  await page.getByRole("button", { name: "Create project" }).click();
  await expect(page.getByText("No stations yet")).toBeVisible();
  await preview.captureScreen("stations-empty");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await preview.captureScreen("home");
  await page.getByRole("button", { name: /^Options for Jura/ }).click();
  await page.getByRole("button", { name: "Delete" }).click();
  await preview.captureScreen("project-delete");
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: /^Jura/ }).click();
  await expect(page.getByRole("button", { name: /^ST-014/ })).toBeVisible();
  await preview.captureScreen("stations");
  await page.getByLabel("Search stations").fill("granite");
  await preview.captureScreen("stations-no-match");
  await page.getByRole("button", { name: "Clear search" }).click();
  await page.getByRole("button", { name: "Project menu" }).click();
  await preview.captureScreen("project-menu");
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByRole("button", { name: /^ST-014/ }).click();
  await expect(page.getByText(/Lons-le-Saunier/)).toBeVisible();
  await preview.captureScreen("station");
  await page.getByRole("button", { name: "Rename station" }).click();
  await preview.captureScreen("station-details");
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Edit position" }).click();
  await page.getByRole("radio", { name: "Deg, min, sec" }).click();
  await preview.captureScreen("position-form");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Refresh" }).click();
  await expect(page.getByText("Move this station?")).toBeVisible();
  await preview.captureScreen("position-move");
  await page.getByRole("button", { name: "Keep position" }).click();
  await preview.operatePanel((panel) => panel.getByLabel("Storage full").check());
  await page.getByLabel("Notes", { exact: true }).fill("Ochre cross-bedded sets, 40 cm thick.");
  await page.getByRole("button", { name: "Delete station" }).scrollIntoViewIfNeeded();
  await preview.captureScreen("station-not-saved");
});

test("first station and settings", async ({ page, preview }) => {
  await preview.openPath();
  await preview.captureScreen("home-empty");
  await page.getByRole("button", { name: "Settings" }).click();
  await preview.captureScreen("settings");
  await page.getByRole("button", { name: /^Attitude notation/ }).click();
  await preview.captureScreen("settings-notation");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: /^About/ }).scrollIntoViewIfNeeded();
  await preview.captureScreen("settings-end");
  await page.getByRole("button", { name: /^About/ }).click();
  await preview.captureScreen("about");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await preview.operatePanel((panel) => panel.getByLabel("GPS fix").uncheck());
  await page.getByRole("button", { name: "New project" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Jura");
  await page.getByRole("button", { name: "Create project" }).click();
  await page.getByRole("button", { name: "New station" }).click();
  await expect(page.getByText("Searching for satellites…")).toBeVisible();
  await preview.captureScreen("position-searching");
  await preview.operatePanel((panel) =>
    panel.getByLabel("Location permission").selectOption("blocked"),
  );
  await expect(page.getByText(/not allowed to use your location/)).toBeVisible();
  await preview.captureScreen("position-denied");
  await preview.operatePanel((panel) => panel.getByLabel("Location switched on").uncheck());
  await expect(page.getByText(/Location is off/)).toBeVisible();
  await preview.captureScreen("position-off");
});

test("missing records and an unreadable database", async ({ page, preview }) => {
  await preview.openPath("/station/deleted");
  await preview.captureScreen("station-missing");
  await page.evaluate(() => {
    const request = indexedDB.open("keyval-store");
    return new Promise((resolve) => {
      request.onsuccess = () => {
        const transaction = request.result.transaction("keyval", "readwrite");
        transaction.objectStore("keyval").put(new Uint8Array(4096).fill(7), "notebook.db");
        transaction.oncomplete = resolve;
      };
    });
  });
  await preview.openPath();
  await expect(page.getByText("The notebook would not open")).toBeVisible();
  await preview.captureScreen("database-unreadable");
});
