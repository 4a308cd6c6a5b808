import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { loadNextPage, type PagedQuery } from '@/hooks/app/use-paged-query';

import { Button } from './Button';

/** The end of a paged list. Its button also retries a page that failed to load. */
export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();

  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="plain"
      label={t(query.isFetchNextPageError ? 'common.loadMoreFailed' : 'common.loadMore')}
      isPending={query.isFetchingNextPage}
      onPress={() => loadNextPage(query)}
    />
  );
}
