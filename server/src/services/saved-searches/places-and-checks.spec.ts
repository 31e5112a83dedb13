import { expect, it } from 'vitest';
import { deskApi } from '#shared/desk/desk-api';
import { savedSearchesApi } from '#shared/saved-searches/saved-searches-api';
import { searchApi } from '#shared/search/search-api';
import type { SearchFilter } from '#shared/search/search-filter';
import { DAY, MINUTE, shifted } from '#shared/time/durations';
import { moscowDay } from '#shared/time/moscow';
import { sharedMarketplace } from '../../../test/marketplace.ts';

const market = sharedMarketplace();

const IN_KAZAN = { city: 'Казань', lat: 55.79, lon: 49.12 };
const IN_OMSK = { city: 'Омск', lat: 54.99, lon: 73.37 };

/** Saves the filters, and gives a way to read their counts of new matches. */
async function watching(...filters: SearchFilter[]) {
  await market.runJobs();
  market.clock.advance(MINUTE);
  const seeker = await market.newPerson();
  for (const filter of filters) await seeker.call(savedSearchesApi.create, { body: { name: 'Поиск', filter } });
  return async () => {
    await market.runJobs();
    return (await seeker.call(savedSearchesApi.list)).items.map(({ newCount }) => newCount).reverse();
  };
}

it('matches any of several places and a drawn area, while single names still narrow each other', async () => {
  const counts = await watching(
    { cities: ['Казань', 'Омск'] },
    { regions: ['Татарстан'], metroStations: ['Омск/Библиотека'] },
    { polygon: [49, 55, 50, 55, 49, 57] },
    { city: 'Казань', metroStation: 'Библиотека' },
  );
  await market.publish(IN_KAZAN);
  await market.publish({ ...IN_OMSK, metroStation: 'Библиотека' });
  await market.publish({ metroStation: 'Библиотека' });
  expect(await counts()).toEqual([2, 2, 1, 0]);
});

it('takes a move into the region as news', async () => {
  const { id } = await market.publish(IN_OMSK);
  const counts = await watching({ regions: ['Татарстан'] }, { regions: ['Татарстан', 'Омская область'] });
  await market.curator.approve(await market.owner.changeListing(id, IN_KAZAN));
  expect(await counts()).toEqual([1, 0]);
});

it('takes a new check of a published listing as news only to those who ask for it', async () => {
  const listing = await market.publish(IN_OMSK);
  const counts = await watching({ checks: ['photos'] }, { checks: ['photos', 'ownership'] }, { city: 'Омск' });
  const body = { revision: listing.revision, checks: ['photos' as const] };
  await market.curator.call(deskApi.recheck, { params: listing, body });
  expect(await counts()).toEqual([1, 0, 0]);
});

it('takes a “free by” day that has passed as today, in the list and in alerts', async () => {
  const inDays = (days: number) => moscowDay(shifted(market.clock.now(), days * DAY));
  const publishFreeIn = (days: number) =>
    market.publish({ ...IN_KAZAN, floor: 77, floorsTotal: 80, availableFrom: inDays(days) });
  const filter = { floorFrom: 77, availableFrom: inDays(1) };
  const found = async () => (await market.guest.call(searchApi.list, { query: filter })).total;
  const soon = await publishFreeIn(2);
  const counts = await watching(filter);
  expect(await found()).toBe(0);

  await market.travel(3 * DAY);
  await publishFreeIn(0);
  await publishFreeIn(1);
  expect([await found(), await counts()]).toEqual([2, [1]]);
  // The search did not find it when it was saved.
  await market.curator.approve(await market.owner.changeListing(soon.id, { title: 'Офис, уже свободен' }));
  expect(await counts()).toEqual([2]);
});
