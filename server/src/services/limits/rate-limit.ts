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

/** Counts one use by `subject`, exactly and across processes, and refuses past the limit. Call it outside a transaction. */
export async function spend(
  { db, clock, settings }: Pick<Core, 'db' | 'clock' | 'settings'>,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const { spent, resetsAt } = await addUses(db, {
    key: `${limit.name} ${subject}`,
    uses: 1,
    now,
    window: limit.window,
  });
  if (spent > allowanceOf(limit, settings)) throw new Throttled(Date.parse(resetsAt) - now.getTime());
}
