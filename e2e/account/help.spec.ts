import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';

test('a guest reads Help in their language, and only a curator is offered the curator’s guide', async ({
  market,
  open,
}) => {
  const guest = await open('/account', { language: 'ru' });
  await guest.getByRole('link', { name: 'Помощь' }).click();
  await expect(guest.getByRole('heading', { name: 'Как снять или купить помещение' })).toBeVisible();
  await expect(guest.getByRole('button', { name: 'Куратору' })).toHaveCount(0);
  await expect(guest.getByRole('img', { name: 'Экран поиска' })).toHaveJSProperty('naturalWidth', 585);
  await screenshot(guest, 'help-phone');
  await expectAccessible(guest);
  await expectFits(guest);

  await guest.getByRole('button', { name: 'Сдать или продать' }).click();
  await expect(guest.getByRole('heading', { name: 'Как сдать или продать помещение' })).toBeVisible();
  await expectFits(guest);

  const curator = await open('/help', { as: market.curator, wide: true, dark: true });
  await expect(curator.getByRole('button', { name: 'For curators' })).toHaveAttribute('aria-pressed', 'true');
  await expect(curator.getByRole('heading', { name: 'Check a submission' })).toBeVisible();
  await screenshot(curator, 'help-desktop');
  await expectAccessible(curator);
});
