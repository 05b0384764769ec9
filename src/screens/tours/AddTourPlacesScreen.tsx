import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { RowGroup } from '../../components/common/RowGroup';
import { TextField } from '../../components/common/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import type { RootScreenProps } from '../../navigation/routes';
import { TourPlaceCheckbox } from './components/TourPlaceCheckbox';
import { useTour } from './hooks/useTour';

export function AddTourPlacesScreen({
  navigation,
  route,
}: RootScreenProps<'AddTourPlaces'>): React.JSX.Element {
  const { t } = useTranslation(['tours', 'common', 'place']);
  const { tourId } = route.params;
  const { data: tour } = useTour(tourId);
  const [text, setText] = useState('');
  const searchText = text.trim();
  const query = usePlaceSearch(searchText);

  return (
    <FormScreen
      header={
        <>
          <StackHeader title={t('addPlaces.title')} subtitle={tour?.title} buttonVariant="tonal" />
          <TextField
            isLabelHidden
            isPill
            autoFocus
            autoCorrect={false}
            role="searchbox"
            icon="search-outline"
            enterKeyHint="search"
            label={t('addPlaces.search')}
            placeholder={t('addPlaces.search')}
            value={text}
            onChangeText={setText}
            style={styles.search}
          />
        </>
      }
      footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      {searchText === '' ? (
        <EmptyState
          icon="search-outline"
          title={t('addPlaces.promptTitle')}
          message={t('addPlaces.promptMessage')}
        />
      ) : (
        <QueryBoundary
          query={query}
          errorTitle={t('addPlaces.errorTitle')}
          isEmpty={result => result.places.length === 0}
          empty={
            <EmptyState
              icon="search-outline"
              title={t('addPlaces.emptyTitle')}
              message={t('addPlaces.emptyMessage')}
            />
          }
        >
          {({ places }) => (
            <View>
              <RowGroup>
                {places.map(place => (
                  <TourPlaceCheckbox
                    key={place.id}
                    tourId={tourId}
                    placeId={place.id}
                    isInTour={tour?.places.some(({ id }) => id === place.id) ?? false}
                    coverPlace={place}
                    label={place.name}
                    description={`${t(`place:categories.${place.categoryId}`)} · ${t(`place:conditions.${place.condition}`)}`}
                  />
                ))}
              </RowGroup>
            </View>
          )}
        </QueryBoundary>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: 16, marginTop: 4 } });
