import {
  COLLECTION_NAMES,
  type FileReader,
  type FileStore,
  type NotebookRecords,
} from "@pendage/shared";
import { z } from "zod";
import type { PickedDocument } from "../DocumentPicker";
import { sumByteCounts } from "../export/exportFiles";
import { createProgressTracker, type TaskOptions } from "../export/progressTracker";
import { RefusalError } from "../export/RefusalError";
import {
  ARCHIVE_LIMITS,
  DATA_PATH,
  displaySettingsSchema,
  listPhotoPaths,
  type ArchiveContent,
  type Manifest,
} from "./archiveFormat";
import {
  assertCompleteBackup,
  assertEntrySize,
  readArchivePart,
  readJsonEntry,
  type ArchivePart,
} from "./archivePart";
import { validateRecords } from "./validateRecords";
import type { ZipEntry } from "./zipReader";

/** A backup whose manifest, records and checksums are valid. Its files stay open until `close`. */
export interface VerifiedArchive extends ArchiveContent {
  manifest: Manifest;
  /** The photo files in the archive, keyed by the path that their record names. */
  files: Map<string, ZipEntry>;
  /** Paths that records name but that were already missing when the backup was made. */
  missingFiles: Set<string>;
  dataByteCount: number;
  close(): void;
}

const dataSchema = z.looseObject({ settings: displaySettingsSchema.nullable().catch(null) });

function findEntry(parts: readonly ArchivePart[], path: string, maxByteCount: number): ZipEntry {
  const entry = parts.find((part) => part.entries.has(path))?.entries.get(path);
  if (!entry) throw new RefusalError(`This backup is incomplete: ${path} is not in it.`);
  assertEntrySize(entry, maxByteCount);
  return entry;
}

function assertCounts(manifest: Manifest, records: NotebookRecords): void {
  for (const name of COLLECTION_NAMES) {
    if (records[name].length !== manifest.counts[name]) {
      throw new RefusalError(
        `This backup is damaged: its manifest counts ${manifest.counts[name]} ${name}, ` +
          `but it holds ${records[name].length}.`,
      );
    }
  }
}

async function verifyParts(
  parts: readonly ArchivePart[],
  options: TaskOptions,
): Promise<Omit<VerifiedArchive, "close">> {
  const manifest = assertCompleteBackup(parts);
  const totalByteCount = sumByteCounts(parts.flatMap((part) => [...part.entries.values()]));
  const tracker = createProgressTracker(totalByteCount, options);

  const dataEntry = findEntry(parts, DATA_PATH, ARCHIVE_LIMITS.dataByteCount);
  const data = dataSchema.safeParse(await readJsonEntry(dataEntry, tracker));
  if (!data.success) throw new RefusalError(`This backup is damaged: ${DATA_PATH} is unreadable.`);
  const records = await validateRecords(data.data, tracker);
  assertCounts(manifest, records);

  const missingFiles = new Set(parts.flatMap((part) => part.manifest.missingFiles));
  const files = new Map<string, ZipEntry>();
  for (const path of records.photos.flatMap(listPhotoPaths)) {
    if (!missingFiles.has(path)) {
      files.set(path, findEntry(parts, path, ARCHIVE_LIMITS.photoByteCount));
    }
  }
  for (const entry of files.values()) {
    await entry.readChunks((chunk) => tracker.advance(chunk.length));
  }

  return {
    manifest,
    scope: manifest.scope,
    records,
    settings: data.data.settings,
    files,
    missingFiles,
    dataByteCount: dataEntry.byteCount,
  };
}

/** Reads and verifies the parts of one backup. It writes nothing. */
export async function openArchive(
  fileStore: FileStore,
  documents: readonly PickedDocument[],
  options: TaskOptions = {},
): Promise<VerifiedArchive> {
  const fileReaders: FileReader[] = [];
  const closeReaders = (): void =>
    fileReaders.splice(0).forEach((fileReader) => fileReader.close());
  try {
    const manifestTracker = createProgressTracker(0, { signal: options.signal });
    const parts: ArchivePart[] = [];
    for (const { uri, name } of documents) {
      const fileReader = await fileStore.openReader(uri);
      fileReaders.push(fileReader);
      parts.push(await readArchivePart(fileReader, name, manifestTracker));
    }
    return { ...(await verifyParts(parts, options)), close: closeReaders };
  } catch (error) {
    closeReaders();
    throw error;
  }
}
