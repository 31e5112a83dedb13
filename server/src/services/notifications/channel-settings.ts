import { found } from '#shared/http/refusal';
import { isVital, NOTIFICATION_KINDS, type NotificationKind } from '#shared/notifications/notification-kinds';
import {
  CHANNEL_NAMES,
  type NotificationSettings,
  type SettingsChange,
} from '#shared/notifications/notification-settings';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Work } from '../../shared/work.ts';
import { changePreferences, preferencesOf } from './preferences.ts';

interface MailSettings {
  mutedKinds: NotificationKind[];
}

async function choose({ tx }: Work, userId: string, sends: SettingsChange['sends'] = {}): Promise<void> {
  for (const channel of CHANNEL_NAMES) {
    const wanted = NOTIFICATION_KINDS.filter((kind) => sends[channel]?.[kind] === true);
    const unwanted = NOTIFICATION_KINDS.filter((kind) => sends[channel]?.[kind] === false && !isVital(kind));
    if (wanted.length > 0)
      await tx
        .deleteFrom('mutes')
        .where((row) => row.and({ userId, channel }))
        .where('kind', 'in', wanted)
        .execute();
    if (unwanted.length > 0)
      await tx
        .insertInto('mutes')
        .values(unwanted.map((kind) => ({ userId, channel, kind })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
  }
}

export async function readSettings(db: Database, actor: Actor): Promise<NotificationSettings> {
  const mutes = await db
    .selectFrom('mutes')
    .select(['channel', 'kind'])
    .where('userId', '=', actor.id)
    .orderBy('kind')
    .execute();
  const muted: NotificationSettings['muted'] = { push: [], mail: [] };
  for (const { channel, kind } of mutes) muted[channel].push(kind);
  return { muted, ...(await preferencesOf(db, actor.id)) };
}

export async function changeSettings(work: Work, actor: Actor, change: SettingsChange): Promise<NotificationSettings> {
  await changePreferences(work, actor.id, change);
  await choose(work, actor.id, change.sends);
  return readSettings(work.tx, actor);
}

/** The mail column alone, for apps that know no other. */
export async function readMailSettings(db: Database, actor: Actor): Promise<MailSettings> {
  return { mutedKinds: (await readSettings(db, actor)).muted.mail };
}

export async function changeMailSettings(
  work: Work,
  actor: Actor,
  { mutedKinds }: MailSettings,
): Promise<MailSettings> {
  const mail = Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, !mutedKinds.includes(kind)]));
  await choose(work, actor.id, { mail });
  return readMailSettings(work.tx, actor);
}

export async function unsubscribe(work: Work, key: string): Promise<{ kind: NotificationKind }> {
  const mailed = work.tx.selectFrom('notifications').select(['userId', 'kind']).where('unsubscribeKey', '=', key);
  const { userId, kind } = found(await mailed.executeTakeFirst());
  await choose(work, userId, { mail: { [kind]: false } });
  return { kind };
}
