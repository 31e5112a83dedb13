import type { Page } from '@playwright/test';
import type { Marketplace } from '../../server/test/open-marketplace.ts';

/** Fills in the Sign-in screen, which is already open, with the code that the server printed. */
export async function signInOnScreen(page: Page, market: Marketplace, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await code.fill(market.codeFor(email));
}
