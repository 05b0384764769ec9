import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

export type DecodedImage = Awaited<ReturnType<typeof decode>>;

/** Transfers the pixels, because copying them would block the main thread. */
export default async function decodeInWorker(buffer: Uint8Array): Promise<unknown> {
  const image = await decode({ buffer });
  return move({ [transferableSymbol]: [image.data.buffer], [valueSymbol]: image });
}
