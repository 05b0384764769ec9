import type { TourSummary } from '../../../api/generatedApi';
import { useListToursPagesInfiniteQuery } from '../../../api/generatedPagedApi';
import { toPagedListQuery, type PagedListQuery } from '../../../components/common/pagedListQuery';
import type { TourRole } from '../../../navigation/routes';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';

export function useTourList(role: TourRole): PagedListQuery<TourSummary> {
  const query = useCachedQuery(
    `tours/${role}`,
    useListToursPagesInfiniteQuery({ role }, { refetchOnMountOrArgChange: true }),
  );
  return toPagedListQuery(query);
}
