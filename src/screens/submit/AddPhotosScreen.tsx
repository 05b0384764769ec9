import React from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import type { Draft } from '../../offline/createDraftStore';
import { usePlaceQuery } from '../../offline/regions/usePlaceQuery';
import { AddPhotosForm } from './components/AddPhotosForm';
import { getPhotosDraftKey } from './draftKeys';
import { useHeldEntry } from './hooks/useHeldEntry';
import { useStoredDraft } from './hooks/useStoredDraft';

export function AddPhotosScreen({ route }: RootScreenProps<'AddPhotos'>): React.JSX.Element | null {
  const { placeId, queueEntryId } = route.params;
  const entry = useHeldEntry('addedPhotos', queueEntryId);
  const draft = useStoredDraft<Draft>(getPhotosDraftKey(placeId));
  // Only the name is used, so the form does not wait for the place.
  const { data: place } = usePlaceQuery(placeId);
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
