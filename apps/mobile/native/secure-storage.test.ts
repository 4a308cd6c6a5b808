import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secure-storage';
import { storage } from './storage';

const mockKeychain = new Map<string, string>();

jest.mock('@react-native-async-storage/async-storage');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

/** Deleting an iOS app removes its files and keeps its keychain items. */
const reinstallApp = () => AsyncStorage.clear();

beforeEach(async () => {
  jest
    .mocked(SecureStore.setItemAsync)
    .mockImplementation(async (key, value) => void mockKeychain.set(key, value));
  await secureStorage.setItem('token', 'secret');
});

test('returns an item that this installation stored', async () => {
  expect(await secureStorage.getItem('token')).toBe('secret');
});

test('ignores an item from an earlier installation', async () => {
  await reinstallApp();

  expect(await secureStorage.getItem('token')).toBeNull();
});

test('deletes an item from an earlier installation', async () => {
  await reinstallApp();

  await secureStorage.getItem('token');

  expect(mockKeychain.has('token')).toBe(false);
});

test('keeps an item when a sign-out clears the storage', async () => {
  await storage.clear();

  expect(await secureStorage.getItem('token')).toBe('secret');
});

test('stores an item so that it is accessible while the phone is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
