import { toByteArray } from "base64-js";
import type Svg from "react-native-svg";

const RASTERIZE_TIMEOUT_MS = 15_000;

/**
 * Returns a PNG of a mounted, visible `svg`, sized as its layout times the pixel ratio.
 *
 * No size is passed to `toDataURL`: iOS draws at the layout size whatever the canvas size. On
 * failure iOS calls back with no argument and Android never calls back, hence the timeout.
 */
export async function rasterizeSvg(svg: Pick<Svg, "toDataURL">): Promise<Uint8Array> {
  const base64 = await new Promise<string | undefined>((resolve) => {
    const timer = setTimeout(() => resolve(undefined), RASTERIZE_TIMEOUT_MS);
    svg.toDataURL((data) => {
      clearTimeout(timer);
      resolve(data);
    });
  });
  if (!base64) throw new Error(`toDataURL returned no image within ${RASTERIZE_TIMEOUT_MS} ms`);
  return toByteArray(base64);
}
