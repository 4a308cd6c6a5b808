import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/app/contexts';
import { readData } from '@/lib/api/client';
import { invalidateKeys, replaceData } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';
import type { DeckFilter } from '@/types/api';

export function useFilterQuery(): UseQueryResult<DeckFilter> {
  const { api } = useSession();
  return useQuery({ queryKey: queryKeys.filter, queryFn: () => readData(api.GET('/me/filter')) });
}

export function useSaveFilter(): (filter: DeckFilter) => Promise<void> {
  const { api, queryClient } = useSession();

  return async (body) => {
    replaceData(queryClient, queryKeys.filter, await readData(api.PUT('/me/filter', { body })));
    void queryClient.resetQueries({ queryKey: queryKeys.decks });
    void invalidateKeys(queryClient, queryKeys.nearby);
  };
}
