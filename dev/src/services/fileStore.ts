import type { DirectoryEntry, FileStore } from "@pendage/shared";
import { createStore, delMany, entries, set } from "idb-keyval";
import { storageSimulation } from "../simulatedPhone";

const FREE_BYTE_COUNT = 41e9;
const DIRECTORY_URI_PREFIX = "preview-file://files/";
const MIME_TYPES: Record<string, string> = { jpg: "image/jpeg", png: "image/png" };

/** Files as blobs in IndexedDB. A file's URI is an object URL, so that an image view can load it. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const indexedDbStore = createStore("pendage-files", "files");
  const files = new Map(await entries<string, File>(indexedDbStore));
  const objectUrls = new WeakMap<File, string>();

  function getFile(path: string): File {
    const file = files.get(path);
    if (!file) throw new Error(`No file exists at ${path}`);
    return file;
  }

  async function storeFile(path: string, parts: (Uint8Array | string | Blob)[]): Promise<void> {
    if (storageSimulation.getState().isFull) throw new Error("ENOSPC: no space left on device");
    const type = MIME_TYPES[path.slice(path.lastIndexOf(".") + 1)];
    const file = new File(parts as BlobPart[], path, { type });
    await set(path, file, indexedDbStore);
    files.set(path, file);
  }

  async function deletePath(path: string): Promise<void> {
    const paths = files.has(path)
      ? [path]
      : [...files.keys()].filter((key) => key.startsWith(`${path}/`));
    for (const key of paths) files.delete(key);
    await delMany(paths, indexedDbStore);
  }

  async function fetchBlob(uri: string): Promise<Blob> {
    return (await fetch(uri)).blob();
  }

  return {
    deletePath,
    getUri(path) {
      const file = files.get(path);
      if (!file) return DIRECTORY_URI_PREFIX + path;
      const objectUrl = objectUrls.get(file) ?? URL.createObjectURL(file);
      objectUrls.set(file, objectUrl);
      return objectUrl;
    },
    getFileSize: async (path) => files.get(path)?.size ?? null,
    readBytes: async (path) => new Uint8Array(await getFile(path).arrayBuffer()),
    readText: async (path) => getFile(path).text(),
    writeFile: (path, content) => storeFile(path, [content]),
    importFile: async (sourceUri, path) => storeFile(path, [await fetchBlob(sourceUri)]),
    async moveFile(sourcePath, targetPath) {
      await storeFile(targetPath, [getFile(sourcePath)]);
      await deletePath(sourcePath);
    },
    async listDirectory(path) {
      const directoryEntries = new Map<string, DirectoryEntry>();
      for (const [key, file] of files) {
        if (!key.startsWith(`${path}/`)) continue;
        const [name = "", childName] = key.slice(path.length + 1).split("/");
        directoryEntries.set(
          name,
          childName === undefined
            ? { name, isDirectory: false, byteCount: file.size, modifiedAtMs: file.lastModified }
            : { name, isDirectory: true, byteCount: 0, modifiedAtMs: 0 },
        );
      }
      return [...directoryEntries.values()];
    },
    async openWriter(path) {
      const chunks: Uint8Array[] = [];
      return {
        write: async (chunk) => void chunks.push(chunk.slice()),
        close: () => storeFile(path, chunks),
        abort: async () => void chunks.splice(0),
      };
    },
    async openReader(uri) {
      const blob = await fetchBlob(uri);
      return {
        byteCount: blob.size,
        read: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: () => undefined,
      };
    },
    getFreeByteCount: async () => (storageSimulation.getState().isFull ? 0 : FREE_BYTE_COUNT),
  };
}
