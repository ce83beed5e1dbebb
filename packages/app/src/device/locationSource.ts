import { computeGeoidHeight } from "@pendage/shared";
import * as Location from "expo-location";
import { Platform } from "react-native";
import type { LocationSource, PositionFix } from "../services/LocationSource";
import { convertPermission } from "./convertPermission";

/**
 * Core Location reports height above sea level, with a negative `altitudeAccuracy` when invalid.
 * Android reports height above the WGS 84 ellipsoid, and exactly 0 when it has none.
 */
function convertAltitude(coords: Location.LocationObjectCoords): number | null {
  const { altitude, altitudeAccuracy, latitude, longitude } = coords;
  if (altitude === null) return null;
  if (Platform.OS === "ios")
    return altitudeAccuracy !== null && altitudeAccuracy > 0 ? altitude : null;
  return altitude === 0 ? null : altitude - computeGeoidHeight({ lat: latitude, lon: longitude });
}

function convertLocation({ coords, timestamp }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    alt: convertAltitude(coords),
    // Android reports 0 when the accuracy is unknown.
    accuracyM: coords.accuracy === 0 ? null : coords.accuracy,
    timestampMs: timestamp,
  };
}

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's dialog asks for network location, and rejects the watch when the user declines.
  mayShowUserSettingsDialog: false,
};

export function createDeviceLocationSource(): LocationSource {
  return {
    getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
    requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertPermission),
    isEnabled: () => Location.hasServicesEnabledAsync(),
    watchPosition(onFix, onError) {
      function handleLocation(location: Location.LocationObject): void {
        // A negative accuracy is Core Location's mark for invalid coordinates.
        if ((location.coords.accuracy ?? 0) >= 0) onFix(convertLocation(location));
      }
      const subscription = Location.watchPositionAsync(
        WATCH_OPTIONS,
        handleLocation,
        onError,
      ).catch(onError);
      return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
    },
  };
}
