import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import type { FileStore } from "@pendage/shared";

export interface NodeFileStore extends FileStore {
  /** Overrides the free space. At 0 every write fails. */
  setFreeByteCount(byteCount: number): void;
}

/** A FileStore in `rootDirectory`. Its I/O is synchronous, so it also resolves under fake timers. */
export function createNodeFileStore(rootDirectory: string): NodeFileStore {
  let freeByteCount = 41e9;
  let temporaryFileCount = 0;

  function resolvePath(relativePath: string): string {
    return path.join(rootDirectory, relativePath);
  }

  function createTemporaryPath(): string {
    if (freeByteCount === 0) throw new Error("ENOSPC: no space left on device");
    fs.mkdirSync(resolvePath(".partial"), { recursive: true });
    return resolvePath(`.partial/${temporaryFileCount++}`);
  }

  function publishFile(absoluteSourcePath: string, relativePath: string): void {
    fs.mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
    fs.renameSync(absoluteSourcePath, resolvePath(relativePath));
  }

  async function writeFile(relativePath: string, content: Uint8Array | string): Promise<void> {
    const temporaryPath = createTemporaryPath();
    fs.writeFileSync(temporaryPath, content);
    publishFile(temporaryPath, relativePath);
  }

  return {
    writeFile,
    getUri: (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
    async getFileSize(relativePath) {
      const stats = fs.statSync(resolvePath(relativePath), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    readBytes: async (relativePath) => new Uint8Array(fs.readFileSync(resolvePath(relativePath))),
    readText: async (relativePath) => fs.readFileSync(resolvePath(relativePath), "utf8"),
    importFile: async (sourceUri, relativePath) =>
      writeFile(relativePath, fs.readFileSync(fileURLToPath(sourceUri))),
    moveFile: async (sourcePath, targetPath) => publishFile(resolvePath(sourcePath), targetPath),
    deletePath: async (relativePath) =>
      fs.rmSync(resolvePath(relativePath), { recursive: true, force: true }),
    async listDirectory(relativePath) {
      const directory = resolvePath(relativePath);
      if (!fs.existsSync(directory)) return [];
      return fs.readdirSync(directory).map((name) => {
        const stats = fs.statSync(path.join(directory, name));
        return stats.isDirectory()
          ? { name, isDirectory: true, byteCount: 0, modifiedAtMs: 0 }
          : { name, isDirectory: false, byteCount: stats.size, modifiedAtMs: stats.mtimeMs };
      });
    },
    async openWriter(relativePath) {
      const temporaryPath = createTemporaryPath();
      const descriptor = fs.openSync(temporaryPath, "w");
      return {
        write: async (chunk) => fs.writeFileSync(descriptor, chunk),
        async close() {
          fs.closeSync(descriptor);
          publishFile(temporaryPath, relativePath);
        },
        async abort() {
          fs.closeSync(descriptor);
          fs.rmSync(temporaryPath);
        },
      };
    },
    async openReader(uri) {
      const descriptor = fs.openSync(fileURLToPath(uri), "r");
      return {
        byteCount: fs.fstatSync(descriptor).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: () => fs.closeSync(descriptor),
      };
    },
    getFreeByteCount: async () => freeByteCount,
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
  };
}
