export function createPngChunk(type: string, data: Buffer): Buffer {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(data.length);
  return Buffer.concat([length, Buffer.from(type), data, Buffer.alloc(4)]);
}

/** A PNG file with the given metadata chunks, no pixels and zeroed checksums. */
export function createPng(...chunks: Buffer[]): Uint8Array {
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    createPngChunk('IHDR', Buffer.from('00000001000000010806000000', 'hex')),
    ...chunks,
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
}
