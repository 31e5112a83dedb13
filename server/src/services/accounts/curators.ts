import { sql, type RawBuilder } from 'kysely';
import type { User } from '#shared/accounts/user';
import type { Core } from '../../shared/core.ts';
import { needsSecondFactor, type Settings } from '../../shared/settings.ts';
import type { Work } from '../../shared/work.ts';
import { recheckStreams } from '../live/announce.ts';
import type { WithStore } from '../storage/file-store.ts';
import { revocationKey, withTombstone } from '../storage/tombstones.ts';

/** The role of the `users` row in a query. It is never stored, so a revoked role stops at once. */
export function userRole({ CURATOR_EMAILS }: Settings): RawBuilder<User['role']> {
  return sql`case when users.id in (select user_id from identities
    where identifier = any(${CURATOR_EMAILS}::text[] || array(select curator_grants.identifier from curator_grants)))
    then 'curator' else 'user' end`;
}

/** Whether the sign-ins of the `users` row in a query need a second factor. */
export function hasToPassSecondFactor(settings: Settings): RawBuilder<boolean> {
  return needsSecondFactor(settings) ? sql`(${userRole(settings)} = 'curator')` : sql`false`;
}

export async function grantCurator({ db, clock }: Pick<Core, 'db' | 'clock'>, identifier: string): Promise<void> {
  await db
    .insertInto('curatorGrants')
    .values({ identifier, grantedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteGrant({ tx }: Pick<Work, 'tx'>, identifier: string): Promise<void> {
  const revoked = await tx
    .deleteFrom('curatorGrants')
    .where('identifier', '=', identifier)
    .returning('identifier')
    .executeTakeFirst();
  if (!revoked) throw new Error(`${identifier} is not a curator`);
  const user = await tx
    .selectFrom('identities')
    .select('userId')
    .where('identifier', '=', identifier)
    .executeTakeFirst();
  if (user) await recheckStreams(tx, user.userId);
}

export async function revokeCurator(needs: Core & WithStore, identifier: string): Promise<void> {
  if (needs.settings.CURATOR_EMAILS.includes(identifier))
    throw new Error(`${identifier} is in CURATOR_EMAILS: remove it there`);
  await withTombstone(needs, revocationKey(identifier), (work) => deleteGrant(work, identifier));
}

export async function listCurators({ db, settings }: Pick<Core, 'db' | 'settings'>): Promise<string[]> {
  const grants = await db.selectFrom('curatorGrants').select('identifier').execute();
  return [...new Set([...settings.CURATOR_EMAILS, ...grants.map(({ identifier }) => identifier)])].sort();
}

/** The curators who need an authenticator and have none, so that their mailbox or phone alone can still enrol one. */
export async function listUnenrolled(needs: Pick<Core, 'db' | 'settings'>): Promise<string[]> {
  if (!needsSecondFactor(needs.settings)) return [];
  const enrolled = await needs.db
    .selectFrom('identities')
    .innerJoin('authenticators', 'authenticators.userId', 'identities.userId')
    .select('identifier')
    .execute();
  return (await listCurators(needs)).filter((curator) => !enrolled.some(({ identifier }) => identifier === curator));
}
