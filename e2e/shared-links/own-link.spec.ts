import type { BrowserContext } from '@playwright/test';
import { expect, test } from '../support/test.ts';

test('an owner who opens their own link is never offered Start deal, and a guest is at once', async ({
  market,
  open,
}) => {
  const { id } = await market.publish();
  const reply = Promise.withResolvers<void>();
  const prepare = (device: BrowserContext) =>
    device.route(`**/api/listings/${id}`, (route) => reply.promise.then(() => route.continue()));

  const guest = await open(`/listings/${id}`, { prepare });
  await expect(guest.getByRole('button', { name: 'Start deal' })).toBeVisible();
  // Last, since the app gives up on a reply that is held for long.
  const owner = await open(`/listings/${id}`, { as: market.owner, prepare });
  await expect(owner.getByRole('button', { name: 'Start deal' })).toHaveCount(0);

  reply.resolve();
  await expect(owner.getByRole('link', { name: 'Edit' })).toBeVisible();
});
