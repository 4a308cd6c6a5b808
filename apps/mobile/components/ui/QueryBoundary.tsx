import type { ReactNode } from 'react';

import { isRefusal } from '@/lib/api/errors';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Cached data outlives a failed refetch, unless the server now refuses access to it. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  const { data, error, refetch } = query;

  if (data !== undefined && !isRefusal(error)) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}
