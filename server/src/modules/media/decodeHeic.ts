import { extname } from 'node:path';
import { Piscina } from 'piscina';
import type { DecodedImage } from './heicWorker.js';

const BOX_HEADER_BYTES = 8;
const IDLE_TIMEOUT_MS = 10_000;
const DECODE_TIMEOUT_MS = 60_000;

// Decoding blocks its thread for seconds, and WebAssembly memory is released only when the thread exits.
const workerPool = new Piscina<Uint8Array, DecodedImage>({
  filename: new URL(`./heicWorker${extname(import.meta.url)}`, import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: IDLE_TIMEOUT_MS,
});

/** Returns RGBA pixels with the file's rotation and mirroring applied. */
export async function decodeHeic(buffer: Buffer): Promise<DecodedImage> {
  // The decoder fills missing data with blank pixels and reports no error.
  if (isImageDataTruncated(buffer)) {
    throw new Error('the image data is truncated');
  }
  return workerPool.run(buffer, { signal: AbortSignal.timeout(DECODE_TIMEOUT_MS) });
}

/** Compares the declared size of the `mdat` box with the file. Size 1 means that a 64-bit size follows. */
function isImageDataTruncated(buffer: Buffer): boolean {
  let offset = 0;
  while (offset + 2 * BOX_HEADER_BYTES <= buffer.length) {
    const shortSize = buffer.readUInt32BE(offset);
    const size = shortSize === 1 ? Number(buffer.readBigUInt64BE(offset + BOX_HEADER_BYTES)) : shortSize;
    if (buffer.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES) === 'mdat') {
      return offset + size > buffer.length;
    }
    offset += Math.max(size, BOX_HEADER_BYTES);
  }
  return false;
}
