import { hasInstallationFlag, setInstallationFlag } from './installation-flags';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage');

test("clear removes an account's items", async () => {
  await storage.setItem('user-1.outbox', '[]');

  await storage.clear();

  expect(await storage.getItem('user-1.outbox')).toBeNull();
});

test('clear keeps the installation flags', async () => {
  await setInstallationFlag('notificationPermissionAnswered');

  await storage.clear();

  expect(await hasInstallationFlag('notificationPermissionAnswered')).toBe(true);
});
