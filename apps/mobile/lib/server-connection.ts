/** One signed-in user's HTTP client, socket and outbox, wired together. */
import type { Fetch, KeyValueStorage } from '@/lib/adapters';
import { createAuthenticator } from '@/lib/api/authenticator';
import { type ApiClient, createApiClient, readData } from '@/lib/api/client';
import { createTransport } from '@/lib/api/transport';
import { createOutbox, type Outbox } from '@/lib/outbox/outbox';
import { createRealtimeClient, type RealtimeClient } from '@/lib/realtime/realtime-client';
import type { Message, Schemas, TokenPair } from '@/types/api';

interface ServerConnectionOptions {
  apiUrl: string;
  fetch: Fetch;
  storage: KeyValueStorage;
  tokens: TokenPair;
  onTokensChange: (tokens: TokenPair) => void;
  onSessionEnd: (message: string) => void;
  onSwipeDelivered: (result: Schemas['SwipeResult']) => void;
  onMessageDelivered: (message: Message) => void;
}

export interface ServerConnection {
  api: ApiClient;
  realtime: RealtimeClient;
  outbox: Outbox;
  open: () => void;
  close: () => void;
}

export async function createServerConnection(
  options: ServerConnectionOptions,
): Promise<ServerConnection> {
  const authenticator = createAuthenticator({
    ...options,
    transport: createTransport(options.fetch),
  });
  const api = createApiClient(options.apiUrl, authenticator.transport);
  const realtime = createRealtimeClient(options.apiUrl, authenticator);
  const outbox = createOutbox(options.storage, async ({ kind, payload }) => {
    if (kind === 'swipe') {
      options.onSwipeDelivered(await readData(api.POST('/swipes', { body: payload })));
    } else {
      options.onMessageDelivered(await realtime.sendMessage(payload));
    }
  });
  await outbox.restore();
  realtime.onConnectionChange((isConnected) => {
    if (isConnected) outbox.resume();
  });

  return {
    api,
    realtime,
    outbox,
    open() {
      realtime.connect();
      outbox.resume();
    },
    close() {
      outbox.pause();
      realtime.disconnect();
    },
  };
}
