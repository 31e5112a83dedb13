import type { Page } from '@playwright/test';
import { accountsApi } from '#shared/accounts/accounts-api';
import { dealAt, sendMessage } from '../../server/test/actors/deals.ts';
import { button, field, shown } from '../listings/form-steps.ts';
import { storedPaths, untilStored } from '../phone/offline-steps.ts';
import { resumeApp, withoutLiveUpdates } from '../support/hurry.ts';
import { signInOnScreen } from '../support/sign-in.ts';
import { expect, test } from '../support/test.ts';

const settingsOf = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('a sign-in ended from elsewhere takes the deal and the profile off the device', async ({ market, open }) => {
  const deal = await dealAt(market, 'requested');
  await sendMessage(market.owner, deal, 'Только между нами');
  const page = await open(`/deals/${deal.id}`, { as: market.seeker });
  await expect(shown(page, 'Только между нами')).toBeVisible();
  await untilStored(page, 'private');

  await market.seeker.call(accountsApi.signOut);
  await expect(field(page, 'E-mail')).toBeVisible();
  await expect(page.getByText('Только между нами')).toHaveCount(0);
  expect(await settingsOf(page)).not.toContain(market.seeker.email);
  await expect.poll(() => storedPaths(page)).not.toContain('/private/');

  await signInOnScreen(page, market, market.seeker.email);
  await expect(shown(page, 'Только между нами')).toBeVisible();
});

test('a deal leaves the page also when its own reread is the first to be refused', async ({ market, open }) => {
  const deal = await dealAt(market, 'requested');
  await sendMessage(market.owner, deal, 'Только между нами');
  // Having been there, the app can cover the deal with Sign-in without waiting for any code.
  const page = await open(`/sign-in?next=/deals/${deal.id}`, { prepare: withoutLiveUpdates });
  await signInOnScreen(page, market, market.seeker.email);
  await expect(shown(page, 'Только между нами')).toBeVisible();

  await page.route('**/api/deals/**', (route) => route.fulfill({ status: 401, json: { code: 'signed_out' } }));
  await resumeApp(page);
  await expect(field(page, 'E-mail')).toBeVisible();
  await expect(page.getByText('Только между нами')).toHaveCount(0);
});

test('an edit under way outlasts the end of its sign-in', async ({ market, open }) => {
  const { id } = await market.owner.draftListing({ title: 'Черновик' });
  const page = await open(`/submissions/${id}/edit`, { as: market.owner });
  await expect(field(page, 'Title')).toHaveValue('Черновик');
  await field(page, 'Title').fill('Набрано до выхода');
  await market.owner.call(accountsApi.signOut);
  await resumeApp(page);
  await signInOnScreen(page, market, market.owner.email);
  await expect(field(page, 'Title')).toHaveValue('Набрано до выхода');
});

test('the code step outlasts the app, Retry sends the corrected field, and deletion says so', async ({
  market,
  open,
}) => {
  const page = await open('/sign-in?next=/privacy');
  await page.route('**/api/auth/code', (route) => route.fulfill({ status: 503, json: {} }), { times: 1 });
  await field(page, 'E-mail').fill('mistyped@example.com');
  await button(page, 'Send code').click();
  const retry = page.locator('ion-toast').getByRole('button', { name: 'Retry' });
  await retry.waitFor();
  await field(page, 'E-mail').fill(market.seeker.email);
  await retry.click();
  await expect(shown(page, market.seeker.email)).toBeVisible();
  expect(market.codeFor('mistyped@example.com')).toBe('');

  await page.reload();
  await field(page, 'Code').fill(market.codeFor(market.seeker.email));
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(page.locator('ion-toast')).toContainText('Your account has been deleted');
  expect(await settingsOf(page)).not.toContain(market.seeker.email);
});
