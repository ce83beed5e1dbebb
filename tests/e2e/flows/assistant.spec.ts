import { getButton } from "../actions";
import { expect, test } from "../fixtures";
import { saveAssistantKey } from "../recognitionSteps";

let originalNotes: string;

test.beforeEach(async ({ page, preview }) => {
  const { stationId } = await preview.loadSampleNotebook();
  await preview.openPath(`/station/${stationId}`);
  originalNotes = await page.getByRole("textbox", { name: "Notes" }).inputValue();
});

test("acceptance check 9: an invalid key is refused and the notes are unchanged", async ({
  page,
}) => {
  await saveAssistantKey(page, "not-the-right-key");
  await getButton(page, "Enrich description").click();
  await getButton(page, "Confirm").click();

  await expect(page.getByText("Key refused")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue(originalNotes);
});

test("an edited reply is appended to the notes", async ({ page }) => {
  await saveAssistantKey(page);
  await getButton(page, "Geological history").click();
  await getButton(page, "Confirm").click();
  await page.getByLabel("Assistant’s reply").fill("Folded in the Miocene.");
  await getButton(page, "Add to notes").click();

  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue(
    `${originalNotes}\n\n[Assistant: Geological history]\nFolded in the Miocene.`,
  );
});
