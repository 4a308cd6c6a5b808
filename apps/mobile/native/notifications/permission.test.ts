import { AuthorizationStatus, type default as Notifee } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { setPlatform } from '@/test-support/set-platform';

import { getPermission, requestPermission } from './permission';

jest.mock('@react-native-async-storage/async-storage');
jest.mock('@notifee/react-native');
const notifee = jest.requireMock<{ default: Record<keyof typeof Notifee, jest.Mock> }>(
  '@notifee/react-native',
).default;

function setSystemStatus(status: keyof typeof AuthorizationStatus): void {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
}

beforeEach(() => AsyncStorage.clear());

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
] as const)('the iOS status %s is %s', async (status, expected) => {
  setPlatform('ios', '18.0');
  setSystemStatus(status);

  expect(await getPermission()).toBe(expected);
});

test('Android 13 is undetermined before its prompt', async () => {
  setPlatform('android', 33);
  setSystemStatus('DENIED');

  expect(await getPermission()).toBe('undetermined');
});

test('Android 13 is denied after a refused prompt', async () => {
  setPlatform('android', 33);
  setSystemStatus('DENIED');

  await requestPermission();

  expect(await getPermission()).toBe('denied');
});

test('Android 12 is denied when notifications are off, because it has no prompt', async () => {
  setPlatform('android', 32);
  setSystemStatus('DENIED');

  expect(await getPermission()).toBe('denied');
});
