import { agreeSigning, dealAt } from '../../server/test/actors/deals.ts';
import { expectStage, press } from '../deals/room-steps.ts';
import { test } from '../support/test.ts';

test('Acceptance check 11: the curator confirms, and both devices show appointment_set', async ({ market, open }) => {
  const deal = await dealAt(market, 'documents_check');
  await agreeSigning(market, deal);
  const seeker = await open(`/deals/${deal.id}`, { as: market.seeker });
  const owner = await open(`/deals/${deal.id}`, { as: market.owner });
  const curator = await open(`/deals/${deal.id}`, { as: market.curator, wide: true });
  await expectStage('Documents check', seeker, owner);

  await press(curator, 'Confirm');

  await expectStage('Appointment set', seeker, owner, curator);
});
