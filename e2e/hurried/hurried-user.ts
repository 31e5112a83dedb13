import { setTimeout } from 'node:timers/promises';
import { expect, type Locator, type Page, type Route } from '@playwright/test';
import type { Random } from '../../server/src/utils/random.ts';
import { doubleTap, toastButton } from '../support/hurry.ts';

/** Writes that screens make by themselves, and that decide nothing. */
const HOUSEKEEPING = /\/(read|take|files|me|places\/confirm)$/;

/** Doubles every tap, on a network that loses and delays, and notes each change that nobody meant. */
export class HurriedUser {
  readonly unmeant: string[] = [];
  readonly #meant: RegExp[] = [];
  #inFlight = 0;

  constructor(
    readonly page: Page,
    private readonly random: Random,
  ) {}

  async spoilNetwork() {
    await this.page.route('**/api/**', async (route) => {
      const path = new URL(route.request().url()).pathname;
      if (route.request().method() === 'GET' || HOUSEKEEPING.test(path)) return route.fallback();
      const call = `${route.request().method()} ${path}`;
      if (!this.#meant.some((meant) => meant.test(call))) this.unmeant.push(call);
      this.#inFlight++;
      await this.#mishandle(route).finally(() => this.#inFlight--);
    });
    return this;
  }

  /** From now on, the user's taps may cause these calls and no others. */
  means(...calls: RegExp[]) {
    this.#meant.splice(0, Infinity, ...calls);
  }

  async tap(control: Locator) {
    await doubleTap(control, this.random.between(100, 600));
    await expect.poll(() => this.#inFlight).toBe(0);
  }

  /** Tries again, as people do, by the toast's Retry or from the start, until the screen shows the result. */
  async insist(attempt: () => Promise<unknown>, result: Locator) {
    await expect(async () => {
      const retry = toastButton(this.page, 'Retry');
      if (await retry.isVisible()) await this.tap(this.random.next() < 0.5 ? retry : toastButton(this.page, 'Close'));
      else if (!(await result.isVisible())) await attempt();
      await result.waitFor({ timeout: 1500 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  }

  /** As `insist`, until the server holds the result. A write may start a moment after its tap, so it is given time. */
  async insistUntil(attempt: () => Promise<unknown>, isDone: () => Promise<boolean>) {
    await expect(async () => {
      if (this.#inFlight === 0 && !(await isDone())) await attempt();
      await expect.poll(isDone, { timeout: 3000 }).toBe(true);
    }).toPass({ intervals: [0], timeout: 60_000 });
  }

  async #mishandle(route: Route) {
    const [fate, delay] = [this.random.next(), this.random.between(0, 800)];
    if (fate < 0.15) return route.abort();
    const response = await route.fetch();
    if (fate < 0.4) return route.abort();
    if (fate < 0.7) await setTimeout(delay);
    return route.fulfill({ response });
  }
}
