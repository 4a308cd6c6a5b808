import { createFakePermission } from '@/dev/fakes/fake-permission';
import type { LocationAdapter } from '@/lib/adapters';
import type { Coordinates } from '@/types/api';

const PARAMETERS_KEY = 'locationParameters';

/** A tab opened with `?lat=&lng=` is at that position, and one with `?denyLocation` has no access. */
export function createPreviewLocation(apiUrl: string): LocationAdapter {
  // Navigation rewrites the address, so the parameters are kept for a reload.
  const search = sessionStorage.getItem(PARAMETERS_KEY) ?? window.location.search;
  sessionStorage.setItem(PARAMETERS_KEY, search);
  const parameters = new URLSearchParams(search);

  return {
    ...createFakePermission(parameters.has('denyLocation') ? 'denied' : 'granted'),
    async getPosition() {
      if (parameters.has('lat')) {
        return { lat: Number(parameters.get('lat')), lng: Number(parameters.get('lng')) };
      }
      return (await (await fetch(`${apiUrl}/dev/seed-position`)).json()) as Coordinates;
    },
  };
}
