import { listingsApi } from '#shared/listings/listings-api';
import { DAY, shifted } from '#shared/time/durations';
import { trustApi } from '#shared/trust/trust-api';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';
import { addOnePhoto, answer, button, choose, field, fillShortForm, shown, unfold } from './form-steps.ts';

const PDF = { name: 'egrn.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7\n%%EOF\n') };

test('an owner states the real price and the facts, attaches evidence, and fixes a marked field', async ({
  market,
  open,
}) => {
  const page = await open('/submissions/new', { as: market.owner });
  await fillShortForm(page, 'Помещение под кафе', { type: 'Retail', kind: 'Rent' });
  await addOnePhoto(page);
  await choose(page, 'Rent is given', 'per m² a year');
  await field(page, 'Rent').fill('48 000');
  await field(page, 'Area').fill('75');
  await unfold(page, 'Costs and terms');
  await choose(page, 'VAT', 'Added on top');
  await field(page, 'Running costs').fill('37 500');
  await expect(shown(page, /300\s000\s₽ per month · 4\s000\s₽\/m² · all-in 411\s750\s₽/)).toBeVisible();
  await field(page, 'VAT rate').fill('5');
  await expect(shown(page, /all-in 354\s375\s₽/)).toBeVisible();
  await unfold(page, 'Power, ceiling and features');
  await field(page, 'Power').fill('350');
  await choose(page, 'Extraction', 'No');
  await expect(page.getByText('Sitting tenant')).toHaveCount(0);

  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach: EGRN extract' }).click();
  await (await chooser).setFiles(PDF);
  await expect(shown(page, 'egrn.pdf')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Submit').click();
  await expect(shown(page, 'A curator is checking it')).toBeVisible();

  const params = await market.curator.listing(page.url().split('/').at(-1) ?? '');
  expect(params).toMatchObject({ price: 300_000, vatPct: 5, allInPrice: 354_375, extraction: false, parking: null });
  expect((await market.curator.call(trustApi.listEvidence, { params })).items).toMatchObject([{ kind: 'egrn' }]);
  const body = { revision: params.revision, remark: 'Проверьте мощность', fieldRemarks: { powerKw: 'В акте 35 кВт' } };
  await market.curator.call(listingsApi.return, { params, body });

  await page.getByRole('link', { name: 'Edit' }).click();
  await expect(page.locator('kv-fact-field', { has: field(page, 'Power') })).toContainText('В акте 35 кВт');
  await choose(page, 'Rent is given', 'per m² a month');
  await expect(field(page, 'Rent')).toHaveValue(/^4\s000$/);
  await field(page, 'Power').fill('35');
  await screenshot(page, 'form-remark');
  await button(page, 'Submit').click();
  await expect(shown(page, 'A curator is checking it')).toBeVisible();
  expect(await market.owner.listing(params.id)).toMatchObject({ price: 300_000, powerKw: 35 });
});

test('a saved rent is converted between units, also after its area is corrected', async ({ market, open }) => {
  const { id } = await market.publish({ dealKind: 'rent', areaM2: 75, price: 300_000 });
  const page = await open(`/submissions/${id}/edit`, { as: market.owner });
  await choose(page, 'Rent is given', 'per m² a year');
  await field(page, 'Area').fill('80');
  await expect(shown(page, /320\s000\s₽ per month/)).toBeVisible();
  await choose(page, 'Rent is given', 'per month');
  await expect(field(page, 'Rent')).toHaveValue(/^320\s000$/);
});

test('an owner confirms an old offer with one tap, archives it, and relists it', async ({ market, open }) => {
  const { id } = await market.publish();
  const confirmedAt = shifted(new Date(), -31 * DAY);
  await market.services.db.updateTable('listings').set({ confirmedAt }).where('id', '=', id).execute();
  const page = await open(`/submissions/${id}`, { as: market.owner });
  await expect(shown(page, 'Does the offer still stand?')).toBeVisible();
  await button(page, 'The offer stands').click();
  await expect(shown(page, 'Seekers can find it')).toBeVisible();

  await button(page, 'Archive').click();
  await expect(shown(page, 'unsigned deals are cancelled')).toBeVisible();
  await answer(page, 'Archive');
  await button(page, 'Relist').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'A curator is checking it')).toBeVisible();
});

test('an owner is told which ticks an edit of a published listing drops', async ({ market, open }) => {
  const { id, revision } = await market.owner.submitListing();
  const body = { revision, checks: ['ownership' as const, 'area_address' as const] };
  await market.curator.call(listingsApi.approve, { params: { id }, body });
  const page = await open(`/submissions/${id}/edit`, { as: market.owner });
  await field(page, 'Area').fill('120');
  await button(page, 'Submit').click();
  await expect(shown(page, 'checked again: “Area and address”.')).toBeVisible();
});

test('a café owner sees the real price, what was checked and whether it suits, and reports it', async ({
  market,
  open,
}) => {
  const costs = {
    dealKind: 'rent',
    areaM2: 75,
    price: 330_000,
    runningCosts: 37_500,
    vat: 'added',
    deposit: 600_000,
  } as const;
  const fittings = { floor: 1, powerKw: 35, ceilingM: 3.8, separateEntrance: true, waterAndDrain: true } as const;
  const { id } = await market.publish({ type: 'retail', ...costs, ...fittings });
  const { revision } = await market.owner.changeListing(id, { price: 300_000 });
  await market.curator.call(listingsApi.approve, {
    params: { id },
    body: { revision, checks: ['ownership', 'photos'] },
  });
  const aged = JSON.stringify({ ownership: shifted(new Date(), -31 * DAY), photos: new Date() });
  await market.services.db.updateTable('listings').set({ checks: aged }).where('id', '=', id).execute();

  const page = await open(`/listings/${id}`, { as: market.seeker });
  const row = (text: string) => page.locator('.row', { hasText: text }).first();
  await expect(shown(page, /4\s000\s₽\/m²\s+a month · 48\s000\s₽\/m² a year/)).toBeVisible();
  await expect(row('All-in, a month')).toContainText(/411\s750\s₽/);
  await expect(page.locator('kv-costs-card kv-left-out')).toContainText('Not stated: commission');
  await expect(row('Cash to move in')).toContainText(/from 1\s011\s750\s₽/);
  await expect(row('Owner, by the EGRN extract')).toContainText('over 30 days old');
  await expect(page.locator('kv-checks-card kv-left-out')).toHaveText('Not checked: area and address, encumbrances');
  await expect(page.locator('kv-price-history-card')).toContainText('−9.1%');
  await expect(page.getByRole('link', { name: 'Calculator' })).toHaveCount(0);

  await expect(button(page, 'Pickup point: Fits')).toBeVisible();
  await expect(button(page, 'Storage: Does not fit')).toBeVisible();
  await button(page, 'Café: Unknown: facts are missing').click();
  await expect(page.locator('kv-suitability-card kv-left-out')).toHaveText('Not stated: extraction');
  await expectAccessible(page);

  await button(page, 'Report this listing').click();
  await button(page, 'Wrong price or hidden costs').click();
  await screenshot(page, 'report');
  await button(page, 'Send report').click();
  await expect(shown(page, 'A curator will look at it')).toBeVisible();
  const reports = await market.services.db.selectFrom('reports').select('reason').where('listingId', '=', id).execute();
  expect(reports).toEqual([{ reason: 'wrong_price' }]);
});
