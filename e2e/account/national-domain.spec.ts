import { expect, test } from '../support/test.ts';

test('an address in a Cyrillic domain stays as typed, and signs in', async ({ market, open }) => {
  const email = 'ivan@почта.рф';
  const page = await open('/sign-in');
  await page.getByLabel('E-mail').pressSequentially(email, { delay: 30 });
  await expect(page.getByLabel('E-mail')).toHaveValue(email);
  await page.keyboard.press('Enter');
  await expect(page.getByText(email)).toBeVisible();
  await page.getByLabel(/code/i).fill(market.codeFor(email));
  await expect(page).toHaveURL(/profile-setup/);
});
