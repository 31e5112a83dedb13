import { randomBytes } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { SignIn } from '#shared/accounts/accounts-api';
import type { Page, PageQuery } from '#shared/http/page';
import { found } from '#shared/http/refusal';
import { DAY, HOUR, shifted } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import { outageOf } from '../../shared/outage.ts';
import { readByTime } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { sha256 } from '../../utils/hash.ts';
import { MEMBERSHIPS } from '../access/membership.ts';
import { recheckStreams } from '../live/announce.ts';
import { userRole } from './curators.ts';

export interface SignedIn extends Actor {
  signInId: string;
  hasProfile: boolean;
  suspendedReason: string | null;
}

type Needs = Pick<Core, 'db' | 'clock' | 'settings'>;

const IDLE_LIFE = 30 * DAY;
const USER_LIFE = 180 * DAY;
const CURATOR_LIFE = 12 * HOUR;
const LAST_SEEN_STEP = HOUR;
const MAX_SIGN_INS = 50;

/** For a query that joins `sign_ins` and `users`. */
export function isAlive({ clock, settings }: Needs): RawBuilder<boolean> {
  const ago = (span: number): string => shifted(clock.now(), -span);
  return sql`(sign_ins.last_seen_at > ${ago(IDLE_LIFE)} and sign_ins.created_at >
    case ${userRole(settings)} when 'curator' then ${ago(CURATOR_LIFE)}::timestamptz else ${ago(USER_LIFE)} end)`;
}

/** Past the limit, the sign-in that was used longest ago ends. */
export async function startSignIn({ tx, now }: Work, userId: string, userAgent: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const surplus = tx
    .selectFrom('signIns')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('lastSeenAt', 'desc')
    .offset(MAX_SIGN_INS - 1);
  await tx.deleteFrom('signIns').where('id', 'in', surplus).execute();
  await tx
    .insertInto('signIns')
    .values({ userId, tokenHash: sha256(token), device: userAgent.slice(0, 300), createdAt: now, lastSeenAt: now })
    .execute();
  return token;
}

export async function authenticate(core: Needs, token: string): Promise<SignedIn | null> {
  const row = await core.db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select(['users.id', 'signIns.id as signInId', 'suspendedReason', 'consentAt', 'lastSeenAt'])
    .select([userRole(core.settings).as('role'), MEMBERSHIPS.as('memberships')])
    .where('tokenHash', '=', sha256(token))
    .where(isAlive(core))
    .executeTakeFirst();
  if (!row) return null;

  const { consentAt, lastSeenAt, ...signedIn } = row;
  const now = core.clock.now();
  if (lastSeenAt < shifted(now, -LAST_SEEN_STEP)) {
    const seen = core.db.updateTable('signIns').set({ lastSeenAt: now }).where('id', '=', row.signInId);
    // Reading goes on while the disk is full.
    await seen.execute().catch((error: unknown) => {
      if (outageOf(error) !== 'storage_full') throw error;
    });
  }
  return { ...signedIn, role: row.suspendedReason === null ? row.role : 'user', hasProfile: consentAt !== null };
}

export function listSignIns(core: Needs, actor: SignedIn, query: PageQuery): Promise<Page<SignIn>> {
  const alive = core.db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select(['signIns.id', 'device', 'signIns.createdAt', 'lastSeenAt'])
    .select(sql<boolean>`sign_ins.id = ${actor.signInId}`.as('isCurrent'))
    .where('userId', '=', actor.id)
    .where(isAlive(core));
  return readByTime(alive, { first: 'newest', time: 'signIns.createdAt', id: 'signIns.id' }, query);
}

export async function endSignIn(work: Work, actor: Actor, id: string): Promise<void> {
  const ended = work.tx.deleteFrom('signIns').where((row) => row.and({ id, userId: actor.id }));
  found(await ended.returning('id').executeTakeFirst());
  await recheckStreams(work.tx, actor.id);
}
