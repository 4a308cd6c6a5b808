/**
 * Sends over 10,000 writes through the app's own client, socket and outbox, while server processes
 * are killed and frozen in turn. Fails if a write or an alert is lost, doubled or reordered, or if
 * anything does not recover by itself. FAULT_SECONDS sets the duration of each fault.
 */
import assert from 'node:assert/strict';
import { once } from 'node:events';

import { defineFaults } from './faults';
import { createPair, getPhones, type Pair } from './pairs';
import { runRound } from './round';
import { createStack, LOG_DIRECTORY, type Stack } from './stack';
import { verifyPair } from './verification';

const PAIR_COUNT = 20;
const MIN_WRITE_COUNT = 10_000;

async function runTest(stack: Stack): Promise<void> {
  console.log(`Starting the servers. Their logs are in ${LOG_DIRECTORY}.`);
  await stack.start();
  console.log(`Signing up ${PAIR_COUNT * 2} owners.`);
  const pairs: Pair[] = [];
  while (pairs.length < PAIR_COUNT) pairs.push(await createPair(stack, pairs.length));

  for (const fault of defineFaults(stack)) {
    console.log(fault.name);
    const result = await runRound(fault, pairs, stack.inboxUrl);
    console.log(
      `  Writes: ${result.pendingWriteCount} pending, all stored in ${result.writeRecoverySeconds} s\n` +
        `  Alerts: ${result.pendingAlertCount} pending, all delivered in ${result.alertRecoverySeconds} s`,
    );
  }

  for (const pair of pairs) await verifyPair(pair, stack.inboxUrl);
  reportTotals(pairs);
}

function reportTotals(pairs: Pair[]): void {
  const phones = pairs.flatMap(getPhones);
  const swipeCount = phones.flatMap((phone) => phone.sent.swipedDogIds).length;
  const messageCount = phones.flatMap((phone) => phone.sent.messageBodies).length;
  const meetupCount = pairs.flatMap((pair) => pair.meetups).length;
  assert.ok(swipeCount + messageCount + meetupCount > MIN_WRITE_COUNT);
  console.log(
    `Passed: ${swipeCount} swipes, ${messageCount} messages and ${meetupCount} check-ins are each ` +
      `stored once, in order. ${meetupCount} alerts are each stored once, emailed once, and ` +
      'delivered to the app.',
  );
}

async function rejectOnSignal(signal: NodeJS.Signals): Promise<never> {
  await once(process, signal);
  throw new Error(`Received ${signal}.`);
}

const stack = await createStack();
try {
  await Promise.race([runTest(stack), rejectOnSignal('SIGINT'), rejectOnSignal('SIGTERM')]);
} catch (error) {
  console.error(error);
  process.exitCode = 1;
}
await stack.stop();
// The phones would otherwise try to reconnect forever.
process.exit();
