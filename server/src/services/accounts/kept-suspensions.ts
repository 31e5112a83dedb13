import { sql } from 'kysely';
import type { User } from '#shared/accounts/user';
import { DAY, shifted } from '#shared/time/durations';
import type { Work } from '../../shared/work.ts';

const KEPT_FOR = 365 * DAY;

/** The curator's own words may name the person, so they go with the account. */
const REASON = {
  en: 'An earlier account with this e-mail or phone was deleted while it was suspended',
  ru: 'Прежний аккаунт с этой почтой или телефоном был удалён во время блокировки',
};

const DIGEST = sql`encode(sha256(convert_to(key || identifier, 'UTF8')), 'hex')`;

/** Remembers the identities of a suspended account that is being deleted, with nothing that ties them to it. */
export async function keepSuspension({ tx, now }: Work, userId: string): Promise<void> {
  // The exact moment would match the account's `deleted_at`.
  const expiresAt = shifted(now, KEPT_FOR - (now.getTime() % DAY));
  await sql`
    insert into kept_suspensions (key, digest, expires_at) select key, ${DIGEST}, ${expiresAt}
    from (select gen_random_uuid()::text as key, identifier from identities where user_id = ${userId}) keyed`.execute(
    tx,
  );
}

export async function isKeptSuspended({ tx, now }: Work, identifier: string): Promise<boolean> {
  const { rows } = await sql`select from kept_suspensions, (select ${identifier}::text as identifier) sought
    where digest = ${DIGEST} and expires_at > ${now}`.execute(tx);
  return rows.length > 0;
}

/** Moves a suspension kept for one of its identities to a new account. Each row has its own key, so this reads them all. */
export async function resumeSuspension({ tx, now }: Work, user: User): Promise<User> {
  const kept = await tx
    .deleteFrom('keptSuspensions')
    .where(sql<boolean>`digest in (select ${DIGEST} from identities where user_id = ${user.id})`)
    .where('expiresAt', '>', now.toISOString())
    .returning('key')
    .executeTakeFirst();
  if (!kept) return user;
  const suspendedReason = REASON[user.language];
  await tx.updateTable('users').set({ suspendedReason }).where('id', '=', user.id).execute();
  return { ...user, suspendedReason };
}
