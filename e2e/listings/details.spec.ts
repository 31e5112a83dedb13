import { untilHeld } from '../phone/offline-steps.ts';
import { expect, expectAccessible, test } from '../support/test.ts';
import { answer, button, shown } from './form-steps.ts';

test('an opened listing is kept for offline use, until it is known to be gone', async ({ market, open }) => {
  const { id, title } = await market.publish({ tenantRent: 100_000 });
  const page = await open(`/listings/${id}`, { as: market.seeker, wide: true, dark: true });
  await expect(page.locator('kv-income-card')).toContainText('12.0%');
  await expect(page.getByRole('link', { name: 'Calculator' })).toHaveAttribute('href', `/calculator?listing=${id}`);
  await expectAccessible(page);

  await untilHeld(page, new RegExp(`"listing ${id}"`));
  // As the service worker does: the app's bare page, without the listing in it.
  await page.route(`/listings/${id}`, async (route) =>
    route.fulfill({ response: await route.fetch({ url: market.url }) }),
  );
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(shown(page, /^\s*Offline/)).toBeVisible();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(button(page, 'Start deal')).toBeDisabled();

  await market.owner.archiveListing(id);
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await expect(page.getByText(title)).toHaveCount(0);
});

test('details lead on to similar premises nearby, judged for the same business', async ({ market, open }) => {
  const place = { city: 'Казань', lat: 55.79, lon: 49.12 };
  const [{ id }, similar] = [
    await market.publish(place),
    await market.publish({ ...place, areaM2: 150, tenantLeaseEnd: '2099-03-01' }),
  ];
  await market.publish({ ...place, areaM2: 500 });
  const page = await open(`/listings/${id}`);
  const cafe = page.getByRole('button', { name: /^Café/ });
  await cafe.click();
  await button(page, 'Report this listing').scrollIntoViewIfNeeded();
  await page.locator('kv-listing-card').getByRole('link').click();
  await expect(page).toHaveURL(`/listings/${similar.id}`);
  await expect(page.getByRole('heading', { name: /Sale · 150/ })).toBeVisible();
  await expect(cafe).toHaveAttribute('aria-pressed', 'true');
  await expect(page.locator('kv-income-card')).toContainText(/Lease ends\s*01\.03\.2099\s*Not stated: .*rent/);
});

test('a curator archives a listing, and its owner is told why', async ({ market, open }) => {
  const { id } = await market.publish();
  const page = await open(`/listings/${id}`, { as: market.curator });
  await page.getByRole('link', { name: 'Check or archive' }).click();
  await button(page, 'Archive with a reason').click();
  await page.getByRole('textbox', { name: 'Reason, for the owner' }).fill('Помещение уже продано');
  await answer(page, 'Archive');
  await expect(page.locator('ion-toast')).toContainText('Archived');
  expect(await market.owner.listing(id)).toMatchObject({ status: 'archived', curatorRemark: 'Помещение уже продано' });
});
