import React, { type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { CommentThread } from '../../../api/generatedApi';
import { Banner } from '../../../components/common/Banner';
import { EmptyState } from '../../../components/common/EmptyState';
import { NextPageFooter } from '../../../components/common/NextPageFooter';
import { OfflineBanner } from '../../../components/common/OfflineBanner';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { Separator } from '../../../components/common/Separator';
import type { Threads } from '../hooks/useThreads';
import { ROW_PADDING, SCREEN_MARGIN } from '../layout';
import type { CommentEntry } from '../threads';
import type { CommentHandlers } from './CommentRow';
import { QueuedCommentRow } from './QueuedCommentRow';
import { Thread } from './Thread';
import { ThreadSkeleton } from './ThreadSkeleton';

interface ThreadListProps extends CommentHandlers {
  ref: Ref<FlatList<CommentThread>>;
  threads: Threads;
  onEditEntry(entry: CommentEntry): void;
}

function ThreadSeparator(): React.JSX.Element {
  return (
    <View style={styles.separator}>
      <Separator />
    </View>
  );
}

export function ThreadList({ ref, threads, onEditEntry, ...handlers }: ThreadListProps): React.JSX.Element {
  const { t } = useTranslation('comments');
  const { query, entries, isRequestedCommentMissing } = threads;
  // A reply whose thread is not in the list waits at the top, so that it is never out of reach.
  const topEntries = entries
    .filter(({ write }) => !query.data?.some(({ id }) => id === write.threadId))
    .reverse();

  function renderEntry(entry: CommentEntry, isReply: boolean): React.JSX.Element {
    return <QueuedCommentRow key={entry.id} entry={entry} isReply={isReply} onEdit={onEditEntry} />;
  }

  function renderThread({ item: thread }: { item: CommentThread }): React.JSX.Element {
    const replyEntries = entries.filter(({ write }) => write.threadId === thread.id);
    return (
      <Thread
        thread={thread}
        queuedReplies={replyEntries.map(entry => renderEntry(entry, true))}
        {...handlers}
      />
    );
  }

  return (
    <FlatList
      ref={ref}
      data={query.data}
      keyExtractor={thread => thread.id}
      renderItem={renderThread}
      onEndReached={query.loadNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={ThreadSeparator}
      ListHeaderComponent={
        <>
          <OfflineBanner savedAt={query.savedAt} style={styles.banner} />
          {isRequestedCommentMissing && (
            <Banner tone="neutral" message={t('unavailable')} style={styles.banner} />
          )}
          {topEntries.length > 0 && (
            <>
              <View style={styles.entries}>{topEntries.map(entry => renderEntry(entry, false))}</View>
              <ThreadSeparator />
            </>
          )}
        </>
      }
      ListEmptyComponent={
        <QueryBoundary query={query} skeleton={<ThreadSkeleton />} errorTitle={t('errorTitle')}>
          {() =>
            entries.length === 0 && (
              <EmptyState icon="chatbubbles-outline" title={t('empty.title')} message={t('empty.message')} />
            )
          }
        </QueryBoundary>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: 12 },
  entries: { paddingVertical: ROW_PADDING },
  separator: { marginHorizontal: SCREEN_MARGIN },
});
