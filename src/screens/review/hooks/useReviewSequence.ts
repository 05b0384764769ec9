import { useState } from 'react';
import { useGetReviewCountsQuery } from '../../../api/generatedApi';
import { useListReviewItemsPagesInfiniteQuery } from '../../../api/generatedPagedApi';
import { getReviewItemCount } from '../../../api/getReviewItemCount';
import { flattenPages } from '../../../api/paging';
import type { RootScreenProps } from '../../../navigation/routes';

export interface ReviewSequence {
  /** Starts at 1. It is 0 for an item that has left the queue. */
  position: number;
  itemCount: number;
  isFinished: boolean;
  openNextItem: () => void;
}

/** Walks the queue from the open item to the newest, and then returns to those that were skipped. */
export function useReviewSequence({ navigation, route }: RootScreenProps<'ReviewDetail'>): ReviewSequence {
  const { itemId, queueType } = route.params;
  const { data: pages } = useListReviewItemsPagesInfiniteQuery({ type: queueType });
  const { data: counts = {} } = useGetReviewCountsQuery();
  // The cached list keeps decided items until its refetch ends.
  const [decidedIds, setDecidedIds] = useState<string[]>([]);
  const items = flattenPages(pages).filter(item => !decidedIds.includes(item.id));
  const index = items.findIndex(item => item.id === itemId);

  function openNextItem(): void {
    const nextItem = items.at(index + 1) ?? items.find(item => item.id !== itemId);
    if (nextItem) {
      navigation.setParams({ itemType: nextItem.type, itemId: nextItem.id });
    }
    setDecidedIds([...decidedIds, itemId]);
  }

  return {
    position: index + 1,
    itemCount: getReviewItemCount(counts, queueType),
    isFinished: decidedIds.includes(itemId),
    openNextItem,
  };
}
