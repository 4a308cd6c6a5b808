import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters, ClearableStorage } from '@/lib/adapters';
import { createSocketPushService, type PushService } from '@/lib/push/push-service';
import { createSafetyPrompts, type SafetyPrompts } from '@/lib/push/safety-prompts';
import { cacheMessage, invalidateMatches, subscribeCacheToEvents } from '@/lib/query/cache-updates';
import { persistCache } from '@/lib/query/persist-cache';
import { createQueryClient } from '@/lib/query/query-client';
import { createOfflineDetector } from '@/lib/realtime/offline-detector';
import { createServerConnection, type ServerConnection } from '@/lib/server-connection';
import { createUserStorage } from '@/lib/storage/user-storage';
import type { TokenPair } from '@/types/api';

import { type Preferences, restorePreferencesStore } from './preferences-store';

export interface SessionStatus {
  isOffline: boolean;
  isForeground: boolean;
  isGroupLimitReached: boolean;
  /** The match whose chat the user is looking at. Its messages raise no notification. */
  visibleChatId?: string;
}

/** Everything that belongs to one signed-in user. Nothing in it is shared with the next user. */
export interface Session extends Pick<ServerConnection, 'api' | 'outbox' | 'close'> {
  userId: string;
  storage: ClearableStorage;
  queryClient: QueryClient;
  pushService: PushService;
  safetyPrompts: SafetyPrompts;
  preferencesStore: StoreApi<Preferences>;
  statusStore: StoreApi<SessionStatus>;
}

interface SessionOptions {
  tokens: TokenPair;
  onTokensChange: (tokens: TokenPair) => void;
  onSessionEnd: (message: string) => void;
}

export async function openSession(adapters: Adapters, options: SessionOptions): Promise<Session> {
  const storage = createUserStorage(adapters.storage, options.tokens.userId);
  const queryClient = createQueryClient();
  const stopPersistingCache = await persistCache(queryClient, storage, adapters.appVersion);
  const preferencesStore = await restorePreferencesStore(storage);
  const statusStore = createStore<SessionStatus>(() => ({
    isOffline: false,
    isForeground: true,
    isGroupLimitReached: false,
  }));

  const connection = await createServerConnection({
    ...options,
    apiUrl: adapters.apiUrl,
    fetch: adapters.fetch,
    storage,
    onMessageDelivered: (message) => cacheMessage(queryClient, message),
    onSwipeDelivered({ matches, isGroupLimitReached }) {
      if (matches.length > 0) invalidateMatches(queryClient);
      if (isGroupLimitReached) statusStore.setState({ isGroupLimitReached });
    },
  });
  subscribeCacheToEvents(queryClient, connection.realtime);
  connection.realtime.onConnectionChange(
    createOfflineDetector((isOffline) => statusStore.setState({ isOffline })),
  );

  const stopWatchingNetwork = adapters.networkSignal.subscribe((hasNetwork) => {
    if (hasNetwork) return connection.open();
    connection.close();
    statusStore.setState({ isOffline: true });
  });
  const stopWatchingForeground = adapters.foregroundSignal.subscribe((isForeground) => {
    const hasReturned = isForeground && !statusStore.getState().isForeground;
    statusStore.setState({ isForeground });
    if (!hasReturned) return;
    connection.open();
    void queryClient.invalidateQueries();
  });

  return {
    userId: options.tokens.userId,
    api: connection.api,
    outbox: connection.outbox,
    storage,
    queryClient,
    preferencesStore,
    statusStore,
    pushService: createSocketPushService(connection, storage, adapters),
    safetyPrompts: createSafetyPrompts(adapters.localNotifications, storage),
    close() {
      stopWatchingNetwork();
      stopWatchingForeground();
      stopPersistingCache();
      connection.close();
    },
  };
}
