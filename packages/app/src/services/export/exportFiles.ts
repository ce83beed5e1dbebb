import { formatByteCount, type FileStore } from "@pendage/shared";
import { RefusalError } from "./RefusalError";

export const EXPORT_DIRECTORY = "exports";

/** The receiving app can read a shared file long after the share sheet has closed. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Left free, so that the database can still save after a large export or restore. */
const RESERVED_BYTE_COUNT = 20e6;

export interface ExportFile {
  name: string;
  path: string;
  mimeType: string;
  byteCount: number;
}

export interface ExportResult {
  files: ExportFile[];
  /** Sentences for the user about anything that the files do not contain. */
  warnings: string[];
}

export type ChunkWriter = (chunk: Uint8Array) => Promise<void>;

export function sumByteCounts(items: readonly { byteCount: number }[]): number {
  return items.reduce((sum, item) => sum + item.byteCount, 0);
}

export async function deleteExpiredExports(
  fileStore: FileStore,
  nowMs = Date.now(),
): Promise<void> {
  for (const entry of await fileStore.listDirectory(EXPORT_DIRECTORY)) {
    if (nowMs - entry.modifiedAtMs > EXPORT_RETENTION_MS) {
      await fileStore.deletePath(`${EXPORT_DIRECTORY}/${entry.name}`);
    }
  }
}

/** Throws a `RefusalError` unless `byteCount` bytes can be written. */
export async function assertFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new RefusalError(
      `There is not enough space on this phone: ${formatByteCount(requiredByteCount)} is needed ` +
        `and ${formatByteCount(freeByteCount)} is free. Free some space and try again.`,
    );
  }
}

/** Deletes expired exports, and recent ones too if `byteCount` bytes would not fit otherwise. */
export async function prepareExportDirectory(
  fileStore: FileStore,
  byteCount: number,
): Promise<void> {
  await deleteExpiredExports(fileStore);
  if ((await fileStore.getFreeByteCount()) < byteCount + RESERVED_BYTE_COUNT) {
    await fileStore.deletePath(EXPORT_DIRECTORY);
  }
  await assertFreeSpace(fileStore, byteCount);
}

/** Streams the chunks of `produceChunks` to `path`, and leaves no file if it throws. */
export async function writeStreamedFile(
  fileStore: FileStore,
  path: string,
  produceChunks: (writeChunk: ChunkWriter) => Promise<void>,
): Promise<number> {
  const writer = await fileStore.openWriter(path);
  let byteCount = 0;
  try {
    await produceChunks((chunk) => {
      byteCount += chunk.length;
      return writer.write(chunk);
    });
  } catch (error) {
    await writer.abort();
    throw error;
  }
  await writer.close();
  return byteCount;
}

export async function writeExportFile(
  fileStore: FileStore,
  { name, mimeType }: Pick<ExportFile, "name" | "mimeType">,
  produceChunks: (writeChunk: ChunkWriter) => Promise<void>,
): Promise<ExportFile> {
  const path = `${EXPORT_DIRECTORY}/${name}`;
  const byteCount = await writeStreamedFile(fileStore, path, produceChunks);
  return { name, path, mimeType, byteCount };
}

/** Returns the files that `produceFiles` adds. If it throws, they are deleted. */
export async function collectExportFiles(
  fileStore: FileStore,
  produceFiles: (addFile: (file: ExportFile) => void) => Promise<void>,
): Promise<ExportFile[]> {
  const files: ExportFile[] = [];
  try {
    await produceFiles((file) => files.push(file));
    return files;
  } catch (error) {
    for (const file of files) await fileStore.deletePath(file.path);
    throw error;
  }
}
