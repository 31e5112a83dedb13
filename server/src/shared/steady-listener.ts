import { setTimeout } from 'node:timers/promises';
import type { PgBoss } from 'pg-boss';
import { SECOND } from '#shared/time/durations';
import { codeOf } from '../utils/errors.ts';

type Subscribe = () => Promise<{ close(): Promise<void> } | undefined>;

/** An open connection broke. A pool that is merely busy or refused says nothing about the listener. */
const BROKEN = /^(57P0[12]|ECONNRESET|EPIPE|ETIMEDOUT|Connection terminated unexpectedly|LISTEN)/;

/**
 * Subscribes, and after a broken connection tries again every second: by itself the queue would wait up to 30 between
 * tries. Gives the function that stops it.
 */
export async function listenSteadily(boss: PgBoss, subscribe: Subscribe): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  let subscription = await subscribe();
  let renewing: Promise<void> | undefined;

  async function renew(): Promise<void> {
    await subscription?.close();
    subscription = undefined;
    while (!subscription && !stopping.signal.aborted) {
      subscription = await setTimeout(SECOND, undefined, { signal: stopping.signal })
        .then(subscribe)
        .catch(() => undefined);
    }
  }

  function onError(error: Error): void {
    if (BROKEN.test(codeOf(error) ?? error.message)) renewing ??= renew().finally(() => (renewing = undefined));
  }

  boss.on('error', onError);
  return async () => {
    boss.off('error', onError);
    stopping.abort();
    await renewing;
    await subscription?.close();
  };
}
