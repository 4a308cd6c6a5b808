import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';

export interface ServiceDefinition extends Pick<SpawnOptions, 'cwd' | 'env' | 'uid' | 'gid'> {
  command: string;
  logPath: string;
  /** The signal that ends the process after the test. Defaults to SIGKILL. */
  stopSignal?: NodeJS.Signals;
}

/** A child process that can be killed, frozen and started again. */
export interface Service {
  start: () => void;
  kill: () => Promise<void>;
  stop: () => Promise<void>;
  freeze: () => void;
  unfreeze: () => void;
}

export function createService(definition: ServiceDefinition): Service {
  const { command, logPath, stopSignal = 'SIGKILL', ...spawnOptions } = definition;
  const logFile = openSync(logPath, 'a');
  let child: ChildProcess | undefined;
  let pendingExit: Promise<unknown> | undefined;

  async function terminate(signal: NodeJS.Signals): Promise<void> {
    child?.kill(signal);
    await pendingExit;
  }

  return {
    start() {
      // With exec, signals reach the program instead of its shell.
      child = spawn('sh', ['-c', `exec ${command}`], {
        ...spawnOptions,
        stdio: ['ignore', logFile, logFile],
      });
      pendingExit = once(child, 'exit');
    },
    kill: () => terminate('SIGKILL'),
    stop: () => terminate(stopSignal),
    freeze: () => child?.kill('SIGSTOP'),
    unfreeze: () => child?.kill('SIGCONT'),
  };
}
