import { millisecondsInMinute } from 'date-fns/constants';
import * as Location from 'expo-location';

import type { LocationAdapter, PermissionState } from '@/lib/adapters';

const MAX_FIX_AGE_MS = 2 * millisecondsInMinute;
const FIX_TIMEOUT_MS = 10_000;

export const location: LocationAdapter = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(getPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(getPermissionState),

  async getPosition() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    });
    try {
      const fix = await Promise.race([requestFix(), timeout]);
      return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
    } catch {
      // Location services are off, or the permission was revoked after it was checked.
      return null;
    } finally {
      clearTimeout(timer);
    }
  },
};

/** Android reports 'denied' when a one-time grant expires, although it would prompt again. */
function getPermissionState(response: Location.LocationPermissionResponse): PermissionState {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function requestFix(): Promise<Location.LocationObject> {
  const recentFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
  if (recentFix) return recentFix;
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    // Closing Android's dialog is a return to the foreground, which would open the dialog again.
    mayShowUserSettingsDialog: false,
  });
}
