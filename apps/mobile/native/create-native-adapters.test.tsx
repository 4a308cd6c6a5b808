import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';

import { createApp } from '@/create-app';

import { createNativeAdapters } from './create-native-adapters';

jest.mock('@notifee/react-native');
jest.mock('@react-native-async-storage/async-storage');
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.3', extra: { apiUrl: 'https://api.example.com' } },
}));
jest.mock('react-native-maps', () => ({}));

test('reads the API address and the version from the embedded config', () => {
  expect(createNativeAdapters()).toMatchObject({
    apiUrl: 'https://api.example.com',
    appVersion: '1.2.3',
  });
});

test("registers Notifee's background handler before anything renders", () => {
  const registerHandler = jest.spyOn(notifee, 'onBackgroundEvent').mockClear();

  createNativeAdapters();

  expect(registerHandler).toHaveBeenCalledTimes(1);
});

test('a new installation opens on Sign in', async () => {
  const App = createApp(createNativeAdapters());

  render(<App />);

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
