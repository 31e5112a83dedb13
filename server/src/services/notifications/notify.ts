import { sql } from 'kysely';
import type { NotificationDetails } from '#shared/notifications/notification';
import type { NotificationKind } from '#shared/notifications/notification-kinds';
import { MINUTE, SECOND } from '#shared/time/durations';
import type { Work } from '../../shared/work.ts';
import { announce } from '../live/announce.ts';
import { mailJob } from './notification-mail.ts';

export interface Notice extends NotificationDetails {
  kind: NotificationKind;
  to: readonly (string | null)[];
  /** Who caused it, and so is not told. `null` is the service itself. */
  by: string | null;
  listingId?: string;
  dealId?: string;
  /** An iCalendar file to attach to the mail. */
  calendar?: string;
}

/** Time to read a message in the app, and for the next ones to join the same mail. */
const MESSAGE_MAIL_DELAY = 2 * MINUTE;

function rowsOf({ kind, to, by, listingId, dealId, calendar, ...details }: Notice): { user_id: string }[] {
  const readers = new Set(to.filter((id): id is string => id !== null && id !== by));
  return [...readers].map((id) => ({ user_id: id, kind, listing_id: listingId, deal_id: dealId, calendar, details }));
}

/** Records notifications in the transaction that causes them, and queues their mail. Unread messages of a deal share one. */
export async function notify({ tx, now, jobs }: Work, ...notices: Notice[]): Promise<void> {
  const rows = notices.flatMap(rowsOf);
  if (rows.length === 0) return;

  const { rows: recorded } = await sql<{ id: string; kind: NotificationKind }>`
    insert into notifications (user_id, kind, listing_id, deal_id, details, calendar, created_at)
    select user_id, kind, listing_id, deal_id, details, calendar, ${now}
    from jsonb_populate_recordset(null::notifications, ${JSON.stringify(rows)}::text::jsonb)
    where exists (select from users where users.id = user_id and deleted_at is null)
    on conflict (user_id, deal_id) where read_at is null and kind = 'deal_message' do update set
      seq = excluded.seq, created_at = excluded.created_at, is_mail_due = true,
      details = excluded.details || jsonb_build_object('count', coalesce((notifications.details ->> 'count')::int, 1) + 1)
    returning id, kind`.execute(tx);

  const mails = recorded.map(({ id, kind }) => ({
    data: { id },
    ...(kind === 'deal_message' && { startAfter: MESSAGE_MAIL_DELAY / SECOND }),
  }));
  await jobs.sendMany(tx, mailJob, mails);
  await announce(tx, { userIds: [...new Set(rows.map((row) => row.user_id))] }, { topic: 'notification' });
}
