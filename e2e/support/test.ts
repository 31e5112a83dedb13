import { basename, join } from 'node:path';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { APP_FOLDER } from '../../server/src/shared/app-build.ts';
import { openMarketplace, type Marketplace } from '../../server/test/open-marketplace.ts';
import { newDevice, type DeviceOptions } from './device.ts';
import { lagOfCode } from './jitter.ts';

export { expect } from '@playwright/test';
export { expectAccessible, expectFits, screenshot } from './looks.ts';

export type Market = Marketplace & { url: string };

interface OpenOptions extends DeviceOptions {
  /** Another server than the test's own. */
  market?: Market;
}

export type Open = (path: string, options?: OpenOptions) => Promise<Page>;

interface TestFixtures {
  /** An empty server, so that no test depends on which others ran before it. */
  market: Market;
  /** Opens a screen on a device of its own. An error in its console fails the test. */
  open: Open;
  /** Another one, with these settings. */
  newMarket: (environment?: Record<string, string>, options?: { isDemo: boolean }) => Promise<Market>;
}

async function listeningMarket(...settings: Parameters<typeof openMarketplace>): Promise<Market> {
  const market = await openMarketplace(...settings);
  return Object.assign(market, { url: await market.listen() });
}

/** A phone app or a service worker holds the app's own code, so cutting the network never stops it from loading. */
function keepAppOnDevice(device: BrowserContext) {
  return device.route('**/chunk-*.js', async (route) => {
    await lagOfCode();
    await route.fulfill({ path: join(APP_FOLDER, basename(route.request().url())) });
  });
}

export const test = base.extend<TestFixtures>({
  market: async ({ newMarket }, use) => use(await newMarket()),

  newMarket: async ({}, use) => {
    const markets: Market[] = [];
    await use(async (...settings) => {
      const market = await listeningMarket(...settings);
      markets.push(market);
      return market;
    });
    for (const market of markets) await market.close();
  },

  open: async ({ browser, market }, use) => {
    const devices: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (path, options = {}) => {
      const device = await newDevice(browser, (options.market ?? market).url, options, (error) => errors.push(error));
      devices.push(device);
      if (!options.serviceWorker) await keepAppOnDevice(device);
      const page = await device.newPage();
      await page.goto(path);
      // The server's copy of the screen repeats its texts, and takes the wheel and the fingers.
      await page.locator('#kv-first-paint').waitFor({ state: 'detached', timeout: 30_000 });
      return page;
    });
    for (const device of devices) await device.close();
    expect(errors, 'errors in the console').toEqual([]);
  },
});
