import type { KeyValueStorage } from '@/lib/adapters';
import type { ApiClient } from '@/lib/api/client';
import { hasStatus } from '@/lib/api/errors';
import type { TokenPair } from '@/types/api';

import { readJson, writeJson } from './json-storage';

export const TOKENS_KEY = 'tokens.v1';
const PENDING_REVOCATION_KEY = 'pendingRevocation';

interface TokenStorage {
  load: () => Promise<TokenPair | null>;
  save: (tokens: TokenPair) => Promise<void>;
  /** Removes the tokens, keeping the refresh token only until the server has revoked it. */
  discard: () => Promise<void>;
  /** Revokes a discarded token. If the server is unreachable, a later call tries again. */
  sendPendingRevocation: () => Promise<void>;
}

export function createTokenStorage(secureStorage: KeyValueStorage, api: ApiClient): TokenStorage {
  const load = () => readJson<TokenPair>(secureStorage, TOKENS_KEY);

  return {
    load,
    save: (tokens) => writeJson(secureStorage, TOKENS_KEY, tokens),

    async discard() {
      const tokens = await load();
      if (tokens) await secureStorage.setItem(PENDING_REVOCATION_KEY, tokens.refreshToken);
      await secureStorage.removeItem(TOKENS_KEY);
    },

    async sendPendingRevocation() {
      const refreshToken = await secureStorage.getItem(PENDING_REVOCATION_KEY);
      if (refreshToken === null) return;
      try {
        await api.POST('/auth/logout', { body: { refreshToken } });
      } catch (error) {
        const isAlreadyInvalid = hasStatus(error, 401);
        if (!isAlreadyInvalid) return;
      }
      await secureStorage.removeItem(PENDING_REVOCATION_KEY);
    },
  };
}
