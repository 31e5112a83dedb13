import { createHmac } from 'node:crypto';
import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { MINUTE } from '#shared/time/durations';
import { newPhone, personByPhone, proofOf, signInWith } from '../../../test/actors/accounts.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { openCodeKey } from './code-key.ts';

const { accounts, privacy } = api;
const market = sharedMarketplace();

const setWayIn = async (person: Person, identifier: string) =>
  (await person.attempt(accounts.setWayIn, { body: await proofOf(market, person, identifier) })).body;

async function toldTo(identifier: string) {
  await market.runJobs();
  return market.terminal.filter((line) => /^(mail|SMS) for/.test(line) && line.includes(identifier)).join('\n');
}

it('adds and changes either way in, tells the old one, and signs other devices out', async () => {
  const person = await personByPhone(market);
  const [first, second] = [person.phone, newPhone()];
  expect(await setWayIn(person, 'petr@example.com')).toMatchObject({ email: 'petr@example.com', provedPhone: first });
  expect(await toldTo(first)).toContain('Sign-in e-mail added');
  const other = await signInWith(market, 'petr@example.com');
  expect(other.id).toBe(person.id);

  expect(await setWayIn(person, second)).toMatchObject({ phone: second, provedPhone: second });
  expect(await toldTo(first)).toContain('Sign-in phone changed');
  expect((await other.attempt(accounts.me)).status).toBe(401);
  expect((await signInWith(market, first)).id).not.toBe(person.id);

  await setWayIn(person, 'peter@example.com');
  expect(await toldTo('petr@example.com')).toContain('Sign-in e-mail changed');
  expect((await signInWith(market, 'petr@example.com')).id).not.toBe(person.id);
});

it('removes a way in that a thief has added, but never the last', async () => {
  const person = await market.newPerson();
  const remove = async (method: 'email' | 'phone') =>
    (await person.attempt(accounts.removeWayIn, { params: { method } })).body;
  const [thief, phone] = [await signInWith(market, person.email), newPhone()];
  await setWayIn(thief, phone);
  expect(await remove('phone')).toMatchObject({ email: person.email, provedPhone: null });
  expect(await toldTo(person.email)).toContain('Sign-in phone removed');
  expect((await thief.attempt(accounts.me)).status).toBe(401);
  expect((await signInWith(market, phone)).id).not.toBe(person.id);

  expect([(await remove('phone')).id, (await remove('email')).code]).toEqual([person.id, 'last_way_in']);
  market.clock.advance(10 * MINUTE);
  expect((await remove('phone')).code).toBe('confirmation_needed');
});

it('warns one number five times a day, however often the e-mail changes', async () => {
  const person = await personByPhone(market);
  for (let change = 0; change < 8; change++) await setWayIn(person, `to-and-fro-${change % 2}@example.com`);
  expect((await toldTo(person.phone)).split('\n')).toHaveLength(5);
});

it('announces the return of a device that was signed out from another', async () => {
  const person = await personByPhone(market);
  const thief = await signInWith(market, person.phone);
  const announced = async () => (await person.call(api.notifications.list)).items.length;
  await person.call(accounts.signOut);
  await signInWith(market, person.phone, person);
  expect(await announced()).toBe(1);

  const params = (await thief.call(accounts.signIns)).items.find(({ isCurrent }) => isCurrent)!;
  await person.call(accounts.endSignIn, { params });
  await signInWith(market, person.phone, thief);
  expect(await announced()).toBe(2);

  await setWayIn(person, 'first@example.com');
  await setWayIn(person, 'second@example.com');
  await signInWith(market, person.phone, thief);
  await signInWith(market, person.phone, person);
  expect(await announced()).toBe(3);
});

it('merges no accounts, and leaves no curator’s role behind', async () => {
  const [anna, boris] = [await personByPhone(market), await personByPhone(market)];
  const guess = await anna.attempt(accounts.setWayIn, { body: { phone: boris.phone, code: '000000' } });
  expect(guess.body.code).toBe('wrong_code');
  expect((await setWayIn(anna, boris.phone)).code).toBe('way_in_taken');
  expect((await anna.call(accounts.me)).provedPhone).toBe(anna.phone);
  expect((await setWayIn(await market.newCurator(), 'elsewhere@example.com')).code).toBe('way_in_holds_role');
});

it('exports, deletes and changes a way in only within ten minutes of a code to one’s own', async () => {
  const person = await market.newPerson();
  market.clock.advance(10 * MINUTE);
  const refusals = [(await person.attempt(privacy.export)).body, (await person.attempt(privacy.deleteMe)).body];
  refusals.push(await setWayIn(person, newPhone()));
  expect(refusals.map(({ code }) => code)).toEqual(Array(3).fill('confirmation_needed'));

  const confirm = async (identifier: string) =>
    (await person.attempt(accounts.confirm, { body: await proofOf(market, person, identifier) })).status;
  expect([await confirm('thief@example.com'), (await person.attempt(privacy.export)).status]).toEqual([400, 403]);
  expect([await confirm(person.email), (await person.attempt(privacy.export)).status]).toEqual([204, 200]);
  market.clock.advance(10 * MINUTE);
  expect((await person.attempt(privacy.deleteMe)).status).toBe(403);
});

it('announces a new device once, whatever the mail settings', async () => {
  const person = await market.newPerson();
  await person.call(api.notifications.changeSettings, { body: { mutedKinds: ['account_new_device'] } });
  await signInWith(market, person.email, await signInWith(market, person.email));
  expect((await person.call(api.notifications.list)).items).toMatchObject([{ kind: 'account_new_device' }]);
  expect(await toldTo(person.email)).toContain('Sign-in from a new device');
});

it('hashes codes with a key that is outside the database and the same for every process', async () => {
  const identifier = 'keyed@example.com';
  const { code } = await proofOf(market, market.guest, identifier);
  const stored = market.services.db.selectFrom('signInCodes').select('codeHash').where('identifier', '=', identifier);
  const keyed = createHmac('sha256', await openCodeKey(market.services)()).update(`${identifier} ${code}`);
  expect(await stored.execute()).toEqual([{ codeHash: keyed.digest('hex') }]);
});

it('asks for consent again when its version changes, and lets people read and leave meanwhile', async () => {
  const person = await market.newPerson();
  const { settings } = market.services;
  const shown = settings.CONSENT_VERSION;
  settings.CONSENT_VERSION = '2027-06';
  const agree = async (consentVersion: string) =>
    (await person.attempt(accounts.changeMe, { body: { consent: true, consentVersion } })).body;
  expect((await person.call(accounts.me)).isConsentDue).toBe(true);
  expect((await person.attempt(api.listings.create, { body: {} })).body.code).toBe('consent_due');
  expect((await person.attempt(privacy.export)).status).toBe(200);
  expect((await agree(shown)).code).toBe('consent_changed');
  expect((await agree('2027-06')).isConsentDue).toBe(false);
  expect((await person.draftListing()).status).toBe('draft');
});
