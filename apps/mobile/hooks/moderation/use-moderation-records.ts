import { useSession } from '@/hooks/app/contexts';
import { type Action, useAction } from '@/hooks/app/use-action';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/use-paged-query';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';
import type { Schemas } from '@/types/api';

export interface ReportDetails {
  reason: Schemas['Report']['reason'];
  detail: string;
}

export function useBlocksQuery(): PagedQuery<Schemas['Block']> {
  const { api } = useSession();
  return usePagedQuery(queryKeys.blocks, (request) => api.GET('/blocks', request));
}

export function usePastMatchesQuery(): PagedQuery<Schemas['PastMatch']> {
  const { api } = useSession();
  return usePagedQuery(queryKeys.pastMatches, (request) => api.GET('/past-matches', request));
}

export function useUnblockOwner(id: string): Action {
  const { api, queryClient } = useSession();

  return useAction(async () => {
    await api.DELETE('/blocks/{id}', { params: { path: { id } } });
    await invalidateKeys(queryClient, queryKeys.blocks);
    void invalidateKeys(queryClient, queryKeys.all);
  });
}

export function useSaveReportDetails(id: string): (details: ReportDetails) => Promise<unknown> {
  const { api } = useSession();
  return (body) => api.PATCH('/reports/{id}', { params: { path: { id } }, body });
}
