import { sql } from 'kysely';
import { notificationKinds, type NotificationKind } from '#shared/notifications/notification-kinds';
import { SECOND } from '#shared/time/durations';
import type { Work } from '../../shared/work.ts';
import { PAUSE, SWEPT, type Channel, type ChannelNeeds, type DueNotification } from './channel.ts';
import { mailChannel } from './mail-channel.ts';

export const CHANNELS: readonly Channel[] = [mailChannel];

/** One action that tells more people than this is bulk, whatever its kind. */
const CROWD = 20;

interface Due {
  id: string;
  kind: NotificationKind;
  /** More units of its building may join it, so it waits a `PAUSE`. */
  mayGrow?: boolean;
}

export async function queueDelivery({ tx, jobs }: Work, due: Due[]): Promise<void> {
  const { personal = [], bulk = [] } = Object.groupBy(due, ({ kind }) =>
    due.length > CROWD || SWEPT.includes(kind) || notificationKinds[kind].topic === 'alerts' ? 'bulk' : 'personal',
  );
  for (const { queues, heldBack } of CHANNELS) {
    const jobOf = ({ id, kind, mayGrow = false }: Due): { data: { id: string }; startAfter?: number } => ({
      data: { id },
      ...((mayGrow || heldBack.includes(kind)) && { startAfter: PAUSE / SECOND }),
    });
    await jobs.sendMany(tx, queues.personal, personal.map(jobOf));
    await jobs.sendMany(tx, queues.bulk, bulk.map(jobOf));
  }
}

/** Delivery may wait: a message can be read meanwhile, and an outage can outlast the meeting. */
function isOutdated({ kind, readAt, details }: DueNotification, now: Date): boolean {
  if (kind === 'deal_message') return readAt !== null;
  return (
    (kind === 'appointment_reminder' || kind === 'viewing_reminder') && (details.startsAt ?? '') <= now.toISOString()
  );
}

export async function deliver(needs: ChannelNeeds, { name, send }: Channel, id: string): Promise<void> {
  const { db, clock } = needs;
  const due = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('notifications')
    .select('language')
    .where((row) => row.and({ 'notifications.id': id, gatheredIn: null, deletedAt: null }))
    .where(
      sql<boolean>`kind not in (select mutes.kind from mutes where mutes.user_id = users.id and channel = ${name})`,
    )
    .executeTakeFirst();
  if (!due || due.deliveredBy.includes(name) || isOutdated(due, clock.now())) return;

  await send(needs, due);
  // A message that came while this was being sent has raised `seq`, and is still due.
  await db
    .updateTable('notifications')
    .set({ deliveredBy: sql`array_append(delivered_by, ${name})` })
    .where((row) => row.and({ id, seq: due.seq }))
    .execute();
}
