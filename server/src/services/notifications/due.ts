import { sql } from 'kysely';
import { isVital } from '#shared/notifications/notification-kinds';
import type { ChannelName } from '#shared/notifications/notification-settings';
import type { Core } from '../../shared/core.ts';
import type { DueNotification } from './channel.ts';

/** Whoever stole an account could mark its warning read, and a mail's calendar file is news in itself. */
function isSeen({ kind, readAt, calendar }: DueNotification, channel: ChannelName): boolean {
  return readAt !== null && !isVital(kind) && !(channel === 'mail' && calendar);
}

/** An outage or quiet hours can outlast the meeting. */
function isOutdated({ kind, details }: DueNotification, now: Date): boolean {
  return kind.endsWith('_reminder') && details.startsAt !== undefined && details.startsAt <= now.toISOString();
}

/** The notification, unless by now it is muted for this channel, read in the app or out of date. */
export async function findDue(
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  channel: ChannelName,
  id: string,
): Promise<DueNotification | undefined> {
  const due = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('notifications')
    .select('language')
    .where((row) => row.and({ 'notifications.id': id, gatheredIn: null, deletedAt: null }))
    .where(
      sql<boolean>`kind not in (select mutes.kind from mutes where mutes.user_id = users.id and channel = ${channel})`,
    )
    .executeTakeFirst();
  return due && !isSeen(due, channel) && !isOutdated(due, clock.now()) ? due : undefined;
}
