import type { ClearableStorage } from '@/lib/adapters';

/** Scopes keys to one user. After `clear`, late writes such as a throttled cache save are dropped. */
export function createUserStorage(storage: ClearableStorage, userId: string): ClearableStorage {
  const buildKey = (key: string) => `${userId}.${key}`;
  let isCleared = false;

  return {
    getItem: (key) => storage.getItem(buildKey(key)),
    removeItem: (key) => storage.removeItem(buildKey(key)),
    async setItem(key, value) {
      if (!isCleared) await storage.setItem(buildKey(key), value);
    },
    clear() {
      isCleared = true;
      return storage.clear();
    },
  };
}
