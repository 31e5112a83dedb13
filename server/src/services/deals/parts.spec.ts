import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { api } from '#shared/api';
import type { Deal } from '#shared/deals/deal';
import { advance, agreeSigning, dealAt, dealForPart, readDeal, setSigning } from '../../../test/actors/deals.ts';
import { fileInto, readShortlist, startShortlist } from '../../../test/actors/shortlists.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';

const market = sharedMarketplace();
const WAREHOUSE = {
  type: 'warehouse',
  dealKind: 'rent',
  areaM2: 6000,
  minAreaM2: 500,
  price: 6_000_000,
  deposit: 1_200_000,
  runningCosts: 600_000,
} as const;

async function partOf(listing: { id: string }, areaM2: number | null, seeker?: Person) {
  const cast = { ...market, seeker: seeker ?? (await market.newPerson()) };
  const deal = await (areaM2 ? dealForPart(cast, listing, areaM2) : dealAt(cast, 'documents_check', listing));
  return { id: deal.id, cast };
}
type Part = Awaited<ReturnType<typeof partOf>>;

const reserve = (part: Part) => setSigning(part.cast, part);
const listingNow = (params: { id: string }) => market.owner.call(api.listings.get, { params });

async function sign(part: Part) {
  await reserve(part);
  await advance(market.curator, part, 'signed');
}

async function agreeArea({ id, cast }: Part, areaM2: number | null) {
  const offer = await cast.seeker.call(api.deals.makeOffer, { params: { id }, body: { price: 4e6, areaM2 } });
  return market.owner.call(api.deals.acceptOffer, { params: { id, offerId: offer.id } });
}

it('takes a part from the minimum to the whole, and only of premises that are divided', async () => {
  const [divided, whole] = [await dealAt(market, 'requested', WAREHOUSE), await dealAt(market, 'requested')];
  const offer = (params: Deal, areaM2: number) =>
    market.seeker.attempt(api.deals.makeOffer, { params, body: { price: 1e6, areaM2 } });
  expect((await offer(divided, 499)).body.fields.areaM2).toMatch(/500/);
  expect((await offer(divided, 6001)).body.fields.areaM2).toMatch(/6.000/);
  expect((await offer(whole, 10)).status).toBe(400);
  expect((await offer(divided, 1000)).body).toMatchObject({ areaM2: 1000, deposit: 200_000 });
});

it('leaves the rest published in proportion, and tells the other seekers', async () => {
  const listing = await market.publish(WAREHOUSE);
  const [first, second, whole] = [
    await partOf(listing, 1000),
    await partOf(listing, 4600),
    await partOf(listing, null),
  ];
  await whole.cast.seeker.call(api.deals.makeOffer, { params: whole, body: { price: 5.5e6 } });
  await market.owner.call(api.priceRequests.createMany, {
    body: { items: [{ listingId: listing.id, terms: { price: 5.9e6 } }] },
  });
  await reserve(second);
  await sign(first);

  const rest = { areaM2: 5000, minAreaM2: 500, price: 5e6, pricePerM2: 1000, deposit: 1e6, runningCosts: 500_000 };
  expect(await listingNow(listing)).toMatchObject({ ...rest, status: 'published', priceHistory: [{ price: 5e6 }] });
  const { items: cards } = await market.seeker.call(api.search.list, { query: { areaFrom: 4900 } });
  expect(cards.find(({ id }) => id === listing.id)).toMatchObject({ areaM2: 5000, price: 5e6 });
  expect((await market.curator.call(api.priceRequests.waiting)).items).toEqual([]);

  const { items: notices } = await second.cast.seeker.call(api.notifications.list);
  expect(notices[0]).toMatchObject({ kind: 'deal_area_reduced', restM2: 5000 });
  expect(await readDeal(market.owner, second)).toMatchObject({ isReserved: true, exceedsRest: false });
  expect(await readDeal(whole.cast.seeker, whole)).toMatchObject({
    terms: { price: 6e6, areaM2: null },
    offer: null,
    exceedsRest: true,
  });

  await advance(market.curator, second, 'signed');
  expect(await listingNow(listing)).toMatchObject({ status: 'archived', areaM2: 400, price: 400_000 });
  const stages = await Promise.all([first, second, whole].map((each) => readDeal(market.owner, each)));
  expect(stages.map(({ stage }) => stage)).toEqual(['signed', 'signed', 'cancelled']);
});

it('names the rest in the title, and shows a shortlist no cut in the price but the owner’s own', async () => {
  const { owner, seeker, curator } = market;
  const listing = await market.publish({ ...WAREHOUSE, title: 'Склад 6000 м², блоки от 500 м²' });
  const [early, late] = [await startShortlist(seeker, 'Раньше'), await startShortlist(seeker, 'Позже')];
  await fileInto(seeker, early, listing);
  await curator.approve(await owner.changeListing(listing.id, { price: 5_400_000 }));
  await fileInto(seeker, late, listing);
  await sign(await partOf(listing, 1000));

  expect(await listingNow(listing)).toMatchObject({ title: 'Склад 5 000 м², блоки от 500 м²', price: 4_500_000 });
  expect((await readShortlist(seeker, early)).items).toMatchObject([{ priceChange: -500_000 }]);
  expect((await readShortlist(seeker, late)).items).toMatchObject([{ priceChange: 0 }]);
});

it('lets a deal for the whole go on once its sides agree on the rest', async () => {
  const listing = await market.publish(WAREHOUSE);
  const whole = await partOf(listing, null);
  await sign(await partOf(listing, 1000));
  await expect(reserve(whole)).rejects.toThrow('area_exceeds_rest');
  expect(await agreeArea(whole, null)).toMatchObject({ areaM2: 5000, deposit: 1e6 });
  await sign(whole);
  expect((await listingNow(listing)).status).toBe('archived');
});

it('keeps reserved parts from new terms and from the owner’s edit', async () => {
  const listing = await market.publish(WAREHOUSE);
  const [first, second, third] = [await partOf(listing, 3000), await partOf(listing, 3000), await partOf(listing, 500)];
  await reserve(first);
  await reserve(second);
  await expect(reserve(third)).rejects.toThrow('listing_reserved');
  await expect(agreeArea(first, 3001)).rejects.toThrow('area_not_free');
  await expect(agreeArea(first, null)).rejects.toThrow('area_not_free');
  const edit = await market.owner.attempt(api.listings.change, { params: listing, body: { areaM2: 5999 } });
  expect([edit.status, Object.keys(edit.body.fields)]).toEqual([400, ['areaM2']]);

  await agreeArea(first, 2500);
  const { moves } = await readDeal(market.curator, third);
  expect(moves.map(({ task }) => task)).toContain('confirm_appointment');
});

it('takes a signed part out of an edit that is still in review', async () => {
  const listing = await market.publish(WAREHOUSE);
  const part = await partOf(listing, 1500);
  const edited = await market.owner.call(api.listings.change, { params: listing, body: { price: 7_200_000 } });
  await sign(part);
  await expect(market.curator.approve(edited)).rejects.toThrow('409');
  expect(await market.curator.approve(await listingNow(listing))).toMatchObject({
    status: 'published',
    areaM2: 4500,
    priceHistory: [{ price: 4_500_000 }, { price: 5_400_000 }],
  });
});

const Area = fc.option(fc.constantFrom(500, 1000.1, 1999.9, 2000, 3000, 4000, 5500), { freq: 8 });
const Step = fc.record({ deed: fc.constantFrom('go_on', 'go_on', 'go_on', 'wait', 'resize', 'cancel'), areaM2: Area });
const four = <Value>(each: fc.Arbitrary<Value>) => fc.array(each, { minLength: 4, maxLength: 4 });
const Contest = fc.record({ areas: four(Area), rounds: fc.array(four(Step), { minLength: 3, maxLength: 3 }) });

it('never reserves or signs beyond the whole, and refuses no part that fits, whoever wins each race', async () => {
  const { owner, curator } = market;
  const seekers = await Promise.all([1, 2, 3, 4].map(() => market.newPerson()));
  const outcomes = new Set<string>();
  /** In tenths of a square metre, which add up exactly. */
  const sum = (deals: Deal[]) => deals.reduce((all, { terms }) => all + Math.round((terms.areaM2 ?? 6000) * 10), 0);

  const property = fc.asyncProperty(fc.noBias(Contest), async ({ areas, rounds }) => {
    const listing = await market.publish(WAREHOUSE);
    const parts = await Promise.all(areas.map((areaM2, place) => partOf(listing, areaM2, seekers[place])));
    const signings = await Promise.all(parts.map((part) => agreeSigning(part.cast, part)));
    const readAll = () => Promise.all(parts.map((part) => readDeal(owner, part)));

    for (const round of rounds) {
      const replies = (await readAll()).map(async (params, place) => {
        const [{ deed, areaM2 }, seeker] = [round[place]!, seekers[place]!];
        if (deed === 'wait') return undefined;
        if (deed === 'cancel') return seeker.attempt(api.deals.cancel, { params, body: { reason: 'Нет' } });
        if (deed === 'resize') {
          const offer = await seeker.attempt(api.deals.makeOffer, { params, body: { price: 1e6, areaM2 } });
          if (offer.status >= 400) return offer;
          return owner.attempt(api.deals.acceptOffer, { params: { id: params.id, offerId: offer.body.id } });
        }
        return params.isReserved
          ? curator.attempt(api.deals.advance, { params, body: { to: 'signed', note: 'Подписано' } })
          : curator.attempt(api.deals.confirmAppointment, { params: signings[place]!, body: {} });
      });
      for (const reply of await Promise.all(replies)) {
        expect(reply?.status ?? 200).toBeLessThan(500);
        outcomes.add(reply?.body.code);
      }

      const [deals, now] = [await readAll(), await listingNow(listing)];
      const signed = deals.filter(({ stage }) => stage === 'signed');
      const reserved = deals.filter(({ isReserved }) => isReserved);
      const [rest, free] = [60_000 - sum(signed), 60_000 - sum([...signed, ...reserved])];
      expect(free).toBeGreaterThanOrEqual(0);
      expect(now.status).toBe(rest < 5000 ? 'archived' : 'published');
      if (rest >= 5000) expect(now).toMatchObject({ areaM2: rest / 10, price: rest * 100 });
      for (const waiting of deals.filter(({ stage }) => stage === 'documents_check')) {
        const isAsked = waiting.moves.some(({ task }) => task === 'confirm_appointment');
        expect(isAsked).toBe(sum([waiting]) <= free);
      }
      if (reserved.length > 1) outcomes.add('side by side');
      if (signed.length > 1) outcomes.add('several signed');
    }
  });
  const goOn = Array.from({ length: 4 }, () => ({ deed: 'go_on' as const, areaM2: null }));
  const examples = [[{ areas: [2000, 2000, 3000, 3000], rounds: [goOn, goOn, goOn] }]];
  await fc.assert(property, { seed: 20270106, examples, numRuns: 11, endOnFailure: true });

  for (const reached of ['listing_reserved', 'side by side', 'several signed']) expect(outcomes).toContain(reached);
});
