import AsyncStorage from "@react-native-async-storage/async-storage";
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// Reanimated's mock evaluates animated styles during render, which its strict mode warns about.
jest.requireActual("react-native-reanimated").configureReanimatedLogger({ strict: false });

// There is no native layout under Jest, so FlashList would measure a viewport with no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

// zustand stores are module state. Recording each one lets every test start from its defaults.
const mockStoreResets: (() => void)[] = [];
jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  function createRecordedStore(initializer: unknown) {
    const store = zustand.create(initializer);
    mockStoreResets.push(() => store.setState(store.getInitialState(), true));
    return store;
  }
  return {
    ...zustand,
    create: (initializer?: unknown) =>
      initializer ? createRecordedStore(initializer) : createRecordedStore,
  };
});

beforeEach(async () => {
  for (const resetStore of mockStoreResets) resetStore();
  await AsyncStorage.clear();
});
