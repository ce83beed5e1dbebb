import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";
import { StartupGate } from "../../src/components/startup/StartupGate";
import { useSettings } from "../../src/stores/settingsStore";
import { createTestContext } from "../support/testContext";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

const STARTUP_TIMEOUT = { timeout: 60_000 };

function renderStartup(platform) {
  render(
    <StartupGate createServices={async () => platform}>
      <Text>Routes</Text>
    </StartupGate>,
  );
}

function renderWithFailingDatabase() {
  const context = createTestContext();
  const openDatabase = jest.fn(context.openDatabase).mockImplementationOnce(() => {
    throw new Error("file is not a database");
  });
  renderStartup({ ...context, openDatabase });
  return context;
}

test("a database that will not open can be shared", async () => {
  const context = renderWithFailingDatabase();
  await userEvent.press(
    await screen.findByRole("button", { name: "Share the notebook file" }, STARTUP_TIMEOUT),
  );
  expect(context.shareDatabaseFile).toHaveBeenCalled();
});

test("a retry opens the database after a transient failure", async () => {
  renderWithFailingDatabase();
  await userEvent.press(await screen.findByRole("button", { name: "Try again" }, STARTUP_TIMEOUT));
  expect(await screen.findByText("Routes", {}, STARTUP_TIMEOUT)).toBeOnTheScreen();
});

test("one invalid stored setting takes its default and the others are kept", async () => {
  const state = { lengthUnit: "feet", theme: "sepia" };
  await AsyncStorage.setItem("settings", JSON.stringify({ state, version: 0 }));
  renderStartup(createTestContext());
  await screen.findByText("Routes", {}, STARTUP_TIMEOUT);
  expect(useSettings.getState()).toMatchObject({ lengthUnit: "feet", theme: "system" });
});
