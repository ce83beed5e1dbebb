import { NativeModules } from "react-native";

/**
 * Registers the native modules of MapLibre React Native, so that its real components render under
 * Jest. Import this file before the library.
 */
export const mapLibreModules = {
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNLogModule: { onLog: () => ({ remove: () => undefined }) },
  MLRNMapViewModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: { addHeader: jest.fn() },
  MLRNVectorSourceModule: {},
};

Object.assign(NativeModules, mapLibreModules);
