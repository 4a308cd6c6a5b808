import type { ReactNode } from 'react';

import { LiveMap } from '@/components/live/LiveMap';
import { LocationGate } from '@/components/location/LocationGate';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useFilterQuery } from '@/hooks/discovery/use-filter';

export function LiveScreen(): ReactNode {
  const filterQuery = useFilterQuery();

  return (
    <LocationGate>
      {(position) => (
        <QueryBoundary query={filterQuery}>
          {({ maxKm }) => <LiveMap center={position} radiusKm={maxKm} />}
        </QueryBoundary>
      )}
    </LocationGate>
  );
}
