import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetPlaceQuery } from '../../api/generatedApi';
import { Button } from '../../components/common/Button';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { RouteSheet } from '../../components/common/RouteSheet';
import { RowGroup } from '../../components/common/RowGroup';
import { Skeleton } from '../../components/common/Skeleton';
import type { RootScreenProps } from '../../navigation/routes';
import { SavedCopyBanner } from './components/SavedCopyBanner';
import { TourPlaceCheckbox } from './components/TourPlaceCheckbox';
import { useTourLimit } from './hooks/useTourLimit';
import { useTourList } from './hooks/useTourList';

export function AddToTourScreen({ navigation, route }: RootScreenProps<'AddToTour'>): React.JSX.Element {
  const { t } = useTranslation(['tours', 'common']);
  const { placeId } = route.params;
  const { data: place } = useGetPlaceQuery({ id: placeId });
  const query = useTourList('owner');
  const { savedAt, hasNextPage, isFetchingNextPage } = query;
  const { remainingCount, requireTourCapacity } = useTourLimit();

  function getLimitText(): string | undefined {
    if (remainingCount === null) {
      return undefined;
    }
    return remainingCount === 0 ? t('limit.reached') : t('limit.remaining', { count: remainingCount });
  }

  return (
    <RouteSheet
      title={t('addToTour.title')}
      subtitle={place?.name}
      footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      <SavedCopyBanner savedAt={savedAt} />
      <QueryBoundary
        query={query}
        errorTitle={t('list.errorTitle')}
        skeleton={<Skeleton height={144} radius={16} />}
      >
        {tours => (
          <View>
            <RowGroup>
              {tours.map(tour => (
                <TourPlaceCheckbox
                  key={tour.id}
                  tourId={tour.id}
                  placeId={placeId}
                  isInTour={tour.placeIds.includes(placeId)}
                  isDisabled={savedAt !== null}
                  coverPlace={tour.firstPlaces[0]}
                  label={tour.title}
                  description={t('placeCount', { count: tour.placeIds.length })}
                />
              ))}
              {hasNextPage && (
                <Button
                  label={t('addToTour.showMore')}
                  variant="text"
                  isLoading={isFetchingNextPage}
                  onPress={query.fetchNextPage}
                />
              )}
              <ListRow
                title={t('newTour')}
                titleVariant="titleMedium"
                color="accent"
                subtitle={getLimitText()}
                leading={<IconTile icon={remainingCount === 0 ? 'lock-closed-outline' : 'add'} />}
                hasChevron={false}
                onPress={() => requireTourCapacity(() => navigation.replace('NewTour', { placeId }))}
              />
            </RowGroup>
          </View>
        )}
      </QueryBoundary>
    </RouteSheet>
  );
}
