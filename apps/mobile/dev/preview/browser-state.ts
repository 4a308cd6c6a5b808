import type { BooleanSignal, ClearableStorage } from '@/lib/adapters';

/** Backed by sessionStorage, so that each tab holds its own account. */
export function createTabStorage(prefix: string): ClearableStorage {
  return {
    getItem: async (key) => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(prefix + key),
    async clear() {
      for (const key of Object.keys(sessionStorage)) {
        if (key.startsWith(prefix)) sessionStorage.removeItem(key);
      }
    },
  };
}

export function createWindowSignal(eventNames: string[], readValue: () => boolean): BooleanSignal {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      for (const eventName of eventNames) {
        window.addEventListener(eventName, () => listener(readValue()), {
          signal: controller.signal,
        });
      }
      listener(readValue());
      return () => controller.abort();
    },
  };
}
