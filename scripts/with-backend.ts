/**
 * Runs a command against a real, isolated backend with its own database, Redis keys and ports.
 *
 * Usage: tsx scripts/with-backend.ts COMMAND [ARGUMENTS]
 * The command receives API_URL, INBOX_URL, a temporary DATA_DIRECTORY, a free PREVIEW_PORT, and
 * the variables of manage.py.
 */
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { concurrently } from 'concurrently';
import { execa } from 'execa';
import getPort from 'get-port';

import {
  type BackendOptions,
  buildServerEnv,
  defineBackendProcesses,
  getApiUrl,
  getInboxUrl,
  LOOPBACK_HOST,
  runManagementCommand,
  waitForBackend,
} from './backend';

const [command = '', ...commandArguments] = process.argv.slice(2);
const name = `playbow_test_${randomBytes(4).toString('hex')}`;
const databaseUrl = new URL(process.env.DATABASE_URL ?? `postgres://${LOOPBACK_HOST}:5432`);
databaseUrl.pathname = name;

const backend: BackendOptions = {
  host: LOOPBACK_HOST,
  apiPort: await getPort({ host: LOOPBACK_HOST }),
  smtpPort: await getPort({ host: LOOPBACK_HOST }),
  inboxPort: await getPort({ host: LOOPBACK_HOST }),
  dataDirectory: await mkdtemp(path.join(tmpdir(), name)),
  env: { DATABASE_URL: databaseUrl.href, REDIS_KEY_PREFIX: name },
};

await runManagementCommand(backend, 'prepare_services');
const { commands, result } = concurrently(defineBackendProcesses(backend), { raw: true });
const backendExit = Promise.allSettled([result]);
try {
  await waitForBackend(backend);
  const { exitCode } = await execa(command, commandArguments, {
    env: {
      ...buildServerEnv(backend),
      API_URL: getApiUrl(backend),
      INBOX_URL: getInboxUrl(backend),
      DATA_DIRECTORY: backend.dataDirectory,
      PREVIEW_PORT: String(await getPort()),
    },
    stdio: 'inherit',
    reject: false,
  });
  process.exitCode = exitCode ?? 1;
} finally {
  for (const backendCommand of commands) backendCommand.kill('SIGKILL');
  await backendExit;
  await runManagementCommand(backend, 'drop_test_data');
  await rm(backend.dataDirectory, { recursive: true });
}
