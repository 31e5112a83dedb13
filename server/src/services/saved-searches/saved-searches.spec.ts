import { expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { notificationsApi } from '#shared/notifications/notifications-api';
import type { NewSavedSearch } from '#shared/saved-searches/saved-search';
import { distanceKm } from '#shared/search/geometry';
import { savedSearchesApi } from '#shared/saved-searches/saved-searches-api';
import { MINUTE } from '#shared/time/durations';
import { listen } from '../../../test/actors/live.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';

const market = sharedMarketplace();

function save(person: Person, name: string, filter: NewSavedSearch['filter'], alerts?: NewSavedSearch['alerts']) {
  return person.call(savedSearchesApi.create, { body: { name, filter, alerts } });
}

async function alertsOf(person: Person) {
  await market.runJobs();
  const { items } = await person.call(notificationsApi.list, { query: {} });
  return items.filter(({ kind }) => kind === 'search_match');
}

async function newCount(person: Person, params: { id: string }) {
  return (await person.call(savedSearchesApi.get, { params })).newCount;
}

it('keeps a search for its owner alone, with the position blurred', async () => {
  const [seeker, stranger] = [await market.newPerson(), await market.newPerson()];
  const filter = { lat: 55.75321, lon: 37.62789, maxDistanceKm: 3, types: 'office,retail', priceTo: '5' };
  const saved = await save(seeker, ' Рядом ', filter as never);
  expect(saved).toMatchObject({ name: 'Рядом', alerts: 'instant', newCount: 0 });
  expect(saved.filter).toEqual({ lat: 55.75, lon: 37.63, maxDistanceKm: 3, types: ['office', 'retail'], priceTo: 5 });

  const { get, change, markSeen, delete: remove } = savedSearchesApi;
  for (const endpoint of [get, change, markSeen, remove])
    expect((await stranger.attempt(endpoint, { params: saved })).status).toBe(404);
  expect(await seeker.call(change, { params: saved, body: {} })).toEqual(saved);
  await seeker.call(change, { params: saved, body: { alerts: 'off' } });
  expect((await seeker.call(savedSearchesApi.list)).items).toEqual([{ ...saved, alerts: 'off' }]);
  await seeker.call(remove, { params: saved });
  expect((await seeker.call(savedSearchesApi.list)).items).toEqual([]);
});

it('keeps a small circle wide enough to hold the spot that it was saved at', async () => {
  const here = { lat: 55.7549, lon: 37.6249 };
  const { filter } = await save(await market.newPerson(), 'Рядом', { ...here, maxDistanceKm: 0.5 });
  expect(distanceKm(here, { lat: filter.lat!, lon: filter.lon! })).toBeLessThan(filter.maxDistanceKm!);
});

it('refuses a wrong filter, and the fifty-first search even when they come at once', async () => {
  const seeker = await market.newPerson();
  const attempt = (filter: object) => seeker.attempt(savedSearchesApi.create, { body: { name: 'Поиск', filter } });
  expect((await attempt({ areaFrom: 9, areaTo: 1 })).body.fields).toHaveProperty(['filter.areaFrom']);
  expect((await attempt({ citi: 'Казань', priceMax: 5 })).body.fields.filter).toContain('citi, priceMax');
  const replies = await Promise.all(Array.from({ length: 53 }, (_, areaTo) => attempt({ city: 'Нигде', areaTo })));
  const refused = replies.filter(({ status }) => status >= 400);
  expect(refused.map(({ body }) => body.code)).toEqual(Array(3).fill('too_many_saved_searches'));
});

it('tells a seeker of a match once, whatever the searches and edits, and never the owner', async () => {
  const { owner, curator, publish, clock } = market;
  const [seeker, latecomer] = [await market.newPerson(), await market.newPerson()];
  const cafe = await save(seeker, 'Кафе', { city: 'псков', q: 'вытяжкой', areaFrom: 60, areaTo: 90 });
  const wide = await save(seeker, 'Псков', { city: 'Псков', types: [], dealKind: 'sale', areaTo: 90 });
  await save(owner, 'Своё', { city: 'Псков' });
  const listing = await publish({ city: 'Псков', title: 'Есть вытяжка', areaM2: 90 });
  await publish({ city: 'Псков', title: 'Есть вытяжка', areaM2: 90.1 });
  clock.advance(MINUTE);
  await save(latecomer, 'Поздно', { city: 'Псков' });

  const alert = { listingId: listing.id, note: 'Кафе', savedSearchId: cafe.id, title: 'Есть вытяжка' };
  expect(await alertsOf(seeker)).toMatchObject([alert]);
  expect([await alertsOf(owner), await alertsOf(latecomer)]).toEqual([[], []]);
  await curator.approve(await owner.changeListing(listing.id, { price: 1 }));
  expect(await alertsOf(seeker)).toHaveLength(1);

  await seeker.call(savedSearchesApi.markSeen, { params: cafe });
  expect([await newCount(seeker, cafe), await newCount(seeker, wide)]).toEqual([0, 1]);
  await owner.archiveListing(listing.id);
  expect(await newCount(seeker, wide)).toBe(0);
});

it('gathers a daily search’s matches into one alert, and only counts those of a silent one', async () => {
  const seeker = await market.newPerson();
  const silent = await save(seeker, 'Тихий', { city: 'Орёл' }, 'off');
  const daily = await save(seeker, 'За день', { city: 'Орел' }, 'daily');
  const publish = () => market.publish({ city: 'Орёл' });
  const [gone] = [await publish(), await publish(), await publish()];
  expect(await alertsOf(seeker)).toEqual([]);

  await market.owner.archiveListing(gone.id);
  await market.runScheduled('saved-search-digests');
  await market.runScheduled('saved-search-digests');
  expect(await alertsOf(seeker)).toMatchObject([{ note: 'За день', savedSearchId: daily.id, count: 2 }]);
  expect(await newCount(seeker, silent)).toBe(2);
  const changed = await seeker.call(savedSearchesApi.change, { params: silent, body: { filter: { city: 'Тверь' } } });
  expect(changed.newCount).toBe(0);
});

it('keeps one search when the same is saved again, with the alerts chosen last', async () => {
  const seeker = await market.newPerson();
  const filter: NewSavedSearch['filter'] = { city: 'Уфа', types: ['office', 'retail'], lat: 54.731, lon: 55.961 };
  const [first] = await Promise.all([save(seeker, 'Уфа', filter), save(seeker, 'Уфа', filter)]);
  const again = await save(seeker, 'Уфа', { ...filter, types: ['retail', 'office'], features: [], lat: 54.732 }, 'off');
  expect(again).toMatchObject({ id: first.id, alerts: 'off' });
  expect((await seeker.call(savedSearchesApi.list)).items).toEqual([again]);

  await save(seeker, 'Уфа', { ...filter, priceTo: 5 });
  await save(seeker, 'Для партнёра', filter);
  expect((await seeker.call(savedSearchesApi.list)).items).toHaveLength(3);
});

it('keeps a listing for a later digest while its edit is in review', async () => {
  const seeker = await market.newPerson();
  await save(seeker, 'За день', { city: 'Тамбов' }, 'daily');
  const { id } = await market.publish({ city: 'Тамбов' });
  await market.runJobs();
  const edited = await market.owner.changeListing(id, { price: 900 });
  await market.runScheduled('saved-search-digests');
  expect(await alertsOf(seeker)).toEqual([]);

  await market.curator.approve(edited);
  await market.runScheduled('saved-search-digests');
  expect(await alertsOf(seeker)).toMatchObject([{ count: 1 }]);
});

it('announces an edited listing only to the searches that it did not match before', async () => {
  const { owner, curator, publish, clock } = market;
  const { id } = await publish({ city: 'Калуга', price: 1000, areaM2: 10 });
  await market.runJobs();
  clock.advance(MINUTE);
  const [knew, waited] = [await market.newPerson(), await market.newPerson()];
  const wide = await save(knew, 'Калуга', { city: 'Калуга' });
  const cheap = await save(waited, 'Дешевле', { city: 'Калуга', pricePerM2To: 90 });

  await curator.approve(await owner.changeListing(id, { price: 900 }));
  expect(await alertsOf(knew)).toEqual([]);
  expect(await alertsOf(waited)).toMatchObject([{ listingId: id }]);
  expect([await newCount(knew, wide), await newCount(waited, cheap)]).toEqual([0, 1]);
});

it('announces a listing that was edited before it could be matched, once it is back', async () => {
  const { owner, curator, publish, clock } = market;
  const [seeker, latecomer] = [await market.newPerson(), await market.newPerson()];
  await save(seeker, 'Кострома', { city: 'Кострома' });
  const { id } = await publish({ city: 'Кострома' });
  clock.advance(MINUTE);
  await save(latecomer, 'Кострома', { city: 'Кострома' });

  for (const price of [900, 800]) {
    const edited = await owner.changeListing(id, { price });
    await market.runJobs();
    clock.advance(MINUTE);
    await curator.approve(edited);
  }
  expect(await alertsOf(seeker)).toMatchObject([{ listingId: id }]);
  expect(await alertsOf(latecomer)).toEqual([]);
});

it('judges an edit by what a search found when its filter was last set', async () => {
  const { owner, curator, publish, clock } = market;
  const [switcher, latecomer] = [await market.newPerson(), await market.newPerson()];
  const params = await save(switcher, 'Сменю город', { city: 'Брянск' });
  clock.advance(MINUTE);
  const { id } = await publish({ city: 'Орёл' });
  await market.runJobs();
  clock.advance(MINUTE);
  await switcher.call(savedSearchesApi.change, { params, body: { filter: { city: 'Орёл' } } });
  clock.advance(MINUTE);

  const edited = await owner.changeListing(id, { price: 900 });
  clock.advance(MINUTE);
  await save(latecomer, 'Пока оно на проверке', { city: 'Орёл' });
  clock.advance(MINUTE);
  await curator.approve(edited);
  expect(await alertsOf(switcher)).toEqual([]);
  expect(await alertsOf(latecomer)).toMatchObject([{ listingId: id }]);
});

it('tells an open screen whenever a count of new matches changes, with alerts off too', async () => {
  const { owner, curator, publish } = market;
  const seeker = await market.newPerson();
  const search = await save(seeker, 'Тихий', { city: 'Брянск' }, 'off');
  const untilEnd = await listen(await market.listen(), seeker);

  const { id } = await publish({ city: 'Брянск' });
  await market.runJobs();
  await curator.approve(await owner.changeListing(id, { price: 1 }));
  await seeker.call(savedSearchesApi.markSeen, { params: search });
  await owner.archiveListing(id);
  await seeker.call(accountsApi.signOut);
  // It matched, left for review, came back, and was seen. Leaving after that changes no count.
  expect(await untilEnd()).toEqual(Array(4).fill({ topic: 'saved_search' }));
});
