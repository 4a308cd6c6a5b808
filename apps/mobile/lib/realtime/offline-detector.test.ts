import { createOfflineDetector, OFFLINE_DELAY_MS } from './offline-detector';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['succeeds', true, false],
  ['fails', false, true],
])(
  'a reconnect that %s within the delay decides the offline state',
  (_outcome, isConnected, expected) => {
    const onChange = jest.fn();
    const reportConnection = createOfflineDetector(onChange);

    reportConnection(false);
    jest.advanceTimersByTime(OFFLINE_DELAY_MS - 1);
    reportConnection(isConnected);
    jest.advanceTimersByTime(1);

    expect(onChange.mock.calls).toEqual([[expected]]);
  },
);
