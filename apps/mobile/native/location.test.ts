import { location } from './location';

const FIX = { coords: { latitude: 47.6, longitude: -122.3 } };

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
const { getCurrentPositionAsync, getForegroundPermissionsAsync, getLastKnownPositionAsync } =
  jest.requireMock<Record<keyof typeof import('expo-location'), jest.Mock>>('expo-location');

beforeEach(() => {
  jest.useFakeTimers();
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
});
afterEach(() => jest.useRealTimers());

test.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])(
  'granted=$granted with canAskAgain=$canAskAgain is $expected',
  async ({ expected, ...response }) => {
    getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.getPermission()).toBe(expected);
  },
);

test('returns a recent fix without waiting for a new one', async () => {
  getLastKnownPositionAsync.mockResolvedValue(FIX);

  expect(await location.getPosition()).toEqual({ lat: 47.6, lng: -122.3 });
});

test('requests a new fix when there is no recent one', async () => {
  getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await location.getPosition()).toEqual({ lat: 47.6, lng: -122.3 });
});

test('returns null when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled.'));

  expect(await location.getPosition()).toBeNull();
});

test('returns null when no fix arrives within 10 s', async () => {
  const position = location.getPosition();

  jest.advanceTimersByTime(10_000);

  expect(await position).toBeNull();
});
