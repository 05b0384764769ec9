import type { PhotoPicker, PhotoPickerResult, PickedPhoto } from '../../src/services/photoPicker';

const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 0x00, 0x02, 0xff, 0xd9);

export function createPickedPhoto(
  bytes: Uint8Array = EMPTY_JPEG,
  takenYear: number | null = null,
): PickedPhoto {
  const uri = `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
  return { uri, mimeType: 'image/jpeg', byteCount: bytes.length, takenYear };
}

/** Ignores the selection limit, as some Android pickers do. */
export class FakePhotoPicker implements PhotoPicker {
  result: PhotoPickerResult = { status: 'picked', photos: [createPickedPhoto()] };

  async pickPhotos(): Promise<PhotoPickerResult> {
    return this.result;
  }
}
