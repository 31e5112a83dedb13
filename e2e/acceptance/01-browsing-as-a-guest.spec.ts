import { cardsOn } from '../search/search-screen.ts';
import { expect, expectAccessible, test } from '../support/test.ts';

test('Acceptance check 1: a guest sees the empty state or published listings, and Favourite asks to sign in', async ({
  market,
  open,
}) => {
  await market.owner.submitListing({ title: 'Ещё на проверке' });
  const page = await open('/');
  await expect(page.getByText('Nothing matches — reset filters.')).toBeVisible();

  await market.publish({ title: 'Офис на Тверской' });
  await page.reload();
  await expect(cardsOn(page)).toHaveText([/Офис на Тверской/]);
  await expectAccessible(page);

  await cardsOn(page).getByRole('button', { name: 'Favourite' }).click();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
});
