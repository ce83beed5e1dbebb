import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { DocumentPicker, PickedDocument } from "../services/DocumentPicker";

/** The cache directory that expo-document-picker copies into. */
function getCopyDirectory(): Directory {
  return new Directory(Paths.cache, "DocumentPicker");
}

/** A content provider may offer only a stream, and reading a ZIP needs random access. */
async function copyToCache({ name, uri }: PickedDocument, index: number): Promise<PickedDocument> {
  const directory = getCopyDirectory();
  directory.create({ intermediates: true, idempotent: true });
  const copy = new File(directory, `${index}.zip`);
  await new File(uri).copy(copy, { overwrite: true });
  return { name, uri: copy.uri };
}

export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    async pickDocuments() {
      // On Android the picker's own copy runs on the main thread, which gigabytes would freeze.
      const copyToCacheDirectory = Platform.OS === "ios";
      // Providers report a ZIP under several MIME types, so the content is checked instead.
      const result = await getDocumentAsync({ type: "*/*", multiple: true, copyToCacheDirectory });
      const documents = (result.assets ?? []).map(({ name, uri }) => ({ name, uri }));
      return copyToCacheDirectory ? documents : Promise.all(documents.map(copyToCache));
    },
    async releaseDocuments() {
      const directory = getCopyDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
