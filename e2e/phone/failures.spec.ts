import type { Page, Route } from '@playwright/test';
import { accountsApi } from '#shared/accounts/accounts-api';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { dealsApi } from '#shared/deals/deals-api';
import { dealAt } from '../../server/test/actors/deals.ts';
import { addOnePhoto, button, field, fillShortForm, shown } from '../listings/form-steps.ts';
import { expireOnSending, signInOnScreen } from '../support/sign-in.ts';
import { expect, screenshot, test } from '../support/test.ts';
import { untilHeld } from './offline-steps.ts';

/** The button's request reaches the server, and the app is killed before the reply. Gives the app started again. */
async function killWhileSending(page: Page, buttonName: string, url: string, stored: RegExp) {
  const caught = Promise.withResolvers<Route>();
  await page.route(url, (route) => (route.request().method() === 'POST' ? caught.resolve(route) : route.fallback()));
  await button(page, buttonName).click();
  const sending = await caught.promise;
  await untilHeld(page, stored);
  // A live event would have the app read again, and learn in that way that its request arrived.
  await page.route('**/api/**', () => undefined);
  await sending.fetch();
  const [restarted, screen] = [await page.context().newPage(), page.url()];
  await page.close();
  await restarted.goto(screen);
  return restarted;
}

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

for (const [name, filledIn] of [
  ['makes no second listing', []],
  ['leaves alone the first draft, if that was since used for other premises', ['Другое помещение']],
] as const) {
  test(`saving again after the app was killed ${name}`, async ({ market, open }) => {
    const owner = await market.newPerson();
    const listings = async () => (await owner.call(cabinetApi.listings)).items;
    const page = await open('/submissions/new', { as: owner });
    await field(page, 'Title').fill('Склад');
    const restarted = await killWhileSending(page, 'Save draft', '**/api/listings', /Склад/);
    for (const title of filledIn) await owner.changeListing((await listings())[0]!.id, { title });

    await expect(field(restarted, 'Title')).toHaveValue('Склад');
    await button(restarted, 'Save draft').click();
    await expect
      .poll(async () => (await listings()).map(({ title }) => title).toSorted())
      .toEqual([...filledIn, 'Склад']);
  });
}

test('a message that arrived as the app was killed leaves the box, and typing it anew sends a second', async ({
  market,
  open,
}) => {
  const deal = await dealAt(market, 'requested');
  const page = await open(`/deals/${deal.id}`, { as: market.seeker });
  // A message is recognised only among the lines that follow a known one.
  await page.locator('kv-thread-line').first().waitFor({ state: 'attached' });
  await page.getByRole('textbox', { name: 'Message' }).fill('Добрый день');
  const restarted = await killWhileSending(page, 'Send', '**/messages', /unconfirmed/);

  const box = restarted.getByRole('textbox', { name: 'Message' });
  const sent = restarted.getByText('Добрый день');
  await expect(sent).toHaveCount(1);
  await expect(box).toHaveValue('');

  await box.fill('Добрый день');
  await button(restarted, 'Send').click();
  await expect(box).toHaveValue('');
  const { items } = await market.owner.call(dealsApi.messages, { params: deal });
  expect(items.filter(({ kind }) => kind === 'message')).toHaveLength(2);
});

test('a token that expires under a form leads to Sign-in, and Submit carries on afterwards', async ({
  market,
  open,
}) => {
  const owner = await market.newPerson();
  const page = await open('/submissions/new', { as: owner });
  await fillShortForm(page, 'Пережил повторный вход');
  await addOnePhoto(page);
  await expireOnSending(page, owner);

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
