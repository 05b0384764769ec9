import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewItemType } from '../../api/generatedApi';
import { useListReviewItemsPagesInfiniteQuery } from '../../api/generatedPagedApi';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { EmptyQueue } from './components/EmptyQueue';
import { PagedList } from './components/PagedList';
import { QueueFilter } from './components/QueueFilter';
import { QueueItem } from './components/QueueItem';
import { REFETCH_ON_MOUNT } from './queryOptions';

export function ReviewQueueScreen({ navigation }: RootScreenProps<'ReviewQueue'>): React.JSX.Element {
  const { t } = useTranslation('review');
  const [queueType, setQueueType] = useState<ReviewItemType>();
  const query = useListReviewItemsPagesInfiniteQuery({ type: queueType }, REFETCH_ON_MOUNT);
  return (
    <Screen>
      <StackHeader
        largeTitle={t('queue.title')}
        overline={t('queue.overline')}
        trailing={
          <IconButton
            icon="time-outline"
            label={t('audit.title')}
            variant="card"
            onPress={() => navigation.navigate('AuditLog')}
          />
        }
      />
      <QueueFilter selectedType={queueType} onSelect={setQueueType} />
      <PagedList
        key={queueType}
        query={query}
        errorTitle={t('queue.errorTitle')}
        empty={<EmptyQueue />}
        renderItem={item => (
          <QueueItem
            item={item}
            onPress={() =>
              navigation.navigate('ReviewDetail', { itemType: item.type, itemId: item.id, queueType })
            }
          />
        )}
      />
    </Screen>
  );
}
