import { sql, type RawBuilder } from 'kysely';
import type { User } from '#shared/accounts/user';
import type { Core } from '../../shared/core.ts';
import type { Settings } from '../../shared/settings.ts';
import type { Work } from '../../shared/work.ts';
import { recheckStreams } from '../live/announce.ts';
import type { WithStore } from '../storage/file-store.ts';
import { revocationKey, withTombstone } from '../storage/tombstones.ts';

/** The role of the `users` row in a query. It is never stored, so a revoked role stops at once. */
export function userRole({ CURATOR_EMAILS }: Settings): RawBuilder<User['role']> {
  return sql`case when users.id in (select user_id from identities
    where identifier = any(${CURATOR_EMAILS}::text[] || array(select curator_grants.email from curator_grants)))
    then 'curator' else 'user' end`;
}

export async function grantCurator({ db, clock }: Pick<Core, 'db' | 'clock'>, email: string): Promise<void> {
  await db
    .insertInto('curatorGrants')
    .values({ email, grantedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteGrant({ tx }: Pick<Work, 'tx'>, email: string): Promise<void> {
  const revoked = await tx.deleteFrom('curatorGrants').where('email', '=', email).returning('email').executeTakeFirst();
  if (!revoked) throw new Error(`${email} is not a curator`);
  const user = await tx.selectFrom('identities').select('userId').where('identifier', '=', email).executeTakeFirst();
  if (user) await recheckStreams(tx, user.userId);
}

export async function revokeCurator(needs: Core & WithStore, email: string): Promise<void> {
  if (needs.settings.CURATOR_EMAILS.includes(email)) throw new Error(`${email} is in CURATOR_EMAILS: remove it there`);
  await withTombstone(needs, revocationKey(email), (work) => deleteGrant(work, email));
}

export async function listCurators({ db, settings }: Pick<Core, 'db' | 'settings'>): Promise<string[]> {
  const grants = await db.selectFrom('curatorGrants').select('email').execute();
  return [...new Set([...settings.CURATOR_EMAILS, ...grants.map(({ email }) => email)])].sort();
}
