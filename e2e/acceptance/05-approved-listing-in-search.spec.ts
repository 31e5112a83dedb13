import { cardsOn, openFilters } from '../search/search-screen.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 5: an approved warehouse is found by its type, with the checked badge and its price per m²', async ({
  market,
  open,
}) => {
  await market.publish({ type: 'office' });
  const submitted = await market.owner.submitListing({ type: 'warehouse', areaM2: 600, price: 25_000_000 });
  const page = await open('/search', { as: market.seeker });
  await expect(cardsOn(page)).toHaveText([/Office/]);

  const desk = await open(`/curator/submissions/${submitted.id}`, { as: market.curator });
  await desk.getByRole('button', { name: /^Approve/ }).click();
  await expect(desk.getByRole('heading', { name: 'The queue is empty' })).toBeVisible();

  const sheet = await openFilters(page);
  await sheet.getByRole('button', { name: 'Warehouse' }).click();
  await sheet.getByRole('button', { name: 'Show 1 listing' }).click();

  await expect(cardsOn(page)).toHaveText([/Warehouse/]);
  await expect(cardsOn(page)).toContainText('Checked');
  await expect(cardsOn(page)).toContainText('41 667 ₽/m²');
});
