import type { DirectoryEntry, FileStore } from "@pendage/shared";
import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

function describeEntry(entry: File | Directory): DirectoryEntry {
  const { name } = entry;
  return entry instanceof Directory
    ? { name, isDirectory: true, byteCount: 0, modifiedAtMs: 0 }
    : { name, isDirectory: false, byteCount: entry.size, modifiedAtMs: entry.lastModified ?? 0 };
}

/** Files under the document directory. Each is written in `partial/`, then renamed to its path. */
export function createDeviceFileStore(): FileStore {
  const rootDirectory = new Directory(Paths.document, "files");
  const partialDirectory = new Directory(Paths.document, "partial");
  // Anything still here belongs to a write that a previous run did not finish.
  if (partialDirectory.exists) partialDirectory.delete();

  function getFile(path: string): File {
    return new File(rootDirectory, path);
  }

  function getPartialFile(): File {
    partialDirectory.create({ idempotent: true });
    return new File(partialDirectory, randomUUID());
  }

  function publishFile(source: File, path: string): void {
    const target = getFile(path);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    source.moveSync(target, { overwrite: true });
  }

  async function writeAtomically(path: string, fillFile: (file: File) => unknown): Promise<void> {
    const partialFile = getPartialFile();
    try {
      await fillFile(partialFile);
    } catch (error) {
      if (partialFile.exists) partialFile.delete();
      throw error;
    }
    publishFile(partialFile, path);
  }

  return {
    getUri: (path) => Paths.join(rootDirectory, path),
    async getFileSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    readBytes: async (path) => getFile(path).bytes(),
    readText: async (path) => getFile(path).text(),
    writeFile: (path, content) =>
      writeAtomically(path, (file) => {
        file.create();
        if (content.length > 0) file.write(content);
      }),
    importFile: (sourceUri, path) =>
      writeAtomically(path, (file) => new File(sourceUri).copy(file)),
    moveFile: async (sourcePath, targetPath) => publishFile(getFile(sourcePath), targetPath),
    async deletePath(path) {
      const uri = Paths.join(rootDirectory, path);
      const { exists, isDirectory } = Paths.info(uri);
      if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    },
    async listDirectory(path) {
      const directory = new Directory(rootDirectory, path);
      return directory.exists ? directory.list().map(describeEntry) : [];
    },
    async openWriter(path) {
      const partialFile = getPartialFile();
      partialFile.create();
      const handle = partialFile.open(FileMode.WriteOnly);
      return {
        write: async (chunk) => handle.writeBytes(chunk),
        async close() {
          handle.close();
          publishFile(partialFile, path);
        },
        async abort() {
          handle.close();
          partialFile.delete();
        },
      };
    },
    async openReader(uri) {
      const file = new File(uri);
      const handle = file.open(FileMode.ReadOnly);
      return {
        byteCount: file.size,
        async read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: () => handle.close(),
      };
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
