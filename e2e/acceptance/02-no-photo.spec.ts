import { button, fillShortForm } from '../listings/form-steps.ts';
import { expect, expectAccessible, test } from '../support/test.ts';

test('Acceptance check 2: a warehouse with no photos cannot be submitted', async ({ market, open }) => {
  const owner = await market.newPerson();
  const page = await open('/submissions/new', { as: owner });
  await fillShortForm(page, 'Склад без фотографий');
  await button(page, 'Submit').click();

  await expect(page.getByText('Add at least one photo')).toBeInViewport();
  await expect(page).toHaveURL(/\/submissions\/new\/[\w-]+$/);
  await expectAccessible(page);
  const listings = market.services.db.selectFrom('listings').select('id').where('ownerId', '=', owner.id);
  expect(await listings.execute()).toEqual([]);
});
