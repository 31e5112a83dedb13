import { sql } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { CONSENT_VERSION, type ProfileChange, type User } from '#shared/accounts/user';
import { found, Refusal } from '#shared/http/refusal';
import type { Language } from '#shared/language/language';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { SignInMethod } from '../../shared/database/tables/accounts.ts';
import type { Settings } from '../../shared/settings.ts';
import type { Work } from '../../shared/work.ts';
import { MEMBERSHIPS } from '../access/membership.ts';
import { userRole } from './curators.ts';

export function readUser(db: Database, settings: Settings, id: string): Promise<User> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'name', 'phone', 'language', 'consentAt', 'suspendedReason', 'createdAt'])
    .select([userRole(settings).as('role'), MEMBERSHIPS.as('memberships')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

/** A new account starts with its identifier as a contact. The identity's row stays locked, so a deletion waits. */
export async function findOrCreateUser(
  work: Work,
  identifier: string,
  language: Language,
  method: SignInMethod = 'email',
): Promise<User> {
  const { rows } = await sql<{ userId: string }>`
    with identity as (
      insert into identities values (${identifier}, ${method}, gen_random_uuid())
      on conflict (identifier) do update set method = excluded.method returning user_id),
    created as (
      insert into users (id, ${sql.ref(method)}, language, created_at)
      select user_id, ${identifier}, ${language}, ${work.now} from identity on conflict (id) do nothing)
    select user_id from identity`.execute(work.tx);
  return readUser(work.tx, work.settings, found(rows[0]).userId);
}

function readPhone(typed: string): string {
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: 'RU', extract: false });
  if (phone?.isValid()) return phone.number;
  const problem = { en: 'Enter a number such as 8 916 123-45-67', ru: 'Введите номер вида 8 916 123-45-67' };
  throw new Refusal('invalid', { fields: { phone: problem } });
}

/** No personal data is stored before consent, so Profile setup sends all three together. */
function requireWholeProfile(change: ProfileChange): void {
  const missing = (['name', 'phone', 'consent'] as const).filter((field) => change[field] === undefined);
  if (missing.length === 0 || missing.length === 3) return;
  const problem = { en: 'Profile setup needs this too', ru: 'Для заполнения профиля нужно и это поле' };
  throw new Refusal('invalid', { fields: Object.fromEntries(missing.map((field) => [field, problem])) });
}

export async function changeProfile({ tx, now, settings }: Work, actor: Actor, change: ProfileChange): Promise<User> {
  const user = await readUser(tx, settings, actor.id);
  if (user.consentAt === null) requireWholeProfile(change);
  await tx
    .updateTable('users')
    .set({
      name: change.name,
      phone: change.phone && readPhone(change.phone),
      language: change.language ?? user.language,
      ...(change.consent && { consentAt: now, consentVersion: CONSENT_VERSION }),
    })
    .where('id', '=', actor.id)
    .where('deletedAt', 'is', null)
    .execute();
  return readUser(tx, settings, actor.id);
}
