import { PbfReader } from "pbf";
import type { TileLayer } from "../layers";

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const JPEG_START_MARKER = [0xff, 0xd8, 0xff];
const JPEG_END_MARKER = [0xff, 0xd9];
const RIFF_SIGNATURE = [0x52, 0x49, 0x46, 0x46];
const WEBP_SIGNATURE = [0x57, 0x45, 0x42, 0x50];
/** Some encoders pad an image after its end marker. */
const MAX_PADDING_BYTE_COUNT = 64;
/** Protobuf field 3 (`layers`), length-delimited: the only top-level field of a vector tile. */
const VECTOR_LAYER_TAG = 0x1a;

function hasSequenceAt(bytes: Uint8Array, sequence: number[], offset: number): boolean {
  return sequence.every((value, index) => bytes[offset + index] === value);
}

function hasEndMarker(bytes: Uint8Array, marker: number[]): boolean {
  const tail = bytes.subarray(-marker.length - MAX_PADDING_BYTE_COUNT);
  return tail.some((_, offset) => hasSequenceAt(tail, marker, offset));
}

function isCompleteWebp(bytes: Uint8Array): boolean {
  if (!hasSequenceAt(bytes, RIFF_SIGNATURE, 0) || !hasSequenceAt(bytes, WEBP_SIGNATURE, 8)) {
    return false;
  }
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true) + 8 <= bytes.length;
}

function isCompleteImage(bytes: Uint8Array): boolean {
  if (hasSequenceAt(bytes, PNG_SIGNATURE, 0)) return hasEndMarker(bytes, PNG_END_CHUNK);
  if (hasSequenceAt(bytes, JPEG_START_MARKER, 0)) return hasEndMarker(bytes, JPEG_END_MARKER);
  return isCompleteWebp(bytes);
}

function isCompleteVectorTile(bytes: Uint8Array): boolean {
  const reader = new PbfReader(bytes);
  try {
    while (reader.pos < bytes.length) {
      if (bytes[reader.pos++] !== VECTOR_LAYER_TAG) return false;
      const layerByteCount = reader.readVarint();
      reader.pos += layerByteCount;
    }
  } catch {
    // readVarint throws on a length that is not a varint.
    return false;
  }
  return reader.pos === bytes.length;
}

/**
 * Checks the framing of a tile without decoding it. Rejects error pages, truncated bodies and
 * gzipped vector tiles. A raster layer accepts any image format that the renderer decodes.
 */
export function isValidTileContent(bytes: Uint8Array, format: TileLayer["format"]): boolean {
  return format === "mvt" ? isCompleteVectorTile(bytes) : isCompleteImage(bytes);
}
