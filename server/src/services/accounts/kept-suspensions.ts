import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { User } from '#shared/accounts/user';
import { DAY, shifted } from '#shared/time/durations';
import type { Work } from '../../shared/work.ts';

const KEPT_FOR = 365 * DAY;

/** The curator's own words may name the person, so they go with the account. */
const REASON = {
  en: 'An earlier account with this e-mail was deleted while it was suspended',
  ru: 'Прежний аккаунт с этой почтой был удалён во время блокировки',
};

const digestOf = (key: RawBuilder<unknown>, email: string): RawBuilder<string> =>
  sql`encode(sha256(convert_to(${key}::text || ${email}::text, 'UTF8')), 'hex')`;

/** Remembers the address of a suspended account that is being deleted, with nothing that ties it to that account. */
export async function keepSuspension({ tx, now }: Work, email: string): Promise<void> {
  const key = randomUUID();
  // The exact moment would match the account's `deleted_at`.
  const expiresAt = shifted(now, KEPT_FOR - (now.getTime() % DAY));
  await tx
    .insertInto('keptSuspensions')
    .values({ key, digest: digestOf(sql.val(key), email), expiresAt })
    .execute();
}

/** Moves a suspension kept for this address to its new account. Each row has its own key, so this reads them all. */
export async function resumeSuspension({ tx, now }: Work, user: User): Promise<User> {
  const kept = await tx
    .deleteFrom('keptSuspensions')
    .where('digest', '=', digestOf(sql.ref('key'), user.email))
    .where('expiresAt', '>', now.toISOString())
    .returning('key')
    .executeTakeFirst();
  if (!kept) return user;
  const suspendedReason = REASON[user.language];
  await tx.updateTable('users').set({ suspendedReason }).where('id', '=', user.id).execute();
  return { ...user, suspendedReason };
}
