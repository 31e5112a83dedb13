import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { filesApi } from '#shared/files/files-api';
import { heicPhoto } from '../../server/test/heic-photo.ts';
import { button, field, fillShortForm, shown } from '../listings/form-steps.ts';
import { settle } from '../support/looks.ts';
import { addPhotos, photoFile } from '../support/photos.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';
import { untilHeld } from './offline-steps.ts';
import { centreOf, LONG_PRESS, slideFingers } from './touch.ts';

const tiles = (page: Page, state: string) => page.locator(`kv-photo-editor [data-state=${state}]`);
const photoFiles = (count: number) => Promise.all(Array.from({ length: count }, (_, seed) => photoFile(seed)));

test('one failed photo among several is retried alone, and photos are put in order by buttons and by dragging', async ({
  market,
  open,
}) => {
  const owner = await market.newPerson();
  const page = await open('/submissions/new', { as: owner });
  let uploads = 0;
  await page.route('**/api/files', (route) => (++uploads === 1 ? route.abort() : route.continue()));
  await addPhotos(page, await photoFiles(3));
  await expect(tiles(page, 'done')).toHaveCount(2);
  await expect(tiles(page, 'failed')).toHaveCount(1);
  await button(page, 'Photo 3').click();
  await expectAccessible(page);
  await screenshot(page, 'photo-failed');

  await tiles(page, 'failed').getByRole('button', { name: 'Retry' }).click();
  await expect(tiles(page, 'done')).toHaveCount(3);
  expect(uploads).toBe(4);

  const previews = () =>
    page.locator('kv-photo-editor img').evaluateAll((images) => images.map((image) => image.getAttribute('src')));
  const [first, second, third] = await previews();
  await button(page, 'Make cover').click();
  await button(page, 'Move later').click();
  await expect.poll(previews).toEqual([first, third, second]);

  const [from, to] = [await centreOf(button(page, 'Photo 3')), await centreOf(button(page, 'Photo 1'))];
  await slideFingers(page, [{ from, to }], LONG_PRESS);
  await expect(page.locator('.cdk-drag-placeholder')).toHaveCount(0);
  await expect.poll(previews).toEqual([second, first, third]);
  await button(page, 'Remove photo 2').click();
  await expect.poll(previews).toEqual([second, third]);
});

test('a 48-megapixel photo arrives upright; a HEIC is taken, and a broken one named; the sixteenth is refused', async ({
  market,
  open,
}) => {
  const owner = await market.newPerson();
  const page = await open('/submissions/new', { as: owner });
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const grain = await sharp({ create: { width: 1000, height: 750, channels: 3, background: 'grey', noise } })
    .png()
    .toBuffer();
  const buffer = await sharp(grain)
    .resize(8000, 6000, { kernel: 'nearest' })
    .withMetadata({ orientation: 6 })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  expect(buffer.length).toBeGreaterThan(2 * 1024 * 1024);
  const heic = { name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic') };

  const uploaded = page.waitForResponse('**/api/files');
  await addPhotos(page, [{ name: 'large.jpg', mimeType: 'image/jpeg', buffer }, heic]);
  const { bytes } = await owner.attempt(filesApi.photo, { params: await (await uploaded).json() });
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1200, height: 1600 });
  await expect(page.getByRole('alert')).toContainText('cannot open “IMG_1.jpg” (HEIC)');

  const converted = page.waitForResponse('**/api/files');
  await addPhotos(page, [{ name: 'IMG_2.HEIC', mimeType: 'image/heic', buffer: heicPhoto() }]);
  const fromHeic = await owner.attempt(filesApi.photo, { params: await (await converted).json() });
  expect(await sharp(fromHeic.bytes).metadata()).toMatchObject({ width: 192, height: 128 });

  await addPhotos(page, await photoFiles(15));
  await expect(page.getByRole('alert')).toContainText('The limit is 15');
  await expect(shown(page, '15 of 15')).toBeVisible();
});

test('a draft made offline comes back with its photos after the app is killed, and can be submitted', async ({
  market,
  open,
}) => {
  const owner = await market.newPerson();
  const page = await open('/submissions/new', { as: owner });
  await fillShortForm(page, 'Склад в подвале');
  await untilHeld(page, /^(?=.*"city":"Химки")(?=.*подъездом для фур)/);
  await page.route('**/api/**', (route) => route.abort());
  // Afresh, since a late reply to an earlier request would pass for a connection.
  await page.reload();
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await addPhotos(page, await photoFiles(2));
  await expect(tiles(page, 'waiting')).toHaveCount(2);
  await button(page, 'Save draft').click();
  await expect(page.locator('ion-toast')).toBeVisible();

  const [restarted, screen] = [await page.context().newPage(), page.url()];
  await page.close();
  await restarted.goto(screen);
  await expect(field(restarted, 'Title')).toHaveValue('Склад в подвале');
  await expect(tiles(restarted, 'done')).toHaveCount(2);
  await button(restarted, 'Submit').click();
  await expect(shown(restarted, 'In review')).toBeVisible();
  const { items } = await owner.call(cabinetApi.listings);
  expect(items).toMatchObject([{ title: 'Склад в подвале', status: 'in_review' }]);
  expect((await owner.listing(items[0]?.id ?? '')).photos).toHaveLength(2);
});

test('the gallery swipes, opens on the whole screen, and zooms by pinch and double tap', async ({ market, open }) => {
  const photos = [];
  for (const { buffer } of await photoFiles(3)) photos.push(await market.owner.uploadPhoto(buffer));
  const page = await open(`/listings/${(await market.publish({ photos })).id}`);
  await page.waitForLoadState('networkidle');
  // The wheel goes to what was last drawn.
  await settle(page);
  await button(page, 'Photo 1 of 3').hover();
  await page.mouse.wheel(390, 0);
  await expect(shown(page, '2 / 3')).toBeVisible();

  await button(page, 'Photo 2 of 3').click();
  const photo = page.getByRole('img', { name: 'Photo 2 of 3' });
  await expect(photo).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(page);
  await screenshot(page, 'viewer');
  const width = async () => (await photo.boundingBox())?.width;
  const at = (x: number) => ({ x, y: 420 });
  await slideFingers(page, [
    { from: at(170), to: at(50) },
    { from: at(220), to: at(340) },
  ]);
  await expect.poll(width).toBeGreaterThan(390 * 1.5);
  await slideFingers(page, [{ from: at(300), to: at(60) }]);
  await expect(page.locator('ion-modal').getByText('2 / 3')).toBeVisible();
  await button(page, 'Zoom').click();
  await expect.poll(width).toBeCloseTo(390);
  await photo.dblclick();
  await expect.poll(width).toBeCloseTo(390 * 2.5);

  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('img', { name: 'Photo 3 of 3' })).toBeInViewport({ ratio: 0.9 });
  await page.keyboard.press('Escape');
  await expect(button(page, 'Photo 3 of 3')).toBeInViewport({ ratio: 0.9 });
});
