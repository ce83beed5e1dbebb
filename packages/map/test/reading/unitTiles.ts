import { PbfWriter } from "pbf";
import type { TileCoordinates, TileSource } from "../../src";

export const TILE_EXTENT = 4096;

type Ring = [x: number, y: number][];

export interface UnitFeature {
  properties: Record<string, string | number>;
  rings: Ring[];
}

export function buildRectangle(minX: number, minY: number, maxX: number, maxY: number): Ring {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
}

export const WHOLE_TILE = buildRectangle(0, 0, TILE_EXTENT, TILE_EXTENT);

function encodeGeometry(rings: Ring[]) {
  const [MOVE_TO, LINE_TO, CLOSE_PATH] = [1, 2, 7];
  const encodeZigzag = (value: number) => (value << 1) ^ (value >> 31);
  const commands: number[] = [];
  let cursor = { x: 0, y: 0 };
  for (const ring of rings) {
    ring.forEach(([x, y], index) => {
      if (index === 0) commands.push((1 << 3) | MOVE_TO);
      if (index === 1) commands.push(((ring.length - 1) << 3) | LINE_TO);
      commands.push(encodeZigzag(x - cursor.x), encodeZigzag(y - cursor.y));
      cursor = { x, y };
    });
    commands.push((1 << 3) | CLOSE_PATH);
  }
  return commands;
}

/** Encodes a `units` layer. Field numbers are those of the Mapbox Vector Tile specification 2.1. */
export function encodeUnitTile(features: UnitFeature[]) {
  const writer = new PbfWriter();
  const writeMessage = (fieldNumber: number, writeFields: () => void) =>
    writer.writeMessage(fieldNumber, writeFields, null);
  let tagCount = 0;
  writeMessage(3, () => {
    writer.writeVarintField(15, 2);
    writer.writeStringField(1, "units");
    writer.writeVarintField(5, TILE_EXTENT);
    for (const { properties, rings } of features) {
      const tags = Object.entries(properties).flatMap(([key, value]) => {
        writer.writeStringField(3, key);
        writeMessage(4, () =>
          typeof value === "string"
            ? writer.writeStringField(1, value)
            : writer.writeDoubleField(3, value),
        );
        return [tagCount, tagCount++];
      });
      writeMessage(2, () => {
        writer.writePackedVarint(2, tags);
        writer.writeVarintField(3, 3);
        writer.writePackedVarint(4, encodeGeometry(rings));
      });
    }
  });
  return writer.finish();
}

type TileReader = (tile: TileCoordinates) => Uint8Array | null;

/** Returns a `TileSource` over two functions, and the zooms that it requested from the network. */
export function createFakeTileSource(readers: {
  readStored?: TileReader;
  readNetwork?: TileReader;
}) {
  const requestedZooms: number[] = [];
  const tileSource: TileSource = {
    async getTile(_layer, tile, options) {
      const storedBytes = readers.readStored?.(tile) ?? null;
      if (storedBytes || options?.storedOnly) return storedBytes;
      requestedZooms.push(tile.z);
      return readers.readNetwork?.(tile) ?? null;
    },
    requestTile: async () => ({ kind: "networkError" }),
    getFileTemplate: () => "",
  };
  return { tileSource, requestedZooms };
}
