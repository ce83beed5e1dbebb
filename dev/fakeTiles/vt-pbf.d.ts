declare module "vt-pbf" {
  export function fromGeojsonVt(
    layers: Record<string, { features: object[] }>,
    options: { version: number; extent: number },
  ): Uint8Array;
}
