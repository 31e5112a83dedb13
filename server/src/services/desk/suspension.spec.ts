import { expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { dealsApi } from '#shared/deals/deals-api';
import { deskApi } from '#shared/desk/desk-api';
import { listingsApi } from '#shared/listings/listings-api';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import { inTransaction } from '../../shared/work.ts';
import { takeOffMarket } from './suspension.ts';

const market = sharedMarketplace();
const body = { reason: 'Offers premises of other people' };

it('takes a suspended account off the market, refuses its writes and tells it why, until that is lifted', async () => {
  const { curator, guest, seeker } = market;
  const person = await market.newPerson();
  const params = { id: person.id };
  const [published, waiting] = [await market.publish({}, person), await person.submitListing()];
  const asOwner = await seeker.call(dealsApi.start, { body: { listingId: published.id } });
  const asSeeker = await person.call(dealsApi.start, { body: { listingId: (await market.publish()).id } });

  await curator.call(deskApi.suspend, { params, body });
  expect((await person.attempt(accountsApi.me)).status).toBe(401);
  await market.travel(0);
  expect((await guest.attempt(listingsApi.get, { params: published })).status).toBe(404);
  expect(await person.listing(waiting.id)).toMatchObject({ status: 'archived' });
  for (const deal of [asOwner, asSeeker]) {
    expect(await person.call(dealsApi.get, { params: deal })).toMatchObject({ stage: 'cancelled' });
  }
  expect(await person.attempt(listingsApi.relist, { params: published })).toMatchObject({
    status: 403,
    body: { code: 'account_suspended', message: `Your account is suspended: ${body.reason}` },
  });
  expect((await person.call(notificationsApi.list)).items).toContainEqual(
    expect.objectContaining({ kind: 'account_suspended', note: body.reason }),
  );
  expect((await curator.call(deskApi.accounts)).items.map(({ id }) => id)).toContain(person.id);

  const { measures } = await curator.call(deskApi.restore, { params });
  expect(measures.map(({ action }) => action)).toEqual(['restore', 'suspend']);
  expect(await person.call(listingsApi.relist, { params: published })).toMatchObject({ status: 'draft' });
});

async function agencyWithListings() {
  const agency = await market.newPerson();
  for (let count = 0; count < 14; count++) await agency.submitListing();
  const own = market.services.db.selectFrom('listings').where('ownerId', '=', agency.id);
  return { agency, statuses: () => own.select('status').distinct().execute() };
}

it('archives all of an agency’s listings before it answers, each with its history', async () => {
  const { agency, statuses } = await agencyWithListings();
  const published = await market.publish({}, agency);
  await market.curator.call(deskApi.suspend, { params: agency, body });
  expect(await statuses()).toEqual([{ status: 'archived' }]);
  const closings = await market.services.db
    .selectFrom('statusEvents')
    .innerJoin('listings', 'listings.id', 'entityId')
    .select(['entityId', 'from', 'note'])
    .where((row) => row.and({ ownerId: agency.id, to: 'archived' }))
    .execute();
  expect(closings).toHaveLength(15);
  expect(closings).toContainEqual({ entityId: published.id, from: 'published', note: body.reason });
});

it('leaves to a job the listings that the request did not reach', async () => {
  const { agency, statuses } = await agencyWithListings();
  await inTransaction(market.services, (work) => takeOffMarket(work, agency.id, body.reason));
  await market.runJobs();
  expect(await statuses()).toEqual([{ status: 'archived' }]);
});

it('suspends nobody without a reason, and no curator', async () => {
  const { curator, seeker } = market;
  expect((await curator.attempt(deskApi.suspend, { params: seeker, body: { reason: ' ' } })).status).toBe(400);
  expect(await curator.attempt(deskApi.suspend, { params: await market.newCurator(), body })).toMatchObject({
    body: { code: 'curator_not_suspendable' },
  });
});

it('finds an account by its whole address, and ends its sign-ins', async () => {
  const person = await market.newPerson('Анна', 'anna@example.com');
  const find = async (email: string) => (await market.curator.call(deskApi.accounts, { query: { email } })).items;
  expect(await find('anna')).toEqual([]);
  expect(await find(' Anna@Example.com ')).toMatchObject([{ id: person.id }]);

  await market.curator.call(deskApi.endSignIns, { params: person });
  expect((await person.attempt(accountsApi.me)).status).toBe(401);
});
