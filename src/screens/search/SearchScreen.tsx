import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/layout/Screen';
import { PlaceRowsSkeleton } from '../../components/place/PlaceRowsSkeleton';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { navigateToTab } from '../../navigation/navigateToTab';
import type { MapFocus, RootScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { searchUsed } from '../../store/mapSlice';
import { formatCoordinates } from '../../utils/geo/coordinates';
import { parseCoordinates } from '../../utils/geo/parseCoordinates';
import { MissingPlaceCard } from './components/MissingPlaceCard';
import { RecentSearches } from './components/RecentSearches';
import { SearchField } from './components/SearchField';
import { SearchResults } from './components/SearchResults';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): React.JSX.Element {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const [typedText, setTypedText] = useState('');
  const text = typedText.trim();
  const parsed = parseCoordinates(text);
  const coordinates = parsed.status === 'valid' ? parsed.coordinates : null;
  // Coordinates are resolved on the device: the search request carries the member's session.
  const nameText = parsed.status === 'unrecognized' ? text : '';
  const query = usePlaceSearch(nameText);

  function showOnMap(focus: MapFocus): void {
    dispatch(searchUsed(coordinates ? formatCoordinates(coordinates) : text));
    navigateToTab(navigation, { screen: 'Map', params: { focus } });
  }

  return (
    <Screen>
      <SearchField
        text={typedText}
        onChangeText={setTypedText}
        onSubmit={() => coordinates && showOnMap(coordinates)}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
        >
          {coordinates && (
            <Card padding="rows">
              <ListRow
                leading={<IconTile icon="locate-outline" />}
                title={formatCoordinates(coordinates)}
                titleVariant="titleMedium"
                subtitle={t('coordinates.show')}
                onPress={() => showOnMap(coordinates)}
              />
            </Card>
          )}
          {parsed.status === 'outOfRange' && <Banner tone="warning" message={t('coordinates.outOfRange')} />}
          {nameText !== '' && (
            <QueryBoundary
              query={query}
              errorTitle={t('errorTitle')}
              skeleton={
                <Card padding="rows">
                  <PlaceRowsSkeleton />
                </Card>
              }
            >
              {result => (
                <SearchResults
                  {...result}
                  onPlacePress={({ id, lat, lng }) => showOnMap({ lat, lng, placeId: id })}
                />
              )}
            </QueryBoundary>
          )}
          <RecentSearches onPress={setTypedText} />
          {text === '' ? (
            <EmptyState
              icon="search-outline"
              title={t('intro.title')}
              message={t('intro.message')}
              style={styles.intro}
            />
          ) : (
            <MissingPlaceCard />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: 20, padding: 16, paddingTop: 8 },
  intro: { paddingTop: 32 },
});
