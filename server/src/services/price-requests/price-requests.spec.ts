import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { DAY, MINUTE } from '#shared/time/durations';
import { dealAt, readDeal, samplePdf } from '../../../test/actors/deals.ts';
import { approvePrices, askPrice, latestRequest, refusePrices, waitingPrices } from '../../../test/actors/prices.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { inTransaction } from '../../shared/work.ts';
import { requestPrices, type WantedPrice } from './request-prices.ts';

const market = sharedMarketplace();

const inboxOf = async (person: Person) => (await person.call(api.notifications.list)).items;
const pricesIn = async (city: string) =>
  (await market.guest.call(api.search.list, { query: { city } })).items.map(({ price }) => price);

it('keeps a listing in search on its approved terms, then updates search, history and alerts', async () => {
  const { curator, clock, guest } = market;
  const [owner, fan, saver] = [await market.newPerson(), await market.newPerson(), await market.newPerson()];
  const listing = await market.publish({ city: 'Тверь', tenantRent: 90_000 }, owner);
  await fan.call(api.favourites.add, { params: { listingId: listing.id } });
  await saver.call(api.savedSearches.create, { body: { name: 'Дешевле', filter: { city: 'Тверь', priceTo: 9.5e6 } } });
  await market.runJobs();

  const request = await askPrice(owner, listing, { price: 9e6, vat: 'added', commission: null });
  expect(request.terms).toEqual({ price: 9e6, vat: 'added' });
  expect(request.earlierTerms).toEqual({ price: 1e7, vat: null });
  expect(await pricesIn('Тверь')).toEqual([1e7]);

  clock.advance(MINUTE);
  expect(await approvePrices(curator, request)).toEqual({ doneCount: 1, refused: [] });
  await market.runJobs();
  expect(await pricesIn('Тверь')).toEqual([9e6]);
  expect(await guest.listing(listing.id)).toMatchObject({
    status: 'published',
    publishedAt: listing.publishedAt,
    pricePerM2: 90_000,
    allInPrice: 10_980_000,
    yieldPct: 12,
    priceHistory: [{ price: 1e7 }, { price: 9e6 }],
  });
  expect(await inboxOf(fan)).toMatchObject([{ kind: 'favourite_price_drop', price: 9e6, earlierPrice: 1e7 }]);
  expect(await inboxOf(saver)).toMatchObject([{ kind: 'search_match', listingId: listing.id }]);
  expect((await inboxOf(owner))[0]).toMatchObject({ kind: 'price_approved', price: 9e6, earlierPrice: 1e7 });

  await owner.changeListing(listing.id, { title: 'Офис с арендатором' });
  expect((await curator.call(api.desk.review, { params: listing })).lastSeen?.changed).toEqual(['title']);
});

it('takes only money terms that change, and only for a published listing', async () => {
  const { owner } = market;
  const listing = await market.publish();
  const codeOf = async (body: object, params = listing) =>
    (await owner.attempt(api.priceRequests.create, { params, body })).body.code;
  expect(await codeOf({ price: 9e6, areaM2: 90 })).toBe('invalid');
  expect(await codeOf({ price: null })).toBe('invalid');
  expect(await codeOf({ price: 0.5 })).toBe('invalid');
  expect(await codeOf({ price: listing.price })).toBe('same_terms');
  expect(await codeOf({ price: 9e6, revision: listing.revision - 1 })).toBe('stale_revision');
  expect(await codeOf({ price: 9e6 }, await owner.submitListing())).toBe('not_published');
  expect(await latestRequest(owner, listing)).toBeNull();
});

it('never publishes terms that the curator did not see, and says who got there first', async () => {
  const { owner, curator } = market;
  const [one, two, three] = [await market.publish(), await market.publish(), await market.publish()];
  const replaced = await askPrice(owner, one, { price: 9e6 });
  expect((await askPrice(owner, one, { price: 9e6 })).id).toBe(replaced.id);
  await askPrice(owner, one, { price: 900 });
  const withdrawn = await askPrice(owner, two, { price: 9e6 });
  await owner.call(api.priceRequests.withdraw, { params: { id: two.id, requestId: withdrawn.id } });
  const refused = await askPrice(owner, three, { price: 9e6 });
  await refusePrices(await market.newCurator('Ольга'), 'Цена указана без НДС', refused);
  const own = await askPrice(curator, await (await market.newCurator()).approve(await curator.submitListing()), {
    price: 9e6,
  });

  const result = await approvePrices(curator, replaced, withdrawn, refused, own);
  expect(result.refused.map(({ code, message }) => (code === 'forbidden' ? code : message))).toEqual([
    'The request was replaced by a newer one',
    'The request was withdrawn by the owner',
    'The new price was already refused by curator Ольга',
    'forbidden',
  ]);
  for (const { id } of [one, two, three]) expect((await owner.listing(id)).price).toBe(1e7);
  expect(await waitingPrices(curator, curator)).toEqual([]);
  expect(await latestRequest(owner, three)).toMatchObject({ status: 'refused', reason: 'Цена указана без НДС' });
  expect((await inboxOf(owner)).find(({ kind }) => kind === 'price_refused')?.note).toBe('Цена указана без НДС');
  expect((await askPrice(owner, three, { price: 9e6 })).status).toBe('waiting');
});

it('lapses for good when the listing is edited, archived or signed', async () => {
  const { curator } = market;
  const owner = await market.newPerson();
  const publish = () => market.publish({}, owner);
  const listings = [await publish(), await publish(), await publish()] as const;
  const requests = await Promise.all(listings.map((listing) => askPrice(owner, listing, { price: 9e6 })));
  const [edited, archived, signed] = listings;
  await curator.approve(await owner.changeListing(edited.id, { areaM2: 200 }));
  await owner.archiveListing(archived.id);
  await owner.call(api.listings.relist, { params: archived });
  await curator.approve(await owner.call(api.listings.submit, { params: archived }));
  await dealAt({ ...market, owner }, 'signed', signed);

  expect(await waitingPrices(curator, owner)).toEqual([]);
  expect((await approvePrices(curator, ...requests)).doneCount).toBe(0);
  for (const listing of listings) {
    expect((await latestRequest(owner, listing))?.status).toBe('lapsed');
    expect((await owner.listing(listing.id)).price).toBe(1e7);
  }
});

it('flags what a curator should look at, and leaves a reserved deal’s terms and unread documents alone', async () => {
  const { curator, seeker } = market;
  const owner = await market.newPerson();
  const publish = (facts = {}) => market.publish({ lat: 59.93, lon: 30.33, ...facts }, owner);
  for (let neighbour = 0; neighbour < 5; neighbour++) await publish();
  const [plain, slip, hidden, reserved] = [await publish(), await publish(), await publish(), await publish()];
  const deal = await dealAt({ ...market, owner }, 'appointment_set', reserved);
  await seeker.call(api.trust.reportListing, { params: reserved, body: { reason: 'fraud' } });
  await owner.call(api.trust.addEvidence, { params: reserved, file: samplePdf() });
  const wishes = [
    [plain, { price: 9.7e6 }],
    [slip, { price: 100_000 }],
    [hidden, { price: 9.9e6, commission: 3e6 }],
    [reserved, { price: 9.7e6 }],
    [await publish({ price: 9e7 }), { price: 8.7e7 }],
  ] as const;
  for (const [listing, terms] of wishes) {
    market.clock.advance(MINUTE);
    await askPrice(owner, listing, terms);
  }

  const rows = await waitingPrices(curator, owner);
  expect(rows.map(({ flags }) => flags)).toMatchObject([
    [],
    [
      { kind: 'large_change', of: 'price', changePct: -99 },
      { kind: 'price_outlier', likelyUnit: 'm2' },
    ],
    [{ kind: 'large_change', of: 'move_in', changePct: 29 }],
    [{ kind: 'reserved' }, { kind: 'open_reports' }],
    [],
  ]);
  await approvePrices(curator, rows[3]!);
  expect((await readDeal(seeker, deal)).listing.price).toBe(1e7);
  expect((await curator.call(api.desk.rechecks)).items.map(({ id }) => id)).toContain(reserved.id);
  const stale = await owner.attempt(api.listings.archive, { params: reserved, body: { revision: reserved.revision } });
  expect(stale.body.message).toBe('A new price was published by a curator');
});

it('lets a feed repeat itself without a new request, even of terms that were refused', async () => {
  const { curator, services } = market;
  const owner = await market.newPerson();
  const ids = [];
  for (let count = 0; count < 7; count++) ids.push((await market.publish({}, owner)).id);
  const wishes = ids.map((listingId) => ({ listingId, terms: { price: 9.7e6 } }));
  const actor = { id: owner.id, role: 'user' as const, memberships: [] };
  const ask = async (all: WantedPrice[]) => {
    const outcomes = await inTransaction(services, (work) => requestPrices(work, actor, all));
    return [...outcomes.values()].map((outcome) => (typeof outcome === 'string' ? outcome : outcome.code));
  };
  const others = { listingId: (await market.publish()).id, terms: { price: 1 } };
  expect(await ask([others, ...wishes])).toEqual(['forbidden', ...ids.map(() => 'requested')]);

  const rows = await waitingPrices(curator, owner);
  const [refused, kept, reverted, ...approved] = ids.map((id) => rows.find(({ listingId }) => listingId === id)!);
  await refusePrices(curator, 'Цена указана без НДС', refused!);
  await approvePrices(curator, ...approved);
  expect(await ask(wishes.with(2, { listingId: reverted!.listingId, terms: { price: 1e7 } }))).toEqual([
    'refused',
    'waiting',
    'withdrawn',
    ...approved.map(() => 'published'),
  ]);
  expect(await waitingPrices(curator, owner)).toMatchObject([{ id: kept!.id }]);
  const told = (await inboxOf(owner)).filter(({ kind }) => kind === 'price_approved');
  expect(told).toMatchObject([{ listingCount: 4 }]);
});

it('counts as a confirmation of the offer, and lapses if the listing still expires', async () => {
  const { owner } = market;
  const listing = await market.publish();
  const pass = async (...spans: number[]) => {
    for (const days of spans) {
      await market.travel(days * DAY);
      await market.runScheduled('chase-confirmations');
    }
    return (await latestRequest(owner, listing))?.status;
  };
  await pass(30, 7, 13);
  await askPrice(owner, listing, { price: 9e6 });
  expect(await pass(2)).toBe('waiting');
  expect(await pass(28, 7, 14)).toBe('lapsed');
});
