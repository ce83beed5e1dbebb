import type { Page } from "@playwright/test";
import { getButton } from "../actions";
import { expect, test } from "../fixtures";

async function createProjectAndStation(page: Page) {
  await getButton(page, "New project").click();
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Jura mapping camp");
  await getButton(page, "Create project").click();
  await getButton(page, "New station").click();
}

async function savePlane(page: Page, dipDir: string, dip: string) {
  await page.getByRole("textbox", { name: "Dip direction", exact: true }).fill(dipDir);
  await page.getByRole("textbox", { name: "Dip", exact: true }).fill(dip);
  await getButton(page, "Save").click();
}

async function openManualEntry(page: Page) {
  await getButton(page, "Measure").click();
  await getButton(page, "Enter manually").click();
}

async function leaveManualEntryForStereonet(page: Page) {
  await getButton(page, "Back").click();
  await expect(page.getByRole("heading", { name: "Compass" })).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Stereonet").click();
}

/** Returns the distance of the only pole from the centre of the net, as a fraction of its radius. */
async function measurePoleRadius(page: Page) {
  const measureCircle = (testId: RegExp) =>
    page
      .getByLabel("Stereonet plot")
      .getByTestId(testId)
      .evaluate((path: SVGPathElement) => {
        const { x, y, width, height } = path.getBBox();
        return { x: x + width / 2, y: y + height / 2, radius: width / 2 };
      });
  const net = await measureCircle(/^primitive$/);
  const pole = await measureCircle(/-markers$/);
  return Math.hypot(pole.x - net.x, pole.y - net.y) / net.radius;
}

test.beforeEach(({ preview }) => preview.openPath());

test("acceptance checks 1 to 3: from a fresh install to a sensor reading", async ({
  page,
  preview,
}) => {
  await test.step("1: the notebook starts empty", async () => {
    await expect(page.getByText("Create your first project")).toBeVisible();
  });

  await test.step("2: a new station gets a code and a position, and is listed", async () => {
    await createProjectAndStation(page);
    await expect(page.getByLabel(/^Latitude 46\.71034/)).toBeVisible();
    await expect(page.getByLabel(/^Longitude 5\.55725/)).toBeVisible();
    await expect(page.getByLabel(/^Altitude 412/)).toBeVisible();
    await getButton(page, "Save").click();
    await getButton(page, /^ST-001/).click();
  });

  await test.step("3: a board tilted 30° to the east locks and is saved", async () => {
    // The panel takes true azimuths, so reading 090 back shows that declination was added once.
    await preview.operatePanel(async (panel) => {
      await panel.getByLabel("Bed dip direction (true °)").fill("90");
      await panel.getByLabel("Bed dip (°)").fill("30");
    });
    await getButton(page, "Measure").click();
    await getButton(page, "Save").click();
    await expect(page.getByText("Last saved 090/30")).toBeVisible();
    await getButton(page, "Back").click();
    await expect(getButton(page, "090/30, Bedding · strike 000°")).toBeVisible();
  });
});

test("a series in the preview takes one tap a reading", async ({ page }) => {
  await createProjectAndStation(page);
  await getButton(page, "Measure").click();
  for (const savedCount of [1, 2, 3]) {
    await getButton(page, "Save").click();
    await expect(page.getByText(`ST-001 · ${savedCount} saved`)).toBeVisible();
  }
});

test("acceptance check 4: a dip of 95 is refused and nothing is saved", async ({ page }) => {
  await createProjectAndStation(page);
  await openManualEntry(page);
  await savePlane(page, "090", "95");
  await expect(page.getByText("Dip must be between 0 and 90°")).toBeVisible();
  await expect(page.getByText("ST-001 · 0 saved").filter({ visible: true })).toBeVisible();
});

test("acceptance check 5: the mean of 090/30 and 100/40 lies between their poles", async ({
  page,
}) => {
  await createProjectAndStation(page);
  await openManualEntry(page);
  await savePlane(page, "090", "30");
  await savePlane(page, "100", "40");
  await leaveManualEntryForStereonet(page);
  await page.getByRole("radio", { name: "Mean" }).click();
  // The poles are 270/60 and 280/50. They are 11.5° apart, so R̄ = cos 5.75° = 0.995.
  await expect(page.getByLabel("Trend/plunge 276/55")).toBeVisible();
  await expect(page.getByLabel(/^R̄ 0\.99/)).toBeVisible();
  await expect(page.getByLabel("n 2", { exact: true })).toBeVisible();
});

test("acceptance check 6: the pole of a vertical plane is on the primitive of both nets", async ({
  page,
}) => {
  await createProjectAndStation(page);
  await openManualEntry(page);
  await savePlane(page, "120", "90");
  await leaveManualEntryForStereonet(page);
  expect(await measurePoleRadius(page)).toBeCloseTo(1, 2);
  await getButton(page, /^Schmidt net/).click();
  await expect(getButton(page, /^Wulff net/)).toBeVisible();
  expect(await measurePoleRadius(page)).toBeCloseTo(1, 2);
});
