import type { Page } from '#shared/http/page';
import { found } from '#shared/http/refusal';
import type { Notification } from '#shared/notifications/notification';
import type { NotificationsQuery } from '#shared/notifications/notifications-api';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { readLog } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { announce } from '../live/announce.ts';

const MAX_COUNTED = 100;

export async function listNotifications(
  db: Database,
  actor: Actor,
  query: NotificationsQuery,
): Promise<Page<Notification>> {
  const own = db
    .selectFrom('notifications')
    .select(['id', 'seq', 'kind', 'listingId', 'dealId', 'conversationId', 'details', 'readAt', 'createdAt'])
    .where((row) => row.and({ userId: actor.id, gatheredIn: query.gatheredIn ?? null }));
  const page = await readLog(own, query);
  return {
    ...page,
    items: page.items.map(({ details, ...row }) => ({ ...details, ...row, isRead: row.readAt !== null })),
  };
}

export async function countUnread(db: Database, actor: Actor): Promise<{ unread: number }> {
  const unread = db
    .selectFrom('notifications')
    .select('id')
    .where((row) => row.and({ userId: actor.id, readAt: null }));
  return db
    .selectFrom(unread.limit(MAX_COUNTED).as('some'))
    .select(({ fn }) => fn.countAll<number>().as('unread'))
    .executeTakeFirstOrThrow();
}

/** Marks all of the actor's notifications, or those of one id, deal or conversation. */
export async function markRead(
  { tx, now }: Work,
  actor: Actor,
  which: { id?: string; dealId?: string; conversationId?: string } = {},
): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('notifications')
    .set({ readAt: now })
    .where((row) => row.and({ ...which, userId: actor.id, readAt: null }))
    .executeTakeFirst();
  if (numUpdatedRows > 0) await announce(tx, { userIds: [actor.id] }, { topic: 'notification' });
}

export async function readNotifications(work: Work, actor: Actor, id?: string): Promise<{ unread: number }> {
  if (id)
    found(
      await work.tx
        .selectFrom('notifications')
        .select('id')
        .where((row) => row.and({ id, userId: actor.id }))
        .executeTakeFirst(),
    );
  await markRead(work, actor, id ? { id } : {});
  return countUnread(work.tx, actor);
}
