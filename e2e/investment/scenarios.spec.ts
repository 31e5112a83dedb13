import { investmentApi } from '#shared/investment/investment-api';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

const BASIC = { price: 10_000_000, monthlyRent: 100_000, monthlyCosts: 0, oneTimeCosts: 0, vacancyPct: 0, years: 10 };

test('an investor counts VAT and the commission, tries the walk-away price, and keeps both scenarios', async ({
  market,
  open,
}) => {
  const investor = await market.newPerson();
  const { id } = await market.publish({ price: 40_100_000, vat: 'added', commission: 1_000_000, tenantRent: 380_000 });
  const page = await open(`/calculator?listing=${id}`, { as: investor });
  const results = page.getByRole('region', { name: 'Results' });
  await expect(page.getByLabel('One-time costs', { exact: true })).toHaveValue(/^9\s822\s000$/);
  await expect(results).toContainText('10.9 years');
  await expectAccessible(page);
  await screenshot(page, 'calculator-known-costs');
  await page.getByRole('checkbox', { name: /^VAT, 22%.*8\s822\s000/ }).uncheck();
  await page.getByRole('checkbox', { name: /^Commission/ }).uncheck();
  await expect(results).toContainText('8.8 years');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Scenario saved')).toBeVisible();

  await page.getByRole('button', { name: 'With tax and loan' }).click();
  await page.getByLabel('Horizon').fill('1');
  await page.getByLabel('Deposit rate').fill('16');
  await expect(results).not.toContainText('after tax');
  // (4,560,000 of rent + 40,100,000 of resale) / 1.16
  await expect(page.getByText('unless the price falls to')).toContainText('38 500 000 ₽');
  await page.getByLabel('Price', { exact: true }).fill('38 500 000');
  await expect(results).toContainText(/NPV at the deposit rate\s*0\s₽/);
  await expect(page.getByText('Beats a deposit')).toContainText('38 500 000 ₽');

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Save as new' }).click();
  const prices = async () => (await investor.call(investmentApi.list)).items.map(({ price }) => price).sort();
  await expect.poll(prices).toEqual([38_500_000, 40_100_000]);
});

test('scenarios of a listing that has gone say so, are compared in full, and are updated past a hidden loan', async ({
  market,
  open,
}) => {
  const investor = await market.newPerson();
  const { id: listingId } = await market.publish();
  const save = (given: object) => investor.call(investmentApi.save, { body: { ...BASIC, listingId, ...given } });
  const params = await save({ name: 'Borrowed', loanAmount: 8_000_000, loanYears: 10 });
  await save({ name: 'Cautious', vacancyPct: 10, monthlyCosts: 5000, oneTimeCosts: 200_000 });
  await market.owner.changeListing(listingId, { title: 'Ещё не проверено' });

  const page = await open('/scenarios', { as: investor });
  await expect(page.getByText('The listing is no longer available')).toHaveCount(2);
  for (const name of ['Borrowed', 'Cautious']) await page.getByRole('checkbox', { name }).check();
  await page.getByRole('link', { name: 'Compare' }).click();
  for (const [name, cells] of Object.entries({
    Listing: ['No longer available', 'No longer available'],
    Vacancy: ['0.0%', '10.0%'],
    'Monthly expenses': ['0 ₽ (best)', '5 000 ₽'],
    'One-time costs': ['0 ₽ (best)', '200 000 ₽'],
    'Annual net income': ['1 200 000 ₽ (best)', '1 020 000 ₽'],
    'Total profit': ['12 000 000 ₽ (best)', '10 000 000 ₽'],
  }))
    await expect(page.getByRole('row', { name: new RegExp(`^${name}`) }).getByRole('cell')).toHaveText(cells);

  await page.getByRole('link', { name: 'Borrowed' }).click();
  await expect(page.locator('kv-calculator-page')).toContainText('The listing is no longer available');
  await page.getByRole('button', { name: 'Basic' }).click();
  await expect(page.getByLabel('Loan', { exact: true })).toBeHidden();
  await page.getByLabel('Price', { exact: true }).fill('7 000 000');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('lowers the loan to')).toContainText('7 000 000 ₽');
  await screenshot(page, 'calculator-save-choice');
  await page.getByRole('button', { name: 'Update' }).click();
  await expect(page.getByText('Scenario saved')).toBeVisible();
  expect(await investor.call(investmentApi.get, { params })).toMatchObject({
    price: 7_000_000,
    loanAmount: 7_000_000,
    loanYears: 10,
  });
});
