import { FlashList } from '@shopify/flash-list';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ListedPlace, MarkType } from '../../api/generatedApi';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListedPlaceRow } from '../../components/place/ListedPlaceRow';
import { PlaceRowsSkeleton } from '../../components/place/PlaceRowsSkeleton';
import { navigateToTab } from '../../navigation/navigateToTab';
import type { RootScreenProps } from '../../navigation/routes';
import { useMarkedPlaces } from './useMarkedPlaces';

const MARK_TYPES: MarkType[] = ['saved', 'visited'];
const MARK_ICONS = { saved: 'bookmark', visited: 'checkmark-circle' } as const;

export function SavedPlacesScreen({ navigation }: RootScreenProps<'SavedPlaces'>): React.JSX.Element {
  const { t } = useTranslation(['saved', 'place']);
  const insets = useSafeAreaInsets();
  const [mark, setMark] = useState<MarkType>('saved');
  const { query, savedAt, loadNextPage, removeMark } = useMarkedPlaces(mark);

  function renderPlace({ item: place }: { item: ListedPlace }): React.JSX.Element {
    return (
      <Card padding="none" style={styles.card}>
        <ListedPlaceRow
          place={place}
          onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
          style={styles.row}
        />
        <IconButton
          icon={MARK_ICONS[mark]}
          color="accent"
          label={t(`${mark}.remove`, { name: place.locked ? t('place:locked.title') : place.name })}
          onPress={() => removeMark(place.id)}
        />
      </Card>
    );
  }

  return (
    <Screen>
      <StackHeader overline={t('overline')} largeTitle={t('title')} />
      <SegmentedControl
        label={t('listType')}
        options={MARK_TYPES.map(value => ({ value, label: t(`${value}.tab`) }))}
        value={mark}
        onChange={setMark}
        style={styles.inset}
      />
      <OfflineBanner savedAt={savedAt} style={styles.inset} />
      <QueryBoundary
        query={query}
        skeleton={
          <Card padding="rows" style={styles.inset}>
            <PlaceRowsSkeleton />
          </Card>
        }
        errorTitle={t('errorTitle')}
        empty={
          <EmptyState
            icon={`${MARK_ICONS[mark]}-outline`}
            title={t(`${mark}.emptyTitle`)}
            message={t(`${mark}.emptyMessage`)}
            action={{
              label: t('explore'),
              icon: 'map-outline',
              onPress: () => navigateToTab(navigation, { screen: 'Map' }),
            }}
          />
        }
      >
        {places => (
          <FlashList
            key={mark}
            data={places}
            keyExtractor={place => place.id}
            renderItem={renderPlace}
            onEndReached={loadNextPage}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: 16, marginBottom: 12 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 16,
    marginBottom: 8,
    paddingRight: 4,
  },
  row: { flex: 1, paddingLeft: 12, paddingVertical: 12 },
});
