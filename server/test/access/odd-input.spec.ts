import * as fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import * as z from 'zod';
import { api } from '#shared/api';
import { CompleteFacts, FACT_NAMES, type ListingFacts } from '#shared/listings/listing-facts';
import { startDeal } from '../actors/deals.ts';
import { sharedMarketplace } from '../marketplace.ts';
import { OFFICE, type Person } from '../person.ts';
import { ROLES } from './case-terms.ts';
import { TRIALS } from './cases.ts';
import { checkpoint } from './checkpoint.ts';
import { moveEverythingIn } from './company-world.ts';
import { CURSORS, NUMBERS, oddRequests } from './odd-requests.ts';
import { send, wireOf } from './send.ts';
import { buildWorld, type World } from './world.ts';

/** For each way to spoil each endpoint's request. Raise it for a deeper search. */
const RUNS = Number(process.env.ODD_INPUT_RUNS ?? 1);

const market = sharedMarketplace();
let world: World;
let putBack: () => Promise<void>;

beforeAll(async () => {
  world = await buildWorld(market);
  putBack = await checkpoint(market.services.db);
});

it('carries listings with the most extreme numbers allowed through review, search and a deal', async () => {
  const extremes = FACT_NAMES.filter((name) => !['lat', 'lon', 'floor'].includes(name)).flatMap((name) => {
    const allowed = NUMBERS.filter((number) => CompleteFacts.shape[name].safeParse(number).success);
    return allowed.length > 0 ? [[name, fc.constantFrom(...allowed)] as const] : [];
  });
  const facts = fc.record({ ...Object.fromEntries(extremes), dealKind: fc.constantFrom('sale', 'rent') });
  const { owner, seeker, curator } = market;
  for (const each of await fc.sample(facts, { seed: 1, numRuns: 3 * RUNS, unbiased: true })) {
    const stated = each as Partial<ListingFacts>;
    const minAreaM2 = Math.min(Number(stated.minAreaM2), Number(stated.areaM2));
    const params = await owner.submitListing({ ...stated, minAreaM2 });
    await curator.call(api.desk.review, { params });
    await curator.approve(params);
    await seeker.call(api.search.facets);
    await seeker.call(api.search.list, { query: { sort: 'pricePerM2', lat: OFFICE.lat, lon: OFFICE.lon } });
    await seeker.call(api.investment.market, { params });
    const deal = await startDeal(seeker, params);
    await seeker.call(api.deals.dossier, { params: deal });
    await seeker.call(api.contracts.draft, { params: deal });
  }
  expect((await seeker.call(api.search.list)).total).toBeGreaterThan(3 * RUNS);
  await putBack();
});

const SEEDED = TRIALS.map((trial, seed) => ({ ...trial, seed }));

async function faultsOf(person: Person, { endpoint, requestIn, seed }: (typeof SEEDED)[number], undo = putBack) {
  const valid = requestIn(world);
  const isPaged = endpoint.query instanceof z.ZodObject && 'cursor' in endpoint.query.shape;
  const pages = isPaged ? CURSORS.map((cursor) => wireOf(endpoint, { ...valid, query: { cursor } })) : [];
  const samples = oddRequests(endpoint, valid).map((odd, index) =>
    fc.sample(odd, { seed: seed * 1000 + index, numRuns: RUNS, unbiased: true }),
  );
  const faults = [];
  for (const wire of [...pages, ...(await Promise.all(samples)).flat()]) {
    const { status, text } = await send(person, wire);
    const isRefusal = status >= 400 && status < 500 && /^\{"code":"\w+","message":".+/.test(text);
    if (status >= 400 && !isRefusal)
      faults.push(`${status} for ${JSON.stringify({ ...wire, payload: wire.payload?.toString() }).slice(0, 700)}`);
    if (status < 400 && endpoint.method !== 'GET') await undo();
  }
  return faults;
}

it('answers the odd input of a colleague, a former one and another company without a 5xx', async () => {
  await moveEverythingIn(market, world);
  const undo = await checkpoint(market.services.db, 'moved_in');
  const { colleague, former, rival } = world.team;
  for (const trial of SEEDED.filter(({ name }) => /^(companies|listings|cabinet|trust|feeds)\./.test(name))) {
    for (const person of [colleague, trial.seed % 2 ? former : rival]) {
      expect(await faultsOf(person, trial, undo), trial.name).toEqual([]);
    }
  }
  await putBack();
});

it.each(SEEDED)('$name answers odd input without a 5xx', async (trial) => {
  expect(await faultsOf(world.people[ROLES[trial.statuses.indexOf('ok')] ?? 'owner'], trial)).toEqual([]);
});
