import { expect, test } from "../fixtures";

test("turning the phone brings a station into view, and its label opens it", async ({
  page,
  preview,
}) => {
  const { projectId } = await preview.loadSampleNotebook();
  await preview.openPath(`/ar/${projectId}`);
  const label = page.getByTestId("ar-label-ST-013");
  const bearing = Number(/(\d{3})°/.exec(await label.innerText())?.[1]);
  const faceHeading = (heading: number) =>
    preview.operatePanel((panel) => panel.getByLabel("Camera heading").fill(String(heading)));

  await faceHeading(bearing + 90);
  await expect(page.getByTestId("ar-arrow-ST-013")).toBeInViewport();
  await expect(label).not.toBeInViewport();

  await faceHeading(bearing);
  await expect(label).toBeInViewport();
  await label.click();
  await expect(page.getByRole("heading", { name: /^ST-013/ })).toBeVisible();
  await expect(page.getByTestId("camera-preview")).toHaveCount(0);
});
