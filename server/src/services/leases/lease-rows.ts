import { closesOn, milestonesOf } from '#shared/leases/lease-course';
import type { Milestone } from '#shared/leases/lease';
import { addDays } from '#shared/time/calendar-days';
import { moscowDay } from '#shared/time/moscow';
import type { LeaseRow, LeaseUpdate, NewLeaseRow } from '../../shared/database/tables/leases.ts';
import type { Work } from '../../shared/work.ts';
import { isSharedLease, watchersOfLease } from '../access/lease-access.ts';
import { announce } from '../live/announce.ts';

const REMINDER_DAYS = 30;

type Reminder = Milestone & { key: string; dueOn: string };

/** A milestone that moves has a new key, and is told of again. */
export function unsentReminders(lease: LeaseRow, today: string): Reminder[] {
  return milestonesOf(lease, today)
    .map((each) => ({ ...each, key: `${each.kind} ${each.day}`, dueOn: addDays(each.day, -REMINDER_DAYS) }))
    .filter(({ key }) => !lease.reminded.includes(key));
}

/** Its deal is locked first, as everywhere. */
export async function lockLease({ tx }: Work, id: string): Promise<LeaseRow | undefined> {
  const lease = tx.selectFrom('leases').where('id', '=', id);
  await tx.selectFrom('deals').select('id').where('id', 'in', lease.select('dealId')).forNoKeyUpdate().execute();
  return lease.selectAll().forNoKeyUpdate().executeTakeFirst();
}

/** Stores what follows from a lease's dates, and tells the open screens. */
async function settle({ tx, now }: Work, lease: LeaseRow): Promise<LeaseRow> {
  const today = moscowDay(now);
  const hasLiveLease = isSharedLease(lease) && today < closesOn(lease);
  const wakeOn = unsentReminders(lease, today)[0]?.dueOn ?? (hasLiveLease ? closesOn(lease) : null);
  await tx.updateTable('leases').set({ wakeOn }).where('id', '=', lease.id).execute();
  if (lease.dealId) await tx.updateTable('deals').set({ hasLiveLease }).where('id', '=', lease.dealId).execute();
  await announce(tx, watchersOfLease(lease), { topic: 'lease' });
  return { ...lease, wakeOn };
}

export async function insertLease(work: Work, values: NewLeaseRow): Promise<LeaseRow> {
  return settle(work, await work.tx.insertInto('leases').values(values).returningAll().executeTakeFirstOrThrow());
}

export async function saveLease(work: Work, id: string, update: LeaseUpdate): Promise<LeaseRow> {
  const saving = work.tx.updateTable('leases').set(update).where('id', '=', id);
  return settle(work, await saving.returningAll().executeTakeFirstOrThrow());
}
