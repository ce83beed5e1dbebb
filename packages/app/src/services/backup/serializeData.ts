import { COLLECTION_NAMES } from "@pendage/shared";
import type { ProgressTracker } from "../export/progressTracker";
import { displaySettingsSchema, type ArchiveContent } from "./archiveFormat";

const RECORDS_PER_CHUNK = 200;

function* generateDataText({ records, settings }: ArchiveContent): Generator<string> {
  yield `{\n"settings": ${JSON.stringify(settings && displaySettingsSchema.parse(settings))}`;
  for (const name of COLLECTION_NAMES) {
    yield `,\n"${name}": [`;
    for (let start = 0; start < records[name].length; start += RECORDS_PER_CHUNK) {
      const chunk = records[name].slice(start, start + RECORDS_PER_CHUNK);
      const lines = chunk.map((record) => `\n${JSON.stringify(record)}`);
      yield `${start > 0 ? "," : ""}${lines.join(",")}`;
    }
    yield "\n]";
  }
  yield "\n}\n";
}

/** Encodes data.json with one record per line, yielding to the event loop between chunks. */
export async function serializeData(
  content: ArchiveContent,
  tracker: ProgressTracker,
): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  for (const text of generateDataText(content)) {
    chunks.push(encoder.encode(text));
    await tracker.advance(0);
  }
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
