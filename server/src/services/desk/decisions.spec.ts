import { expect, it } from 'vitest';
import { listingsApi } from '#shared/listings/listings-api';
import { sharedMarketplace } from '../../../test/marketplace.ts';

const market = sharedMarketplace();

it('shows the owner why a listing came back, and keeps the remark in the timeline', async () => {
  const { owner, curator } = market;
  const submitted = await owner.submitListing();
  const params = { id: submitted.id };
  await curator.returnListing(submitted, '  Wrong area ');
  expect(await owner.listing(params.id)).toMatchObject({ status: 'returned', curatorRemark: 'Wrong area' });

  expect(await owner.changeListing(params.id, { areaM2: 90 })).toMatchObject({ status: 'returned' });
  await curator.approve(await owner.call(listingsApi.submit, { params }));
  const { items } = await owner.call(listingsApi.timeline, { params });
  expect(items.map(({ to, note }) => [to, note]).reverse()).toEqual([
    ['draft', null],
    ['in_review', null],
    ['returned', 'Wrong area'],
    ['in_review', null],
    ['published', null],
  ]);
});

it('refuses a remark that is under ten characters once trimmed', async () => {
  const { id, revision } = await market.owner.submitListing();
  const reply = await market.curator.attempt(listingsApi.return, {
    params: { id },
    body: { revision, remark: ' Bad area   ' },
  });
  expect(reply).toMatchObject({ status: 400, body: { fields: { remark: 'At least 10\u00a0characters' } } });
});

it('lets only one of two curators decide', async () => {
  const { id, revision } = await market.owner.submitListing();
  const replies = await Promise.all([
    market.curator.attempt(listingsApi.approve, { params: { id }, body: { revision } }),
    (await market.newCurator()).attempt(listingsApi.return, {
      params: { id },
      body: { revision, remark: 'Wrong area' },
    }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('does not publish a revision that the curator has not seen', async () => {
  const { owner, curator } = market;
  const { id, revision } = await owner.submitListing();
  await owner.call(listingsApi.withdraw, { params: { id } });
  await owner.changeListing(id, { price: 1 });
  await owner.call(listingsApi.submit, { params: { id } });
  const reply = await curator.attempt(listingsApi.approve, { params: { id }, body: { revision } });
  expect(reply).toMatchObject({ status: 409, body: { code: 'stale_revision' } });
  expect(await owner.listing(id)).toMatchObject({ status: 'in_review' });
});

it('keeps the first publication date and a history of approved prices', async () => {
  const { owner, curator, guest } = market;
  const first = await market.publish({ price: 10_000_000 });
  await curator.returnListing(await owner.changeListing(first.id, { price: 1 }), 'Wrong price');
  await owner.changeListing(first.id, { price: 9_000_000 });
  await curator.approve(await owner.call(listingsApi.submit, { params: first }));

  const listing = await guest.listing(first.id);
  expect(listing.publishedAt).toBe(first.publishedAt);
  expect(listing.priceHistory.map(({ price }) => price)).toEqual([10_000_000, 9_000_000]);
});

it('drops only the ticks that rest on an edited fact', async () => {
  const { owner, curator } = market;
  const { id, revision } = await owner.submitListing();
  await curator.call(listingsApi.approve, {
    params: { id },
    body: { revision, checks: ['ownership', 'area_address', 'photos'] },
  });
  const edited = await curator.approve(await owner.changeListing(id, { areaM2: 120, price: 11_000_000 }));
  expect(Object.keys(edited.checks).sort()).toEqual(['ownership', 'photos']);
});

it('keeps each return’s remarks on fields in the timeline', async () => {
  const { owner, curator } = market;
  const params = await owner.draftListing();
  for (const fieldRemarks of [{ areaM2: 'The extract says 600' }, { price: 'Per month, please' }]) {
    const { revision } = await owner.call(listingsApi.submit, { params });
    await curator.call(listingsApi.return, { params, body: { revision, remark: 'See the fields', fieldRemarks } });
  }
  const { items } = await owner.call(listingsApi.timeline, { params });
  expect(items.map(({ fieldRemarks }) => fieldRemarks)).toEqual([
    { price: 'Per month, please' },
    null,
    { areaM2: 'The extract says 600' },
    null,
    null,
  ]);
});
