import { sql } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import { shifted } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { sha256 } from '../../utils/hash.ts';

export interface RateLimit {
  name: string;
  /** Before `RATE_LIMIT_FACTOR`. */
  max: number;
  window: number;
}

/** Counts one use by `subject`, across processes, and refuses past the limit. Call it outside a transaction. */
export async function spend(
  core: Pick<Core, 'db' | 'clock' | 'settings'>,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = core.clock.now();
  const isOver = sql`rate_limits.resets_at <= ${now}`;
  const { spent } = await core.db
    .insertInto('rateLimits')
    .values({ key: sha256(`${limit.name} ${subject}`), spent: 1, resetsAt: shifted(now, limit.window) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        spent: sql`case when ${isOver} then 1 else rate_limits.spent + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning('spent')
    .executeTakeFirstOrThrow();
  if (spent > Math.ceil(limit.max * core.settings.RATE_LIMIT_FACTOR)) throw new Refusal('too_many_requests');
}
