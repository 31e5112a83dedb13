import type { Page } from '@playwright/test';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { importsApi } from '#shared/imports/imports-api';
import { importFile, myListings, photoArchive } from '../../server/test/actors/imports.ts';
import { waitingPrices } from '../../server/test/actors/prices.ts';
import { AGENCY_HEADERS, agencyRow, csv, sheet, workbook, zip } from '../../server/test/import-files.ts';
import { samplePhoto } from '../../server/test/person.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

async function choose(page: Page, button: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** The rows are read again after each change to the import, and are faded until then. */
const untilRowsRead = (page: Page) => expect(page.locator('kv-import-rows > ul:not(.outdated)')).toBeVisible();

test('takes a 300-row workbook with a photo archive to the curator’s queue', async ({ newMarket, open }) => {
  test.slow();
  const market = await newMarket();
  const numbers = Array.from({ length: 300 }, (_, place) => place + 1);
  const rows = [['Свободные площади'], [], AGENCY_HEADERS, ...numbers.map((number) => agencyRow(number))];
  const photos = await Promise.all(
    numbers.map(async (number) => [`Фото/A-${number}_1.jpg`, await samplePhoto(number)] as const),
  );

  const page = await open('/import', { market, as: market.owner, wide: true });
  await choose(page, 'Choose a file', 'Офисы.xlsx', workbook({ Офисы: sheet(rows) }));
  await expect(page.getByRole('button', { name: 'Incomplete · 300' })).toBeVisible();
  await expect(page.getByText('24 000 ₽ per m² a year × 51 m² ÷ 12 = 102 000 ₽ per month')).toBeVisible();
  await choose(page, 'Add a photo archive', 'Фото.zip', zip(Object.fromEntries(photos)));
  await expect(page.getByRole('button', { name: 'New · 300' })).toBeVisible({ timeout: 30_000 });
  await screenshot(page, 'import-preview-wide');

  await untilRowsRead(page);
  await page.locator('kv-import-row').nth(15).scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Import 300 listings' }).click();
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toBeInViewport();
  await screenshot(page, 'import-running-wide');
  await market.services.startJobs();
  await page.getByRole('button', { name: 'Submit 300 for review' }).click({ timeout: 90_000 });
  await expect(page.getByRole('status').filter({ hasText: /Sent to review\s*300/ })).toBeVisible({ timeout: 60_000 });

  const desk = await open('/curator', { market, as: market.curator, wide: true });
  await expect(desk.getByRole('link', { name: /Submissions\D*300/ })).toBeVisible();
});

test('offers to group the rows of one address into a building', async ({ market, open }) => {
  const owner = await market.newPerson();
  const page = await open('/import', { as: owner, language: 'ru' });
  const rows = [401, 402].map((unit) => `Офис;Аренда;Москва, Лесная ул., 9;55.779, 37.589;${unit};${unit / 10};90000`);
  await choose(page, 'Выбрать файл', 'бц.csv', csv('Тип;Сделка;Адрес;Координаты;Офис;Площадь;Цена', ...rows));
  await page.getByRole('checkbox', { name: /Объединить 2\sстроки в 1\sздание/ }).check();
  await expect(page.getByText('Станет помещением в здании «Москва, Лесная ул., 9»')).toHaveCount(2);
  await expectAccessible(page);
  await screenshot(page, 'import-grouping');
  await page.getByRole('button', { name: /^Импортировать 2/ }).click();
  await expect(async () => {
    await market.runJobs();
    const units = await Promise.all((await myListings(owner)).map(({ id }) => owner.listing(id)));
    expect(units.map(({ buildingId, unit }) => buildingId && unit).toSorted()).toEqual(['401', '402']);
  }).toPass();
});

test('lets the owner correct columns and units, in Russian on a phone', async ({ market, open }) => {
  const owner = await market.newPerson();
  const page = await open('/import', { as: owner, language: 'ru' });
  await expect(page.getByRole('button', { name: 'Выбрать файл' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'import-intro');
  await choose(page, 'Выбрать файл', 'пусто.csv', Buffer.from(' '));
  await expect(page.getByRole('alert').filter({ hasText: 'Файл пуст' })).toBeVisible();

  await choose(
    page,
    'Выбрать файл',
    'база.csv',
    csv('Где;Площадь;Ставка;Тип', 'Казань, ул. Баумана, 1;120;15 000;Офис', 'Казань;40;;Квартира'),
  );
  await page.getByLabel('Вид сделки').selectOption('rent');
  await expect(page.getByText('ставка за м² или за всё помещение?')).toBeVisible();
  await page.getByLabel('Единица аренды').selectOption('m2_year');
  await expect(page.getByText('× 120 м² ÷ 12 = 150 000 ₽/мес')).toBeVisible();
  await page.getByRole('button', { name: 'Изменить столбцы' }).click();
  await page.getByLabel('Где').selectOption('address');
  await expectAccessible(page);
  await screenshot(page, 'import-columns');
  await page.getByRole('button', { name: 'Применить' }).click();
  await expect(page.getByText('120 м² · Казань, ул. Баумана, 1')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'import-preview');
  await page.getByText('Жильё здесь не размещается').scrollIntoViewIfNeeded();
  await screenshot(page, 'import-rows');
});

test('offers to archive what the feed no longer has', async ({ market, open }) => {
  const owner = await market.newPerson();
  const table = (...rows: (string | number)[][]) => workbook({ Лист1: sheet([AGENCY_HEADERS, ...rows]) });
  const photo = await samplePhoto();
  const archive = zip({ 'A-1.jpg': photo, 'A-2.jpg': photo, 'A-3.jpg': photo });
  const first = await importFile(market, owner, table(agencyRow(1), agencyRow(2), agencyRow(3)), { archive });
  await owner.call(importsApi.submit, { params: first });
  await market.runJobs();
  for (const { listingId } of first.rows) await market.curator.approve(await owner.listing(listingId!));
  await importFile(market, owner, table(agencyRow(1, 30_000)));

  const page = await open('/import', { as: owner, dark: true, wide: true });
  await page.getByRole('checkbox', { name: 'Select Офис 2 в бизнес-центре' }).uncheck();
  await expectAccessible(page);
  await screenshot(page, 'import-missing-dark');
  await page.getByRole('button', { name: 'Archive the ticked' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await expect(page.getByText('Archived: 1')).toBeVisible();
  expect((await owner.call(cabinetApi.listings)).counts).toMatchObject({ in_review: 0, published: 2, archived: 1 });
  expect(await waitingPrices(market.curator)).toHaveLength(1);
});

test('leads next week’s file with what needs attention, and writes sweeping changes only after a second look', async ({
  market,
  open,
}) => {
  const owner = await market.newPerson();
  const headers = 'ID;Тип;Адрес;Площадь;Аренда';
  const unit = (number: number, rate: string | number, street = 'Лесная') =>
    `А-${number};Офис;Москва, ${street}, ${number};90;${rate}`;
  const first = csv(headers, ...[1, 2, 3, 4, 5].map((number) => unit(number, 28_000)));
  await importFile(market, owner, first, {
    options: { rentUnit: 'm2_year' },
    archive: await photoArchive('А-1_1.jpg'),
  });

  const page = await open('/import', { as: owner, language: 'ru' });
  const next = csv(
    headers,
    unit(1, 30_000),
    unit(2, 30_000),
    unit(3, 30_000),
    unit(4, '38-39 тыс'),
    unit(5, 28_000, 'Садовая'),
  );
  await choose(page, 'Другой файл', 'неделя-2.csv', next);
  await expect(page.getByText('Прочитано как в прошлый раз: единица аренды')).toBeVisible();
  await expect(page.getByText('Цена изменится в объявлениях: 3 из 4')).toBeInViewport();
  await choose(page, 'Добавить архив с фото', 'фото.zip', await photoArchive('A-1_2.jpg', 'A-9.jpg'));
  await expect(page.getByText('A-9.jpg')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Удалить прежние фото у 1 объявления' })).not.toBeChecked();
  await untilRowsRead(page);
  await expectAccessible(page);
  await page.getByRole('heading', { name: 'Изменится большинство объявлений' }).scrollIntoViewIfNeeded();
  await screenshot(page, 'import-attention');

  await page.getByRole('button', { name: 'Показать строки' }).click();
  await expect(page.getByRole('button', { name: 'Требуют внимания · 2', pressed: true })).toBeInViewport();
  await screenshot(page, 'import-question');
  await page.getByRole('button', { name: 'Да, обновить его' }).click();
  await page.getByRole('button', { name: 'Изменённые · 4' }).click();
  await expect(page.getByRole('button', { name: 'Изменённые · 4', pressed: true })).toBeVisible();
  await untilRowsRead(page);
  await page.locator('kv-import-row').filter({ hasText: 'ID А-1' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('img', { name: 'Фото 1' })).toBeVisible();
  await screenshot(page, 'import-thumbnails');

  await page.getByRole('button', { name: 'Импортировать 4 объявления' }).click();
  await expect(page.getByText('3 из 5. Так бывает')).toBeVisible();
  await page.getByRole('button', { name: 'Всё верно, импортировать' }).click();
  await expect(page.getByRole('progressbar', { name: 'Импортируем' })).toBeVisible();
  await market.runJobs();
  await expect(page.getByRole('status').filter({ hasText: 'Импорт завершён' })).not.toContainClass('done');
  await expect(page.getByRole('heading', { name: 'Требуют внимания' })).toBeInViewport();
  expect((await myListings(owner)).map(({ price }) => price).sort()).toEqual([
    210_000, 210_000, 225_000, 225_000, 225_000,
  ]);
});
