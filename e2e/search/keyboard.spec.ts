import type { Locator } from '@playwright/test';
import { expect, test } from '../support/test.ts';
import { cardsOn } from './search-screen.ts';

async function tabTo(target: Locator) {
  await target.waitFor();
  for (let tabs = 0; tabs < 20 && !(await target.evaluate((each) => each.matches(':focus'))); tabs++)
    await target.page().keyboard.press('Tab');
  await expect(target).toBeFocused();
}

test('a keyboard skips the list for the map, opens a pin’s listing and comes back to it', async ({ market, open }) => {
  await market.publish({ price: 7_000_000 });
  const page = await open('/search', { wide: true });
  const pin = page.getByRole('button', { name: '7 млн' });
  await pin.waitFor();
  await tabTo(page.getByRole('button', { name: 'Skip to the map' }));
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expect(cardsOn(page).locator(':focus')).toHaveCount(0);
  await tabTo(pin);
  await page.keyboard.press('Enter');

  const card = page.getByRole('region', { name: 'At this point' });
  await expect(card).toBeFocused();
  await tabTo(card.getByRole('link'));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Office for sale' })).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('button', { name: 'Back' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(card.getByRole('link')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(pin).toBeFocused();
});
