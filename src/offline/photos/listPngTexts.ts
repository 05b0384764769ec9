const SIGNATURE_BYTES = 8;
const CHUNK_HEADER_BYTES = 8;
const CHUNK_CHECKSUM_BYTES = 4;

export interface PngText {
  isCompressed: boolean;
  /** The keyword and the text, one character for each byte. */
  content: string;
}

function decodeLatin1(bytes: Uint8Array): string {
  return bytes.reduce((text, byte) => text + String.fromCharCode(byte), '');
}

/** Lists the text chunks. exifreader reads XMP only from an uncompressed iTXt chunk. */
export function listPngTexts(bytes: Uint8Array): PngText[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const texts: PngText[] = [];
  let offset = SIGNATURE_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= bytes.length) {
    const dataOffset = offset + CHUNK_HEADER_BYTES;
    const type = decodeLatin1(bytes.subarray(offset + 4, dataOffset));
    const data = bytes.subarray(dataOffset, dataOffset + view.getUint32(offset));
    if (['tEXt', 'zTXt', 'iTXt'].includes(type)) {
      // In an iTXt chunk, the compression flag follows the keyword's terminator.
      const isCompressed = type === 'zTXt' || (type === 'iTXt' && data[data.indexOf(0) + 1] === 1);
      texts.push({ isCompressed, content: decodeLatin1(data) });
    }
    offset = dataOffset + data.length + CHUNK_CHECKSUM_BYTES;
  }
  return texts;
}
