import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { api } from '#shared/api';
import { screens } from '#shared/site/screens';
import { approvePrices, askPrice } from '../../server/test/actors/prices.ts';
import { fileInto, readShortlist, startShortlist } from '../../server/test/actors/shortlists.ts';
import { houseAt, loadCity } from '../../server/test/city/small-city.ts';
import { OFFICE, samplePhoto } from '../../server/test/person.ts';
import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';

const button = (page: Pick<Page, 'getByRole'>, name: string) => page.getByRole('button', { name, exact: true });
const cardOf = (page: Page, title: string) => page.locator('kv-item-card', { hasText: title });

async function closeSheet(page: Page) {
  await button(page.locator('kv-sheet-frame'), 'Закрыть').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function printedPages(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS_DIR;
  const pdf = await page.pdf({ preferCSSPageSize: true, path: folder && join(folder, `${name}.pdf`) });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test('two colleagues fill a shortlist, weigh it, and show it to somebody with no account', async ({ market, open }) => {
  test.slow();
  const [anna, boris] = [await market.newPerson('Анна'), await market.newPerson('Борис', 'boris@example.com')];
  const first = await market.publish({ title: 'Лофт на Тверской', dealKind: 'rent', price: 300_000 });
  const second = await market.publish({
    title: 'Офис у парка',
    dealKind: 'rent',
    price: 250_000,
    lat: 55.73,
    lon: 37.6,
  });
  const page = await open('/search', { as: anna, language: 'ru' });
  const file = async (title: string) => {
    const card = page.locator('kv-listing-card', { hasText: title });
    await button(card, 'В избранное').click();
    await button(card, 'В подборку').click();
  };

  await test.step('hearts file two listings', async () => {
    await file(first.title);
    await page.getByLabel('Новая подборка').fill('Новый офис');
    await button(page, 'Создать').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await file(second.title);
    await page.getByRole('checkbox', { name: 'Новый офис' }).click();
    await expect(page.getByRole('checkbox', { name: 'Новый офис' })).toBeChecked();
    await expectAccessible(page);
    await screenshot(page, 'shortlist-filing');
    await button(page, 'Готово').click();
    await page
      .getByRole('tab', { name: 'Избранное' })
      .or(page.getByRole('link', { name: 'Избранное' }))
      .click();
    await screenshot(page, 'shortlist-favourites');
    await page.getByRole('link', { name: 'Подборки' }).click();
    await screenshot(page, 'shortlists');
    await page.getByRole('link', { name: /Новый офис.*2.объявления/ }).click();
  });

  await button(page, 'Коллеги').click();
  await page.getByLabel('Почта или телефон коллеги').fill(boris.email);
  await button(page, 'Пригласить').click();
  await expect(page.getByText('Ждём ответа')).toBeVisible();
  await screenshot(page, 'shortlist-members');
  await expectFits(page);
  await closeSheet(page);
  const colleague = await open('/inbox', { as: boris, language: 'ru', wide: true, dark: true });

  await test.step('the colleague joins, votes and writes, and the author sees it at once', async () => {
    await colleague.getByRole('link', { name: /Вас приглашают в подборку/ }).click();
    await button(colleague, 'Присоединиться').click();
    await button(cardOf(colleague, first.title), 'За').click();
    await button(cardOf(colleague, second.title), 'Против').click();
    await button(cardOf(colleague, first.title), 'Заметки').click();
    await colleague.getByLabel('Моя заметка').fill('Торгуемся до 280');
    await closeSheet(colleague);
    await button(cardOf(colleague, first.title), 'Заметки').click();
    await expect(colleague.getByLabel('Моя заметка')).toHaveValue('Торгуемся до 280');
    await button(colleague, 'Финалист').click();
    await button(colleague, 'Сохранить').click();
    await expect(cardOf(page, first.title)).toContainText(/Борис: Торгуемся до 280.*Финалист\s*За\s*1/s);
    await expect(button(cardOf(page, second.title), 'Против 1')).toBeVisible();
  });

  const { id } = (await anna.call(api.shortlists.list)).items[0]!;
  await test.step('a new price and a note with a photo show on the card, the map and the table', async () => {
    await approvePrices(market.curator, await askPrice(market.owner, first, { price: 280_000 }));
    const body = { text: 'Окна во двор', photoIds: [await boris.uploadPhoto(await samplePhoto(5))] };
    await boris.call(api.shortlists.addNote, { params: { id, listingId: first.id }, body });
    await expect(cardOf(page, first.title)).toContainText(/−20\s000\s₽ · было 300\s000/);
    await expectAccessible(page);
    await screenshot(page, 'shortlist-cards');
    await screenshot(colleague, 'shortlist-cards-wide');
    await expectFits(page);
    await button(cardOf(page, first.title), 'Финалист').click();
    await expect(page.locator('.note img')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'shortlist-item');
    await expectFits(page);
    await closeSheet(page);

    await button(page, 'Карта').click();
    await page.getByRole('button', { name: /^250\sтыс/ }).click();
    await expect(page.locator('kv-item-card')).toContainText([second.title]);
    await expect(page.locator('kv-shortlist-map kv-map')).toHaveAttribute('aria-busy', 'false');
    await screenshot(page, 'shortlist-map');
    await button(page, 'Таблица').click();
    await expect(page.locator('tbody tr').first()).toContainText(/280\s000.*−20\s000/);
    await screenshot(page, 'shortlist-table-phone');
  });

  await test.step('the link shows notes only when asked to, and then ends', async () => {
    await button(page, 'Поделиться').click();
    await button(page, 'Создать ссылку').click();
    const url = await page.getByRole('textbox', { name: 'Ссылка на подборку' }).inputValue();
    await screenshot(page, 'shortlist-link');
    const guest = await open(url, { language: 'ru' });
    await expect(guest.locator('kv-item-card')).toHaveCount(2);
    await expect(guest.getByText(/Борис|Финалист/)).toHaveCount(0);
    await page.getByLabel('Показывать заметки и статусы').check();
    await expect.poll(async () => (await readShortlist(anna, { id })).link?.includeNotes).toBe(true);
    await guest.reload();
    await expect(guest.getByText('Торгуемся до 280')).toBeVisible();
    await expectAccessible(guest);
    await screenshot(guest, 'shortlist-shared');
    await guest.getByRole('link', { name: 'Напечатать презентацию' }).click();
    await expect(guest.locator('kv-listing-paper')).toHaveCount(2);

    await button(page, 'Отключить ссылку').click();
    await button(page.locator('kv-question-sheet'), 'Отключить ссылку').click();
    await expect(button(page, 'Создать ссылку')).toBeVisible();
    await guest.goto(url);
    await expect(guest.getByText('Эта ссылка не работает')).toBeVisible();
  });

  await test.step('the colleague exports the list and leaves it', async () => {
    await button(colleague, 'Ещё').click();
    const download = colleague.waitForEvent('download');
    await button(colleague, 'Выгрузить в Excel').click();
    expect(await (await download).failure()).toBeNull();
    await button(colleague, 'Ещё').click();
    await button(colleague, 'Выйти из подборки').click();
    await button(colleague.locator('kv-question-sheet'), 'Выйти из подборки').click();
    await expect(colleague.getByText('Выбирайте вместе')).toBeVisible();
  });
});

test('thirty premises keep their headings in the table, and print one to a page', async ({ market, open }) => {
  test.slow();
  const { owner, seeker } = market;
  const photos = await Promise.all([1, 2, 3].map(async (seed) => owner.uploadPhoto(await samplePhoto(seed))));
  const fullest = await market.publish({
    title: 'Помещение с очень длинным названием, '.repeat(3),
    description: OFFICE.description.repeat(60),
    city: 'Казань',
    address: 'ул. Руставели, 14',
    ...houseAt('улица Руставели', '14'),
    pointSource: 'address',
    type: 'free_use',
    dealKind: 'rent',
    price: 450_000,
    photos,
    floor: 2,
    floorsTotal: 9,
    buildingClass: 'A',
    vat: 'added',
    runningCosts: 30_000,
    deposit: 900_000,
    commission: 0,
    rentFreeMonths: 2,
    indexationPct: 7,
    minTermMonths: 11,
    ceilingM: 4,
    powerKw: 50,
    metroStation: 'Тверская',
    metroMinutes: 5,
    parking: true,
    separateEntrance: true,
    shopWindows: true,
    extraction: false,
    loadingGate: false,
  });
  await loadCity(market.services);
  const list = await startShortlist(seeker);
  await fileInto(seeker, list, fullest, { note: 'Длинная заметка. '.repeat(200) });
  for (let number = 2; number <= 30; number++) {
    const facts = { title: `Офис ${number}`, price: 2e7 - number * 1e5, photos, lat: 55.7 + number / 300 };
    await fileInto(seeker, list, await market.publish(facts), { status: number > 3 ? 'rejected' : 'to_view' });
  }

  const page = await open(screens.shortlist(list.id), { as: seeker, language: 'ru', wide: true, dark: true });
  await button(page, 'Таблица').click();
  await button(page, 'Цена').click();
  await expect(page.locator('tbody tr').nth(1)).toContainText('Офис 30');
  await expectAccessible(page);
  await screenshot(page, 'shortlist-table');
  await page.locator('tbody tr:last-child td:last-child').scrollIntoViewIfNeeded();
  await expect(page.locator('thead th').last()).toBeInViewport();
  await expect(page.locator('tbody th').last()).toBeInViewport();

  await button(page, 'Ещё').click();
  await button(page, 'Напечатать презентацию').click();
  await page.getByLabel('Печатать заметки').check();
  await expect(page.getByRole('img', { name: 'На карте' })).toHaveCount(3, { timeout: 60_000 });
  await expect(button(page, 'Напечатать или сохранить в PDF')).toBeEnabled();
  await expectAccessible(page);
  await screenshot(page, 'presentation');
  expect(await printedPages(page, 'presentation')).toBe(3);

  const guest = await open(screens.listing(fullest.id), { language: 'ru' });
  await expect(guest.getByRole('link', { name: 'Версия для печати' })).toBeVisible();
  await expect(guest.locator('kv-surroundings table')).toBeVisible();
  expect(await printedPages(guest, 'listing-screen')).toBeGreaterThan(1);
  await guest.getByRole('link', { name: 'Версия для печати' }).click();
  await expect(guest.getByRole('img', { name: 'На карте' })).toBeVisible({ timeout: 60_000 });
  await expectAccessible(guest);
  await screenshot(guest, 'listing-print');
  await expectFits(guest);
  expect(await printedPages(guest, 'listing')).toBe(1);
});
