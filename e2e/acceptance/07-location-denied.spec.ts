import { openFilters } from '../search/search-screen.ts';
import { expect, expectAccessible, test } from '../support/test.ts';

test('Acceptance check 7: without location permission the distance controls are disabled, with a hint', async ({
  open,
}) => {
  // Granting an empty list denies every permission.
  const page = await open('/search', { prepare: (device) => device.grantPermissions([]) });
  const hint = page
    .getByRole('status')
    .filter({ hasText: 'Enable location to filter and sort by distance. Access is blocked' });

  const sheet = await openFilters(page);
  await expect(sheet.getByRole('textbox', { name: 'Maximum distance' })).toBeDisabled();
  await expect(hint).toBeVisible();
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Sort:/ }).click();
  await expect(page.getByRole('button', { name: 'Distance', exact: true })).toBeDisabled();
  await expect(hint).toBeVisible();
});
