import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalNotifications } from '@/lib/adapters';
import type { PushPayload } from '@/types/api';

import { createFakePermission, type FakePermission } from './fake-permission';

export interface FakeNotifications extends LocalNotifications, FakePermission {
  store: StoreApi<{ displayed: PushPayload[] }>;
  fireTimeById: Map<string, Date>;
  pressNotification: (payload: PushPayload) => void;
}

/** Records displayed and scheduled notifications in memory. A scheduled one never fires. */
export function createFakeNotifications(): FakeNotifications {
  const store = createStore<{ displayed: PushPayload[] }>(() => ({ displayed: [] }));
  const fireTimeById = new Map<string, Date>();
  const pressListeners = new Set<(payload: PushPayload) => void>();

  async function cancel(id: string): Promise<void> {
    fireTimeById.delete(id);
    store.setState(({ displayed }) => ({
      displayed: displayed.filter((payload) => payload.id !== id),
    }));
  }

  return {
    ...createFakePermission('granted'),
    store,
    fireTimeById,
    cancel,
    async display(payload) {
      store.setState(({ displayed }) => ({ displayed: [...displayed, payload] }));
    },
    async schedule(payload, fireAt) {
      fireTimeById.set(payload.id, fireAt);
    },
    getScheduledIds: async () => [...fireTimeById.keys()],
    async cancelAll() {
      fireTimeById.clear();
      store.setState({ displayed: [] });
    },
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    pressNotification(payload) {
      void cancel(payload.id);
      for (const listener of pressListeners) listener(payload);
    },
  };
}
