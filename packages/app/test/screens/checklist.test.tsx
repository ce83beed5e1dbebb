import { SUGGESTED_GEAR } from "@pendage/shared";
import { screen } from "@testing-library/react-native";
import { appendChecklistItems, listChecklistItems } from "../../src/db/checklistRepository";
import { renderApp } from "../support/renderApp";
import { createTestContext } from "../support/testContext";

async function renderChecklist(labels: readonly string[] = []) {
  const context = createTestContext();
  context.notebook.write((database) => appendChecklistItems(database, labels));
  const { user } = await renderApp(context, "/checklist");
  return {
    user,
    pressControl: (label: string) => user.press(screen.getByLabelText(label)),
    readLabels: () => listChecklistItems(context.notebook.database).map((item) => item.label),
  };
}

test("Home leads to an empty checklist", async () => {
  const { user } = await renderApp(createTestContext());
  await user.press(screen.getByLabelText(/checklist/i));
  expect(screen.getByText("What goes in your pack?")).toBeOnTheScreen();
});

test("one tap adds the suggested gear", async () => {
  const { pressControl, readLabels } = await renderChecklist();
  await pressControl("Add suggested gear");
  expect(readLabels()).toEqual(SUGGESTED_GEAR);
});

test("the suggested gear does not repeat an item", async () => {
  const { pressControl, readLabels } = await renderChecklist(["hand lens"]);
  await pressControl("Add suggested gear");
  expect(readLabels().filter((label) => /hand lens/i.test(label))).toEqual(["hand lens"]);
});

test("a new item goes to the end", async () => {
  const { user, pressControl, readLabels } = await renderChecklist(["Hammer"]);
  await pressControl("Add item");
  await user.paste(screen.getByLabelText("Item"), "Tarière 🪛");
  await pressControl("Save item");
  expect(readLabels()).toEqual(["Hammer", "Tarière 🪛"]);
});

test.each([
  [" ", "Name the item"],
  ["hammer", "This is already on the list"],
])("the item %j is refused", async (text, expected) => {
  const { user, pressControl } = await renderChecklist(["Hammer"]);
  await pressControl("Add item");
  await user.paste(screen.getByLabelText("Item"), text);
  await pressControl("Save item");
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a tick advances the progress", async () => {
  const { pressControl } = await renderChecklist(["Hammer", "Lens"]);
  await pressControl("Lens");
  expect(screen.getByText("1 of 2 packed")).toBeOnTheScreen();
});

test("Reset ticks unticks every item", async () => {
  const { pressControl } = await renderChecklist(["Hammer", "Lens"]);
  await pressControl("Hammer");
  await pressControl("Lens");
  await pressControl("Reset ticks");
  expect(screen.getAllByRole("checkbox", { checked: false })).toHaveLength(2);
});

test("an item can be renamed", async () => {
  const { user, pressControl, readLabels } = await renderChecklist(["Hammer", "Lens"]);
  await pressControl("Edit");
  await pressControl("Rename Hammer");
  await user.paste(screen.getByLabelText("Item"), "Sledge");
  await pressControl("Save item");
  expect(readLabels()).toEqual(["Sledge", "Lens"]);
});

test("items move up and down", async () => {
  const { pressControl, readLabels } = await renderChecklist(["Hammer", "Lens", "Acid"]);
  await pressControl("Edit");
  await pressControl("Move Acid up");
  await pressControl("Move Hammer down");
  expect(readLabels()).toEqual(["Acid", "Hammer", "Lens"]);
});

test("Undo returns a removed item to its index", async () => {
  const { user, pressControl, readLabels } = await renderChecklist(["Hammer", "Lens", "Acid"]);
  await pressControl("Edit");
  await pressControl("Remove Lens");
  expect(readLabels()).toEqual(["Hammer", "Acid"]);
  await user.press(screen.getByText("Undo"));
  expect(readLabels()).toEqual(["Hammer", "Lens", "Acid"]);
});
