export interface PickedPhoto {
  /** A temporary file that the system may delete. */
  uri: string;
  mimeType: string;
  byteCount: number;
  /** The calendar year on the camera's clock, or `null` if the device gives no date. */
  takenYear: number | null;
}

export type PhotoPickerResult =
  | { status: 'picked'; photos: PickedPhoto[] }
  | { status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' | 'failed' };

/** Re-encodes each photo. A platform may ignore `selectionLimit` or return a file unchanged. */
export interface PhotoPicker {
  pickPhotos(source: 'library' | 'camera', selectionLimit: number): Promise<PhotoPickerResult>;
}
