import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../../auth/useSession';
import { AppText } from '../../../components/common/AppText';
import { FieldError } from '../../../components/common/FieldError';
import { TextLink } from '../../../components/common/TextLink';
import { useConfirm } from '../../../components/common/useConfirm';
import { CommentByline } from '../../../components/community/CommentByline';
import { QueueStatusTag } from '../../../components/community/QueueStatusTag';
import { useQueueFailureMessage } from '../../../hooks/useQueueFailureMessage';
import { useQueue } from '../../../offline/queue/useQueue';
import type { CommentEntry } from '../threads';
import { CommentFrame } from './CommentFrame';

interface QueuedCommentRowProps {
  entry: CommentEntry;
  isReply: boolean;
  onEdit(entry: CommentEntry): void;
}

export function QueuedCommentRow({ entry, isReply, onEdit }: QueuedCommentRowProps): React.JSX.Element {
  const { t } = useTranslation(['comments', 'common']);
  const { user } = useSession();
  const queue = useQueue();
  const requestConfirmation = useConfirm();
  const getFailureMessage = useQueueFailureMessage();
  const { write, error } = entry;

  async function discardEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('queued.discardTitle'),
      message: t('queued.discardMessage'),
      confirmLabel: t('queued.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await queue.discardEntry(entry.id);
    }
  }

  async function editEntry(): Promise<void> {
    onEdit(entry);
    await queue.discardEntry(entry.id);
  }

  return (
    <CommentFrame author={user} isReply={isReply}>
      <CommentByline name={t('you')} createdAt={entry.createdAt} kind={write.kind} />
      <AppText variant="bodyLarge">{write.body}</AppText>
      <FieldError message={error?.fields?.parentId ? t('queued.parentMissing') : getFailureMessage(entry)} />
      <View style={styles.actions}>
        <QueueStatusTag entry={entry} />
        {error && <TextLink label={t('common:actions.retry')} onPress={() => queue.retryEntry(entry.id)} />}
        {error && <TextLink label={t('common:actions.edit')} onPress={editEntry} />}
        {(error || !entry.isUnconfirmed) && (
          <TextLink label={t('queued.discard')} color="foregroundSecondary" onPress={discardEntry} />
        )}
      </View>
    </CommentFrame>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 20,
    rowGap: 12,
    marginTop: 4,
  },
});
