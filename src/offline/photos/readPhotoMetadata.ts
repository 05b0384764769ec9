import { DOMParser } from '@xmldom/xmldom';
import { load } from 'exifreader';
import { listPngTexts } from './listPngTexts';

const MIME_TYPES: Partial<Record<string, string>> = {
  heic: 'image/heic',
  jpeg: 'image/jpeg',
  png: 'image/png',
};
const GPS_POSITION_PATTERN = /GPS(Dest)?(Latitude|Longitude|Coordinates)\b/i;

export interface PhotoMetadata {
  /** Detected from the bytes, because pickers mislabel converted files. */
  mimeType: string;
  /** Also true for a PNG with compressed text, which cannot be inspected. A re-encoded PNG has none. */
  hasGpsData: boolean;
  takenYear: number | null;
}

/** Returns `null` unless `bytes` is a JPEG, HEIC or PNG file. */
export function readPhotoMetadata(bytes: Uint8Array): PhotoMetadata | null {
  let tags;
  try {
    tags = load(bytes, {
      expanded: true,
      async: false,
      // Without a handler, the parser logs each malformed packet.
      domParser: new DOMParser({ onError: () => undefined }),
    });
  } catch {
    return null;
  }
  const mimeType = MIME_TYPES[tags.file?.FileType?.value ?? ''];
  if (!mimeType) {
    return null;
  }
  // The raw XMP packet also covers positions in nested structures.
  const metadataText = [...Object.keys(tags.exif ?? {}), tags.xmp?._raw].join(' ');
  const pngTexts = mimeType === 'image/png' ? listPngTexts(bytes) : [];
  const hasGpsData =
    GPS_POSITION_PATTERN.test(metadataText) ||
    pngTexts.some(({ isCompressed, content }) => isCompressed || GPS_POSITION_PATTERN.test(content));
  // EXIF dates are the camera's local time; parsing one as a Date would apply the device's time zone.
  const takenYear = Number(tags.exif?.DateTimeOriginal?.description.slice(0, 4));
  return { mimeType, hasGpsData, takenYear: takenYear || null };
}
