import type { Page } from '@playwright/test';
import { favouritesApi } from '#shared/favourites/favourites-api';
import type { Person } from '../../server/test/person.ts';
import { untilHeld } from '../phone/offline-steps.ts';
import { doubleTap, failOnce, toastButton } from '../support/hurry.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';
import { button, shown } from './form-steps.ts';

const heartOf = (page: Page, title: string) =>
  page.getByRole('article').filter({ hasText: title }).getByRole('button', { name: 'Favourite' });
const savedBy = async (person: Person) =>
  (await person.call(favouritesApi.list, { query: {} })).items.map(({ title }) => title).toSorted();

test('a double tap on a heart in Favourites removes one listing, and Undo brings it back', async ({ market, open }) => {
  for (const title of ['Офис А', 'Офис Б', 'Офис В'])
    await market.seeker.call(favouritesApi.add, { params: { listingId: (await market.publish({ title })).id } });
  const page = await open('/favourites', { as: market.seeker });

  await doubleTap(heartOf(page, 'Офис В'), 450);
  await expect(page.locator('ion-toast')).toContainText('Removed from Favourites: Офис В');
  expect(await savedBy(market.seeker)).toEqual(['Офис А', 'Офис Б']);
  await screenshot(page, 'heart-undo');
  await toastButton(page, 'Undo').click();
  await expect(page.getByRole('article')).toHaveCount(3);
  expect(await savedBy(market.seeker)).toHaveLength(3);
});

test('a heart in Favourites is full as soon as its card shows', async ({ market, open }) => {
  await market.seeker.call(favouritesApi.add, {
    params: { listingId: (await market.publish({ title: 'Офис А' })).id },
  });
  const page = await open('/favourites', {
    as: market.seeker,
    prepare: (device) => device.route(`**/api${favouritesApi.ids.path}`, () => undefined),
  });
  await expect(heartOf(page, 'Офис А')).toHaveAttribute('aria-pressed', 'true');
});

test('a heart that fails goes back, and holds up no later one', async ({ market, open }) => {
  for (const title of ['Офис А', 'Офис Б']) await market.publish({ title });
  const page = await open('/search', { as: market.seeker, wide: true });
  await failOnce(page, '**/api/favourites/*');
  await heartOf(page, 'Офис А').click();
  await expect(toastButton(page, 'Retry')).toBeVisible();
  await expect(heartOf(page, 'Офис А')).toHaveAttribute('aria-pressed', 'false');
  await heartOf(page, 'Офис Б').click();
  await expect.poll(() => savedBy(market.seeker)).toEqual(['Офис Б']);
});

test('listings hearted in Search open and compare offline, though never visited', async ({ market, open }) => {
  const titles = ['Офис А', 'Офис Б', 'Офис В'];
  for (const [index, title] of titles.entries()) await market.publish({ title, price: 112_500_000 + index });
  const page = await open('/search', { as: market.seeker });
  for (const title of titles.toReversed()) await heartOf(page, title).click();
  await expect.poll(() => savedBy(market.seeker)).toEqual(titles);
  // The last to be hearted, in the list of favourites and not in the stored search.
  await untilHeld(page, /^\{"key":"favourites".*Офис А/);

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/favourites');
  await expect(page.getByRole('article')).toHaveCount(3);
  await expect(shown(page, /^Saved /)).toBeVisible();
  await page.getByRole('link', { name: /Офис Б/ }).click();
  await expect(page.locator('kv-listing-page').getByRole('heading', { name: 'Офис Б' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'favourite-offline');

  await button(page, 'Back').click();
  await button(page, 'Compare').click();
  for (let place = 0; place < 3; place++) await page.getByRole('checkbox').nth(place).check();
  await button(page, 'Compare · 3').click();
  await expect(page.getByRole('row', { name: /^Price\s+112/ }).getByRole('cell')).toHaveCount(3);
  await expect(page.getByRole('columnheader').last()).toBeInViewport({ ratio: 1 });
  await screenshot(page, 'compare-offline');
});
