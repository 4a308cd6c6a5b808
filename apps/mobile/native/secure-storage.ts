import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '@/lib/adapters';

import { hasInstallationFlag, setInstallationFlag } from './installation-flags';

/** A token refresh can finish after the screen locks, and a token must not move to another phone. */
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    if (await hasInstallationFlag(`secureItem.${key}`)) return SecureStore.getItemAsync(key);
    // The iOS keychain outlives the app, so an item without a flag is from an earlier installation.
    await SecureStore.deleteItemAsync(key);
    return null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, WRITE_OPTIONS);
    await setInstallationFlag(`secureItem.${key}`);
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
