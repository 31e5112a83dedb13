import { randomBytes } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { SignIn } from '#shared/accounts/accounts-api';
import type { Page, PageQuery } from '#shared/http/page';
import { found } from '#shared/http/refusal';
import { DAY, HOUR, MINUTE, shifted } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import { outageOf } from '../../shared/outage.ts';
import { readByTime } from '../../shared/paging.ts';
import type { Work } from '../../shared/work.ts';
import { sha256 } from '../../utils/hash.ts';
import { MEMBERSHIPS } from '../access/membership.ts';
import { recheckStreams } from '../live/announce.ts';
import { hasToPassSecondFactor, userRole } from './curators.ts';
import { isConsentDue } from './profile.ts';

export interface SignedIn extends Actor {
  signInId: string;
  hasProfile: boolean;
  isConsentDue: boolean;
  /** A curator who has given only the first factor. Until the second, their role is `user`. */
  owesSecondFactor: boolean;
  /** Begun, or confirmed with a code, in the last ten minutes. */
  isFresh: boolean;
  suspendedReason: string | null;
}

type Needs = Pick<Core, 'db' | 'clock' | 'settings'>;

const IDLE_LIFE = 30 * DAY;
const USER_LIFE = 180 * DAY;
const CURATOR_LIFE = 12 * HOUR;
/** Time to install an authenticator. An older token cannot enrol one, since it may have been stolen. */
const UNFINISHED_LIFE = 30 * MINUTE;
const FRESH_FOR = 10 * MINUTE;
const LAST_SEEN_STEP = HOUR;
const MAX_SIGN_INS = 50;

const owesSecondFactor = (settings: Needs['settings']): RawBuilder<boolean> =>
  sql`(not sign_ins.has_second_factor and ${hasToPassSecondFactor(settings)})`;

/** For a query that joins `sign_ins` and `users`. */
export function isAlive({ clock, settings }: Needs): RawBuilder<boolean> {
  const ago = (span: number): string => shifted(clock.now(), -span);
  return sql`(sign_ins.last_seen_at > ${ago(IDLE_LIFE)} and sign_ins.created_at >
    case ${userRole(settings)} when 'curator' then ${ago(CURATOR_LIFE)}::timestamptz else ${ago(USER_LIFE)} end
    and (sign_ins.created_at > ${ago(UNFINISHED_LIFE)} or not ${owesSecondFactor(settings)}))`;
}

/** Past the limit, the sign-in that was used longest ago ends. */
export async function startSignIn(
  { tx, now }: Work,
  userId: string,
  userAgent: string,
  deviceHash?: string,
): Promise<string> {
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
    .values({
      userId,
      tokenHash: sha256(token),
      device: userAgent.slice(0, 300),
      deviceHash,
      createdAt: now,
      lastSeenAt: now,
    })
    .execute();
  return token;
}

export async function authenticate(core: Needs, token: string): Promise<SignedIn | null> {
  const { settings } = core;
  const now = core.clock.now();
  const isFresh = sql<boolean>`coalesce(confirmed_at, sign_ins.created_at) > ${shifted(now, -FRESH_FOR)}`;
  const row = await core.db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select(['users.id', 'signIns.id as signInId', 'suspendedReason', 'consentAt', 'lastSeenAt'])
    .select([userRole(settings).as('role'), MEMBERSHIPS.as('memberships'), isFresh.as('isFresh')])
    .select([isConsentDue(settings).as('isConsentDue'), owesSecondFactor(settings).as('owesSecondFactor')])
    .where('tokenHash', '=', sha256(token))
    .where(isAlive(core))
    .executeTakeFirst();
  if (!row) return null;

  const { consentAt, lastSeenAt, ...signedIn } = row;
  if (lastSeenAt < shifted(now, -LAST_SEEN_STEP)) {
    const seen = core.db.updateTable('signIns').set({ lastSeenAt: now }).where('id', '=', row.signInId);
    // Reading goes on while the disk is full.
    await seen.execute().catch((error: unknown) => {
      if (outageOf(error) !== 'storage_full') throw error;
    });
  }
  const role = row.suspendedReason === null && !row.owesSecondFactor ? row.role : 'user';
  return { ...signedIn, role, hasProfile: consentAt !== null };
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

/** A device that is signed out from another may be a thief's, so it is forgotten, and its return is announced. */
export async function endSignIn({ tx }: Work, actor: SignedIn, id: string): Promise<void> {
  const ended = tx.deleteFrom('signIns').where((row) => row.and({ id, userId: actor.id }));
  const { deviceHash } = found(await ended.returning('deviceHash').executeTakeFirst());
  if (deviceHash !== null && id !== actor.signInId)
    await tx
      .deleteFrom('knownDevices')
      .where((row) => row.and({ userId: actor.id, deviceHash }))
      .execute();
  await recheckStreams(tx, actor.id);
}

/** Ends every sign-in but `keptId`, and forgets every device but that one's. */
export async function signOutEverywhere({ tx }: Work, userId: string, keptId?: string): Promise<void> {
  await sql`delete from sign_ins where user_id = ${userId} and id is distinct from ${keptId ?? null}`.execute(tx);
  await sql`delete from known_devices known where user_id = ${userId} and not exists (
    select from sign_ins where user_id = known.user_id and device_hash = known.device_hash)`.execute(tx);
  await recheckStreams(tx, userId);
}
