import type { Marketplace } from '../../server/test/open-marketplace.ts';
import type { Person } from '../../server/test/person.ts';
import { expireOnSending, signInOnScreen } from '../support/sign-in.ts';
import { expect, expectAccessible, test } from '../support/test.ts';
import { addOnePhoto, answer, button, field, fillShortForm, shown } from './form-steps.ts';

const IN_REVIEW = 'A curator is checking it';

function listingsOf(market: Marketplace, owner: Person) {
  return market.services.db
    .selectFrom('listings')
    .select(['title', 'status'])
    .where('ownerId', '=', owner.id)
    .execute();
}

test('a refusal leaves the form intact, with the problem on its field', async ({ market, open }) => {
  const { id } = await market.owner.draftListing({
    address: 'Минск, проспект Независимости, 1',
    lat: 53.9,
    lon: 27.56,
  });
  const page = await open(`/submissions/${id}/edit`, { as: market.owner });
  await field(page, 'Title').fill('Офис за границей');
  await button(page, 'Submit').click();

  await expect(page.locator('ion-toast')).toContainText('outside the service area');
  await expect(page.locator('kv-address-picker')).toContainText('outside the service area');
  await expect(field(page, 'Title')).toHaveValue('Офис за границей');
});

test('an expired sign-in does not lose the form, and Submit carries on', async ({ market, open }) => {
  const owner = await market.newPerson();
  const { id } = await owner.draftListing();
  const page = await open(`/submissions/${id}/edit`, { as: owner });
  await field(page, 'Title').fill('Набрано до выхода');
  await expireOnSending(page, owner);
  await button(page, 'Submit').click();
  await signInOnScreen(page, market, owner.email);

  await expect(shown(page, IN_REVIEW)).toBeVisible();
  expect(await listingsOf(market, owner)).toEqual([{ title: 'Набрано до выхода', status: 'in_review' }]);
});

test('lost replies and more typing still make one listing, and leave a new form empty', async ({ market, open }) => {
  const owner = await market.newPerson();
  const page = await open('/submissions/new', { as: owner });
  for (const path of ['**/api/listings', '**/api/listings/*/submit']) {
    await page.route(path, async (route) => (await route.fetch(), route.fulfill({ status: 504 })), { times: 1 });
  }
  await fillShortForm(page, 'Первая попытка');
  await addOnePhoto(page);
  await button(page, 'Submit').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await field(page, 'Title').fill('Вторая попытка');
  const lostAgain = page.waitForResponse('**/submit');
  await button(page, 'Retry').click();
  await lostAgain;

  await expect(shown(page, IN_REVIEW)).toBeVisible();
  expect(await listingsOf(market, owner)).toEqual([{ title: 'Вторая попытка', status: 'in_review' }]);
  await page.goto('/submissions/new');
  await expect(field(page, 'Title')).toHaveValue('');
});

test('a draft is saved offline, survives a restart, and then reaches the server', async ({ market, open }) => {
  const owner = await market.newPerson();
  const page = await open('/submissions/new', { as: owner });
  await field(page, 'Title').fill('Набрано в подвале');
  await page.context().setOffline(true);
  await expect(button(page, 'Submit')).toBeDisabled();
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Saved on this device')).toBeVisible();

  await page.context().setOffline(false);
  await page.goto('/account');
  await page.getByRole('link', { name: /Набрано в подвале.*Draft on this device/ }).click();
  await expect(field(page, 'Title')).toHaveValue('Набрано в подвале');
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Only you see this draft')).toBeVisible();
  expect(await listingsOf(market, owner)).toEqual([{ title: 'Набрано в подвале', status: 'draft' }]);

  await button(page, 'Delete draft').click();
  await answer(page, 'Delete draft');
  await expect(page).toHaveURL('/account');
  await expect(page.getByRole('link', { name: /Набрано в подвале/ })).toHaveCount(0);
  expect(await listingsOf(market, owner)).toEqual([]);
});

test('an edit of a published listing stays on the device until the warning is accepted', async ({ market, open }) => {
  const { id } = await market.publish();
  const page = await open(`/listings/${id}`, { as: market.owner });
  await page.getByRole('link', { name: 'Edit' }).click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Nothing has changed')).toBeVisible();
  await field(page, 'Price').fill('9 000 000');
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  expect(await market.guest.listing(id)).toMatchObject({ price: 10_000_000 });

  await button(page, 'Submit').click();
  await answer(page, 'Send to review');
  await expect(shown(page, IN_REVIEW)).toBeVisible();
  await button(page, 'Withdraw').click();
  await expect(page.getByRole('dialog').or(page.getByRole('alertdialog'))).toBeVisible();
  await expectAccessible(page);
  await answer(page, 'Withdraw');
  await expect(shown(page, 'Only you see this draft')).toBeVisible();
  expect(await market.owner.listing(id)).toMatchObject({ status: 'draft', price: 9_000_000 });
});
