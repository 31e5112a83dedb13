import type { DealEvent } from '#shared/deals/deal-message';
import { found, Refusal } from '#shared/http/refusal';
import type { Lease, LeaseAction } from '#shared/leases/lease';
import { lastDayOf } from '#shared/leases/lease-course';
import type { NotificationKind } from '#shared/notifications/notification-kinds';
import type { Actor } from '../../shared/actor.ts';
import type { LeaseRow, LeaseUpdate } from '../../shared/database/tables/leases.ts';
import type { Work } from '../../shared/work.ts';
import { recipientsInLease } from '../access/lease-access.ts';
import { takeTurn } from '../deals/turns/turn.ts';
import { notify } from '../notifications/notify.ts';
import { lockLease, saveLease } from './lease-rows.ts';
import { readLease } from './reading.ts';

/** One change to a locked lease, by one of its sides. */
export interface LeaseTurn {
  work: Work;
  actor: Actor;
  row: LeaseRow;
  lease: Lease;
}

/** What changes the agreement also stands in the sides' thread. */
type Deed = Extract<DealEvent, { lastDay: string }>['type'];

const OWNERS_ACTIONS: LeaseAction[] = ['relet', 'letter'];

/** Refuses the wrong person, then the wrong state. */
export function requireLeaseAction({ side, actions }: Lease, action: LeaseAction): void {
  if (actions.includes(action)) return;
  throw new Refusal(side === 'tenant' && OWNERS_ACTIONS.includes(action) ? 'forbidden' : 'wrong_state');
}

export async function takeLeaseTurn(
  work: Work,
  actor: Actor,
  id: string,
  action: LeaseAction,
  revision?: number,
): Promise<LeaseTurn> {
  const row = found(await lockLease(work, id));
  const lease = await readLease(work.tx, actor, id, work.now);
  if (revision !== undefined && revision !== lease.revision) throw new Refusal('lease_changed');
  requireLeaseAction(lease, action);
  return { work, actor, row, lease };
}

/** Saves the change, and tells the other side if they are here. */
export async function finishLeaseTurn(
  { work, actor, row, lease }: LeaseTurn,
  update: LeaseUpdate,
  news: { deed: Deed; comment?: string } | { kind: NotificationKind },
): Promise<Lease> {
  const saved = await saveLease(work, row.id, { ...update, revision: row.revision + 1 });
  if (lease.isShared && saved.dealId) {
    const lastDay = lastDayOf(saved);
    const about = 'deed' in news ? { kind: news.deed, lastDay } : news;
    await notify(work, { ...about, to: recipientsInLease(saved), by: actor.id, leaseId: row.id, title: lease.title });
    if ('deed' in news) {
      const turn = await takeTurn(work, actor, saved.dealId);
      await turn.record({ type: news.deed, lastDay }, news.comment);
      await turn.finish();
    }
  }
  return readLease(work.tx, actor, row.id, work.now);
}
