import { gzipSync } from "node:zlib";
import sharp from "sharp";
import { isValidTileContent } from "../src";

/** One layer (field 3, 5 bytes) with the name "a" and version 2. */
const VECTOR_TILE = Uint8Array.of(0x1a, 5, 0x0a, 1, 0x61, 0x78, 2);

function encodeImage(format: "png" | "jpeg" | "webp"): Promise<Buffer> {
  const create = { width: 256, height: 256, channels: 3, background: "#7fbbdc" } as const;
  return sharp({ create }).toFormat(format).toBuffer();
}

describe.each(["png", "jpeg", "webp"] as const)("a %s image", (format) => {
  test("is valid for a raster layer", async () => {
    expect(isValidTileContent(await encodeImage(format), "png")).toBe(true);
  });

  test("is invalid without its last bytes", async () => {
    expect(isValidTileContent((await encodeImage(format)).subarray(0, -3), "png")).toBe(false);
  });
});

test.each([
  { label: "a whole vector tile", bytes: VECTOR_TILE, expected: true },
  { label: "an empty body", bytes: new Uint8Array(), expected: true },
  { label: "a truncated vector tile", bytes: VECTOR_TILE.subarray(0, 5), expected: false },
  { label: "a gzipped vector tile", bytes: gzipSync(VECTOR_TILE), expected: false },
  {
    label: "an overlong length",
    bytes: Uint8Array.of(0x1a, ...Array(12).fill(0xff)),
    expected: false,
  },
  { label: "a JSON error", bytes: Buffer.from('{"error":"not found"}'), expected: false },
])("the validity of $label for a vector layer is $expected", ({ bytes, expected }) => {
  expect(isValidTileContent(bytes, "mvt")).toBe(expected);
});
