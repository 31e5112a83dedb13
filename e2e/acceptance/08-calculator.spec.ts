import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

test('Acceptance check 8: the calculator gives the yields, payback and profit', async ({ market, open }) => {
  const { id } = await market.publish({ dealKind: 'sale', price: 10_000_000, areaM2: 100 });
  const page = await open(`/listings/${id}`);
  await page.getByRole('link', { name: 'Calculator' }).click();
  await expect(page.getByRole('textbox', { name: 'Price', exact: true })).toHaveValue(/10\s000\s000/);
  await expect(page.locator('kv-calculator-page')).toContainText('Area 100 m²');

  await page.getByLabel('Expected monthly rent').fill('120 000');
  await page.getByLabel('Monthly expenses').fill('20 000');
  await page.getByLabel('One-time costs').fill('0');
  await page.getByLabel('Vacancy').fill('0');
  await page.getByLabel('Horizon').fill('10');
  const results = page.getByRole('region', { name: 'Results' });
  await expect(results.getByRole('term')).toHaveText([
    'Gross yield',
    'Net yield',
    'Payback',
    'Annual net income',
    'Total profit',
  ]);
  await expect(results.getByRole('definition')).toHaveText([
    '14.4%',
    '12.0%',
    '8.3 years',
    '1 200 000 ₽',
    '12 000 000 ₽',
  ]);
  await screenshot(page, 'calculator-basic');
  await expectAccessible(page);

  await page.getByLabel('Monthly expenses').fill('120000');
  await expect(results).toContainText('Does not pay back');
  await page.getByLabel('Vacancy').fill('101');
  await expect(page.getByText('At most 100')).toBeVisible();
  await expect(results.getByRole('definition').first()).toHaveText('—');
});
