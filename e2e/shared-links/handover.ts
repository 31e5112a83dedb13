import type { Page } from '@playwright/test';
import { settle } from '../support/looks.ts';
import { expect } from '../support/test.ts';

/** Holds the app back until the server's copy is measured, then compares the app's own screen with it. */
export async function expectSmoothHandover(
  page: Page,
  path: string,
  screen: string,
  parts: string[],
  meanwhile?: () => Promise<void>,
) {
  const boxes = async (root: string) => {
    await page.evaluate(() => document.fonts.load('700 1rem Inter', '1 ₽ я'));
    const found = await Promise.all(parts.map((part) => page.locator(`${root} ${part}`).first().boundingBox()));
    return found.map((box) => [box!.x, box!.y, box!.height]);
  };
  const app = Promise.withResolvers<void>();
  await page.route('**/main*.js', (route) => app.promise.then(() => route.continue()));
  await page.goto(path, { waitUntil: 'commit' });
  await page.locator('#kv-scripts').waitFor({ state: 'attached' });

  const before = await boxes('#kv-first-paint');
  await meanwhile?.();
  app.resolve();
  await expect(page.locator('#kv-first-paint')).toHaveCount(0);
  // On a slow device the copy does not wait for the screen to be whole.
  await settle(page);
  expect(await boxes(screen)).toEqual(before.map((box) => box.map((side) => expect.closeTo(side, -0.5))));
}
