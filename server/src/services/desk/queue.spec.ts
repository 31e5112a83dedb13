import { expect, it } from 'vitest';
import { dealsApi } from '#shared/deals/deals-api';
import { deskApi } from '#shared/desk/desk-api';
import { listingsApi } from '#shared/listings/listings-api';
import { DAY, HOUR, MINUTE } from '#shared/time/durations';
import { marketplace } from '../../../test/marketplace.ts';

it('lists submissions oldest first, a page at a time, without the curator’s own', async () => {
  const { owner, curator, clock } = await marketplace();
  const first = await owner.submitListing({ title: 'first' });
  for (const title of ['second', 'third']) {
    clock.advance(MINUTE);
    await owner.submitListing({ title });
  }
  await owner.draftListing();
  const own = await curator.submitListing();
  await curator.returnListing(first, 'Wrong area');
  clock.advance(MINUTE);
  await owner.call(listingsApi.submit, { params: first });

  const page = await curator.call(deskApi.queue, { query: { limit: 2 } });
  const rest = await curator.call(deskApi.queue, { query: { cursor: page.nextCursor ?? '' } });
  expect([...page.items, ...rest.items].map(({ title, isResubmitted }) => [title, isResubmitted])).toEqual([
    ['second', false],
    ['third', false],
    ['first', true],
  ]);
  expect(await curator.call(deskApi.counts)).toEqual({
    submissions: 3,
    rechecks: 0,
    buildings: 0,
    companies: 0,
    priceRequests: 0,
    deals: 0,
    reports: 0,
  });
  expect((await curator.attempt(deskApi.review, { params: own })).status).toBe(403);
  expect((await curator.attempt(deskApi.take, { params: own })).status).toBe(403);
});

it('marks a submission as taken for 30 minutes, which never blocks a decision', async () => {
  const { owner, curator, newCurator, clock } = await marketplace();
  const colleague = await newCurator('Ольга');
  const params = await owner.submitListing();
  const taker = async () => (await curator.call(deskApi.queue)).items[0]?.takenBy?.id;

  await colleague.call(deskApi.review, { params });
  expect(await taker()).toBeUndefined();
  await colleague.call(deskApi.take, { params });
  clock.advance(29 * MINUTE);
  expect(await curator.call(deskApi.take, { params })).toMatchObject({ takenBy: { name: 'Ольга' } });
  clock.advance(MINUTE);
  expect(await taker()).toBeUndefined();
  await curator.call(deskApi.take, { params });
  expect(await taker()).toBe(curator.id);

  await colleague.returnListing(params, 'Wrong area');
  await owner.call(listingsApi.submit, { params });
  expect(await taker()).toBeUndefined();
});

it('sums up the queue’s age, the time to a decision and deals by stage', async () => {
  const { owner, seeker, curator, clock, travel, publish } = await marketplace();
  await travel('2027-03-01T09:00:00Z');
  await seeker.call(dealsApi.start, { body: { listingId: (await publish()).id } });
  const oldest = await owner.submitListing();
  await travel(8 * DAY);
  const [quick, slow] = [await owner.submitListing(), await owner.submitListing(), await owner.submitListing()];
  clock.advance(HOUR);
  await curator.approve(quick);
  clock.advance(2 * HOUR);
  await curator.returnListing(slow, 'Wrong area');

  const { queue, decisions, deals } = await curator.call(deskApi.overview);
  expect(queue).toMatchObject({ count: 2, oldestSubmittedAt: oldest.submittedAt });
  expect(queue.byAge.map(({ count }) => count)).toEqual([0, 1, 0, 0, 1]);
  expect(decisions).toEqual({ approved: 1, returned: 1, rejected: 0, medianSeconds: 7200, p90Seconds: 10_800 });
  expect(deals.filter(({ count }) => count > 0)).toEqual([{ stage: 'requested', count: 1 }]);
});
