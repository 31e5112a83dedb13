import type { Page } from '@playwright/test';
import { api } from '#shared/api';
import { askPrice, latestRequest, waitingPrices } from '../../server/test/actors/prices.ts';
import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('an agency cuts 59 prices, and a curator clears them in four clicks with none leaving search', async ({
  market,
  open,
}) => {
  test.slow();
  const agency = await market.newPerson('Невский пятачок');
  const photos = [await agency.uploadPhoto()];
  const listings = [];
  for (let number = 1; number <= 60; number++) {
    const facts = { title: `Офис ${number}`, areaM2: 100 + number, price: 1e7 + number * 1e5, photos };
    listings.push(await market.publish(facts, agency));
  }
  const inSearch = async () =>
    (await market.guest.call(api.search.list, { query: { limit: 100 } })).items.map(({ price }) => price);
  const before = await inSearch();
  const cabinet = await open('/cabinet', { as: agency, wide: true, language: 'ru' });
  const rows = cabinet.locator('tbody tr');

  await test.step('the table shows twenty rows, sorts, and takes a price in place', async () => {
    await button(cabinet, 'Цена').click();
    await button(cabinet, 'Цена').click();
    await expect(rows.first()).toContainText('Офис 1 ');
    await expect(rows.nth(19)).toBeInViewport({ ratio: 1 });
    await cabinet.getByRole('button', { name: 'Изменить цену: Офис 1.' }).click();
    const price = cabinet.getByRole('textbox', { name: 'Новая цена: Офис 1' });
    await price.fill('дёшево');
    await price.press('Enter');
    await expect(rows.first().getByRole('alert')).toContainText('Введите число');
    await price.fill('9 млн');
    await price.press('Enter');
    await expect(rows.first()).toContainText(/10\s100\s000\s₽ →\s*9\s000\s000\s₽/);
    await expect(cabinet.getByRole('button', { name: 'Изменить цену: Офис 1.' })).toBeFocused();
    await button(cabinet, 'Вернуть').click();
    await expect(rows.first()).not.toContainText('→');
    expect(await waitingPrices(market.curator)).toEqual([]);
  });

  await test.step('the agency lowers all but one by 3%', async () => {
    await cabinet.getByRole('checkbox', { name: 'Выбрать все: 60' }).click();
    await expect(button(cabinet, 'Изменить цены · 60')).toBeVisible();
    await cabinet.getByRole('checkbox', { name: 'Выбрать Офис 2', exact: true }).click();
    await button(cabinet, 'Изменить цены · 59').click();
    await cabinet.getByLabel('На сколько').fill('3');
    await expect(cabinet.getByText('И ещё 54')).toBeVisible();
    await screenshot(cabinet, 'cabinet-repricing');
    await button(cabinet, 'Отправить куратору · 59').click();
    await expect(rows.first()).toContainText(/9\s797\s000/);
    await expect(cabinet.getByRole('dialog')).toHaveCount(0);
    await expectAccessible(cabinet);
    await screenshot(cabinet, 'cabinet-table');
    expect(await inSearch()).toEqual(before);
  });

  await test.step('the curator approves those, and refuses a slip', async () => {
    const slip = await askPrice(agency, listings[1]!, { price: 100_000, vat: 'added' });
    const desk = await open('/curator', { as: market.curator, wide: true });
    await desk.getByRole('link', { name: 'Prices · 60' }).click();
    await desk.getByRole('checkbox', { name: 'Select the unflagged: 59' }).click();
    await expectAccessible(desk);
    await screenshot(desk, 'desk-prices');
    await button(desk, 'Approve · 59').click();
    await button(desk, 'Approve').click();
    await expect(desk.getByText('Published: 59')).toBeVisible({ timeout: 30_000 });
    const after = await inSearch();
    expect(after.filter((price, place) => Math.abs(price / before[place]! - 0.97) < 0.001)).toHaveLength(59);
    expect(after).toHaveLength(60);

    await expect(desk.locator('tbody tr')).toHaveCount(1);
    await expect(desk.locator('tbody tr')).toContainText(['It looks like the price of one m²']);
    await desk.getByRole('checkbox', { name: 'Select Офис 2' }).click();
    await screenshot(desk, 'desk-prices-flagged');
    await expectFits(desk);
    await button(desk, 'Refuse').click();
    await desk.getByLabel('Reason, for the owner').fill('Это цена за метр');
    await desk.locator('kv-question-sheet').getByRole('button', { name: 'Refuse' }).click();
    await expect(desk.getByText('No price change waits')).toBeVisible();
    expect(await latestRequest(agency, listings[1]!)).toMatchObject({ id: slip.id, status: 'refused' });
    await expect(cabinet.getByText('Новые условия отклонены: Это цена за метр')).toBeVisible();
  });

  await test.step('the owner’s report prints on one page', async () => {
    await market.seeker.listing(listings[0]!.id);
    await market.services.popularity.write();
    await button(cabinet, 'Подробнее: Офис 1').click();
    await button(cabinet, 'Отчёт собственнику').click();
    await expect(cabinet.getByRole('article')).toContainText(/Просмотры\s*1.*Медиана похожих.*История цены/s);
    await expectAccessible(cabinet);
    await screenshot(cabinet, 'owner-report');
    const pdf = await cabinet.pdf({ format: 'A4' });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    await expectFits(cabinet);
    await cabinet.setViewportSize({ width: 718, height: 1046 });
    await cabinet.emulateMedia({ media: 'print' });
    await expect(cabinet.getByRole('article')).toBeInViewport({ ratio: 1 });
    await expect(cabinet.getByRole('button')).toHaveCount(0);
  });
});

test('an owner changes one rent on a phone, takes it back, and sees it published', async ({ market, open }) => {
  const { owner, curator } = market;
  const listing = await market.publish({ dealKind: 'rent', price: 300_000, areaM2: 75 });
  const page = await open(`/submissions/${listing.id}`, { as: owner, language: 'ru', dark: true });
  await button(page, 'Изменить цену').click();
  await button(page, 'за м²/год').click();
  await expect(page.getByLabel('Цена', { exact: true })).toHaveValue(/48\s000/);
  await page.getByLabel('Цена', { exact: true }).fill('40 000');
  await page.getByLabel('Обеспечительный платёж').fill('250 тыс');
  await expectAccessible(page);
  await screenshot(page, 'price-sheet');
  await expectFits(page);
  await button(page, 'Отправить куратору').click();
  await expect(page.locator('kv-price-card')).toContainText(/300\s000\s₽ → 250\s000\s₽\/мес \(−16,7\s%\)/);
  await screenshot(page, 'price-waiting');
  await expectFits(page);

  await button(page, 'Отозвать').click();
  await expect(page.getByText('Новые условия ждут куратора')).toBeHidden();
  await button(page, 'Вернуть').click();
  await expect(page.getByText('Новые условия ждут куратора')).toBeVisible();
  expect((await latestRequest(owner, listing))?.terms).toEqual({ price: 250_000, deposit: 250_000 });

  const desk = await open('/curator/prices', { as: curator, language: 'ru' });
  await desk.getByRole('checkbox', { name: `Выбрать ${listing.title}` }).click();
  await screenshot(desk, 'desk-prices-phone');
  await button(desk, 'Опубликовать · 1').click();
  await button(desk, 'Опубликовать').click();
  await expect(page.getByText('Опубликованы новые условия')).toBeVisible();
  await expect(page.getByText('Новые условия ждут куратора')).toBeHidden();
});
