import type { Locator, Page } from '@playwright/test';
import { settle } from '../support/looks.ts';
import { untilNothingHeld } from '../support/patient-taps.ts';

interface Point {
  x: number;
  y: number;
}

export const LONG_PRESS = 600;
const STEPS = 10;

export async function centreOf(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches go through the browser's own input, since Playwright's touchscreen only taps. */
export async function slideFingers(page: Page, fingers: { from: Point; to: Point }[], holdFirst = 0): Promise<void> {
  await untilNothingHeld(page);
  // A finger goes to what was last drawn.
  await settle(page);
  const browser = await page.context().newCDPSession(page);
  const pointsAt = (share: number) =>
    fingers.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }));

  await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: pointsAt(0) });
  await page.waitForTimeout(holdFirst);
  for (let step = 1; step <= STEPS; step++) {
    await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: pointsAt(step / STEPS) });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
