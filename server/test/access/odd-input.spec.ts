import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { sharedMarketplace } from '../marketplace.ts';
import { ROLES, TRIALS } from './cases.ts';
import { checkpoint } from './checkpoint.ts';
import { oddRequests } from './odd-requests.ts';
import { send } from './send.ts';
import { buildWorld, type World } from './world.ts';

/** For each field of each endpoint. Raise it for a deeper search. */
const RUNS = Number(process.env.ODD_INPUT_RUNS ?? 2);

const market = sharedMarketplace();
let world: World;
let putBack: () => Promise<void>;

beforeAll(async () => {
  world = await buildWorld(market);
  putBack = await checkpoint(market.services.db);
});

it.each(TRIALS.map((trial, seed) => ({ ...trial, seed })))(
  '$name answers odd input without a 5xx',
  async ({ endpoint, statuses, requestIn, seed }) => {
    const person = world.people[ROLES[statuses.indexOf('ok')] ?? 'owner'];
    const wires = oddRequests(endpoint, requestIn(world)).flatMap((odd, index) =>
      fc.sample(odd, { seed: seed * 1000 + index, numRuns: RUNS, unbiased: true }),
    );
    const faults = [];
    for (const wire of wires) {
      const { status, text } = await send(person, wire);
      const isRefusal = status >= 400 && status < 500 && /^\{"code":"\w+","message":".+/.test(text);
      if (status >= 400 && !isRefusal)
        faults.push(`${status} for ${JSON.stringify({ ...wire, payload: wire.payload?.toString() }).slice(0, 700)}`);
      if (status < 400 && endpoint.method !== 'GET') await putBack();
    }
    expect(faults).toEqual([]);
  },
);
