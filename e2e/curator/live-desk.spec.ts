import { button } from '../listings/form-steps.ts';
import { expect, test } from '../support/test.ts';

test('the desk catches up with what happened while its event stream was down', async ({ market, open }) => {
  const { id } = await market.owner.submitListing({ title: 'Before the break' });
  const page = await open(`/curator?open=${id}`, {
    as: market.curator,
    wide: true,
    prepare: (device) => device.route('**/api/events', (route) => route.fulfill({ status: 503 })),
  });
  await expect(page.getByRole('link', { name: /Before the break/ })).toBeVisible();
  await expect(button(page, 'Approve')).toBeEnabled();

  await market.owner.submitListing({ title: 'During the break' });
  await market.owner.archiveListing(id);
  await page.context().unroute('**/api/events');
  await expect(page.getByRole('link', { name: /During the break/ })).toBeVisible({ timeout: 20_000 });
  await expect(button(page, 'Approve')).toHaveCount(0);
});
