import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterForm } from '@/components/discovery/FilterForm';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useFilterQuery } from '@/hooks/discovery/use-filter';

export function FiltersScreen(): ReactNode {
  const { t } = useTranslation();
  const filterQuery = useFilterQuery();

  return (
    <SheetScreen title={t('filters.title')}>
      <QueryBoundary query={filterQuery}>
        {(filter) => <FilterForm filter={filter} />}
      </QueryBoundary>
    </SheetScreen>
  );
}
