import JSZip from "jszip";
import type { ChunkWriter } from "../export/exportFiles";

export interface ZipInput {
  path: string;
  /** Called once, after every earlier input has been written. */
  loadBytes(): Promise<Uint8Array>;
}

/**
 * Writes a ZIP of uncompressed entries, holding one input in memory at a time.
 *
 * jszip takes every entry before it starts, so each is registered as a pending promise and resolved
 * in turn. It emits all chunks of an entry synchronously, once it has the entry's CRC-32.
 */
export async function writeZip(
  inputs: readonly ZipInput[],
  writeChunk: ChunkWriter,
): Promise<void> {
  const zip = new JSZip();
  const contentResolvers = new Map<string, (bytes: Uint8Array) => void>();
  for (const { path } of inputs) {
    const content = new Promise<Uint8Array>((resolve) => contentResolvers.set(path, resolve));
    zip.file(path, content, { createFolders: false });
  }
  const stream = zip.generateInternalStream({ type: "uint8array", compression: "STORE" });
  // The stream no longer needs the entries, and each one would retain its bytes.
  for (const { path } of inputs) zip.remove(path);

  const chunks: Uint8Array[] = [];
  let notifyOutput: (() => void) | undefined;
  stream.on("data", (chunk) => {
    chunks.push(chunk);
    notifyOutput?.();
  });
  let rejectOutput: ((error: Error) => void) | undefined;
  stream.on("error", (error) => rejectOutput?.(error));
  stream.resume();

  for (const { path, loadBytes } of inputs) {
    const bytes = await loadBytes();
    await new Promise<void>((resolve, reject) => {
      notifyOutput = resolve;
      rejectOutput = reject;
      contentResolvers.get(path)?.(bytes);
      contentResolvers.delete(path);
    });
    // The chunks of the last entry are followed by the central directory.
    for (const chunk of chunks.splice(0)) await writeChunk(chunk);
  }
}
