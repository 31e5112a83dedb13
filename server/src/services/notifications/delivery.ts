import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { isVital, notificationKinds, type NotificationKind } from '#shared/notifications/notification-kinds';
import { SECOND } from '#shared/time/durations';
import type { Work } from '../../shared/work.ts';
import { thoseWithDevices } from '../push/devices.ts';
import { PAUSE, SWEPT, type Channel, type ChannelNeeds, type DueNotification } from './channel.ts';
import { findDue } from './due.ts';
import { mailChannel } from './mail-channel.ts';
import { pushChannel } from './push-channel.ts';

export const CHANNELS: readonly Channel[] = [pushChannel, mailChannel];

/** One action that tells more people than this is bulk, whatever its kind. */
const CROWD = 20;

interface Due {
  id: string;
  userId: string;
  kind: NotificationKind;
  /** More units of its building may join it, so it waits a `PAUSE`. */
  mayGrow?: boolean;
}

export async function queueDelivery({ tx, jobs }: Work, due: Due[]): Promise<void> {
  const withDevices = await thoseWithDevices(
    tx,
    due.map(({ userId }) => userId),
  );
  const isPushed = ({ userId }: Due): boolean => withDevices.has(userId);

  async function queue({ queues, heldBack }: Channel, some: Due[], waits?: (each: Due) => boolean): Promise<void> {
    const { personal = [], bulk = [] } = Object.groupBy(some, ({ kind }) =>
      due.length > CROWD || SWEPT.includes(kind) || notificationKinds[kind].topic === 'alerts' ? 'bulk' : 'personal',
    );
    const jobOf = (each: Due): { data: { id: string }; startAfter?: number } => ({
      data: { id: each.id },
      ...((each.mayGrow || heldBack.includes(each.kind) || waits?.(each)) && { startAfter: PAUSE / SECOND }),
    });
    await jobs.sendMany(tx, queues.personal, personal.map(jobOf));
    await jobs.sendMany(tx, queues.bulk, bulk.map(jobOf));
  }

  await queue(pushChannel, due.filter(isPushed));
  // Whoever answers the push needs no mail.
  await queue(mailChannel, due, (each) => isPushed(each) && !isVital(each.kind));
}

async function findAfterGrace(
  needs: ChannelNeeds,
  { name, grace = 0 }: Channel,
  id: string,
): Promise<DueNotification | undefined> {
  const due = await findDue(needs, name, id);
  const left = due ? Math.min(grace, Date.parse(due.createdAt) + grace - needs.clock.now().getTime()) : 0;
  if (left <= 0) return due;
  await setTimeout(left);
  return findDue(needs, name, id);
}

export async function deliver(needs: ChannelNeeds, channel: Channel, id: string): Promise<void> {
  const { name, send } = channel;
  const due = await findAfterGrace(needs, channel, id);
  if (!due || due.deliveredBy.includes(name)) return;

  await send(needs, due);
  // A message that came while this was being sent has raised `seq`, and is still due.
  await needs.db
    .updateTable('notifications')
    .set({ deliveredBy: sql`array_append(delivered_by, ${name})` })
    .where((row) => row.and({ id, seq: due.seq }))
    .execute();
}
