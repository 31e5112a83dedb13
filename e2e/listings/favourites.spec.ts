import { favouritesApi } from '#shared/favourites/favourites-api';
import { untilHeld } from '../phone/offline-steps.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';
import { answer, button, shown } from './form-steps.ts';

test('favourites start empty, grey out what left, work offline, and lead to a comparison', async ({ market, open }) => {
  const seeker = await market.newPerson();
  const page = await open('/favourites', { as: seeker });
  await expect(shown(page, 'Save premises to compare later.')).toBeVisible();

  const ids: string[] = [];
  for (let number = 0; number < 6; number++) {
    const { id } = await market.publish({ title: `Офис ${number}` });
    await seeker.call(favouritesApi.add, { params: { listingId: id } });
    ids.unshift(id);
  }
  await market.owner.changeListing(ids[0] ?? '', { title: 'Непроверенный заголовок' });
  await page.reload();
  await expect(page.getByRole('listitem').filter({ hasText: 'No longer available' })).toContainText('Офис 5');
  await expect(shown(page, 'A curator is checking it again')).toBeVisible();
  await expect(page.getByText('Непроверенный заголовок')).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'favourites');

  await untilHeld(page, /Офис 0/);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(shown(page, /^\s*Offline/)).toBeVisible();
  await expect(page.locator('kv-listing-card')).toHaveCount(5);
  await page.unrouteAll();
  await page.reload();

  await page.getByRole('button', { name: 'Remove' }).click();
  await answer(page, 'Remove');
  await expect(page.getByText('No longer available')).toHaveCount(0);
  await button(page, 'Compare').click();
  const ticks = page.getByRole('checkbox');
  for (let place = 0; place < 4; place++) await ticks.nth(place).check();
  await expect(ticks.last()).toBeDisabled();
  await screenshot(page, 'favourites-choosing');
  await button(page, 'Compare · 4').click();
  await expect(page).toHaveURL(`/compare?listings=${ids.slice(1, 5).join()}`);
});
