import { sql } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import { SECOND, shifted } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Settings } from '../../shared/settings.ts';
import { sha256 } from '../../utils/hash.ts';

export interface RateLimit {
  name: string;
  /** Before `RATE_LIMIT_FACTOR`. */
  max: number;
  window: number;
}

export class Throttled extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(milliseconds: number) {
    super('too_many_requests');
    this.retryAfterSeconds = Math.max(1, Math.ceil(milliseconds / SECOND));
  }
}

export function allowanceOf({ max }: RateLimit, { RATE_LIMIT_FACTOR }: Settings): number {
  return Math.ceil(max * RATE_LIMIT_FACTOR);
}

/** Adds to the count that all processes share. One whose time is up starts again, and lasts `window`. */
export function addUses(
  db: Database,
  { key, uses, now, window }: { key: string; uses: number; now: Date; window: number },
): Promise<{ spent: number; resetsAt: string }> {
  const isOver = sql`rate_limits.resets_at <= ${now}`;
  return db
    .insertInto('rateLimits')
    .values({ key: sha256(key), spent: uses, resetsAt: shifted(now, window) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        spent: sql`excluded.spent + case when ${isOver} then 0 else rate_limits.spent end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['spent', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

type Needs = Pick<Core, 'db' | 'clock' | 'settings'>;

/** Counts one use, exactly and across processes. Past the limit, gives the milliseconds until it starts again. */
async function waitAfterUse({ db, clock, settings }: Needs, limit: RateLimit, subject: string): Promise<number> {
  const now = clock.now();
  const { name, window } = limit;
  const { spent, resetsAt } = await addUses(db, { key: `${name} ${subject}`, uses: 1, now, window });
  return spent > allowanceOf(limit, settings) ? Date.parse(resetsAt) - now.getTime() : 0;
}

/** Counts one use by `subject`, and refuses past the limit. Call it outside a transaction. */
export async function spend(needs: Needs, limit: RateLimit, subject: string): Promise<void> {
  const wait = await waitAfterUse(needs, limit, subject);
  if (wait > 0) throw new Throttled(wait);
}

/** Gives back a use that came to nothing. */
export async function refund({ db, clock }: Needs, { name, window }: RateLimit, subject: string): Promise<void> {
  await addUses(db, { key: `${name} ${subject}`, uses: -1, now: clock.now(), window });
}

/** As `spend`, but says whether the use was within the limit. */
export async function trySpend(needs: Needs, limit: RateLimit, subject: string): Promise<boolean> {
  return (await waitAfterUse(needs, limit, subject)) === 0;
}
