import { found } from '#shared/http/refusal';
import { notificationKinds, type NotificationKind } from '#shared/notifications/notification-kinds';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';

interface MailSettings {
  mutedKinds: NotificationKind[];
}

const channel = 'mail' as const;

async function mute({ tx }: Work, userId: string, wished: NotificationKind[]): Promise<void> {
  const kinds = wished.filter((kind) => notificationKinds[kind].topic !== 'security');
  if (kinds.length === 0) return;
  await tx
    .insertInto('mutes')
    .values(kinds.map((kind) => ({ userId, channel, kind })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function readMailSettings(db: Database, actor: Actor): Promise<MailSettings> {
  const rows = await db
    .selectFrom('mutes')
    .select('kind')
    .where((row) => row.and({ userId: actor.id, channel }))
    .orderBy('kind')
    .execute();
  return { mutedKinds: rows.map(({ kind }) => kind) };
}

export async function changeMailSettings(
  work: Work,
  actor: Actor,
  { mutedKinds }: MailSettings,
): Promise<MailSettings> {
  await work.tx
    .deleteFrom('mutes')
    .where((row) => row.and({ userId: actor.id, channel }))
    .execute();
  await mute(work, actor.id, mutedKinds);
  return readMailSettings(work.tx, actor);
}

export async function unsubscribe(work: Work, key: string): Promise<{ kind: NotificationKind }> {
  const mailed = work.tx.selectFrom('notifications').select(['userId', 'kind']).where('unsubscribeKey', '=', key);
  const { userId, kind } = found(await mailed.executeTakeFirst());
  await mute(work, userId, [kind]);
  return { kind };
}
