import type { Context } from '../../context.js';
import { DAY_SECONDS } from '../../utils/duration.js';
import { VISITOR } from '../auth/viewer.js';
import { toPhoto } from '../places/photo.js';
import { findPlacePhotos } from '../places/photos.repository.js';
import { getListedPlaces } from '../visibility/visibility.service.js';
import { findComparablePlaceIds } from './discover.repository.js';
import type { FeaturedPair } from './discover.schemas.js';

const ROTATION_LENGTH = 30;

/** The oldest and the newest photo of one of the best-rated free places. It changes each UTC day. */
export async function getFeaturedPair(context: Context): Promise<FeaturedPair | null> {
  const placeIds = await findComparablePlaceIds(context.database, ROTATION_LENGTH);
  const dayNumber = Math.floor(Date.now() / 1000 / DAY_SECONDS);
  const placeId = placeIds[dayNumber % placeIds.length];
  const [place] = placeId ? await getListedPlaces(context, VISITOR, [placeId]) : [];
  if (!place || place.locked) {
    return null;
  }
  const photos = await findPlacePhotos(context.database, [place.id]);
  const [thenPhoto, nowPhoto] = [place.firstPhotoYear, place.lastPhotoYear].map(year =>
    photos.find(photo => photo.takenYear === year),
  );
  return thenPhoto && nowPhoto
    ? { place, thenPhoto: toPhoto(context.config, thenPhoto), nowPhoto: toPhoto(context.config, nowPhoto) }
    : null;
}
