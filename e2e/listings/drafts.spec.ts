import type { Page } from '@playwright/test';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { listingsApi } from '#shared/listings/listings-api';
import { OFFICE } from '../../server/test/person.ts';
import { untilHeld } from '../phone/offline-steps.ts';
import { settle } from '../support/looks.ts';
import { addPhotos, photoFile } from '../support/photos.ts';
import { readablePdf } from '../support/readable-pdf.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';
import { answer, button, choose, field, shown, unfold } from './form-steps.ts';

async function saveOnDevice(page: Page) {
  await page.context().setOffline(true);
  await expect(button(page, 'Submit')).toBeDisabled();
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'Submit')).toBeEnabled();
}

test('a new form is always new, whatever became of the last one or is open in another tab', async ({
  market,
  open,
}) => {
  const owner = await market.newPerson();
  const page = await open('/submissions/new', { as: owner });
  const chooser = page.waitForEvent('filechooser');
  await field(page, 'Area').fill('75');
  await page
    .getByRole('button', { name: /^Attach/ })
    .first()
    .click();
  await (await chooser).setFiles({ name: 'egrn.pdf', mimeType: 'application/pdf', buffer: readablePdf(['EGRN']) });
  await expect(shown(page, 'egrn.pdf')).toBeVisible();
  await field(page, 'Title').fill('Начато на телефоне');
  await saveOnDevice(page);
  await page.goto('/account');
  await expect.soft(page.getByRole('link', { name: /Начато на телефоне.*75/ })).toHaveCount(1);

  const { id } = (await owner.call(cabinetApi.listings)).items[0]!;
  await owner.changeListing(id, { ...OFFICE, photos: [await owner.uploadPhoto()] });
  await owner.call(listingsApi.submit, { params: { id } });
  await page.getByRole('link', { name: 'New submission' }).click();
  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').fill('Первая вкладка');
  await saveOnDevice(page);

  const tab = await page.context().newPage();
  await tab.goto('/submissions/new');
  await expect(tab.getByRole('link', { name: 'Первая вкладка' })).toBeVisible();
  await expectAccessible(tab);
  await screenshot(tab, 'unfinished');
  await expect(field(tab, 'Title')).toHaveValue('');
  await field(tab, 'Title').fill('Вторая вкладка');
  await saveOnDevice(tab);
  await tab.goto('/account');
  await expect(tab.getByRole('link', { name: /вкладка.*Draft on this device/ })).toHaveCount(2);
});

test('every photo comes back after Save draft or Back in the middle of the uploads', async ({ market, open }) => {
  const { id } = await market.owner.draftListing({ photos: [] });
  const page = await open('/account', { as: market.owner });
  // Uploads go on while the screen slides away.
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.goto(`/submissions/${id}`);
  const done = page.locator('kv-photo-editor [data-state=done]');
  await page.route('**/api/files', async (route) => {
    await new Promise((resolve) => setTimeout(resolve, 300));
    await route.fallback();
  });
  await page.getByRole('link', { name: 'Edit' }).click();
  for (const [total, leave] of [
    [7, 'Save draft'],
    [14, 'Back'],
  ] as const) {
    await addPhotos(page, await Promise.all(Array.from({ length: 7 }, (_, at) => photoFile(total + at))));
    await expect(done.nth(total - 7)).toBeVisible();
    await button(page, leave).click();
    await expect(shown(page, 'Only you see this draft')).toBeVisible();
    await expect(page.locator('kv-submission-form-page')).toHaveCount(0);
    await page.getByRole('link', { name: 'Edit' }).click();
    await expect(done).toHaveCount(total);
  }
});

test('a rent comes back in the unit that it was typed in, and a sale asks for its own price', async ({
  market,
  open,
}) => {
  const page = await open('/submissions/new', { as: await market.newPerson() });
  await choose(page, 'Deal kind', 'Rent');
  await choose(page, 'Rent is given', 'per m² a year');
  await field(page, 'Rent').fill('48 000');
  await saveOnDevice(page);
  await page.reload();

  await expect(field(page, 'Rent')).toHaveValue(/^48\s000$/);
  await field(page, 'Area').fill('75');
  await expect(shown(page, /Seekers will see: 300\s000/)).toBeVisible();
  await choose(page, 'Deal kind', 'Sale');
  await expect(field(page, 'Price')).toHaveValue('');
  await field(page, 'Price').fill('8,2 млн');
  await expect(shown(page, /Seekers will see: 8\s200\s000/)).toBeVisible();
});

test('an unsent edit follows another device, shows a clash, and Back leaves after Submit', async ({ market, open }) => {
  const { id } = await market.owner.draftListing();
  const page = await open('/account', { as: market.owner });
  await page.getByRole('link', { name: OFFICE.title }).click();
  await page.getByRole('link', { name: 'Edit' }).click();
  await field(page, 'Price').fill('9 000 000');
  await saveOnDevice(page);
  await button(page, 'Back').click();
  await market.owner.changeListing(id, { price: 8_000_000, title: 'Изменено на компьютере' });

  await page.getByRole('link', { name: 'Edit' }).click();
  await expect(field(page, 'Title')).toHaveValue('Изменено на компьютере');
  await expect(field(page, 'Price')).toHaveValue(/^9\s000\s000$/);
  await expect.soft(page.locator('kv-price-field')).toContainText(/Changed meanwhile to 8\s000\s000/);
  await screenshot(page, 'clash');
  await button(page, 'Submit').click();
  await expect(page.locator('ion-modal:visible')).toContainText('Price');
  await answer(page, 'Send mine');
  await expect(shown(page, 'A curator is checking it')).toBeVisible();
  expect(await market.owner.listing(id)).toMatchObject({ price: 9_000_000, title: 'Изменено на компьютере' });
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/account');
});

test('the address, the city and the point agree, or Submit says which does not', async ({ market, open }) => {
  const { id } = await market.owner.draftListing();
  const page = await open(`/submissions/${id}/edit`, { as: market.owner });
  const address = page.getByRole('combobox', { name: 'Address' });
  await address.fill('Тверь, ул. Складская, 1');
  await page.getByRole('option', { name: /Тверь/ }).first().click();
  await expect(field(page, 'City')).toHaveValue('Тверь');
  await address.fill('Сочи, ул. Морская, 3');
  await expect.soft(field(page, 'City')).toHaveValue('');
  await field(page, 'City').fill('');

  await field(page, 'Coordinates').fill('55.79, 49.11');
  await expect(field(page, 'City')).toHaveValue('Казань');
  await saveOnDevice(page);
  // The pin moves before the form has learnt that the city agreed with it.
  const moved = Promise.withResolvers<void>();
  await page.route('**/api/places/point*', (route) => moved.promise.then(() => route.fallback()));
  await page.reload();
  await expect(field(page, 'City')).toHaveValue('Казань');
  await field(page, 'Coordinates').fill('56.86, 35.9');
  moved.resolve();
  await expect.soft(field(page, 'City')).toHaveValue('Тверь');

  await field(page, 'Coordinates').fill('у вокзала');
  await button(page, 'Submit').click();
  await expect(field(page, 'Coordinates')).toBeFocused();
  await field(page, 'Coordinates').fill('56.86, 35.9');
  await button(page, 'Submit').click();
  await expect(shown(page, 'The address names Сочи, but the pin is in or near Тверь.')).toBeVisible();
  await screenshot(page, 'place-disagrees');
  await answer(page, 'Cancel');
  expect(await market.owner.listing(id)).toMatchObject({ status: 'draft' });
});

test('on a phone, suggestions clear the bottom bar and a cadastral number fits its field', async ({ market, open }) => {
  const { id } = await market.owner.draftListing({ cadastralNumber: '77:01:0001001:123456' });
  const page = await open(`/submissions/${id}/edit`, { as: market.owner });
  const address = page.getByRole('combobox', { name: 'Address' });
  await address.evaluate((line) => line.scrollIntoView({ block: 'end' }));
  await address.fill('Ново');
  await expect.soft(page.getByRole('option').nth(5)).toBeInViewport({ ratio: 1 });
  await screenshot(page, 'suggestions');
  await address.blur();

  const number = field(page, 'Cadastral number');
  await unfold(page, 'Building and cadastre');
  await expect(number).toBeVisible();
  await settle(page);
  expect(await number.evaluate((line) => line.scrollWidth - line.clientWidth)).toBe(0);
});

test('a returned listing shows a field’s remark in its timeline, and its owner archives it', async ({
  market,
  open,
}) => {
  const { id, revision } = await market.owner.submitListing();
  const body = { revision, remark: 'Сверьте с документами', fieldRemarks: { areaM2: 'В выписке другая площадь' } };
  await market.curator.call(listingsApi.return, { params: { id }, body });
  const page = await open(`/submissions/${id}`, { as: market.owner });
  await expect.soft(page.getByRole('list', { name: 'Timeline' })).toContainText('Area: В выписке другая площадь');

  await button(page, 'Archive').click();
  await expect(page.locator('ion-modal:visible')).toContainText(OFFICE.title);
  await screenshot(page, 'archive');
  await answer(page, 'Archive');
  await expect(shown(page, 'It is off the market')).toBeVisible();
});

test('a draft that is opened in a second tab moves there whole, and can be taken back', async ({ market, open }) => {
  const { id } = await market.owner.draftListing();
  const first = await open(`/submissions/${id}/edit`, { as: market.owner });
  await field(first, 'Title').fill('Из первой вкладки');
  await untilHeld(first, /Из первой вкладки/);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await expect(field(second, 'Title')).toHaveValue('Из первой вкладки');
  await field(second, 'Area').fill('75');
  await saveOnDevice(second);

  await expect(shown(first, 'This draft is open in another tab')).toBeVisible();
  await screenshot(first, 'other-tab');
  await button(first, 'Continue here').click();
  await expect(shown(second, 'This draft is open in another tab')).toBeVisible();
  // This tab learns by itself that the network is back.
  await expect(button(first, 'Submit')).toBeEnabled();
  await button(first, 'Save draft').click();
  await expect.poll(() => market.owner.listing(id)).toMatchObject({ title: 'Из первой вкладки', areaM2: 75 });
});
