import { formatByteCount, type FileStore, type NotebookRecords } from "@pendage/shared";
import {
  collectExportFiles,
  prepareExportDirectory,
  sumByteCounts,
  writeExportFile,
  type ExportResult,
} from "../export/exportFiles";
import { formatPhotoLocations } from "../export/missingPhotos";
import {
  createProgressTracker,
  type ProgressTracker,
  type TaskOptions,
} from "../export/progressTracker";
import { RefusalError } from "../export/RefusalError";
import {
  ARCHIVE_FORMAT_NAME,
  ARCHIVE_LIMITS,
  ARCHIVE_SCHEMA_VERSION,
  DATA_PATH,
  MANIFEST_PATH,
  countRecords,
  listPhotoPaths,
  type ArchiveContent,
  type Manifest,
} from "./archiveFormat";
import { serializeData } from "./serializeData";
import { validateRecords } from "./validateRecords";
import { writeZip, type ZipInput } from "./zipWriter";

export interface ArchiveRequest extends ArchiveContent {
  baseName: string;
  backupId: string;
  appVersion: string;
  createdAt: Date;
  /** Defaults to `ARCHIVE_LIMITS.partByteCount`. */
  maxPartByteCount?: number;
}

interface SizedInput extends ZipInput {
  byteCount: number;
}

/** Splits `inputs`, in order, into groups that respect the size and entry limits of one part. */
function partitionInputs(inputs: readonly SizedInput[], maxByteCount: number): SizedInput[][] {
  const parts: SizedInput[][] = [];
  let partByteCount = 0;
  for (const input of inputs) {
    const part = parts.at(-1);
    const hasRoom = partByteCount + input.byteCount <= maxByteCount;
    if (part && hasRoom && part.length < ARCHIVE_LIMITS.partEntryCount) {
      part.push(input);
      partByteCount += input.byteCount;
    } else {
      parts.push([input]);
      partByteCount = input.byteCount;
    }
  }
  return parts;
}

/** Lists the photo files. A path that cannot be read, now or later, is added to `missingFiles`. */
async function listPhotoInputs(
  fileStore: FileStore,
  records: NotebookRecords,
  missingFiles: Set<string>,
  tracker: ProgressTracker,
): Promise<SizedInput[]> {
  const inputs: SizedInput[] = [];
  for (const path of new Set(records.photos.flatMap(listPhotoPaths))) {
    const byteCount = await fileStore.getFileSize(path);
    await tracker.advance(0);
    if (byteCount === null || byteCount > ARCHIVE_LIMITS.photoByteCount) {
      missingFiles.add(path);
      continue;
    }
    // The entry list is fixed by the time of the read, so a failed read leaves an empty entry.
    const loadBytes = (): Promise<Uint8Array> =>
      fileStore.readBytes(path).catch(() => {
        missingFiles.add(path);
        return new Uint8Array();
      });
    inputs.push({ path, byteCount, loadBytes });
  }
  return inputs;
}

async function createDataInput(
  content: ArchiveContent,
  tracker: ProgressTracker,
): Promise<SizedInput> {
  const bytes = await serializeData(content, tracker);
  if (bytes.length > ARCHIVE_LIMITS.dataByteCount) {
    throw new RefusalError(
      `These records take ${formatByteCount(bytes.length)}, over the limit of ` +
        `${formatByteCount(ARCHIVE_LIMITS.dataByteCount)} for one backup. Export fewer at a time.`,
    );
  }
  return { path: DATA_PATH, byteCount: bytes.length, loadBytes: async () => bytes };
}

/** Runs the checks of a restore, so that a fault is reported while the notebook still exists. */
async function listRecordWarnings(
  records: NotebookRecords,
  tracker: ProgressTracker,
): Promise<string[]> {
  try {
    await validateRecords({ ...records }, tracker);
    return [];
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    return [`${error.message} Correct it and back up again, or this backup will not restore.`];
  }
}

function listFileWarnings(records: NotebookRecords, missingFiles: ReadonlySet<string>): string[] {
  const photos = records.photos.filter((photo) =>
    listPhotoPaths(photo).some((path) => missingFiles.has(path)),
  );
  if (photos.length === 0) return [];
  return [
    `Files are missing from this phone for ${formatPhotoLocations(photos, records.stations)}. ` +
      "Everything else is in the backup.",
  ];
}

/** Writes a backup as one ZIP or as numbered parts. A failure or cancellation leaves no file. */
export async function writeArchive(
  fileStore: FileStore,
  request: ArchiveRequest,
  options: TaskOptions = {},
): Promise<ExportResult> {
  const { records, baseName, maxPartByteCount = ARCHIVE_LIMITS.partByteCount } = request;
  const planningTracker = createProgressTracker(0, { signal: options.signal });
  const recordWarnings = await listRecordWarnings(records, planningTracker);
  const missingFiles = new Set<string>();
  const inputs = [
    await createDataInput(request, planningTracker),
    ...(await listPhotoInputs(fileStore, records, missingFiles, planningTracker)),
  ];
  const totalByteCount = sumByteCounts(inputs);
  await prepareExportDirectory(fileStore, totalByteCount);

  const parts = partitionInputs(inputs, maxPartByteCount);
  const encodeManifest = (partNumber: number): Uint8Array => {
    const manifest: Manifest = {
      format: ARCHIVE_FORMAT_NAME,
      schemaVersion: ARCHIVE_SCHEMA_VERSION,
      appVersion: request.appVersion,
      createdAt: request.createdAt.toISOString(),
      scope: request.scope,
      backupId: request.backupId,
      partNumber,
      partCount: parts.length,
      counts: countRecords(records),
      missingFiles: [...missingFiles],
    };
    return new TextEncoder().encode(`${JSON.stringify(manifest, null, 2)}\n`);
  };

  const tracker = createProgressTracker(totalByteCount, options);
  const files = await collectExportFiles(fileStore, async (addFile) => {
    for (const [index, partInputs] of parts.entries()) {
      const suffix = parts.length > 1 ? `_part-${index + 1}-of-${parts.length}` : "";
      const file = { name: `${baseName}${suffix}.zip`, mimeType: "application/zip" };
      // The manifest comes last, so that it lists the files that failed to read.
      const manifestInput = {
        path: MANIFEST_PATH,
        loadBytes: async () => encodeManifest(index + 1),
      };
      addFile(
        await writeExportFile(fileStore, file, (writeChunk) =>
          writeZip([...partInputs, manifestInput], async (chunk) => {
            await writeChunk(chunk);
            await tracker.advance(chunk.length);
          }),
        ),
      );
    }
  });
  return { files, warnings: [...recordWarnings, ...listFileWarnings(records, missingFiles)] };
}
