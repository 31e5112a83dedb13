import { trustApi } from '#shared/trust/trust-api';
import { heicPhoto } from '../../server/test/heic-photo.ts';
import { readablePdf } from '../support/readable-pdf.ts';
import { expect, screenshot, test } from '../support/test.ts';

/** Runs before the first script of the PDF reader, in the page and in its worker. */
const BEFORE_IOS_17_4 = `globalThis.isAged ??= delete Promise.withResolvers && delete ArrayBuffer.prototype.transferToFixedLength;`;

test('a PDF is drawn without what iOS 17.4 added, and a HEIC scan without Safari', async ({ market, open }) => {
  const listing = await market.owner.draftListing();
  for (const file of [
    { name: 'extract.pdf', bytes: readablePdf(['Owner Ivanov']) },
    { name: 'scan.heic', bytes: heicPhoto() },
  ]) {
    await market.owner.call(trustApi.addEvidence, { params: listing, file });
  }
  const page = await open(`/submissions/${listing.id}`, { as: market.owner });
  await page.context().route('**/pdf/*.mjs', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({ contentType: 'text/javascript', body: BEFORE_IOS_17_4 + script });
  });

  const viewer = page.locator('kv-document-viewer');
  await page.getByRole('button', { name: /^Open.*extract\.pdf/ }).click();
  await expect(viewer.getByRole('img', { name: /Owner Ivanov/ })).toBeVisible();
  await viewer.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Open.*scan\.heic/ }).click();
  await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', 192);
});

test('a browser that cannot start the app explains why', async ({ open }) => {
  const page = await open('/account');
  const notice = page.getByRole('heading', { name: 'Квадрат не запускается' });
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.locator('#kv-not-started')).toHaveCSS('display', 'none');

  await page.route('**/main-*.js', (route) => route.abort());
  await page.reload();
  await expect(notice).toBeHidden();
  await page.evaluate(() => document.getAnimations().forEach((wait) => wait.finish()));
  await expect(notice).toBeVisible();
  await screenshot(page, 'not-started');
});
