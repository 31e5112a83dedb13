import type { Page } from '@playwright/test';
import sharp from 'sharp';

/** How much of the map has this colour. A failed map still answers queries, so only pixels prove that it drew. */
export async function shareOfMap(page: Page, colour: string): Promise<number> {
  const pixels = await sharp(await page.locator('kv-map').screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  const wanted = Buffer.from(colour.slice(1), 'hex');
  let matching = 0;
  for (let at = 0; at < pixels.length; at += 3) if (wanted.equals(pixels.subarray(at, at + 3))) matching++;
  return (3 * matching) / pixels.length;
}
