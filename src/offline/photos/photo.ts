import type { FileStore } from '../../services/fileStore';

/** A picked photo that was copied into the app's files. */
export interface LocalPhoto {
  /** A `FileStore` path. */
  path: string;
  mimeType: string;
  /** `null` for a file without a date, until the member sets the year. */
  takenYear: number | null;
}

/** A photo that the server already holds, in a submission that is being edited. */
export interface RemotePhoto {
  mediaId: string;
  thumbnailUrl: string;
  takenYear: number | null;
}

export type FormPhoto = LocalPhoto | RemotePhoto;

/** Only a photo with a year can be sent. */
export type DatedPhoto = FormPhoto & { takenYear: number };

export function hasTakenYear(photo: FormPhoto): photo is DatedPhoto {
  return photo.takenYear !== null;
}

export function isLocalPhoto(photo: FormPhoto): photo is LocalPhoto {
  return 'path' in photo;
}

export function getPhotoKey(photo: FormPhoto): string {
  return isLocalPhoto(photo) ? photo.path : photo.mediaId;
}

export function getLocalPaths(photos: FormPhoto[]): string[] {
  return photos.filter(isLocalPhoto).map(photo => photo.path);
}

export function getPhotoUri(files: FileStore, photo: FormPhoto): string {
  return isLocalPhoto(photo) ? files.getUri(photo.path) : photo.thumbnailUrl;
}
