import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { isRefusal } from '@/lib/api/errors';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With 'always', an offline request fails and shows its error instead of pausing silently.
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the mounted queries under `keys`, and marks the others as stale. */
export async function invalidateKeys(queryClient: QueryClient, ...keys: QueryKey[]): Promise<void> {
  // Invalidation alone would reuse a query's first request, which may already be outdated.
  await Promise.all(keys.map((queryKey) => queryClient.cancelQueries({ queryKey })));
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Sets `data` without losing a pending invalidation, or letting an older request overwrite it. */
export function replaceData(queryClient: QueryClient, queryKey: QueryKey, data: unknown): void {
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(queryKey, data);
  if (state?.isInvalidated || state?.fetchStatus === 'fetching') {
    void invalidateKeys(queryClient, queryKey);
  }
}
