import { expect, it } from 'vitest';
import { deskApi } from '#shared/desk/desk-api';
import { listingsApi } from '#shared/listings/listings-api';
import { trustApi } from '#shared/trust/trust-api';
import { sharedMarketplace } from '../../../test/marketplace.ts';

const market = sharedMarketplace();

function report(params: { id: string }) {
  return market.seeker.call(trustApi.reportListing, { params, body: { reason: 'unavailable' } });
}

async function listed(id: string, status?: 'resolved', curator = market.curator) {
  return (await curator.call(deskApi.reports, { query: { status } })).items.find((item) => item.id === id);
}

it('lists a report until one curator resolves it', async () => {
  const { id } = await report(await market.publish({ title: 'Склад' }));
  expect(await listed(id)).toMatchObject({ listingTitle: 'Склад', reporterName: 'Покупатель', status: 'open' });

  const request = { params: { id }, body: { status: 'resolved', resolution: 'Archived' } } as const;
  await market.curator.call(deskApi.resolveReport, request);
  expect(await (await market.newCurator()).attempt(deskApi.resolveReport, request)).toMatchObject({
    status: 409,
    body: { message: 'The report was already resolved by curator Куратор' },
  });
  expect(await listed(id)).toBeUndefined();
  expect(await listed(id, 'resolved')).toMatchObject({ resolution: 'Archived' });
});

it('hides a report from the curator whom it is about', async () => {
  const accused = await market.newCurator();
  const params = await report(await market.publish({}, accused));
  expect(await listed(params.id, undefined, accused)).toBeUndefined();
  expect((await accused.attempt(deskApi.resolveReport, { params, body: { status: 'dismissed' } })).status).toBe(404);
});

it('does not show a reported listing once it is a draft again', async () => {
  const params = await market.publish();
  const { id } = await report(params);
  await market.owner.archiveListing(params.id);
  await market.owner.call(listingsApi.relist, { params });
  expect(await listed(id)).toMatchObject({ listingTitle: null });
});

it('reopens a dismissed report, unless its author has reported the same again', async () => {
  const { curator } = market;
  const listing = await market.publish();
  const params = await report(listing);
  const dismiss = () => curator.call(deskApi.resolveReport, { params, body: { status: 'dismissed' } });
  await dismiss();
  await curator.call(deskApi.reopenReport, { params });
  expect(await listed(params.id)).toMatchObject({ status: 'open', resolvedAt: null });

  await dismiss();
  await report(listing);
  expect(await curator.attempt(deskApi.reopenReport, { params })).toMatchObject({
    status: 409,
    body: { code: 'reported_again' },
  });
});

it('resolves all of a listing’s reports when a curator archives it, and none when its owner does', async () => {
  const [removed, withdrawn] = [await market.publish(), await market.publish()];
  const another = await market.newPerson();
  const reports = [
    await report(removed),
    await another.call(trustApi.reportListing, { params: removed, body: { reason: 'fraud' } }),
  ];
  const stillOpen = await report(withdrawn);
  await market.curator.archiveListing(removed.id, 'Already sold');
  await market.owner.archiveListing(withdrawn.id);

  for (const { id } of reports) expect(await listed(id, 'resolved')).toMatchObject({ resolution: 'Already sold' });
  expect(await listed(stillOpen.id)).toMatchObject({ status: 'open' });
});
