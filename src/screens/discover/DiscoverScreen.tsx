import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { TabHeader } from '../../components/layout/TabHeader';
import { Screen } from '../../components/layout/Screen';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { FeaturedCard } from './components/FeaturedCard';
import { FilterChips } from './components/FilterChips';
import { GridSkeleton } from './components/GridSkeleton';
import { NoPhotos } from './components/NoPhotos';
import { NoPosition } from './components/NoPosition';
import { PhotoGrid } from './components/PhotoGrid';
import { ScopeControl } from './components/ScopeControl';
import { DEFAULT_FILTER, getListKey, type DiscoverFilter } from './discoverFilter';
import { TILE_GAP } from './gridLayout';
import { useDiscoverItems } from './hooks/useDiscoverItems';
import { useFeaturedPair } from './hooks/useFeaturedPair';
import { useLocationAction } from './hooks/useLocationAction';

export function DiscoverScreen(): React.JSX.Element {
  const { t } = useTranslation(['discover', 'common']);
  const { position } = useDeviceLocation();
  const isLocationRefused = useLocationAction() !== null;
  const [chosenFilter, setChosenFilter] = useState(DEFAULT_FILTER);
  const filter: DiscoverFilter = isLocationRefused ? { ...chosenFilter, scope: 'everywhere' } : chosenFilter;
  const list = useDiscoverItems(filter);
  const featured = useFeaturedPair();
  const listKey = getListKey(filter);
  const isNearby = filter.scope === 'nearby';

  function changeFilter(changes: Partial<DiscoverFilter>): void {
    setChosenFilter({ ...chosenFilter, ...changes });
  }

  function refreshScreen(): void {
    list.refreshItems();
    featured.refetch();
  }

  function getOverline(): string {
    if (!isNearby || !position || !list.query.data) {
      return t('overline.archive');
    }
    const count = list.query.data.reduce((sum, item) => sum + (item.locked ? 0 : item.place.photoCount), 0);
    return t(list.hasNextPage ? 'overline.nearbyAtLeast' : 'overline.nearby', { count });
  }

  return (
    <Screen>
      <TabHeader title={t('title')} overline={getOverline()} />
      {!isLocationRefused && <ScopeControl filter={filter} onChange={changeFilter} />}
      {isNearby && !position ? (
        <NoPosition onShowEverywhere={() => changeFilter({ scope: 'everywhere' })} />
      ) : (
        <>
          <FilterChips filter={filter} onChange={changeFilter} />
          <QueryBoundary
            query={list.query}
            skeleton={<GridSkeleton />}
            empty={<NoPhotos filter={filter} onChange={changeFilter} />}
            errorTitle={t('errorTitle')}
          >
            {items => (
              <PhotoGrid key={listKey} items={items} list={list} onRefresh={refreshScreen}>
                <OfflineBanner savedAt={list.savedAt} style={styles.banner} />
                {chosenFilter.scope !== filter.scope && (
                  <Banner
                    tone="info"
                    icon="navigate-outline"
                    title={t('location.off.title')}
                    message={t('location.off.message')}
                    action={{
                      label: t('common:actions.dismiss'),
                      onPress: () => changeFilter({ scope: 'everywhere' }),
                    }}
                    style={styles.banner}
                  />
                )}
                {listKey === getListKey(DEFAULT_FILTER) && <FeaturedCard {...featured} />}
              </PhotoGrid>
            )}
          </QueryBoundary>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { margin: TILE_GAP / 2 } });
