import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';

export type Environment = Record<string, string | undefined>;

export const MOBILE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const ROOT_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../..');

export const RELEASE_ENVIRONMENT = {
  APP_VARIANT: undefined,
  BUILD_NUMBER: '42',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_API_KEY: 'example-maps-key',
};

/** Runs the Expo CLI with RELEASE_ENVIRONMENT and `overrides`, and returns its standard output. */
export async function runExpo(
  args: string[],
  overrides: Environment = {},
  projectDirectory = MOBILE_DIRECTORY,
): Promise<string> {
  const { stdout } = await execa('expo', args, {
    cwd: projectDirectory,
    preferLocal: true,
    // A developer's .env file must not supply a variable that a test leaves out.
    env: {
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      ...RELEASE_ENVIRONMENT,
      ...overrides,
    },
  });
  return stdout;
}
