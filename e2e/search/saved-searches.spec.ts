import { savedSearchesApi } from '#shared/saved-searches/saved-searches-api';
import { signInOnScreen } from '../support/sign-in.ts';
import { expect, expectAccessible, test } from '../support/test.ts';
import { cardsOn, sortBy } from './search-screen.ts';

test('a guest saves a search by signing in, sees its new matches, renames it and deletes it', async ({
  market,
  open,
}) => {
  const page = await open('/search?city=Пермь&types=warehouse');
  await page.getByRole('button', { name: 'Save this search' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Пермь · Warehouse');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await signInOnScreen(page, market, (await market.newPerson()).email);
  await expect(page.getByText('Search saved')).toBeVisible();

  await market.publish({ city: 'Пермь', type: 'warehouse', title: 'Новый склад' });
  await market.publish({ city: 'Пермь', type: 'office' });
  await market.runJobs();
  await page.goto('/saved-searches');
  const saved = page.getByRole('link', { name: /Пермь · Warehouse/ });
  await expect(saved).toContainText('1 new');
  await expectAccessible(page);
  await saved.click();
  await expect(cardsOn(page)).toHaveText([/Новый склад/]);
  await page.goBack();
  await expect(saved).not.toContainText('new');

  await page.getByRole('button', { name: /^Edit/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('For the winter stock');
  await page.getByRole('button', { name: 'Daily' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('article')).toHaveText([/For the winter stock.*Alerts daily/]);

  page.on('dialog', (dialog) => void dialog.accept());
  await page.getByRole('button', { name: /^Delete:/ }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No saved searches yet')).toBeVisible();
});

test('a search by distance says so when there is no position to measure from', async ({ open }) => {
  const page = await open('/search?maxDistanceKm=5');
  const notice = page.getByText('“Within 5 km” is not applied');
  await expect(notice).toBeVisible();
  await page.getByRole('button', { name: /Within 5 km/ }).click();
  await expect(notice).toBeHidden();
  await expect(page).toHaveURL('/search');
});

test('a saved distance opens around the point that it alerts around, wherever the device is', async ({
  market,
  open,
}) => {
  const kazan = { lat: 55.79, lon: 49.12 };
  const body = { name: 'Near home', filter: { ...kazan, maxDistanceKm: 5 } };
  const { id } = await market.seeker.call(savedSearchesApi.create, { body });
  await market.publish({ ...kazan, city: 'Казань', title: 'У дома' });
  const { lat, lon } = await market.publish({ title: 'У гостиницы' });
  await market.runJobs();

  const page = await open('/saved-searches', { as: market.seeker, position: { lat: lat!, lon: lon! } });
  await page.getByRole('link', { name: /Near home.*1 new/ }).click();
  await expect(cardsOn(page)).toHaveText([/У дома/]);
  await sortBy(page, 'Distance');
  await expect(page).toHaveURL(`/search?maxDistanceKm=5&sort=distance&saved=${id}`);
  await page.reload();
  await expect(cardsOn(page)).toHaveText([/У дома/]);

  await page.getByRole('button', { name: 'Remove filter: Within 5 km of the saved point' }).click();
  await expect(cardsOn(page)).toHaveText([/У гостиницы/, /У дома/]);
  await expect(page).toHaveURL('/search?sort=distance');

  const stranger = await open(`/search?maxDistanceKm=5&saved=${id}`, { as: market.owner });
  await expect(stranger.getByText('“Within 5 km” is not applied')).toBeVisible();
  await expect(cardsOn(stranger)).toHaveCount(2);
});
