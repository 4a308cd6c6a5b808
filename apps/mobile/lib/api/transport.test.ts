import type { Fetch } from '@/lib/adapters';

import { NetworkError } from './errors';
import { createTransport } from './transport';

afterEach(() => jest.useRealTimers());

test('a request times out after 10 seconds', async () => {
  jest.useFakeTimers();
  const fetchUntilAborted: Fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) =>
      signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
    );
  const onError = jest.fn();
  createTransport(fetchUntilAborted)('https://example.com', {}).catch(onError);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
});

test("a proxy's HTML error page becomes an error without a body", async () => {
  const transport = createTransport(
    async () => new Response('<h1>Bad gateway</h1>', { status: 502 }),
  );

  await expect(transport('https://example.com', {})).rejects.toMatchObject({
    status: 502,
    body: null,
  });
});
