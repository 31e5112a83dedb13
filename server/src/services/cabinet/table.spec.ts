import { expect, it } from 'vitest';
import { api } from '#shared/api';
import type { MyListingsQuery } from '#shared/cabinet/my-listing';
import { DAY } from '#shared/time/durations';
import { approvePrices, askPrice, refusePrices, waitingPrices } from '../../../test/actors/prices.ts';
import { sharedMarketplace, travelToNoon } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';

const market = sharedMarketplace();

async function titlesOf(owner: Person, query: MyListingsQuery): Promise<string> {
  const { items, nextCursor } = await owner.call(api.cabinet.listings, { query: { ...query, limit: 1 } });
  const titles = items.map(({ title }) => title).join('');
  return nextCursor ? titles + (await titlesOf(owner, { ...query, cursor: nextCursor })) : titles;
}

it('sorts by a column across pages, with what a draft lacks last', async () => {
  const owner = await market.newPerson();
  const { id: listingId } = await market.publish({ title: 'б', price: 5e6, areaM2: 10.5 }, owner);
  await owner.submitListing({ title: 'В', price: 9_000_000.55, areaM2: 300 });
  await owner.draftListing({ title: 'а', price: null, areaM2: 20 });
  await market.seeker.call(api.deals.start, { body: { listingId } });

  expect(await titlesOf(owner, { sort: 'title', order: 'asc' })).toBe('абВ');
  expect(await titlesOf(owner, { sort: 'price', order: 'asc' })).toBe('бВа');
  expect(await titlesOf(owner, { sort: 'price', order: 'desc' })).toBe('Вба');
  expect(await titlesOf(owner, { sort: 'pricePerM2' })).toBe('бВа');
  expect(await titlesOf(owner, { sort: 'areaM2' })).toBe('Ваб');
  expect(await titlesOf(owner, { sort: 'status', order: 'asc' })).toBe('аВб');
  expect(await titlesOf(owner, { sort: 'requestCount' })).toMatch(/^б(аВ|Ва)$/);
  for (const sort of ['viewCount', 'favouriteCount'] as const) expect(await titlesOf(owner, { sort })).toHaveLength(3);

  const { nextCursor } = await owner.call(api.cabinet.listings, { query: { sort: 'title', limit: 1 } });
  const mixed = await owner.attempt(api.cabinet.listings, { query: { sort: 'price', cursor: nextCursor! } });
  expect(mixed.status).toBe(400);
});

it('asks for many prices at once, and shows those that wait or were refused', async () => {
  const { curator } = market;
  const owner = await market.newPerson();
  const listings = [];
  for (const title of ['1', '2', '3', '4', '5']) listings.push(await market.publish({ title }, owner));
  const [, refused, approved, reverted, stale] = listings;
  await approvePrices(curator, await askPrice(owner, stale!, { price: 8e6 }));
  const items = listings.map(({ id, revision }) => ({ listingId: id, revision, terms: { price: 9.7e6 } }));
  expect(await owner.call(api.priceRequests.createMany, { body: { items } })).toMatchObject({
    doneCount: 4,
    refused: [{ id: stale!.id, code: 'stale_revision' }],
  });

  const waiting = await waitingPrices(curator, owner);
  const requestOf = ({ id }: { id: string }) => waiting.find(({ listingId }) => listingId === id)!;
  await refusePrices(curator, 'Цена указана без НДС', requestOf(refused!));
  await approvePrices(curator, requestOf(approved!));
  await owner.call(api.priceRequests.createMany, { body: { items: [{ listingId: reverted!.id, terms: {} }] } });
  const mine = await owner.call(api.cabinet.listings, { query: { sort: 'title', order: 'asc' } });
  expect(mine.items.map(({ price, priceRequest }) => [price, priceRequest?.status])).toEqual([
    [1e7, 'waiting'],
    [1e7, 'refused'],
    [9.7e6, undefined],
    [1e7, undefined],
    [8e6, undefined],
  ]);
});

it('reports a listing’s last 30 days to the owner of the premises, and names no seeker', async () => {
  await travelToNoon(market);
  const [broker, seeker] = [await market.newPerson('Анна Брокер'), await market.newPerson('Тайный Покупатель')];
  const place = { lat: 56.84, lon: 60.6 };
  const listing = await market.publish(place, broker);
  for (let neighbour = 0; neighbour < 5; neighbour++) await market.publish({ ...place, price: 8e6 });
  const deal = await seeker.call(api.deals.start, { body: { listingId: listing.id } });
  await seeker.call(api.deals.makeOffer, { params: deal, body: { price: 9e6 } });
  await broker.call(api.deals.makeOffer, { params: deal, body: { price: 9.8e6 } });
  const startsAt = new Date(market.clock.now().getTime() + DAY).toISOString();
  const viewing = await seeker.call(api.deals.proposeViewing, { params: deal, body: { startsAt, place: 'У входа' } });
  await broker.call(api.deals.acceptViewing, { params: { id: deal.id, appointmentId: viewing.id } });
  const read = () => broker.call(api.cabinet.ownerReport, { params: listing });
  expect((await read()).viewingCount).toBe(0);

  market.clock.advance(2 * DAY);
  const report = await read();
  expect(report).toMatchObject({
    viewingCount: 1,
    offerCount: 1,
    bestOffer: 9e6,
    openDealCount: 1,
    similar: { count: 5, pricePerM2: { median: 80_000 } },
    preparedBy: { name: 'Анна Брокер' },
  });
  expect(report.days.at(-3)?.requests).toBe(1);
  expect(JSON.stringify(report)).not.toContain('Тайный');
  const empty = await broker.call(api.listings.create, { body: {} });
  expect(await broker.call(api.cabinet.ownerReport, { params: empty })).toMatchObject({ similar: null, offerCount: 0 });
});
