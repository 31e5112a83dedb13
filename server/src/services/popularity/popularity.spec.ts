import { expect, it } from 'vitest';
import { favouritesApi } from '#shared/favourites/favourites-api';
import { marketplace } from '../../../test/marketplace.ts';
import { Person } from '../../../test/person.ts';

it('counts a view once per person and Moscow day, a favourite as three, and only for 30 days', async () => {
  const market = await marketplace();
  const { owner, curator, seeker, guest } = market;
  await market.travel('2027-03-01T20:30:00Z');
  const { id } = await market.publish();
  const counts = async () => {
    await market.services.popularity.write();
    const { viewCount, favouriteCount, popularity } = await owner.listing(id);
    return [viewCount, favouriteCount, popularity];
  };

  for (const person of [seeker, seeker, guest, guest, new Person(market.app), owner, curator]) await person.listing(id);
  expect(await counts()).toEqual([3, 0, 3]);
  await seeker.listing(id);
  const fickle = await market.newPerson();
  for (const person of [seeker, fickle]) await person.call(favouritesApi.add, { params: { listingId: id } });
  expect(await counts()).toEqual([3, 2, 9]);

  await market.travel('2027-03-01T21:00:00Z');
  await seeker.listing(id);
  await fickle.call(favouritesApi.remove, { params: { listingId: id } });
  expect(await counts()).toEqual([4, 1, 7]);

  await market.travel('2027-03-31T20:45:00Z');
  expect(await counts()).toEqual([1, 0, 1]);
});
