import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { moscowTime } from './actors/deals.ts';
import { openMarketplace, type Marketplace } from './open-marketplace.ts';

/** A server of this test's own. It costs most of a second: use it when a test needs an empty search, settings or the clock. */
export async function marketplace(environment: Record<string, string> = {}) {
  const market = await openMarketplace(environment);
  onTestFinished(() => market.close());
  return market;
}

/** One server for a whole file. Its fields are there once tests run; each test still makes its own data. */
export function sharedMarketplace(environment: Record<string, string> = {}) {
  const market = {} as Marketplace;
  beforeAll(async () => void Object.assign(market, await openMarketplace(environment)));
  afterAll(() => market.close());
  return market;
}

/** For a test that counts by day, so that midnight cannot pass while it runs. The clock keeps going. */
export function travelToNoon(market: Marketplace) {
  return market.travel(Date.parse(moscowTime(market, 1, '12:00')) - market.clock.now().getTime());
}
