import { skipToken } from '@reduxjs/toolkit/query';
import type { ListedPlace, MemberPhoto } from '../../../api/generatedApi';
import {
  useListMemberPhotosPagesInfiniteQuery,
  useListMemberPlacesPagesInfiniteQuery,
} from '../../../api/generatedPagedApi';
import { flattenPages, loadNextPage } from '../../../api/paging';

export type ContributionType = 'photos' | 'places';
export type Contribution = MemberPhoto | ListedPlace;

export interface Contributions {
  items: Contribution[];
  error: unknown;
  isFetching: boolean;
  loadNextPage(): void;
  refetch(): void;
}

/** Requests only the list of `type`. */
export function useContributions(userId: string, type: ContributionType): Contributions {
  const photoQuery = useListMemberPhotosPagesInfiniteQuery(type === 'photos' ? { id: userId } : skipToken);
  const placeQuery = useListMemberPlacesPagesInfiniteQuery(type === 'places' ? { id: userId } : skipToken);
  const query = type === 'photos' ? photoQuery : placeQuery;
  return {
    items: flattenPages<Contribution>(query.currentData),
    error: query.error,
    isFetching: query.isFetching,
    loadNextPage: () => loadNextPage(query),
    refetch: () => query.refetch(),
  };
}
