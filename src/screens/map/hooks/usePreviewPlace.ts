import type { PlaceSummary } from '../../../api/generatedApi';
import { usePlaceQuery } from '../../../offline/regions/usePlaceQuery';

export interface PreviewPlace {
  place: PlaceSummary | undefined;
  hasFailed: boolean;
  isFromRegion: boolean;
}

/** Loads the whole place, so that its page opens at once and stays available offline. */
export function usePreviewPlace(placeId: string | undefined): PreviewPlace {
  const { data, error, isFromRegion } = usePlaceQuery(placeId);
  return { place: data, hasFailed: data === undefined && error !== undefined, isFromRegion };
}
