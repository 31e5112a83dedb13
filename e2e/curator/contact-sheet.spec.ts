import type { Page } from '@playwright/test';
import { api } from '#shared/api';
import { MINUTE } from '#shared/time/durations';
import { samplePhoto } from '../../server/test/person.ts';
import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('a curator finds one supplier’s submissions and approves a sheet of them at once', async ({ market, open }) => {
  test.slow();
  const [agency, person] = [await market.newPerson('Невский пятачок'), await market.newPerson('Пётр')];
  const photos = await Promise.all([1, 2, 3].map(async (seed) => agency.uploadPhoto(await samplePhoto(seed))));
  await person.submitListing({ title: 'Тёплый склад', floor: 30 });
  await agency.submitListing({ title: 'Звоните +7 916 123-45-67', floor: 40, photos });
  const plain = [];
  for (let floor = 1; floor <= 21; floor++) {
    market.clock.advance(MINUTE);
    plain.push(await agency.submitListing({ title: `Офис ${floor}`, floor, photos }));
  }
  const page = await open('/curator', { as: market.curator, wide: true });
  const queue = page.getByRole('region', { name: 'Submissions' });

  await page.getByRole('searchbox').fill('теплый');
  await expect(queue.locator('kv-queue-row')).toContainText(['Тёплый склад']);
  await expect(queue.locator('kv-queue-row')).toHaveCount(1);
  await page.getByRole('searchbox').clear();
  await button(page, 'By supplier').click();
  await expect(queue.getByRole('button', { name: /Невский пятачок.*22/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'desk-suppliers');
  await queue.getByRole('button', { name: /Невский пятачок/ }).click();
  await expect(queue.locator('kv-queue-row')).toHaveCount(22);

  await page.getByRole('link', { name: 'Contact sheet' }).click();
  await expect(page.locator('kv-sheet-card')).toHaveCount(20);
  await expect(page.getByRole('link', { name: /Звоните.*Contacts in the text/ })).toBeAttached();
  await page.getByRole('checkbox', { name: 'Офис 2', exact: true }).click();
  await expectAccessible(page);
  await screenshot(page, 'desk-sheet');
  await agency.call(api.listings.withdraw, { params: plain[2]! });
  await button(page, 'Approve · 19').click();
  await button(page, 'Approve').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Офис 3' })).toContainText(
    'taken back to drafts by the owner',
  );
  await expect(page.locator('kv-sheet-card')).toContainText(['Офис 21']);
  await expect(button(page, 'Approve · 1')).toBeEnabled();
  await expectFits(page);
  expect((await market.guest.call(api.search.list, { query: {} })).items).toHaveLength(18);
  expect((await agency.listing(plain[1]!.id)).status).toBe('in_review');
});
