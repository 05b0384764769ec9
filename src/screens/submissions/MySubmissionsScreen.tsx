import React from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGetSubmissionCountsQuery } from '../../api/generatedApi';
import { useListSubmissionsPagesInfiniteQuery } from '../../api/generatedPagedApi';
import { flattenPages, loadNextPage } from '../../api/paging';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { IconButton } from '../../components/common/IconButton';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PlaceCardsSkeleton } from '../../components/place/PlaceCardsSkeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routes';
import { useCachedQuery } from '../../offline/cache/useCachedQuery';
import { selectQueueEntries } from '../../offline/queue/queueSlice';
import { useAppSelector } from '../../store/hooks';
import { EntryCard } from './components/EntryCard';
import { SubmissionCard } from './components/SubmissionCard';
import { getListItems, isNewSubmission, type ListItem } from './listItems';

const REFETCH_ON_MOUNT = { refetchOnMountOrArgChange: true };

export function MySubmissionsScreen({
  navigation,
  route,
}: RootScreenProps<'MySubmissions'>): React.JSX.Element {
  const submissionId = route.params?.submissionId;
  const { t } = useTranslation('submissions');
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const entries = useAppSelector(selectQueueEntries);
  // The key omits `submissionId`, which changes only the order, so that any saved list serves offline.
  const query = useCachedQuery(
    'submissions',
    useListSubmissionsPagesInfiniteQuery({ submissionId }, REFETCH_ON_MOUNT),
  );
  const counts = useCachedQuery('submissionCounts', useGetSubmissionCountsQuery(undefined, REFETCH_ON_MOUNT));
  const items = getListItems(entries, flattenPages(query.data));
  const totalCount = (counts.data?.totalCount ?? 0) + entries.filter(isNewSubmission).length;
  // A sent entry leaves the queue before the refetch lists it, which must not show as the empty state.
  const isSettled = query.data !== undefined && !query.isFetching;
  const openSubmitPlace = (): void => navigation.navigate('SubmitPlace');

  function renderItem({ item }: { item: ListItem }): React.JSX.Element {
    return (
      <View style={styles.item}>
        {item.kind === 'entry' ? (
          <EntryCard entry={item.entry} submission={item.submission} />
        ) : (
          <SubmissionCard submission={item.submission} isHighlighted={item.id === submissionId} />
        )}
      </View>
    );
  }

  const banner = isOnline ? (
    <ErrorBanner error={query.error} onRetry={query.refetch} style={styles.banner} />
  ) : (
    <OfflineBanner savedAt={query.savedAt} style={styles.banner} />
  );
  return (
    <Screen>
      <StackHeader
        largeTitle={t('title')}
        overline={totalCount > 0 ? t('count', { count: totalCount }) : t('overline')}
        trailing={
          <IconButton icon="add" label={t('actions.submit')} variant="card" onPress={openSubmitPlace} />
        }
      />
      <QueryBoundary
        query={{ ...query, data: items.length > 0 || isSettled ? items : undefined }}
        skeleton={<PlaceCardsSkeleton />}
        errorTitle={t('errorTitle')}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('actions.submit'), icon: 'add', onPress: openSubmitPlace }}
          />
        }
      >
        {listItems => (
          <FlatList
            data={listItems}
            keyExtractor={item => item.id}
            renderItem={renderItem}
            ListHeaderComponent={banner}
            contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
            onEndReached={() => loadNextPage(query)}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: 16, paddingVertical: 4 },
  banner: { marginHorizontal: 16, marginVertical: 4 },
});
