import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_URL } from './test-support/server/backend-settings';

const previewUrl = `http://localhost:${process.env.PREVIEW_PORT}`;

export default defineConfig({
  outputDir: '../../.output/playwright',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 45_000 },
  globalSetup: './e2e/support/build-preview.ts',
  use: {
    baseURL: previewUrl,
    actionTimeout: 45_000,
    viewport: { width: 430, height: 932 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: {
    command: `expo start --localhost --port ${process.env.PREVIEW_PORT}`,
    cwd: 'dev',
    url: previewUrl,
    timeout: 120_000,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL },
  },
});
