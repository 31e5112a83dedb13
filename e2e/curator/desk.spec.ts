import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { listingsApi } from '#shared/listings/listings-api';
import { HOUR } from '#shared/time/durations';
import { trustApi } from '#shared/trust/trust-api';
import { samplePhoto } from '../../server/test/person.ts';
import { readablePdf } from '../support/readable-pdf.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const queued = (page: Page, title: string) => page.getByRole('region', { name: 'Submissions' }).getByText(title);

test('a curator works through the queue from the keyboard', async ({ market, open }) => {
  const { owner, seeker, curator } = market;
  market.clock.advance(-5 * HOUR);
  await market.publish({ title: 'The original', cadastralNumber: '77:01:0001001:1234' }, seeker);
  const first = await owner.submitListing({
    title: 'A likely copy',
    areaM2: 6000,
    cadastralNumber: '77:01:0001001:1234',
    description: 'Светлое помещение у метро. Звоните: 8 916 123-45-67',
    pointSource: 'manual',
    photos: [await owner.uploadPhoto(await samplePhoto(1)), await owner.uploadPhoto(await samplePhoto(2))],
  });
  const file = { name: 'egrn.pdf', bytes: readablePdf(['Area 600', 'No encumbrances']) };
  await owner.call(trustApi.addEvidence, { params: first, query: { kind: 'egrn' }, file });
  const second = await owner.submitListing({ title: 'An honest office', floor: 2 });
  const third = await owner.submitListing({ title: 'Another office', floor: 3 });
  market.clock.advance(5 * HOUR);
  const page = await open('/curator', { as: curator, wide: true });

  await test.step('reads the flags and the evidence', async () => {
    await expect(page.getByRole('link', { name: 'Submissions · 3' })).toBeVisible();
    await expect(page.getByRole('link', { name: /A likely copy.*waiting \d\sh/ })).toBeVisible();
    await page.keyboard.press('n');
    await expect(page.getByRole('link', { name: 'The original' })).toBeVisible();
    await expect(page.getByText('same cadastral number · another owner')).toBeVisible();
    await expect(page.getByText('Description: 8 916 123-45-67')).toBeVisible();
    await expect(page.getByText('Pin placed by hand').first()).toBeVisible();

    await page.keyboard.press('e');
    const viewer = page.locator('kv-document-viewer');
    await expect(viewer).toContainText(/Area\s*6,000\sm²/);
    // A screenshot of something taller than the window resizes it for a moment, which moves the focus.
    const firstPage = await viewer.getByRole('img', { name: 'Area 600' }).evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight);
      canvas.getContext('2d')!.drawImage(image, 0, 0);
      return [...(await (await canvas.convertToBlob()).bytes())];
    });
    const { channels } = await sharp(Buffer.from(firstPage)).stats();
    expect(channels[0]?.stdev, 'the page has ink on it').toBeGreaterThan(50);
    await expectAccessible(page);
    await expect(viewer.getByRole('region', { name: 'Pages' })).toBeFocused();
    await page.keyboard.press('End');
    await expect(viewer.getByRole('img', { name: 'No encumbrances' })).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(viewer).toHaveCount(0);
  });

  await test.step('returns it with a template and a note on a field, and typing fires no shortcut', async () => {
    await page.keyboard.press('r');
    const remark = page.getByLabel('Remark', { exact: true });
    await expect(remark).toBeFocused();
    await page.keyboard.type('a jank area');
    await button(page, 'Contacts').click();
    await page.getByLabel('Add a note to a field').selectOption('areaM2');
    await page.getByRole('textbox', { name: 'Area' }).fill('The extract says 600');
    await page.keyboard.press('Escape');
    await queued(page, 'Another office').click();
    await expect(heading(page, 'Another office')).toBeVisible();
    await queued(page, 'A likely copy').click();
    await expect(heading(page, 'A likely copy')).toBeVisible();
    await button(page, 'Return').click();
    await expect(remark).toBeFocused();
    await expect(remark).toHaveValue(/^a jank area/);
    await expectAccessible(page);
    await screenshot(page, 'desk-return');
    await page.keyboard.press('Control+Enter');
    await expect(heading(page, 'An honest office')).toBeVisible();
    expect(await owner.listing(first.id)).toMatchObject({
      curatorRemark: 'a jank area\nRemove phones, e-mails and links from the text.',
      fieldRemarks: { areaM2: 'The extract says 600', description: expect.stringContaining('Remove phones') },
    });
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.locator('kv-review-panel .reading')).toBeFocused();
  });

  await test.step('ticks and approves, and the held key does not approve the next one', async () => {
    await expect(button(page, 'Approve')).toBeEnabled();
    await page.keyboard.press('2');
    await page.getByRole('checkbox', { name: 'Photos of these premises' }).check();
    await page.keyboard.down('a');
    await expect(heading(page, 'Another office')).toBeVisible();
    await expect(button(page, 'Approve')).toBeEnabled();
    await page.keyboard.down('a');
    await page.keyboard.up('a');
    expect(Object.keys((await owner.listing(second.id)).checks).sort()).toEqual(['area_address', 'photos']);
  });

  await test.step('sees the resubmission arrive, with what changed', async () => {
    await owner.changeListing(first.id, { areaM2: 600 });
    await owner.call(listingsApi.submit, { params: first });
    await expect(page.getByRole('link', { name: /A likely copy.*resubmitted/ })).toBeVisible();
    await page.keyboard.press('j');
    await expect(page.getByRole('deletion')).toHaveText('6,000 m²');
    await expect(page.getByRole('insertion')).toHaveText('600 m²');
    await expect(page.getByText('not changed')).toBeVisible();
    await expect(button(page, 'Approve')).toBeEnabled();
    await expectAccessible(page);
    await screenshot(page, 'desk-review');
  });

  await test.step('approves with the same key in the Russian layout', async () => {
    await page.locator('body').dispatchEvent('keydown', { key: 'ф', code: 'KeyA' });
    await expect(queued(page, 'A likely copy')).toHaveCount(0);
    expect(await owner.listing(first.id)).toMatchObject({ status: 'published', checks: {} });
    expect(await owner.listing(third.id)).toMatchObject({ status: 'in_review' });
  });
});

test('a laptop shows what changed, the flags, the ticks and the decision without scrolling', async ({
  market,
  open,
}) => {
  const { owner, seeker, curator } = market;
  const cadastralNumber = '77:01:0001001:1234';
  const story = 'Тёплый склад с ровным полом, рампой и удобным подъездом для фур. '.repeat(20);
  await market.publish({ title: 'Склад у трассы', cadastralNumber }, seeker);
  const params = await owner.submitListing({
    title: 'Тёплый склад с воротами рядом с Ленинградским шоссе',
    description: `${story}Звоните: 8 916 123-45-67. ${story}`,
    areaM2: 6000,
    cadastralNumber,
    pointSource: 'manual',
    photos: [await owner.uploadPhoto(await samplePhoto(1)), await owner.uploadPhoto(await samplePhoto(2))],
  });
  for (const kind of ['egrn', 'lease'] as const) {
    const file = { name: `${kind}.pdf`, bytes: readablePdf([kind]) };
    await owner.call(trustApi.addEvidence, { params, query: { kind }, file });
  }
  const remarks = { remark: 'Исправьте площадь и уберите телефон', fieldRemarks: { areaM2: 'В выписке 600 м²' } };
  await curator.call(listingsApi.return, { params, body: { revision: params.revision, ...remarks } });
  await owner.changeListing(params.id, { areaM2: 600, description: story + story });
  await owner.call(listingsApi.submit, { params });
  const page = await open(`/curator?open=${params.id}`, { as: curator, wide: true, language: 'ru' });

  await expect(page.getByRole('deletion').first()).toContainText('8 916 123-45-67');
  for (const size of [
    { width: 1280, height: 800 },
    { width: 1366, height: 768 },
  ]) {
    await page.setViewportSize(size);
    await screenshot(page, `desk-laptop-${size.width}`);
    for (const part of ['kv-review-changes', 'kv-review-flags', 'kv-review-checks', '.decision']) {
      await expect(page.locator(part), `${part} at ${size.width} px`).toBeInViewport({ ratio: 0.99 });
    }
  }
});

test('on a phone a curator sees who took a submission, and cannot approve a version unseen', async ({
  market,
  open,
}) => {
  const { owner, curator } = market;
  const params = await owner.submitListing({ title: 'A warehouse' });
  const colleague = await open('/curator', { as: await market.newCurator('Olga') });
  const page = await open('/curator', { as: curator });

  await queued(colleague, 'A warehouse').click();
  await expect(queued(page, 'Taken by Olga')).toBeVisible();
  await screenshot(page, 'desk-queue-phone');
  await queued(page, 'A warehouse').click();
  await expect(page.getByText('You can still decide')).toBeVisible();

  await owner.call(listingsApi.withdraw, { params });
  await expect(page.getByText('The owner has withdrawn this submission')).toBeVisible();
  await owner.changeListing(params.id, { price: 1 });
  await owner.call(listingsApi.submit, { params });
  await expect(page.getByText('The owner has sent a new version')).toBeVisible();
  await expect(button(page, 'Approve')).toHaveCount(0);
  await button(page, 'Review the new version').click();
  await expect(button(page, 'Approve')).toBeEnabled();
  await expectAccessible(page);
  await screenshot(page, 'desk-review-phone');
  await button(page, 'Approve').click();
  await expect(heading(page, 'The queue is empty')).toBeVisible();
  await expect(colleague.getByRole('status').filter({ hasText: 'Published' })).toBeVisible();
});

test('a curator answers a report, suspends the owner, lifts that, and reads the overview', async ({ market, open }) => {
  const { seeker, curator } = market;
  const params = await market.publish({ title: 'Too good to be true' });
  await seeker.call(trustApi.reportListing, { params, body: { reason: 'fraud', text: 'Asks for money up front' } });
  const page = await open('/curator', { as: curator });

  await page.getByRole('link', { name: 'Reports · 1' }).click();
  await expect(page.getByText('Asks for money up front')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'desk-reports');
  await button(page, 'Собственник').click();
  await button(page, 'Suspend').click();
  await page.getByLabel('Reason, which the person sees').fill('Takes money before a viewing');
  await button(page, 'Suspend').last().click();
  await expect(button(page, 'Lift the suspension')).toBeVisible();
  expect(await curator.listing(params.id)).toMatchObject({ status: 'archived' });
  await screenshot(page, 'desk-account');
  await button(page, 'Close').last().click();

  await button(page, 'Resolve').click();
  await page.getByLabel('What was done').fill('The owner is suspended');
  await button(page, 'Resolve').last().click();
  await expect(heading(page, 'No reports here')).toBeVisible();

  await page.getByRole('link', { name: 'Accounts' }).click();
  await page.getByRole('button', { name: 'owner@example.com' }).click();
  await button(page, 'Lift the suspension').click();
  await button(page, 'Close').last().click();
  await expect(heading(page, 'Nobody is suspended')).toBeVisible();

  await page.getByRole('link', { name: 'Overview' }).click();
  await expect(page.locator('section', { has: heading(page, 'Decisions in 7 days') })).toContainText(/Published\s*1/);
  await expectAccessible(page);
  await screenshot(page, 'desk-overview');
});
