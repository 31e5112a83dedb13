import { setTimeout as sleep } from 'node:timers/promises';
import type { Environment } from '../kvadrat-process.ts';
import { startBuilt } from './built-server.ts';
import { lostOf, startWriting, type Saved } from './writers.ts';

const KILLS = 50;

/** Kills a server outright while it writes, again and again, then looks for all that it had acknowledged. */
export async function killDuringWrites(environment: Environment) {
  await using first = await startBuilt(environment);
  const owner = await first.signIn('owner@example.com');
  await first.stop('SIGKILL');

  const saved: Saved[] = [];
  const refusals = new Set<string>();
  for (let kill = 0; kill < KILLS; kill++) {
    await using server = await startBuilt(environment);
    await using writing = startWriting(server.as(owner));
    await writing.savedMore(2);
    // A different moment in a write each time.
    await sleep((kill * 7) % 60);
    await server.stop('SIGKILL');
    await writing.stop();
    saved.push(...writing.saved);
    for (const refusal of writing.refusals) refusals.add(refusal);
  }

  await using last = await startBuilt(environment);
  return { saved: saved.length, refusals: [...refusals], lost: await lostOf(saved, last.as(owner)) };
}
