import { dealsApi } from '#shared/deals/deals-api';
import { investmentApi } from '#shared/investment/investment-api';
import { lastDayOfMonths } from '#shared/time/calendar-days';
import { moscowDay } from '#shared/time/moscow';
import { showCard } from '../deals/room-steps.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

const TENANTED = {
  price: 40_000_000,
  areaM2: 120,
  tenantRent: 420_000,
  runningCosts: 20_000,
  cadastralValue: 25_000_000,
  tenantIndexationPct: 5,
};

test('an investor works out the highest price worth paying, saves it and offers it', async ({ market, open }) => {
  const { id } = await market.publish(TENANTED);
  const page = await open(`/calculator?listing=${id}`, { as: await market.newPerson() });
  await page.getByRole('button', { name: 'With tax and loan' }).click();
  await expect(page.getByLabel('Expected monthly rent')).toHaveValue(/420\s000/);
  await expect(page.getByText('Enter the deposit rate')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Cumulative cash flow' })).toBeInViewport({ ratio: 1 });

  await page.getByLabel('Deposit rate').fill('10');
  await expect(page.getByText('Beats a deposit')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Offer' })).toContainText('40 000 000 ₽');

  await page.getByLabel('Rent growth').fill('0');
  await expect(page.locator('kv-running-result')).toBeInViewport({ ratio: 1 });
  await expect(page.locator('kv-running-result')).toContainText('12.0%');
  await page.getByLabel('Horizon').fill('1');
  await page.getByLabel('Deposit rate').fill('28');
  // (4,800,000 of net rent + 40,000,000 of resale) / 1.28
  await expect(page.getByText('unless the price falls to')).toContainText('35 000 000 ₽');
  await page.getByRole('button', { name: 'Year by year' }).click();
  await expect(page.getByRole('region', { name: 'Year by year' })).toContainText('44 800 000 ₽');
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'To Excel' }).click();
  expect((await download).suggestedFilename()).toBe('kvadrat-scenario.xlsx');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Scenario saved')).toBeVisible();

  await page.getByRole('button', { name: 'Offer' }).click();
  await expect(page.locator('ion-modal').getByLabel('Price')).toHaveValue(/35\s000\s000/);
  expect((await market.owner.call(dealsApi.mine)).items).toEqual([]);
  await page.getByRole('button', { name: 'Send the offer' }).click();
  await showCard(page, 'Offer');
  await expect(page.getByRole('heading', { name: /Offer: 35\s000\s000/ })).toBeVisible();
});

test('an investor sees who the tenant is, and what the end of the lease costs', async ({ market, open }) => {
  const tenantLeaseEnd = lastDayOfMonths(moscowDay(new Date()), 15);
  const tenant = {
    tenantName: 'ООО «Аптека 36»',
    tenantInn: '7719402047',
    tenantMayLeave: true,
    tenantNoticeMonths: 6,
  };
  const { id } = await market.publish({ ...TENANTED, ...tenant, tenantLeaseEnd });
  const page = await open(`/listings/${id}`);
  await expect(page.locator('kv-income-card')).toContainText(/Аптека 36.*7719402047.*Notice to leave\s*6\smonths/s);

  await page.goto(`/calculator?listing=${id}`);
  await page.getByRole('button', { name: 'With tax and loan' }).click();
  await expect(page.getByLabel('Lease ends in')).toHaveValue('15');
  await page.getByLabel('Then empty').fill('4');
  await page.getByLabel('Next tenant’s rent').fill('300000');
  await page.getByLabel('Tax regime').selectOption({ label: 'Personal income tax, 13–22%' });
  await screenshot(page, 'calculator-reletting');
  await page.getByRole('button', { name: 'Year by year' }).click();
  // Three months at 441,000 and five at 300,000; 312,000 of tax on the first 2,400,000 and 15% on the rest.
  const year = page.getByRole('region', { name: 'Year by year' }).getByRole('row', { name: '2 Lease ends' });
  await expect(year).toContainText('2 823 000 ₽');
  await expect(year).toContainText('375 450 ₽');
  await screenshot(page, 'calculator-lease-end');
});

test('Save leads to a wrong field that is out of sight, and a rent offer has no calculator', async ({
  market,
  open,
}) => {
  const page = await open(`/calculator?listing=${(await market.publish(TENANTED)).id}`);
  await page.getByRole('button', { name: 'With tax and loan' }).click();
  await page.getByLabel('Loan', { exact: true }).fill('1000000');
  await page.getByLabel('Expected monthly rent').fill('300000');
  await page.getByRole('button', { name: /^Use 420/ }).click();
  await expect(page.getByLabel('Expected monthly rent')).toHaveValue(/420\s000/);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Loan term')).toBeFocused();

  await page.goto(`/calculator?listing=${(await market.publish({ dealKind: 'rent', price: 90_000 })).id}`);
  await expect(page.getByText('The calculator is for purchases')).toBeVisible();
});

test('saved scenarios are compared, reopened, changed and deleted', async ({ market, open }) => {
  const investor = await market.newPerson();
  const { id: listingId } = await market.publish();
  const basic = { listingId, price: 10_000_000, monthlyCosts: 0, oneTimeCosts: 0, vacancyPct: 0, years: 10 };
  await investor.call(investmentApi.save, { body: { ...basic, name: 'Cautious', monthlyRent: 100_000 } });
  await investor.call(investmentApi.save, { body: { ...basic, name: 'Bold', monthlyRent: 150_000 } });

  const page = await open('/scenarios', { as: investor });
  for (const name of ['Cautious', 'Bold']) await page.getByRole('checkbox', { name }).check();
  await screenshot(page, 'scenarios');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Compare' }).click();
  await expect(page.getByRole('row', { name: /^IRR/ }).getByRole('cell')).toHaveText(['12.0%', '18.0% (best)']);
  await screenshot(page, 'compare-scenarios');
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Bold' }).click();
  await page.getByLabel('Scenario name').fill('Hopeful');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Update' }).click();
  await expect(page.getByText('Scenario saved')).toBeVisible();
  await page.goto('/scenarios');
  await page.getByRole('button', { name: 'Delete: Cautious' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Compare: Hopeful');
});

test('favourites are compared, and a rent is never called cheaper than a sale', async ({ market, open }) => {
  const [sale, dearer, rent] = [
    await market.publish({ powerKw: 15 }),
    await market.publish({ price: 12_000_000, powerKw: 35 }),
    await market.publish({ dealKind: 'rent', price: 90_000 }),
  ];
  const page = await open(`/compare?listings=${sale.id},${dearer.id}`);
  const cells = (name: RegExp) => page.getByRole('row', { name }).getByRole('cell');
  await expect(cells(/^Price(?! per)/)).toHaveText(['10 000 000 ₽ (best)', '12 000 000 ₽']);
  await expect(cells(/^All included/)).toHaveText(['from 10 000 000 ₽', 'from 12 000 000 ₽']);
  await expect(cells(/^All included/).last()).toBeInViewport({ ratio: 1 });
  await screenshot(page, 'compare-listings');

  await page.goto(`/compare?listings=${sale.id},${dearer.id},${rent.id}`);
  await expect(cells(/^Price(?! per)/)).toHaveText(['10 000 000 ₽', '12 000 000 ₽', '90 000 ₽ per month']);
  await expect(cells(/^Power/)).toHaveText(['15 kW', '35 kW (best)', 'not stated']);
  await page.setViewportSize({ width: 390, height: 440 });
  await page.getByText('The best value in a row').scrollIntoViewIfNeeded();
  await expect(cells(/^Price/).first()).not.toBeInViewport();
  await expect(page.getByRole('columnheader').first().getByText(sale.title)).toBeInViewport({ ratio: 1 });
});

test('the market position links to the listings around this one, wherever the reader is', async ({ market, open }) => {
  const alike = { type: 'retail', areaM2: 7000 } as const;
  const publishInOmsk = () => market.publish({ ...alike, city: 'Омск', lat: 54.99, lon: 73.37 });
  const { id } = await publishInOmsk();
  for (let count = 0; count < 5; count++) await publishInOmsk();
  await market.publish(alike);
  // 63 km off: beyond the widest circle, yet in the box around it.
  await market.publish({ ...alike, city: 'Омск', lat: 55.39, lon: 74.07 });

  const page = await open(`/listings/${id}`, { position: { lat: 55.75, lon: 37.61 } });
  await page.getByRole('link', { name: /^5\ssimilar listings/ }).click();
  await expect(page.getByRole('region', { name: 'Results' }).getByRole('status').first()).toHaveText(/^\s*5\slistings/);
});
