import { buffer } from "node:stream/consumers";
import { deflateRawSync } from "node:zlib";
import fc from "fast-check";
import { InflateStream } from "../../src/services/backup/InflateStream";

async function inflateInChunks(bytes: Uint8Array, chunkSize: number) {
  const { readable, writable } = new InflateStream();
  const output = buffer(readable as unknown as AsyncIterable<Uint8Array>);
  const writer = writable.getWriter();
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    await writer.write(bytes.subarray(offset, offset + chunkSize));
  }
  await writer.close();
  return output;
}

test("what zlib compresses is decoded exactly, at any level and chunk size", async () => {
  // Repeated blocks give back-references that cross chunk and window boundaries, as data.json does.
  const blockArbitrary = fc.tuple(fc.uint8Array({ maxLength: 600, size: "max" }), fc.nat(400));
  const property = fc.asyncProperty(
    fc.array(blockArbitrary),
    fc.integer({ min: 0, max: 9 }),
    fc.integer({ min: 500, max: 65_536 }),
    async (blocks, level, chunkSize) => {
      const expected = Buffer.concat(
        blocks.flatMap(([block, repeatCount]) => Array<Uint8Array>(repeatCount).fill(block)),
      );
      const actual = await inflateInChunks(deflateRawSync(expected, { level }), chunkSize);
      expect(actual.equals(expected)).toBe(true);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 40 });
});
