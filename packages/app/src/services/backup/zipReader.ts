import { formatInteger, type FileReader } from "@pendage/shared";
import {
  configure,
  ERR_ENCRYPTED,
  ERR_UNSUPPORTED_COMPRESSION,
  Reader,
  ZipReader,
  type FileEntry,
} from "@zip.js/zip.js";
import type { ChunkWriter } from "../export/exportFiles";
import { RefusalError } from "../export/RefusalError";
import { ARCHIVE_LIMITS } from "./archiveFormat";
import { InflateStream } from "./InflateStream";

// Set on every platform, so that tests and the preview decode as the phone does.
configure({ useWebWorkers: false, DecompressionStream: InflateStream });

export interface ZipEntry {
  /** The path inside the ZIP, with "/" as the separator. */
  path: string;
  byteCount: number;
  /** Streams the uncompressed content. Rejects if its size or CRC-32 differs from the header's. */
  readChunks(writeChunk: ChunkWriter): Promise<void>;
}

class RandomAccessReader extends Reader<FileReader> {
  constructor(private readonly fileReader: FileReader) {
    super(fileReader);
    this.size = fileReader.byteCount;
  }

  override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return this.fileReader.read(offset, Math.max(Math.min(length, this.size - offset), 0));
  }
}

function describeEntryError(error: unknown, path: string): string {
  const message = error instanceof Error ? error.message : "";
  if (message === ERR_ENCRYPTED) {
    return "This ZIP is protected by a password. Zip it again without one.";
  }
  if (message === ERR_UNSUPPORTED_COMPRESSION) {
    return "This ZIP uses a compression method that Pendage cannot read. Zip it again with the standard method (Deflate).";
  }
  return `This backup is damaged: ${path} does not match its checksum. Try another copy of it.`;
}

async function readEntryChunks(entry: FileEntry, writeChunk: ChunkWriter): Promise<void> {
  let byteCount = 0;
  // Tells an error of `writeChunk`, such as a full disk, from an error in the ZIP.
  let consumerError: unknown;
  const sink = new WritableStream<Uint8Array>({
    async write(chunk) {
      byteCount += chunk.length;
      if (byteCount > entry.uncompressedSize) {
        throw new RangeError(`Entry exceeds its uncompressedSize of ${entry.uncompressedSize}`);
      }
      await writeChunk(chunk).catch((error: unknown) => {
        consumerError = error;
        throw error;
      });
    },
  });
  try {
    await entry.getData(sink, { preventClose: true });
  } catch (error) {
    throw (
      consumerError ?? new RefusalError(describeEntryError(error, entry.filename), { cause: error })
    );
  }
}

async function describeUnreadableZip(fileReader: FileReader, fileName: string): Promise<string> {
  const signature = await fileReader.read(0, Math.min(2, fileReader.byteCount));
  return String.fromCharCode(...signature) === "PK"
    ? `“${fileName}” is incomplete or damaged. It may have been cut short while it was copied: copy it to this phone again.`
    : `“${fileName}” is not a ZIP file.`;
}

/** Lists the file entries of a ZIP from its central directory, without reading their content. */
export async function listZipEntries(
  fileReader: FileReader,
  fileName: string,
): Promise<ZipEntry[]> {
  const zipReader = new ZipReader(new RandomAccessReader(fileReader), {
    checkSignature: true,
  });
  const entries: ZipEntry[] = [];
  try {
    for await (const entry of zipReader.getEntriesGenerator()) {
      if (entry.directory) continue;
      entries.push({
        // Windows PowerShell 5 writes backslashes.
        path: entry.filename.replace(/\\/g, "/"),
        byteCount: entry.uncompressedSize,
        readChunks: (writeChunk) => readEntryChunks(entry, writeChunk),
      });
      if (entries.length > ARCHIVE_LIMITS.readEntryCount) break;
    }
  } catch (error) {
    throw new RefusalError(await describeUnreadableZip(fileReader, fileName), { cause: error });
  }
  if (entries.length > ARCHIVE_LIMITS.readEntryCount) {
    throw new RefusalError(
      `“${fileName}” holds more than the limit of ${formatInteger(ARCHIVE_LIMITS.readEntryCount)} files.`,
    );
  }
  return entries;
}
