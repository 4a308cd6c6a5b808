import type { Fetch } from '@/lib/adapters';
import type { TokenPair } from '@/types/api';

import { createApiClient, readData } from './client';
import { ApiError, hasStatus } from './errors';

interface AuthenticatorOptions {
  apiUrl: string;
  transport: Fetch;
  tokens: TokenPair;
  onTokensChange: (tokens: TokenPair) => void;
  /** Called only for a refused refresh token or a ban. `message` is the server's explanation. */
  onSessionEnd: (message: string) => void;
}

export interface Authenticator {
  getAccessToken: () => string;
  refreshTokens: () => Promise<void>;
  /** Adds the bearer header, and repeats the request once after refreshing an expired token. */
  transport: Fetch;
}

export function createAuthenticator(options: AuthenticatorOptions): Authenticator {
  const publicApi = createApiClient(options.apiUrl, options.transport);
  let { tokens } = options;
  let pendingRefresh: Promise<void> | null = null;

  function endSessionOn(error: unknown, codes: string[]): void {
    if (error instanceof ApiError && error.body && codes.includes(error.body.code)) {
      options.onSessionEnd(error.body.message);
    }
  }

  async function requestTokens(): Promise<void> {
    try {
      const body = { refreshToken: tokens.refreshToken };
      tokens = await readData(publicApi.POST('/auth/refresh', { body }));
      options.onTokensChange(tokens);
    } catch (error) {
      endSessionOn(error, ['invalid_token', 'account_banned']);
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= requestTokens();
    return pendingRefresh;
  }

  function sendWithToken(url: string, init: RequestInit): Promise<Response> {
    const headers = new Headers(init.headers);
    headers.set('Authorization', `Bearer ${tokens.accessToken}`);
    return options.transport(url, { ...init, headers });
  }

  async function sendRequest(url: string, init: RequestInit): Promise<Response> {
    try {
      return await sendWithToken(url, init);
    } catch (error) {
      endSessionOn(error, ['account_banned']);
      if (!hasStatus(error, 401)) throw error;
      await refreshTokens();
      return sendWithToken(url, init);
    }
  }

  return { getAccessToken: () => tokens.accessToken, refreshTokens, transport: sendRequest };
}
