import { expect, it } from 'vitest';
import { favouritesApi } from '#shared/favourites/favourites-api';
import { listingsApi } from '#shared/listings/listings-api';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { sharedMarketplace } from '../../../test/marketplace.ts';

const market = sharedMarketplace();

async function fanOf(...listings: { id: string }[]) {
  const fan = await market.newPerson();
  for (const { id } of listings) await fan.call(favouritesApi.add, { params: { listingId: id } });
  return fan;
}

it('shows only the last approved title of a favourite that left published, and revives it', async () => {
  const listing = await market.publish({ title: 'Проверенный заголовок' });
  const fan = await fanOf(listing, listing);
  const edited = await market.owner.changeListing(listing.id, { title: 'Непроверенный заголовок' });
  expect((await fan.call(favouritesApi.list)).items).toMatchObject([{ title: 'Проверенный заголовок', listing: null }]);
  await expect(fanOf(listing)).rejects.toThrow('404');

  await market.curator.approve(edited);
  expect((await fan.call(favouritesApi.list)).items).toMatchObject([{ listing: { title: 'Непроверенный заголовок' } }]);
  await fan.call(favouritesApi.remove, { params: { listingId: listing.id } });
  expect(await fan.call(favouritesApi.ids)).toEqual({ listingIds: [] });
});

it('pages newest first, and refuses a cursor that it did not give', async () => {
  const listings = [await market.publish(), await market.publish(), await market.publish()];
  const fan = await fanOf(...listings);
  const first = await fan.call(favouritesApi.list, { query: { limit: 2 } });
  const second = await fan.call(favouritesApi.list, { query: { limit: 2, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ listingId }) => listingId)).toEqual(
    listings.map(({ id }) => id).reverse(),
  );
  expect(second.nextCursor).toBeNull();
  expect((await fan.attempt(favouritesApi.list, { query: { cursor: 'nonsense' } })).body.fields).toHaveProperty(
    'cursor',
  );
});

it('tells those who saved a listing of a lower price and of its return, but not of other edits', async () => {
  const { owner, curator } = market;
  const { id } = await market.publish({ price: 10_000_000 });
  const fan = await fanOf({ id });
  await curator.approve(await owner.changeListing(id, { price: 11_000_000 }));
  await curator.approve(await owner.changeListing(id, { price: 9_000_000 }));
  await market.runJobs();
  await owner.archiveListing(id);
  await owner.call(listingsApi.relist, { params: { id } });
  await curator.approve(await owner.call(listingsApi.submit, { params: { id } }));
  await market.runJobs();

  expect((await fan.call(notificationsApi.list)).items).toMatchObject([
    { kind: 'favourite_returned', listingId: id },
    { kind: 'favourite_price_drop', listingId: id, earlierPrice: 11_000_000, price: 9_000_000 },
  ]);
});
