import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { ApiError, NetworkError } from '@/lib/api/errors';
import { MAX_BACKOFF_MS } from '@/lib/backoff';

import { createOutbox, type OutboxRequest } from './outbox';

function buildMessageRequest(clientId: string): OutboxRequest {
  return { kind: 'message', payload: { clientId, matchId: 'match-1', body: 'Hello' } };
}

function buildApiError(status: number) {
  return new ApiError(status, { code: 'error', message: 'Refused.' });
}

function startOutbox(storage = createMemoryStorage()) {
  const deliver = jest.fn<Promise<void>, [OutboxRequest]>().mockResolvedValue();
  const outbox = createOutbox(storage, deliver);
  outbox.resume();

  async function getAttemptedIds() {
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
    return deliver.mock.calls.map(([request]) => request.payload.clientId);
  }
  return { outbox, deliver, getAttemptedIds };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a network error', new NetworkError()],
  ['status 500', buildApiError(500)],
  ['status 429', buildApiError(429)],
  ['status 401', buildApiError(401)],
  ["a proxy's 404", new ApiError(404, null)],
])('after %s an item is retried before any newer one', async (_description, error) => {
  const { outbox, deliver, getAttemptedIds } = startOutbox();
  deliver.mockRejectedValueOnce(error);

  await outbox.enqueue(buildMessageRequest('first'));
  await outbox.enqueue(buildMessageRequest('second'));

  expect(await getAttemptedIds()).toEqual(['first', 'first', 'second']);
});

test('a refused item does not hold up the rest', async () => {
  const { outbox, deliver, getAttemptedIds } = startOutbox();
  deliver.mockRejectedValueOnce(buildApiError(404));

  await outbox.enqueue(buildMessageRequest('first'));
  await outbox.enqueue(buildMessageRequest('second'));

  expect(await getAttemptedIds()).toEqual(['first', 'second']);
});

test('a refused swipe is dropped', async () => {
  const { outbox, deliver } = startOutbox();
  deliver.mockRejectedValueOnce(buildApiError(404));

  await outbox.enqueue({
    kind: 'swipe',
    payload: { clientId: 'first', dogId: 'dog-1', direction: 'boop' },
  });
  await jest.runAllTimersAsync();

  expect(outbox.store.getState().items).toEqual([]);
});

test('a paused outbox sends nothing', async () => {
  const { outbox, getAttemptedIds } = startOutbox();
  outbox.pause();

  await outbox.enqueue(buildMessageRequest('first'));

  expect(await getAttemptedIds()).toEqual([]);
});

test('items in the stored format of version 1 are sent', async () => {
  const storage = createMemoryStorage();
  await storage.setItem(
    'outbox.v1',
    '[{"kind":"message","payload":{"clientId":"stored","matchId":"m","body":"Hi"},"queuedAt":"2027-01-01T00:00:00Z"}]',
  );
  const { outbox, getAttemptedIds } = startOutbox(storage);

  await outbox.restore();
  outbox.resume();

  expect(await getAttemptedIds()).toEqual(['stored']);
});
