import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters, useSession } from '@/hooks/app/contexts';
import { usePermission } from '@/hooks/app/use-permission';
import { readData } from '@/lib/api/client';
import { hasCode } from '@/lib/api/errors';
import { snapPosition } from '@/lib/location/snap-position';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';
import type { Coordinates } from '@/types/api';

/**
 * Sends the snapped position to the server, on launch and on each return to the foreground.
 * `data` is the position that the server holds, or null if it has none and the phone has no fix.
 */
export function useLocationQuery(): UseQueryResult<Coordinates | null> {
  const { location } = useAdapters();
  const { api, queryClient } = useSession();
  const permission = usePermission('location');

  function fetchStoredPosition(): Promise<Coordinates | null> {
    return readData(api.GET('/me/location')).catch((error: unknown) => {
      if (hasCode(error, 'location_required')) return null;
      throw error;
    });
  }

  async function sendPosition(position: Coordinates): Promise<Coordinates> {
    await api.PUT('/me/location', { body: position });
    const previous = queryClient.getQueryData<Coordinates | null>(queryKeys.location);
    if (previous && (previous.lat !== position.lat || previous.lng !== position.lng)) {
      void invalidateKeys(queryClient, queryKeys.decks, queryKeys.dogs, queryKeys.nearby);
    }
    return position;
  }

  return useQuery({
    queryKey: queryKeys.location,
    enabled: permission.state === 'granted',
    async queryFn() {
      const position = await location.getPosition();
      return position ? sendPosition(snapPosition(position)) : fetchStoredPosition();
    },
  });
}
