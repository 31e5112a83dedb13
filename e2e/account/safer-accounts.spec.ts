import { accountsApi } from '#shared/accounts/accounts-api';
import { MINUTE } from '#shared/time/durations';
import { authenticatorCode, newPhone, personByPhone } from '../../server/test/actors/accounts.ts';
import { button, field } from '../listings/form-steps.ts';
import { enterCode, signInByPhone, signInOnScreen } from '../support/sign-in.ts';
import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';

test('a phone opens an account, which later needs a code to export and a new consent to write', async ({
  newMarket,
  open,
}) => {
  const market = await newMarket({ CONSENT_URL: 'https://example.com/consent' });
  const phone = newPhone();
  const page = await open('/sign-in?next=/privacy', { market });
  await signInByPhone(page, market, phone);
  await expect(page.getByRole('link', { name: 'Read the consent' })).toHaveAttribute(
    'href',
    'https://example.com/consent',
  );
  await field(page, 'Name').fill('Пётр Телефонов');
  await page.getByRole('checkbox', { name: 'I consent' }).check();
  await expectAccessible(page);
  await screenshot(page, 'profile-by-phone');
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Ways to sign in' })).toBeVisible();

  market.clock.advance(10 * MINUTE);
  await button(page, 'Download my data').click();
  await page.getByRole('button', { name: 'Send a code to +7 916' }).click();
  await expect(page.getByRole('button', { name: 'New code in' })).toBeDisabled();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await enterCode(page, market, phone);
  await download;

  const listing = await market.publish();
  await page.goto(`/listings/${listing.id}`);
  const heart = page.getByRole('button', { name: /favourite/i }).first();
  await heart.waitFor();
  market.services.settings.CONSENT_VERSION = 'next';
  await heart.click();
  await expect(page.getByRole('heading', { name: 'The consent has changed' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'I consent' }).check();
  await screenshot(page, 'consent-again');
  await button(page, 'Continue').click();
  await expect.poll(() => market.services.db.selectFrom('favourites').select('listingId').execute()).toHaveLength(1);
});

test('a user of e-mail backs out of a second account, adds the number to their own, and removes it', async ({
  market,
  open,
}) => {
  const [phone, { seeker }] = [newPhone(), market];
  const taken = (await personByPhone(market)).phone;
  const stray = await open('/sign-in');
  await signInByPhone(stray, market, phone);
  await button(stray, 'I already have an account').click();
  await expect(stray.getByText('Sign in by e-mail, and add the number')).toBeVisible();

  market.clock.advance(10 * MINUTE);
  const page = await open('/privacy', { as: seeker, language: 'ru', dark: true });
  await expect(button(page, 'Добавить')).toBeVisible();
  await expectFits(page);
  await screenshot(page, 'ways-in');
  await button(page, 'Добавить').click();
  await screenshot(page, 'confirm');
  await page.getByRole('button', { name: `Код на ${seeker.email}` }).click();
  await enterCode(page, market, seeker.email);
  for (const number of [taken, phone]) {
    await field(page, 'Мобильный телефон').fill(number);
    await button(page, 'Получить код').click();
    await expect(field(page, 'Код из СМС')).toBeVisible();
    await field(page, 'Код из СМС').fill(market.codeFor(number));
    if (number === phone) break;
    await expect(page.getByText('уже занят другим аккаунтом')).toBeVisible();
    await screenshot(page, 'way-in-taken');
    await page.locator('kv-sheet-frame').getByRole('button', { name: 'Назад' }).click();
  }
  await expect(button(page, 'Изменить')).toHaveCount(2);
  expect((await seeker.call(accountsApi.me)).provedPhone).toBe(phone);

  await button(page, 'Изменить').last().click();
  await screenshot(page, 'change-phone');
  await button(page, 'Удалить этот способ входа').click();
  await screenshot(page, 'remove-phone');
  await page.getByRole('button', { name: 'Удалить', exact: true }).click();
  await expect(button(page, 'Добавить')).toBeVisible();
  expect((await seeker.call(accountsApi.me)).provedPhone).toBeNull();
});

test('a curator enrols an authenticator, also after leaving halfway, and gives its code next time', async ({
  newMarket,
  open,
}) => {
  const market = await newMarket({ CURATOR_SECOND_FACTOR: 'on' });
  const { email } = market.curator;
  const page = await open('/curator', { market });
  await screenshot(page, 'sign-in');
  await signInOnScreen(page, market, email);
  const secret = (await page.locator('code').innerText()).replaceAll(' ', '');
  await page.goto('/curator');
  await expect(page.getByRole('img', { name: 'QR picture' })).toBeVisible();
  await expectAccessible(page);
  await expectFits(page);
  await screenshot(page, 'enrol');
  const used = authenticatorCode(market, secret);
  await field(page, 'Code from the authenticator').fill(used);
  await expect(page).toHaveURL(/\/curator/);

  const desk = await open('/curator', { market, wide: true, language: 'ru' });
  await field(desk, 'Электронная почта').fill(email);
  await desk.keyboard.press('Enter');
  await enterCode(desk, market, email);
  await field(desk, 'Код из аутентификатора').fill(used);
  await expect(desk.getByText('Код неверный или уже использован')).toBeVisible();
  await screenshot(desk, 'second-factor');
  market.clock.advance(MINUTE);
  await field(desk, 'Код из аутентификатора').fill(authenticatorCode(market, secret));
  await expect(desk).toHaveURL(/\/curator/);
});
