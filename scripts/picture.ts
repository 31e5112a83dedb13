import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { dealsApi } from '#shared/deals/deals-api';
import { deskApi } from '#shared/desk/desk-api';
import { LANGUAGES } from '#shared/language/language';
import { searchApi } from '#shared/search/search-api';
import { screens } from '#shared/site/screens';
import { newDevice } from '../e2e/support/device.ts';
import { prepareDemo } from '../server/src/services/demo/prepare-demo.ts';
import { openMarketplace } from '../server/test/open-marketplace.ts';
import { launchOptions } from './setup/launch-options.ts';

// Draws the README's picture and those of the guides from the demo. The app must be built.

const [WIDTH, HEIGHT, GAP] = [390, 844, 24];
const ROUNDED = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="28"/></svg>`,
);

const market = await openMarketplace();
await prepareDemo(market.services);
const { seeker, owner, curator } = market;
const tenanted = await seeker.call(searchApi.list, { query: { tenanted: true, types: ['retail'], city: 'Москва' } });
const listingId = tenanted.items[0]?.id ?? '';
const dealId = (await seeker.call(dealsApi.mine)).items.find(({ stage }) => stage === 'documents_check')?.id ?? '';
const submissionId = (await curator.call(deskApi.queue, { query: {} })).items[0]?.id ?? '';

const url = await market.listen();
const browser = await chromium.launch(launchOptions());
const device = await newDevice(browser, url, { as: seeker, language: 'ru' }, console.error);

async function phone(path: string, prepare?: (page: Page) => Promise<void>): Promise<Buffer> {
  const page = await device.newPage();
  await page.goto(path);
  await prepare?.(page);
  await page.waitForTimeout(3000);
  return sharp(await page.screenshot())
    .ensureAlpha()
    .composite([{ input: ROUNDED, blend: 'dest-in' }])
    .png()
    .toBuffer();
}

const phones = [
  await phone('/search'),
  await phone(screens.listing(listingId)),
  await phone(`/calculator?listing=${listingId}`, async (page) => {
    await page.getByRole('button', { name: 'С налогами и кредитом' }).click();
    await page.getByLabel('Ставка по вкладу').fill('12');
    await page.getByRole('region', { name: 'Результаты' }).click();
  }),
  await phone(screens.deal(dealId)),
];
await sharp({
  create: { width: phones.length * (WIDTH + GAP) + GAP, height: HEIGHT + 2 * GAP, channels: 3, background: '#dfe3e8' },
})
  .composite(phones.map((input, index) => ({ input, left: GAP + index * (WIDTH + GAP), top: GAP })))
  .webp({ quality: 90 })
  .toFile('docs/screens.webp');

const GUIDE_PICTURES = [
  { name: 'search', as: seeker, path: screens.search },
  { name: 'deal', as: seeker, path: screens.deal(dealId) },
  { name: 'form', as: owner, path: screens.submission('new') },
  { name: 'review', as: curator, path: `/curator/submissions/${submissionId}` },
];
/** The Help screen keeps a space of this shape for each picture. */
const GUIDE_SCREEN = { width: WIDTH, height: 740 };

await device.close();
for (const { name, as, path } of GUIDE_PICTURES) {
  const drawings = LANGUAGES.map(async (language) => {
    const reader = await newDevice(browser, url, { as, language, pixelRatio: 1.5 }, console.error);
    const page = await reader.newPage();
    await page.setViewportSize(GUIDE_SCREEN);
    await page.goto(path);
    await page.waitForTimeout(3000);
    await sharp(await page.screenshot())
      .webp({ quality: 75 })
      .toFile(`docs/guides/pictures/${name}.${language}.webp`);
    await reader.close();
  });
  await Promise.all(drawings);
}

await browser.close();
await market.close();
