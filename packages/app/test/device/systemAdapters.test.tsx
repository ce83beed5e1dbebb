import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { openDatabaseSync } from "expo-sqlite";
import { Platform } from "react-native";
import { DeviceDateTimeInput } from "../../src/device/DeviceDateTimeInput";
import { createDeviceNetworkMonitor } from "../../src/device/networkMonitor";
import { openDeviceDatabase } from "../../src/device/sqlExecutor";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

test("the network monitor turns off NetInfo's reachability probe", () => {
  createDeviceNetworkMonitor();
  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test("the network monitor follows isConnected and ignores isInternetReachable", () => {
  const monitor = createDeviceNetworkMonitor();
  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall[0]({ isConnected: true, isInternetReachable: false });
  expect(monitor.isOnline()).toBe(true);
});

test("a statement that throws is finalized", () => {
  const statement = {
    finalizeSync: jest.fn(),
    executeForRawResultSync() {
      throw new Error("database or disk is full");
    },
  };
  jest.mocked(openDatabaseSync).mockReturnValue({ prepareSync: () => statement });
  expect(() => openDeviceDatabase().execute("COMMIT")).toThrow("disk is full");
  expect(statement.finalizeSync).toHaveBeenCalled();
});

test("the platform's picker reports the selected date", async () => {
  const onChange = jest.fn();
  const expected = new Date(2026, 6, 14, 9, 30);
  render(<DeviceDateTimeInput value={new Date(2026, 0, 2, 8, 0)} onChange={onChange} />);
  await act(async () => undefined);
  if (Platform.OS === "ios") {
    fireEvent(screen.getByLabelText("Date and time"), "valueChange", {}, expected);
  } else {
    fireEvent.press(screen.getByRole("button", { name: "2 Jan 2026" }));
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, expected);
  }
  expect(onChange).toHaveBeenCalledWith(expected);
});
