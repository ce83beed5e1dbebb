import sharp from "sharp";

/** Drawn independently of the pens in the training composites. */
const PEN_MARKUP = `
  <g transform="translate(560 400) rotate(-28)">
    <rect x="-205" y="-6" width="400" height="30" rx="12" opacity="0.4"/>
    <rect x="-210" y="-15" width="370" height="30" rx="8" fill="#1d4fa8"/>
    <rect x="-205" y="-9" width="360" height="5" fill="#fff" opacity="0.5"/>
    <rect x="70" y="-16" width="90" height="32" rx="4" fill="#1c1c1c"/>
    <rect x="-195" y="-21" width="110" height="9" rx="4" fill="#c8ccd0"/>
    <path d="M160 -14L212 0L160 14z" fill="#c8ccd0"/>
  </g>`;

/** Returns a JPEG of a mottled grey rock face, with or without a pen on it. */
export function drawRockPhoto({ hasPen }: { hasPen: boolean }) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1000" height="750">
      <filter id="rock" x="0" y="0" width="1" height="1">
        <feTurbulence type="fractalNoise" baseFrequency="0.012" numOctaves="5" seed="7"/>
        <feDiffuseLighting lighting-color="#c4b9a6" surfaceScale="16">
          <feDistantLight azimuth="230" elevation="48"/>
        </feDiffuseLighting>
      </filter>
      <rect width="1000" height="750" filter="url(#rock)"/>
      ${hasPen ? PEN_MARKUP : ""}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
