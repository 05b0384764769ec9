import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FeedItem, FeedItemType } from '../../../api/generatedApi';
import { NextPageFooter } from '../../../components/common/NextPageFooter';
import { OfflineBanner } from '../../../components/common/OfflineBanner';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { useRefreshControl } from '../../../components/common/useRefreshControl';
import { useQueueEntries } from '../../../offline/queue/useQueue';
import { useFeed } from '../hooks/useFeed';
import { EmptyFeed } from './EmptyFeed';
import { FeedPost } from './FeedPost';
import { FeedSkeleton } from './FeedSkeleton';
import { NewPostsPill } from './NewPostsPill';
import { QueuedPost } from './QueuedPost';

interface FeedListProps {
  type: FeedItemType | undefined;
  onClearFilter(): void;
}

function renderPost({ item }: { item: FeedItem }): React.JSX.Element {
  return <FeedPost item={item} />;
}

export function FeedList({ type, onClearFilter }: FeedListProps): React.JSX.Element {
  const { t } = useTranslation('feed');
  const { query, hasNewItems, reloadFeed } = useFeed(type);
  const entries = useQueueEntries('comment').filter(({ write }) => !type || write.kind === type);
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const refreshControl = useRefreshControl(reloadFeed);
  useScrollToTop(listRef);

  function showNewItems(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
    reloadFeed();
  }

  return (
    <View style={styles.body}>
      <FlashList
        ref={listRef}
        data={query.data}
        keyExtractor={item => item.id}
        getItemType={item => item.type}
        renderItem={renderPost}
        onEndReached={query.loadNextPage}
        refreshControl={refreshControl}
        // New posts are requested, so they must come into view instead of above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <OfflineBanner savedAt={query.savedAt} style={styles.banner} />
            {entries.reverse().map(entry => (
              <QueuedPost key={entry.id} entry={entry} />
            ))}
          </>
        }
        ListEmptyComponent={
          <QueryBoundary query={query} skeleton={<FeedSkeleton />} errorTitle={t('errorTitle')}>
            {() => <EmptyFeed onClearFilter={type && onClearFilter} />}
          </QueryBoundary>
        }
        ListFooterComponent={<NextPageFooter query={query} />}
      />
      {hasNewItems && <NewPostsPill onPress={showNewItems} />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, paddingTop: 2 },
  banner: { marginHorizontal: 16, marginBottom: 8 },
});
