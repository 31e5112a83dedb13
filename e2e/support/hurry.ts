import type { Locator, Page } from '@playwright/test';

/** Two taps at one place on the screen, whatever is there by the second. */
export async function doubleTap(control: Locator, gapMs = 300): Promise<void> {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const { mouse } = control.page();
  await mouse.click(x + width / 2, y + height / 2);
  await control.page().waitForTimeout(gapMs);
  await mouse.click(x + width / 2 + 3, y + height / 2 - 3);
}

/** The next such request never reaches the server. */
export function failOnce(page: Page, url: string) {
  return page.route(url, (route) => route.fulfill({ status: 503, json: {} }), { times: 1 });
}

export const toastButton = (page: Page, name: string): Locator =>
  page.locator('ion-toast').getByRole('button', { name, exact: true });

export function resumeApp(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
