import { addOnePhoto, button, fillShortForm } from '../listings/form-steps.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 3: a submission shows "In review", and is not in Search', async ({ market, open }) => {
  const [published, submitted] = ['Уже опубликованный склад', 'Склад на проверке'];
  const page = await open('/submissions/new', { as: await market.newPerson() });
  const { id } = await market.publish({ title: published, type: 'warehouse' });
  await fillShortForm(page, submitted);
  await addOnePhoto(page);
  await button(page, 'Submit').click();
  await expect(page.getByRole('heading', { name: 'A curator is checking it' })).toBeVisible();
  const submittedId = page.url().split('/').at(-1) ?? '';

  await page.goto('/account');
  await expect(page.getByRole('link', { name: submitted })).toContainText('In review');

  await page.goto('/search?sort=newest');
  await expect(page.locator(`kv-result-list a[href="/listings/${id}"]`)).toBeVisible();
  await expect(page.locator(`a[href="/listings/${submittedId}"]`)).toHaveCount(0);
});
