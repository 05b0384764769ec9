import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError, isTransientError } from '../../api/apiError';
import { ZoomablePager } from '../../components/viewer/ZoomablePager';
import { usePlace } from '../../hooks/usePlace';
import type { RootScreenProps } from '../../navigation/routes';
import { PhotoDetails } from './components/PhotoDetails';
import { PhotoMenu } from './components/PhotoMenu';
import { ViewerFallback } from './components/ViewerFallback';

export function PhotoViewerScreen({ route, navigation }: RootScreenProps<'PhotoViewer'>): React.JSX.Element {
  const { t } = useTranslation('viewer');
  const { placeId, origin, preview } = route.params;
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const query = usePlace(placeId);

  // The tile's own photo is shown until the server answers, also when a saved copy of the place lacks it.
  const hasAnswer =
    !query.isFetching && (!query.error || (isApiError(query.error) && !isTransientError(query.error)));
  const isPreviewNeeded = preview && !hasAnswer && !query.data?.photos.some(({ id }) => id === preview.id);
  const photos = [...(query.data?.photos ?? []), ...(isPreviewNeeded ? [preview] : [])];
  const place = query.data ?? preview?.place;
  const photo = photos.find(({ id }) => id === photoId);
  if (!place || !photo) {
    return <ViewerFallback query={query} />;
  }

  const images = photos.map((image, index) => ({
    ...image,
    label: t('photo', { position: index + 1, total: photos.length, year: image.takenYear }),
  }));
  return (
    <ZoomablePager
      images={images}
      expectsMoreImages={place.photoCount > photos.length}
      imageId={photo.id}
      onImageChange={setPhotoId}
      onClose={navigation.goBack}
      origin={origin}
      headerTrailing={<PhotoMenu photo={photo} />}
    >
      <PhotoDetails place={place} photo={photo} />
    </ZoomablePager>
  );
}
