import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_FOLDER } from '../../server/src/shared/app-build.ts';
import { untilHeld } from '../phone/offline-steps.ts';
import { untilNothingHeld } from '../support/patient-taps.ts';
import { expect, expectAccessible, test } from '../support/test.ts';
import { cardsOn, openFilters, setRange, sortBy } from './search-screen.ts';

test('a café owner finds 60–90 m² to rent by a metro station, with power and extraction', async ({ market, open }) => {
  const cafe = {
    dealKind: 'rent',
    price: 300_000,
    metroStation: 'Бауманская',
    areaM2: 75,
    powerKw: 30,
    extraction: true,
  } as const;
  await market.publish({ ...cafe, title: 'Под кафе' });
  await market.publish({ ...cafe, title: 'Без вытяжки', extraction: null });
  await market.publish({ ...cafe, title: 'Большое', areaM2: 91 });
  await market.publish({ ...cafe, title: 'Продаётся', dealKind: 'sale' });
  await market.publish({ ...cafe, title: 'Далеко', metroStation: 'Сокол' });
  const page = await open('/search');

  await page.getByRole('combobox', { name: 'Search' }).pressSequentially('бауман');
  await expect(page.getByText('4 listings')).toBeVisible();
  const station = page.getByRole('option', { name: /Бауманская/ });
  await expect(station).toBeVisible();
  await expectAccessible(page);
  // At its icon: the next tap comes at once under its middle, and would be the second half of a double tap.
  await station.locator('ion-icon').click();

  await page.getByRole('button', { name: 'Rent or buy' }).click();
  await page.getByRole('button', { name: 'Rent', exact: true }).click();
  await page.getByRole('button', { name: 'Show 3 listings' }).click();

  const sheet = await openFilters(page);
  await setRange(sheet, 'Area', '90', '60');
  await sheet.getByRole('button', { name: 'Apply' }).click();
  await expect(sheet.getByText('“From” must not be above “To”')).toBeVisible();
  await setRange(sheet, 'Area', '60', '90');
  await sheet.getByText('About the premises').click();
  await sheet.getByRole('textbox', { name: 'Power, from' }).fill('25');
  await sheet.getByRole('button', { name: 'Extraction' }).click();
  await sheet.getByRole('button', { name: 'Show 1 listing' }).click();
  await expect(cardsOn(page)).toHaveText([/Под кафе/]);

  await expect(page).toHaveURL(/extraction/);
  const friend = await open(page.url());
  await expect(cardsOn(friend)).toHaveText([/Под кафе/]);
});

test('an empty result names the filter to drop, and Reset clears every field', async ({ market, open }) => {
  await market.publish({ city: 'Тверь', title: 'Офис в Твери' });
  const page = await open('/search?city=Тверь&minCeilingM=9');
  await expect(page.getByText('Nothing matches — reset filters.')).toBeVisible();
  await page.getByRole('button', { name: /Ceiling from 9 m.*1\slisting/ }).click();
  await expect(cardsOn(page)).toHaveText([/Офис в Твери/]);

  const sheet = await openFilters(page);
  await sheet.getByRole('textbox', { name: 'Minimum popularity' }).fill('7');
  await sheet.getByRole('button', { name: 'Reset' }).click();
  await expect(sheet.getByRole('textbox', { name: 'Minimum popularity' })).toBeEmpty();
  await sheet.getByRole('button', { name: /^Show/ }).click();
  await expect(page).toHaveURL(/\/search$/);
});

test('a sheet that is asked for again while it closes comes back', async ({ market, open }) => {
  await market.publish({ dealKind: 'rent' });
  const page = await open('/search');
  await page.getByRole('button', { name: /^Filters/ }).evaluate((filters: HTMLElement) => {
    document.addEventListener('ionModalWillDismiss', () => queueMicrotask(() => filters.click()), { once: true });
    document.addEventListener('ionModalDidDismiss', () => document.body.toggleAttribute('data-closed', true));
  });
  const sheet = await openFilters(page);
  await sheet.waitFor();
  await untilNothingHeld(page);
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(page.locator('body')).toHaveAttribute('data-closed');

  await sheet.getByRole('button', { name: 'Rent', exact: true }).click();
  await sheet.getByRole('button', { name: 'Show 1 listing' }).click();
  await expect(page).toHaveURL(/dealKind=rent/);
});

test('distance counts from the device, whose position stays out of the URL', async ({ market, open }) => {
  for (const [title, lat] of [
    ['Near', 54.2],
    ['Farther', 54.25],
    ['Too far', 54.6],
  ] as const) {
    await market.publish({ city: 'Тула', title, lat, lon: 37.62 });
  }
  const page = await open('/search?city=Тула', { position: { lat: 54.19, lon: 37.62 } });
  const sheet = await openFilters(page);
  await sheet.getByRole('textbox', { name: 'Maximum distance' }).fill('10');
  await sheet.getByRole('button', { name: 'Show 2 listings' }).click();
  await sortBy(page, 'Distance');
  await expect(cardsOn(page)).toHaveText([/Near.*1\.1\skm/, /Farther.*6\.7\skm/]);
  expect([...new URL(page.url()).searchParams.keys()]).toEqual(['city', 'maxDistanceKm', 'sort']);
});

test('a late reply never replaces a newer one', async ({ market, open }) => {
  await market.publish({ title: 'Медленный гараж' });
  await market.publish({ title: 'Быстрая мансарда' });
  const page = await open('/search');
  const isSlow = (url: URL) => url.pathname === '/api/listings' && url.searchParams.get('q') === 'гараж';
  const held = new Promise<() => Promise<void>>((resolve) => {
    void page.route(isSlow, (route) => resolve(async () => route.fulfill({ response: await route.fetch() })));
  });

  const box = page.getByRole('combobox', { name: 'Search' });
  await box.fill('гараж');
  const release = await held;
  await box.fill('мансарда');
  await expect(cardsOn(page)).toHaveText([/Быстрая мансарда/]);
  await release();
  await page.evaluate(() => fetch('/api/health'));
  await expect(cardsOn(page)).toHaveText([/Быстрая мансарда/]);
});

test('scrolling loads further pages, draws few cards, and Back returns to the same place', async ({ market, open }) => {
  for (let areaM2 = 1; areaM2 <= 45; areaM2++)
    await market.publish({ city: 'Омск', title: `Кабинет ${areaM2}.`, areaM2 });
  const page = await open('/search?city=Омск&sort=area');
  const list = page.locator('cdk-virtual-scroll-viewport');
  const last = cardsOn(page).filter({ hasText: 'Кабинет 45.' });
  await expect(async () => {
    await list.evaluate((element) => element.scrollTo(0, element.scrollHeight));
    await expect(last).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  expect(await cardsOn(page).count()).toBeLessThan(10);
  const place = await last.boundingBox();

  await last.getByRole('link').click({ scroll: 'none' });
  await expect(page).toHaveURL(/\/listings\//);
  await expect(last).toBeHidden();
  await page.goBack();
  await expect(page).toHaveURL(/sort=area/);
  await expect.poll(() => last.boundingBox()).toEqual(place);
});

test('the last results show before any reply comes, and stay offline', async ({ market, open }) => {
  await market.publish({ city: 'Псков', title: 'Офис в Пскове' });
  const page = await open('/search?city=Псков');
  await expect(cardsOn(page)).toHaveText([/Офис в Пскове/]);
  await expectAccessible(page);
  await untilHeld(page, /Офис в Пскове/);
  await untilHeld(page, /"last search"/);
  const reply = Promise.withResolvers<void>();
  await page.route('**/api/listings?*', (route) => reply.promise.then(() => route.abort()));
  await page.reload();
  await expect(cardsOn(page)).toHaveText([/Офис в Пскове/]);
  reply.resolve();
  await page.waitForLoadState('networkidle');

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true }).first()).toBeVisible();
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.locator('ion-modal').getByRole('button', { name: 'Close' }).click();
  await expect(page.locator('ion-modal.show-modal')).toHaveCount(0);
  await expect(cardsOn(page)).toHaveText([/Офис в Пскове/]);

  await page.getByRole('combobox', { name: 'Search' }).fill('склад');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Show the last results' }).click();
  await expect(cardsOn(page)).toHaveText([/Офис в Пскове/]);
  await expect(page.getByRole('combobox', { name: 'Search' })).toHaveValue('');
});

test('a sheet whose code cannot be fetched says so, and Retry keeps the search', async ({ market, open }) => {
  await market.publish({ city: 'Псков' });
  const page = await open('/search?city=Псков');
  await expect(cardsOn(page)).toHaveCount(1);
  // Other code may still be on its way.
  const holdsSheet = ({ pathname }: URL) =>
    pathname.startsWith('/chunk-') && readFileSync(join(APP_FOLDER, pathname)).includes('search-filters');
  await page.route(holdsSheet, (route) => route.abort());
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Filters/ }).click();
  const notice = page.getByRole('alert').filter({ hasText: 'This needs a connection.' });
  await expect(notice.getByRole('button', { name: 'Retry' })).toBeDisabled();

  await page.unrouteAll();
  await page.context().setOffline(false);
  await Promise.all([page.waitForEvent('load'), notice.getByRole('button', { name: 'Retry' }).click()]);
  await expect((await openFilters(page)).getByRole('button', { name: 'Show 1 listing' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove filter: Псков', includeHidden: true })).toBeAttached();
});

test('choosing Rent hides the tenant and yield filters, and drops their values', async ({ market, open }) => {
  await market.publish({ title: 'С арендатором', tenantRent: 100_000 });
  await market.publish({ title: 'В аренду', dealKind: 'rent' });
  const forInvestors = '/search?tenanted=true&minYieldPct=5';
  const page = await open(forInvestors);
  const rent = page.getByRole('button', { name: 'Rent', exact: true });

  const sheet = await openFilters(page);
  const minYield = sheet.getByRole('textbox', { name: /yield/i });
  await expect(minYield).toHaveValue('5');
  await rent.click();
  await expect(minYield).toBeHidden();
  await expect(sheet.getByRole('group', { name: /tenant/i })).toBeHidden();
  await sheet.getByRole('button', { name: 'Show 1 listing' }).click();
  await expect(page).toHaveURL(/\/search\?dealKind=rent$/);

  await page.goto(forInvestors);
  await page.getByRole('button', { name: 'Rent or buy' }).click();
  await rent.click();
  await page.getByRole('button', { name: 'Show 1 listing' }).click();
  await expect(page).toHaveURL(/\/search\?dealKind=rent$/);
  await expect(cardsOn(page)).toHaveText([/В аренду/]);
});
