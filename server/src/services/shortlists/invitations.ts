import type { SelectQueryBuilder } from 'kysely';
import { found, Refusal } from '#shared/http/refusal';
import type { Shortlist, ShortlistInvitation } from '#shared/shortlists/shortlist';
import { SHORTLIST_LIMITS } from '#shared/shortlists/shortlist-limits';
import { DAY, HOUR, shifted } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { Job } from '../../shared/jobs.ts';
import type { Work } from '../../shared/work.ts';
import { isInvitee, requireAuthor, requireInShortlist } from '../access/shortlist-access.ts';
import { requireAllowedDomain } from '../accounts/email-codes.ts';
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

/** The reply is the same whether or not the address has an account. */
export async function invite(work: Work, actor: Actor, shortlistId: string, email: string): Promise<Shortlist> {
  const { tx, now } = work;
  requireAuthor(await lockAsMember(work, actor, shortlistId));
  requireAllowedDomain(work.settings, email);
  const shortlist = await readShortlist(tx, actor, shortlistId);
  const { name, members, invitations } = shortlist;
  const known = await tx.selectFrom('identities').select('userId').where('identifier', '=', email).executeTakeFirst();
  if (members.some(({ userId }) => userId === known?.userId)) throw new Refusal('already_in_shortlist');
  const earlier = invitations.find((invitation) => invitation.email === email);
  if (earlier && earlier.expiresAt > shifted(now, LIFE - REPEAT_WITHIN)) return shortlist;
  if (!earlier && members.length + invitations.length >= SHORTLIST_LIMITS.members) {
    throw new Refusal('too_many_members');
  }

  const expiresAt = shifted(now, LIFE);
  const { id } = await tx
    .insertInto('shortlistInvitations')
    .values({ shortlistId, email, invitedBy: actor.id, expiresAt })
    .onConflict((conflict) => conflict.columns(['shortlistId', 'email']).doUpdateSet({ expiresAt }))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (known) {
    await notify(work, { kind: 'shortlist_invitation', to: [known.userId], by: actor.id, note: name });
    await announce(tx, { userIds: [known.userId] }, { topic: 'shortlist' });
  } else {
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
