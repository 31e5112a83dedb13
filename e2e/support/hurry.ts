import { setTimeout } from 'node:timers/promises';
import type { BrowserContext, Locator, Page } from '@playwright/test';

/**
 * Two taps at one place, whatever is there by the second. Each carries its own time, so that neither a busy machine
 * nor waiting for what happens `between` them can stretch the gap.
 */
export async function doubleTap(control: Locator, gapMs = 300, between?: () => Promise<void>): Promise<void> {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const page = control.page();
  const input = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const [slip, at] of [
    [0, start],
    [3, start + gapMs],
  ] as const) {
    if (at > start) await between?.();
    await setTimeout(Math.max(0, at - Date.now()));
    const tap = {
      x: x + width / 2 + slip,
      y: y + height / 2 - slip,
      button: 'left',
      clickCount: 1,
      timestamp: at / 1000,
    } as const;
    await Promise.all(
      (['mousePressed', 'mouseReleased'] as const).map((type) =>
        input.send('Input.dispatchMouseEvent', { type, ...tap }),
      ),
    );
  }
  await input.detach();
}

/** The next such request never reaches the server. */
export function failOnce(page: Page, url: string) {
  return page.route(url, (route) => route.fulfill({ status: 503, json: {} }), { times: 1 });
}

/** For `prepare`. A stream that opens has the screen read again, at a moment that the test cannot choose. */
export function withoutLiveUpdates(device: BrowserContext) {
  return device.route('**/api/events', () => undefined);
}

export const toastButton = (page: Page, name: string): Locator =>
  page.locator('ion-toast').getByRole('button', { name, exact: true });

export function resumeApp(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

const SHIFT = 8;
const RUSSIAN_LAYOUT = { letters: 'йцукенгшщзфывапролдячсмить', keys: 'QWERTYUIOPASDFGHJKLZXCVBNM' };

/** Presses the keys that give this text in the Russian layout. Playwright's own keyboard inserts such letters with no key events. */
export async function typeInRussian(page: Page, text: string): Promise<void> {
  const input = await page.context().newCDPSession(page);
  for (const key of text) {
    const place = RUSSIAN_LAYOUT.keys[RUSSIAN_LAYOUT.letters.indexOf(key.toLowerCase())];
    const press = { key, code: place ? `Key${place}` : '', modifiers: key === key.toLowerCase() ? 0 : SHIFT };
    await input.send('Input.dispatchKeyEvent', { type: 'keyDown', text: key, ...press });
    await input.send('Input.dispatchKeyEvent', { type: 'keyUp', ...press });
  }
  await input.detach();
}
