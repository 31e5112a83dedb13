import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { searchApi, type SearchQuery } from '#shared/search/search-api';
import { marketplace, sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';
import type { Database } from '../../shared/database/database.ts';
import { openServices } from '../services.ts';
import { readClock } from './change-log.ts';
import { LiveIndex } from './live-index.ts';
import { scanFacets } from './scans/facet-scan.ts';
import { restartSearch, Search } from './search.ts';

const market = sharedMarketplace();

async function ids(person: Person, query: SearchQuery) {
  return (await person.call(searchApi.list, { query })).items.map(({ id }) => id);
}

/** Makes a hundred of it, which is enough for shards to be stored. */
function copyListing(db: Database, id: string) {
  return sql`
    insert into listings select (jsonb_populate_record(listings, jsonb_build_object('id', md5(n::text)))).*
    from listings, generate_series(1, 99) n where id = ${id}`.execute(db);
}

it('shows an approved listing, and hides an edited or archived one, in the very next request', async () => {
  const { guest, owner, curator } = market;
  const query = { city: 'Тверь', bbox: [30, 50, 40, 60] as [number, number, number, number], zoom: 5 };
  const totals = async () => [
    (await guest.call(searchApi.map, { query })).total,
    (await guest.call(searchApi.facets, { query })).total,
    (await guest.call(searchApi.list, { query })).total,
    (await guest.call(searchApi.suggestions, { query: { q: 'тверь' } })).items.length,
  ];
  const submitted = await owner.submitListing({ city: 'Тверь' });
  expect(await totals()).toEqual([0, 0, 0, 0]);
  await curator.approve(submitted);
  expect(await totals()).toEqual([1, 1, 1, 1]);
  expect(await guest.call(searchApi.card, { params: submitted })).toMatchObject({ city: 'Тверь' });

  const edited = await owner.changeListing(submitted.id, { title: 'Мансарда' });
  expect(await totals()).toEqual([0, 0, 0, 0]);
  expect((await guest.attempt(searchApi.card, { params: submitted })).status).toBe(404);
  await curator.approve(edited);
  expect(await ids(guest, { q: 'мансарды' })).toEqual([submitted.id]);
  await owner.archiveListing(submitted.id);
  expect(await totals()).toEqual([0, 0, 0, 0]);
});

it('gives each of the searches that arrive together its own page', async () => {
  const { guest, publish } = market;
  const [first, second] = [await publish({ city: 'Орёл' }), await publish({ city: 'Сочи' })];
  const pages = await Promise.all(['Сочи', 'Нигде', 'Орёл', 'Сочи'].map((city) => ids(guest, { city })));
  expect(pages).toEqual([[second.id], [], [first.id], [second.id]]);
});

it('follows a change to any fact that a card shows or a filter reads', async () => {
  const { guest, publish, services } = market;
  const { id } = await publish({ city: 'Псков', dealKind: 'sale' });
  const update = (facts: object) => services.db.updateTable('listings').set(facts).where('id', '=', id).execute();
  for (const facts of [{ floor: 7 }, { vat: 'none' }, { runningCosts: 5 }, { isSample: true }, { popularity: 9 }]) {
    await update(facts);
    expect((await guest.call(searchApi.list, { query: { city: 'Псков' } })).items).toMatchObject([facts]);
  }
  await update({ tenantLeaseEnd: '2031-05-01' });
  expect(await ids(guest, { city: 'Псков', tenanted: true })).toEqual([id]);
  await update({ status: 'archived' });
  expect((await sql`select from search_cards where id = ${id}`.execute(services.db)).rows).toEqual([]);
});

it('neither repeats nor skips a listing while others come and go between pages', async () => {
  const { guest, owner, publish } = market;
  const query = { city: 'Тула', sort: 'price', limit: 2 } as const;
  const steady: string[] = [];
  while (steady.length < 6) steady.push((await publish({ city: 'Тула', price: 500 })).id);

  const seen: string[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await guest.call(searchApi.list, { query: { ...query, cursor } });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
    await publish({ city: 'Тула', price: 100 });
    await owner.archiveListing(seen.at(-1) ?? '');
  }
  expect(seen).toEqual(steady.sort());
});

it('starts afresh when the database is restored, or put back in time', async () => {
  const { guest, publish, services } = await marketplace();
  const { id } = await publish();
  const quietly = (change: (tx: typeof services.db) => Promise<unknown>, price: number) =>
    services.db.transaction().execute(async (tx) => {
      await sql`set local session_replication_role = replica`.execute(tx);
      await tx.updateTable('listings').set({ price }).execute();
      await change(tx);
    });

  expect(await ids(guest, { priceTo: 2 })).toEqual([]);
  await quietly((tx) => tx.updateTable('searchClock').set({ version: 0 }).execute(), 2);
  expect(await ids(guest, { priceTo: 2 })).toEqual([id]);
  await quietly(restartSearch, 1);
  expect((await guest.call(searchApi.list, { query: { priceTo: 1 } })).items).toMatchObject([{ id, price: 1 }]);
});

it.each([2, 3, 4])('notices a failover to a copy that lacks three commits and has %i others', async (others) => {
  const { publish, services } = await marketplace();
  const { db, search } = services;
  await copyListing(db, (await publish()).id);
  const all = (await db.selectFrom('listings').select('id').orderBy('id').execute()).map(({ id }) => id);
  const cheapen = async (some: string[]) => {
    for (const id of some) await db.updateTable('listings').set({ price: 1 }).where('id', '=', id).execute();
  };
  const forEachTable = (statements: string) =>
    sql.raw(`do $$ declare name text; begin
      set local session_replication_role = replica;
      for name in select tablename from pg_tables where tablename ~ '^(listings$|search_)'
        loop execute format('${statements}', name); end loop;
    end $$`);

  await search.tidy();
  await forEachTable('create table copy_%1$s as table %1$s').execute(db);
  await cheapen(all.slice(0, 3));
  expect((await search.facets({ priceTo: 1 })).total).toBe(3);
  await forEachTable('delete from %1$s; insert into %1$s table copy_%1$s').execute(db);
  const kept = all.slice(3, 3 + others);
  await cheapen(kept);

  const page = JSON.parse(await search.list({ priceTo: 1, sort: 'price' }));
  expect(page).toMatchObject({ total: others, items: kept.map((id) => ({ id })) });
});

it('finds a listing once after it has moved between two shards that were stored at different times', async () => {
  const { publish, services } = await marketplace();
  const { db } = services;
  const { id } = await publish({ lon: 37.62 });
  await copyListing(db, id);
  await services.search.tidy();
  await db.updateTable('listings').set({ lon: 30.3 }).where('id', '=', id).execute();
  await db.deleteFrom('searchShards').where('number', 'in', [0, 12]).execute();
  const restarted = new Search(services);
  expect((await restarted.facets({})).total).toBe(100);
  expect((await restarted.facets({ bbox: [30, 0, 31, 90] })).total).toBe(1);

  await db.updateTable('listings').set({ lon: null }).where('id', '=', id).execute();
  expect((await restarted.facets({})).total).toBe(99);
});

it('finds a listing that moves, during a start, into a shard that was already read', async () => {
  const { publish, services } = await marketplace();
  const [first, moving] = [await publish({ lat: 59.93, lon: 30.3 }), await publish({ lon: 37.62 })];
  const db = services.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (result.rows.some((row) => row.id === first.id && 'lon' in row))
        await services.db.updateTable('listings').set({ lon: 30.3 }).where('id', '=', moving.id).execute();
      return result;
    },
  });
  const { index } = await new LiveIndex({ ...services, db }).current();
  expect(scanFacets(index.shards, { bbox: [30, 0, 31, 90] }, new Date()).total).toBe(2);
});

it('catches up once for all the searches that wait, though the clock has moved on since they read it', async () => {
  const { publish, services } = await marketplace();
  let queries = 0;
  const db = services.db.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult({ result }) {
      queries++;
      return Promise.resolve(result);
    },
  });
  const live = new LiveIndex({ ...services, db });
  await live.current();
  await publish();
  const reading = await readClock(services.db);
  await publish();

  queries = 0;
  const reached = await Promise.all(Array.from({ length: 20 }, () => live.reach(reading)));
  expect(queries).toBe(1);
  for (const { index } of reached) expect(scanFacets(index.shards, {}, new Date()).total).toBe(2);
});

it('searches a database that refuses to store shards', async () => {
  const { publish, services, expectErrors } = await marketplace();
  expectErrors('search_shard_slices_check');
  const { id } = await publish();
  await copyListing(services.db, id);
  await sql`alter table search_shard_slices add check (false)`.execute(services.db);
  expect((await new Search(services).facets({})).total).toBe(100);
});

it.runIf(process.env.TEST_DATABASE_URL)('is never stale on a second server, with writers at once', async () => {
  await using stack = new AsyncDisposableStack();
  const second = stack.adopt(await openServices(market.services.settings), (services) => services.close());

  const writers = ['Омск', 'Томск', 'Курск', 'Орск'].map(async (city) => {
    const total = async () => (await second.search.facets({ city })).total;
    let listing = await market.owner.submitListing({ city });
    for (let price = 1; price <= 15; price++) {
      await market.curator.approve(listing);
      expect(await total()).toBe(1);
      listing = await market.owner.changeListing(listing.id, { price });
      expect(await total()).toBe(0);
    }
  });
  await Promise.all(writers);
});
