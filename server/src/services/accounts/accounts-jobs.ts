import { sql } from 'kysely';
import { DAY, shifted } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { scheduled, worker, type Worker } from '../../shared/jobs.ts';
import type { WithMailer } from '../mail/mailer.ts';
import type { WithTexter } from '../sms/texter.ts';
import type { WithStore } from '../storage/file-store.ts';
import { recordWaysIn, recordWaysInJob } from './recorded-ways-in.ts';
import { isAlive } from './sign-ins.ts';
import { sendWarning, warningJob } from './warnings.ts';

const IDEMPOTENCY_KEY_LIFE = 7 * DAY;

async function forgetExpired(core: Core): Promise<void> {
  const { db } = core;
  const now = core.clock.now().toISOString();
  await db.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
  await db.deleteFrom('keptSuspensions').where('expiresAt', '<', now).execute();
  await db.deleteFrom('rateLimits').where('resetsAt', '<', now).execute();
  await db.deleteFrom('idempotencyKeys').where('createdAt', '<', shifted(now, -IDEMPOTENCY_KEY_LIFE)).execute();
  await db
    .deleteFrom('signIns')
    .using('users')
    .whereRef('users.id', '=', 'signIns.userId')
    .where(sql<boolean>`not ${isAlive(core)}`)
    .execute();
}

export function accountsJobs(needs: Core & WithMailer & WithStore & WithTexter): Worker[] {
  return [
    scheduled('forget-expired', '17 * * * *', () => forgetExpired(needs)),
    worker(warningJob, ({ id }) => sendWarning(needs, id)),
    worker(recordWaysInJob, ({ userId }) => recordWaysIn(needs, userId)),
  ];
}
