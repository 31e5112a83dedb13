import { accountsApi } from '#shared/accounts/accounts-api';
import { dealsApi } from '#shared/deals/deals-api';
import { answer, button, field } from '../listings/form-steps.ts';
import { settle } from '../support/looks.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

test('My account shows submissions and deals as they change, and pulls to refresh', async ({ market, open }) => {
  const person = await market.newPerson('Анна Смирнова');
  const submitted = await person.submitListing({ title: 'Склад класса А с пандусом у съезда с Ленинградского шоссе' });
  await person.call(dealsApi.start, { body: { listingId: (await market.publish()).id } });
  const page = await open('/account', { as: person });
  const submissions = page.getByRole('region', { name: 'My submissions' });
  await expect(submissions).toContainText('In review');
  await expect(page.getByRole('region', { name: 'My deals' }).getByRole('link')).toHaveCount(2);

  await market.curator.returnListing(submitted, 'Wrong area');
  await expect(submissions).toContainText('Returned');

  await person.draftListing({ title: 'Новый черновик' });
  // It is loaded when the browser is idle.
  await page.locator('kv-pull-to-refresh').waitFor({ state: 'attached' });
  await settle(page);
  const finger = await page.context().newCDPSession(page);
  for (const [type, y] of [
    ['touchStart', 150],
    ['touchMove', 220],
    ['touchMove', 400],
  ] as const) {
    await finger.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 200, y }] });
  }
  const reread = page.waitForRequest('**/api/deals?*');
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await reread;
  await expect(submissions).toContainText('Новый черновик');
  await expectAccessible(page);
  await screenshot(page, 'account');
});

test('the profile, language and theme can be changed, and signing out asks first', async ({ market, open }) => {
  const person = await market.newPerson();
  const page = await open('/account', { as: person, wide: true });
  await button(page, 'Edit profile').click();
  await field(page, 'Phone').fill('12');
  await button(page, 'Save').click();
  await expect(field(page, 'Phone')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await screenshot(page, 'profile-sheet');
  await field(page, 'Phone').fill('8 921 000-11-22');
  await person.call(accountsApi.changeMe, { body: { name: 'Renamed on the phone' } });
  await button(page, 'Save').click();
  await expect(page.locator('kv-profile-card')).toContainText(/Renamed on the phone.*\+7 921 000-11-22/);

  await button(page, 'Dark').click();
  await button(page, 'Русский').click();
  await expect.poll(async () => (await person.call(accountsApi.me)).language).toBe('ru');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Мои объявления' })).toBeVisible();
  await expect(page.locator('html[lang=ru][data-theme=dark]')).toBeAttached();
  await expectAccessible(page);
  await screenshot(page, 'account-wide-dark');

  await button(page, 'Выйти').click();
  await answer(page, 'Выйти');
  await expect(page).toHaveURL('/search');
  await page.goto('/deals');
  await expect(page).toHaveURL('/sign-in?next=%2Fdeals');
});
