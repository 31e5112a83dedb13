import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { dealsApi } from '#shared/deals/deals-api';
import { listingsApi } from '#shared/listings/listings-api';
import { DAY, HOUR } from '#shared/time/durations';
import { trustApi } from '#shared/trust/trust-api';
import { sharedMarketplace } from '../../../test/marketplace.ts';

const market = sharedMarketplace();

async function pass(...spans: number[]) {
  for (const span of spans) {
    await market.travel(span);
    await market.runScheduled('chase-confirmations');
  }
}

async function noticesAbout({ id }: { id: string }) {
  const rows = await market.services.db
    .selectFrom('notifications')
    .select('kind')
    .where('listingId', '=', id)
    .execute();
  const count = (kind: string) => rows.filter((row) => row.kind === kind).length;
  return { reminders: count('listing_confirmation_due'), expiries: count('listing_expired') };
}

const statusOf = async ({ id }: { id: string }) => (await market.owner.listing(id)).status;

it('reminds at 30 and 37 days, archives at 51, and lets the owner relist', async () => {
  const listing = await market.publish();
  await pass(30 * DAY - HOUR);
  expect(await noticesAbout(listing)).toEqual({ reminders: 0, expiries: 0 });
  await pass(HOUR, 7 * DAY - HOUR);
  expect(await noticesAbout(listing)).toEqual({ reminders: 1, expiries: 0 });
  await pass(HOUR, 14 * DAY - HOUR);
  expect(await noticesAbout(listing)).toEqual({ reminders: 2, expiries: 0 });
  expect(await statusOf(listing)).toBe('published');
  await pass(HOUR);
  expect(await noticesAbout(listing)).toEqual({ reminders: 2, expiries: 1 });
  expect(await statusOf(listing)).toBe('archived');

  await market.owner.call(listingsApi.relist, { params: listing });
  await market.curator.approve(await market.owner.call(listingsApi.submit, { params: listing }));
  await pass(29 * DAY);
  expect(await noticesAbout(listing)).toEqual({ reminders: 2, expiries: 1 });
});

it('starts over after a confirmation', async () => {
  const listing = await market.publish();
  await pass(30 * DAY, 7 * DAY, 13 * DAY);
  await market.owner.call(trustApi.confirm, { params: listing });
  await pass(2 * DAY, 28 * DAY);
  expect(await statusOf(listing)).toBe('published');
  expect((await noticesAbout(listing)).reminders).toBe(3);
});

it('still gives both reminders and their days after the server was down for months', async () => {
  const listing = await market.publish();
  await pass(200 * DAY, HOUR, HOUR);
  expect(await noticesAbout(listing)).toEqual({ reminders: 1, expiries: 0 });
});

it('spares a sample for good, and a listing while its deal is open', async () => {
  const [sample, listing] = [await market.publish(), await market.publish()];
  await market.services.db.updateTable('listings').set({ isSample: true }).where('id', '=', sample.id).execute();
  const deal = await market.seeker.call(dealsApi.start, { body: { listingId: listing.id } });
  await pass(30 * DAY, 7 * DAY, 14 * DAY);
  expect(await statusOf(listing)).toBe('published');

  await market.seeker.call(dealsApi.cancel, { params: deal, body: { reason: 'Нашли другое помещение' } });
  await pass(HOUR);
  expect([await statusOf(sample), await statusOf(listing)]).toEqual(['published', 'archived']);
  expect(await noticesAbout(sample)).toEqual({ reminders: 0, expiries: 0 });
});

it('reaches every listing when more than a batch fell due at the same instant', async () => {
  const { id } = await market.publish();
  const { db } = market.services;
  await sql`insert into listings
    select (jsonb_populate_record(listings, jsonb_build_object('id', gen_random_uuid(), 'title', 'Копия'))).*
    from listings, generate_series(1, 450) where id = ${id}`.execute(db);
  await pass(30 * DAY);
  const reminded = db.selectFrom('listings').innerJoin('confirmationReminders', 'listingId', 'id').select('id');
  expect(await reminded.where('title', '=', 'Копия').execute()).toHaveLength(450);
});
