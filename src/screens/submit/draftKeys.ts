export function getPlaceDraftKey(placeId: string | undefined): string {
  return `place/${placeId ?? 'new'}`;
}

export function getPhotosDraftKey(placeId: string): string {
  return `photos/${placeId}`;
}

export function getUpdateDraftKey(placeId: string): string {
  return `update/${placeId}`;
}
