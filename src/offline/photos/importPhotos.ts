import type { PickedPhoto } from '../../services/photoPicker';
import type { Services } from '../../services/services';
import type { LocalPhoto } from './photo';
import { readPhotoMetadata } from './readPhotoMetadata';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

export type PhotoRefusal = 'limit' | 'tooLarge' | 'unsupported' | 'hasGpsData' | 'notSaved';

export interface PhotoImport {
  photos: LocalPhoto[];
  /** One element for each refused file. */
  refusals: PhotoRefusal[];
}

type ImportServices = Pick<Services, 'createUuid' | 'files'>;

async function importPhoto(
  { createUuid, files }: ImportServices,
  directory: string,
  pickedPhoto: PickedPhoto,
): Promise<LocalPhoto | PhotoRefusal> {
  if (pickedPhoto.byteCount > MAX_PHOTO_BYTES) {
    return 'tooLarge';
  }
  // iOS loads a local image only if its name has an extension; the decoder reads the format from the bytes.
  const path = `${directory}/${createUuid()}.jpg`;
  await files.importFile(pickedPhoto.uri, path);
  const metadata = readPhotoMetadata(await files.readBytes(path));
  if (!metadata || metadata.hasGpsData) {
    await files.removePath(path);
    return metadata ? 'hasGpsData' : 'unsupported';
  }
  const takenYear = pickedPhoto.takenYear ?? metadata.takenYear;
  return { path, mimeType: metadata.mimeType, takenYear };
}

/** Copies up to `maxCount` acceptable photos into `directory`. A refused file does not affect the others. */
export async function importPhotos(
  services: ImportServices,
  directory: string,
  pickedPhotos: PickedPhoto[],
  maxCount: number,
): Promise<PhotoImport> {
  const photos: LocalPhoto[] = [];
  const refusals: PhotoRefusal[] = [];
  for (const pickedPhoto of pickedPhotos) {
    const result =
      photos.length < maxCount
        ? await importPhoto(services, directory, pickedPhoto).catch((): PhotoRefusal => 'notSaved')
        : 'limit';
    if (typeof result === 'string') {
      refusals.push(result);
    } else {
      photos.push(result);
    }
  }
  return { photos, refusals };
}
