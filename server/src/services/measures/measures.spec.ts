import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { addDays } from '#shared/time/calendar-days';
import { DAY } from '#shared/time/durations';
import { acceptViewing, ask, proposeViewing } from '../../../test/actors/conversations.ts';
import { dealAt, moscowTime } from '../../../test/actors/deals.ts';
import { marketplace, travelToNoon } from '../../../test/marketplace.ts';
import { MOST_KEPT } from './empty-searches.ts';

it('counts each step in its Moscow week, also after the single views are gone, and each curator’s load', async () => {
  const market = await marketplace();
  const { seeker, owner, curator, services } = market;
  const read = () => curator.call(api.measures.get);
  const week = addDays((await read()).funnel[0]!.week, 7);
  await market.travel(`${week}T00:00:00+03:00`);

  const listing = await market.publish();
  for (let visit = 0; visit < 2; visit++) {
    await seeker.listing(listing.id);
    await services.popularity.write();
  }
  await acceptViewing(owner, await proposeViewing(seeker, await ask(seeker, listing), moscowTime(market, 2)));
  const params = await dealAt(market, 'documents_check');
  await seeker.call(api.deals.makeOffer, { params, body: { price: 900_000 } });
  await owner.call(api.deals.makeOffer, { params, body: { price: 950_000 } });
  await dealAt(market, 'completed');
  const colleague = await market.newCurator('Ольга');
  await colleague.call(api.desk.take, { params: await owner.submitListing() });

  const { funnel, curators } = await read();
  expect(funnel.slice(0, 2)).toEqual([
    { week, views: 1, questions: 1, viewings: 0, offers: 1, signings: 1 },
    { week: addDays(week, -7), views: 0, questions: 0, viewings: 0, offers: 0, signings: 0 },
  ]);
  expect(curators).toMatchObject([
    { id: curator.id, deals: 1, taken: 0, decisions: 3 },
    { name: 'Ольга', deals: 0, taken: 1, decisions: 0 },
  ]);

  await market.travel(35 * DAY);
  await services.popularity.write();
  expect((await read()).funnel[5]).toEqual({ week, views: 1, questions: 1, viewings: 1, offers: 1, signings: 1 });
});

it('keeps searches that found nothing without words or positions, for a month and within a limit', async () => {
  const market = await marketplace();
  await travelToNoon(market);
  const { seeker, guest, curator, publish, services } = market;
  const commonest = async () => {
    await services.emptySearches.write();
    return (await curator.call(api.measures.get)).emptySearches;
  };
  const stored = async () => (await sql`select * from empty_searches`.execute(services.db)).rows;
  const { id } = await publish();
  await guest.call(api.search.list, { query: {} });
  await guest.call(api.search.list, { query: { exceptId: id } });
  await guest.call(api.search.list, { query: { bbox: [100, 70, 101, 71] } });
  await guest.call(api.search.list, { query: { city: 'Тверь', limit: 1 } });
  await guest.call(api.search.list, { query: { city: 'г. тверь', types: ['retail', 'office'], areaFrom: 498 } });
  await services.emptySearches.write();
  await seeker.call(api.search.list, {
    query: { city: 'Тверь', types: ['office', 'retail'], areaFrom: 503, sort: 'price', group: 'building' },
  });
  const telling = { q: 'Незабудкина', city: 'Незабудкина', street: 'Незабудкина', priceFrom: 9_217_654_321 };
  await seeker.call(api.search.list, { query: { ...telling, lat: 55.7123, lon: 37.6123, maxDistanceKm: 1 } });

  const tver = { filter: { city: 'Тверь', types: ['office', 'retail'], areaFrom: 500 }, omitted: [], count: 2 };
  expect(await commonest()).toEqual([
    tver,
    { filter: { priceFrom: 9_200_000_000 }, omitted: ['words', 'place'], count: 1 },
  ]);
  expect(JSON.stringify(await stored())).not.toMatch(/Незабудкина|9217654321|55\.7|37\.6/);

  for (let n = 0; n < 2 * MOST_KEPT; n++) services.emptySearches.count({ areaFrom: n % 100, priceTo: n });
  expect((await commonest())[0]).toEqual(tver);
  expect(await stored()).toHaveLength(MOST_KEPT);

  await market.travel(30 * DAY);
  services.emptySearches.count({ cities: ['тула', 'Kazan'], priceFrom: Number.MAX_VALUE });
  expect(await commonest()).toEqual([
    { filter: { cities: ['Казань', 'Тула'], priceFrom: 1e12 }, omitted: [], count: 1 },
  ]);
  expect(await stored()).toHaveLength(1);
});
