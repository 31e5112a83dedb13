import { setTimeout } from 'node:timers/promises';
import { expect, type Locator, type Page, type Route } from '@playwright/test';
import { Random } from '../../server/src/utils/random.ts';
import { doubleTap, toastButton } from '../support/hurry.ts';

/** Writes that screens make by themselves, and that decide nothing. */
const HOUSEKEEPING = /\/(read|take|files|me|places\/confirm)$/;

/** Each deed has its own, so that one more tap on a slow machine does not change the rest of a seed's story. */
function drawLuck(random: Random) {
  const stream = () => new Random(random.whole(0, 2 ** 31));
  return { gaps: stream(), choices: stream(), network: stream() };
}
type Luck = ReturnType<typeof drawLuck>;

/** Doubles every tap, on a network that loses and delays, and notes each change that nobody meant. */
export class HurriedUser {
  readonly unmeant: string[] = [];
  readonly #meant: RegExp[] = [];
  /** What has become of each write since `means`. */
  readonly outcomes: ('answered' | 'lost')[] = [];
  #inFlight = 0;
  #isRetryDue = false;
  #luck: Luck;

  constructor(
    readonly page: Page,
    private readonly random: Random,
  ) {
    this.#luck = drawLuck(random);
  }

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
    this.outcomes.length = 0;
    this.#isRetryDue = false;
    this.#luck = drawLuck(this.random);
  }

  async tap(control: Locator) {
    await doubleTap(control, this.#luck.gaps.between(100, 600));
    await expect.poll(() => this.#inFlight).toBe(0);
  }

  /** Tries again, as people do, by the toast's Retry or from the start, until the screen shows the result. */
  async insist(attempt: () => Promise<unknown>, result: Locator | (() => boolean)) {
    const isDone = async () => (typeof result === 'function' ? result() : result.isVisible());
    const retry = toastButton(this.page, 'Retry');
    await expect(async () => {
      // The toast for a lost write comes a moment later, and may cover the control that was tapped.
      if (await retry.isVisible()) {
        this.#isRetryDue = false;
        await this.tap(this.#luck.choices.chance(0.5) ? retry : toastButton(this.page, 'Close'));
      } else if (!(await isDone()) && !this.#isRetryDue && this.#inFlight === 0) await attempt();
      await expect.poll(isDone, { timeout: 1500 }).toBe(true);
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
    const [fate, delay] = [this.#luck.network.next(), this.#luck.network.between(0, 800)];
    const response = fate < 0.15 ? undefined : await route.fetch();
    if (fate >= 0.4 && fate < 0.7) await setTimeout(delay);
    this.#isRetryDue = fate < 0.4;
    this.outcomes.push(this.#isRetryDue ? 'lost' : 'answered');
    return this.#isRetryDue ? route.abort() : route.fulfill({ response });
  }
}
