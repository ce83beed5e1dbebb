import { version } from "@pendage/app/package.json";
import { createGazetteerGeocoder } from "@pendage/app/src/services/gazetteerGeocoder";
import type { PlatformServices } from "@pendage/app/src/services/Services";
import { rewriteAssistantUrl } from "../fakeAssistant/fakeProvider";
import { getFakeServerPorts } from "../server/ports";
import { useAssistantSimulation } from "./panel/assistantSimulation";
import { resolveTileUrl } from "./panel/mapSimulation";
import { BrowserDateTimeInput } from "./services/BrowserDateTimeInput";
import { createBrowserDatabase } from "./services/database";
import { createDevDocumentPicker } from "./services/documentPicker";
import { createBrowserFileStore } from "./services/fileStore";
import { createDevLocalModel } from "./services/localModel";
import { createBrowserMapView } from "./services/mapView";
import { createDevPhotoServices } from "./services/photoServices";
import { createDevPrinter } from "./services/printer";
import { browserSecretStore } from "./services/secretStore";
import { browserSystem, createBrowserSharing } from "./services/system";
import { locationSource, networkMonitor, orientationSensor } from "./simulatedPhone";

const ports = getFakeServerPorts(Number(location.port));

function getLoopbackOrigin(port: number): string {
  return `http://127.0.0.1:${port}`;
}

/** Sends tile and assistant requests to the fake servers, and fails in airplane mode. */
async function fetchThroughFakes(
  input: RequestInfo | URL,
  options?: RequestInit,
): Promise<Response> {
  if (!networkMonitor.isOnline()) throw new TypeError("Network request failed");
  const tileUrl = resolveTileUrl(String(input), getLoopbackOrigin(ports.tiles));
  const { behavior } = useAssistantSimulation.getState();
  return fetch(rewriteAssistantUrl(tileUrl, getLoopbackOrigin(ports.assistant), behavior), options);
}

export async function createDevServices(): Promise<PlatformServices> {
  const [database, fileStore] = await Promise.all([
    createBrowserDatabase(),
    createBrowserFileStore(),
  ]);
  const photoServices = createDevPhotoServices(orientationSensor);
  return {
    ...database,
    ...photoServices,
    appVersion: version,
    generateId: () => crypto.randomUUID(),
    fileStore,
    secretStore: browserSecretStore,
    fetch: fetchThroughFakes,
    networkMonitor,
    locationSource,
    orientationSensor,
    geocoder: createGazetteerGeocoder(),
    localModel: createDevLocalModel(photoServices.imageProcessor),
    documentPicker: createDevDocumentPicker(),
    printer: createDevPrinter(getLoopbackOrigin(ports.printer)),
    haptics: { signalLock: () => undefined, signalSelection: () => undefined },
    keepAwake: { acquire: () => () => undefined },
    system: browserSystem,
    sharing: createBrowserSharing(fileStore),
    MapView: createBrowserMapView({ fileStore, fetch: fetchThroughFakes }),
    DateTimeInput: BrowserDateTimeInput,
  };
}
