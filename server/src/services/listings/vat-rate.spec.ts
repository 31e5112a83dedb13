import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { dealsApi } from '#shared/deals/deals-api';
import { vatLine } from '#shared/deals/vat-line';
import { listingsApi } from '#shared/listings/listings-api';
import { searchApi } from '#shared/search/search-api';
import { readDeal, startDeal } from '../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import { vatRate } from '../../shared/database/migrations/16-vat-rate.ts';
import { contracts } from '../../shared/database/migrations/34-contracts.ts';

const market = sharedMarketplace();
const RENT = { dealKind: 'rent', price: 300_000, runningCosts: 37_500, vat: 'added' } as const;

it('finds a listing by its all-in price at the owner’s rate, and adds that rate to an offer', async () => {
  const listing = await market.publish({ ...RENT, vatPct: 5 });
  const query = { allInPriceFrom: 354_375, allInPriceTo: 354_375 };
  expect((await market.seeker.call(searchApi.list, { query })).items).toMatchObject([{ id: listing.id }]);

  const deal = await startDeal(market.seeker, listing);
  expect(vatLine(deal.listing, 280_000, 'en')).toMatch(/^With 5% VAT on top: 294\s000\s₽ per month$/);
});

it('keeps the rate through an edit that does not name it, and drops it with the VAT', async () => {
  const params = await market.owner.call(listingsApi.create, { body: { ...RENT, vatPct: 7 } });
  const change = (body: object) => market.owner.call(listingsApi.change, { params, body });
  expect(await change({ price: 100_000, runningCosts: 0 })).toMatchObject({ vatPct: 7, allInPrice: 107_000 });
  expect(await change({ vat: 'none' })).toMatchObject({ vatPct: null, allInPrice: 100_000 });
});

it('opens the deals and repeats the replies that were stored before listings had a rate', async () => {
  const once = (key: string) => ({ headers: { 'idempotency-key': key.repeat(32) } });
  const listing = await market.publish(RENT);
  const create = () => market.owner.call(listingsApi.create, { body: RENT, ...once('a') });
  const start = () => market.seeker.call(dealsApi.start, { body: { listingId: listing.id }, ...once('b') });
  const [draft, deal] = [await create(), await start()];

  for (const statement of [
    `update listing_revisions set facts = facts - 'vatPct'`,
    `update deals set listing = listing - 'vatPct'`,
    `update idempotency_keys set reply = (reply - 'vatPct') #- '{listing,vatPct}'`,
    ...[...vatRate, ...contracts].filter((each) => each.startsWith('update')),
  ])
    await sql.raw(statement).execute(market.services.db);

  expect([await create(), await start()]).toEqual([draft, deal]);
  const read = await readDeal(market.seeker, deal);
  expect([read.listing.vatPct, read.listingChanges]).toEqual([null, {}]);
});
