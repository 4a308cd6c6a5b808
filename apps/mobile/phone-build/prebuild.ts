import { rmSync } from 'node:fs';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Environment, MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpo } from './run-expo';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json'];

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'playbow-prebuild-'));
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true }));

/**
 * Generates the native project of `platform` and returns its directory. It works on a temporary
 * copy of the app, because prebuild would overwrite a developer's ios/ and android/.
 */
export async function generateNativeProject(
  platform: 'ios' | 'android',
  overrides?: Environment,
): Promise<string> {
  const projectDirectory = await mkdtemp(path.join(temporaryDirectory, 'app-'));
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', '--no-install', '--platform', platform], overrides, projectDirectory);
  return path.join(projectDirectory, platform);
}
