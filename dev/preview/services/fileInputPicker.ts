import type { PhotoPicker, PickedPhoto } from '../../../src/services/photoPicker';

const MAX_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 0.85;

function chooseFiles(multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    multiple,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function decodeImage(file: File): Promise<ImageBitmap> {
  if (!/\.hei[cf]$/i.test(file.name)) {
    return createImageBitmap(file);
  }
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: new Uint8Array(await file.arrayBuffer()) });
  return createImageBitmap(new ImageData(new Uint8ClampedArray(data), width, height));
}

async function encodeJpeg(file: File): Promise<Blob> {
  const image = await decodeImage(file);
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

async function readTakenYear(file: File): Promise<number | null> {
  const { load } = await import('exifreader');
  const tags = load(await file.arrayBuffer());
  return Number(tags.DateTimeOriginal?.description.slice(0, 4)) || null;
}

async function preparePhoto(file: File): Promise<PickedPhoto> {
  // Android's picker also returns the original file when it cannot re-encode it.
  const output = await encodeJpeg(file).catch(() => file);
  const takenYear = await readTakenYear(file).catch(() => null);
  return { uri: URL.createObjectURL(output), mimeType: output.type, byteCount: output.size, takenYear };
}

/** A file input has no selection limit, like some Android pickers. */
export const fileInputPicker: PhotoPicker = {
  async pickPhotos(source, selectionLimit) {
    const files = await chooseFiles(source === 'library' && selectionLimit !== 1);
    if (files.length === 0) {
      return { status: 'cancelled' };
    }
    return { status: 'picked', photos: await Promise.all(files.map(preparePhoto)) };
  },
};
