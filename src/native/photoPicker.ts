import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { PhotoPicker, PhotoPickerResult, PickedPhoto } from '../services/photoPicker';

const MAX_EDGE_PIXELS = 2560;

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

function toPickedPhotos(assets: Asset[], takenYear: number | null): PickedPhoto[] {
  return assets.flatMap(({ uri, type = 'image/jpeg', fileSize = 0 }) => {
    // iOS reports the unregistered type image/jpg.
    const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
    return uri ? [{ uri, mimeType, byteCount: fileSize, takenYear }] : [];
  });
}

function toResult(response: ImagePickerResponse, takenYear: number | null): PhotoPickerResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode) {
    return { status: ERROR_STATUSES[response.errorCode] };
  }
  const photos = toPickedPhotos(response.assets ?? [], takenYear);
  return photos.length > 0 ? { status: 'picked', photos } : { status: 'failed' };
}

async function capturePhoto(): Promise<PhotoPickerResult> {
  // The picker does not check the permission on iOS. Android's camera app needs none from the caller.
  const permission = Platform.OS === 'ios' ? await request(PERMISSIONS.IOS.CAMERA) : 'granted';
  if (permission !== 'granted') {
    return { status: permission === 'unavailable' ? 'cameraUnavailable' : 'permissionDenied' };
  }
  return toResult(await launchCamera(PICKER_OPTIONS), new Date().getFullYear());
}

async function selectPhotos(selectionLimit: number): Promise<PhotoPickerResult> {
  // The capture date (includeExtra) needs access to the whole library on iOS, and is lost on Android.
  return toResult(await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit }), null);
}

export const photoPicker: PhotoPicker = {
  pickPhotos: (source, selectionLimit) =>
    source === 'camera' ? capturePhoto() : selectPhotos(selectionLimit),
};
