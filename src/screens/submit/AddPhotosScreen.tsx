import React from 'react';
import { useGetPlaceQuery } from '../../api/generatedApi';
import type { RootScreenProps } from '../../navigation/routes';
import { getPlaceCacheKey } from '../../offline/cache/cacheKeys';
import { useCachedQuery } from '../../offline/cache/useCachedQuery';
import type { Draft } from '../../offline/createDraftStore';
import { AddPhotosForm } from './components/AddPhotosForm';
import { getPhotosDraftKey } from './draftKeys';
import { useHeldEntry } from './hooks/useHeldEntry';
import { useStoredDraft } from './hooks/useStoredDraft';

export function AddPhotosScreen({ route }: RootScreenProps<'AddPhotos'>): React.JSX.Element | null {
  const { placeId, queueEntryId } = route.params;
  const entry = useHeldEntry('addedPhotos', queueEntryId);
  const draft = useStoredDraft<Draft>(getPhotosDraftKey(placeId));
  // Only the name is used, so the form does not wait for the place.
  const { data: place } = useCachedQuery(getPlaceCacheKey(placeId), useGetPlaceQuery({ id: placeId }));
  if (draft === undefined) {
    return null;
  }
  return (
    <AddPhotosForm
      placeId={placeId}
      placeName={place?.name ?? entry?.write.placeName}
      initialPhotos={entry?.write.photos ?? draft?.photos ?? []}
      entry={entry}
    />
  );
}
