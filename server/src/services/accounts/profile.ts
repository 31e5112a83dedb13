import { sql, type RawBuilder } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { ProfileChange, User } from '#shared/accounts/user';
import { methodOf } from '#shared/accounts/way-in';
import { found, Refusal } from '#shared/http/refusal';
import type { Language } from '#shared/language/language';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Settings } from '../../shared/settings.ts';
import type { Work } from '../../shared/work.ts';
import { MEMBERSHIPS } from '../access/membership.ts';
import { hasToPassSecondFactor, userRole } from './curators.ts';

const PROVED_PHONE = sql<
  string | null
>`(select identifier from identities where user_id = users.id and method = 'phone')`;

/** Of the `users` row in a query. */
export function isConsentDue({ CONSENT_VERSION }: Settings): RawBuilder<boolean> {
  return sql`coalesce(consent_version <> ${CONSENT_VERSION}, false)`;
}

function secondFactorDue(settings: Settings, signInId: string | null): RawBuilder<User['secondFactorDue']> {
  return sql`case
    when not ${hasToPassSecondFactor(settings)} then null
    when exists (select from sign_ins where id = ${signInId} and has_second_factor) then null
    when exists (select from authenticators where user_id = users.id) then 'verify' else 'enrol' end`;
}

/** Without `signInId`, as a sign-in that has only just begun sees them. */
export function readUser(db: Database, settings: Settings, id: string, signInId?: string): Promise<User> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'name', 'phone', 'language', 'consentAt', 'suspendedReason', 'createdAt'])
    .select([userRole(settings).as('role'), MEMBERSHIPS.as('memberships'), PROVED_PHONE.as('provedPhone')])
    .select([
      isConsentDue(settings).as('isConsentDue'),
      secondFactorDue(settings, signInId ?? null).as('secondFactorDue'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export function readMe(
  db: Database,
  settings: Settings,
  { id, signInId }: Actor & { signInId?: string },
): Promise<User> {
  return readUser(db, settings, id, signInId);
}

/** The id of the account that this address or number opens. */
export async function holderOf(db: Database, identifier: string): Promise<string | undefined> {
  const identity = db.selectFrom('identities').select('userId').where('identifier', '=', identifier);
  return (await identity.executeTakeFirst())?.userId;
}

/** A new account starts with its identifier as a contact. The identity's row stays locked, so a deletion waits. */
export async function findOrCreateUser(work: Work, identifier: string, language: Language): Promise<User> {
  const method = methodOf(identifier);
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

export function readPhone(typed: string): string {
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: 'RU', extract: false });
  if (phone?.isValid()) return phone.number;
  const problem = { en: 'Enter a number such as 8 916 123-45-67', ru: 'Введите номер вида 8 916 123-45-67' };
  throw new Refusal('invalid', { fields: { phone: problem } });
}

/** No personal data is stored before consent, so Profile setup sends them together. A proved phone is there already. */
function requireWholeProfile({ phone }: User, change: ProfileChange): void {
  const unsent = (['name', 'phone', 'consent'] as const).filter((field) => change[field] === undefined);
  const missing = unsent.filter((field) => field !== 'phone' || !phone);
  if (missing.length === 0 || unsent.length === 3) return;
  const problem = { en: 'Profile setup needs this too', ru: 'Для заполнения профиля нужно и это поле' };
  throw new Refusal('invalid', { fields: Object.fromEntries(missing.map((field) => [field, problem])) });
}

export async function changeProfile({ tx, now, settings }: Work, actor: Actor, change: ProfileChange): Promise<User> {
  const user = await readUser(tx, settings, actor.id);
  if (user.consentAt === null) requireWholeProfile(user, change);
  const { consentVersion = settings.CONSENT_VERSION } = change;
  if (consentVersion !== settings.CONSENT_VERSION) throw new Refusal('consent_changed');
  await tx
    .updateTable('users')
    .set({
      name: change.name,
      phone: change.phone && readPhone(change.phone),
      language: change.language ?? user.language,
      ...(change.consent && { consentAt: now, consentVersion }),
    })
    .where('id', '=', actor.id)
    .where('deletedAt', 'is', null)
    .execute();
  return readMe(tx, settings, actor);
}
