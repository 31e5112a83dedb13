import { accountsApi } from '#shared/accounts/accounts-api';
import { deskApi } from '#shared/desk/desk-api';
import { listingsApi } from '#shared/listings/listings-api';
import { DAY, shifted } from '#shared/time/durations';
import { trustApi } from '#shared/trust/trust-api';
import { samplePhoto } from '../../server/test/person.ts';
import { button, field, shown } from '../listings/form-steps.ts';
import { withoutLiveUpdates } from '../support/hurry.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

test('a curator ticks new evidence on a published listing, and renews an old check', async ({ market, open }) => {
  const params = await market.publish({ title: 'With a fresh extract' });
  const old = shifted(new Date(), -31 * DAY);
  await market.services.db
    .updateTable('listings')
    .set({ checks: JSON.stringify({ ownership: old, photos: old }) })
    .where('id', '=', params.id)
    .execute();
  const file = { name: 'egrn.jpg', bytes: await samplePhoto() };
  await market.owner.call(trustApi.addEvidence, { params, query: { kind: 'egrn' }, file });
  const second = await market.publish({ title: 'With a lease', floor: 2 });
  await market.owner.call(trustApi.addEvidence, { params: second, file });
  await market.owner.submitListing({ title: 'A new submission' });
  const page = await open('/curator', { as: market.curator, wide: true });
  const opened = (name: string) => page.getByRole('heading', { name, exact: true });

  await expect(page.getByRole('link', { name: 'Submissions · 3' })).toBeVisible();
  await expect(page.getByRole('link', { name: /A new submission/ })).toBeVisible();
  await shown(page, 'Published, with new evidence').click();
  await page.getByRole('link', { name: /With a fresh extract/ }).click();
  await expect(page.getByRole('button', { name: /EGRN extract.*egrn\.jpg/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'desk-recheck');
  await page.getByRole('button', { name: /^Renew/ }).click();
  await page.getByRole('checkbox', { name: 'Encumbrances' }).check();
  await expect(button(page, 'Save ticks')).toBeEnabled();
  await page.keyboard.press('s');

  await expect(opened('With a lease')).toBeVisible();
  await expect(page.getByRole('link', { name: /With a fresh extract/ })).toHaveCount(0);
  const { checks, updatedAt } = await market.guest.listing(params.id);
  expect(checks).toEqual({ ownership: updatedAt, encumbrances: updatedAt, photos: old });

  await button(page, 'Save ticks').click();
  await expect(opened('A new submission')).toBeVisible();
  await market.owner.call(trustApi.addEvidence, { params: second, file: { ...file, bytes: await samplePhoto(2) } });
  await expect(shown(page, 'Published, with new evidence · 1')).toBeVisible();
});

test('a colleague sees who has opened new evidence, and their open-next passes over it', async ({ market, open }) => {
  const file = { name: 'egrn.jpg', bytes: await samplePhoto() };
  const [first, second] = [await market.publish({ title: 'The first' }), await market.publish({ title: 'The second' })];
  for (const params of [first, second]) await market.owner.call(trustApi.addEvidence, { params, file });
  await open(`/curator/submissions/${first.id}`, { as: await market.newCurator('Olga') });
  const taker = async (params: { id: string }) => (await market.curator.call(deskApi.review, { params })).takenBy?.name;
  await expect.poll(() => taker(first)).toBe('Olga');

  const page = await open('/curator', { as: market.curator, wide: true });
  await shown(page, 'Published, with new evidence').click();
  await expect(page.getByRole('link', { name: /The first.*Taken by Olga/ })).toBeVisible();
  await page.keyboard.press('n');
  await expect(page.getByRole('heading', { name: 'The second', exact: true })).toBeVisible();
  await screenshot(page, 'desk-recheck-taken');

  await expect.poll(() => taker(second)).toBeDefined();
  const third = await open('/curator', { as: await market.newCurator(), wide: true });
  await button(third, 'Open the oldest').click();
  await expect(shown(third, 'Taken by Olga until')).toBeVisible();
});

test('the listings to check again go on past their first page', async ({ market, open }) => {
  const file = { name: 'egrn.jpg', bytes: await samplePhoto() };
  for (let number = 1; number <= 21; number++) {
    const params = await market.publish({ title: `Premises ${number}` });
    await market.owner.call(trustApi.addEvidence, { params, file });
  }
  const page = await open('/curator', { as: market.curator });
  await shown(page, 'Published, with new evidence · 21').click();
  await button(page, 'Show more').click();
  await page.getByRole('link', { name: /Premises 21/ }).click();
  await page.getByRole('button', { name: /egrn\.jpg/ }).click();
  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toHaveJSProperty('naturalWidth', 240);
});

test('the desk gets over a failed load, and keeps ticks and a remark in the owner’s language while offline', async ({
  market,
  open,
}) => {
  await market.owner.call(accountsApi.changeMe, { body: { language: 'ru' } });
  const { id } = await market.owner.submitListing({ title: 'Call 8 916 123-45-67' });
  const page = await open(`/curator/submissions/${id}`, {
    as: market.curator,
    prepare: async (device) => {
      await withoutLiveUpdates(device);
      await device.route('**/review', (route) => route.fulfill({ status: 503 }));
    },
  });
  await expect(button(page, 'Retry')).toBeVisible();
  await page.context().unroute('**/review');
  await button(page, 'Retry').click();
  await page.getByRole('checkbox', { name: 'Area and address' }).check();
  await button(page, 'Return').click();
  await field(page, 'Remark').fill('Typed before the tunnel');
  await button(page, 'Contacts').click();
  await expect(shown(page, 'templates are added in Russian')).toBeVisible();

  await page.context().setOffline(true);
  await expect(button(page, 'Send back')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(page.getByRole('checkbox', { name: 'Area and address', includeHidden: true })).toBeChecked();
  await button(page, 'Send back').click();
  await expect(page.locator('ion-toast')).toContainText('Sent back');
  expect(await market.owner.listing(id)).toMatchObject({
    curatorRemark: expect.stringContaining('Typed before the tunnel'),
    fieldRemarks: { title: expect.stringContaining('Уберите из текста телефоны') },
  });
});

test('the reason for turning a listing down stays with its owner through relisting', async ({ market, open }) => {
  const params = await market.owner.submitListing();
  await market.curator.archiveListing(params.id, 'Somebody else’s photos');
  await market.owner.call(listingsApi.relist, { params });
  const page = await open(`/submissions/${params.id}/edit`, { as: market.owner });
  await expect(shown(page, 'Somebody else’s photos')).toBeVisible();
});
