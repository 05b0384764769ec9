import type { Photo } from '../../api/generatedApi';

/** Photos of two different years. The one that was picked last is second. */
export type Picks = [Photo, Photo];

/**
 * Pairs the photo with `photoId`, or the first of the newest year, with the first photo of the most distant
 * year. Returns `null` if all photos are from one year.
 */
export function getInitialPicks(photos: readonly Photo[], photoId?: string): Picks | null {
  const newestYear = Math.max(...photos.map(photo => photo.takenYear));
  const anchor =
    photos.find(({ id }) => id === photoId) ?? photos.find(photo => photo.takenYear === newestYear);
  if (!anchor) {
    return null;
  }
  const getYearGap = (photo: Photo): number => Math.abs(photo.takenYear - anchor.takenYear);
  const counterpart = photos.reduce(
    (best, photo) => (getYearGap(photo) > getYearGap(best) ? photo : best),
    anchor,
  );
  return counterpart === anchor ? null : [counterpart, anchor];
}

/** `photo` replaces the pick of its year, or else the earlier pick, so that any two taps choose two years. */
export function pickPhoto([earlierPick, laterPick]: Picks, photo: Photo): Picks {
  return [photo.takenYear === laterPick.takenYear ? earlierPick : laterPick, photo];
}

export function sortPicks([first, second]: Picks): [thenPhoto: Photo, nowPhoto: Photo] {
  return first.takenYear < second.takenYear ? [first, second] : [second, first];
}
