import { HOUR, shifted } from '#shared/time/durations';
import { MOSCOW_OFFSET } from '#shared/time/moscow';
import { dealAt, readDeal } from '../../server/test/actors/deals.ts';
import { press, sheet } from '../deals/room-steps.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 10: an appointment 2 hours from now is rejected with the 24-hour rule', async ({
  market,
  open,
}) => {
  const deal = await dealAt(market, 'documents_check');
  const page = await open(`/deals/${deal.id}`, { as: market.seeker });
  const inMoscow = shifted(market.clock.now(), 2 * HOUR + MOSCOW_OFFSET);

  await press(page, 'Propose appointment');
  await sheet(page).getByLabel('Date').fill(inMoscow.slice(0, 10));
  await sheet(page).getByLabel('Time').fill(inMoscow.slice(11, 16));
  await press(page, 'Propose');

  await expect(sheet(page).getByText('The appointment must be at least 24 hours ahead')).toBeVisible();
  await expect(sheet(page).getByLabel('Time')).toHaveValue(inMoscow.slice(11, 16));
  expect((await readDeal(market.seeker, deal)).appointment).toBeNull();
});
