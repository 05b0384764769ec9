import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { readPhotoMetadata } from '../offline/photos/readPhotoMetadata';
import type { PhotoPicker, PhotoPickerResult, PickedPhoto } from '../services/photoPicker';
import { decodeBase64 } from './files/decodeBase64';

const MAX_EDGE_PIXELS = 2560;
/** Cameras write EXIF within this many bytes of the start of a file. */
const METADATA_BYTES = 128 * 1024;

// A quality below 1 forces re-encoding, which drops the GPS data. A downscale needs both limits.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
};

const ERROR_STATUSES = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'permissionDenied',
  others: 'failed',
} as const;

/**
 * Re-encoding drops the capture date. Only Android names the original file, which may be unreadable.
 * On iOS the date (`includeExtra`) needs access to the whole library, and a refusal blocks the picker.
 */
async function readOriginalYear({ originalPath }: Asset): Promise<number | null> {
  if (!originalPath) {
    return null;
  }
  return FileSystem.readFileChunk(originalPath, 0, METADATA_BYTES, 'base64').then(
    header => readPhotoMetadata(decodeBase64(header))?.takenYear ?? null,
    () => null,
  );
}

function toPickedPhoto(
  { uri, type = 'image/jpeg', fileSize = 0 }: Asset,
  takenYear: number | null,
): PickedPhoto | null {
  // iOS reports the unregistered type image/jpg.
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  return uri ? { uri, mimeType, byteCount: fileSize, takenYear } : null;
}

async function toResult(
  response: ImagePickerResponse,
  getTakenYear: (asset: Asset) => Promise<number | null>,
): Promise<PhotoPickerResult> {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode) {
    return { status: ERROR_STATUSES[response.errorCode] };
  }
  const results = await Promise.all(
    (response.assets ?? []).map(async asset => toPickedPhoto(asset, await getTakenYear(asset))),
  );
  const photos = results.filter(photo => photo !== null);
  return photos.length > 0 ? { status: 'picked', photos } : { status: 'failed' };
}

async function capturePhoto(): Promise<PhotoPickerResult> {
  // The picker does not check the permission on iOS. Android's camera app needs none from the caller.
  const permission = Platform.OS === 'ios' ? await request(PERMISSIONS.IOS.CAMERA) : 'granted';
  if (permission !== 'granted') {
    return { status: permission === 'unavailable' ? 'cameraUnavailable' : 'permissionDenied' };
  }
  return toResult(await launchCamera(PICKER_OPTIONS), async () => new Date().getFullYear());
}

async function selectPhotos(selectionLimit: number): Promise<PhotoPickerResult> {
  return toResult(await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit }), readOriginalYear);
}

export const photoPicker: PhotoPicker = {
  pickPhotos: (source, selectionLimit) =>
    source === 'camera' ? capturePhoto() : selectPhotos(selectionLimit),
};
