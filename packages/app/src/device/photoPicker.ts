import { isValid, parse } from "date-fns";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { PhotoPicker } from "../services/PhotoPicker";

/** EXIF gives local time without a zone, which is taken to be the phone's. */
function parseExifDate(value: unknown): Date | null {
  if (typeof value !== "string") return null;
  const date = parse(value, "yyyy:MM:dd HH:mm:ss", new Date());
  return isValid(date) ? date : null;
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    async pickImages() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsMultipleSelection: true,
        orderedSelection: true,
        exif: true,
      });
      return (assets ?? []).map((asset) => ({
        uri: asset.uri,
        takenAt: parseExifDate(asset.exif?.DateTimeOriginal),
      }));
    },
  };
}
