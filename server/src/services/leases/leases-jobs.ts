import { moscowDay } from '#shared/time/moscow';
import type { Core } from '../../shared/core.ts';
import { scheduled, type Worker } from '../../shared/jobs.ts';
import { inTransaction, type Work } from '../../shared/work.ts';
import { inBatches } from '../../utils/batches.ts';
import { recipientsInLease } from '../access/lease-access.ts';
import { notify, type Notice } from '../notifications/notify.ts';
import { lockLease, saveLease, unsentReminders } from './lease-rows.ts';

/** A reminder is marked as sent in the transaction that sends it, so it goes once. */
async function wake(work: Work, id: string): Promise<void> {
  const [lease, today] = [await lockLease(work, id), moscowDay(work.now)];
  if (!lease) return;
  const due = unsentReminders(lease, today).filter(({ dueOn }) => dueOn <= today);
  const about = { to: recipientsInLease(lease), by: null, leaseId: id, title: lease.premises.title };
  const notices = due.map(({ kind, day, price, earlierPrice }): Notice => ({
    ...about,
    kind: `lease_${kind}_due`,
    dueOn: day,
    price,
    earlierPrice,
    dealKind: 'rent',
  }));
  await notify(work, ...notices);
  await saveLease(work, id, { reminded: [...lease.reminded, ...due.map(({ key }) => key)] });
}

async function wakeDueLeases(core: Core): Promise<void> {
  const today = moscowDay(core.clock.now());
  const due = await core.db.selectFrom('leases').select('id').where('wakeOn', '<=', today).execute();
  for await (const batch of inBatches(due, 1)) {
    for (const { id } of batch) {
      await inTransaction(core, (work) => wake(work, id)).catch((err: unknown) =>
        core.log.error({ err, leaseId: id }, 'a lease’s reminder failed, and will be tried again'),
      );
    }
  }
}

/** Hourly through the Moscow working day, so that nobody is reminded at night. */
export function leasesJobs(core: Core): Worker[] {
  return [scheduled('lease-reminders', '0 7-15 * * *', () => wakeDueLeases(core))];
}
