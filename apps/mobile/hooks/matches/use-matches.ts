import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/app/contexts';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/use-paged-query';
import { readData } from '@/lib/api/client';
import { queryKeys } from '@/lib/query/query-keys';
import type { Match, Schemas } from '@/types/api';

export function useMatchesQuery(): PagedQuery<Match> {
  const { api } = useSession();
  return usePagedQuery(queryKeys.matchList, (request) => api.GET('/matches', request));
}

export function useMatchQuery(id: string): UseQueryResult<Match> {
  const { api, queryClient } = useSession();

  return useQuery({
    queryKey: queryKeys.match(id),
    queryFn: () => readData(api.GET('/matches/{id}', { params: { path: { id } } })),
    // The list's row lets a chat open at once, also offline.
    initialData: () =>
      queryClient
        .getQueryData<{ pages: Schemas['PaginatedMatchList'][] }>(queryKeys.matchList)
        ?.pages.flatMap((page) => page.results)
        .find((match) => match.id === id),
    initialDataUpdatedAt: 0,
  });
}

export function useMatchSummaryQuery(): UseQueryResult<Schemas['MatchSummary']> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.matchSummary,
    queryFn: () => readData(api.GET('/matches/summary')),
  });
}
