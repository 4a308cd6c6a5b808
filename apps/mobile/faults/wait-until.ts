import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

/** Returns the first truthy result of `getValue`. A rejection counts as a falsy result. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + TIMEOUT_MS;
  let cause: unknown;
  while (Date.now() < deadline) {
    try {
      const value = await getValue();
      if (value) return value;
    } catch (error) {
      cause = error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}.`, { cause });
}
