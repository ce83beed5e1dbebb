import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APPLICATION_ID = "app.pendage.notebook";
const PRIMARY_COLOR = "#15803D";
const SYMBOL_IMAGE = "./assets/generated/symbol.png";

const CAMERA_PURPOSE =
  "To photograph outcrops and samples, and to show your stations in the landscape.";
const MICROPHONE_PURPOSE = "To dictate field notes. Your voice never leaves this phone.";

const config: ExpoConfig = {
  name: "Pendage",
  slug: "pendage",
  scheme: "pendage",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/generated/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      // "Save Image" in the share sheet needs this key.
      NSPhotoLibraryAddUsageDescription: "To save a shared photo or stereonet to your library.",
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: SYMBOL_IMAGE,
      monochromeImage: SYMBOL_IMAGE,
      backgroundColor: PRIMARY_COLOR,
    },
    // Without this permission, Android 12 and later deliver about 5 sensor samples a second.
    permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions: [
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "expo-router",
    "expo-sqlite",
    "@maplibre/maplibre-react-native",
    "@react-native-community/datetimepicker",
    [
      "expo-splash-screen",
      { image: SYMBOL_IMAGE, imageWidth: 220, backgroundColor: PRIMARY_COLOR },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-sensors", { motionPermission: "To measure dip and strike with the phone on the rock." }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "To record where each station is, and to show you on the map.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: MICROPHONE_PURPOSE,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "To add photos from your library to a station.",
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: MICROPHONE_PURPOSE,
      },
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission: MICROPHONE_PURPOSE,
        speechRecognitionPermission: "To turn dictation into field notes, on this phone only.",
      },
    ],
  ],
};

export default config;
