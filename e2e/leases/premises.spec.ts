import { leasesApi } from '#shared/leases/leases-api';
import { addDays, lastDayOfMonths } from '#shared/time/calendar-days';
import { DAY } from '#shared/time/durations';
import { moscowDay } from '#shared/time/moscow';
import { advance, dealAt } from '../../server/test/actors/deals.ts';
import { addLease, signLease, TWO_YEARS } from '../../server/test/actors/leases.ts';
import { press, pressInSheet, sheet, write } from '../deals/room-steps.ts';
import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';

/** Taken once, since midnight may come during a test. */
const TODAY = moscowDay(new Date());
const daysAhead = (days: number) => addDays(TODAY, days);

test('the sides of a signed rent talk, renew, end early and offer the premises again', async ({ market, open }) => {
  test.slow();
  await market.travel(-350 * DAY);
  const lease = await signLease(market, { ...TWO_YEARS, startDate: daysAhead(-345) });
  await advance(market.curator, { id: lease.dealId ?? '' }, 'completed');
  await market.travel(350 * DAY);
  await addLease(market.owner, { startDate: daysAhead(-100), endDate: daysAhead(1500) });
  const tenant = await open(`/deals/${lease.dealId}`, { as: market.seeker });
  const owner = await open('/account', { as: market.owner, language: 'ru' });

  await test.step('the owner finds the rent roll and the letter', async () => {
    await write(tenant, 'Хотим остаться');
    await screenshot(tenant, 'lease-thread');
    await owner.getByRole('link', { name: 'Мои помещения' }).click();
    await expect(owner.locator('kv-rent-roll-card')).toContainText(/700\s000.*2\sдоговора/);
    await expectAccessible(owner);
    await screenshot(owner, 'premises');
    await owner.getByRole('link', { name: /Офис у метро.*Индексация через/ }).click();
    await expect(owner.getByRole('link', { name: 'Переписка и документы 1' })).toBeVisible();
    await expectAccessible(owner);
    await expectFits(owner);
    await screenshot(owner, 'lease');
    const download = owner.waitForEvent('download');
    await press(owner, 'Скачать письмо');
    expect((await download).suggestedFilename()).toMatch(/\.docx$/);
  });

  await test.step('a renewal starts from the present terms', async () => {
    await press(tenant, 'Open the lease: schedule and dates');
    await press(tenant, 'Renew');
    await expect(sheet(tenant).getByLabel('Rent in the first year')).toHaveValue(/^321\s000$/);
    await sheet(tenant).getByLabel('Rent in the first year').fill('330000');
    await sheet(tenant).getByLabel(/^Term/).fill('12');
    await pressInSheet(tenant, 'Propose');
    await expect(owner.locator('kv-proposal-card')).toContainText(/321\s000.*330\s000/);
    const desktop = await open(`/premises/${lease.id}`, { as: market.owner, language: 'ru', wide: true, dark: true });
    await expect(desktop.locator('kv-proposal-card')).toBeVisible();
    await expectAccessible(desktop);
    await screenshot(desktop, 'lease-proposal');
    await press(owner, 'Принять');
    await expect(tenant.locator('kv-schedule-card')).toContainText(/10\s812\s000/);
  });

  await press(tenant, 'Record an early end');
  await sheet(tenant).getByLabel('Last day').fill(daysAhead(90));
  await pressInSheet(tenant, 'Save');
  await expect(owner.getByRole('heading', { name: /Досрочное окончание:/ })).toBeVisible();
  await press(owner, 'Сдать снова');
  await expect(owner).toHaveURL(/\/submissions\//);
  const listing = await market.owner.listing(owner.url().split('/').at(-1) ?? '');
  expect(listing).toMatchObject({ status: 'in_review', availableFrom: daysAhead(91) });
});

test('a tenant with no deal adds a lease made elsewhere, and deletes it', async ({ market, open }) => {
  const page = await open('/account', { as: market.seeker });
  await expect(page.getByRole('link', { name: 'Add a lease that you already have' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'My premises' })).toHaveCount(0);
  await page.getByRole('link', { name: 'Add a lease that you already have' }).click();
  await press(page, 'Add a lease');
  await sheet(page).getByRole('group', { name: 'I am the' }).getByText('Tenant').click();
  await sheet(page).getByLabel('Premises').fill('Мастерская');
  await sheet(page).getByLabel('Rent in the first year').fill('90000');
  await sheet(page).getByLabel('Start date').fill('2031-03-01');
  await sheet(page).getByLabel(/^Term/).fill('12');
  await expect(sheet(page).getByLabel('Last day')).toHaveValue('2032-02-29');
  await expectAccessible(page);
  await screenshot(page, 'add-lease');
  await pressInSheet(page, 'Save');
  await expect(page.locator('kv-schedule-card')).toContainText(/1\s080\s000/);
  await press(page, 'Delete the lease');
  await pressInSheet(page, 'Delete the lease');
  await expect(page.getByText('No leases yet')).toBeVisible();
});

test('a buyer gives the tenant’s real first day, and keeps the last day and today’s rent', async ({ market, open }) => {
  const tenantLeaseEnd = lastDayOfMonths(daysAhead(0), 15);
  const deal = await dealAt(market, 'signed', { tenantRent: 121_000, tenantIndexationPct: 10, tenantLeaseEnd });
  const { id } = await market.seeker.call(leasesApi.ofDeal, { params: deal });
  const page = await open(`/premises/${id}`, { as: market.seeker });
  await press(page, 'Check the terms');
  await sheet(page).getByLabel('Start date').fill(daysAhead(-900));
  await expect(sheet(page).getByLabel('Last day')).toHaveValue(tenantLeaseEnd);
  await expect(sheet(page)).toContainText(/today’s rent is 146\s410/);
  await sheet(page).getByLabel('Rent in the first year').fill('100000');
  await pressInSheet(page, 'Save');
  expect(await market.seeker.call(leasesApi.get, { params: { id } })).toMatchObject({ rent: 121_000, assumed: [] });
});
