import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { marketplace } from '../../../../test/marketplace.ts';
import { Search } from '../search.ts';
import { missingShards } from '../stored-shards.ts';

it('builds a large catalogue’s shards in threads, for servers that start together', { timeout: 60_000 }, async () => {
  const { publish, services } = await marketplace();
  const { id } = await publish({ lon: 37.62, price: 1e6 });
  await services.db.transaction().execute(async (tx) => {
    // With no changes logged, a server can learn of these listings only from the shards.
    await sql`set local session_replication_role = replica`.execute(tx);
    await sql`
      insert into listings select copy.* from listings, generate_series(1, 5100) n, jsonb_populate_record(listings,
        jsonb_build_object('id', md5(n::text), 'price', n, 'lon', 30 + n % 3 * 10, 'title', 'Лот' || n % 100)) copy
      where listings.id = ${id}`.execute(tx);
  });

  const starts = [new Search(services), new Search(services)].map(async (search) => [
    (await search.facets({})).total,
    (await search.facets({ priceTo: 30, bbox: [45, 0, 55, 90] })).total,
    (await search.facets({ q: 'лот42' })).total,
  ]);
  expect(await Promise.all(starts)).toEqual(Array(2).fill([5101, 10, 51]));
  expect(await missingShards(services.db)).toEqual([]);
});
