import { TOKENS } from '@/test-support/builders';

import { createAuthenticator } from './authenticator';
import { createTransport } from './transport';

const API_URL = 'https://example.com';
const NEW_TOKENS = { ...TOKENS, accessToken: 'access-2' };

/** The server accepts only the access token of NEW_TOKENS. */
function createExpiredSession() {
  const respondToRefresh = jest.fn(async () => Response.json(NEW_TOKENS));
  const callbacks = { onTokensChange: jest.fn(), onSessionEnd: jest.fn() };
  const transport = createTransport(async (url, { headers }) => {
    if (url.endsWith('/auth/refresh')) return respondToRefresh();
    const isAccepted = new Headers(headers).get('Authorization') === 'Bearer access-2';
    return new Response(null, { status: isAccepted ? 204 : 401 });
  });
  const authenticator = createAuthenticator({
    apiUrl: API_URL,
    transport,
    tokens: TOKENS,
    ...callbacks,
  });
  return {
    ...callbacks,
    respondToRefresh,
    sendRequest: () => authenticator.transport(`${API_URL}/me`, {}),
  };
}

test('a request with an expired token is repeated with a new one', async () => {
  const response = await createExpiredSession().sendRequest();

  expect(response.status).toBe(204);
});

test('refreshed tokens are reported for storage', async () => {
  const { sendRequest, onTokensChange } = createExpiredSession();

  await sendRequest();

  expect(onTokensChange).toHaveBeenCalledWith(NEW_TOKENS);
});

test('concurrent requests share one refresh', async () => {
  const { sendRequest, respondToRefresh } = createExpiredSession();

  await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

  expect(respondToRefresh).toHaveBeenCalledTimes(1);
});

test.each([
  ['a lost response', () => Promise.reject(new TypeError('Network request failed'))],
  [
    'status 503',
    async () => Response.json({ code: 'service_unavailable', message: 'Later.' }, { status: 503 }),
  ],
])('a refresh that fails with %s does not end the session', async (_description, respond) => {
  const { sendRequest, respondToRefresh, onSessionEnd } = createExpiredSession();
  respondToRefresh.mockImplementation(respond);

  await expect(sendRequest()).rejects.toThrow();

  expect(onSessionEnd).not.toHaveBeenCalled();
});
