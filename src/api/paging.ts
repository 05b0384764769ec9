export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The `infiniteQueryOptions` of every cursor-paged list. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};

/** Joins the loaded pages of an infinite query. */
export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching) {
    query.fetchNextPage();
  }
}
