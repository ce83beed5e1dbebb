import type { FileStore } from "@pendage/shared";
import { toByteArray } from "base64-js";
import type { FeatureCollection } from "geojson";
import { FONT_STACK } from "./expressions";

const ASSET_ROOT_DIRECTORY = "map-assets";
const COMPLETION_FILE_NAME = "complete";
const GLYPH_RANGE_SIZE = 256;
const GLYPH_RANGE_COUNT = 256;

/** Written by scripts/generators/generateMapAssets.ts. Binary files are in base64. */
export interface BundledMapAssets {
  /** By range name, such as "0-255". */
  glyphRanges: Record<string, string>;
  spriteImage: string;
  spriteIndex: string;
}

function listAssetFiles(): [path: string, content: Uint8Array | string][] {
  const assets: BundledMapAssets = require("./generated/mapAssets.json");
  const spriteImage = toByteArray(assets.spriteImage);
  // The native renderer holds back a whole tile while one of its glyph ranges fails to load, so
  // the ranges that are not bundled exist as empty files.
  const glyphFiles = Array.from({ length: GLYPH_RANGE_COUNT }, (_, index): [string, Uint8Array] => {
    const range = `${index * GLYPH_RANGE_SIZE}-${(index + 1) * GLYPH_RANGE_SIZE - 1}`;
    return [`glyphs/${FONT_STACK}/${range}.pbf`, toByteArray(assets.glyphRanges[range] ?? "")];
  });
  return [
    ...glyphFiles,
    ["sprite.png", spriteImage],
    ["sprite@2x.png", spriteImage],
    ["sprite.json", assets.spriteIndex],
    ["sprite@2x.json", assets.spriteIndex],
  ];
}

/**
 * Copies the bundled glyphs and sprite to files, once per version of them, and returns the URI of
 * their directory. The renderer reads them through a URL template, which a bundler asset is not.
 */
export async function installMapAssets(fileStore: FileStore): Promise<string> {
  const { version }: { version: string } = require("./generated/mapAssetVersion.json");
  const directory = `${ASSET_ROOT_DIRECTORY}/${version}`;
  const completionPath = `${directory}/${COMPLETION_FILE_NAME}`;
  if ((await fileStore.getFileSize(completionPath)) === null) {
    await fileStore.deletePath(ASSET_ROOT_DIRECTORY);
    await Promise.all(
      listAssetFiles().map(([path, content]) =>
        fileStore.writeFile(`${directory}/${path}`, content),
      ),
    );
    await fileStore.writeFile(completionPath, version);
  }
  return fileStore.getUri(directory).replace(/\/$/, "");
}

/** Returns the Natural Earth 1:110,000,000 land polygons, over one polygon for the sea. */
export function loadLandFeatures(): FeatureCollection {
  return require("./generated/land.json");
}
