import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { advanceTime, renderApp } from "../../packages/app/test/support/renderApp";
import { createTestContext } from "../../packages/app/test/support/testContext";
import { insertRealNotebook } from "./realNotebook";

test("each of the 93 stations is found by its code and shows its age and measurement count", async () => {
  const context = createTestContext();
  const { projectId, stations } = insertRealNotebook(context.notebook);
  await renderApp(context, `/project/${projectId}`);
  expect(stations).toHaveLength(93);

  for (const { code, measurements } of stations) {
    fireEvent.changeText(screen.getByLabelText("Search stations"), code);
    await advanceTime(0);
    const rowLabel = new RegExp(`^${code}, .*Neoarchean.*, ${measurements.length} measurement`);
    expect(screen.getByLabelText(rowLabel)).toBeOnTheScreen();
  }
});

test("the editor shows the rock description and the notes of each station as written", async () => {
  const context = createTestContext();
  const { stations } = insertRealNotebook(context.notebook);
  await renderApp(context, "/checklist");

  for (const { id, units, notes } of stations) {
    act(() => router.replace(`/station/${id}`));
    await advanceTime(0);
    expect(screen.getByLabelText("Rock description").props.value).toBe(units.join("; "));
    expect(screen.getByLabelText("Notes").props.value).toBe(notes);
  }
});
