import type { PhotoPicker, PhotoPickerResult, PickedPhoto } from '../../src/services/photoPicker';
import { createJpeg } from '../testing/createJpeg';

export function createPickedPhoto(
  bytes: Uint8Array = createJpeg(),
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
