const APP1_MARKER = [0xff, 0xe1];
const TAG = { exifIfd: 0x8769, gpsIfd: 0x8825, dateTimeOriginal: 0x9003, gpsLatitude: 0x0002 };
const TYPE = { ascii: 2, long: 4, rational: 5 };
const TIFF_HEADER = Buffer.from('4d4d002a00000008', 'hex');
const IFD_BYTES = 18;

function createSegment(identifier: string, payload: Buffer): Buffer {
  const length = Buffer.alloc(2);
  length.writeUInt16BE(2 + identifier.length + payload.length);
  return Buffer.concat([Buffer.from(APP1_MARKER), length, Buffer.from(identifier), payload]);
}

/** An image file directory with one entry. */
function createIfd(tag: number, type: number, valueCount: number, valueOffset: number): Buffer {
  const ifd = Buffer.alloc(IFD_BYTES);
  ifd.writeUInt16BE(1, 0);
  ifd.writeUInt16BE(tag, 2);
  ifd.writeUInt16BE(type, 4);
  ifd.writeUInt32BE(valueCount, 6);
  ifd.writeUInt32BE(valueOffset, 10);
  return ifd;
}

function createExifSegment(ifdTag: number, tag: number, type: number, count: number, value: Buffer): Buffer {
  const ifdOffset = TIFF_HEADER.length + IFD_BYTES;
  const rootIfd = createIfd(ifdTag, TYPE.long, 1, ifdOffset);
  const ifd = createIfd(tag, type, count, ifdOffset + IFD_BYTES);
  return createSegment('Exif\0\0', Buffer.concat([TIFF_HEADER, rootIfd, ifd, value]));
}

export function createExifGpsSegment(): Buffer {
  return createExifSegment(TAG.gpsIfd, TAG.gpsLatitude, TYPE.rational, 3, Buffer.alloc(24, 1));
}

/** `dateTime` has EXIF's format, `2019:12:31 23:30:00`. */
export function createExifDateSegment(dateTime: string): Buffer {
  const value = Buffer.from(`${dateTime}\0`);
  return createExifSegment(TAG.exifIfd, TAG.dateTimeOriginal, TYPE.ascii, value.length, value);
}

export function createXmpGpsSegment(): Buffer {
  const packet = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="52,31.2N"/>
    </rdf:RDF>
  </x:xmpmeta>`;
  return createSegment('http://ns.adobe.com/xap/1.0/\0', Buffer.from(packet));
}

/** A JPEG file with the given metadata segments and no pixels. */
export function createJpeg(...segments: Buffer[]): Uint8Array {
  return Buffer.concat([Buffer.from('ffd8', 'hex'), ...segments, Buffer.from('ffda0002ffd9', 'hex')]);
}
