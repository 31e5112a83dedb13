import { sql } from 'kysely';
import type { User } from '#shared/accounts/user';
import { methodOf, type WayIn } from '#shared/accounts/way-in';
import { Refusal } from '#shared/http/refusal';
import { hasPhoneSignIn, type Settings } from '../../shared/settings.ts';
import type { Work } from '../../shared/work.ts';
import { recheckStreams } from '../live/announce.ts';
import { listCurators } from './curators.ts';
import { requireAllowedDomain } from './email-codes.ts';
import { isKeptSuspended } from './kept-suspensions.ts';
import { readMe } from './profile.ts';
import type { SignedIn } from './sign-ins.ts';
import { warn } from './warnings.ts';

/** Refuses an address or number with which nobody could sign in here. */
export function requireUsable(settings: Settings, identifier: string): void {
  if (methodOf(identifier) === 'email') requireAllowedDomain(settings, identifier);
  else if (!hasPhoneSignIn(settings)) throw new Refusal('no_phone_sign_in');
}

async function giveUp({ tx, settings }: Work, identifier: string): Promise<void> {
  // The role would stay with the address, for whoever holds it next.
  if ((await listCurators({ db: tx, settings })).includes(identifier)) throw new Refusal('way_in_holds_role');
  await tx.deleteFrom('identities').where('identifier', '=', identifier).execute();
  // These would outlive the account, whose deletion finds them through its identities.
  for (const table of ['signInCodes', 'companyInvitations', 'shortlistInvitations'] as const) {
    await tx.deleteFrom(table).where('identifier', '=', identifier).execute();
  }
}

/** Adds a way in that the actor has just proved, in place of any of its kind. A replacement signs other devices out. */
export async function setWayIn(work: Work, actor: SignedIn, { method, identifier }: WayIn): Promise<User> {
  const { tx, settings } = work;
  const account = tx.selectFrom('users').select(['phone', 'deletedAt']).where('id', '=', actor.id);
  const { phone, deletedAt } = await account.forNoKeyUpdate().executeTakeFirstOrThrow();
  if (deletedAt !== null) throw new Refusal('signed_out');
  const held = await tx.selectFrom('identities').selectAll().where('userId', '=', actor.id).execute();
  const replaced = held.find((each) => each.method === method)?.identifier;
  if (replaced === identifier) return readMe(tx, settings, actor);

  if (await isKeptSuspended(work, identifier)) throw new Refusal('way_in_suspended');
  if (replaced) await giveUp(work, replaced);
  const { rows } = await sql`insert into identities values (${identifier}, ${method}, ${actor.id})
    on conflict (identifier) do nothing returning identifier`.execute(tx);
  if (rows.length === 0) throw new Refusal('way_in_taken');

  // A different contact, such as an office's line, was chosen on purpose.
  const contact = method === 'email' ? { email: identifier } : { phone: phone === replaced ? identifier : phone };
  await tx.updateTable('users').set(contact).where('id', '=', actor.id).execute();
  if (replaced)
    await tx.deleteFrom('signIns').where('userId', '=', actor.id).where('id', '<>', actor.signInId).execute();
  await recheckStreams(tx, actor.id);
  const recipients = held.map((each) => each.identifier);
  await warn(work, actor.id, `${method}_${replaced ? 'changed' : 'added'}`, recipients);
  return readMe(tx, settings, actor);
}
