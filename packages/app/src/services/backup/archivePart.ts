import { formatByteCount, type FileReader } from "@pendage/shared";
import type { ProgressTracker } from "../export/progressTracker";
import { RefusalError } from "../export/RefusalError";
import {
  ARCHIVE_LIMITS,
  ARCHIVE_SCHEMA_VERSION,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from "./archiveFormat";
import { listZipEntries, type ZipEntry } from "./zipReader";

/** One ZIP file of a backup. */
export interface ArchivePart {
  manifest: Manifest;
  /** Keyed by the path from the manifest's directory. */
  entries: Map<string, ZipEntry>;
}

export function assertEntrySize(entry: ZipEntry, maxByteCount: number): void {
  if (entry.byteCount > maxByteCount) {
    throw new RefusalError(
      `${entry.path} in this backup is ${formatByteCount(entry.byteCount)}, ` +
        `over the limit of ${formatByteCount(maxByteCount)}.`,
    );
  }
}

/** Returns the parsed content of `entry`, or undefined if it is not JSON. */
export async function readJsonEntry(entry: ZipEntry, tracker: ProgressTracker): Promise<unknown> {
  const decoder = new TextDecoder();
  const textChunks: string[] = [];
  await entry.readChunks(async (chunk) => {
    textChunks.push(decoder.decode(chunk, { stream: true }));
    await tracker.advance(chunk.length);
  });
  try {
    return JSON.parse(textChunks.join(""));
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

function assertSafePaths(entries: readonly ZipEntry[], fileName: string): void {
  const paths = new Set<string>();
  for (const { path } of entries) {
    if (/^(\/|[a-z]:)/i.test(path) || path.split("/").includes("..")) {
      throw new RefusalError(`“${fileName}” has a path that leads outside the archive: ${path}`);
    }
    if (paths.has(path)) throw new RefusalError(`“${fileName}” holds ${path} twice.`);
    paths.add(path);
  }
}

function parseManifest(json: unknown, fileName: string): Manifest {
  const header = manifestHeaderSchema.safeParse(json);
  if (!header.success) {
    throw new RefusalError(`“${fileName}” is not a Pendage backup: its manifest is not Pendage's.`);
  }
  if (header.data.schemaVersion > ARCHIVE_SCHEMA_VERSION) {
    throw new RefusalError(
      `This backup was made by a newer version of Pendage (format ${header.data.schemaVersion}; ` +
        `this version reads up to ${ARCHIVE_SCHEMA_VERSION}). Update the app, then restore it.`,
    );
  }
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) {
    const field = manifest.error.issues[0]?.path.join(".");
    throw new RefusalError(`This backup's manifest is damaged: “${field}” is not valid.`);
  }
  return manifest.data;
}

/** Reads the manifest of one ZIP. It can be in an enclosing directory, as after zipping a copy. */
export async function readArchivePart(
  fileReader: FileReader,
  fileName: string,
  tracker: ProgressTracker,
): Promise<ArchivePart> {
  const entries = await listZipEntries(fileReader, fileName);
  assertSafePaths(entries, fileName);

  const [manifestEntry, otherManifestEntry] = entries.filter(({ path }) => {
    const segments = path.split("/");
    return segments.at(-1) === MANIFEST_PATH && !segments.includes("__MACOSX");
  });
  if (!manifestEntry) {
    throw new RefusalError(`“${fileName}” is not a Pendage backup: it has no ${MANIFEST_PATH}.`);
  }
  assertEntrySize(manifestEntry, ARCHIVE_LIMITS.manifestByteCount);
  const manifest = parseManifest(await readJsonEntry(manifestEntry, tracker), fileName);
  if (otherManifestEntry) {
    throw new RefusalError(`“${fileName}” holds several backups. Zip each one on its own.`);
  }

  const rootPrefix = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const rootEntries = entries.filter(({ path }) => path.startsWith(rootPrefix));
  return {
    manifest,
    entries: new Map(rootEntries.map((entry) => [entry.path.slice(rootPrefix.length), entry])),
  };
}

/** Returns the manifest of part 1, after checking that `parts` is one whole backup. */
export function assertCompleteBackup(parts: readonly ArchivePart[]): Manifest {
  const manifests = parts.map((part) => part.manifest).sort((a, b) => a.partNumber - b.partNumber);
  const [firstManifest] = manifests;
  if (!firstManifest) throw new RangeError("parts must not be empty");
  const { backupId, partCount } = firstManifest;
  if (manifests.some((manifest) => manifest.backupId !== backupId)) {
    throw new RefusalError("These files belong to different backups. Restore one at a time.");
  }
  const missingPartNumbers = Array.from({ length: partCount }, (_, index) => index + 1).filter(
    (partNumber) => !manifests.some((manifest) => manifest.partNumber === partNumber),
  );
  if (missingPartNumbers.length > 0) {
    throw new RefusalError(
      `This backup has ${partCount} parts. Select them all together ` +
        `(missing: part ${missingPartNumbers.join(", part ")}).`,
    );
  }
  return firstManifest;
}
