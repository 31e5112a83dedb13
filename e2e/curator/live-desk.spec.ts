import { listingsApi } from '#shared/listings/listings-api';
import { trustApi } from '#shared/trust/trust-api';
import { button, shown } from '../listings/form-steps.ts';
import { readablePdf } from '../support/readable-pdf.ts';
import { expect, screenshot, test } from '../support/test.ts';

test('the desk catches up with what happened while its event stream was down', async ({ market, open }) => {
  const { id } = await market.owner.submitListing({ title: 'Before the break' });
  const page = await open(`/curator?open=${id}`, {
    as: market.curator,
    wide: true,
    prepare: (device) => device.route('**/api/events', (route) => route.fulfill({ status: 503 })),
  });
  await expect(page.getByRole('link', { name: /Before the break/ })).toBeVisible();
  await expect(button(page, 'Approve')).toBeEnabled();

  await market.owner.submitListing({ title: 'During the break' });
  await market.owner.call(listingsApi.withdraw, { params: { id } });
  await page.context().unroute('**/api/events');
  await expect(page.getByRole('link', { name: /During the break/ })).toBeVisible();
  await expect(shown(page, 'The owner has withdrawn this submission')).toBeVisible();
});

test('ticks wait for a look at a document or a version that came meanwhile', async ({ market, open }) => {
  const { owner, curator, guest } = market;
  const params = await market.publish();
  let isListening: Promise<unknown> | undefined;
  const page = await open(`/curator?open=${params.id}`, {
    as: curator,
    wide: true,
    prepare: async (device) => {
      isListening = device.waitForEvent('response', (reply) => reply.url().endsWith('/api/events'));
    },
  });
  await isListening;
  await expect(button(page, 'Save ticks')).toBeEnabled();

  await owner.call(trustApi.addEvidence, {
    params,
    query: { kind: 'lease' },
    file: { name: 'late.pdf', bytes: readablePdf(['lease']) },
  });
  await expect(page.getByRole('button', { name: /late\.pdf\s*New/ })).toBeVisible();
  await expect(button(page, 'Save ticks')).toHaveCount(0);
  await screenshot(page, 'desk-late-evidence');
  await button(page, 'Open the new document').click();
  await button(page, 'Close').click();
  await expect(button(page, 'Save ticks')).toBeEnabled();

  await (await market.newCurator()).approve(await owner.changeListing(params.id, { areaM2: 900 }));
  await expect(shown(page, 'The owner has sent a new version')).toBeVisible();
  // The desk may hear of the edit before it hears of its approval, which would need a second look.
  await expect(page.locator('.decision').getByRole('status')).toHaveText('Published');
  const area = page.getByRole('checkbox', { name: 'Area and address' });
  await expect(area).toBeDisabled();
  await button(page, 'Review the new version').click();
  await area.check();
  await button(page, 'Save ticks').click();
  await expect.poll(async () => (await guest.listing(params.id)).checks).toHaveProperty('area_address');
});
