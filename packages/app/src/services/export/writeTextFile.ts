import type { FileStore } from "@pendage/shared";
import { prepareExportDirectory, writeExportFile, type ExportFile } from "./exportFiles";
import type { ProgressTracker } from "./progressTracker";

/** Chunks are joined up to this many characters, because each write crosses into native code. */
const WRITE_BUFFER_LENGTH = 64_000;

/** Streams `textChunks` to an export file as UTF-8. `tracker` advances by one per chunk. */
export async function writeTextFile(
  fileStore: FileStore,
  file: Pick<ExportFile, "name" | "mimeType">,
  textChunks: Iterable<string>,
  tracker: ProgressTracker,
): Promise<ExportFile> {
  await prepareExportDirectory(fileStore, 0);
  const encoder = new TextEncoder();
  return writeExportFile(fileStore, file, async (writeChunk) => {
    let buffer = "";
    for (const text of textChunks) {
      buffer += text;
      if (buffer.length >= WRITE_BUFFER_LENGTH) {
        await writeChunk(encoder.encode(buffer));
        buffer = "";
      }
      await tracker.advance(1);
    }
    await writeChunk(encoder.encode(buffer));
  });
}
