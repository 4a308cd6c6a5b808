import { chown } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { createService, type Service } from './service';
import { LOOPBACK_HOST } from '../../../scripts/backend';

export const POSTGRES_ROLE = 'playbow';

interface PostgresOptions {
  port: number;
  dataDirectory: string;
  logPath: string;
}

/** Initializes a new cluster in the empty `dataDirectory`, and returns its server. */
export async function createPostgres(options: PostgresOptions): Promise<Service> {
  const { port, dataDirectory, logPath } = options;
  // PostgreSQL refuses to run as root.
  const account = process.getuid?.() === 0 ? await getAccountIds('postgres') : undefined;
  if (account) await chown(dataDirectory, account.uid, account.gid);
  const spawnOptions = {
    ...account,
    cwd: dataDirectory,
    env: { ...process.env, PATH: await buildSearchPath(), PGDATA: dataDirectory },
  };
  await execa(spawnOptions)`initdb --username ${POSTGRES_ROLE} --auth trust --encoding UTF8`;
  return createService({
    ...spawnOptions,
    command: `postgres -h ${LOOPBACK_HOST} -p ${port} -c unix_socket_directories=`,
    logPath,
    // Unlike SIGKILL, SIGQUIT releases the shared memory.
    stopSignal: 'SIGQUIT',
  });
}

/** Debian keeps PostgreSQL's server programs outside PATH. */
async function buildSearchPath(): Promise<string> {
  const { stdout: binaryDirectory } = await execa({ reject: false })`pg_config --bindir`;
  return [binaryDirectory, process.env.PATH].filter(Boolean).join(path.delimiter);
}

async function getAccountIds(userName: string): Promise<{ uid: number; gid: number }> {
  const { stdout: uid } = await execa`id -u ${userName}`;
  const { stdout: gid } = await execa`id -g ${userName}`;
  return { uid: Number(uid), gid: Number(gid) };
}
