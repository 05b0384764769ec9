import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { usePlace } from '../../hooks/usePlace';
import { useSharePlace } from '../../hooks/useSharePlace';
import type { RootScreenProps } from '../../navigation/routes';
import { ThemeProvider } from '../../styles';
import { ViewerSkeleton } from './components/ViewerSkeleton';
import { YearComparison } from './components/YearComparison';

export function ThenAndNowScreen({ route, navigation }: RootScreenProps<'ThenAndNow'>): React.JSX.Element {
  const { t } = useTranslation(['viewer', 'common']);
  const { placeId, photoId } = route.params;
  const sharePlace = useSharePlace();
  const query = usePlace(placeId);
  const loadedPlace = query.data;
  // The other callers, Place detail and the viewer, already lead to the place.
  const [isOpenedFromTab] = useState(() => navigation.getState().routes.at(-2)?.name === 'Main');
  const openPlace = (): void => navigation.replace('PlaceDetail', { placeId });
  return (
    <ThemeProvider scheme="dark">
      <Screen edges={['top', 'bottom']}>
        <StackHeader
          title={t('compare.title')}
          subtitle={loadedPlace?.name}
          backIcon="close"
          buttonVariant="tonal"
          trailing={
            loadedPlace && (
              <IconButton
                icon="share-outline"
                label={t('common:actions.share')}
                variant="tonal"
                onPress={() => sharePlace(loadedPlace)}
              />
            )
          }
        />
        <QueryBoundary query={query} skeleton={<ViewerSkeleton />} errorTitle={t('errorTitle')}>
          {place => (
            <YearComparison
              key={place.id}
              place={place}
              initialPhotoId={photoId}
              onViewPlace={isOpenedFromTab ? openPlace : undefined}
            />
          )}
        </QueryBoundary>
      </Screen>
    </ThemeProvider>
  );
}
