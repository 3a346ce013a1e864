import { useMemo } from 'react';

import type { MatchDetails, MatchStage } from '@/store/api/generatedApi';
import { useListMatchPagesInfiniteQuery } from '@/store/chat/api';

export interface MatchList {
  /** Most recent activity first. Undefined until the first page has loaded. */
  matches: MatchDetails[] | undefined;
  error: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  refetch: () => unknown;
  loadNextPage: () => void;
}

export function useMatchList(stage: MatchStage): MatchList {
  const { data, error, hasNextPage, fetchNextPage, ...query } =
    useListMatchPagesInfiniteQuery(stage);
  const matches = useMemo(
    () =>
      data?.pages
        .flatMap((page) => page.matches)
        // A message updates its match in place, on whichever page that is.
        .sort(
          (first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt),
        ),
    [data],
  );

  function loadNextPage(): void {
    if (hasNextPage && !query.isFetching) void fetchNextPage();
  }

  return { ...query, matches, error, loadNextPage };
}
