import { XMLParser } from "fast-xml-parser";
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

const EXPECTED_IOS_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
  "NSSpeechRecognitionUsageDescription",
];

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "HIGH_SAMPLING_RATE_SENSORS",
  "INTERNET",
  "RECORD_AUDIO",
  "VIBRATE",
].map((name) => `android.permission.${name}`);

interface PermissionAttributes {
  "android:name": string;
  "tools:node"?: string;
}

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown> };
  android: { manifest: { manifest: { "uses-permission": { $: PermissionAttributes }[] } } };
}

function readNativeConfig(appDirectory: string): NativeConfig {
  const expoArguments = [
    require.resolve("expo/bin/cli"),
    "config",
    "--type",
    "introspect",
    "--json",
  ];
  const output = execFileSync(process.execPath, expoArguments, {
    cwd: appDirectory,
    encoding: "utf8",
  });
  return JSON.parse(output)._internal.modResults;
}

/** Returns the permissions that Gradle merges in from the manifests of the app's dependencies. */
function listLibraryPermissions(appDirectory: string): PermissionAttributes[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    isArray: (name) => name === "uses-permission",
  });
  const { dependencies } = JSON.parse(
    readFileSync(path.join(appDirectory, "package.json"), "utf8"),
  );
  return Object.keys(dependencies)
    .map((name) =>
      path.join(appDirectory, "../../node_modules", name, "android/src/main/AndroidManifest.xml"),
    )
    .filter(existsSync)
    .flatMap((file) => parser.parse(readFileSync(file, "utf8")).manifest["uses-permission"] ?? []);
}

/** Throws unless both platforms ask for exactly the expected permissions. */
export function checkPermissions(appDirectory: string): void {
  const { ios, android } = readNativeConfig(appDirectory);

  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);

  const appPermissions = android.manifest.manifest["uses-permission"].map((element) => element.$);
  const permissionNames = new Set(
    [...appPermissions, ...listLibraryPermissions(appDirectory)].map(
      (entry) => entry["android:name"],
    ),
  );
  for (const entry of appPermissions) {
    if (entry["tools:node"] === "remove") permissionNames.delete(entry["android:name"]);
  }
  assert.deepEqual([...permissionNames].sort(), EXPECTED_ANDROID_PERMISSIONS);

  console.log(
    `Permissions: ${usageKeys.length} on iOS and ${permissionNames.size} on Android, as expected`,
  );
}
