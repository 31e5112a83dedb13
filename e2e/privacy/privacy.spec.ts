import { readFile } from 'node:fs/promises';
import { accountsApi } from '#shared/accounts/accounts-api';
import { textOf } from '../../server/test/access/send.ts';
import { Person } from '../../server/test/person.ts';
import { button } from '../listings/form-steps.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

const ANDROID = 'Mozilla/5.0 (Linux; Android 15; K) AppleWebKit/537.36 Chrome/140.0.0.0 Mobile Safari/537.36';

test('a user ends another sign-in, downloads their data and deletes the account', async ({ market, open }) => {
  const person = await market.newPerson('Анна Смирнова');
  const listing = await market.publish({ title: 'Офис Анны' }, person);
  const { email } = person;
  const phone = new Person(market.app);
  await phone.call(accountsApi.requestCode, { body: { email } });
  const body = { email, code: market.codeFor(email) };
  phone.token = (await phone.call(accountsApi.verifyCode, { body, headers: { 'user-agent': ANDROID } })).token;

  const page = await open('/privacy', { as: person });
  const onPhone = page.getByRole('listitem').filter({ hasText: 'Chrome, Android' });
  await expect(onPhone).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'privacy');
  await onPhone.getByRole('button', { name: 'Sign out' }).click();
  await expect(onPhone).toHaveCount(0);
  expect((await phone.attempt(accountsApi.me)).status).toBe(401);

  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect(textOf(await readFile(await (await download).path()))).toContain('Офис Анны');

  await button(page, 'Delete my account').click();
  await expect(page.getByText(`The account ${email}`)).toBeVisible();
  await screenshot(page, 'privacy-question');
  await button(page, 'Delete for good').click();
  await expect(page).toHaveURL(/\/search/);
  expect((await person.attempt(accountsApi.me)).status).toBe(401);
  await expect(market.guest.listing(listing.id)).rejects.toThrow('404');
});

test('a guest reads about deletion, and finds the operator’s pages', async ({ newMarket, open }) => {
  const market = await newMarket({ POLICY_URL: 'https://example.com/policy', CONTACT_EMAIL: 'help@example.com' });
  const page = await open('/privacy', { market, wide: true, dark: true, language: 'ru' });
  await expect(page.getByRole('heading', { name: 'Что останется' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Политика' })).toHaveAttribute('href', 'https://example.com/policy');
  await expect(page.getByRole('link', { name: 'Написать нам' })).toHaveAttribute('href', 'mailto:help@example.com');
  await expectAccessible(page);
  await screenshot(page, 'privacy-guest');
  await page.getByRole('main').getByRole('link', { name: 'Войти' }).click();
  await expect(page).toHaveURL(/\/sign-in\?next=%2Fprivacy/);
});
