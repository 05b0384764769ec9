import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Submission } from '../../../api/generatedApi';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { useConfirm } from '../../../components/common/useConfirm';
import { ButtonRow } from '../../../components/form/ButtonRow';
import { StatusTag } from '../../../components/place/StatusTag';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useQueueFailureMessage } from '../../../hooks/useQueueFailureMessage';
import { getPhotoUri } from '../../../offline/photos/photo';
import { getWritePhotos, type QueueEntry } from '../../../offline/queue/queueEntry';
import { selectActiveEntryId } from '../../../offline/queue/queueSlice';
import { useQueue } from '../../../offline/queue/useQueue';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { useEntrySummary } from '../hooks/useEntrySummary';
import { CardSummary } from './CardSummary';
import { UploadStrip } from './UploadStrip';

interface EntryCardProps {
  entry: QueueEntry;
  /** The sent submission that the entry changes. */
  submission?: Submission;
}

export function EntryCard({ entry, submission }: EntryCardProps): React.JSX.Element {
  const { t } = useTranslation(['submissions', 'common']);
  const { files } = useServices();
  const { formatRelativeTime } = useFormatters();
  const { discardEntry, retryEntry } = useQueue();
  const requestConfirmation = useConfirm();
  const isOnline = useIsOnline();
  const activeEntryId = useAppSelector(selectActiveEntryId);
  const failureMessage = useQueueFailureMessage()(entry);
  const { title = t('untitled'), content, categoryId, openEditor } = useEntrySummary(entry);
  const cover = getWritePhotos(entry.write).at(0) ?? submission?.photos.at(0);
  const isSending = activeEntryId === entry.id;
  // While another entry is being sent, this one waits for its turn and not for the connection.
  const isQueueRunning = activeEntryId !== null;
  const unsentStatus = isQueueRunning ? 'sending' : 'queued';

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t(entry.isUnconfirmed ? 'discard.unconfirmedMessage' : 'discard.message'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardEntry(entry.id);
    }
  }

  return (
    <Card padding="compact" style={styles.card}>
      <CardSummary
        title={title}
        details={t('details.saved', { content, time: formatRelativeTime(entry.createdAt) })}
        categoryId={categoryId}
        coverUri={cover && getPhotoUri(files, cover)}
      >
        <StatusTag status={entry.error ? 'failed' : unsentStatus} />
      </CardSummary>
      <UploadStrip entry={entry} isSending={isSending} />
      {failureMessage !== undefined && <Banner tone="error" message={failureMessage} />}
      <ButtonRow
        size="small"
        buttons={[
          isOnline &&
            (entry.error !== null || !isQueueRunning) && {
              label: t('actions.retry'),
              icon: 'refresh',
              onPress: () => retryEntry(entry.id),
            },
          openEditor !== undefined &&
            !entry.isUnconfirmed && {
              label: t('common:actions.edit'),
              accessibilityLabel: t('actions.editItem', { title }),
              icon: 'create-outline',
              onPress: openEditor,
            },
          {
            label: t('discard.confirm'),
            accessibilityLabel: t('actions.discardItem', { title }),
            icon: 'trash-outline',
            onPress: confirmDiscard,
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
