import { dealsApi } from '#shared/deals/deals-api';
import { expectStage, press } from '../deals/room-steps.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 9: Start deal twice makes one deal, and the second tap opens it', async ({ market, open }) => {
  const listing = await market.publish();
  const page = await open(`/listings/${listing.id}`, { as: market.seeker });

  await press(page, 'Start deal');
  await expectStage('Requested', page);
  const room = page.url();
  await press(page, 'Back');
  await press(page, 'Start deal');
  await expect(page).toHaveURL(room);
  await expectStage('Requested', page);

  const { items } = await market.seeker.call(dealsApi.mine, { query: { listingId: listing.id } });
  expect(items).toMatchObject([{ id: room.split('/').at(-1), stage: 'requested' }]);
});
