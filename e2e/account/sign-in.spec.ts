import { randomUUID } from 'node:crypto';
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
