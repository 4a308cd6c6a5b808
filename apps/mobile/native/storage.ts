import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ClearableStorage } from '@/lib/adapters';

import { isInstallationFlagKey } from './installation-flags';

export const storage: ClearableStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),

  async clear() {
    const keys = await AsyncStorage.getAllKeys();
    const accountKeys = keys.filter((key) => !isInstallationFlagKey(key));
    await AsyncStorage.multiRemove(accountKeys);
  },
};
