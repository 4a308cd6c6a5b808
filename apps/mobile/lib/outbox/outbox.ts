/** The persisted first-in, first-out queue of swipes and messages. `clientId` makes retries safe. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/lib/adapters';
import { type ApiError, isRefusal } from '@/lib/api/errors';
import { computeBackoffMs } from '@/lib/backoff';
import type { OutgoingMessage } from '@/lib/realtime/realtime-client';
import { readJson, writeJson } from '@/lib/storage/json-storage';
import type { Schemas } from '@/types/api';

const STORAGE_KEY = 'outbox.v1';

export type OutboxRequest =
  | { kind: 'swipe'; payload: Schemas['SwipeRequest'] }
  | { kind: 'message'; payload: OutgoingMessage };

export type OutboxItem = OutboxRequest & {
  queuedAt: string;
  /** The server's reason for refusing a message. The item stays visible but is not sent again. */
  refusalMessage?: string;
};

export interface Outbox {
  store: StoreApi<{ items: OutboxItem[] }>;
  /** Loads the persisted items. It must finish before any other call. */
  restore: () => Promise<void>;
  enqueue: (request: OutboxRequest) => Promise<void>;
  remove: (clientId: string) => Promise<void>;
  /** Starts sending, without waiting for a pending backoff. */
  resume: () => void;
  pause: () => void;
}

export function createOutbox(
  storage: KeyValueStorage,
  deliver: (request: OutboxRequest) => Promise<void>,
): Outbox {
  const store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  const getItems = () => store.getState().items;
  let isPaused = true;
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function saveItems(items: OutboxItem[]): Promise<void> {
    store.setState({ items });
    return writeJson(storage, STORAGE_KEY, items);
  }

  function remove(clientId: string): Promise<void> {
    return saveItems(getItems().filter((item) => item.payload.clientId !== clientId));
  }

  function recordRefusal(refusedItem: OutboxItem, error: ApiError): Promise<void> {
    // A swipe is refused when its dog is gone, which leaves the user nothing to act on.
    if (refusedItem.kind === 'swipe') return remove(refusedItem.payload.clientId);
    const refusalMessage = error.body?.message;
    return saveItems(
      getItems().map((item) => (item === refusedItem ? { ...item, refusalMessage } : item)),
    );
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    try {
      await deliver(item);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return recordRefusal(item, error);
    }
    return remove(item.payload.clientId);
  }

  function findNextItem(): OutboxItem | undefined {
    return isPaused ? undefined : getItems().find((item) => item.refusalMessage === undefined);
  }

  async function sendPendingItems(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      for (let item = findNextItem(); item; item = findNextItem()) {
        await sendItem(item);
        failureCount = 0;
      }
    } catch {
      if (!isPaused)
        retryTimer = setTimeout(() => void sendPendingItems(), computeBackoffMs(failureCount));
      failureCount += 1;
    } finally {
      isSending = false;
    }
  }

  return {
    store,
    remove,
    async restore() {
      store.setState({ items: (await readJson<OutboxItem[]>(storage, STORAGE_KEY)) ?? [] });
    },
    enqueue(request) {
      const pendingSave = saveItems([
        ...getItems(),
        { ...request, queuedAt: new Date().toISOString() },
      ]);
      void sendPendingItems();
      return pendingSave;
    },
    resume() {
      isPaused = false;
      void sendPendingItems();
    },
    pause() {
      isPaused = true;
      clearTimeout(retryTimer);
    },
  };
}
