import { savedSearchesApi } from '#shared/saved-searches/saved-searches-api';
import { button, shown } from '../listings/form-steps.ts';
import { untilHeld } from '../phone/offline-steps.ts';
import { resumeApp } from '../support/hurry.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';
import { cardsOn } from './search-screen.ts';

const KAZAN = { city: 'Казань', lat: 55.79, lon: 49.12, title: 'В Казани', dealKind: 'rent' } as const;
const PETERSBURG = { city: 'Санкт-Петербург', lat: 59.93, lon: 30.33, title: 'В Петербурге' };

test('results look old while a search is slow, and a stored copy says so after a failure', async ({ market, open }) => {
  await market.publish(KAZAN);
  await market.publish();
  const page = await open('/search?city=Казань');
  await expect(cardsOn(page)).toHaveCount(1);
  await untilHeld(page, /В Казани/);

  const reply = Promise.withResolvers<void>();
  await page.route('**/api/listings?*', (route) => reply.promise.then(() => route.fallback()), { times: 1 });
  await page.getByRole('button', { name: /Казань/ }).click();
  await expect(shown(page, 'Searching…')).toBeVisible();
  await expect(page.locator('kv-result-list')).toHaveCSS('opacity', '0.45');
  reply.resolve();
  await expect(cardsOn(page)).toHaveCount(2);

  await page.route('**/api/listings?*', (route) => route.fulfill({ status: 503, json: {} }));
  await page.goto('/search?city=Казань');
  await expect(page.getByRole('status').filter({ hasText: 'Could not refresh' })).toContainText('Saved just now');
  await expectAccessible(page);
  await screenshot(page, 'search-not-refreshed');
  await page.unroute('**/api/listings?*');
  await button(page, 'Retry').click();
  await expect(shown(page, 'Could not refresh')).toBeHidden();
});

test('an app started offline shows the last search, not the unfiltered list', async ({ market, open }) => {
  await market.publish(KAZAN);
  await market.publish();
  const page = await open('/search');
  await expect(cardsOn(page)).toHaveCount(2);
  await page.goto('/search?city=Казань&dealKind=rent');
  await expect(cardsOn(page)).toHaveCount(1);
  await expect(cardsOn(page).locator('img')).toHaveJSProperty('complete', true);
  // The search itself is stored a moment after its results show.
  await untilHeld(page, /^(?!.*"items").*"dealKind":"rent"/);

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await expect(page).toHaveURL(/dealKind=rent/);
  await expect(cardsOn(page)).toHaveText([/В Казани/]);
});

test('a distance counts from where the device is after a journey', async ({ market, open }) => {
  const { lat, lon } = await market.publish({ title: 'В Москве' });
  await market.publish(PETERSBURG);
  const page = await open('/search?maxDistanceKm=5', { position: { lat: lat!, lon: lon! } });
  await expect(cardsOn(page)).toHaveText([/В Москве/]);
  await page.context().setGeolocation({ latitude: PETERSBURG.lat, longitude: PETERSBURG.lon });
  await resumeApp(page);
  await expect(cardsOn(page)).toHaveText([/В Петербурге/]);
});

for (const [wide, role] of [
  [false, 'tab'],
  [true, 'link'],
] as const) {
  test(`the Search ${role} in the navigation keeps the filters`, async ({ market, open }) => {
    await market.publish(KAZAN);
    await market.publish();
    const page = await open('/search?dealKind=rent', { wide });
    await expect(cardsOn(page)).toHaveCount(1);
    for (const name of ['Search', 'Favourites', 'Search']) {
      await page.getByRole(role, { name, exact: true }).click();
      await expect(page.getByRole('heading', { level: 1 })).toHaveText([name]);
    }
    await expect(page).toHaveURL(/\/search\?dealKind=rent/);
    await expect(cardsOn(page)).toHaveText([/В Казани/]);
  });
}

test('a saved search opens at its top', async ({ market, open }) => {
  for (let count = 0; count < 6; count++) await market.publish();
  await market.seeker.call(savedSearchesApi.create, { body: { name: 'Sales', filter: { dealKind: 'sale' } } });
  const page = await open('/search', { as: market.seeker });
  const list = page.locator('cdk-virtual-scroll-viewport');
  await expect(cardsOn(page).first()).toBeVisible();
  await expect.poll(() => list.evaluate((element) => element.scrollHeight - element.clientHeight)).toBeGreaterThan(900);
  await list.evaluate((element) => element.scrollTo(0, 900));

  await page.getByRole('tab', { name: 'My account' }).click();
  await page.getByRole('link', { name: /Saved searches/ }).click();
  await page.getByRole('link', { name: /Sales/ }).click();
  await expect(list).toBeVisible();
  await expect(list).toHaveJSProperty('scrollTop', 0);
});

test("a phone's map counts its listings, keeps the two capitals apart, and shows a card's whole yield", async ({
  market,
  open,
}) => {
  const tenanted = { tenantRent: 105_000, tenantLeaseEnd: '2099-12-31', tenantIndexationPct: 7 };
  for (const place of [{}, {}, PETERSBURG, { ...PETERSBURG, ...tenanted }, { lat: 43.12, lon: 131.89 }])
    await market.publish(place);
  const page = await open('/search?view=map', { language: 'ru' });
  await expect(shown(page, 'На карте: 4')).toBeVisible();
  const clusters = page.locator('.cluster-mark');
  await expect(clusters).toHaveText(['2', '2']);
  await screenshot(page, 'map-country');

  await page.goto('/search?view=map&city=Санкт-Петербург');
  await clusters.click();
  const note = page.locator('kv-map-cards .text .chip').filter({ hasText: '%' });
  await expect.poll(() => note.evaluate((chip) => chip.scrollWidth - chip.clientWidth)).toBe(0);
  await screenshot(page, 'map-cards');
});
