import type { Core } from '../../shared/core.ts';
import { addUses, allowanceOf, Throttled, type RateLimit } from './rate-limit.ts';

interface Tally {
  /** By all processes, as far as this one knows. */
  spent: number;
  unreported: number;
}

/** A process reports this many times on the way to a limit, so each can let a twentieth too much through. */
const REPORTS = 20;

/**
 * A rate limit for paths too hot for `spend`. It counts in memory, in windows that start at the same moments in every
 * process, and reports to the database in the background. An ordinary visitor never reaches the first report.
 */
export class Meter {
  readonly #core: Pick<Core, 'db' | 'clock' | 'settings' | 'log'>;
  readonly #limit: RateLimit;
  readonly #reporting = new Set<Promise<void>>();
  #tallies = new Map<string, Tally>();
  #windowEnd = 0;

  constructor(core: Pick<Core, 'db' | 'clock' | 'settings' | 'log'>, limit: RateLimit) {
    this.#core = core;
    this.#limit = limit;
  }

  spend(subject: string): void {
    const now = this.#core.clock.now().getTime();
    const windowEnd = now - (now % this.#limit.window) + this.#limit.window;
    if (windowEnd !== this.#windowEnd) [this.#windowEnd, this.#tallies] = [windowEnd, new Map<string, Tally>()];

    const allowance = allowanceOf(this.#limit, this.#core.settings);
    const tally = this.#tallies.get(subject) ?? { spent: 0, unreported: 0 };
    if (tally.spent >= allowance) throw new Throttled(windowEnd - now);
    this.#tallies.set(subject, tally);
    tally.spent++;
    if (++tally.unreported < allowance / REPORTS) return;

    const reporting = this.#report(subject, tally).finally(() => this.#reporting.delete(reporting));
    this.#reporting.add(reporting);
  }

  async flush(): Promise<void> {
    await Promise.all(this.#reporting);
  }

  /** Without the database, each process still holds the limit by itself. */
  async #report(subject: string, tally: Tally): Promise<void> {
    const { db, clock, log } = this.#core;
    const { name, window } = this.#limit;
    const uses = tally.unreported;
    tally.unreported = 0;
    try {
      const { spent } = await addUses(db, {
        key: `${name} ${subject} ${this.#windowEnd}`,
        uses,
        now: clock.now(),
        window,
      });
      tally.spent = Math.max(tally.spent, spent + tally.unreported);
    } catch (err) {
      log.warn({ err }, 'a rate limit was not shared');
    }
  }
}
