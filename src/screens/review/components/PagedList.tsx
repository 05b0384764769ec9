import React, { type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { flattenPages, type Page, loadNextPage } from '../../../api/paging';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { useRefreshControl } from '../../../components/common/useRefreshControl';
import { PlaceCardsSkeleton } from '../../../components/place/PlaceCardsSkeleton';
import { ConnectionBanner } from './ConnectionBanner';

interface PagedListProps<Item> {
  query: {
    currentData?: { pages: Page<Item>[] };
    error?: unknown;
    isFetching: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  errorTitle: string;
  empty: ReactNode;
  renderItem: (item: Item) => React.JSX.Element;
}

export function PagedList<Item extends { id: string }>({
  query,
  errorTitle,
  empty,
  renderItem,
}: PagedListProps<Item>): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <QueryBoundary
      query={{ ...query, data: query.currentData && flattenPages(query.currentData) }}
      skeleton={<PlaceCardsSkeleton />}
      errorTitle={errorTitle}
      empty={empty}
    >
      {items => (
        <FlatList
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => renderItem(item)}
          ListHeaderComponent={<ConnectionBanner error={query.error} onRetry={query.refetch} />}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
          refreshControl={refreshControl}
          onEndReached={() => loadNextPage(query)}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({ content: { gap: 8, paddingHorizontal: 16, paddingTop: 4 } });
