import { button, field, shown } from '../listings/form-steps.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

test('Acceptance check 4: a returned listing shows its remark, and can be resubmitted', async ({ market, open }) => {
  const { id } = await market.owner.submitListing({ title: 'Склад с ошибкой в площади', areaM2: 6000 });
  const owner = await open(`/submissions/${id}`, { as: market.owner });
  const status = owner.locator('kv-status-chip').filter({ visible: true });
  await expect(status).toHaveText('In review');

  const curator = await open(`/curator/submissions/${id}`, { as: market.curator });
  await button(curator, 'Return').click();
  await field(curator, 'Remark').fill('Wrong area');
  await button(curator, 'Send back').click();

  await expect(status).toHaveText('Returned');
  await expect(shown(owner, 'Wrong area')).toBeVisible();
  await expectAccessible(owner);
  await screenshot(owner, 'status-returned');
  await owner.getByRole('link', { name: 'Edit' }).click();
  await field(owner, 'Area').fill('600');
  await button(owner, 'Submit').click();

  await expect(status).toHaveText('In review');
  await expect(owner.getByRole('list', { name: 'Timeline' })).toContainText('Wrong area');
  expect(await market.owner.listing(id)).toMatchObject({ status: 'in_review', areaM2: 600 });
});
