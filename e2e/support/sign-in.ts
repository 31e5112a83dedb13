import type { Page } from '@playwright/test';
import { accountsApi } from '#shared/accounts/accounts-api';
import type { Marketplace } from '../../server/test/open-marketplace.ts';
import type { Person } from '../../server/test/person.ts';

/** Fills in the Sign-in screen, which is already open, with the code that the server printed. */
export async function signInOnScreen(page: Page, market: Marketplace, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterCode(page, market, email);
}

/** Ends the sign-in as a listing is sent. Any sooner, and a read in the background could lead to signing in first. */
export async function expireOnSending(page: Page, person: Person): Promise<void> {
  let expiry: Promise<unknown> | undefined;
  await page.route(/\/api\/listings\b/, async (route) => {
    if (route.request().method() !== 'GET') await (expiry ??= person.call(accountsApi.signOut));
    await route.fallback();
  });
}

/** As `signInOnScreen`, with a number in E.164. */
export async function signInByPhone(page: Page, market: Marketplace, phone: string): Promise<void> {
  await page.getByRole('button', { name: 'Use a phone number' }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone.replace('+7', '8 '));
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterCode(page, market, phone);
}

export async function enterCode(page: Page, market: Marketplace, identifier: string): Promise<void> {
  const code = page.getByRole('textbox', { name: /^(Code|Код из (письма|СМС))$/ });
  await code.waitFor();
  await code.fill(market.codeFor(identifier));
}
