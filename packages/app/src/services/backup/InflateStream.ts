import { Inflate } from "fflate";

/**
 * A raw Deflate decoder with the shape of `DecompressionStream`, which Hermes lacks. It replaces the
 * JavaScript fallback of zip.js 2.8.36, which returns wrong bytes for some valid streams.
 */
export class InflateStream {
  readonly readable: ReadableStream<Uint8Array>;
  readonly writable: WritableStream<Uint8Array>;

  constructor() {
    const inflate = new Inflate();
    const stream = new TransformStream<Uint8Array, Uint8Array>({
      start(controller) {
        inflate.ondata = (chunk) => controller.enqueue(chunk);
      },
      transform: (chunk) => inflate.push(chunk),
      flush: () => inflate.push(new Uint8Array(), true),
    });
    this.readable = stream.readable;
    this.writable = stream.writable;
  }
}
