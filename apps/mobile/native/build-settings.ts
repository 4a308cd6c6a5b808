import Constants from 'expo-constants';

import type { Adapters } from '@/lib/adapters';

/** Returns the values that app.config.ts embedded in the build. */
export function readBuildSettings(): Pick<Adapters, 'apiUrl' | 'appVersion'> {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  const appVersion = Constants.expoConfig?.version;
  if (typeof apiUrl !== 'string' || appVersion === undefined) {
    throw new Error('The embedded app config lacks extra.apiUrl or version.');
  }
  return { apiUrl, appVersion };
}
