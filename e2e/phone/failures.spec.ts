import { accountsApi } from '#shared/accounts/accounts-api';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { addOnePhoto, button, field, fillShortForm, shown } from '../listings/form-steps.ts';
import { signInOnScreen } from '../support/sign-in.ts';
import { expect, screenshot, test } from '../support/test.ts';

test('a retry after the 15 s timeout does not make a second listing', async ({ market, open }) => {
  const owner = await market.newPerson();
  const page = await open('/submissions/new', { as: owner, prepare: (device) => device.clock.install() });
  await field(page, 'Title').fill('Один-единственный');

  const created = Promise.withResolvers<unknown>();
  await page.route('**/api/listings', (route) => created.resolve(route.fetch()), { times: 1 });
  await button(page, 'Save draft').click();
  await created.promise;
  await page.clock.fastForward('00:15');
  await expect(page.locator('ion-toast')).toContainText('The server does not answer');
  await screenshot(page, 'retry');

  const repeated = page.waitForResponse('**/api/listings');
  await page.locator('ion-toast').getByRole('button', { name: 'Retry' }).click();
  expect((await repeated).ok()).toBe(true);
  await expect
    .poll(async () => (await owner.call(cabinetApi.listings)).items)
    .toMatchObject([{ title: 'Один-единственный' }]);
});

test('a token that expires under a form leads to Sign-in, and Submit carries on afterwards', async ({
  market,
  open,
}) => {
  const owner = await market.newPerson();
  const page = await open('/submissions/new', { as: owner });
  await fillShortForm(page, 'Пережил повторный вход');
  await addOnePhoto(page);
  await owner.call(accountsApi.signOut);

  await button(page, 'Submit').click();
  await signInOnScreen(page, market, owner.email);
  await expect(shown(page, 'In review')).toBeVisible();
  await expect(shown(page, 'Пережил повторный вход')).toBeVisible();
});

test('an expired token does not block browsing', async ({ market, open }) => {
  await market.publish();
  const seeker = await market.newPerson();
  const page = await open('/search', { as: seeker, prepare: () => seeker.call(accountsApi.signOut) });
  await expect(page.getByRole('article').first()).toBeVisible();
  await page.getByRole('tab', { name: 'My account' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
