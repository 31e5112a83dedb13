import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { findClipping } from './clipping.ts';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SMALL_PHONE = { width: 360, height: 740 };

/** A long screen is drawn in steps, a frame or two apart. */
async function untilDrawn() {
  for (let [count, stillFrames] = [0, 0]; stillFrames < 4;) {
    await new Promise(requestAnimationFrame);
    const latest = document.querySelectorAll('*').length;
    [count, stillFrames] = [latest, latest === count ? stillFrames + 1 : 0];
  }
}

/** Waits for the app to draw what has just changed, for fonts, and for whatever is sliding or fading. */
export async function settle(page: Page): Promise<void> {
  await page.evaluate(untilDrawn);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      !document.querySelector('.ion-page-invisible') &&
      document
        .getAnimations()
        .every((each) => each.playState !== 'running' || each.effect?.getTiming().iterations === Infinity),
  );
}

export async function expectAccessible(page: Page): Promise<void> {
  // A list is dimmed until its replacement arrives.
  await expect(page.locator('.outdated:visible')).toHaveCount(0);
  await settle(page);
  // The app has no frames, and the legacy mode spares a second page for each check.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_22_AA).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary ?? ''}`),
  );
  expect(found, 'WCAG 2.2 AA violations').toEqual([]);
}

/** Narrows the open screen to a small phone's, at the usual text size and at twice that, and then puts it back. */
export async function expectFits(page: Page): Promise<void> {
  const viewport = page.viewportSize() ?? SMALL_PHONE;
  for (const textSize of ['200%', '100%']) {
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
    // After the text size, since Chromium asks its container queries again only on a resize.
    await page.setViewportSize(SMALL_PHONE);
    await settle(page);
    await expect.poll(() => page.evaluate(findClipping), `Clipped at 360 px and ${textSize} text`).toEqual([]);
  }
  await page.setViewportSize(viewport);
  // A wide screen has other parts than a narrow one, and the next step must not meet those that are going.
  await settle(page);
}

/** Writes a picture of the screen, only when `SCREENSHOTS_DIR` names a folder. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS_DIR;
  if (!folder) return;
  await page.waitForTimeout(400);
  await settle(page);
  await page.screenshot({ path: join(folder, `${name}.png`) });
}
