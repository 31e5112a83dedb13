import type { SelectQueryBuilder } from 'kysely';
import { wayInOf, type EmailOrPhone } from '#shared/accounts/way-in';
import { found, Refusal } from '#shared/http/refusal';
import type { Shortlist, ShortlistInvitation } from '#shared/shortlists/shortlist';
import { SHORTLIST_LIMITS } from '#shared/shortlists/shortlist-limits';
import { DAY, HOUR, shifted } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { Job } from '../../shared/jobs.ts';
import type { Work } from '../../shared/work.ts';
import { isInvitee, requireAuthor, requireInShortlist } from '../access/shortlist-access.ts';
import { holderOf } from '../accounts/profile.ts';
import { requireUsable } from '../accounts/ways-in.ts';
import { announce } from '../live/announce.ts';
import { notify } from '../notifications/notify.ts';
import { readShortlist } from './reading.ts';
import { addMember, lockAsMember, lockShortlist } from './shortlist-rows.ts';

export const invitationMailJob: Job<{ id: string }> = { name: 'mail-shortlist-invitation' };

const LIFE = SHORTLIST_LIMITS.invitationDays * DAY;
/** The same invitation again this soon sends no second mail. */
const REPEAT_WITHIN = HOUR;
const MOST_LISTED = 50;

/** Those that can be accepted now. A suspended account's cannot. */
export function openInvitations(
  db: Database,
  now: Date,
): SelectQueryBuilder<Tables, 'shortlistInvitations' | 'shortlists' | 'users', ShortlistInvitation> {
  return db
    .selectFrom('shortlistInvitations')
    .innerJoin('shortlists', 'shortlists.id', 'shortlistId')
    .innerJoin('users', 'users.id', 'invitedBy')
    .select(['shortlistInvitations.id', 'shortlistId', 'shortlists.name', 'users.name as inviterName'])
    .where('expiresAt', '>', now.toISOString())
    .where('suspendedReason', 'is', null);
}

export function myInvitations(db: Database, actor: Actor, now: Date): Promise<ShortlistInvitation[]> {
  return openInvitations(db, now).where(isInvitee(actor)).orderBy('expiresAt', 'desc').limit(MOST_LISTED).execute();
}

/** The reply is the same whether or not the invitee has an account. No SMS goes out, since the operator would pay for it. */
export async function invite(work: Work, actor: Actor, shortlistId: string, invitee: EmailOrPhone): Promise<Shortlist> {
  const { tx, now } = work;
  requireAuthor(await lockAsMember(work, actor, shortlistId));
  const { method, identifier } = wayInOf(invitee);
  requireUsable(work.settings, identifier);
  const shortlist = await readShortlist(tx, actor, shortlistId);
  const { name, members, invitations } = shortlist;
  const known = await holderOf(tx, identifier);
  if (members.some(({ userId }) => userId === known)) throw new Refusal('already_in_shortlist');
  const earlier = invitations.find((invitation) => invitation.identifier === identifier);
  if (earlier && earlier.expiresAt > shifted(now, LIFE - REPEAT_WITHIN)) return shortlist;
  if (!earlier && members.length + invitations.length >= SHORTLIST_LIMITS.members) {
    throw new Refusal('too_many_members');
  }

  const expiresAt = shifted(now, LIFE);
  const { id } = await tx
    .insertInto('shortlistInvitations')
    .values({ shortlistId, identifier, invitedBy: actor.id, expiresAt })
    .onConflict((conflict) => conflict.columns(['shortlistId', 'identifier']).doUpdateSet({ expiresAt }))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (known) {
    await notify(work, { kind: 'shortlist_invitation', to: [known], by: actor.id, note: name });
    await announce(tx, { userIds: [known] }, { topic: 'shortlist' });
  } else if (method === 'email') {
    await work.jobs.send(tx, invitationMailJob, { id });
  }
  return readShortlist(tx, actor, shortlistId);
}

/** Joining again changes nothing. */
export async function joinShortlist(work: Work, actor: Actor, shortlistId: string): Promise<Shortlist> {
  const { tx, now } = work;
  await lockShortlist(work, shortlistId);
  const member = tx.selectFrom('shortlistMembers').where((row) => row.and({ shortlistId, userId: actor.id }));
  if (!(await member.select('seq').executeTakeFirst())) {
    const mine = openInvitations(tx, now).where('shortlistId', '=', shortlistId).where(isInvitee(actor));
    found(await mine.executeTakeFirst());
    await addMember(work, shortlistId, actor.id);
  }
  await tx.deleteFrom('shortlistInvitations').where('shortlistId', '=', shortlistId).where(isInvitee(actor)).execute();
  return readShortlist(tx, actor, shortlistId);
}

export async function dropInvitation(work: Work, actor: Actor, shortlistId: string, id: string): Promise<void> {
  await lockShortlist(work, shortlistId);
  const dropped = await work.tx
    .deleteFrom('shortlistInvitations')
    .where((row) => row.and({ id, shortlistId }))
    .returning(isInvitee(actor).as('isMine'))
    .executeTakeFirst();
  if (!dropped?.isMine) requireAuthor(await requireInShortlist(work.tx, actor, shortlistId));
}
