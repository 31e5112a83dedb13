import { readFileSync } from 'node:fs';
import { read, utils } from '@e965/xlsx';
import { dealsApi } from '#shared/deals/deals-api';
import { listingsApi } from '#shared/listings/listings-api';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

test('filters, submits in bulk, copies and exports', async ({ market, open }) => {
  const owner = await market.newPerson();
  await market.publish({ title: 'Магазин на первой линии', type: 'retail' }, owner);
  await owner.draftListing({ title: 'Склад без фото', type: 'warehouse', photos: [] });
  await owner.draftListing({ title: 'Склад с пандусом', type: 'warehouse', dealKind: 'rent', price: 540_000 });
  const page = await open('/cabinet', { as: owner, language: 'ru' });
  await expect(page.getByText('Дополните: фотографии')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'cabinet');

  await page.getByRole('checkbox', { name: /Склад с пандусом/ }).click();
  const chosen = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Выгрузить' }).click();
  const [sheet] = Object.values(read(readFileSync(await (await chosen).path())).Sheets);
  expect(utils.sheet_to_json(sheet!, { header: 1 }).slice(1)).toEqual([expect.arrayContaining(['Склад с пандусом'])]);

  await page.getByRole('searchbox').fill('склад');
  await page.getByRole('checkbox', { name: 'Выбрать все: 2' }).click();
  await expect(page.getByRole('button', { name: 'На проверку · 2' })).toBeEnabled();
  await screenshot(page, 'cabinet-selected');
  await page.getByRole('button', { name: 'Пропустить список' }).press('Enter');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'На проверку · 2' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert').filter({ hasText: 'Склад без фото' })).toContainText(
    'Фотографии — добавьте хотя бы одно фото',
  );
  await page.getByRole('button', { name: 'На проверке · 1' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await screenshot(page, 'cabinet-refused');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Выгрузить' }).click();
  expect((await download).suggestedFilename()).toBe('kvadrat-listings.xlsx');

  await page.getByRole('button', { name: 'Подробнее: Склад с пандусом' }).click();
  await screenshot(page, 'cabinet-sheet');
  await page.getByRole('button', { name: 'Сделать копию' }).click();
  await expect(page).toHaveURL(/\/submissions\/[\w-]+\/edit/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('shows the interest in a listing and its incoming requests', async ({ market, open }) => {
  const owner = await market.newPerson();
  const { id: listingId } = await market.publish({}, owner);
  await market.seeker.listing(listingId);
  await market.services.popularity.write();
  const deal = await market.seeker.call(dealsApi.start, { body: { listingId } });

  const page = await open('/cabinet', { as: owner, wide: true });
  const show = (name: string) => page.getByRole('group', { name: 'Sections' }).getByRole('button', { name }).click();
  await show('Requests');
  await expect(page.locator(`a[href="/deals/${deal.id}"]`)).toBeVisible();
  await show('Statistics');
  await expect(page.getByRole('button', { name: 'Views 1' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Views. The last 30 days' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'cabinet-wide');

  await (await market.newPerson()).call(dealsApi.start, { body: { listingId } });
  await expect(page.getByRole('button', { name: 'Requests 2' })).toBeVisible();
  await show('Listings');
  await expect(page.locator('tbody .by-favouriteCount + td')).toHaveText('2');
});

test('acts only on ticked rows as they are now, and names what it archives', async ({ market, open }) => {
  const owner = await market.newPerson();
  const draft = await owner.draftListing({ title: 'Черновик склада' });
  await market.publish({ title: 'Магазин у метро' }, owner);
  const [stream, filtered] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
  const page = await open('/account', {
    as: owner,
    language: 'ru',
    prepare: (device) => device.route('**/api/events', (route) => stream.promise.then(() => route.fallback())),
  });
  await page.getByRole('link', { name: 'Все объявления' }).click();
  await page.getByRole('checkbox', { name: 'Выбрать все: 2' }).click();
  await expect(page.getByRole('button', { name: 'На проверку · 1' })).toBeVisible();

  // No event tells of this, since the stream opens only after it.
  await owner.call(listingsApi.submit, { params: draft });
  stream.resolve();
  await expect.soft(page.getByRole('button', { name: 'На проверке · 1' })).toBeVisible();
  await expect.soft(page.getByRole('button', { name: 'На проверку · 1' })).toHaveCount(0);
  await page.getByRole('button', { name: /^В архив/ }).click();
  await expect.soft(page.locator('kv-question-sheet')).toContainText('Магазин у метро');
  await screenshot(page, 'cabinet-archive');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.locator('kv-cabinet-page')).toHaveCount(0);
  await page.goForward();
  await expect(page.getByRole('checkbox', { name: 'Выбрать все: 2' })).toBeVisible();

  await page.route(/q=/, (route) => filtered.promise.then(() => route.fallback()));
  await page.getByRole('searchbox').fill('склад');
  await expect(page.locator('.outdated[inert]')).toContainText('Магазин у метро');
  filtered.resolve();
  await expect(page.getByRole('checkbox', { name: 'Выбрать все: 1' })).toBeVisible();
});
