/** Draws the app icon, a strike-and-dip symbol in a thin circle, in each form that Expo needs. */
import { mkdirSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { LIGHT_PALETTE } from "../../packages/app/src/theme/palettes";

const outputDirectory = path.join(__dirname, "../../packages/app/assets/generated");

/** `scale` is relative to the iOS icon. Android masks its adaptive icon to the central 61%. */
function buildIconSvg(background: string, scale: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
    <g transform="scale(${scale}) rotate(32)" fill="none" stroke="#FFFFFF" stroke-linecap="round">
      <circle r="352" stroke-width="22"/>
      <path d="M0 -236V236M0 0H138" stroke-width="60"/>
    </g>
  </svg>`;
}

async function writeIcons(): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  await sharp(Buffer.from(buildIconSvg(LIGHT_PALETTE.primary, 1)))
    .removeAlpha()
    .toFile(path.join(outputDirectory, "icon.png"));
  await sharp(Buffer.from(buildIconSvg("none", 0.7))).toFile(
    path.join(outputDirectory, "symbol.png"),
  );
}

void writeIcons();
