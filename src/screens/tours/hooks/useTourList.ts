import type { TourSummary } from '../../../api/generatedApi';
import { useListToursPagesInfiniteQuery } from '../../../api/generatedPagedApi';
import { flattenPages, loadNextPage } from '../../../api/paging';
import type { QueryState } from '../../../components/common/QueryBoundary';
import type { TourRole } from '../../../navigation/routes';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';

interface TourList {
  query: QueryState<TourSummary[]>;
  savedAt: number | null;
  hasNextPage: boolean;
  loadNextPage(): void;
}

export function useTourList(role: TourRole): TourList {
  const query = useCachedQuery(
    `tours/${role}`,
    useListToursPagesInfiniteQuery({ role }, { refetchOnMountOrArgChange: true }),
  );
  const { data, error, isFetching, refetch, savedAt, hasNextPage } = query;
  return {
    query: { data: data && flattenPages(data), error, isFetching, refetch },
    savedAt,
    hasNextPage,
    loadNextPage: () => loadNextPage(query),
  };
}
