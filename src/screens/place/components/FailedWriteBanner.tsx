import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { TextLink } from '../../../components/common/TextLink';
import { useQueueFailureMessage } from '../../../hooks/useQueueFailureMessage';
import type { QueueEntry } from '../../../offline/queue/queueEntry';
import { useQueue } from '../../../offline/queue/useQueue';

interface FailedWriteBannerProps {
  title: string;
  entry: QueueEntry | undefined;
}

/** Offers to retry or discard `entry` if the server refused it. */
export function FailedWriteBanner({ title, entry }: FailedWriteBannerProps): React.JSX.Element | null {
  const { t } = useTranslation(['placeDetail', 'common']);
  const queue = useQueue();
  const getFailureMessage = useQueueFailureMessage();
  if (!entry?.error) {
    return null;
  }
  return (
    <Banner tone="error" title={title} message={getFailureMessage(entry)}>
      <View style={styles.actions}>
        <TextLink
          label={t('common:actions.retry')}
          color="error"
          onPress={() => queue.retryEntry(entry.id)}
        />
        <TextLink
          label={t('writeFailed.discard')}
          color="error"
          onPress={() => queue.discardEntry(entry.id)}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 28, marginTop: 6 },
});
