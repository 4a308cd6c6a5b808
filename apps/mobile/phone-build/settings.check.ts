import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { ExpoConfig } from 'expo/config';

import { type Environment, runExpo } from './run-expo';

const API_URL_ERROR = /EXPO_PUBLIC_API_URL=".*" must be an HTTPS origin/;

/** Returns the config that a build embeds for expo-constants. */
async function readEmbeddedConfig(overrides: Environment): Promise<ExpoConfig> {
  return JSON.parse(
    await runExpo(['config', '--type', 'public', '--json'], overrides),
  ) as ExpoConfig;
}

void test('a release embeds its API address without a trailing slash', async () => {
  const config = await readEmbeddedConfig({ EXPO_PUBLIC_API_URL: 'https://api.example.com/' });

  assert.equal(config.extra?.apiUrl, 'https://api.example.com');
});

void test('a release refuses a missing API address', async () => {
  await assert.rejects(readEmbeddedConfig({ EXPO_PUBLIC_API_URL: undefined }), API_URL_ERROR);
});

void test('a release refuses an HTTP API address', async () => {
  await assert.rejects(
    readEmbeddedConfig({ EXPO_PUBLIC_API_URL: 'http://api.example.com' }),
    API_URL_ERROR,
  );
});

void test('a release refuses an API address with a path', async () => {
  await assert.rejects(
    readEmbeddedConfig({ EXPO_PUBLIC_API_URL: 'https://example.com/api' }),
    API_URL_ERROR,
  );
});

void test('a development build accepts an HTTP API address', async () => {
  const config = await readEmbeddedConfig({
    APP_VARIANT: 'development',
    EXPO_PUBLIC_API_URL: 'http://127.0.0.1:8000',
  });

  assert.equal(config.extra?.apiUrl, 'http://127.0.0.1:8000');
});

void test('a build refuses a build number that is not an integer', async () => {
  await assert.rejects(readEmbeddedConfig({ BUILD_NUMBER: '1.2' }), /BUILD_NUMBER="1.2"/);
});
