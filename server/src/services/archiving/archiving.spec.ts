import { expect, it } from 'vitest';
import { listingsApi } from '#shared/listings/listings-api';
import { readDeal, startDeal } from '../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';

const market = sharedMarketplace();

function archiveAsSeen({ id, revision, status }, by = market.curator) {
  return by.attempt(listingsApi.archive, { params: { id }, body: { reason: 'A duplicate', revision, status } });
}

it('does not archive a submission that a colleague has published meanwhile, nor cancel its deal', async () => {
  const seen = await market.owner.submitListing();
  const published = await (await market.newCurator('Olga')).approve(seen);
  const deal = await startDeal(market.seeker, published);

  expect(await archiveAsSeen(seen)).toMatchObject({
    status: 409,
    body: { message: 'The listing was already published by curator Olga' },
  });
  expect(await readDeal(market.seeker, deal)).toMatchObject({ stage: 'requested' });
  expect(await archiveAsSeen(published)).toMatchObject({ status: 200, body: { status: 'archived' } });
});

it('does not archive a submission that its owner has withdrawn, or replaced with a new version', async () => {
  const { owner } = market;
  const seen = await owner.submitListing();
  const draft = await owner.call(listingsApi.withdraw, { params: seen });
  expect(await archiveAsSeen(seen)).toMatchObject({ status: 409, body: { code: 'wrong_state' } });
  expect(await archiveAsSeen(draft)).toMatchObject({ status: 404 });
  expect(await archiveAsSeen(seen, market.seeker)).toMatchObject({ status: 404 });

  await owner.changeListing(seen.id, { price: 1 });
  expect((await archiveAsSeen(draft, owner)).body.message).toMatch(/^The listing has changed/);
  await owner.call(listingsApi.submit, { params: seen });
  expect(await archiveAsSeen(seen)).toMatchObject({ status: 409, body: { code: 'stale_revision' } });
  expect(await owner.listing(seen.id)).toMatchObject({ status: 'in_review' });
});

it.each(['returned', 'withdrawn'])('lets the owner archive a %s listing, which ends its deals', async (how) => {
  const { owner, seeker, curator } = market;
  const params = await market.publish();
  const deal = await startDeal(seeker, params);
  const edited = await owner.changeListing(params.id, { price: 1 });
  await (how === 'returned'
    ? curator.returnListing(edited, 'Wrong price')
    : owner.call(listingsApi.withdraw, { params }));

  expect((await owner.listing(params.id)).actions).toEqual(['submit', 'archive', 'edit']);
  expect(await owner.archiveListing(params.id)).toMatchObject({ status: 'archived', actions: ['relist'] });
  expect(await readDeal(seeker, deal)).toMatchObject({ stage: 'cancelled', cancelCause: 'listing_archived' });
});
