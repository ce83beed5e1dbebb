import type { TileDownloader, TileSource } from "@pendage/map";
import type { FileStore } from "@pendage/shared";
import type { ComponentType } from "react";
import type { Notebook } from "../db/notebook";
import type { Assistant } from "./Assistant";
import type { Camera, CameraPreviewProps } from "./Camera";
import type { DocumentPicker } from "./DocumentPicker";
import type { Geocoder } from "./Geocoder";
import type { ImageProcessor } from "./ImageProcessor";
import type { LocalModel } from "./LocalModel";
import type { LocationSource } from "./LocationSource";
import type { MapView } from "./MapView";
import type { NetworkMonitor } from "./NetworkMonitor";
import type { OrientationSensor } from "./OrientationSensor";
import type { PhotoPicker } from "./PhotoPicker";
import type { Printer } from "./Printer";
import type { SecretStore } from "./SecretStore";
import type { SqlExecutor } from "./SqlExecutor";
import type { DateTimeInput, Haptics, KeepAwake, Sharing, System } from "./system";

/** What an entry point supplies: one adapter per capability of the phone. */
export interface PlatformServices {
  appVersion: string;
  generateId: () => string;
  /** Opens the SQLite file. Throws when it cannot be read. */
  openDatabase: () => SqlExecutor;
  /** Hands the SQLite file to the share sheet without opening it. */
  shareDatabaseFile: () => Promise<void>;
  fileStore: FileStore;
  secretStore: SecretStore;
  fetch: typeof fetch;
  networkMonitor: NetworkMonitor;
  locationSource: LocationSource;
  orientationSensor: OrientationSensor;
  geocoder: Geocoder;
  localModel: LocalModel;
  camera: Camera;
  photoPicker: PhotoPicker;
  imageProcessor: ImageProcessor;
  documentPicker: DocumentPicker;
  printer: Printer;
  haptics: Haptics;
  keepAwake: KeepAwake;
  system: System;
  sharing: Sharing;
  MapView: MapView;
  CameraPreview: ComponentType<CameraPreviewProps>;
  DateTimeInput: DateTimeInput;
}

/** What screens use: the adapters, and the services built on them, which are real everywhere. */
export interface Services extends PlatformServices {
  notebook: Notebook;
  tileSource: TileSource;
  tileDownloader: TileDownloader;
  assistant: Assistant;
}
