import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { MOBILE_DIRECTORY } from './run-expo';

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { root: string }>;
}

/** Returns the text of each file in a linked native library whose path matches `pathPattern`. */
export async function readLibraryFiles(
  platform: 'ios' | 'android',
  pathPattern: RegExp,
): Promise<string[]> {
  const texts = [];
  for (const directory of await findLibraryDirectories(platform)) {
    for (const filePath of await readdir(directory, { recursive: true })) {
      if (pathPattern.test(filePath))
        texts.push(await readFile(path.join(directory, filePath), 'utf8'));
    }
  }
  return texts;
}

async function findLibraryDirectories(platform: string): Promise<Set<string>> {
  const expoModules = await runAutolinking<Record<string, { path: string }>>('search', platform);
  const { reactNativePath, dependencies } = await runAutolinking<ReactNativeConfig>(
    'react-native-config',
    platform,
  );
  return new Set([
    reactNativePath,
    ...Object.values(expoModules).map((library) => library.path),
    ...Object.values(dependencies).map((library) => library.root),
  ]);
}

async function runAutolinking<Result>(command: string, platform: string): Promise<Result> {
  const { stdout } = await execa(
    'expo-modules-autolinking',
    [command, '--platform', platform, '--json'],
    { cwd: MOBILE_DIRECTORY, preferLocal: true },
  );
  return JSON.parse(stdout) as Result;
}
