import { randomUUID } from 'node:crypto';
import { accountsApi } from '#shared/accounts/accounts-api';
import { field } from '../listings/form-steps.ts';
import { untilStored } from '../phone/offline-steps.ts';
import { signInOnScreen } from '../support/sign-in.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

test('a new account goes through Profile setup, and on to the screen that asked for it', async ({ market, open }) => {
  const page = await open('/sign-in?next=/nowhere');
  await expect(page.getByRole('heading', { name: 'Sign in or create an account' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'sign-in');
  await signInOnScreen(page, market, `${randomUUID()}@example.com`);

  const consent = page.getByRole('checkbox', { name: 'I consent' });
  await expect(consent).not.toBeChecked();
  await page.getByRole('textbox', { name: 'Name' }).fill('Анна Смирнова');
  await page.getByRole('textbox', { name: 'Phone' }).fill('8 (916) 123-45-67');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('We need your consent to continue')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'profile-setup');

  await consent.check();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});

test('after many codes, a long one is typed whole before it is sent', async ({ newMarket, open }) => {
  const market = await newMarket({ RATE_LIMIT_FACTOR: '0.05' });
  const { email } = market.seeker;
  await market.guest.call(accountsApi.requestCode, { body: { email }, remoteAddress: '192.0.2.1' });
  const page = await open('/sign-in?next=/scenarios', { market });
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter the 16-digit code')).toBeVisible();

  const tries: unknown[] = [];
  page.on('request', (request) => request.url().endsWith(accountsApi.verifyCode.path) && tries.push(request));
  const typed = market.codeFor(email).replace(/\d{4}(?=\d)/g, '$& ');
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.pressSequentially(typed.slice(0, -1).replaceAll(' ', ''), { delay: 20 });
  await expect(code).toHaveValue(typed.slice(0, -1));
  await page.setViewportSize({ width: 360, height: 740 });
  await expect.poll(() => code.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
  await code.press(typed.slice(-1));
  await expect(page.getByRole('heading', { name: 'Saved scenarios' })).toBeVisible();
  expect(tries).toHaveLength(1);
});

test('a wrong code is shown beside its field, and Back returns to what was being browsed', async ({ market, open }) => {
  await market.publish();
  const page = await open('/search');
  const heart = page.getByRole('button', { name: 'Favourite', exact: true }).first();
  await heart.click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(market.seeker.email);
  await page.keyboard.press('Enter');
  const code = page.getByRole('textbox', { name: 'Code' });
  await expect(code).toBeFocused();
  await code.fill(market.codeFor(market.seeker.email) === '000000' ? '000001' : '000000');
  await expect(code).toHaveAccessibleDescription(/The code is wrong/);
  await screenshot(page, 'wrong-code');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(heart).toHaveAttribute('aria-pressed', 'false');
});

test('the next person to sign in on a device does not get the last one’s draft', async ({ market, open }) => {
  const [first, second] = [await market.newPerson(), await market.newPerson()];
  const page = await open('/submissions/new', { as: first });
  await field(page, 'Title').fill('Чужой черновик');
  await untilStored(page, 'drafts');
  const form = page.url();
  await page.goto('/sign-in');
  await signInOnScreen(page, market, second.email);
  await page.getByRole('link', { name: 'New submission' }).waitFor();
  await page.goto(form);
  await expect(field(page, 'Title')).toHaveValue('');
});
