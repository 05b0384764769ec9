import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedPlace, MarkType } from '../../api/generatedApi';
import { useListMarkedPlacesPagesInfiniteQuery } from '../../api/generatedPagedApi';
import { flattenPages, loadNextPage } from '../../api/paging';
import type { QueryState } from '../../components/common/QueryBoundary';
import { useSnackbar } from '../../components/common/useSnackbar';
import { useEnqueueWrite } from '../../hooks/useEnqueueWrite';
import { useCachedQuery } from '../../offline/cache/useCachedQuery';
import { useQueueEntries } from '../../offline/queue/useQueue';

interface MarkedPlaces {
  query: QueryState<ListedPlace[]>;
  savedAt: number | null;
  loadNextPage(): void;
  removeMark(placeId: string): void;
}

/** A place whose mark is queued for removal leaves the list at once, offline too. */
export function useMarkedPlaces(mark: MarkType): MarkedPlaces {
  const { t } = useTranslation('saved');
  const showSnackbar = useSnackbar();
  const enqueueWrite = useEnqueueWrite();
  const query = useCachedQuery(`marks/${mark}`, useListMarkedPlacesPagesInfiniteQuery({ type: mark }));
  const queuedEntries = useQueueEntries('placeMark').filter(
    ({ write, error }) => write.mark === mark && !error,
  );
  const queuedMarks = new Map(queuedEntries.map(({ write }) => [write.placeId, write.isMarked]));

  // A sent removal leaves the queue before the list is refetched, so it is remembered until new data arrives.
  const [removal, setRemoval] = useState({ data: query.data, placeIds: new Set<string>() });
  const removedIds = removal.data === query.data ? removal.placeIds : new Set<string>();
  const isListed = ({ id }: ListedPlace): boolean => queuedMarks.get(id) ?? !removedIds.has(id);

  function setMark(placeId: string, isMarked: boolean): Promise<boolean> {
    return enqueueWrite({ type: 'placeMark', placeId, mark, isMarked });
  }

  async function removeMark(placeId: string): Promise<void> {
    if (!(await setMark(placeId, false))) {
      return;
    }
    setRemoval({ data: query.data, placeIds: new Set(removedIds).add(placeId) });
    showSnackbar({
      message: t(`${mark}.removed`),
      action: {
        onPress() {
          setMark(placeId, true);
          setRemoval({ data: undefined, placeIds: new Set() });
        },
      },
    });
  }

  return {
    query: { ...query, data: query.data && flattenPages(query.data).filter(isListed) },
    savedAt: query.savedAt,
    loadNextPage: () => loadNextPage(query),
    removeMark,
  };
}
