import { sql, type RawBuilder } from 'kysely';
import type { User } from '#shared/accounts/user';
import { methodOf, type SignInMethod, type WayIn } from '#shared/accounts/way-in';
import { Refusal } from '#shared/http/refusal';
import type { AccountEvent } from '../../shared/database/tables/accounts.ts';
import { hasPhoneSignIn, type Settings } from '../../shared/settings.ts';
import type { Work } from '../../shared/work.ts';
import { listCurators } from './curators.ts';
import { requireAllowedDomain } from './email-codes.ts';
import { isKeptSuspended } from './kept-suspensions.ts';
import { readMe } from './profile.ts';
import { recordWaysInJob } from './recorded-ways-in.ts';
import { signOutEverywhere, type SignedIn } from './sign-ins.ts';
import { warn } from './warnings.ts';

/** Refuses an address or number with which nobody could sign in here. */
export function requireUsable(settings: Settings, identifier: string): void {
  if (methodOf(identifier) === 'email') requireAllowedDomain(settings, identifier);
  else if (!hasPhoneSignIn(settings)) throw new Refusal('no_phone_sign_in');
}

async function giveUp(work: Work, actor: SignedIn, identifier: string): Promise<void> {
  const { tx, settings } = work;
  // The role would stay with the address, for whoever holds it next.
  if ((await listCurators({ db: tx, settings })).includes(identifier)) throw new Refusal('way_in_holds_role');
  await tx.deleteFrom('identities').where('identifier', '=', identifier).execute();
  // These would outlive the account, whose deletion finds them through its identities.
  for (const table of ['signInCodes', 'companyInvitations', 'shortlistInvitations'] as const) {
    await tx.deleteFrom(table).where('identifier', '=', identifier).execute();
  }
  await signOutEverywhere(work, actor.id, actor.signInId);
}

/** Locks the account, so that two changes cannot each count on the way in that the other takes. */
async function lockWaysIn({ tx }: Work, userId: string): Promise<WayIn[]> {
  const account = tx.selectFrom('users').select('deletedAt').where('id', '=', userId);
  if ((await account.forNoKeyUpdate().executeTakeFirstOrThrow()).deletedAt !== null) throw new Refusal('signed_out');
  return tx.selectFrom('identities').select(['method', 'identifier']).where('userId', '=', userId).execute();
}

/** Says whether the identifier was free. */
export async function addIdentity({ tx }: Work, userId: string, identifier: string): Promise<boolean> {
  const { rows } = await sql`insert into identities values (${identifier}, ${methodOf(identifier)}, ${userId})
    on conflict (identifier) do nothing returning identifier`.execute(tx);
  return rows.length > 0;
}

/** Brings the contacts, and the record in the file store, into step with identities that have replaced `earlier`. */
export async function noteWaysIn({ tx, jobs }: Work, userId: string, earlier: string[], at: string): Promise<void> {
  const present = (method: SignInMethod): RawBuilder<string | null> =>
    sql`(select identifier from identities where user_id = users.id and method = ${method})`;
  // A different phone, such as an office's line, was chosen on purpose.
  await sql`update users set ways_in_changed_at = ${at}, email = ${present('email')},
    phone = coalesce(case when phone = any(${earlier}::text[]) then ${present('phone')} end, phone)
    where id = ${userId}`.execute(tx);
  await jobs.send(tx, recordWaysInJob, { userId });
}

async function finishChange(work: Work, actor: SignedIn, held: WayIn[], event: AccountEvent): Promise<User> {
  const earlier = held.map(({ identifier }) => identifier);
  await noteWaysIn(work, actor.id, earlier, work.now.toISOString());
  await warn(work, actor.id, event, earlier);
  return readMe(work.tx, work.settings, actor);
}

/** Adds a way in that the actor has just proved, in place of any of its kind. A replacement signs other devices out. */
export async function setWayIn(work: Work, actor: SignedIn, { method, identifier }: WayIn): Promise<User> {
  const held = await lockWaysIn(work, actor.id);
  const replaced = held.find((each) => each.method === method)?.identifier;
  if (replaced === identifier) return readMe(work.tx, work.settings, actor);

  if (await isKeptSuspended(work, identifier)) throw new Refusal('way_in_suspended');
  if (replaced) await giveUp(work, actor, replaced);
  if (!(await addIdentity(work, actor.id, identifier))) throw new Refusal('way_in_taken');
  return finishChange(work, actor, held, `${method}_${replaced ? 'changed' : 'added'}`);
}

/** For a number that was lost, or whatever a thief has added. It signs other devices out. */
export async function removeWayIn(work: Work, actor: SignedIn, method: SignInMethod): Promise<User> {
  const held = await lockWaysIn(work, actor.id);
  const [removed, kept] = [held.find((each) => each.method === method), held.find((each) => each.method !== method)];
  if (!removed) return readMe(work.tx, work.settings, actor);
  if (!kept) throw new Refusal('last_way_in');
  requireUsable(work.settings, kept.identifier);
  await giveUp(work, actor, removed.identifier);
  return finishChange(work, actor, held, `${method}_removed`);
}
