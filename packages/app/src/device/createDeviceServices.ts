import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { fetch } from "expo/fetch";
import { createLocalModel } from "../services/createLocalModel";
import { createGazetteerGeocoder } from "../services/gazetteerGeocoder";
import type { PlatformServices } from "../services/Services";
import { formatUserAgent } from "../services/userAgent";
import { createDeviceCamera } from "./camera";
import { DeviceCameraPreview } from "./CameraPreview";
import { DeviceDateTimeInput } from "./DeviceDateTimeInput";
import { createDeviceDocumentPicker } from "./documentPicker";
import { createDeviceFileStore } from "./fileStore";
import { loadDeviceImageModel } from "./imageModel";
import { createDeviceImageProcessor } from "./imageProcessor";
import { createDeviceLocationSource } from "./locationSource";
import { createMapView } from "./mapView";
import { createDeviceNetworkMonitor } from "./networkMonitor";
import { createDeviceOrientationSensor } from "./orientationSensor";
import { createDevicePhotoPicker } from "./photoPicker";
import { createDevicePrinter } from "./printer";
import { createDeviceSecretStore } from "./secretStore";
import { createDeviceSpeechRecognizer } from "./speechRecognizer";
import { openDeviceDatabase, shareDeviceDatabaseFile } from "./sqlExecutor";
import { createDeviceSharing, deviceHaptics, deviceKeepAwake, deviceSystem } from "./system";

export async function createDeviceServices(): Promise<PlatformServices> {
  const fileStore = createDeviceFileStore();
  const imageProcessor = createDeviceImageProcessor();
  const appVersion = Constants.expoConfig?.version ?? "unknown";
  return {
    appVersion,
    generateId: randomUUID,
    openDatabase: openDeviceDatabase,
    shareDatabaseFile: shareDeviceDatabaseFile,
    fileStore,
    secretStore: createDeviceSecretStore(),
    fetch: fetch as typeof globalThis.fetch,
    networkMonitor: createDeviceNetworkMonitor(),
    locationSource: createDeviceLocationSource(),
    orientationSensor: createDeviceOrientationSensor(),
    geocoder: createGazetteerGeocoder(),
    localModel: createLocalModel({
      loadImageModel: loadDeviceImageModel,
      imageProcessor,
      speechRecognizer: createDeviceSpeechRecognizer(),
    }),
    camera: createDeviceCamera(),
    photoPicker: createDevicePhotoPicker(),
    imageProcessor,
    documentPicker: createDeviceDocumentPicker(),
    printer: createDevicePrinter(),
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    system: deviceSystem,
    sharing: createDeviceSharing(fileStore),
    MapView: createMapView(formatUserAgent(appVersion)),
    CameraPreview: DeviceCameraPreview,
    DateTimeInput: DeviceDateTimeInput,
  };
}
