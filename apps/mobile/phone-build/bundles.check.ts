import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';

import { ROOT_DIRECTORY, runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output/phone-bundles');
const MAX_BUNDLE_BYTES = 5_000_000;
const DEV_SOURCE_PATTERN = /^\/apps\/mobile\/dev\/|\/node_modules\/react-native-web\//;
const TEST_SOURCE_PATTERN =
  /^\/apps\/mobile\/(acceptance|e2e|faults|phone-build|test-support)\/|\.test\.tsx?$|\/(__mocks__|@testing-library)\//;

type Platform = (typeof PLATFORMS)[number];

// The hermes-compiler package has no binary for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
await runExpo([
  'export',
  '--source-maps',
  // Metro's default leaves a core idle, which doubles the time on two cores.
  `--max-workers=${availableParallelism()}`,
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);

async function findBundlePath(platform: Platform): Promise<string> {
  const json = await readFile(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8');
  const metadata = JSON.parse(json) as { fileMetadata: Record<Platform, { bundle: string }> };
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

async function findSources(platform: Platform, pattern: RegExp): Promise<string[]> {
  const json = await readFile(`${await findBundlePath(platform)}.map`, 'utf8');
  const { sources } = JSON.parse(json) as { sources: string[] };
  return sources.filter((source) => pattern.test(source));
}

for (const platform of PLATFORMS) {
  void describe(`the ${platform} bundle`, () => {
    void test('contains the native adapters', async () => {
      assert.notDeepEqual(await findSources(platform, /^\/apps\/mobile\/native\//), []);
    });

    void test('contains nothing from dev/', async () => {
      assert.deepEqual(await findSources(platform, DEV_SOURCE_PATTERN), []);
    });

    void test('contains no test code', async () => {
      assert.deepEqual(await findSources(platform, TEST_SOURCE_PATTERN), []);
    });

    void test('is smaller than 5 MB', async (context) => {
      const { size } = await stat(await findBundlePath(platform));

      context.diagnostic(`${platform}: ${size} bytes`);
      assert.ok(size < MAX_BUNDLE_BYTES, `size=${size} is not below ${MAX_BUNDLE_BYTES} bytes.`);
    });
  });
}
