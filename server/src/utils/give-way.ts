import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';

/** A round of the event loop that takes longer than this has served somebody. */
const EMPTY_ROUND_MS = 0.2;
/** So that a server that is never idle still gets its bulk work done. */
const PATIENCE_MS = 20;
/** The longer the turn, the more have queued behind it, so its length is added to the patience, up to this. */
const LONGEST_TURN_MS = 80;

const gate = new Mutex();
let turnStart = 0;

async function awaitLull(): Promise<void> {
  const start = performance.now();
  const patience = PATIENCE_MS + Math.min(start - turnStart, LONGEST_TURN_MS);
  // The first may come before the loop has looked at its sockets.
  await setImmediate();
  await setImmediate();
  if (performance.now() - start < EMPTY_ROUND_MS) return;
  while (performance.now() - start < patience) {
    const before = performance.eventLoopUtilization();
    await sleep(1);
    if (performance.eventLoopUtilization(before).utilization < 0.5) return;
  }
}

/**
 * Call it between two turns of bulk work, outside a transaction. A request needs many rounds of the event loop, and
 * after a bare `setImmediate` would wait for a turn in each. This waits for the loop to fall idle, one caller at a time.
 */
export function giveWay(): Promise<void> {
  return gate.runExclusive(async () => {
    await awaitLull();
    turnStart = performance.now();
  });
}
