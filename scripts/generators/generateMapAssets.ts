/** Writes the glyphs, the sprite and the land outline that the map style loads. */
import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { BundledMapAssets } from "@pendage/map";
import { buildLandOutline } from "../mapAssets/landOutline";
import { buildSprite } from "../mapAssets/sprite";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../packages/map/src/style/generated");

/** Latin with its extensions and accents, Greek, Cyrillic, and punctuation. */
const GLYPH_RANGES = [
  "0-255",
  "256-511",
  "512-767",
  "768-1023",
  "1024-1279",
  "7680-7935",
  "8192-8447",
];

function readGlyphRange(range: string): string {
  const packageDirectory = path.dirname(require.resolve("smp-noto-glyphs/package.json"));
  return readFileSync(path.join(packageDirectory, "fixtures/glyphs", `${range}.pbf`), "base64");
}

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), JSON.stringify(value));
}

async function generateMapAssets(): Promise<void> {
  const sprite = await buildSprite();
  const assets: BundledMapAssets = {
    glyphRanges: Object.fromEntries(GLYPH_RANGES.map((range) => [range, readGlyphRange(range)])),
    spriteImage: sprite.image.toString("base64"),
    spriteIndex: sprite.index,
  };
  const version = createHash("sha256").update(JSON.stringify(assets)).digest("hex").slice(0, 12);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeJson("mapAssets.json", assets);
  writeJson("mapAssetVersion.json", { version });
  writeJson("land.json", buildLandOutline());
}

void generateMapAssets();
