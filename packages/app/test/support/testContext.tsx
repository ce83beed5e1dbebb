import { randomUUID } from "node:crypto";
import { View } from "react-native";
import initSqlJs, { type SqlJsStatic } from "sql.js";
import { assembleServices } from "../../src/services/assembleServices";
import type { PlatformServices } from "../../src/services/Services";
import type { DateTimeInputProps } from "../../src/services/system";
import { createFakeCamera } from "../fakes/fakeCamera";
import { createFakeCameraPreview } from "../fakes/fakeCameraPreview";
import { createFakeDocumentPicker } from "../fakes/fakeDocumentPicker";
import { createFakeGeocoder } from "../fakes/fakeGeocoder";
import { createFakeImageProcessor } from "../fakes/fakeImageProcessor";
import { createFakeLocalModel } from "../fakes/fakeLocalModel";
import { createFakeLocationSource } from "../fakes/fakeLocationSource";
import { FakeMapView } from "../fakes/FakeMapView";
import { createFakeNetworkMonitor } from "../fakes/fakeNetworkMonitor";
import { createFakeOrientationSensor } from "../fakes/fakeOrientationSensor";
import { createFakePhotoPicker } from "../fakes/fakePhotoPicker";
import { createFakePrinter } from "../fakes/fakePrinter";
import { createFakeSecretStore } from "../fakes/fakeSecretStore";
import { createSqlJsExecutor } from "../fakes/sqlJsExecutor";
import { createTemporaryFileStore } from "./temporaryFileStore";
import { createRecordFactory } from "./testNotebook";

let sqlJs: SqlJsStatic;

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

function FakeDateTimeInput(props: DateTimeInputProps) {
  return <View testID="date-time-input" {...props} />;
}

/**
 * Returns the app's `Services` over fakes and real SQLite, with the fakes' controls and the record
 * factory. `overrides` replaces adapters. `fetch` rejects until a test gives it an implementation.
 */
export function createTestContext<Overrides extends Partial<PlatformServices>>(
  overrides?: Overrides,
) {
  let isStorageFull = false;
  const executor = createSqlJsExecutor(new sqlJs.Database(), () => isStorageFull);
  const camera = createFakeCamera();
  const fileStore = createTemporaryFileStore();
  const platform = {
    appVersion: "1.0.0",
    generateId: randomUUID,
    openDatabase: () => executor,
    shareDatabaseFile: jest.fn(async () => undefined),
    fileStore,
    secretStore: createFakeSecretStore(),
    fetch: jest.fn().mockRejectedValue(new TypeError("Network request failed")),
    networkMonitor: createFakeNetworkMonitor(),
    locationSource: createFakeLocationSource(),
    orientationSensor: createFakeOrientationSensor(),
    geocoder: createFakeGeocoder(),
    localModel: createFakeLocalModel(),
    camera,
    photoPicker: createFakePhotoPicker(),
    imageProcessor: createFakeImageProcessor(),
    documentPicker: createFakeDocumentPicker(),
    printer: createFakePrinter(),
    haptics: { signalLock: jest.fn(), signalSelection: jest.fn() },
    keepAwake: { acquire: jest.fn(() => jest.fn()) },
    system: {
      openSettings: jest.fn(async () => undefined),
      openUrl: jest.fn(async () => undefined),
      copyText: jest.fn(async () => undefined),
    },
    sharing: { shareFile: jest.fn(async () => undefined) },
    MapView: FakeMapView,
    CameraPreview: createFakeCameraPreview(camera),
    DateTimeInput: FakeDateTimeInput,
    ...overrides,
  };
  const services = assembleServices(platform);

  return {
    ...services,
    ...platform,
    ...createRecordFactory(services.notebook),
    executor,
    setStorageFull(isFull: boolean) {
      isStorageFull = isFull;
      fileStore.setFreeByteCount(isFull ? 0 : 41e9);
    },
  };
}

export type TestContext = ReturnType<typeof createTestContext>;
