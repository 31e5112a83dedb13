import { sql } from 'kysely';
import type { NotificationDetails } from '#shared/notifications/notification';
import { gatheredKinds, type NotificationKind } from '#shared/notifications/notification-kinds';
import type { Work } from '../../shared/work.ts';
import { announce } from '../live/announce.ts';
import { queueDelivery } from './delivery.ts';
import { gather } from './gathering.ts';

export interface Notice extends NotificationDetails {
  kind: NotificationKind;
  to: readonly (string | null)[];
  /** Who caused it, and so is not told. `null` is the service itself. */
  by: string | null;
  listingId?: string;
  dealId?: string;
  conversationId?: string;
  /** An iCalendar file to attach to the mail. */
  calendar?: string;
}

interface Recorded {
  id: string;
  userId: string;
  kind: NotificationKind;
  mayGrow: boolean;
}

function rowsOf({
  kind,
  to,
  by,
  listingId,
  dealId,
  conversationId,
  calendar,
  ...details
}: Notice): { user_id: string }[] {
  const readers = new Set(to.filter((id): id is string => id !== null && id !== by));
  return [...readers].map((id) => ({
    user_id: id,
    kind,
    listing_id: listingId,
    deal_id: dealId,
    conversation_id: conversationId,
    calendar,
    details,
  }));
}

const readersOf = (recorded: Recorded[]): string[] => [...new Set(recorded.map(({ userId }) => userId))];

/**
 * Records notifications in the transaction that causes them, and queues their delivery. Unread messages of a thread share one,
 * and so do many listings.
 */
export async function notify(work: Work, ...notices: Notice[]): Promise<void> {
  const { tx, now } = work;
  const rows = notices.flatMap(rowsOf);
  if (rows.length === 0) return;

  const { rows: recorded } = await sql<Recorded>`
    insert into notifications (user_id, kind, listing_id, deal_id, conversation_id, details, calendar, created_at)
    select user_id, kind, listing_id, deal_id, conversation_id, details, calendar, ${now}
    from jsonb_populate_recordset(null::notifications, ${JSON.stringify(rows)}::text::jsonb)
    where exists (select from users where users.id = user_id and deleted_at is null)
    on conflict (user_id, (coalesce(deal_id, conversation_id))) where read_at is null and kind = 'deal_message' do update set
      seq = excluded.seq, created_at = excluded.created_at, delivered_by = '{}',
      details = excluded.details || jsonb_build_object('count', coalesce((notifications.details ->> 'count')::int, 1) + 1)
    returning id, user_id, kind, kind = 'search_match' and details -> 'buildingId' is not null as may_grow`.execute(tx);

  const many = recorded.filter(({ kind }) => kind in gatheredKinds);
  const gathered =
    many.length > 0 ? await gather(work, readersOf(many), [...new Set(many.map(({ kind }) => kind))]) : new Set();
  const apart = recorded.filter(({ id }) => !gathered.has(id));
  await queueDelivery(work, apart);
  await announce(tx, { userIds: readersOf(recorded) }, { topic: 'notification' });
}
