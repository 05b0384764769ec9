import { flattenPages, loadNextPage, type Page } from '../../api/paging';
import type { NextPageQuery } from './NextPageFooter';
import type { QueryState } from './QueryBoundary';

interface CachedPaging extends NextPageQuery {
  savedAt: number | null;
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
}

/** What a list needs for its `QueryBoundary`, `OfflineBanner` and `NextPageFooter`. */
export interface PagedListQuery<Item> extends Omit<QueryState<Item[]>, 'isFetching'>, CachedPaging {
  /** For `onEndReached`. After an error it does nothing, because `NextPageFooter` offers the retry. */
  loadNextPage(): void;
}

/** Joins the pages of a cached infinite query, and passes their items through `transformItems`. */
export function toPagedListQuery<Item>(
  query: QueryState<{ pages: Page<Item>[] }> & CachedPaging,
  transformItems = (items: Item[]): Item[] => items,
): PagedListQuery<Item> {
  return {
    ...query,
    data: query.data && transformItems(flattenPages(query.data)),
    loadNextPage: () => !query.isError && loadNextPage(query),
  };
}
