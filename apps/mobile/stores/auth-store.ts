import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/lib/adapters';
import { type ApiClient, createApiClient } from '@/lib/api/client';
import { createTransport } from '@/lib/api/transport';
import { createTokenStorage } from '@/lib/storage/token-storage';
import type { TokenPair } from '@/types/api';

import { openSession, type Session } from './session';

export interface AuthState {
  /** For the routes that need no access token. */
  publicApi: ApiClient;
  isRestoring: boolean;
  session: Session | null;
  /** The server's reason for ending the last session. */
  signOutMessage?: string;
  restoreSession: () => Promise<void>;
  signIn: (tokens: TokenPair) => Promise<void>;
  signOut: (message?: string) => Promise<void>;
}

export function createAuthStore(adapters: Adapters): StoreApi<AuthState> {
  const publicApi = createApiClient(adapters.apiUrl, createTransport(adapters.fetch));
  const tokenStorage = createTokenStorage(adapters.secureStorage, publicApi);

  return createStore<AuthState>((set, get) => {
    async function startSession(tokens: TokenPair): Promise<void> {
      // A response can arrive after its session has ended, and must not affect the next one.
      const isCurrent = (): boolean => get().session === session;
      const session = await openSession(adapters, {
        tokens,
        onTokensChange(newTokens) {
          if (isCurrent()) void tokenStorage.save(newTokens);
        },
        onSessionEnd(message) {
          if (isCurrent()) void get().signOut(message);
        },
      });
      set({ session, signOutMessage: undefined });
    }

    return {
      publicApi,
      isRestoring: true,
      session: null,

      async restoreSession() {
        try {
          const tokens = await tokenStorage.load();
          if (tokens) await startSession(tokens);
        } finally {
          set({ isRestoring: false });
        }
        await tokenStorage.sendPendingRevocation();
      },

      async signIn(tokens) {
        await tokenStorage.save(tokens);
        await startSession(tokens);
        void tokenStorage.sendPendingRevocation();
      },

      async signOut(signOutMessage) {
        const { session } = get();
        if (!session) return;
        set({ session: null, signOutMessage });
        session.close();
        await Promise.all([
          tokenStorage.discard(),
          session.storage.clear(),
          adapters.localNotifications.cancelAll(),
        ]);
        await tokenStorage.sendPendingRevocation();
      },
    };
  });
}
