import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { baseApi } from '../../../api/baseApi';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListSkeleton } from '../../../components/common/ListSkeleton';
import { NextPageFooter } from '../../../components/common/NextPageFooter';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { useRefreshControl } from '../../../components/common/useRefreshControl';
import { useFormatters } from '../../../hooks/useFormatters';
import type { TourRole } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { useTourLimit } from '../hooks/useTourLimit';
import { useTourList } from '../hooks/useTourList';
import { TourCard } from './TourCard';
import { TourLimitMeter } from './TourLimitMeter';
import { TourListHeader } from './TourListHeader';

const ROLES: TourRole[] = ['owner', 'member'];
const CARD_HEIGHT = 212;

interface TourListProps {
  role: TourRole;
  onRoleChange: (role: TourRole) => void;
}

export function TourList({ role, onRoleChange }: TourListProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatNumber } = useFormatters();
  const query = useTourList(role);
  const { counts, remainingCount } = useTourLimit();
  const refreshControl = useRefreshControl(() => {
    dispatch(baseApi.util.invalidateTags(['TourLists']));
    return Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  });
  const header = <TourListHeader savedAt={query.savedAt} />;

  // Other members delete, rename and join tours while the tab stays mounted.
  useEffect(
    () => navigation.addListener('focus', () => dispatch(baseApi.util.invalidateTags(['TourLists']))),
    [dispatch, navigation],
  );

  function getTabLabel(tabRole: TourRole): string {
    const name = t(`list.${tabRole}.tab`);
    const tourCount = tabRole === 'owner' ? counts?.ownCount : counts?.joinedCount;
    return tourCount ? `${name} · ${formatNumber(tourCount)}` : name;
  }

  return (
    <>
      <SegmentedControl
        label={t('list.label')}
        options={ROLES.map(value => ({ value, label: getTabLabel(value) }))}
        value={role}
        onChange={onRoleChange}
        style={styles.tabs}
      />
      {!query.data?.length && header}
      <QueryBoundary
        query={query}
        errorTitle={t('list.errorTitle')}
        skeleton={<ListSkeleton rowCount={3} rowHeight={CARD_HEIGHT} />}
        empty={
          <EmptyState
            icon={role === 'owner' ? 'trail-sign-outline' : 'people-outline'}
            title={t(`list.${role}.emptyTitle`)}
            message={t(`list.${role}.emptyMessage`)}
          />
        }
      >
        {tours => (
          <FlashList
            key={role}
            data={tours}
            keyExtractor={tour => tour.id}
            renderItem={({ item }) => <TourCard tour={item} />}
            ListHeaderComponent={header}
            ListFooterComponent={
              role === 'owner' && counts && remainingCount !== null ? (
                <TourLimitMeter
                  usedCount={counts.freeTourLimit - remainingCount}
                  limit={counts.freeTourLimit}
                />
              ) : (
                <NextPageFooter query={query} />
              )
            }
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={query.loadNextPage}
            refreshControl={refreshControl}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: 16, marginTop: 4, marginBottom: 10 },
  list: { paddingBottom: 16 },
});
