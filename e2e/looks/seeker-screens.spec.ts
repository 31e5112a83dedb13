import type { Page } from '@playwright/test';
import { favouritesApi } from '#shared/favourites/favourites-api';
import { investmentApi } from '#shared/investment/investment-api';
import { savedSearchesApi } from '#shared/saved-searches/saved-searches-api';
import { expect, expectAccessible, expectFits, test } from '../support/test.ts';

const TITLE = 'Многофункциональный производственно-складской комплекс с административно-бытовым корпусом и веткой';
const LARGEST = {
  title: TITLE,
  metroStation: 'Бульвар Адмирала Ушакова',
  areaM2: 999_999.5,
  price: 99_999_999_999,
  vat: 'added',
  tenantRent: 999_999_999,
} as const;

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();

async function checkScreen(page: Page, path: string, landmark: string) {
  await page.goto(path);
  await page.locator('#kv-first-paint').waitFor({ state: 'detached' });
  await page.locator(landmark).first().waitFor();
  await test.step(path, () => expectFits(page));
}

async function checkSheet(page: Page, opener: string | RegExp) {
  await press(page, opener);
  const close = page.getByRole('button', { name: 'Закрыть' });
  await close.waitFor();
  await expectFits(page);
  await expectAccessible(page);
  await close.click();
  await close.waitFor({ state: 'hidden' });
}

test('Search, details and their sheets hold the largest listing on a small phone', async ({ market, open }) => {
  const { id } = await market.publish(LARGEST);
  const page = await open('/robots.txt', { as: market.seeker, language: 'ru', dark: true });

  await checkScreen(page, '/search?maxDistanceKm=3', 'kv-listing-card');
  for (const opener of [/^Фильтры/, /^Сортировка/, 'Сохранить поиск']) await checkSheet(page, opener);
  await checkScreen(page, '/search?priceTo=5', 'kv-drop-filter button');
  await expectAccessible(page);

  await checkScreen(page, `/listings/${id}`, 'kv-place-card');
  await checkSheet(page, /^Фото 1/);
  await checkSheet(page, 'Пожаловаться');
});

test('a seeker’s own screens hold the largest listing on a small phone', async ({ market, open }) => {
  const { seeker } = market;
  await seeker.call(savedSearchesApi.create, { body: { name: TITLE, filter: { priceFrom: 123_456_789 } } });
  const [sale, rent] = [await market.publish(LARGEST), await market.publish({ title: TITLE, dealKind: 'rent' })];
  await market.runJobs();
  for (const { id } of [sale, rent]) await seeker.call(favouritesApi.add, { params: { listingId: id } });
  const inputs = { price: LARGEST.price, monthlyRent: LARGEST.tenantRent, monthlyCosts: 0, oneTimeCosts: 0 };
  const scenario = await seeker.call(investmentApi.save, {
    body: { ...inputs, listingId: sale.id, vacancyPct: 5, years: 10, depositRatePct: 12 },
  });
  const page = await open('/robots.txt', { as: seeker, language: 'ru', dark: true });

  await checkScreen(page, '/favourites', 'kv-listing-card');
  await press(page, 'Сравнить');
  await expectAccessible(page);
  await checkScreen(page, `/compare?listings=${sale.id},${rent.id}`, 'table');
  await expectAccessible(page);
  await checkScreen(page, `/calculator?scenario=${scenario.id}`, 'kv-sensitivity');
  await checkScreen(page, '/scenarios', 'li');
  await checkScreen(page, '/saved-searches', 'article');
  await checkSheet(page, /^Удалить/);
  await checkScreen(page, '/inbox', 'li');
  await checkScreen(page, '/inbox/settings', '.tick');
  await checkScreen(page, '/account', 'kv-profile-card');
  await checkScreen(page, '/privacy', '[role=listitem]');
});

test('a guest’s screens fit a small phone', async ({ open }) => {
  const page = await open('/robots.txt', { language: 'ru' });
  for (const path of ['/account', '/inbox/unsubscribe/key', '/nowhere']) {
    await checkScreen(page, path, 'kv-empty-state');
    await expectAccessible(page);
  }
  await checkScreen(page, '/sign-in', 'input');
  await page.getByRole('textbox').fill('konstantin.konstantinopolsky@example.com');
  await press(page, 'Получить код');
  await expect(page.getByRole('textbox', { name: 'Код' })).toBeFocused();
  await expectFits(page);
  await expectAccessible(page);

  const heading = page.getByRole('heading', { name: 'Проверьте почту' });
  await expect(heading).toHaveCSS('hyphens', 'manual');
  await page.addStyleTag({ content: 'html { font-size: 200% !important }' });
  await page.setViewportSize({ width: 360, height: 740 });
  await expect(heading).toHaveCSS('hyphens', 'auto');
});

test('a sum of twelve digits shows whole in its field, as typed and once spaced', async ({ market, open }) => {
  const { id } = await market.publish();
  const page = await open(`/calculator?listing=${id}`, { as: market.owner, language: 'ru' });
  async function checkSum(name: string) {
    const sum = page.getByRole('textbox', { name }).first();
    await sum.fill('480000000000');
    await expectFits(page);
    await sum.blur();
    await expect(sum).toHaveValue(/^480\s000\s000\s000$/);
    await expectFits(page);
  }

  await checkSum('Аренда в месяц');
  await page.goto('/submissions/new');
  await checkSum('Цена');
  await page.goto('/search');
  await press(page, 'Цена');
  await checkSum('До');
});
