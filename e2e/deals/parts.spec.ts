import { advance, dealAt, readDeal, setSigning } from '../../server/test/actors/deals.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';
import { press, pressInSheet, sheet, showDetails } from './room-steps.ts';

const WAREHOUSE = {
  type: 'warehouse',
  dealKind: 'rent',
  title: 'Склад класса A',
  areaM2: 6000,
  minAreaM2: 500,
  price: 1_800_000,
  deposit: 1_800_000,
  runningCosts: 120_000,
} as const;

test('one tenant compares offers and signs for a part, and another goes on with the rest', async ({ market, open }) => {
  test.slow();
  const listing = await market.publish(WAREHOUSE);
  const cast = { ...market, seeker: await market.newPerson() };
  const [part, whole] = [await dealAt(market, 'documents_check', listing), await dealAt(cast, 'requested', listing)];
  const seeker = await open(`/deals/${part.id}`, { as: market.seeker });
  const owner = await open(`/deals/${part.id}`, { as: market.owner, wide: true, dark: true });

  await test.step('an offer for a part shows what it comes to, and can be taken back', async () => {
    await showDetails(seeker);
    await press(seeker, 'Offer for a part or the whole');
    await sheet(seeker).getByLabel('Area').clear();
    await sheet(seeker).getByLabel('Area').pressSequentially('1000');
    await expect(sheet(seeker).getByLabel('Price')).toHaveValue(/^300\s000$/);
    await sheet(seeker).getByLabel('Term').fill('24');
    await sheet(seeker).getByLabel('Rent-free period').fill('2');
    await sheet(seeker).getByLabel('Yearly indexation').fill('7');
    await expect(sheet(seeker)).toContainText(/Total rent\s*6\s852\s000\s₽\s*Effective rent\s*285\s500/);
    await expectAccessible(seeker);
    await screenshot(seeker, 'part-offer-sheet');
    await pressInSheet(seeker, 'Send the offer');
    await expect(owner.locator('kv-offer-card')).toContainText(/1,000\sm².*6\s852\s000/);
    await screenshot(owner, 'part-offer');
    await expect(seeker.getByRole('button', { name: 'Withdraw' })).toBeInViewport();
    await press(seeker, 'Withdraw');
    await pressInSheet(seeker, 'Withdraw');
    await expect(owner.locator('kv-offer-card')).toHaveCount(0);
  });

  await test.step('the owner compares it with their own', async () => {
    await press(owner, 'Offer for a part or the whole');
    await sheet(owner).getByLabel('Area').fill('1000');
    await sheet(owner).getByLabel('Term').fill('24');
    await pressInSheet(owner, 'Send the offer');
    await press(seeker, 'Accept');
    await pressInSheet(seeker, 'Accept');
    await press(owner, /Compare offers/);
    await expect(sheet(owner)).toContainText(/Accepted.*7\s200\s000.*Withdrawn.*6\s852\s000/);
    await expectAccessible(owner);
    await screenshot(owner, 'compare-offers');
  });

  await setSigning(market, part);
  await showDetails(seeker);
  await expect(seeker.getByText(/1,000\sm² is reserved for this deal/)).toBeVisible();
  await advance(market.curator, part, 'signed');

  const other = await open(`/deals/${whole.id}`, { as: cast.seeker });
  await press(other, /^Terms and documents.*has a warning/);
  await expect(other.getByRole('heading', { name: /What is left: 5,000\sm²/ })).toBeVisible();
  await expectAccessible(other);
  await screenshot(other, 'rest');
  await press(other, 'Offer for what is left');
  await pressInSheet(other, 'Send the offer');
  expect((await readDeal(market.owner, whole)).offer).toMatchObject({ areaM2: 5000, price: 1.5e6, deposit: 1.5e6 });
});
