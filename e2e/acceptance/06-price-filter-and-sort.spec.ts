import { cardsOn, openFilters, setRange, sortBy } from '../search/search-screen.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 6: a price of 1M–10M leaves the 5M listing, and results sort by price per m²', async ({
  market,
  open,
}) => {
  await market.publish({ title: 'Five million', price: 5_000_000, areaM2: 100 });
  await market.publish({ title: 'Twenty million', price: 20_000_000, areaM2: 1000 });
  const page = await open('/search');

  const sheet = await openFilters(page);
  await setRange(sheet, 'Price', '1 000 000', '10 000 000');
  await sheet.getByRole('button', { name: 'Show 1 listing' }).click();
  await sortBy(page, 'Price per m²');
  await expect(page).toHaveURL(/sort=/);
  await expect(cardsOn(page)).toHaveText([/Five million/]);

  await test.step('where the order of prices differs from the order per m²', async () => {
    await market.publish({ title: 'Nine million', price: 9_000_000, areaM2: 300 });
    await market.publish({ title: 'Two million', price: 2_000_000, areaM2: 50 });
    await page.reload();
    await expect(cardsOn(page)).toHaveText([/Nine million/, /Two million/, /Five million/]);
    await sortBy(page, 'Dearest per m²');
    await expect(cardsOn(page)).toHaveText([/Five million/, /Two million/, /Nine million/]);
    await sortBy(page, 'Price');
    await expect(cardsOn(page)).toHaveText([/Two million/, /Five million/, /Nine million/]);
  });
});
