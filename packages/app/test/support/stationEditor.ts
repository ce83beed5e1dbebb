import { fireEvent, screen } from "@testing-library/react-native";
import { findStation, type StationChanges } from "../../src/db/stationRepository";
import { advanceTime, renderApp } from "./renderApp";
import { createTestContext } from "./testContext";

/** Creates station ST-014. `renderEditor` opens it, after any further setup. */
export function createStationFixture(fields: StationChanges = {}) {
  const context = createTestContext();
  const { database } = context.notebook;
  const projectId = context.createProject().id;
  const stationId = context.createStation(projectId, { code: "ST-014", ...fields }).id;
  return {
    context,
    database,
    projectId,
    stationId,
    readStation: () => findStation(database, stationId),
    renderEditor: () => renderApp(context, `/station/${stationId}`),
  };
}

export async function renderStation(fields: StationChanges = {}) {
  const fixture = createStationFixture(fields);
  await fixture.renderEditor();
  return fixture;
}

export async function pressControl(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(0);
}

export async function enterText(label: string, text: string) {
  const input = screen.getAllByLabelText(label).find((element) => "onChangeText" in element.props);
  if (!input) throw new Error(`No text input has the label "${label}"`);
  fireEvent.changeText(input, text);
  await advanceTime(0);
}
